import {ICON_SIZE, MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/use_theme';
import AppText from './app_text';
import Touchable from './touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  outlined: 'text',
  destructive: 'onDangerFill',
  text: 'accentText',
  secondaryText: 'textSecondary',
  destructiveText: 'danger',
};

/** `variant` is a key of LABEL_COLORS. `title` is the visible text, if it differs from `label`. */
export default function Button({
  label,
  title = label,
  variant = 'primary',
  textVariant = 'row',
  icon: Icon,
  maxFontScale,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      label={label}
      style={[styles.button, styles[variant], style]}>
      {Icon && (
        <Icon size={ICON_SIZE} color={colors[labelColor]} strokeWidth={1.8} />
      )}
      <AppText
        variant={textVariant}
        color={labelColor}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const TEXT_BUTTON_STYLE = {
  minHeight: MIN_TOUCH_SIZE,
  paddingHorizontal: 0,
  paddingVertical: 0,
};

const useStyles = createStylesHook(({colors}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  title: {flexShrink: 1},
  primary: {backgroundColor: colors.accent},
  secondary: {backgroundColor: colors.surface},
  outlined: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.border,
  },
  destructive: {backgroundColor: colors.dangerFill},
  text: TEXT_BUTTON_STYLE,
  secondaryText: TEXT_BUTTON_STYLE,
  destructiveText: TEXT_BUTTON_STYLE,
}));
