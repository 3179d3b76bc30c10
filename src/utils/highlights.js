import {countGraphemes} from 'unicode-segmenter/grapheme';
import {getPlainText} from './note_text';

const PASSAGES = /<mark\b[^<>]*>([\s\S]*?)(?:<\/mark>|$)/gi;

/** About as wide as a letter, and never a line break. */
const FIGURE_SPACE = '\u2007';
const MIN_BLANK_LENGTH = 5;

export function countPassages(html) {
  return html.match(PASSAGES)?.length ?? 0;
}

/** Replaces each highlighted passage with `getReplacement(passageIndex, passageHtml)`. */
export function replacePassages(html, getReplacement) {
  let passageIndex = 0;
  return html.replace(PASSAGES, passageHtml =>
    getReplacement(passageIndex++, passageHtml),
  );
}

/** Returns spaces that wrap like the passage, so that none of its text is rendered. */
export function createBlankText(passageHtml) {
  return getPlainText(passageHtml)
    .replace(/\S+/g, word => FIGURE_SPACE.repeat(countGraphemes(word)))
    .padEnd(MIN_BLANK_LENGTH, FIGURE_SPACE);
}
