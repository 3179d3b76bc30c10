import {graphemeSegments} from 'unicode-segmenter/grapheme';
import {isPlainAscii, normalizeSearchText} from './search_normalization';

/** In UTF-16 code units; longer than any emoji sequence. */
const MAX_GRAPHEME_LENGTH = 32;

/** Returns the `{start, end}` of the grapheme that holds `text[offset]`. */
export function getGraphemeRange(text, offset) {
  if (isPlainAscii(text.slice(offset, offset + 2))) {
    return {start: offset, end: offset + 1};
  }
  const scanStart = Math.max(
    text.lastIndexOf(' ', offset),
    offset - MAX_GRAPHEME_LENGTH,
    0,
  );
  const scannedText = text.slice(scanStart, offset + MAX_GRAPHEME_LENGTH);
  for (const {index, segment} of graphemeSegments(scannedText)) {
    const start = scanStart + index;
    if (start + segment.length > offset) {
      return {start, end: start + segment.length};
    }
  }
  throw new RangeError(`offset ${offset} exceeds text.length ${text.length}`);
}

/** A binary search over prefixes. The first probe assumes that no offset moved. */
function findSourceOffset(text, normalizedOffset) {
  function isPastOffset(prefixLength) {
    const prefix = text.slice(0, prefixLength);
    return normalizeSearchText(prefix).length > normalizedOffset;
  }

  if (!isPastOffset(normalizedOffset) && isPastOffset(normalizedOffset + 1)) {
    return normalizedOffset;
  }
  let low = 0;
  let high = text.length;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (isPastOffset(middle)) {
      high = middle;
    } else {
      low = middle;
    }
  }
  return low;
}

/** Maps a range of `normalizeSearchText(text)` to whole graphemes of `text`. */
export function findSourceRange(text, {start, end}) {
  // The character after the range could be a combining mark.
  const keepsOffsets =
    isPlainAscii(text.slice(start, end + 1)) &&
    normalizeSearchText(text.slice(0, start)).length === start &&
    end <= text.length;
  if (keepsOffsets) {
    return {start, end};
  }
  return {
    start: getGraphemeRange(text, findSourceOffset(text, start)).start,
    end: getGraphemeRange(text, findSourceOffset(text, end - 1)).end,
  };
}
