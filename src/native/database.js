import {NitroSQLite, open} from 'react-native-nitro-sqlite';
import {DATA_DIRECTORY_NAME} from './data_directory';

// `location` is relative to the directory that the fs library calls DocumentDirectoryPath.
const CONNECTION_OPTIONS = {
  name: 'notebook.sqlite',
  location: DATA_DIRECTORY_NAME,
};

function openConnection() {
  try {
    return open(CONNECTION_OPTIONS);
  } catch (error) {
    if (!/already open/i.test(error.message)) {
      throw error;
    }
    // The native connection outlives a reload of the JavaScript runtime.
    NitroSQLite.native.close(CONNECTION_OPTIONS.name);
    return open(CONNECTION_OPTIONS);
  }
}

export function createDatabase() {
  let connection = null;
  return {
    async open() {
      // A second openConnection in one runtime would close the live connection.
      connection ??= openConnection();
      // Keeps the write-ahead log's index in memory. Otherwise the first read
      // must grow the -shm file, so the notes would not open on a full disk.
      await connection.executeAsync('PRAGMA locking_mode = EXCLUSIVE');
    },

    async execute(sql, parameters = []) {
      const {rows} = await connection.executeAsync(sql, parameters);
      return rows._array;
    },
  };
}
