import {PARAGRAPH_TAGS} from '../utils/note_format';

export const scroller = document.getElementById('scroller');

// A scroll anchor, `{paragraphIndex, paragraphTop}`, is the distance of one
// paragraph from the top of the viewport. It carries the scroll position between
// the editor and the reading view, which does not know its own total height.

const PARAGRAPH_SELECTOR = PARAGRAPH_TAGS.join();

/** Returns the elements at which `parseNoteParagraphs` starts a paragraph. */
function getParagraphStarts() {
  return [...scroller.querySelectorAll(`${PARAGRAPH_SELECTOR}, br`)].filter(
    element => !element.matches('mark br, .ProseMirror-trailingBreak'),
  );
}

function getParagraphTop(startElement) {
  const {top, height} = startElement.getBoundingClientRect();
  if (!startElement.matches('br')) {
    return top;
  }
  // A break's rectangle is centered on the line that it ends.
  const {lineHeight} = getComputedStyle(
    startElement.closest(PARAGRAPH_SELECTOR),
  );
  return top + (height + parseFloat(lineHeight)) / 2;
}

export function scrollToAnchor({paragraphIndex, paragraphTop}) {
  const startElement = getParagraphStarts()[paragraphIndex];
  if (startElement) {
    scroller.scrollTop += getParagraphTop(startElement) - paragraphTop;
  }
}

/** Anchors the last paragraph that starts at or above the top of the viewport. */
export function getScrollAnchor() {
  const startElements = getParagraphStarts();
  let paragraphIndex = 0;
  while (
    paragraphIndex + 1 < startElements.length &&
    getParagraphTop(startElements[paragraphIndex + 1]) <= 0
  ) {
    paragraphIndex += 1;
  }
  return {
    paragraphIndex,
    paragraphTop: getParagraphTop(startElements[paragraphIndex]),
  };
}
