import {launchReader, relaunchApp} from '../fixtures/app';
import {describeNotes} from '../fixtures/library_descriptions';

test('a book reopens at its last page after a kill', async () => {
  const app = await launchReader(describeNotes('A', 'B', 'C'));
  app.book.goToIndex(2);
  await app.book.loadPages();

  const {store} = await relaunchApp(app);
  await store.reader.openBook(app.ids.Biology);

  expect(store.reader.book.currentPage.id).toBe(app.ids.C);
});

test('openBook shows the requested page', async () => {
  const {store, ids} = await launchReader(describeNotes('A', 'B'));

  await store.reader.openBook(ids.Biology, ids.B);

  expect(store.reader.book.currentIndex).toBe(1);
});

test('addPage updates the page count in the Library', async () => {
  const {book} = await launchReader(describeNotes('A'));

  await book.addPage('note');

  expect(book.row.pageCount).toBe(2);
});

test('addPage leaves the book unchanged when its write fails', async () => {
  const {book, services, ids} = await launchReader(describeNotes('A'));
  services.database.setDiskFull(true);

  await book.addPage('note');

  expect(book.pageIds).toEqual([ids.A]);
});

test.each([
  {deletedTitle: 'B', currentIndex: 1, expectedTitle: 'C'},
  {deletedTitle: 'C', currentIndex: 2, expectedTitle: 'B'},
  {deletedTitle: 'A', currentIndex: 1, expectedTitle: 'B'},
])(
  'deleting $deletedTitle while at index $currentIndex shows $expectedTitle',
  async ({deletedTitle, currentIndex, expectedTitle}) => {
    const {book, ids} = await launchReader(describeNotes('A', 'B', 'C'));
    book.goToIndex(currentIndex);

    await book.deletePage(ids[deletedTitle]);

    expect(book.currentPage.id).toBe(ids[expectedTitle]);
  },
);

test('deletePage renumbers the remaining pages', async () => {
  const {book, database, ids} = await launchReader(
    describeNotes('A', 'B', 'C'),
  );

  await book.deletePage(ids.A);

  expect(
    await database.execute(
      'SELECT title, sortIndex FROM pages ORDER BY sortIndex',
    ),
  ).toEqual([
    {title: 'B', sortIndex: 0},
    {title: 'C', sortIndex: 1},
  ]);
});

test('a title over 120 characters is refused with the limit', async () => {
  const {page, store} = await launchReader(describeNotes('A'));

  page.setTitle('a'.repeat(121));

  expect(page.title).toBe('A');
  expect(store.notices.current.message).toBe('Use 120 characters or fewer.');
});
