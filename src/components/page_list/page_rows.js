import {observer} from 'mobx-react';
import {useCallback, useMemo, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {HEADER_HEIGHT, SPACING} from '../../theme/metrics';
import {clampNumber} from '../../utils/numbers';
import SortableList from '../common/sortable_list';
import {useStableCallback} from '../common/use_stable_callback';
import PageRow, {getPageRowHeight} from './page_row';

/** The rows of the Page List. It opens with the current page in the middle. */
function PageRows({book, onOpenPage}) {
  const {pageIds, pageList} = book;
  const insets = useSafeAreaInsets();
  const listHeight =
    useSafeAreaFrame().height - insets.top - HEADER_HEIGHT - insets.bottom;
  const rowHeight = getPageRowHeight(useWindowDimensions().fontScale);
  const visibleRowCount = Math.floor(listHeight / rowHeight);
  const listRef = useRef(null);
  const rows = useMemo(
    () => pageIds.map((id, index) => ({id, index})),
    [pageIds],
  );
  // FlatList renders the rows before initialScrollIndex only after it has
  // scrolled, so the index must be one that the list can scroll to.
  const [initialScrollIndex] = useState(() =>
    clampNumber(
      book.currentIndex - Math.floor(visibleRowCount / 2),
      0,
      rows.length - visibleRowCount,
    ),
  );

  const openPage = useStableCallback(onOpenPage);
  const scrollToRow = useStableCallback(index =>
    listRef.current?.scrollToIndex({index, viewPosition: 0.5, animated: false}),
  );
  const renderRow = useCallback(
    rowProps => (
      <PageRow
        {...rowProps}
        book={book}
        height={rowHeight}
        onOpen={openPage}
        onReordered={scrollToRow}
      />
    ),
    [book, openPage, rowHeight, scrollToRow],
  );

  return (
    <SortableList
      ref={listRef}
      rows={rows}
      renderRow={renderRow}
      rowStyle={styles.row}
      getItemLayout={(data, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      })}
      initialScrollIndex={Math.min(initialScrollIndex, rows.length - 1)}
      initialNumToRender={visibleRowCount + 1}
      // A large batch of offscreen rows would delay the summaries of the visible ones.
      maxToRenderPerBatch={3}
      contentContainerStyle={{paddingBottom: insets.bottom + SPACING.sm}}
      onMove={({row, toIndex}) => book.reorderPage(row.id, toIndex)}
      onPendingMoveChange={pageList.setPendingMove}
    />
  );
}

export default observer(PageRows);

const styles = StyleSheet.create({row: {marginHorizontal: SPACING.sm}});
