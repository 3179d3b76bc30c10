import {countEntities, listReferencedFiles} from '../database/backup_export';
import {
  assertReferences,
  insertEntities,
  normalizeLibrary,
  resetLibrary,
} from '../database/backup_import';
import {markLibraryBackedUp} from '../database/backup_status_repository';
import {AppError} from '../utils/app_error';
import {createId} from '../utils/ids';
import {assertNotAborted, createSubtask} from '../utils/tasks';
import {readDataFile} from './data_reader';
import {DATA_FILE_NAME, listMediaFiles, MEDIA_DIRECTORY_NAME} from './format';

/** The user agreed to the preview, whose counts the checksum does not cover. */
async function assertCounts(transaction, expectedCounts) {
  const counts = await countEntities(transaction);
  for (const [name, expectedCount] of Object.entries(expectedCounts)) {
    if (counts[name] !== expectedCount) {
      throw new AppError(
        'BACKUP_COUNT_MISMATCH',
        `${DATA_FILE_NAME} has ${counts[name]} ${name}, expected ${expectedCount}`,
      );
    }
  }
}

/** Resolves with the backup's settings. */
async function importRows(
  fileSystem,
  transaction,
  {contentDirectory, manifest},
  task,
) {
  const settings = await readDataFile(
    {
      fileSystem,
      path: `${contentDirectory}/${DATA_FILE_NAME}`,
      onEntities: (collection, entities) =>
        insertEntities(transaction, collection, entities),
    },
    task,
  );
  await assertReferences(transaction);
  await assertCounts(transaction, manifest.counts);
  await normalizeLibrary(transaction);
  await markLibraryBackedUp(transaction);
  return settings;
}

/** Moves each of `filePaths` that exists, and resolves with how many do not. */
async function moveMediaFiles(
  fileSystem,
  {filePaths, sourceDirectory, targetDirectory},
  task,
) {
  const stagedPaths = new Set(
    await listMediaFiles(fileSystem, sourceDirectory),
  );
  const presentPaths = filePaths.filter(path => stagedPaths.has(path));
  await fileSystem.makeDirectory(`${targetDirectory}/${MEDIA_DIRECTORY_NAME}`);
  for (const [index, path] of presentPaths.entries()) {
    assertNotAborted(task.signal);
    await fileSystem.moveFile(
      `${sourceDirectory}/${path}`,
      `${targetDirectory}/${path}`,
    );
    task.onProgress((index + 1) / presentPaths.length);
  }
  return filePaths.length - presentPaths.length;
}

/**
 * Replaces the rows and switches to a new media generation in one transaction,
 * so a rejection means that the library is unchanged. `onBeforeCommit` runs
 * while the database is still locked. Resolves with `{settings, missingFileCount}`.
 */
export async function replaceLibrary(
  services,
  {stagedBackup, onBeforeCommit},
  task,
) {
  const {database, fileSystem, mediaStorage} = services;
  const mediaGenerationId = createId();

  async function runStatements(transaction) {
    await resetLibrary(transaction, mediaGenerationId);
    const settings = await importRows(
      fileSystem,
      transaction,
      stagedBackup,
      createSubtask(task, 0.05, 0.8),
    );
    const missingFileCount = await moveMediaFiles(
      fileSystem,
      {
        filePaths: await listReferencedFiles(transaction),
        sourceDirectory: stagedBackup.contentDirectory,
        targetDirectory: mediaStorage.resolveStoragePath(mediaGenerationId),
      },
      createSubtask(task, 0.8, 0.95),
    );
    await mediaStorage.keepReservedPath(transaction, mediaGenerationId);
    assertNotAborted(task.signal);
    onBeforeCommit();
    return {settings, missingFileCount};
  }

  try {
    await mediaStorage.reservePath(mediaGenerationId);
    return await database.runTransaction(runStatements);
  } catch (error) {
    await mediaStorage.discardReservedPath(mediaGenerationId);
    throw error;
  }
}
