import {useEffect, useRef} from 'react';
import {clampNumber} from '../../../utils/numbers';
import {useStableCallback} from '../../common/use_stable_callback';

const TARGET_TINT_DURATION_MS = 2500;
const TARGET_VIEW_POSITION = 0.3;

/**
 * Keeps the edited item inside a viewport that the keyboard resizes, and scrolls
 * to `scrollTargetItemId`. Call it from an observer component.
 */
export function useChecklistScrolling(
  checklist,
  viewportHeight,
  getItemLayout,
) {
  const {scrollTargetItemId, clearScrollTarget} = checklist;
  const {editedItemId} = checklist.editor;
  const listRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  const updateScrollOffset = useStableCallback(() => {
    const index = checklist.getItemIndex(editedItemId ?? scrollTargetItemId);
    if (index === -1 || viewportHeight === 0) {
      return;
    }
    const {offset, length} = getItemLayout(checklist.items, index);
    // Negative for a row that is taller than the viewport.
    const freeHeight = viewportHeight - length;
    const targetOffset =
      editedItemId === null
        ? offset - Math.max(freeHeight, 0) * TARGET_VIEW_POSITION
        : clampNumber(
            scrollOffsetRef.current,
            offset - Math.max(freeHeight, 0),
            offset - Math.min(freeHeight, 0),
          );
    if (targetOffset !== scrollOffsetRef.current) {
      listRef.current.scrollToOffset({
        offset: Math.max(targetOffset, 0),
        animated: false,
      });
    }
  });

  useEffect(updateScrollOffset, [
    editedItemId,
    scrollTargetItemId,
    updateScrollOffset,
    viewportHeight,
  ]);

  useEffect(() => {
    if (scrollTargetItemId === null) {
      return undefined;
    }
    const timer = setTimeout(clearScrollTarget, TARGET_TINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [clearScrollTarget, scrollTargetItemId]);

  return {
    listRef,
    updateScrollOffset,
    handleScrollOffsetChange(scrollOffset) {
      scrollOffsetRef.current = scrollOffset;
    },
  };
}
