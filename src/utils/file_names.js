/* global TextEncoder -- Hermes provides it, unlike TextDecoder. */
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {normalizeLine} from './names';

// File systems allow 255 bytes. The margin is for a recipient that adds " (1)".
export const MAX_FILE_NAME_BYTES = 200;

const FALLBACK_STEM = 'Untitled';

// Characters that a file system reserves, bidirectional overrides and unpaired surrogates.
const UNSAFE_CHARACTERS =
  /[/\\:*?"<>|\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function removeSuffix(text, suffix) {
  return text.toLowerCase().endsWith(suffix.toLowerCase())
    ? text.slice(0, -suffix.length)
    : text;
}

function truncateToBytes(text, maxByteCount) {
  const encoder = new TextEncoder();
  let result = '';
  for (const grapheme of splitGraphemes(text)) {
    if (encoder.encode(result + grapheme).length > maxByteCount) {
      break;
    }
    result += grapheme;
  }
  return result;
}

/** Turns any `title` into one safe path segment that ends in `.<extension>`. */
export function createFileName(title, extension) {
  const suffix = `.${extension}`;
  const safeTitle = normalizeLine(title.replace(UNSAFE_CHARACTERS, ' '));
  const fullStem = removeSuffix(safeTitle, suffix)
    .replace(OUTER_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  const stem = truncateToBytes(fullStem, MAX_FILE_NAME_BYTES - suffix.length);
  return (stem.trimEnd() || FALLBACK_STEM) + suffix;
}

/** Returns the lowercase extension of a name or path, or undefined if it has none. */
export function getFileExtension(fileName) {
  return /\.([a-z0-9]{1,8})$/i.exec(fileName)?.[1].toLowerCase();
}
