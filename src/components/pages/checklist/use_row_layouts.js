import {useRef} from 'react';
import {estimateRowHeight} from './item_metrics';

/**
 * Gives FlatList a layout for every row: measured once the row has mounted, and
 * estimated until then. Without it, a list cannot scroll past its mounted rows.
 */
export function useRowLayouts(textScale, rowWidth) {
  const heightsByItemId = useRef(new Map()).current;
  const cacheRef = useRef(null);

  function computeLayouts(items) {
    let endOffset = 0;
    return items.map(({id, text}, index) => {
      const length =
        heightsByItemId.get(id) ?? estimateRowHeight(text, textScale, rowWidth);
      endOffset += length;
      return {index, length, offset: endOffset - length};
    });
  }

  return {
    getItemLayout(items, index) {
      if (cacheRef.current?.items !== items) {
        cacheRef.current = {items, layouts: computeLayouts(items)};
      }
      return cacheRef.current.layouts[index];
    },

    setRowHeight(itemId, height) {
      heightsByItemId.set(itemId, height);
      cacheRef.current = null;
    },
  };
}
