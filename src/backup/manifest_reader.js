import {AppError} from '../utils/app_error';
import {FORMAT_VERSION, MANIFEST_FILE_NAME} from './format';
import {MANIFEST_SCHEMA, parseWithSchema} from './schemas';
import {readTextChunks} from './text_chunks';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError(
      'BACKUP_INVALID_DATA',
      `${MANIFEST_FILE_NAME}: ${error.message}`,
    );
  }
}

function assertSupportedVersion(formatVersion) {
  if (!Number.isInteger(formatVersion)) {
    throw new AppError(
      'BACKUP_UNRECOGNIZED',
      `formatVersion ${formatVersion} is not an integer`,
    );
  }
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'BACKUP_TOO_NEW',
      `formatVersion ${formatVersion} exceeds the supported version ${FORMAT_VERSION}`,
    );
  }
}

export async function readManifest(fileSystem, path) {
  const chunks = [];
  await readTextChunks(fileSystem, path, text => chunks.push(text));
  const manifest = parseJson(chunks.join(''));
  // A newer format can change every other field, so the version comes first.
  assertSupportedVersion(manifest?.formatVersion);
  return parseWithSchema(MANIFEST_SCHEMA, manifest, MANIFEST_FILE_NAME);
}
