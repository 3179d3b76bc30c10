/** Limit on a note's HTML, encoded as UTF-8. */
export const MAX_NOTE_BYTES = 1024 * 1024;

export const PARAGRAPH_TAGS = ['p', 'h1', 'h2', 'h3'];
export const CONTAINER_TAGS = ['ul', 'ol', 'li', 'blockquote'];
export const INLINE_TAGS = ['b', 'i', 's', 'mark', 'code', 'a', 'br'];

/** The only attributes that a note keeps are an http(s) `href` on `a`, and `start` on `ol`. */
export const ALLOWED_TAGS = [
  ...PARAGRAPH_TAGS,
  ...CONTAINER_TAGS,
  ...INLINE_TAGS,
];

export function hasWebScheme(url) {
  return /^https?:\/\//i.test(url);
}
