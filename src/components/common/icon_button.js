import {StyleSheet} from 'react-native';
import {ICON_SIZE, MIN_TOUCH_SIZE} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';
import Touchable from './touchable';

export const ICON_TARGET_STYLE = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
};

/** `color` is a color token. */
export default function IconButton({
  icon: Icon,
  color = 'text',
  iconSize = ICON_SIZE,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Icon size={iconSize} color={colors[color]} strokeWidth={1.7} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: ICON_TARGET_STYLE});
