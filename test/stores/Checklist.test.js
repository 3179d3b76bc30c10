import {launchReader, relaunchApp} from '../fixtures/app';
import {describeChecklist} from '../fixtures/checklists';
import {describePages} from '../fixtures/library_descriptions';

const PART_DONE_LIBRARY = describePages([
  {items: [{text: 'A', done: true}, {text: 'B'}, {text: 'C', done: true}]},
]);

async function getStoredColumn(database, column) {
  const rows = await database.execute(
    'SELECT * FROM checklist_items ORDER BY sortIndex',
  );
  return rows.map(row => row[column]);
}

test('a tick is stored without waiting for the autosave timer', async () => {
  const app = await launchReader(describeChecklist('A', 'B'));

  await app.page.checklist.toggleItem(app.ids.A);
  const {database} = await relaunchApp(app);

  expect(await getStoredColumn(database, 'done')).toEqual([1, 0]);
});

test('a tick leaves the other rows identical', async () => {
  const {page, ids} = await launchReader(describeChecklist('A', 'B'));
  const otherItem = page.checklist.getItem(ids.B);

  await page.checklist.toggleItem(ids.A);

  expect(page.checklist.getItem(ids.B)).toBe(otherItem);
});

test('a second tick during the first write leaves the item unticked', async () => {
  const {page, ids, database} = await launchReader(describeChecklist('A'));

  await Promise.all([ids.A, ids.A].map(id => page.checklist.toggleItem(id)));

  expect(await getStoredColumn(database, 'done')).toEqual([0]);
});

test('moveItem stores the new order', async () => {
  const {page, ids, database} = await launchReader(
    describeChecklist('A', 'B', 'C'),
  );

  await page.checklist.moveItem(ids.C, 0);

  expect(await getStoredColumn(database, 'text')).toEqual(['C', 'A', 'B']);
});

test('an insertion, a move and a deletion in one save leave sortIndex contiguous', async () => {
  const {page, ids, database} = await launchReader(
    describeChecklist('A', 'B', 'C'),
  );

  page.checklist.insertItems(1, ['X', 'Y']);
  page.checklist.removeItem(ids.A);
  await page.checklist.moveItem(ids.C, 0);

  expect(await getStoredColumn(database, 'sortIndex')).toEqual([0, 1, 2, 3]);
});

test('Undo restores a deleted item at its index, with its tick', async () => {
  const {page, ids, store, database} = await launchReader(PART_DONE_LIBRARY);
  await page.checklist.deleteItem(ids.A);

  await store.notices.current.action.onPress();

  expect(await getStoredColumn(database, 'text')).toEqual(['A', 'B', 'C']);
  expect(await getStoredColumn(database, 'done')).toEqual([1, 0, 1]);
});

test('uncheckAllItems unticks every item', async () => {
  const {page, database} = await launchReader(PART_DONE_LIBRARY);

  await page.checklist.uncheckAllItems();

  expect(await getStoredColumn(database, 'done')).toEqual([0, 0, 0]);
});

test('Undo after uncheckAllItems ticks only the items that were done', async () => {
  const {page, store, database} = await launchReader(PART_DONE_LIBRARY);
  await page.checklist.uncheckAllItems();

  await store.notices.current.action.onPress();

  expect(await getStoredColumn(database, 'done')).toEqual([1, 0, 1]);
});

test('a pending insertion into a deleted page writes nothing', async () => {
  const {page, book, store, database} = await launchReader(
    describeChecklist('A'),
  );
  page.checklist.insertItems(1, ['B']);

  await book.deletePage(page.id);

  expect(await store.autosave.flushEdits()).toBe(true);
  expect(await getStoredColumn(database, 'text')).toEqual([]);
});

test('a failed write shows as not saved', async () => {
  const {page, ids, services} = await launchReader(describeChecklist('A'));
  services.database.setDiskFull(true);

  await page.checklist.toggleItem(ids.A);

  expect(page.saveStatus).toBe('failed');
});

test('a failed write is stored by the next flush', async () => {
  const {page, ids, services, store, database} = await launchReader(
    describeChecklist('A', 'B'),
  );
  services.database.setDiskFull(true);
  await page.checklist.moveItem(ids.B, 0);
  services.database.setDiskFull(false);

  await store.autosave.flushEdits();

  expect(await getStoredColumn(database, 'text')).toEqual(['B', 'A']);
});

test('reloading the page keeps an edit that is not stored yet', async () => {
  const {page, ids} = await launchReader(describeChecklist('A'));
  page.checklist.updateItem(ids.A, {text: 'Apples'});

  await page.loadPage();

  expect(page.checklist.getItem(ids.A).text).toBe('Apples');
});

test.each([
  "'); DROP TABLE pages; --",
  '{"a": [1]}',
  '007',
  'null',
  '<b>\\n</b>',
  '👩‍🔬 مرحبا',
])('the text %s is stored unchanged', async text => {
  const {page, store, database} = await launchReader(describeChecklist());

  page.checklist.insertItems(0, [text]);
  await store.autosave.flushEdits();

  expect(await getStoredColumn(database, 'text')).toEqual([text]);
});
