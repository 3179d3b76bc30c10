import {
  BEST_SPEED,
  cancel,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

// iOS drops errno, and gives a full disk the same code as a corrupt entry.
const IOS_WRITE_FAILURE_MESSAGE = 'failed to write extracted file';

// The library runs one operation at a time, so every event belongs to this one.
async function reportProgress(onProgress, runOperation) {
  const subscription = subscribe(({progress}) => onProgress?.(progress));
  try {
    await runOperation();
  } finally {
    subscription.remove();
  }
}

/**
 * `onProgress` receives a fraction from 0 to 1, which can also decrease. Errors
 * carry the library's `ERR_*` codes, and an aborted `signal` gives ERR_CANCELLED.
 */
export function createZipArchive() {
  return {
    /**
     * A file in `sourcePaths` is stored under its base name, and a directory
     * contributes its contents without its own name. `archivePath` must not exist.
     */
    createArchive: (sourcePaths, archivePath, {signal, onProgress} = {}) =>
      reportProgress(onProgress, () =>
        // Most of the bytes are media, which is already compressed.
        zip(sourcePaths, archivePath, {compressionLevel: BEST_SPEED, signal}),
      ),

    /** Resolves with `{path, size, isDirectory, isEncrypted}` for each entry. */
    listEntries: archivePath => listContents(archivePath),

    /** Extracts `entryPaths`, or else every entry. */
    async extractArchive(
      archivePath,
      outputDirectory,
      {entryPaths, signal, onProgress} = {},
    ) {
      // The library's own `signal` option rejects while native code is still
      // writing, which would race with the caller's removal of outputDirectory.
      signal?.addEventListener('abort', cancel);
      try {
        await reportProgress(onProgress, () =>
          unzip(archivePath, outputDirectory, {entries: entryPaths}),
        );
      } catch (error) {
        throw error.message === IOS_WRITE_FAILURE_MESSAGE
          ? Object.assign(new Error(error.message), {code: 'ENOSPC'})
          : error;
      } finally {
        signal?.removeEventListener('abort', cancel);
      }
    },
  };
}
