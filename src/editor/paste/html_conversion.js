import sanitizeHtml from 'sanitize-html';
import {
  ALLOWED_ATTRIBUTES,
  ALLOWED_TAGS,
  PARAGRAPH_TAGS,
} from '../../utils/note_format';
import {findElements, removeElements} from './dom';
import {convertCheckboxes, convertFields} from './form_controls';
import {convertFormulas} from './formulas';
import {removeHiddenElements} from './hidden_elements';
import {convertHighlights} from './highlights';
import {convertImages} from './links';
import {extractParagraphs} from './paragraph_extraction';
import {serializeParagraphs} from './paragraph_serialization';
import {inlineStyleSheets} from './style_sheets';
import {convertSuperscriptsAndSubscripts} from './superscripts';
import {convertTables, wrapTableFragment} from './tables';
import {convertWordLists} from './word_lists';

const SANITIZER_OPTIONS = {
  allowedTags: ALLOWED_TAGS,
  allowedAttributes: ALLOWED_ATTRIBUTES,
  allowedSchemes: ['http', 'https'],
  allowProtocolRelative: false,
};

/** Returns the `body` of an inert document, which runs no script and loads no resource. */
function parseHtml(html) {
  return new DOMParser().parseFromString(
    wrapTableFragment(html.trim()),
    'text/html',
  ).body;
}

/** Returns a `body` with the content of `html` that its source displayed. */
export function parseVisibleContent(html) {
  const body = parseHtml(html);
  // Setting a style drops Word's `mso-` properties, so its lists come first.
  convertWordLists(body);
  // MathML is often hidden behind a rendering of it.
  convertFormulas(body);
  inlineStyleSheets(body);
  removeHiddenElements(body);
  return body;
}

/** In an editor's HTML, unlike a web page's, repeated spaces and empty paragraphs are content. */
export function preserveWhiteSpace(body) {
  for (const paragraph of findElements(body, PARAGRAPH_TAGS.join())) {
    paragraph.style.whiteSpace = 'pre-wrap';
    paragraph.append(body.ownerDocument.createElement('br'));
  }
}

/** Rewrites what a note has no tag for, and returns the paragraphs of `body`. */
export function convertToParagraphs(body) {
  convertHighlights(body);
  convertCheckboxes(body);
  convertFields(body);
  convertImages(body);
  convertSuperscriptsAndSubscripts(body);
  convertTables(body);
  return extractParagraphs(body);
}

export function createNoteHtml(paragraphs) {
  return sanitizeHtml(serializeParagraphs(paragraphs), SANITIZER_OPTIONS);
}

/**
 * Converts stored HTML that this editor did not write, such as a note from an edited
 * backup. Hidden elements stay, because the reading view shows their text.
 */
export function convertStoredHtml(html) {
  const body = parseHtml(html);
  removeElements(body, 'script, style');
  preserveWhiteSpace(body);
  return createNoteHtml(convertToParagraphs(body));
}
