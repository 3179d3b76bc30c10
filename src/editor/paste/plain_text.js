const LINE_ENDINGS = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const NON_PRINTING_CHARACTERS = /[\0\ufeff]/g;

// Group 1 is the white space before the URL. Closing punctuation belongs to the sentence.
const WEB_URLS = /(^|\s)(https?:\/\/[^\s<>"]*[^\s<>".,;:!?])/gi;

export function splitLines(text) {
  return text.replace(NON_PRINTING_CHARACTERS, '').split(LINE_ENDINGS);
}

function createTextNodes(line, marks, schema) {
  const segments = [];
  let endIndex = 0;
  for (const match of line.matchAll(WEB_URLS)) {
    const [, space, href] = match;
    const startIndex = match.index + space.length;
    segments.push(
      {text: line.slice(endIndex, startIndex), marks},
      {text: href, marks: schema.mark('link', {href}).addToSet(marks)},
    );
    endIndex = startIndex + href.length;
  }
  segments.push({text: line.slice(endIndex), marks});
  return segments
    .filter(segment => segment.text !== '')
    .map(segment => schema.text(segment.text, segment.marks));
}

/** Returns a slice with one paragraph a line. ProseMirror's own parser drops empty lines. */
export function parsePlainText(text, $caret) {
  const {schema} = $caret.doc.type;
  const marks = $caret.marks();
  const paragraphs = splitLines(text).map(line =>
    schema.node('paragraph', null, createTextNodes(line, marks, schema)),
  );
  const doc = schema.node('doc', null, paragraphs);
  const includeParents = true;
  return doc.slice(1, doc.content.size - 1, includeParents);
}
