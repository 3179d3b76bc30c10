import {Platform, TextInput} from 'react-native';
import {TEXT_VARIANTS} from '../../theme/typography';
import {createStylesHook, useTheme} from '../../theme/use_theme';

/** A themed TextInput without a frame. */
export default function AppTextInput({label, style, ...inputProps}) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      // Android would paint this opaque behind the text. Its theme has the accent.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      disableFullscreenUI
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStylesHook(({colors}) => ({
  // No lineHeight: on iOS it shifts single-line text off center.
  input: {
    minWidth: 0,
    padding: 0,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
}));
