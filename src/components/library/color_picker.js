import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import {BOOK_COLORS} from '../../theme/colors';
import {RADIUS} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';
import {ICON_TARGET_STYLE} from '../common/icon_button';
import RadioGroup from '../common/radio_group';

const OPTIONS = BOOK_COLORS.map(({hex, name}) => ({value: hex, label: name}));

export default function ColorPicker({value, onChange}) {
  const {colors} = useTheme();

  function renderSwatch({value: color}, isSelected) {
    return (
      <View style={[styles.outline, isSelected && {borderColor: color}]}>
        <View style={[styles.swatch, {backgroundColor: color}]}>
          {isSelected && (
            <CheckIcon size={18} color={colors.coverLabel} strokeWidth={2.5} />
          )}
        </View>
      </View>
    );
  }

  return (
    <RadioGroup
      label="Colour"
      options={OPTIONS}
      value={value}
      onChange={onChange}
      renderOption={renderSwatch}
      style={styles.group}
    />
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap'},
  outline: {
    ...ICON_TARGET_STYLE,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  swatch: {
    width: 35,
    height: 35,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
