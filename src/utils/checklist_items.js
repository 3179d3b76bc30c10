import {countGraphemes} from 'unicode-segmenter/grapheme';
import {AppError} from './app_error';

const MAX_ITEM_LENGTH = 5000;
const MAX_PASTED_LINE_COUNT = 1000;

const LINE_BREAK = /[\n\v\f\r\u2028\u2029]/;

export function isBlankText(text) {
  return text.trim() === '';
}

function assertItemLength(text) {
  // A text has at most as many graphemes as code units, which cost nothing to count.
  if (text.length > MAX_ITEM_LENGTH && countGraphemes(text) > MAX_ITEM_LENGTH) {
    throw new AppError(
      'CHECKLIST_ITEM_TOO_LONG',
      `text exceeds the limit of ${MAX_ITEM_LENGTH} graphemes`,
      {maxLength: MAX_ITEM_LENGTH},
    );
  }
}

function assertLineCount(lineCount) {
  if (lineCount > MAX_PASTED_LINE_COUNT) {
    throw new AppError(
      'CHECKLIST_PASTE_TOO_LARGE',
      `lineCount ${lineCount} exceeds the limit of ${MAX_PASTED_LINE_COUNT}`,
      {maxLineCount: MAX_PASTED_LINE_COUNT},
    );
  }
}

/**
 * Converts the text of an item's input to item texts: one for each line that is
 * not blank. A line break beside a single line adds an empty item after it.
 */
export function parseItemTexts(inputText) {
  // nitro-sqlite truncates a string at NUL.
  const text = inputText.replaceAll('\0', '');
  if (!LINE_BREAK.test(text)) {
    assertItemLength(text);
    return [text];
  }
  const lines = text
    .split(LINE_BREAK)
    .map(line => line.trim())
    .filter(line => line !== '');
  assertLineCount(lines.length);
  lines.forEach(assertItemLength);
  return lines.length === 1 ? [lines[0], ''] : lines;
}

/** "2 of 5 done". */
export function formatChecklistProgress(doneCount, itemCount) {
  return `${doneCount} of ${itemCount} done`;
}
