import {View} from 'react-native';
import {RADIUS} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/use_theme';
import {mixColors} from '../../../utils/color';
import Touchable from '../../common/touchable';

export default function RecordButton({size, isRecording, isDisabled, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      label={isRecording ? 'Stop recording' : 'Record'}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, {width: size, height: size}]}>
      <View style={isRecording ? styles.stopSymbol : styles.recordSymbol} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: mixColors(colors.border, colors.text, 0.12),
  },
  recordSymbol: {
    width: '88%',
    height: '88%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.dangerFill,
  },
  stopSymbol: {
    width: '44%',
    height: '44%',
    borderRadius: 6,
    backgroundColor: colors.danger,
  },
}));
