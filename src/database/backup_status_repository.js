import {insertRow} from './rows';

/** Resolves with null when a backup outside the phone holds every change. */
export async function readFirstChangeTime(database) {
  const [status] = await database.execute(
    'SELECT firstChangeSinceBackupAt FROM backup_status',
  );
  return status.firstChangeSinceBackupAt;
}

/** Resolves with null when app storage holds no backup file. */
export async function readLocalArchive(database) {
  const [archive] = await database.execute(
    `SELECT directory, fileName, sizeBytes, missingFileCount, isExported, createdAt
     FROM local_archive`,
  );
  return archive ? {...archive, isExported: archive.isExported === 1} : null;
}

/** A trigger lists the archive's directory for deletion. */
export function deleteLocalArchive(transaction) {
  return transaction.execute('DELETE FROM local_archive');
}

/** Call in the transaction that read the rows of `archive`. */
export async function replaceLocalArchive(transaction, archive) {
  await deleteLocalArchive(transaction);
  await insertRow(transaction, 'local_archive', {id: 1, ...archive});
  await transaction.execute(
    'UPDATE backup_status SET firstChangeSinceArchiveAt = NULL',
  );
}

export async function markArchiveExported(transaction) {
  await transaction.execute('UPDATE local_archive SET isExported = 1');
  // max() is NULL if either argument is, that is, if either backup is current.
  await transaction.execute(
    `UPDATE backup_status SET firstChangeSinceBackupAt =
       max(firstChangeSinceBackupAt, firstChangeSinceArchiveAt)`,
  );
}

/** Call after a restore's last write: the library then equals the restored file. */
export function markLibraryBackedUp(transaction) {
  return transaction.execute(
    'UPDATE backup_status SET firstChangeSinceBackupAt = NULL',
  );
}
