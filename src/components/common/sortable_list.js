import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {RADIUS, SHADOWS} from '../../theme/metrics';
import {useServices} from '../app_context';
import {IsDraggedContext} from './touchable';
import {useStableCallback} from './use_stable_callback';

export const DRAG_LONG_PRESS_MS = 300;

const DRAGGED_SCALE = 1.03;
const DROP_SPRING = {duration: 150, dampingRatio: 1, mass: 1};

// Without a threshold, the list's pan gesture also takes row swipes and page turns.
const ACTIVATION_DISTANCE = 10;

function getRowKey(row) {
  return row.id;
}

function DraggableRow({isDragging, style, onDragStop, children}) {
  // A change to the rows stops a drag without calling onDragEnd.
  useLayoutEffect(
    () => (isDragging ? onDragStop : undefined),
    [isDragging, onDragStop],
  );
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: withTiming(isDragging ? DRAGGED_SCALE : 1, {duration: 120})},
    ],
  }));
  return (
    <Animated.View style={[style, isDragging && styles.dragged, scaleStyle]}>
      <IsDraggedContext value={isDragging}>{children}</IsDraggedContext>
    </Animated.View>
  );
}

/**
 * A virtualized list that reorders by drag. Rows need an `id`.
 *
 * `renderRow({row, isDragging, startDrag, moveActions})` should be
 * memoized. It calls `startDrag` from a long press or a DragHandle, and gives
 * `moveActions` to `getAccessibilityActionProps`.
 * `onMove({row, fromIndex, toIndex})` must update `rows` synchronously.
 * `onPendingMoveChange` receives `{fromIndex, toIndex}` as a drag passes other
 * rows, and null when it ends. `ref` is the FlatList's, and must be an object.
 */
export default function SortableList({
  rows,
  renderRow,
  onMove,
  onPendingMoveChange,
  rowStyle,
  windowSize = 5,
  onContainerLayout,
  onScrollOffsetChange,
  ...listProps
}) {
  const {haptics} = useServices();
  // `{index, scrollOffset}` at the start of the running drag, or null.
  const [dragOrigin, setDragOrigin] = useState(null);
  const [draggedViewportCount, setDraggedViewportCount] = useState(0);
  const viewportLengthRef = useRef(0);
  const scrollOffsetRef = useRef(0);

  const reportMove = useStableCallback((fromIndex, toIndex) => {
    if (toIndex !== fromIndex && toIndex >= 0 && toIndex < rows.length) {
      onMove({row: rows[fromIndex], fromIndex, toIndex});
    }
  });

  function handleContainerLayout(event) {
    const {width, height} = event.layout;
    viewportLengthRef.current = listProps.horizontal ? width : height;
    onContainerLayout?.(event);
  }

  function handleScrollOffsetChange(scrollOffset) {
    scrollOffsetRef.current = scrollOffset;
    if (dragOrigin !== null) {
      const distance = Math.abs(scrollOffset - dragOrigin.scrollOffset);
      setDraggedViewportCount(Math.floor(distance / viewportLengthRef.current));
    }
    onScrollOffsetChange?.(scrollOffset);
  }

  function handleDragBegin(index) {
    haptics.playTick();
    setDragOrigin({index, scrollOffset: scrollOffsetRef.current});
  }

  function handlePlaceholderIndexChange(toIndex) {
    if (dragOrigin !== null) {
      onPendingMoveChange?.({fromIndex: dragOrigin.index, toIndex});
    }
  }

  const handleDragStop = useStableCallback(() => {
    setDragOrigin(null);
    setDraggedViewportCount(0);
    onPendingMoveChange?.(null);
  });

  function handleDragEnd({from, to}) {
    handleDragStop();
    reportMove(from, to);
  }

  const renderItem = useCallback(
    ({item, getIndex, drag, isActive}) => (
      <DraggableRow
        isDragging={isActive}
        style={rowStyle}
        onDragStop={handleDragStop}>
        {renderRow({
          row: item,
          isDragging: isActive,
          startDrag: drag,
          moveActions: [
            {
              label: 'Move up',
              onPress: () => reportMove(getIndex(), getIndex() - 1),
            },
            {
              label: 'Move down',
              onPress: () => reportMove(getIndex(), getIndex() + 1),
            },
          ],
        })}
      </DraggableRow>
    ),
    [handleDragStop, renderRow, reportMove, rowStyle],
  );

  return (
    <DraggableFlatList
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.fill}
      style={styles.fill}
      // The window grows as a drag scrolls the list, or it would unmount the dragged row.
      windowSize={windowSize + 2 * draggedViewportCount}
      // Memoizes FlatList's item renderer, so that unchanged cells do not render.
      strictMode
      {...listProps}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderItem}
      activationDistance={ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      // The scroll gesture would otherwise cancel the drag.
      enabled={dragOrigin === null}
      onContainerLayout={handleContainerLayout}
      onScrollOffsetChange={handleScrollOffsetChange}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={handlePlaceholderIndexChange}
      onDragEnd={handleDragEnd}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  dragged: {borderRadius: RADIUS.card, boxShadow: SHADOWS.dragged},
});
