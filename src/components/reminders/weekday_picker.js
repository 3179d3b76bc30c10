import {View} from 'react-native';
import {MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import {formatWeekday} from '../../utils/reminder_formatting';
import {WEEKDAYS} from '../../utils/reminder_validation';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';

const OPTIONS = WEEKDAYS.map(weekday => ({
  weekday,
  name: formatWeekday(weekday, 'long'),
  initial: formatWeekday(weekday, 'narrow'),
}));

export default function WeekdayPicker({weekdays, onChange}) {
  const styles = useStyles();

  function toggleWeekday(weekday) {
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter(selectedWeekday => selectedWeekday !== weekday)
        : [...weekdays, weekday].sort(),
    );
  }

  return (
    <View role="group" aria-label="Days of the week" style={styles.group}>
      {OPTIONS.map(({weekday, name, initial}) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            label={name}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}>
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <AppText
                variant="detailStrong"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {initial}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  group: {
    flexDirection: 'row',
    justifyContent: 'center',
    maxWidth: 400,
    marginHorizontal: -3,
  },
  target: {
    flex: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 3,
  },
  circle: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedCircle: {backgroundColor: colors.accent},
}));
