import {useMemo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {DOUBLE_TAP_MAX_DISTANCE} from '../../theme/metrics';
import {
  FITTED_TRANSFORM,
  scaleImage,
  translateImage,
} from '../../utils/image_transform';

const DOUBLE_TAP_SCALE = 2.5;
const VELOCITY_PROJECTION_SECONDS = 0.1;
const TIMING = {duration: 300, easing: Easing.out(Easing.cubic)};

// Android decodes an image at the size of its view times this.
const DECODE_SIZE_MULTIPLIER = 2;

/** Fits the image to its parent, with pinch, pan and double tap. */
export default function ZoomableImage({uri, label, imageSize, onError}) {
  const viewport = useSharedValue({width: 1, height: 1});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = useMemo(() => {
    function getSizes() {
      'worklet';
      return {imageSize, viewport: viewport.value};
    }

    function getTransform() {
      'worklet';
      return {scale: scale.value, x: offsetX.value, y: offsetY.value};
    }

    function setTransform(transform) {
      'worklet';
      scale.value = transform.scale;
      offsetX.value = transform.x;
      offsetY.value = transform.y;
    }

    function animateTransform(transform) {
      'worklet';
      scale.value = withTiming(transform.scale, TIMING);
      offsetX.value = withTiming(transform.x, TIMING);
      offsetY.value = withTiming(transform.y, TIMING);
    }

    const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
      const point = {x: focalX, y: focalY};
      setTransform(scaleImage(getTransform(), scaleChange, point, getSizes()));
    });

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const change = {x: changeX, y: changeY};
        setTransform(translateImage(getTransform(), change, getSizes()));
      })
      .onEnd(({velocityX, velocityY}) => {
        const change = {
          x: velocityX * VELOCITY_PROJECTION_SECONDS,
          y: velocityY * VELOCITY_PROJECTION_SECONDS,
        };
        animateTransform(translateImage(getTransform(), change, getSizes()));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart(({x, y}) => {
        animateTransform(
          scale.value > 1
            ? FITTED_TRANSFORM
            : scaleImage(getTransform(), DOUBLE_TAP_SCALE, {x, y}, getSizes()),
        );
      });

    return Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap);
  }, [imageSize, offsetX, offsetY, scale, viewport]);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.value},
      {translateY: offsetY.value},
      {scale: scale.value},
    ],
  }));

  // After a rotation the previous offsets can be out of bounds.
  function handleLayout({nativeEvent: {layout}}) {
    viewport.value = {width: layout.width, height: layout.height};
    offsetX.value = 0;
    offsetY.value = 0;
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[styles.fill, transformStyle]}>
          <Image
            source={{uri}}
            resizeMode="contain"
            resizeMethod="resize"
            resizeMultiplier={DECODE_SIZE_MULTIPLIER}
            accessibilityIgnoresInvertColors
            onError={({nativeEvent}) => onError(nativeEvent.error)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
});
