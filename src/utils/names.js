import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';
import {AppError} from './app_error';

export const MAX_NAME_LENGTH = 60;

// eslint-disable-next-line no-control-regex
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f\u200b]+/g;

/** Trims `text` and collapses line breaks, tabs and control characters to one space. */
export function normalizeLine(text) {
  return text.replace(WHITESPACE_AND_CONTROLS, ' ').trim();
}

/** Counts graphemes, so that an emoji of several code points counts as 1. */
export function getNameLength(text) {
  return countGraphemes(normalizeLine(text));
}

/** Text that is too long is refused, not truncated, so no grapheme is split. */
export function assertNameLength(text, maxLength) {
  const length = getNameLength(text);
  if (length > maxLength) {
    throw new AppError(
      'NAME_TOO_LONG',
      `length ${length} exceeds maxLength ${maxLength}`,
      {maxLength},
    );
  }
}

export function parseName(text, maxLength = MAX_NAME_LENGTH) {
  const name = normalizeLine(text);
  if (name === '') {
    throw new AppError('NAME_EMPTY', 'text is empty after trimming');
  }
  assertNameLength(name, maxLength);
  return name;
}

/** Symbols, ideographs and emoji, from U+2190 up, are as wide as two letters. */
function isWideGrapheme(grapheme) {
  return grapheme.codePointAt(0) >= 0x2190;
}

/** "Cell Biology" gives "CB", and the single word "Pharmacology" gives "Ph". */
export function getInitials(name) {
  const words = normalizeLine(name).split(' ');
  const [first = '', second = ''] = splitGraphemes(words[0]);
  if (isWideGrapheme(first)) {
    return first;
  }
  const [lastInitial = ''] = splitGraphemes(words.at(-1));
  const next = words.length === 1 ? second : lastInitial.toUpperCase();
  return first.toUpperCase() + (isWideGrapheme(next) ? '' : next);
}
