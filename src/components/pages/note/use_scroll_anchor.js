import {useEffect, useState} from 'react';

/** `matchFraction` is the share of the paragraph, from 0 to 1, before a search match. */
async function scrollToAnchor(
  listRef,
  {paragraphIndex: index, paragraphTop, matchFraction = 0},
) {
  await listRef.current.scrollToIndex({index, viewOffset: -paragraphTop});

  // The paragraph is measured only once it is on show, and the list may have unmounted by then.
  const list = listRef.current;
  const layout = list?.getLayout(index);
  if (layout && matchFraction > 0) {
    const centeredOffset =
      layout.height * matchFraction - list.getWindowSize().height / 2;
    await list.scrollToIndex({
      index,
      viewOffset: Math.max(centeredOffset, -paragraphTop),
    });
  }
}

/**
 * Scrolls the reading view to `note.scrollAnchor` once its list has loaded.
 * `matchIndex` is the paragraph that a search opened, or null.
 */
export function useScrollAnchor(note, listRef) {
  const {scrollAnchor} = note;
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [matchIndex, setMatchIndex] = useState(null);

  useEffect(() => {
    if (scrollAnchor && isListLoaded) {
      scrollToAnchor(listRef, scrollAnchor);
      setMatchIndex(scrollAnchor.isMatch ? scrollAnchor.paragraphIndex : null);
      note.setScrollAnchor(null);
    }
  }, [isListLoaded, listRef, note, scrollAnchor]);

  return {matchIndex, handleListLoad: () => setIsListLoaded(true)};
}
