const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A paragraph takes its direction from its first letter, as `dir="auto"` does. */
export function isRightToLeftText(text) {
  return RIGHT_TO_LEFT_LETTER.test(text.match(FIRST_LETTER)?.[0] ?? '');
}
