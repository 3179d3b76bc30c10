import {View} from 'react-native';
import {RADIUS} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/use_theme';
import {mixColors} from '../../../utils/color';
import Touchable from '../../common/touchable';

export default function RecordButton({isRecording, isDisabled, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      label={isRecording ? 'Stop recording' : 'Record'}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.ring}>
      <View style={isRecording ? styles.stopSymbol : styles.recordSymbol} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  ring: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: mixColors(colors.border, colors.text, 0.12),
  },
  recordSymbol: {
    width: 58,
    height: 58,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
  stopSymbol: {
    width: 28,
    height: 28,
    borderRadius: 7,
    backgroundColor: colors.danger,
  },
}));
