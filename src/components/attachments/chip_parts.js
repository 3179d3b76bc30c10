import {View} from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import AppText from '../common/app_text';

const BORDER_WIDTH = 1;

export const CHIP_HEIGHT = MIN_TOUCH_SIZE + 2 * BORDER_WIDTH;
export const CHIP_ICON_SIZE = 36;

/** Centers a chip in the tray, with half of the gap between chips on each side. */
export const CHIP_POSITION_STYLE = {
  alignSelf: 'center',
  marginHorizontal: SPACING.xs,
};

export function ChipFrame({style, children}) {
  const styles = useStyles();
  return <View style={[styles.frame, style]}>{children}</View>;
}

/** `icon` is an element. */
export function ChipContent({icon, title, detail}) {
  const styles = useStyles();
  return (
    <View style={styles.content}>
      <View aria-hidden style={styles.icon}>
        {icon}
      </View>
      <View style={styles.texts}>
        <AppText
          variant="captionStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.detail}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    height: CHIP_HEIGHT,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
  },
  content: {flexDirection: 'row', alignItems: 'center', height: MIN_TOUCH_SIZE},
  icon: {
    minWidth: CHIP_ICON_SIZE,
    alignItems: 'center',
    marginLeft: SPACING.xs,
  },
  texts: {maxWidth: 132},
  detail: {fontSize: 12, lineHeight: 15},
}));
