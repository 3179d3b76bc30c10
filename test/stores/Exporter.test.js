import {launchReader} from '../fixtures/app';
import {unzipEntries} from '../fixtures/backup_archives';
import {describeNotes, describePages} from '../fixtures/library_descriptions';

const PDF = {kind: 'pdf', extension: 'pdf', title: 'Résumé 100% #2.pdf'};

/** Resolves with the text of each file in the exported zip, by path. */
async function exportFiles({store, services, book}) {
  const archivePath = await store.exporter.exportBook(
    book.row,
    new AbortController().signal,
  );
  const archive = await services.fileSystem.readBlob(archivePath);
  return unzipEntries(await archive.arrayBuffer());
}

test('pages are exported as numbered files with safe names', async () => {
  const app = await launchReader(
    describeNotes('../a/b', 'Same', 'Same', 'What? <b>'),
  );

  expect(Object.keys(await exportFiles(app)).sort()).toEqual([
    '01 .. a b.md',
    '02 Same.md',
    '03 Same.md',
    '04 What b.md',
  ]);
});

test('recordings and attachments are copied and linked by relative path', async () => {
  const app = await launchReader(
    describePages([
      {
        title: 'Talk',
        clips: [{durationMs: 65000, content: 'audio'}],
        attachments: [{...PDF, content: 'pdf'}],
      },
    ]),
  );

  expect(await exportFiles(app)).toEqual({
    '01 Talk.md':
      '# Talk\n\n## Recordings\n\n- [Recording 1 (1:05)](files/01-1%20Recording.m4a)\n\n' +
      '## Attachments\n\n- [Résumé 100% #2.pdf](files/01-2%20R%C3%A9sum%C3%A9%20100%25%20%232.pdf)\n',
    'files/01-1 Recording.m4a': 'audio',
    'files/01-2 Résumé 100% #2.pdf': 'pdf',
  });
});

test('a missing file is named in the page without a link', async () => {
  const app = await launchReader(describePages([{attachments: [PDF]}]));

  expect(await exportFiles(app)).toEqual({
    '01 Untitled.md': '## Attachments\n\n- Résumé 100% #2.pdf (file missing)\n',
  });
});

test('an export includes an edit that was still pending', async () => {
  const app = await launchReader(describeNotes('A'));
  app.page.note.replaceBlocks(['<p>new</p>']);

  expect(await exportFiles(app)).toEqual({'01 A.md': '# A\n\nnew\n'});
});

test('a cancelled export leaves no file and shows no error', async () => {
  const {store, services, book} = await launchReader(describeNotes('A'));
  const controller = new AbortController();

  const result = store.exporter.exportBook(book.row, controller.signal);
  controller.abort();
  await result;

  expect(await services.fileSystem.listFiles('/caches')).toEqual([]);
  expect(store.notices.current).toBeNull();
});

test('an export on a full disk says so', async () => {
  const {store, services, book} = await launchReader(describeNotes('A'));
  services.fileSystem.setFreeSpace(0);

  await store.exporter.exportBook(book.row, new AbortController().signal);

  expect(store.notices.current.title).toBe('Your phone is out of space');
});

test.each([
  [
    {
      title: 'A',
      html: '<p>a &lt; <a href="https://example.org/?b&amp;c">b</a></p><ol><li><p>c</p></li></ol>',
    },
    'A\n\na < b (https://example.org/?b&c)\n1. c',
  ],
  [{items: [{text: 'a', done: true}, {text: 'b'}]}, '[x] a\n[ ] b'],
  [
    {
      clips: [{durationMs: 5000}],
      attachments: [{kind: 'link', url: 'https://example.org/'}],
    },
    'Recording 1 (0:05)\n\nhttps://example.org/',
  ],
])('the page %j is shared as %j', async (description, expected) => {
  const {store, services, page} = await launchReader(
    describePages([description]),
  );

  await store.exporter.sharePage(page.id);

  expect(services.shareSheet.sharedItems[0].text).toBe(expected);
});

test('a page too long for the share sheet is shared as a text file', async () => {
  const {store, services, page} = await launchReader(
    describePages([{title: 'Long', html: `<p>${'a'.repeat(200000)}</p>`}]),
  );

  await store.exporter.sharePage(page.id);

  expect(services.shareSheet.sharedItems[0].name).toBe('Long.txt');
});
