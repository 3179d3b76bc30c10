import {launchApp, relaunchApp} from '../fixtures/app';
import {describeBooks, describeNotes} from '../fixtures/library_descriptions';

const SYNCHRONOUS_NORMAL = {synchronous: 1};
const SYNCHRONOUS_FULL = {synchronous: 2};

function readSynchronousMode(database) {
  return database.execute('PRAGMA synchronous');
}

async function deleteBooksThenFail(transaction) {
  await transaction.execute('DELETE FROM books');
  throw new Error('first error');
}

test('a failed transaction rethrows its first error when ROLLBACK fails too', async () => {
  const {database} = await launchApp();

  const result = database.runTransaction(async transaction => {
    await transaction.execute('ROLLBACK');
    throw new Error('first error');
  });

  await expect(result).rejects.toThrow('first error');
});

test('a concurrent read does not see the rows of a transaction that fails', async () => {
  const {database} = await launchApp(describeBooks({Study: ['A']}));

  const [, read] = await Promise.allSettled([
    database.runTransaction(deleteBooksThenFail),
    database.execute('SELECT name FROM books'),
  ]);

  expect(read.value).toEqual([{name: 'A'}]);
});

test.each([
  [undefined, SYNCHRONOUS_FULL],
  [{isDurable: false}, SYNCHRONOUS_NORMAL],
])('a transaction with options %j runs with %j', async (options, expected) => {
  const {database} = await launchApp();

  const rows = await database.runTransaction(readSynchronousMode, options);

  expect(rows).toEqual([expected]);
});

test.each([
  ['commits', readSynchronousMode],
  ['fails', deleteBooksThenFail],
])(
  'durability returns after a non-durable transaction %s',
  async (_, runStatements) => {
    const {database} = await launchApp();

    await Promise.allSettled([
      database.runTransaction(runStatements, {isDurable: false}),
    ]);

    expect(await readSynchronousMode(database)).toEqual([SYNCHRONOUS_FULL]);
  },
);

test('a database newer than the app is refused and left untouched', async () => {
  const app = await launchApp();
  await app.database.execute('PRAGMA user_version = 999');

  const {store, database} = await relaunchApp(app);

  expect(store.startupError.code).toBe('DATABASE_TOO_NEW');
  expect(await database.execute('PRAGMA user_version')).toEqual([
    {user_version: 999},
  ]);
});

test('startApp succeeds on a retry after the cause has gone', async () => {
  const app = await launchApp();
  await app.database.execute('PRAGMA user_version = 999');
  const {store, database} = await relaunchApp(app);
  await database.execute('PRAGMA user_version = 1');

  await store.startApp();

  expect(store.isReady).toBe(true);
});

test.each([
  'UPDATE pages SET zoom = 3.5',
  "UPDATE pages SET type = 'drawing'",
  "UPDATE pages SET bookId = 'missing'",
  'UPDATE pages SET sortIndex = -1',
  "UPDATE books SET name = ''",
  'UPDATE books SET inRevisionQueue = 1',
])('the schema refuses %s', async sql => {
  const {database} = await launchApp(describeNotes('A'));

  await expect(database.execute(sql)).rejects.toThrow('constraint failed');
});

test('start-up keeps a file that the database does not list for deletion', async () => {
  const app = await launchApp();
  await app.services.fileSystem.appendText(
    '/documents/NotebookPages/unknown.m4a',
    'audio',
  );

  const {services} = await relaunchApp(app);

  expect(await services.fileSystem.listFiles('/documents')).toEqual([
    '/documents/NotebookPages/unknown.m4a',
  ]);
});
