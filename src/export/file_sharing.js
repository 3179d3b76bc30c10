import {createFileName} from '../utils/file_names';

export async function recreateDirectory(fileSystem, directory) {
  if (await fileSystem.exists(directory)) {
    await fileSystem.remove(directory);
  }
  await fileSystem.makeDirectory(directory);
}

/**
 * Resolves with the path for a file to share, named after `title`.
 *
 * Android shares only from the cache directory, and its recipient reads the file
 * after the sheet has closed. Each share therefore removes the previous file.
 */
export async function createSharePath(fileSystem, title, extension) {
  const shareDirectory = `${fileSystem.cacheDirectory}/share`;
  await recreateDirectory(fileSystem, shareDirectory);
  return `${shareDirectory}/${createFileName(title, extension)}`;
}

/**
 * Opens the share sheet for a file named after `title`, which `writeFile(path)`
 * creates. Resolves with false when the user cancels.
 */
export async function shareTitledFile(
  {fileSystem, shareSheet},
  {title, extension, mimeType, writeFile},
) {
  const path = await createSharePath(fileSystem, title, extension);
  await writeFile(path);
  return shareSheet.shareFile({path, mimeType});
}
