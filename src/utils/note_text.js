import {decodeHTML} from 'entities/lib/decode.js';

const LINE_END_TAGS =
  /<\/(?:p|h[1-3]|li|blockquote)>(?:<\/(?:li|ul|ol|blockquote)>)*|<br\s*\/?>/gi;
const TAGS = /<\/?[a-z][^<>]*>/gi;

/** Returns the text of a note's HTML, with one line for each paragraph. */
export function getPlainText(html) {
  const text = html.replace(LINE_END_TAGS, '\n').replace(TAGS, '');
  return decodeHTML(text).trimEnd();
}
