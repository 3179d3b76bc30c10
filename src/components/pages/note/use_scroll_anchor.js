import {useEffect, useState} from 'react';
import {getParagraphPadding} from './note_paragraph';

const MAX_SCROLL_ATTEMPTS = 5;

/** A scroll measures more items, which can move the estimated offset of its own target. */
async function scrollUntilStable(listRef, target) {
  for (let attempt = 0; attempt < MAX_SCROLL_ATTEMPTS; attempt++) {
    const previousY = listRef.current?.getLayout(target.index)?.y;
    await listRef.current?.scrollToIndex(target);
    if (listRef.current?.getLayout(target.index)?.y === previousY) {
      return;
    }
  }
}

/** `matchFraction` is the share of the paragraph, from 0 to 1, before a search match. */
async function scrollToAnchor(
  listRef,
  {paragraphIndex: index, paragraphTop, matchFraction = 0},
  paddingTop,
) {
  const viewOffset = paddingTop - paragraphTop;
  await scrollUntilStable(listRef, {index, viewOffset});

  // The paragraph is measured only once it is visible, and the list may have unmounted by then.
  const list = listRef.current;
  const layout = list?.getLayout(index);
  if (layout && matchFraction > 0) {
    const centeredOffset =
      layout.height * matchFraction - list.getWindowSize().height / 2;
    await list.scrollToIndex({
      index,
      viewOffset: Math.max(centeredOffset, viewOffset),
    });
  }
}

/**
 * Scrolls the reading view to `note.scrollAnchor` once its list has loaded.
 * `matchIndex` is the paragraph that a search opened, or null.
 */
export function useScrollAnchor({note, listRef, paragraphs, textScale}) {
  const {scrollAnchor} = note;
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [matchIndex, setMatchIndex] = useState(null);

  useEffect(() => {
    if (scrollAnchor && isListLoaded) {
      const index = scrollAnchor.paragraphIndex;
      // An empty note has a paragraph in the editor, but none here.
      if (index < paragraphs.length) {
        scrollToAnchor(
          listRef,
          scrollAnchor,
          getParagraphPadding(paragraphs[index], index, textScale),
        );
      }
      setMatchIndex(scrollAnchor.isMatch ? index : null);
      note.setScrollAnchor(null);
    }
  }, [isListLoaded, listRef, note, paragraphs, scrollAnchor, textScale]);

  return {matchIndex, handleListLoad: () => setIsListLoaded(true)};
}
