import {gzipSync, unzipSync, zipSync} from 'fflate';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const CENTRAL_HEADER_BYTES = 46;

function createZipError(code, message) {
  return Object.assign(new Error(message), {code});
}

function assertNotAborted(signal) {
  if (signal?.aborted) {
    throw createZipError('ERR_CANCELLED', 'Operation cancelled');
  }
}

/** fflate exposes its CRC-32 only through the trailer of a gzip stream. */
function computeCrc32(bytes) {
  const trailer = gzipSync(bytes, {level: 0}).slice(-8);
  return new DataView(trailer.buffer).getUint32(0, true);
}

/** Reads the two fields of each central directory header that fflate omits. */
function readCentralHeaders(bytes, entryCount) {
  const view = new DataView(bytes.buffer);
  let endOffset = bytes.length - END_RECORD_BYTES;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) {
    endOffset--;
  }
  let offset = view.getUint32(endOffset + 16, true);
  return Array.from({length: entryCount}, () => {
    const isEncrypted = view.getUint8(offset + 8) % 2 === 1;
    const crc32 = view.getUint32(offset + 16, true);
    const nameBytes = view.getUint16(offset + 28, true);
    const extraBytes = view.getUint16(offset + 30, true);
    const commentBytes = view.getUint16(offset + 32, true);
    offset += CENTRAL_HEADER_BYTES + nameBytes + extraBytes + commentBytes;
    return {isEncrypted, crc32};
  });
}

function parseEntries(bytes) {
  const entries = [];
  function collectEntry({name, originalSize}) {
    entries.push({
      path: name,
      size: originalSize,
      isDirectory: name.endsWith('/'),
    });
    return false;
  }
  try {
    unzipSync(bytes, {filter: collectEntry});
    const headers = readCentralHeaders(bytes, entries.length);
    return entries.map((entry, index) => ({...entry, ...headers[index]}));
  } catch (error) {
    // This is iOS's code for any file that it cannot open as a zip.
    throw createZipError('ERR_FILE_NOT_FOUND', error.message);
  }
}

function inflateEntries(bytes, isSelected) {
  try {
    return unzipSync(bytes, {filter: ({name}) => isSelected(name)});
  } catch (error) {
    throw createZipError('ERR_UNZIP', error.message);
  }
}

/** Reads and writes real zip files, with the checks and error codes of the native library. */
export function createFakeZipArchive(fileSystem) {
  async function readFile(path) {
    if (!(await fileSystem.exists(path))) {
      throw createZipError('ERR_FILE_NOT_FOUND', `Couldn't open file ${path}.`);
    }
    return new Uint8Array(
      await (await fileSystem.readBlob(path)).arrayBuffer(),
    );
  }

  /** Resolves with a file's bytes, or with fflate's nested object for a directory. */
  async function readSource(path) {
    try {
      return await readFile(path);
    } catch (error) {
      if (error.code !== 'EISDIR') {
        throw error;
      }
    }
    const children = {};
    for (const name of await fileSystem.listDirectory(path)) {
      children[name] = await readSource(`${path}/${name}`);
    }
    return children;
  }

  async function writeEntry(entry, content, outputDirectory) {
    if (entry.path.split('/').includes('..')) {
      throw createZipError('ERR_UNSAFE_PATH', `Unsafe path ${entry.path}`);
    }
    const path = `${outputDirectory}/${entry.path.replace(/^\.\//, '')}`;
    await fileSystem.makeDirectory(path.slice(0, path.lastIndexOf('/')));
    if (entry.isDirectory) {
      return;
    }
    await fileSystem.writeBlob(path, new Blob([content]));
    if (computeCrc32(content) !== entry.crc32) {
      throw createZipError('ERR_CORRUPT_ARCHIVE', `Bad CRC in ${entry.path}`);
    }
  }

  return {
    async createArchive(sourcePaths, archivePath, {signal, onProgress} = {}) {
      if (await fileSystem.exists(archivePath)) {
        throw createZipError('ERR_ZIP', `${archivePath} already exists`);
      }
      const contents = {};
      for (const [index, path] of sourcePaths.entries()) {
        onProgress?.(index / sourcePaths.length);
        assertNotAborted(signal);
        const source = await readSource(path);
        const isFile = source instanceof Uint8Array;
        Object.assign(
          contents,
          isFile ? {[path.split('/').at(-1)]: source} : source,
        );
      }
      const bytes = zipSync(contents, {level: 1});
      await fileSystem.writeBlob(archivePath, new Blob([bytes]));
      onProgress?.(1);
    },

    listEntries: async archivePath => parseEntries(await readFile(archivePath)),

    async extractArchive(
      archivePath,
      outputDirectory,
      {entryPaths, signal, onProgress} = {},
    ) {
      const bytes = await readFile(archivePath);
      const isSelected = path => entryPaths?.includes(path) ?? true;
      const entries = parseEntries(bytes).filter(({path}) => isSelected(path));
      const contents = inflateEntries(bytes, isSelected);
      await fileSystem.makeDirectory(outputDirectory);
      for (const [index, entry] of entries.entries()) {
        assertNotAborted(signal);
        await writeEntry(entry, contents[entry.path], outputDirectory);
        onProgress?.((index + 1) / entries.length);
      }
    },
  };
}
