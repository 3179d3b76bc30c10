// An MP4 file is a tree of boxes, each starting with its size and a four-letter
// type. A recorder writes the index, the `moov` box, only when it stops, and a
// file without it does not play.

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
/** In place of a box's size, this means that a 64-bit size follows its type. */
const LARGE_SIZE_MARKER = 1;
const MOVIE_HEADER_BYTES = 32;

function parseUnsigned(bytes, offset, byteCount) {
  return bytes
    .subarray(offset, offset + byteCount)
    .reduce((value, byte) => value * 256 + byte, 0);
}

/** Resolves with the `{start, end}` of the content of a complete box in a range, or null. */
async function findBox(readBytes, boxType, {start, end}) {
  let position = start;
  while (position + LARGE_HEADER_BYTES <= end) {
    const header = await readBytes(position, LARGE_HEADER_BYTES);
    const isLarge = parseUnsigned(header, 0, 4) === LARGE_SIZE_MARKER;
    const headerBytes = isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES;
    const boxBytes = isLarge
      ? parseUnsigned(header, HEADER_BYTES, 8)
      : parseUnsigned(header, 0, 4);
    if (boxBytes < headerBytes || position + boxBytes > end) {
      return null;
    }
    if (String.fromCharCode(...header.subarray(4, HEADER_BYTES)) === boxType) {
      return {start: position + headerBytes, end: position + boxBytes};
    }
    position += boxBytes;
  }
  return null;
}

/**
 * Resolves with an m4a file's duration in milliseconds, or null when the file is
 * unfinished. `readBytes(position, byteCount)` resolves with a Uint8Array.
 */
export async function readMp4Duration(readBytes, fileSize) {
  const movie = await findBox(readBytes, 'moov', {start: 0, end: fileSize});
  const movieHeader = movie && (await findBox(readBytes, 'mvhd', movie));
  if (movieHeader === null) {
    return null;
  }
  const fields = await readBytes(movieHeader.start, MOVIE_HEADER_BYTES);
  const has64BitTimes = fields[0] === 1;
  const [ticksPerSecond, tickCount] = has64BitTimes
    ? [parseUnsigned(fields, 20, 4), parseUnsigned(fields, 24, 8)]
    : [parseUnsigned(fields, 12, 4), parseUnsigned(fields, 16, 4)];
  return ticksPerSecond > 0 && tickCount > 0
    ? Math.round((tickCount / ticksPerSecond) * 1000)
    : null;
}
