import {View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import AppText from '../common/app_text';
import AppTextInput from '../common/app_text_input';
import {useFieldFrameStyle} from '../common/use_field_frame_style';

/** A number input inside a phrase, such as "Every [4] days". */
export default function NumberField({
  prefix,
  suffix,
  isInvalid,
  ...inputProps
}) {
  const styles = useStyles();
  const frameStyle = useFieldFrameStyle({isInvalid});
  return (
    <View style={styles.phrase}>
      <AppText>{prefix}</AppText>
      <AppTextInput
        {...inputProps}
        placeholder=""
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        style={[styles.input, frameStyle]}
      />
      <AppText>{suffix}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  phrase: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  input: {
    width: 72,
    minHeight: MIN_TOUCH_SIZE,
    fontWeight: '600',
    textAlign: 'center',
  },
}));
