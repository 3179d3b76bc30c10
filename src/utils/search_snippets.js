import {normalizeSearchText} from './search_normalization';
import {findSourceRange, getGraphemeRange} from './search_offsets';
import {findTargetRange} from './search_query';

// Little text precedes the match, so that it falls within a row's two lines.
// Scripts without spaces have characters about twice as wide.
export const LEADING_LENGTH = 34;
const UNSPACED_LEADING_LENGTH = 16;
export const TRAILING_LENGTH = 100;

const ELLIPSIS_SEGMENT = {text: '…', isMatch: false};

/** Returns the ranges of `text` that hold a target, ordered by `start`. They may overlap. */
function findMatchRanges(text, {targets}) {
  const normalizedText = normalizeSearchText(text);
  const ranges = [];
  for (const target of targets) {
    let start = normalizedText.indexOf(target);
    while (start !== -1) {
      const end = start + target.length;
      ranges.push(findSourceRange(text, {start, end}));
      start = normalizedText.indexOf(target, end);
    }
  }
  return ranges.sort((first, second) => first.start - second.start);
}

/** Splits `text` into `{text, isMatch}` segments. */
export function markMatches(text, query) {
  const segments = [];
  let offset = 0;

  function appendSegment(end, isMatch) {
    if (end > offset) {
      segments.push({text: text.slice(offset, end), isMatch});
      offset = end;
    }
  }

  for (const {start, end} of findMatchRanges(text, query)) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(text.length, false);
  return segments;
}

function findSnippetStart(line, matchStart) {
  if (matchStart <= LEADING_LENGTH) {
    return 0;
  }
  const spaceIndex = line.indexOf(' ', matchStart - LEADING_LENGTH);
  return spaceIndex !== -1 && spaceIndex < matchStart
    ? spaceIndex + 1
    : getGraphemeRange(line, matchStart - UNSPACED_LEADING_LENGTH).start;
}

function findSnippetEnd(line, matchEnd) {
  const maxEnd = matchEnd + TRAILING_LENGTH;
  if (line.length <= maxEnd) {
    return line.length;
  }
  const spaceIndex = line.lastIndexOf(' ', maxEnd);
  return spaceIndex >= maxEnd - TRAILING_LENGTH / 2
    ? spaceIndex
    : getGraphemeRange(line, maxEnd).start;
}

function createSnippet(text, range, query) {
  const lineStart = text.lastIndexOf('\n', range.start) + 1;
  const lineEnd = text.indexOf('\n', range.start);
  const line = text.slice(lineStart, lineEnd === -1 ? text.length : lineEnd);
  const start = findSnippetStart(line, range.start - lineStart);
  const end = findSnippetEnd(line, range.end - lineStart);
  const segments = markMatches(line.slice(start, end), query);
  if (start > 0) {
    segments.unshift(ELLIPSIS_SEGMENT);
  }
  if (end < line.length) {
    segments.push(ELLIPSIS_SEGMENT);
  }
  return segments;
}

/** Returns the segments around the preferred match, within its line, or null without a match. */
export function createMatchSnippet(text, query) {
  const range = findTargetRange(normalizeSearchText(text), query);
  return range && createSnippet(text, findSourceRange(text, range), query);
}

/** Returns the segments that start the first non-blank line. */
export function createLeadingSnippet(text, query) {
  return createSnippet(text.trimStart(), {start: 0, end: 0}, query);
}
