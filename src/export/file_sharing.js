import {createFileName} from '../utils/file_names';

/**
 * Opens the share sheet for a file named after `title`, which `writeFile(path)`
 * creates. Resolves with false when the user cancels.
 *
 * Android shares only from the cache directory, and its recipient reads the file
 * after the sheet has closed. Each share therefore removes the previous file.
 */
export async function shareTitledFile(
  {fileSystem, shareSheet},
  {title, extension, mimeType, writeFile},
) {
  const shareDirectory = `${fileSystem.cacheDirectory}/share`;
  if (await fileSystem.exists(shareDirectory)) {
    await fileSystem.remove(shareDirectory);
  }
  await fileSystem.makeDirectory(shareDirectory);
  const path = `${shareDirectory}/${createFileName(title, extension)}`;
  await writeFile(path);
  return shareSheet.shareFile({path, mimeType});
}
