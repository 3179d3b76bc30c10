import {logError} from '../utils/app_error';

/**
 * Owns the files under the data directory. A file is deleted only when
 * `pending_deletions` names it, never because no row mentions it.
 *
 * - `filePath` is what rows store: `media/<id>.<extension>`.
 * - `storagePath` is relative to the data directory:
 *   `<mediaGenerationId>/media/<id>.<extension>`, or a staging directory.
 */
export function createMediaStorage(database, fileSystem) {
  let mediaGenerationId = null;

  function getStoragePath(filePath) {
    return `${mediaGenerationId}/${filePath}`;
  }

  function resolveStoragePath(storagePath) {
    return `${fileSystem.dataDirectory}/${storagePath}`;
  }

  /** A path that cannot be removed stays listed, and the next launch retries it. */
  async function removeListedPaths(storagePaths) {
    const removedPaths = [];
    for (const storagePath of storagePaths) {
      const absolutePath = resolveStoragePath(storagePath);
      try {
        if (await fileSystem.exists(absolutePath)) {
          await fileSystem.remove(absolutePath);
        }
        removedPaths.push(storagePath);
      } catch (error) {
        logError(error);
      }
    }
    if (removedPaths.length > 0) {
      await unlistPaths(database, removedPaths).catch(logError);
    }
  }

  function unlistPaths(transaction, storagePaths) {
    return transaction.execute(
      'DELETE FROM pending_deletions WHERE path IN (SELECT value FROM json_each(?))',
      [JSON.stringify(storagePaths)],
    );
  }

  async function removeSelectedPaths(selectSql) {
    try {
      const rows = await database.execute(selectSql);
      await removeListedPaths(rows.map(row => row.path));
    } catch (error) {
      logError(error);
    }
  }

  return {
    getStoragePath,
    resolveStoragePath,

    /** Returns the absolute path of a row's `filePath`. */
    resolveFilePath(filePath) {
      return resolveStoragePath(getStoragePath(filePath));
    },

    /** Resolves with whether a row's `filePath` exists. */
    hasFile(filePath) {
      return fileSystem.exists(resolveStoragePath(getStoragePath(filePath)));
    },

    /** Reads the current generation. Call at start-up and after a restore. */
    async loadGeneration() {
      [{mediaGenerationId}] = await database.execute(
        'SELECT mediaGenerationId FROM media_generation',
      );
    },

    makeMediaDirectory() {
      return fileSystem.makeDirectory(
        resolveStoragePath(getStoragePath('media')),
      );
    },

    /** Call before writing to `storagePath`, so that a crash leaves no orphan. */
    reservePath(storagePath) {
      return database.execute(
        'INSERT OR REPLACE INTO pending_deletions (path, isReserved) VALUES (?, 1)',
        [storagePath],
      );
    },

    /** Call in the transaction that commits the rows for a reserved path. */
    keepReservedPath(transaction, storagePath) {
      return unlistPaths(transaction, [storagePath]);
    },

    /** Removes a reserved path after a failure or a cancellation. Never rejects. */
    discardReservedPath(storagePath) {
      return removeListedPaths([storagePath]);
    },

    /** Removes the files of deleted rows. Never rejects. */
    removeDeletedFiles() {
      return removeSelectedPaths(
        'SELECT path FROM pending_deletions WHERE isReserved = 0',
      );
    },

    /** Also removes reserved paths, so call it only at start-up. Never rejects. */
    removeAbandonedFiles() {
      return removeSelectedPaths('SELECT path FROM pending_deletions');
    },
  };
}
