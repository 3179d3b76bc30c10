import {PARAGRAPH_TAGS} from '../utils/note_format';

export const scroller = document.getElementById('scroller');

// A scroll anchor, `{paragraphIndex, paragraphTop}`, is the distance of one
// paragraph from the top of the viewport. It carries the scroll position between
// the editor and the reading view, which does not know its own total height.

function getParagraphs() {
  return [...scroller.querySelectorAll(PARAGRAPH_TAGS.join())];
}

export function scrollToAnchor({paragraphIndex, paragraphTop}) {
  const paragraph = getParagraphs()[paragraphIndex];
  if (paragraph) {
    scroller.scrollTop += paragraph.getBoundingClientRect().top - paragraphTop;
  }
}

export function getScrollAnchor() {
  const paragraphs = getParagraphs();
  const paragraphIndex = Math.max(
    paragraphs.findIndex(
      paragraph => paragraph.getBoundingClientRect().bottom > 0,
    ),
    0,
  );
  return {
    paragraphIndex,
    paragraphTop: paragraphs[paragraphIndex].getBoundingClientRect().top,
  };
}
