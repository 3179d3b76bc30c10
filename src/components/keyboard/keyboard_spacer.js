import {useIsFocused} from '@react-navigation/native';
import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../theme/metrics';

/**
 * The last child of a screen or a sheet: as tall as the bottom inset or the
 * keyboard. It ignores the keyboard while another route is focused.
 */
export default function KeyboardSpacer() {
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  const isFocused = useIsFocused();
  // keyboardOffset runs from 0 to minus the keyboard's height.
  const {height: keyboardOffset} = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, isFocused ? -keyboardOffset.value : 0),
  }));
  return <Animated.View style={style} />;
}
