import {useMemo, useState} from 'react';
import {parseNoteParagraphs} from '../../../utils/note_paragraphs';

const MIN_PARAGRAPH_COUNT = 200;

/**
 * Parses only as far as the user has scrolled, or as `requiredIndex`, so the
 * first screen of a long note costs no more than that of a short one.
 */
export function useNoteParagraphs(html, requiredIndex = 0) {
  const [maxCount, setMaxCount] = useState(MIN_PARAGRAPH_COUNT);
  if (requiredIndex + MIN_PARAGRAPH_COUNT > maxCount) {
    setMaxCount(requiredIndex + MIN_PARAGRAPH_COUNT);
  }
  const paragraphs = useMemo(
    () => parseNoteParagraphs(html, maxCount),
    [html, maxCount],
  );

  function loadMoreParagraphs() {
    if (paragraphs.length === maxCount) {
      setMaxCount(maxCount * 2);
    }
  }

  return {paragraphs, loadMoreParagraphs};
}
