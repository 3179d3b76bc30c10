import {launchReader, relaunchApp} from '../fixtures/app';
import {describeNotes} from '../fixtures/library_descriptions';

const VOICE_PAGE = {
  title: 'A',
  clips: [{durationMs: 1000, content: 'audio'}],
  attachments: [{kind: 'link', url: 'https://example.org'}],
};
const TWO_BOOK_LIBRARY = {
  categories: [
    {
      name: 'Study',
      books: [
        {name: 'Biology', pages: [VOICE_PAGE, {title: 'B'}]},
        {name: 'Physics', pages: [{title: 'P'}]},
      ],
    },
  ],
};

async function getStoredPositions(database) {
  const rows = await database.execute(
    `SELECT name, title, pages.sortIndex FROM pages JOIN books ON books.id = bookId
     ORDER BY name, pages.sortIndex`,
  );
  return rows.map(
    ({name, sortIndex, title}) => `${name} ${sortIndex} ${title}`,
  );
}

test('reorderPage shows the new order before it is stored', async () => {
  const {book, ids} = await launchReader(describeNotes('A', 'B', 'C'));

  const reorderPromise = book.reorderPage(ids.C, 0);

  expect(book.pageIds).toEqual([ids.C, ids.A, ids.B]);
  await reorderPromise;
});

test('two overlapping reorders are both stored', async () => {
  const {book, ids, database} = await launchReader(
    describeNotes('A', 'B', 'C'),
  );

  await Promise.all([book.reorderPage(ids.C, 0), book.reorderPage(ids.A, 2)]);

  expect(await getStoredPositions(database)).toEqual([
    'Biology 0 C',
    'Biology 1 B',
    'Biology 2 A',
  ]);
});

test('after a reorder and a kill, the book reopens on the same page', async () => {
  const app = await launchReader(describeNotes('A', 'B', 'C'));
  await app.book.reorderPage(app.ids.C, 0);

  const {store} = await relaunchApp(app);
  await store.reader.openBook(app.ids.Biology);

  expect(store.reader.book.currentPage.id).toBe(app.ids.A);
});

test('a failed reorder reverts and says why', async () => {
  const {book, ids, services, store} = await launchReader(
    describeNotes('A', 'B'),
  );
  services.database.setDiskFull(true);

  await book.reorderPage(ids.B, 0);

  expect(book.pageIds).toEqual([ids.A, ids.B]);
  expect(store.notices.current.title).toBe('Your phone is out of space');
});

test('movePage appends the page to the target book and renumbers the source', async () => {
  const {book, ids, database} = await launchReader(TWO_BOOK_LIBRARY);

  await book.movePage(ids.A, ids.Physics);

  expect(await getStoredPositions(database)).toEqual([
    'Biology 0 B',
    'Physics 0 P',
    'Physics 1 A',
  ]);
});

test('movePage updates both page counts in the Library', async () => {
  const {book, ids, store} = await launchReader(TWO_BOOK_LIBRARY);

  await book.movePage(ids.A, ids.Physics);

  expect(store.library.books.map(row => row.pageCount)).toEqual([1, 2]);
});

test('moving the current page shows the next one', async () => {
  const {book, ids} = await launchReader(TWO_BOOK_LIBRARY);

  await book.movePage(ids.A, ids.Physics);

  expect(book.currentPage.id).toBe(ids.B);
});

test('a moved page keeps its clips and attachments when its former book is deleted', async () => {
  const {book, ids, store, database} = await launchReader(TWO_BOOK_LIBRARY);
  await book.movePage(ids.A, ids.Physics);

  await store.library.deleteBook(ids.Biology);

  expect(
    await database.execute(
      'SELECT pageId FROM voice_clips UNION ALL SELECT pageId FROM attachments',
    ),
  ).toEqual([{pageId: ids.A}, {pageId: ids.A}]);
});

test('a failed movePage leaves the page in its book', async () => {
  const {book, ids, services} = await launchReader(TWO_BOOK_LIBRARY);
  services.database.setDiskFull(true);

  await book.movePage(ids.A, ids.Physics);

  expect(book.pageIds).toEqual([ids.A, ids.B]);
});

test('a running recording follows its page to the target book', async () => {
  const {book, ids, store} = await launchReader(TWO_BOOK_LIBRARY);
  await store.recorder.startRecording(ids.A);

  await book.movePage(ids.A, ids.Physics);

  expect(store.recorder.clip.bookId).toBe(ids.Physics);
});
