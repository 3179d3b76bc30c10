import {observer} from 'mobx-react';
import {useCallback, useContext, useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {
  DOUBLE_TAP_DELAY_MS,
  PAGE_PADDING,
  SPACING,
} from '../../../theme/metrics';
import {MIN_ZOOM} from '../../../utils/zoom';
import Button from '../../common/button';
import SortableList from '../../common/sortable_list';
import {useStableCallback} from '../../common/use_stable_callback';
import {SwipeGestureContext} from '../../reader/swipe_gesture_context';
import {useSingleTap} from '../../common/use_single_tap';
import {useTextScale} from '../../common/use_text_scale';
import ChecklistRow from './checklist_row';
import {ROW_MARGIN} from './item_metrics';
import {useChecklistScrolling} from './use_checklist_scrolling';
import {useRowLayouts} from './use_row_layouts';

function ItemList({page, isCurrent, isReadOnly}) {
  const {checklist} = page;
  const textScale = useTextScale(page.zoom);
  const singleTap = useSingleTap();
  const swipeGestureRef = useContext(SwipeGestureContext);
  const windowWidth = useWindowDimensions().width;
  const [viewport, setViewport] = useState({width: windowWidth, height: 0});
  const {getItemLayout, setRowHeight} = useRowLayouts(
    textScale,
    viewport.width,
  );
  const {listRef, updateScrollOffset, handleScrollOffsetChange} =
    useChecklistScrolling(checklist, viewport.height, getItemLayout);

  // A double tap resets the zoom, so only a zoomed page waits for a second tap.
  const handleTextPress = useStableCallback(itemId =>
    singleTap.handlePress(
      () => checklist.editor.startEditing(itemId),
      page.zoom === MIN_ZOOM ? 0 : DOUBLE_TAP_DELAY_MS,
    ),
  );

  const handleHeightChange = useStableCallback((itemId, height) => {
    setRowHeight(itemId, height);
    // Any measured height can displace the scroll target from its estimated offset.
    if (checklist.editor.hasInput(itemId) || checklist.scrollTargetItemId) {
      updateScrollOffset();
    }
  });

  const renderRow = useCallback(
    ({row, ...dragProps}) => (
      <ChecklistRow
        {...dragProps}
        checklist={checklist}
        item={row}
        textScale={textScale}
        isReadOnly={isReadOnly}
        onTextPressIn={singleTap.handlePressIn}
        onTextPress={handleTextPress}
        onHeightChange={handleHeightChange}
      />
    ),
    [
      checklist,
      handleHeightChange,
      handleTextPress,
      isReadOnly,
      singleTap,
      textScale,
    ],
  );

  const addButton = (
    <Button
      variant="text"
      icon={PlusIcon}
      label="Add item"
      onPress={() => checklist.editor.appendItem()}
      style={styles.addButton}
    />
  );

  return (
    <SortableList
      ref={listRef}
      rows={checklist.items}
      renderRow={renderRow}
      rowStyle={styles.row}
      getItemLayout={getItemLayout}
      initialNumToRender={14}
      // A neighboring page needs only the rows that a page turn uncovers.
      windowSize={isCurrent ? 5 : 1}
      simultaneousHandlers={swipeGestureRef}
      ListFooterComponent={isReadOnly ? null : addButton}
      onMove={({row, toIndex}) => checklist.moveItem(row.id, toIndex)}
      onContainerLayout={({layout}) => setViewport(layout)}
      onScrollOffsetChange={handleScrollOffsetChange}
      onScrollBeginDrag={() => checklist.clearScrollTarget()}
    />
  );
}

export default observer(ItemList);

const styles = StyleSheet.create({
  row: {marginHorizontal: ROW_MARGIN},
  addButton: {
    justifyContent: 'flex-start',
    gap: PAGE_PADDING,
    minHeight: 48,
    marginBottom: SPACING.lg,
    paddingHorizontal: PAGE_PADDING,
  },
});
