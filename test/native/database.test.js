import {NitroSQLite, open} from 'react-native-nitro-sqlite';
import {createDatabase} from '../../src/native/database';

jest.mock('react-native-nitro-sqlite', () => ({
  open: jest.fn(),
  NitroSQLite: {native: {close: jest.fn()}},
}));

const executeAsync = jest.fn();

function failNextOpen(message) {
  open.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

async function openDatabase() {
  const database = createDatabase();
  await database.open();
  return database;
}

beforeEach(() => {
  open.mockReset().mockReturnValue({executeAsync});
  NitroSQLite.native.close.mockClear();
  executeAsync.mockResolvedValue({
    rowsAffected: 0,
    rows: {_array: [{id: 'a'}], length: 1},
  });
});

test('open creates the database in the data directory', async () => {
  await openDatabase();

  expect(open).toHaveBeenCalledWith({
    name: 'notebook.sqlite',
    location: 'NotebookPages',
  });
});

test('open selects the locking mode that needs no -shm file', async () => {
  await openDatabase();

  expect(executeAsync).toHaveBeenLastCalledWith(
    'PRAGMA locking_mode = EXCLUSIVE',
  );
});

test('open replaces a native connection that outlived a reload', async () => {
  failNextOpen(
    'Database notebook.sqlite is already open. There is already a connection to the database.',
  );

  await openDatabase();

  expect(NitroSQLite.native.close).toHaveBeenCalledWith('notebook.sqlite');
  expect(open).toHaveBeenCalledTimes(2);
});

test('a second open keeps the live connection', async () => {
  const database = await openDatabase();

  await database.open();

  expect(open).toHaveBeenCalledTimes(1);
});

test('open rejects when the file cannot be opened', async () => {
  failNextOpen('unable to open database file');

  await expect(openDatabase()).rejects.toThrow('unable to open database file');
});

test('execute binds the parameters and resolves with the rows', async () => {
  const database = await openDatabase();

  const rows = await database.execute('SELECT ? AS id', ['a']);

  expect(executeAsync).toHaveBeenLastCalledWith('SELECT ? AS id', ['a']);
  expect(rows).toEqual([{id: 'a'}]);
});

test("execute rejects with SQLite's message", async () => {
  const database = await openDatabase();
  executeAsync.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(database.execute('COMMIT')).rejects.toThrow(
    'database or disk is full',
  );
});
