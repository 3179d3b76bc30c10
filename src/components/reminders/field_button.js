import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';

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
  return (
    <Touchable
      label={`${label}, ${value}`}
      onPress={onPress}
      style={[
        styles.field,
        isActive && styles.active,
        isInvalid && styles.invalid,
        style,
      ]}>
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
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.danger},
  active: {borderColor: colors.accent},
  value: {flexGrow: 1, flexShrink: 1},
}));
