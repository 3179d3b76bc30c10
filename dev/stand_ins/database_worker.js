import {expose} from 'comlink';
import initializeSqlite from '/vendor/sqlite/sqlite3.mjs';
import {executeStatement} from '../../test/fakes/sql_execution';
import {acquireWebLock} from '../web_lock';

// sqlite-wasm warns that its other VFS, which is not used here, needs cross-origin isolation.
globalThis.sqlite3ApiConfig = {warn: console.debug};

let sqlite = null;
let filePool = null;
let connection = null;

/** The worker of a reloaded page can outlive it, and still hold the file handles. */
function waitForPreviousWorker() {
  return acquireWebLock('notebook-pages-database');
}

expose({
  async open() {
    [sqlite] = await Promise.all([initializeSqlite(), waitForPreviousWorker()]);
    filePool = await sqlite.installOpfsSAHPoolVfs({});
    connection = new filePool.OpfsSAHPoolDb('/notebook.sqlite');
    // This VFS has no shared memory, so WAL needs an exclusive lock first.
    connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  },

  execute: (sql, parameters) =>
    executeStatement(sqlite, connection, sql, parameters),

  async deleteDatabase() {
    connection.close();
    await filePool.wipeFiles();
  },
});
