import Slider from '@react-native-community/slider';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';
import {mixColors} from '../../utils/color';
import {formatDuration} from '../../utils/formatting';
import SwipeExclusionZone from '../reader/swipe_exclusion_zone';

// Without a step Android has 128 positions, which is 28 seconds each in an hour.
const STEP_COUNT = 1000;
const THUMB_SIZE = 18;

/** `onDrag` and `onSeek` receive milliseconds. Disabled while `durationMs` is unknown. */
export default function SeekBar({
  label,
  positionMs,
  durationMs,
  onDrag,
  onSeek,
}) {
  const {colors} = useTheme();
  const stepMs = (durationMs ?? 0) / STEP_COUNT;
  const isDraggingRef = useRef(false);

  function startDrag() {
    isDraggingRef.current = true;
  }

  // A screen reader changes the value without starting or finishing a drag.
  function handleValueChange(stepIndex) {
    const reportPosition = isDraggingRef.current ? onDrag : onSeek;
    reportPosition(stepIndex * stepMs);
  }

  function finishDrag(stepIndex) {
    isDraggingRef.current = false;
    onSeek(stepIndex * stepMs);
  }

  return (
    <SwipeExclusionZone style={styles.zone}>
      <Slider
        // Slider does not translate aria-* props for its native view.
        accessibilityLabel={label}
        accessibilityValue={{text: formatDuration(positionMs)}}
        aria-valuetext={formatDuration(positionMs)}
        disabled={stepMs === 0}
        tapToSeek
        thumbSize={THUMB_SIZE}
        step={1}
        maximumValue={STEP_COUNT}
        value={stepMs === 0 ? 0 : Math.round(positionMs / stepMs)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={mixColors(colors.border, colors.text, 0.12)}
        thumbTintColor={colors.accent}
        onSlidingStart={startDrag}
        onValueChange={handleValueChange}
        onSlidingComplete={finishDrag}
        style={styles.slider}
      />
    </SwipeExclusionZone>
  );
}

const styles = StyleSheet.create({
  zone: {marginVertical: -9},
  // The style applies to a wrapper. As a row, it stretches the native view to its height.
  slider: {height: MIN_TOUCH_SIZE, flexDirection: 'row'},
});
