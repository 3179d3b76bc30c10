import {
  launchAttachments,
  readFileContents,
  readStoredAttachments,
  readStoredTitles,
} from '../fixtures/attachment_app';
import {
  describeFile,
  describeLink,
  describeMissingFile,
} from '../fixtures/attachments';

function launchWithLinks(...titles) {
  return launchAttachments(...titles.map(describeLink));
}

function getTitles({attachments}) {
  return attachments.rows.map(row => row.title);
}

test('addLink appends the normalized address and title', async () => {
  const app = await launchWithLinks('A');

  await app.attachments.addLink({url: 'Example.org/a', title: " it's <b> "});

  expect((await readStoredAttachments(app))[1]).toMatchObject({
    kind: 'link',
    url: 'https://example.org/a',
    title: "it's <b>",
    sortIndex: 1,
  });
});

test('addLink stores a blank title as null', async () => {
  const app = await launchAttachments();

  await app.attachments.addLink({url: 'example.org', title: ' '});

  expect(await readStoredTitles(app)).toEqual([null]);
});

test('addLink refuses an address that is not http or https', async () => {
  const app = await launchAttachments();

  await app.attachments.addLink({url: 'file:///a', title: ''});

  expect(app.store.notices.current.title).toBe('Not a web address');
  expect(await readStoredTitles(app)).toEqual([]);
});

test('a change sets the updatedAt of its page', async () => {
  const app = await launchAttachments();
  jest.useFakeTimers({now: new Date('2031-05-06T07:08:09Z')});

  await app.attachments.addLink({url: 'example.org', title: ''});

  expect(app.page.updatedAt).toBe('2031-05-06T07:08:09.000Z');
});

test('updateLink replaces the address and the title', async () => {
  const app = await launchWithLinks('A');

  await app.attachments.updateLink(app.ids.A, {url: 'example.com', title: 'B'});

  expect(await readStoredAttachments(app)).toMatchObject([
    {url: 'https://example.com/', title: 'B'},
  ]);
});

test('renameFile stores the trimmed title', async () => {
  const app = await launchAttachments(describeFile('pdf', 'A'));

  await app.attachments.renameFile(app.ids.A, ' Past paper ');

  expect(await readStoredTitles(app)).toEqual(['Past paper']);
});

test('moveAttachment shows the order before it is stored', async () => {
  const app = await launchWithLinks('A', 'B', 'C');

  const movePromise = app.attachments.moveAttachment(app.ids.C, 0);

  expect(getTitles(app)).toEqual(['C', 'A', 'B']);
  await movePromise;
});

test('moveAttachment stores contiguous indexes', async () => {
  const app = await launchWithLinks('A', 'B', 'C');

  await app.attachments.moveAttachment(app.ids.C, 0);

  expect(await readStoredAttachments(app)).toMatchObject([
    {title: 'C', sortIndex: 0},
    {title: 'A', sortIndex: 1},
    {title: 'B', sortIndex: 2},
  ]);
});

test('a move that cannot be stored is reverted and reported', async () => {
  const app = await launchWithLinks('A', 'B');
  app.services.database.setDiskFull(true);

  await app.attachments.moveAttachment(app.ids.B, 0);

  expect(getTitles(app)).toEqual(['A', 'B']);
  expect(app.store.notices.current.title).toBe('Your phone is out of space');
});

test('deleteLink renumbers the remaining attachments', async () => {
  const app = await launchWithLinks('A', 'B');

  await app.attachments.deleteLink(app.ids.A);

  expect(await readStoredAttachments(app)).toMatchObject([
    {title: 'B', sortIndex: 0},
  ]);
});

test('Undo restores a deleted link at its index', async () => {
  const app = await launchWithLinks('A', 'B', 'C');
  const expectedRows = await readStoredAttachments(app);
  await app.attachments.deleteLink(app.ids.B);

  await app.store.notices.current.action.onPress();

  expect(await readStoredAttachments(app)).toEqual(expectedRows);
});

test('Undo after a restore does not write into the restored page', async () => {
  const app = await launchWithLinks('A');
  await app.attachments.deleteLink(app.ids.A);
  const undoAction = app.store.notices.current.action;
  await app.store.reloadAfterRestore();

  await undoAction.onPress();

  expect(await readStoredTitles(app)).toEqual([]);
});

test('deleteFile removes its own file only', async () => {
  const app = await launchAttachments(
    describeFile('pdf', 'A'),
    describeFile('image', 'B'),
  );

  await app.attachments.deleteFile(app.ids.A);

  expect(await readFileContents(app)).toEqual(['Content of B']);
});

test('a delete that cannot be stored keeps the file', async () => {
  const app = await launchAttachments(describeFile('pdf', 'A'));
  app.services.database.setDiskFull(true);

  await app.attachments.deleteFile(app.ids.A);

  expect(await readFileContents(app)).toEqual(['Content of A']);
});

test.each([
  ['page', ({book, ids}) => book.deletePage(ids.Mitosis)],
  ['book', ({store, ids}) => store.library.deleteBook(ids.Biology)],
  ['category', ({store, ids}) => store.library.deleteCategory(ids.Study)],
])('deleting the %s removes its attached files', async (_, deleteOwner) => {
  const app = await launchAttachments(describeFile('pdf', 'A'));

  await deleteOwner(app);

  expect(await readFileContents(app)).toEqual([]);
});

test('only a row whose file is absent is marked as missing', async () => {
  const {attachments} = await launchAttachments(
    describeLink('A'),
    describeFile('pdf', 'B'),
    describeMissingFile('pdf', 'C'),
  );

  expect(attachments.rows.map(row => row.isMissing)).toEqual([
    false,
    false,
    true,
  ]);
});

test('deleteFile removes the row of a missing file without an error', async () => {
  const app = await launchAttachments(describeMissingFile('pdf', 'A'));

  await app.attachments.deleteFile(app.ids.A);

  expect(await readStoredTitles(app)).toEqual([]);
  expect(app.store.notices.current).toBeNull();
});
