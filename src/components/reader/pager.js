import {useLayoutEffect, useMemo, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {useStableCallback} from '../common/use_stable_callback';
import PagerItem from './pager_item';
import {SwipeExclusionContext} from './swipe_exclusion_zone';
import {SwipeGestureContext} from './swipe_gesture_context';

// With Reduce Motion, PagerItem draws a plain slide, so the timing still runs.
const TURN_TIMING = {
  duration: 300,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};
const SWIPE_ACTIVATION_DISTANCE = 14;
const SCROLL_ACTIVATION_DISTANCE = 12;

/** A release turns the page if its projected distance passes this share of the width. */
const TURN_THRESHOLD = 0.25;
const VELOCITY_PROJECTION_SECONDS = 0.15;

/**
 * Shows `itemKeys[currentIndex]` and mounts its two neighbors. A swipe runs on
 * the UI thread and renders nothing until it calls `onIndexChange`.
 * `renderItem(key, isCurrent, index)` returns the content of one page.
 */
export default function Pager({
  itemKeys,
  currentIndex,
  isEnabled = true,
  renderItem,
  onIndexChange,
}) {
  const swipeGestureRef = useRef(null);
  const width = useSharedValue(0);
  const isSwipeExcluded = useSharedValue(false);
  // A fractional index: 2.4 means that the item at index 2 is 40% turned.
  const position = useSharedValue(currentIndex);
  const targetIndex = useSharedValue(currentIndex);
  const lastIndex = itemKeys.length - 1;

  const reportIndexChange = useStableCallback(index => {
    Keyboard.dismiss();
    onIndexChange(index);
  });

  useLayoutEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const distance = Math.abs(currentIndex - targetIndex.value);
      if (distance > 0) {
        targetIndex.value = currentIndex;
        position.value =
          distance === 1 ? withTiming(currentIndex, TURN_TIMING) : currentIndex;
      }
    });
  }, [currentIndex, position, targetIndex]);

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .withRef(swipeGestureRef)
        .enabled(isEnabled)
        .maxPointers(1)
        .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
        .onTouchesMove((event, stateManager) => {
          if (isSwipeExcluded.value) {
            stateManager.fail();
          }
        })
        .onUpdate(({translationX}) => {
          const offset = clamp(-translationX / width.value, -1, 1);
          position.value = clamp(targetIndex.value + offset, 0, lastIndex);
        })
        .onEnd(({translationX, velocityX}, isSuccessful) => {
          const projectedOffset =
            -(translationX + velocityX * VELOCITY_PROJECTION_SECONDS) /
            width.value;
          const direction = Math.sign(-translationX);
          const isTurning =
            isSuccessful && projectedOffset * direction > TURN_THRESHOLD;
          const index = clamp(
            targetIndex.value + (isTurning ? direction : 0),
            0,
            lastIndex,
          );
          position.value = withTiming(index, TURN_TIMING);
          if (index !== targetIndex.value) {
            targetIndex.value = index;
            scheduleOnRN(reportIndexChange, index);
          }
        })
        .onFinalize(() => {
          isSwipeExcluded.value = false;
        }),
    [
      isEnabled,
      isSwipeExcluded,
      lastIndex,
      position,
      reportIndexChange,
      targetIndex,
      width,
    ],
  );

  // Descending order puts earlier pages on top, as in a book.
  const mountedIndexes = [
    currentIndex + 1,
    currentIndex,
    currentIndex - 1,
  ].filter(index => index >= 0 && index <= lastIndex);

  return (
    <SwipeExclusionContext value={isSwipeExcluded}>
      <GestureDetector gesture={swipeGesture}>
        <View
          collapsable={false}
          style={styles.pager}
          onLayout={({nativeEvent}) => {
            width.value = nativeEvent.layout.width;
          }}>
          {mountedIndexes.map(index => (
            <PagerItem
              key={itemKeys[index]}
              index={index}
              isCurrent={index === currentIndex}
              position={position}
              width={width}>
              <SwipeGestureContext value={swipeGestureRef}>
                {renderItem(itemKeys[index], index === currentIndex, index)}
              </SwipeGestureContext>
            </PagerItem>
          ))}
        </View>
      </GestureDetector>
    </SwipeExclusionContext>
  );
}

const styles = StyleSheet.create({pager: {flex: 1}});
