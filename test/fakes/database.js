import {addFullDiskControl} from './full_disk';
import {executeStatement} from './sql_execution';

// sqlite-wasm is an ES module, which Node's own loader can require and Jest's cannot.
const requireWithNode = process
  .getBuiltinModule('module')
  .createRequire(__filename);

let sqlitePromise = null;

export function loadSqlite() {
  sqlitePromise ??= requireWithNode('@sqlite.org/sqlite-wasm').default();
  return sqlitePromise;
}

/** Real SQLite in memory. Opening it again disconnects the previous launch, as a kill would. */
export function createFakeDatabase(device) {
  const launchToken = {};
  let sqlite = null;

  return addFullDiskControl({
    async open() {
      if (sqlite !== null) {
        throw new Error('Database notebook.sqlite is already open.');
      }
      sqlite = await loadSqlite();
      // sqlite-wasm also logs each error that it throws.
      sqlite.config.warn = () => {};
      device.connection ??= new sqlite.oo1.DB(':memory:');
      device.launchToken = launchToken;
      if (!sqlite.capi.sqlite3_get_autocommit(device.connection)) {
        device.connection.exec('ROLLBACK');
      }
      device.connection.exec('PRAGMA foreign_keys = OFF');
    },

    async execute(sql, parameters) {
      if (device.launchToken !== launchToken) {
        throw new Error('Database notebook.sqlite is not open.');
      }
      try {
        return executeStatement(sqlite, device.connection, sql, parameters);
      } catch (error) {
        // sqlite-wasm's errors come from outside Jest's realm, where `toThrow` rejects them.
        throw new Error(error.message);
      }
    },
  });
}
