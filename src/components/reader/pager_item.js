import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import PageSurface, {PAGE_CORNERS} from './page_surface';

const MAX_PIVOT_DEGREES = 32;
const PERSPECTIVE = 1600;
const MAX_SHADOW_OPACITY = 0.2;

/** One page of the Pager. It pivots about the spine as it leaves, over the shaded next page. */
export default function PagerItem({
  index,
  isCurrent,
  position,
  width,
  children,
}) {
  const isMotionReduced = useReducedMotion();

  const pageStyle = useAnimatedStyle(() => {
    // -1 for the next page, 0 for the current one, and 1 once it has turned.
    const progress = position.value - index;
    const turnProgress = Math.max(progress, 0);
    const slideProgress = isMotionReduced ? progress : turnProgress;
    const pivotDegrees = isMotionReduced
      ? 0
      : -turnProgress * MAX_PIVOT_DEGREES;
    return {
      opacity:
        progress <= -1 ? 0 : interpolate(progress, [0.85, 1], [1, 0], 'clamp'),
      transform: [
        {perspective: PERSPECTIVE},
        {translateX: -slideProgress * width.value},
        {rotateY: `${pivotDegrees}deg`},
      ],
    };
  });

  const shadowStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced
      ? 0
      : interpolate(
          position.value - index,
          [-1, 0],
          [MAX_SHADOW_OPACITY, 0],
          'clamp',
        ),
  }));

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[styles.item, !isCurrent && styles.inactive, pageStyle]}>
      <PageSurface>{children}</PageSurface>
      <Animated.View style={[styles.shadow, shadowStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: {position: 'absolute', inset: 0, transformOrigin: 'left center'},
  inactive: {pointerEvents: 'none'},
  shadow: {
    ...PAGE_CORNERS,
    position: 'absolute',
    inset: 0,
    backgroundColor: '#000000',
    pointerEvents: 'none',
  },
});
