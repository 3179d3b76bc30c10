import {View} from 'react-native';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import AppText from './app_text';
import RadioGroup from './radio_group';

/** A RadioGroup that draws each option as a chip. */
export default function ChipGroup(groupProps) {
  const styles = useStyles();

  function renderChip({label}, isSelected) {
    return (
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="detailStrong"
          color={isSelected ? 'accentText' : 'text'}
          numberOfLines={1}>
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <RadioGroup
      {...groupProps}
      renderOption={renderChip}
      style={styles.group}
      optionStyle={styles.target}
    />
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
