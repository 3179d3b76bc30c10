// docs/backup_format.md specifies the format.

export const FORMAT_VERSION = 1;
export const ARCHIVE_MIME_TYPE = 'application/zip';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const DATA_FILE_NAME = 'data.json';
export const MEDIA_DIRECTORY_NAME = 'media';

/** Resolves with `media/<name>` for each entry of `rootDirectory`'s media directory. */
export async function listMediaFiles(fileSystem, rootDirectory) {
  const mediaDirectory = `${rootDirectory}/${MEDIA_DIRECTORY_NAME}`;
  if (!(await fileSystem.exists(mediaDirectory))) {
    return [];
  }
  const names = await fileSystem.listDirectory(mediaDirectory);
  return names.map(name => `${MEDIA_DIRECTORY_NAME}/${name}`);
}
