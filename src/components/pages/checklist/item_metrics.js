import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {TEXT_VARIANTS} from '../../../theme/typography';

const TEXT_PADDING = 12;
const CHECKBOX_SIZE = 24;
const CHECKBOX_MARGIN = 12;
const AVERAGE_CHARACTER_WIDTH_EM = 0.48;

export const SEPARATOR_HEIGHT = 1;
/** Space for a dragged row to scale up. The controls at its ends extend into it. */
export const ROW_MARGIN = 7;

/** An item's text and its input share this style, so the text stays in position when editing starts. */
export function getItemTextStyle(textScale) {
  return {
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: TEXT_PADDING,
    paddingBottom: TEXT_PADDING,
    fontSize: TEXT_VARIANTS.body.fontSize * textScale,
    lineHeight: Math.round(TEXT_VARIANTS.body.lineHeight * textScale),
  };
}

/** The checkbox grows more slowly than the text, which needs the width. */
export function getCheckboxMetrics(textScale) {
  const size = Math.round(CHECKBOX_SIZE * Math.sqrt(textScale));
  return {size, targetWidth: size + 2 * CHECKBOX_MARGIN};
}

/** The height of a row that has not been measured. It is exact for one line. */
export function estimateRowHeight(text, textScale, rowWidth) {
  const {fontSize, lineHeight} = getItemTextStyle(textScale);
  const {targetWidth} = getCheckboxMetrics(textScale);
  const lineWidth = Math.max(rowWidth - targetWidth - MIN_TOUCH_SIZE, fontSize);
  const textWidth = text.length * fontSize * AVERAGE_CHARACTER_WIDTH_EM;
  const lineCount = Math.max(Math.ceil(textWidth / lineWidth), 1);
  return lineCount * lineHeight + 2 * TEXT_PADDING + SEPARATOR_HEIGHT;
}
