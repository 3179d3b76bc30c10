export const CHUNK_BYTES = 512 * 1024;

const MAX_UTF8_SEQUENCE_BYTES = 4;
const BYTE_ORDER_MARK = /^\ufeff/;

function isContinuationByte(byte) {
  return byte >= 0x80 && byte < 0xc0;
}

/** Resolves with the first offset from `position` on that is not inside a character. */
async function findCharacterBoundary(fileSystem, path, position) {
  const bytes = await fileSystem.readBytes(
    path,
    position,
    MAX_UTF8_SEQUENCE_BYTES,
  );
  const leadIndex = bytes.findIndex(byte => !isContinuationByte(byte));
  return position + (leadIndex === -1 ? bytes.length : leadIndex);
}

/** Reads a UTF-8 file, and awaits `onChunk(text, fractionRead)` for each chunk. */
export async function readTextChunks(fileSystem, path, onChunk) {
  const sizeBytes = await fileSystem.getFileSize(path);
  let start = 0;
  while (start < sizeBytes) {
    const end =
      start + CHUNK_BYTES < sizeBytes
        ? await findCharacterBoundary(fileSystem, path, start + CHUNK_BYTES)
        : sizeBytes;
    const text = await fileSystem.readText(path, start, end - start);
    await onChunk(
      start === 0 ? text.replace(BYTE_ORDER_MARK, '') : text,
      end / sizeBytes,
    );
    start = end;
  }
}
