/** Limit on a note's HTML, encoded as UTF-8. */
export const MAX_NOTE_BYTES = 1024 * 1024;

export const PARAGRAPH_TAGS = ['p', 'h1', 'h2', 'h3'];
export const CONTAINER_TAGS = ['ul', 'ol', 'li', 'blockquote'];
export const INLINE_TAGS = ['b', 'i', 's', 'mark', 'code', 'a', 'br'];

export const ALLOWED_TAGS = [
  ...PARAGRAPH_TAGS,
  ...CONTAINER_TAGS,
  ...INLINE_TAGS,
];

/** `href` must also pass `hasWebScheme`. */
export const ALLOWED_ATTRIBUTES = {a: ['href'], ol: ['start']};

export function hasWebScheme(url) {
  return /^https?:\/\//i.test(url);
}
