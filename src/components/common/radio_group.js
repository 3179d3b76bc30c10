import {View} from 'react-native';
import Touchable from './touchable';

/**
 * A single choice among `options`, each `{value, label}`.
 * `renderOption(option, isSelected)` returns the content of one touch target.
 */
export default function RadioGroup({
  label,
  options,
  value,
  onChange,
  renderOption,
  style,
  optionStyle,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={optionStyle}>
            {renderOption(option, isSelected)}
          </Touchable>
        );
      })}
    </View>
  );
}
