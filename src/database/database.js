import {Mutex} from 'async-mutex';
import {AppError, logError} from '../utils/app_error';
import {MIGRATIONS} from './migrations';

const databasesByAdapter = new WeakMap();

async function executeTransaction(adapter, runStatements) {
  await adapter.execute('BEGIN');
  try {
    const result = await runStatements({execute: adapter.execute});
    await adapter.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await adapter.execute('ROLLBACK').catch(logError);
    throw error;
  }
}

/** In WAL mode, a power loss can undo such a commit, but only as a whole. */
async function executeUnsyncedTransaction(adapter, runStatements) {
  await adapter.execute('PRAGMA synchronous = NORMAL');
  try {
    return await executeTransaction(adapter, runStatements);
  } finally {
    await adapter.execute('PRAGMA synchronous = FULL');
  }
}

async function readSchemaVersion(adapter) {
  const [{user_version: version}] = await adapter.execute(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `user_version ${version} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  return version;
}

async function migrateSchema(adapter, storedVersion) {
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await executeTransaction(adapter, async transaction => {
      for (const statement of MIGRATIONS[version]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

function createDatabase(adapter, fileSystem) {
  // Reads take the mutex too: on one connection they would otherwise see the
  // uncommitted rows of a running transaction.
  const mutex = new Mutex();
  let isConnected = false;

  async function initializeConnection() {
    if (!isConnected) {
      await fileSystem.makeDirectory(fileSystem.dataDirectory);
      await adapter.open();
      isConnected = true;
    }
    // The version check precedes every write, so a newer file stays untouched.
    const storedVersion = await readSchemaVersion(adapter);
    await adapter.execute('PRAGMA journal_mode = WAL');
    await adapter.execute('PRAGMA synchronous = FULL');
    await adapter.execute('PRAGMA foreign_keys = ON');
    await migrateSchema(adapter, storedVersion);
  }

  return {
    /** Connects and migrates. Safe to call again, also after a failure. */
    async open() {
      try {
        await mutex.runExclusive(initializeConnection);
      } catch (error) {
        throw error instanceof AppError
          ? error
          : new AppError('DATABASE_OPEN_FAILED', error.message);
      }
    },

    /** Runs one statement and resolves with its rows. */
    execute(sql, parameters) {
      return mutex.runExclusive(() => adapter.execute(sql, parameters));
    },

    /**
     * `runStatements` must use only its `transaction` argument: awaiting this
     * database from inside it deadlocks. `isDurable: false` skips the commit's
     * fsync, and is only for derived data that the app rebuilds by itself.
     */
    runTransaction(runStatements, {isDurable = true} = {}) {
      return mutex.runExclusive(() =>
        isDurable
          ? executeTransaction(adapter, runStatements)
          : executeUnsyncedTransaction(adapter, runStatements),
      );
    },
  };
}

/**
 * Returns the one database for `services`. The app and the background
 * notification handler share it, with its connection and its mutex.
 */
export function getDatabase({database: adapter, fileSystem}) {
  if (!databasesByAdapter.has(adapter)) {
    databasesByAdapter.set(adapter, createDatabase(adapter, fileSystem));
  }
  return databasesByAdapter.get(adapter);
}
