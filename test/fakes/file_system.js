import {toFileUri} from '../../src/utils/file_uris';

const DIRECTORY = 'directory';
const ROOT_DIRECTORIES = ['/documents', '/caches'];
const DEFAULT_FREE_BYTES = 64 * 1024 ** 3;

function createFileError(code, path) {
  return Object.assign(new Error(`${code}: ${path}`), {code});
}

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * A file system with the strictest behavior of either platform. `entries` has
 * Map's interface, possibly asynchronous, and maps a path to a Blob or DIRECTORY.
 */
export function createStrictFileSystem(entries) {
  let freeBytes = DEFAULT_FREE_BYTES;

  async function getEntry(path) {
    return ROOT_DIRECTORIES.includes(path) ? DIRECTORY : entries.get(path);
  }

  async function exists(path) {
    return (await getEntry(path)) !== undefined;
  }

  async function listDescendants(path) {
    if (!(await exists(path))) {
      throw createFileError('ENOENT', path);
    }
    return [...(await entries.keys())]
      .filter(entryPath => entryPath.startsWith(`${path}/`))
      .sort();
  }

  async function makeDirectory(path) {
    if (path === '') {
      throw createFileError('EACCES', '/');
    }
    if (!(await exists(path))) {
      await makeDirectory(getParentPath(path));
      await entries.set(path, DIRECTORY);
    }
  }

  async function readBlob(path) {
    const entry = await getEntry(path);
    if (entry === undefined || entry === DIRECTORY) {
      throw createFileError(entry ? 'EISDIR' : 'ENOENT', path);
    }
    return entry;
  }

  async function readBytes(path, position, byteCount) {
    const slice = (await readBlob(path)).slice(position, position + byteCount);
    return new Uint8Array(await slice.arrayBuffer());
  }

  async function writeBlob(path, blob, addedBytes = blob.size) {
    if ((await getEntry(getParentPath(path))) !== DIRECTORY) {
      throw createFileError('ENOENT', getParentPath(path));
    }
    if (addedBytes > freeBytes) {
      throw createFileError('ENOSPC', path);
    }
    await entries.set(path, blob);
  }

  async function createFile(path, blob, addedBytes) {
    if (await exists(path)) {
      throw createFileError('EEXIST', path);
    }
    await writeBlob(path, blob, addedBytes);
  }

  return {
    dataDirectory: '/documents/NotebookPages',
    cacheDirectory: '/caches',
    makeDirectory,
    exists,

    async listDirectory(path) {
      const childPaths = (await listDescendants(path)).filter(
        entryPath => getParentPath(entryPath) === path,
      );
      return childPaths.map(childPath => childPath.slice(path.length + 1));
    },

    async remove(path) {
      for (const entryPath of [...(await listDescendants(path)), path]) {
        await entries.delete(entryPath);
      }
    },

    async moveFile(sourcePath, targetPath) {
      await createFile(targetPath, await readBlob(sourcePath), 0);
      await entries.delete(sourcePath);
    },

    async copyFile(sourcePath, targetPath) {
      await createFile(targetPath, await readBlob(sourcePath));
    },

    getFileSize: async path => (await readBlob(path)).size,
    getFreeSpace: async () => freeBytes,

    async appendText(path, text) {
      const addition = new Blob([text]);
      const parts = (await exists(path))
        ? [await readBlob(path), addition]
        : [addition];
      await writeBlob(path, new Blob(parts), addition.size);
    },

    readBytes,

    // Like the phone's decoder, this keeps a byte order mark.
    readText: async (path, position, byteCount) =>
      new TextDecoder('utf-8', {ignoreBOM: true}).decode(
        await readBytes(path, position, byteCount),
      ),

    getFileUri: async path => toFileUri(path),

    // The rest is for tests and other fakes. The native adapter does not have it.

    readBlob,
    writeBlob,

    /** Resolves with the absolute path of every file below `path`, which may be missing. */
    async listFiles(path) {
      const paths = (await exists(path)) ? await listDescendants(path) : [];
      const pathEntries = await Promise.all(paths.map(getEntry));
      return paths.filter(
        (entryPath, index) => pathEntries[index] !== DIRECTORY,
      );
    },

    setFreeSpace(byteCount = DEFAULT_FREE_BYTES) {
      freeBytes = byteCount;
    },
  };
}

export function createFakeFileSystem(device) {
  device.fileEntries ??= new Map();
  return createStrictFileSystem(device.fileEntries);
}
