import {useEffect, useState} from 'react';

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
      const {paragraphIndex, paragraphTop, isMatch} = scrollAnchor;
      listRef.current.scrollToIndex({
        index: paragraphIndex,
        viewOffset: -paragraphTop,
      });
      setMatchIndex(isMatch ? paragraphIndex : null);
      note.setScrollAnchor(null);
    }
  }, [isListLoaded, listRef, note, scrollAnchor]);

  return {matchIndex, handleListLoad: () => setIsListLoaded(true)};
}
