import {AppError} from '../utils/app_error';
import {createId} from '../utils/ids';
import {sumNumbers} from '../utils/numbers';
import {assertNotAborted, createSubtask} from '../utils/tasks';
import {findManifestEntry, readEntries} from './archive_entries';
import {DATA_FILE_NAME, MANIFEST_FILE_NAME} from './format';
import {readManifest} from './manifest_reader';
import {assertFreeSpace} from './preconditions';

async function copyArchive(
  {documentPicker, fileSystem},
  pickedFile,
  archivePath,
) {
  if (pickedFile.sizeBytes === 0) {
    throw new AppError('BACKUP_NOT_ZIP', 'sizeBytes is 0');
  }
  await assertFreeSpace(
    fileSystem,
    pickedFile.sizeBytes ?? 0,
    'RESTORE_INSUFFICIENT_SPACE',
  );
  try {
    await documentPicker.copyPickedFile(pickedFile, archivePath);
  } catch (error) {
    throw new AppError(
      'BACKUP_UNREADABLE',
      `copyPickedFile failed with ${error.code}: ${error.message}`,
    );
  }
}

async function extractEntries(
  zipArchive,
  archivePath,
  outputDirectory,
  options,
) {
  assertNotAborted(options.signal);
  try {
    await zipArchive.extractArchive(archivePath, outputDirectory, options);
  } catch (error) {
    // Changed bytes usually fail the zip's own CRC before the SHA-256 is compared.
    throw error.code?.startsWith('ERR_')
      ? new AppError(
          'BACKUP_CHECKSUM_MISMATCH',
          `extractArchive failed with ${error.code}: ${error.message}`,
        )
      : error;
  }
}

/** The rows of data.json are written twice more: to the write-ahead log, then to the database. */
function estimateRequiredBytes(entries, dataEntry) {
  return sumNumbers(entries.map(entry => entry.size)) + 2 * dataEntry.size;
}

async function assertChecksum(hasher, dataPath, expectedChecksum) {
  const checksum = await hasher.hashFile(dataPath);
  if (checksum !== expectedChecksum) {
    throw new AppError(
      'BACKUP_CHECKSUM_MISMATCH',
      `${DATA_FILE_NAME} has checksum ${checksum}, expected ${expectedChecksum}`,
    );
  }
}

async function extractBackup(services, archivePath, directory, task) {
  const {fileSystem, hasher, zipArchive} = services;
  const entries = await readEntries(services, archivePath);
  const manifestPath = findManifestEntry(entries).path;
  const entryPrefix = manifestPath.slice(0, -MANIFEST_FILE_NAME.length);
  const wrapperNames = entryPrefix
    .split('/')
    .filter(name => name !== '' && name !== '.');

  // The manifest alone decides most refusals, so it is extracted first.
  await extractEntries(zipArchive, archivePath, `${directory}/manifest`, {
    signal: task.signal,
    entryPaths: [manifestPath],
  });
  const manifest = await readManifest(
    fileSystem,
    [directory, 'manifest', ...wrapperNames, MANIFEST_FILE_NAME].join('/'),
  );

  const dataEntry = entries.find(
    ({path}) => path === entryPrefix + DATA_FILE_NAME,
  );
  if (dataEntry === undefined) {
    throw new AppError(
      'BACKUP_TRUNCATED',
      `entry ${DATA_FILE_NAME} is missing`,
    );
  }
  await assertFreeSpace(
    fileSystem,
    estimateRequiredBytes(entries, dataEntry),
    'RESTORE_INSUFFICIENT_SPACE',
  );
  await extractEntries(zipArchive, archivePath, `${directory}/contents`, task);
  const contentDirectory = [directory, 'contents', ...wrapperNames].join('/');
  await assertChecksum(
    hasher,
    `${contentDirectory}/${DATA_FILE_NAME}`,
    manifest.checksum,
  );
  return {manifest, contentDirectory};
}

/**
 * Extracts `pickedFile` and verifies its version and checksum. Resolves with the
 * staged backup, `{manifest, sizeBytes, contentDirectory, stagingPath}`, whose
 * reserved `stagingPath` the caller must discard.
 */
export async function stageBackup(services, pickedFile, task) {
  const {fileSystem, mediaStorage} = services;
  const stagingPath = `staging/${createId()}`;
  const directory = mediaStorage.resolveStoragePath(stagingPath);
  const archivePath = `${directory}/backup.zip`;
  try {
    await mediaStorage.reservePath(stagingPath);
    await fileSystem.makeDirectory(directory);
    await copyArchive(services, pickedFile, archivePath);
    const sizeBytes = await fileSystem.getFileSize(archivePath);
    const contents = await extractBackup(
      services,
      archivePath,
      directory,
      createSubtask(task, 0.1, 0.95),
    );
    await fileSystem.remove(archivePath);
    assertNotAborted(task.signal);
    return {...contents, sizeBytes, stagingPath};
  } catch (error) {
    await mediaStorage.discardReservedPath(stagingPath);
    throw error;
  }
}
