import {launchApp, relaunchApp} from '../fixtures/app';
import {
  describeBooks,
  describeNotes,
  describePages,
} from '../fixtures/library_descriptions';

function getBookNames({library}, categoryId) {
  return library.getCategoryBooks(categoryId).map(book => book.name);
}

test('createCategory stores the trimmed name', async () => {
  const app = await launchApp();

  await app.store.library.createCategory('  Study\n');

  const {store} = await relaunchApp(app);
  expect(store.library.categories.map(category => category.name)).toEqual([
    'Study',
  ]);
});

test('createBook gives each new book the next color', async () => {
  const {store, ids} = await launchApp(describeBooks({Study: []}));

  await store.library.createBook({categoryId: ids.Study, name: 'A'});
  await store.library.createBook({categoryId: ids.Study, name: 'B'});

  expect(store.library.books.map(book => book.color)).toEqual([
    '#E07B1A',
    '#D1495B',
  ]);
});

test('a book row has its page count', async () => {
  const {store, ids} = await launchApp(describeNotes('First', 'Second'));

  expect(store.library.getBook(ids.Biology).pageCount).toBe(2);
});

test('reorderBook shows the new order before the write completes', async () => {
  const {store, ids} = await launchApp(describeBooks({Study: ['A', 'B', 'C']}));

  const write = store.library.reorderBook(ids.C, 0);

  expect(getBookNames(store, ids.Study)).toEqual(['C', 'A', 'B']);
  await write;
});

test('reorderBook reverts when its write fails', async () => {
  const {store, services, ids} = await launchApp(
    describeBooks({Study: ['A', 'B']}),
  );
  services.database.setDiskFull(true);

  await store.library.reorderBook(ids.B, 0);

  expect(getBookNames(store, ids.Study)).toEqual(['A', 'B']);
});

test('two overlapping reorders are both stored', async () => {
  const app = await launchApp(describeBooks({Study: ['A', 'B', 'C']}));
  const {library} = app.store;

  await Promise.all([
    library.reorderBook(app.ids.C, 0),
    library.reorderBook(app.ids.B, 0),
  ]);

  const {store} = await relaunchApp(app);
  expect(getBookNames(store, app.ids.Study)).toEqual(['B', 'C', 'A']);
});

test('moveBook appends the book and leaves both categories contiguous', async () => {
  const {store, database, ids} = await launchApp(
    describeBooks({Work: ['A', 'B'], Study: ['C']}),
  );

  await store.library.moveBook(ids.A, ids.Study);

  expect(
    await database.execute(
      'SELECT name, categoryId, sortIndex FROM books ORDER BY name',
    ),
  ).toEqual([
    {name: 'A', categoryId: ids.Study, sortIndex: 1},
    {name: 'B', categoryId: ids.Work, sortIndex: 0},
    {name: 'C', categoryId: ids.Study, sortIndex: 0},
  ]);
});

test('updateBook keeps the position of a book whose category is unchanged', async () => {
  const {store, ids} = await launchApp(describeBooks({Study: ['A', 'B']}));

  await store.library.updateBook(ids.A, {
    categoryId: ids.Study,
    name: 'Z',
    color: '#3572C6',
  });

  expect(getBookNames(store, ids.Study)).toEqual(['Z', 'B']);
});

test('deleteBook keeps a linked reminder and clears its bookId', async () => {
  const {store, database, ids} = await launchApp({
    ...describeBooks({Study: ['A']}),
    reminders: [
      {
        label: 'Review',
        startAt: '2027-01-11T09:00',
        repeat: 'daily',
        bookName: 'A',
      },
    ],
  });

  await store.library.deleteBook(ids.A);

  expect(await database.execute('SELECT label, bookId FROM reminders')).toEqual(
    [{label: 'Review', bookId: null}],
  );
});

describe('deleteCategory', () => {
  const library = describePages([
    {
      html: '<p>a</p>',
      attachments: [{kind: 'pdf', extension: 'pdf', content: 'pdf'}],
    },
    {items: [{text: 'a'}]},
    {clips: [{durationMs: 1000, content: 'audio'}]},
  ]);

  test.each([
    'books',
    'pages',
    'note_contents',
    'checklist_items',
    'voice_clips',
    'attachments',
    'pending_deletions',
  ])('empties %s', async table => {
    const {store, database, ids} = await launchApp(library);

    await store.library.deleteCategory(ids.Study);

    expect(await database.execute(`SELECT * FROM ${table}`)).toEqual([]);
  });

  test('removes the files of its clips and attachments', async () => {
    const {store, services, ids} = await launchApp(library);

    await store.library.deleteCategory(ids.Study);

    expect(await services.fileSystem.listFiles('/documents')).toEqual([]);
  });

  test('keeps the files when the deletion fails', async () => {
    const {store, services, ids} = await launchApp(library);
    services.database.setDiskFull(true);

    await store.library.deleteCategory(ids.Study);

    expect(await services.fileSystem.listFiles('/documents')).toHaveLength(2);
  });

  test('leaves a file that cannot be removed to the next launch', async () => {
    const app = await launchApp(library);
    jest
      .spyOn(app.services.fileSystem, 'remove')
      .mockRejectedValue(new Error('EBUSY'));
    await app.store.library.deleteCategory(app.ids.Study);

    const {services} = await relaunchApp(app);

    expect(await services.fileSystem.listFiles('/documents')).toEqual([]);
  });
});
