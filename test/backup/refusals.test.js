import {launchApp} from '../fixtures/app';
import {
  getErrorText,
  listOtherFiles,
  readLibrary,
  restoreBackup,
} from '../fixtures/backup';
import {
  buildArchive,
  buildEntries,
  createBackupData,
  zipEntries,
} from '../fixtures/backup_archives';
import {describeFullLibrary} from '../fixtures/backup_library';
import {
  buildOversizedArchive,
  REFUSED_BACKUPS,
} from '../fixtures/refused_backups';

let app;

beforeEach(async () => {
  app = await launchApp(describeFullLibrary());
});

async function expectRefusal(content, expectedText) {
  const expectedLibrary = await readLibrary(app);

  expect(await restoreBackup(app, content)).toBe(false);

  expect(getErrorText(app.store.restore)).toContain(expectedText);
  expect(await readLibrary(app)).toEqual(expectedLibrary);
  expect(await listOtherFiles(app)).toEqual([]);
}

function corruptBytes(text) {
  const archive = buildArchive();
  archive.write('X', archive.indexOf(text));
  return archive;
}

function buildArchiveWithText(dataText) {
  return zipEntries(buildEntries({dataText}));
}

test.each(Object.entries(REFUSED_BACKUPS))(
  'the cause %s has its own message',
  (cause, {buildFile, expectedText}) =>
    expectRefusal(buildFile(), expectedText),
);

test.each([
  ['an empty file', 'not_zip', () => ''],
  ['an empty zip', 'other_app', () => zipEntries({})],
  [
    'another app’s manifest',
    'other_app',
    () => zipEntries({'manifest.json': '{"name":"App"}', 'data.json': '[]'}),
  ],
  [
    'a manifest of null',
    'other_app',
    () => zipEntries({'manifest.json': 'null'}),
  ],
  [
    'two backups in one zip',
    'other_app',
    () => zipEntries({'a/manifest.json': '{}', 'b/manifest.json': '{}'}),
  ],
  [
    'a newer version with another layout',
    'newer_version',
    () => zipEntries({'manifest.json': '{"formatVersion":7}'}),
  ],
  [
    'a missing data.json',
    'truncated',
    () => zipEntries({'manifest.json': buildEntries()['manifest.json']}),
  ],
  ['a changed byte in data.json', 'checksum', () => corruptBytes('Plans')],
  [
    'a changed byte in a media file',
    'checksum',
    () => corruptBytes('audio bytes'),
  ],
  [
    'an absolute entry path',
    'unsafe_path',
    () => zipEntries({...buildEntries(), '/a.txt': 'x'}),
  ],
  [
    'a manifest that is not JSON',
    'invalid_entity',
    () => zipEntries({...buildEntries(), 'manifest.json': '{'}),
  ],
  ['an empty data.json', 'invalid_entity', () => buildArchiveWithText('')],
  [
    'a data.json without collections',
    'invalid_entity',
    () => buildArchiveWithText('{}'),
  ],
  [
    'a data.json that is an array',
    'invalid_entity',
    () => buildArchiveWithText('[[]]'),
  ],
  [
    'a data.json that ends early',
    'invalid_entity',
    () =>
      buildArchiveWithText(JSON.stringify(createBackupData()).slice(0, 700)),
  ],
  [
    'a missing collection',
    'invalid_entity',
    () => buildArchive(data => delete data.noteContents),
  ],
  [
    'an entity of null',
    'invalid_entity',
    () => buildArchive(data => data.pages.push(null)),
  ],
])('%s is refused as %s', (description, cause, buildFile) =>
  expectRefusal(buildFile(), REFUSED_BACKUPS[cause].expectedText),
);

test.each([
  ['categories', 'name', '', 'invalid_entity'],
  ['categories', 'createdAt', 'yesterday', 'invalid_entity'],
  ['categories', 'createdAt', '2027-02-30T00:00:00Z', 'invalid_entity'],
  ['books', 'color', '#zzzzzz', 'invalid_entity'],
  ['books', 'revisionIndex', null, 'invalid_entity'],
  ['pages', 'type', 'drawing', 'invalid_entity'],
  ['pages', 'sortIndex', -1, 'invalid_entity'],
  ['noteContents', 'html', 5, 'invalid_entity'],
  ['checklistItems', 'done', 'yes', 'invalid_entity'],
  ['attachments', 'url', 'file:///a', 'invalid_entity'],
  ['attachments', 'kind', 'link', 'invalid_entity'],
  ['reminders', 'weekdays', [], 'invalid_entity'],
  ['reminders', 'weekdays', [8], 'invalid_entity'],
  ['reminders', 'startAt', '2027-01-11', 'invalid_entity'],
  ['books', 'categoryId', 'absent', 'dangling_id'],
  ['noteContents', 'pageId', 'absent', 'dangling_id'],
  ['attachments', 'pageId', 'absent', 'dangling_id'],
  ['reminders', 'bookId', 'absent', 'dangling_id'],
  ['voiceClips', 'pageId', 'note', 'dangling_id'],
  ['voiceClips', 'filePath', 'media/pdf.pdf', 'duplicate_id'],
  ['voiceClips', 'filePath', 'data.json', 'unsafe_path'],
  ['attachments', 'filePath', 'media/..', 'unsafe_path'],
  ['attachments', 'filePath', 'media/../../notebook.sqlite', 'unsafe_path'],
  ['attachments', 'filePath', '/media/pdf.pdf', 'unsafe_path'],
])('%s.%s of %j is refused as %s', (collection, field, value, cause) =>
  expectRefusal(
    buildArchive(data => (data[collection][0][field] = value)),
    REFUSED_BACKUPS[cause].expectedText,
  ),
);

test('data with fewer entities than the preview showed is refused', () =>
  expectRefusal(
    buildArchiveWithText(
      JSON.stringify({...createBackupData(), reminders: []}),
    ),
    'doesn’t match its preview',
  ));

test('a declared size above the free space is refused with only the manifest extracted', async () => {
  app.services.fileSystem.setFreeSpace(500 * 1024 * 1024);
  const extractArchive = jest.spyOn(app.services.zipArchive, 'extractArchive');

  await expectRefusal(buildOversizedArchive(), 'It needs 1 GB');

  expect(
    extractArchive.mock.calls.map(([, , options]) => options.entryPaths),
  ).toEqual([['manifest.json']]);
});

test('a zip above the entry limit is refused', async () => {
  const entry = {path: 'media/a.m4a', size: 1, isEncrypted: false};
  jest
    .spyOn(app.services.zipArchive, 'listEntries')
    .mockResolvedValue(Array(200001).fill(entry));

  await expectRefusal(buildArchive(), 'This backup has too many files');
});

test('a file that its cloud drive cannot deliver is refused', async () => {
  jest
    .spyOn(app.services.documentPicker, 'copyPickedFile')
    .mockRejectedValue(new Error('No input stream was found'));

  await expectRefusal(buildArchive(), 'download it first');
});

test('a full disk is named as the cause', async () => {
  app.services.database.setDiskFull(true);

  await expectRefusal(buildArchive(), 'Your phone is out of space');
});
