const NOT_PLAIN_ASCII = /[^\n -~]/;

// Latin, Greek and Cyrillic; Hebrew; Arabic with its tatweel. The marks of other
// scripts, such as Devanagari vowels and kana voicing, distinguish words and stay.
const DIACRITICS =
  '\u0300-\u036f' +
  '\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7' +
  '\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed';

// Soft hyphen, zero-width and directional controls, and variation selectors.
const INVISIBLE_CHARACTERS =
  '\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufe00-\ufe0f\ufeff';

// All but the line feed.
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0009\u000b-\u001f\u007f]/g;

/** Lowercase variants that Unicode gives no decomposition. */
const VARIANTS_BY_REPLACEMENT = {
  "'": '‘’‚‛′ʼ׳',
  '"': '“”„‟«»״',
  '-': '‐‒–—―−־',
  ae: 'æ',
  d: 'đð',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  σ: 'ς',
  // Arabic and Persian keyboards type different code points for kaf and yeh.
  '\u0643': '\u06a9',
  '\u064a': '\u06cc\u0649',
};

const REPLACEMENTS_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_REPLACEMENT).flatMap(([replacement, variants]) =>
    [...variants].map(variant => [variant, replacement]),
  ),
);

const FOLDED_CHARACTERS = new RegExp(
  `[${DIACRITICS}${INVISIBLE_CHARACTERS}${Object.values(VARIANTS_BY_REPLACEMENT).join('')}]`,
  'g',
);

/** Normalization keeps every offset of such a text. */
export function isPlainAscii(text) {
  return !NOT_PLAIN_ASCII.test(text);
}

/**
 * Folds case, diacritics, and compatibility and typographic variants. The index
 * stores this form, so a change needs a migration that marks every page stale.
 */
export function normalizeSearchText(text) {
  if (isPlainAscii(text)) {
    return text.toLowerCase();
  }
  // Recomposing keeps a term from matching part of a Hangul syllable or voiced kana.
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(
      FOLDED_CHARACTERS,
      character => REPLACEMENTS_BY_VARIANT.get(character) ?? '',
    )
    .normalize('NFC');
}
