export function clampNumber(value, min, max) {
  return Math.max(min, Math.min(value, max));
}

export function sumNumbers(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

// Number pads type these in Arabic and Persian locales. Both blocks start at a
// multiple of 16, so the low four bits of a code point are the digit's value.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Parses typed digits, in any width. Returns null for any other text. */
export function parseNonNegativeInteger(text) {
  const digits = text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGITS, digit => digit.codePointAt(0) % 16)
    .trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
