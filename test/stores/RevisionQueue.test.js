import {launchApp} from '../fixtures/app';
import {describeBooks} from '../fixtures/library_descriptions';

async function launchQueue(...bookNames) {
  const app = await launchApp(describeBooks({Study: ['A', 'B'], Work: ['C']}));
  for (const bookName of bookNames) {
    await app.store.revisionQueue.toggleBook(app.ids[bookName]);
  }
  return app;
}

async function getStoredIndexes(database) {
  const rows = await database.execute('SELECT name, revisionIndex FROM books');
  return Object.fromEntries(rows.map(row => [row.name, row.revisionIndex]));
}

test('starring appends a book to the queue', async () => {
  const {database} = await launchQueue('C', 'A');

  expect(await getStoredIndexes(database)).toEqual({C: 0, A: 1, B: null});
});

test('unstarring compacts the queue', async () => {
  const {store, database, ids} = await launchQueue('A', 'B', 'C');

  await store.revisionQueue.toggleBook(ids.A);

  expect(await getStoredIndexes(database)).toEqual({A: null, B: 0, C: 1});
});

test('two overlapping toggles leave the book unstarred', async () => {
  const {store, database, ids} = await launchQueue();

  await Promise.all([
    store.revisionQueue.toggleBook(ids.A),
    store.revisionQueue.toggleBook(ids.A),
  ]);

  expect(await getStoredIndexes(database)).toEqual({A: null, B: null, C: null});
});

test('reorderBook rewrites every index', async () => {
  const {store, database, ids} = await launchQueue('A', 'B', 'C');

  await store.revisionQueue.reorderBook(ids.C, 0);

  expect(await getStoredIndexes(database)).toEqual({C: 0, A: 1, B: 2});
});

test('deleting a book compacts the queue', async () => {
  const {store, database, ids} = await launchQueue('A', 'B', 'C');

  await store.library.deleteBook(ids.B);

  expect(await getStoredIndexes(database)).toEqual({A: 0, C: 1});
});

test('deleting a category compacts the queue', async () => {
  const {store, database, ids} = await launchQueue('A', 'B', 'C');

  await store.library.deleteCategory(ids.Study);

  expect(await getStoredIndexes(database)).toEqual({C: 0});
});

test('a star reverts when its write fails', async () => {
  const {store, services, ids} = await launchQueue();
  services.database.setDiskFull(true);

  await store.revisionQueue.toggleBook(ids.A);

  expect(store.revisionQueue.books).toEqual([]);
});
