import * as fs from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import {toByteArray} from 'react-native-quick-base64';
import {ab2str} from 'react-native-quick-crypto';
import {toFileUri} from '../utils/file_uris';
import {DATA_DIRECTORY_NAME} from './data_directory';

async function readBytes(path, position, byteCount) {
  return toByteArray(await fs.read(path, byteCount, position, 'base64'));
}

/** Every path is absolute, with no `file://` prefix and no percent-encoding. */
export function createFileSystem() {
  return {
    dataDirectory: `${fs.DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`,
    cacheDirectory: fs.CachesDirectoryPath,

    /** Creates missing parents too, and keeps the directory out of iCloud backups. */
    makeDirectory: path => fs.mkdir(path, {NSURLIsExcludedFromBackupKey: true}),

    exists: path => fs.exists(path),

    /** Resolves with the names of the directory's entries. */
    listDirectory: path => fs.readdir(path),

    /** Recursive. Rejects when `path` does not exist. */
    remove: path => fs.unlink(path),

    /** `targetPath` must not exist, and its directory must. */
    moveFile: (sourcePath, targetPath) => fs.moveFile(sourcePath, targetPath),

    /** `targetPath` must not exist, and its directory must. */
    copyFile: (sourcePath, targetPath) => fs.copyFile(sourcePath, targetPath),

    getFileSize: async path => Number((await fs.stat(path)).size),

    getFreeSpace: async () => (await fs.getFSInfo()).freeSpace,

    // The fs library encodes and decodes base64 in JavaScript, so these three
    // use libraries that do it natively.

    /** Appends UTF-8, and creates the file when it is missing. */
    appendText: (path, text) => BlobUtil.fs.appendFile(path, text, 'utf8'),

    /** `byteCount` must be positive: for 0, iOS reads to the end of the file. */
    readBytes,

    /** Decodes UTF-8 natively. The range must not split a character. */
    readText: async (path, position, byteCount) =>
      ab2str((await readBytes(path, position, byteCount)).buffer, 'utf8'),

    /** Resolves with a URI that an image or PDF view can load. */
    getFileUri: async path => toFileUri(path),
  };
}
