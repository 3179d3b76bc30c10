import {View} from 'react-native';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import AppText from './app_text';
import Touchable from './touchable';

/** A single choice among `options`, each `{value, label}`. */
export default function ChipGroup({label, options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="detailStrong"
                color={isSelected ? 'accentText' : 'text'}
                numberOfLines={1}>
                {option.label}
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
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  target: {
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
