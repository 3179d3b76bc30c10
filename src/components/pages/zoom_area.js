import {observer} from 'mobx-react';
import {createContext, useContext, useLayoutEffect, useMemo} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  DOUBLE_TAP_DELAY_MS,
  DOUBLE_TAP_MAX_DISTANCE,
} from '../../theme/metrics';
import {MAX_ZOOM, MIN_ZOOM} from '../../utils/zoom';

// Android recognizes a pinch after 24 dp, but a list takes the touch after 8 dp.
const SHOULD_PINCH_ON_SECOND_TOUCH = Platform.OS === 'android';

/** A shared value, or null outside a ZoomArea, as in the attachments tray. */
const DoubleTapCancellationContext = createContext(null);

/** Returns a function for a button that is pressed repeatedly, so that two presses keep the zoom. */
export function useCancelDoubleTap() {
  const isDoubleTapCancelled = useContext(DoubleTapCancellationContext);
  return () => isDoubleTapCancelled?.set(true);
}

/**
 * A pinch scales `children` as a transform, then sets `page.zoom`, at which they
 * reflow. A zoomed page therefore never pans sideways. A double tap resets it.
 */
function ZoomArea({page, children}) {
  const {zoom, setZoom} = page;
  const pinchScale = useSharedValue(1);
  const isDoubleTapCancelled = useSharedValue(false);

  useLayoutEffect(() => {
    pinchScale.value = 1;
    isDoubleTapCancelled.value = false;
  }, [isDoubleTapCancelled, pinchScale, zoom]);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .onTouchesDown(({numberOfTouches}, stateManager) => {
        if (SHOULD_PINCH_ON_SECOND_TOUCH && numberOfTouches === 2) {
          stateManager.activate();
        }
      })
      .onUpdate(({scale}) => {
        pinchScale.value = clamp(zoom * scale, MIN_ZOOM, MAX_ZOOM) / zoom;
      })
      .onEnd(() => {
        scheduleOnRN(setZoom, zoom * pinchScale.value);
      });
    const doubleTap = Gesture.Tap()
      .enabled(zoom !== MIN_ZOOM)
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onTouchesDown((event, stateManager) => {
        if (isDoubleTapCancelled.value) {
          stateManager.fail();
        }
      })
      .onStart(() => {
        scheduleOnRN(setZoom, MIN_ZOOM);
      })
      .onFinalize(() => {
        isDoubleTapCancelled.value = false;
      });
    return Gesture.Race(pinch, doubleTap);
  }, [isDoubleTapCancelled, pinchScale, setZoom, zoom]);

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: pinchScale.value}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        <Animated.View style={[styles.content, scaleStyle]}>
          <DoubleTapCancellationContext value={isDoubleTapCancelled}>
            {children}
          </DoubleTapCancellationContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export default observer(ZoomArea);

const styles = StyleSheet.create({
  area: {flex: 1, overflow: 'hidden'},
  content: {flex: 1, transformOrigin: 'left top'},
});
