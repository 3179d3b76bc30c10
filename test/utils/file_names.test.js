import fc from 'fast-check';
import {
  createFileName,
  getFileExtension,
  MAX_FILE_NAME_BYTES,
} from '../../src/utils/file_names';

test.each([
  ['Lecture 4', 'Lecture 4.pdf'],
  ['Lecture 4.PDF', 'Lecture 4.pdf'],
  ['Résumé 100% #2.pdf', 'Résumé 100% #2.pdf'],
  ['../../notes', 'notes.pdf'],
  ['a/b\\c: "d"?', 'a b c d.pdf'],
  ['a\nb\0c', 'a b c.pdf'],
  ['a\u202eb\ud800c', 'a b c.pdf'],
  ['文件 📚', '文件 📚.pdf'],
  ['CON', 'CON_.pdf'],
  ['...', 'Untitled.pdf'],
  ['', 'Untitled.pdf'],
])('createFileName turns %j into %j', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});

test('createFileName truncates between graphemes', () => {
  const familyOf18Bytes = '👨‍👩‍👧';

  expect(createFileName(familyOf18Bytes.repeat(60), 'md')).toBe(
    `${familyOf18Bytes.repeat(10)}.md`,
  );
});

test('createFileName stays within the byte limit for any title', () => {
  const titles = fc.string({unit: 'binary', maxLength: 300, size: 'max'});

  fc.assert(
    fc.property(titles, title => {
      expect(
        Buffer.byteLength(createFileName(title, 'pdf')),
      ).toBeLessThanOrEqual(MAX_FILE_NAME_BYTES);
    }),
  );
});

test.each([
  ['Song.MP3', 'mp3'],
  ['media/1.tar.gz', 'gz'],
  ['Dr. Jones', undefined],
  ['a.b/c', undefined],
])('getFileExtension of %j is %s', (fileName, expectedExtension) => {
  expect(getFileExtension(fileName)).toBe(expectedExtension);
});
