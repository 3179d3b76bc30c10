import {normalizeSearchText} from './search_normalization';

/** Bounds the SQL statement for a pasted passage. The longest terms are kept. */
const MAX_TERM_COUNT = 32;

/**
 * Returns `{terms, targets}`, both normalized, or null if `text` has no term.
 * A match contains every term, in any order; no character is an operator.
 * A result shows the first target that occurs: the whole phrase, or else the
 * longest term.
 */
export function parseSearchQuery(text) {
  const words = normalizeSearchText(text).match(/\S+/g);
  if (words === null) {
    return null;
  }
  const terms = [...new Set(words)]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_TERM_COUNT);
  return {
    terms,
    targets: words.length > 1 ? [words.join(' '), ...terms] : terms,
  };
}

export function containsEveryTerm(text, {terms}) {
  const normalizedText = normalizeSearchText(text);
  return terms.every(term => normalizedText.includes(term));
}

/** Returns the `{start, end}` of the preferred target in `normalizedText`, or null. */
export function findTargetRange(normalizedText, {targets}) {
  for (const target of targets) {
    const start = normalizedText.indexOf(target);
    if (start !== -1) {
      return {start, end: start + target.length};
    }
  }
  return null;
}

/**
 * Locates the preferred target in `texts`. Returns null, or `{textIndex, fraction}`,
 * where `fraction` is the share of that text, from 0 to 1, before the match.
 */
export function findTargetLocation(texts, query) {
  // One call for all texts: normalizing non-ASCII text has a high cost per call.
  const lines = normalizeSearchText(
    texts.map(text => `${text.replaceAll('\n', ' ')}\n`).join(''),
  );
  const range = findTargetRange(lines, query);
  if (range === null) {
    return null;
  }
  const lineStart = lines.lastIndexOf('\n', range.start) + 1;
  const lineEnd = lines.indexOf('\n', range.start);
  return {
    textIndex: lines.slice(0, lineStart).split('\n').length - 1,
    fraction: (range.start - lineStart) / (lineEnd - lineStart),
  };
}
