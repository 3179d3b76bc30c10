import {View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import {RADIUS} from '../../../theme/metrics';
import {createStylesHook, useTheme} from '../../../theme/use_theme';
import Touchable from '../../common/touchable';
import {useCancelDoubleTap} from '../zoom_area';
import {getCheckboxMetrics, ROW_MARGIN} from './item_metrics';

/** Without `onPress`, it only shows the state. */
export default function ItemCheckbox({label, isChecked, textScale, onPress}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const cancelDoubleTap = useCancelDoubleTap();
  const {size, targetWidth} = getCheckboxMetrics(textScale);
  const targetProps = {
    role: 'checkbox',
    'aria-checked': isChecked,
    style: [styles.target, {width: targetWidth}],
  };
  const circle = (
    <View
      style={[
        styles.circle,
        {width: size, height: size},
        isChecked && styles.checkedCircle,
      ]}>
      {isChecked && (
        <CheckIcon size={size * 0.6} color={colors.onAccent} strokeWidth={3} />
      )}
    </View>
  );

  return onPress ? (
    <Touchable
      {...targetProps}
      label={label}
      onPressIn={cancelDoubleTap}
      onPress={onPress}>
      {circle}
    </Touchable>
  ) : (
    <View {...targetProps} accessible aria-label={label} aria-disabled>
      {circle}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -ROW_MARGIN,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: RADIUS.pill,
  },
  checkedCircle: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
