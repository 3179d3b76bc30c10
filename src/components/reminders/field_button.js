import {MIN_TOUCH_SIZE, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';
import {useFieldFrameStyle} from '../common/use_field_frame_style';

/** A form field whose `value` is chosen in a picker. */
export default function FieldButton({
  label,
  value,
  left,
  right,
  isActive,
  isInvalid,
  style,
  onPress,
}) {
  const styles = useStyles();
  const frameStyle = useFieldFrameStyle({isFocused: isActive, isInvalid});
  return (
    <Touchable
      label={`${label}, ${value}`}
      onPress={onPress}
      style={[styles.field, frameStyle, style]}>
      {left}
      <AppText numberOfLines={2} style={styles.value}>
        {value}
      </AppText>
      {right}
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  value: {flexGrow: 1, flexShrink: 1},
}));
