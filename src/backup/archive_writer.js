import {lightFormat} from 'date-fns/lightFormat';
import {version as appVersion} from '../../package.json';
import {
  countEntities,
  listReferencedFiles,
  planBatches,
  readMediaGenerationId,
} from '../database/backup_export';
import {replaceLocalArchive} from '../database/backup_status_repository';
import {AppError} from '../utils/app_error';
import {createId} from '../utils/ids';
import {sumNumbers} from '../utils/numbers';
import {assertNotAborted, createSubtask} from '../utils/tasks';
import {getTimestamp} from '../utils/timestamps';
import {writeDataFile} from './data_writer';
import {
  DATA_FILE_NAME,
  FORMAT_VERSION,
  listMediaFiles,
  MANIFEST_FILE_NAME,
} from './format';
import {assertEntryCount, assertFreeSpace} from './preconditions';

function getArchiveFileName(date) {
  return `Notebook Pages ${lightFormat(date, 'yyyy-MM-dd HHmm')}.zip`;
}

/** Resolves with `{path, size}` for each of `paths`, which are relative to `directory`. */
async function measureFiles(fileSystem, directory, paths, {signal}) {
  const entries = [];
  for (const path of paths) {
    assertNotAborted(signal);
    entries.push({
      path,
      size: await fileSystem.getFileSize(`${directory}/${path}`),
    });
  }
  return entries;
}

/** `directory` is the current generation's, which holds nothing but `media/`. */
async function inspectMedia({fileSystem, mediaStorage}, transaction, task) {
  const directory = mediaStorage.resolveStoragePath(
    await readMediaGenerationId(transaction),
  );
  const storedPaths = new Set(await listMediaFiles(fileSystem, directory));
  const referencedPaths = await listReferencedFiles(transaction);
  const presentPaths = referencedPaths.filter(path => storedPaths.has(path));
  return {
    directory,
    entries: await measureFiles(fileSystem, directory, presentPaths, task),
    missingFileCount: referencedPaths.length - presentPaths.length,
  };
}

/** data.json is on disk twice: as a file, and in the zip, where it may not compress. */
function estimateRequiredBytes(batches, mediaEntries) {
  const dataBytes = sumNumbers(batches.map(batch => batch.sizeBytes));
  return 2 * dataBytes + sumNumbers(mediaEntries.map(entry => entry.size));
}

/** Writes both JSON files to `directory`, and resolves with their entries. */
async function writeJsonFiles(
  {fileSystem, hasher},
  {transaction, directory, batches, createdAt, defaultZoom},
  task,
) {
  const path = `${directory}/${DATA_FILE_NAME}`;
  const settings = {lastBackupAt: createdAt, defaultZoom};
  await fileSystem.makeDirectory(directory);
  await writeDataFile({fileSystem, transaction, path, batches, settings}, task);
  const manifest = {
    formatVersion: FORMAT_VERSION,
    createdAt,
    appVersion,
    counts: await countEntities(transaction),
    checksum: await hasher.hashFile(path),
  };
  await fileSystem.appendText(
    `${directory}/${MANIFEST_FILE_NAME}`,
    JSON.stringify(manifest, null, 2),
  );
  return measureFiles(
    fileSystem,
    directory,
    [MANIFEST_FILE_NAME, DATA_FILE_NAME],
    task,
  );
}

async function verifyArchive(zipArchive, archivePath, expectedEntries) {
  const entries = await zipArchive.listEntries(archivePath);
  assertEntryCount(entries.length);
  const sizesByPath = new Map(entries.map(({path, size}) => [path, size]));
  for (const {path, size} of expectedEntries) {
    if (sizesByPath.get(path) !== size) {
      throw new AppError(
        'BACKUP_VERIFICATION_FAILED',
        `entry ${path} has size ${sizesByPath.get(path)}, expected ${size}`,
      );
    }
  }
}

async function writeSnapshot(
  services,
  {transaction, stagingPath, directory, defaultZoom},
  task,
) {
  const {fileSystem, mediaStorage, zipArchive} = services;
  const createdAt = getTimestamp();
  const batches = await planBatches(transaction);
  const media = await inspectMedia(services, transaction, task);
  await assertFreeSpace(
    fileSystem,
    estimateRequiredBytes(batches, media.entries),
    'BACKUP_INSUFFICIENT_SPACE',
  );

  const jsonDirectory = mediaStorage.resolveStoragePath(stagingPath);
  const jsonEntries = await writeJsonFiles(
    services,
    {transaction, directory: jsonDirectory, batches, createdAt, defaultZoom},
    createSubtask(task, 0, 0.4),
  );

  const fileName = getArchiveFileName(new Date(createdAt));
  const outputDirectory = mediaStorage.resolveStoragePath(directory);
  const archivePath = `${outputDirectory}/${fileName}`;
  await fileSystem.makeDirectory(outputDirectory);
  await zipArchive.createArchive(
    media.entries.length > 0
      ? [jsonDirectory, media.directory]
      : [jsonDirectory],
    archivePath,
    createSubtask(task, 0.4, 0.95),
  );
  await verifyArchive(zipArchive, archivePath, [
    ...jsonEntries,
    ...media.entries,
  ]);

  return {
    directory,
    fileName,
    sizeBytes: await fileSystem.getFileSize(archivePath),
    missingFileCount: media.missingFileCount,
    isExported: false,
    createdAt,
  };
}

/**
 * Writes the library to a zip in app storage, which replaces the previous one
 * only once it is verified. Resolves with its `local_archive` row.
 */
export async function createLocalArchive(services, {defaultZoom}, task) {
  const {database, mediaStorage} = services;
  const stagingPath = `staging/${createId()}`;
  const directory = `backups/${createId()}`;
  try {
    // The zip takes the whole media directory, so deleted files must be gone.
    await mediaStorage.removeDeletedFiles();
    await mediaStorage.reservePath(stagingPath);
    await mediaStorage.reservePath(directory);
    // The transaction spans the zip too, so no row or file changes before it is in it.
    return await database.runTransaction(async transaction => {
      const archive = await writeSnapshot(
        services,
        {transaction, stagingPath, directory, defaultZoom},
        task,
      );
      assertNotAborted(task.signal);
      await replaceLocalArchive(transaction, archive);
      await mediaStorage.keepReservedPath(transaction, directory);
      return archive;
    });
  } catch (error) {
    await mediaStorage.discardReservedPath(directory);
    throw error;
  } finally {
    await mediaStorage.discardReservedPath(stagingPath);
    await mediaStorage.removeDeletedFiles();
  }
}
