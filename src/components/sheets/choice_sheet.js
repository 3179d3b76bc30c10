import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import OptionRow from '../common/option_row';
import Sheet from './sheet';

/** Each option is `{value, icon, title, description}`. Its result is the chosen `value`. */
export default function ChoiceSheet({title, options, onClose}) {
  const sheetRef = useRef(null);
  return (
    <Sheet
      ref={sheetRef}
      label={title}

      onClose={onClose}>
      <View style={styles.options}>
        {options.map(({value, ...option}) => (
          <OptionRow
            key={value}
            {...option}
            onPress={() => sheetRef.current.close(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({options: {gap: SPACING.sm}});
