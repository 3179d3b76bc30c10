import {hasWebScheme, INLINE_TAGS} from './note_format';

const CODE_ELEMENTS = /<(script|style)\b[\s\S]*?(?:<\/\1>|$)/gi;
const TAGS_AND_BRACKETS = /<(\/?)([a-z][a-z0-9]*)\b([^<>]*)>|</gi;

function rebuildTag(source, closingSlash, tagName, attributes) {
  if (source === '<') {
    return '&lt;';
  }
  const tag = tagName.toLowerCase();
  if (!INLINE_TAGS.includes(tag)) {
    return '';
  }
  const href = tag === 'a' && attributes.match(/\shref="([^"]*)"/i)?.[1];
  return href && hasWebScheme(href)
    ? `<a href="${href}">`
    : `<${closingSlash}${tag}>`;
}

/**
 * Stored HTML may come from a backup, so it is untrusted. Every `<` in the result
 * starts a tag that was rebuilt here from INLINE_TAGS. sanitize-html is too slow
 * on Hermes to run for each paragraph on screen.
 */
export function sanitizeInlineHtml(inlineHtml) {
  return inlineHtml
    .replace(CODE_ELEMENTS, '')
    .replace(TAGS_AND_BRACKETS, rebuildTag);
}
