import {AppError} from '../utils/app_error';
import {MANIFEST_FILE_NAME} from './format';
import {assertEntryCount} from './preconditions';

const ZIP_SIGNATURE = 'PK\x03\x04';
const MAX_MANIFEST_BYTES = 1024 * 1024;

// A backslash is a separator on Android but not on iOS, which would lose the media.
const UNSAFE_PATH = /^\/|\\|(^|\/)\.\.(\/|$)/;

async function hasZipSignature(fileSystem, path) {
  const bytes = await fileSystem.readBytes(path, 0, ZIP_SIGNATURE.length);
  return String.fromCharCode(...bytes) === ZIP_SIGNATURE;
}

function assertExtractable({path, isEncrypted}) {
  if (isEncrypted) {
    throw new AppError('BACKUP_ENCRYPTED', `entry ${path} is encrypted`);
  }
  if (UNSAFE_PATH.test(path)) {
    throw new AppError(
      'BACKUP_UNSAFE_PATH',
      `entry ${path} is not a plain relative path`,
    );
  }
}

/** Resolves with the zip's entries, if they are safe to extract. */
export async function readEntries({fileSystem, zipArchive}, archivePath) {
  let entries;
  try {
    entries = await zipArchive.listEntries(archivePath);
  } catch (error) {
    // The library's error codes do not tell these two causes apart.
    const isZip = await hasZipSignature(fileSystem, archivePath);
    throw new AppError(
      isZip ? 'BACKUP_TRUNCATED' : 'BACKUP_NOT_ZIP',
      `listEntries failed with ${error.code}: ${error.message}`,
    );
  }
  assertEntryCount(entries.length);
  entries.forEach(assertExtractable);
  return entries;
}

/** Returns the manifest's entry, which zipping a backup again can put in a wrapper directory. */
export function findManifestEntry(entries) {
  const candidates = entries.filter(
    ({path, size}) =>
      `/${path}`.endsWith(`/${MANIFEST_FILE_NAME}`) &&
      size <= MAX_MANIFEST_BYTES,
  );
  const rootEntry = candidates.find(({path}) => path === MANIFEST_FILE_NAME);
  if (rootEntry === undefined && candidates.length !== 1) {
    throw new AppError(
      'BACKUP_UNRECOGNIZED',
      `found ${candidates.length} ${MANIFEST_FILE_NAME} entries, expected 1`,
    );
  }
  return rootEntry ?? candidates[0];
}
