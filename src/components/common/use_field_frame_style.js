import {RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';

/** Returns the border and background style of a form field. */
export function useFieldFrameStyle({isFocused, isInvalid}) {
  const styles = useStyles();
  return [
    styles.frame,
    isFocused && styles.focused,
    isInvalid && styles.invalid,
  ];
}

const useStyles = createStylesHook(({colors}) => ({
  frame: {
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
}));
