import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../../theme/use_theme';
import Touchable from '../common/touchable';

/** The system switch, inside a touch target of the size that `style` gives. */
export default function ReminderSwitch({label, isOn, onChange, style}) {
  const {colors} = useTheme();
  const offColor = `${colors.textSecondary}55`;
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={style}>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          onValueChange={onChange}
          thumbColor="white"
          trackColor={{false: offColor, true: colors.accent}}
          ios_backgroundColor={offColor}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
