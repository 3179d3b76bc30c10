import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import {BOOK_COLORS} from '../../theme/colors';
import {RADIUS} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';
import {ICON_TARGET_STYLE} from '../common/icon_button';
import Touchable from '../common/touchable';

export default function ColorPicker({value, onChange}) {
  const {colors} = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.group}>
      {BOOK_COLORS.map(color => {
        const isSelected = color.hex === value;
        return (
          <Touchable
            key={color.hex}
            role="radio"
            aria-checked={isSelected}
            label={color.name}
            onPress={() => onChange(color.hex)}
            style={[styles.target, isSelected && {borderColor: color.hex}]}>
            <View style={[styles.swatch, {backgroundColor: color.hex}]}>
              {isSelected && (
                <CheckIcon
                  size={18}
                  color={colors.coverLabel}
                  strokeWidth={2.5}
                />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap'},
  target: {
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
