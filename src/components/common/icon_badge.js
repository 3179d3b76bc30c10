import {View} from 'react-native';
import {RADIUS} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/use_theme';

/** A decorative icon in a tinted circle. */
export default function IconBadge({icon: Icon, size = 44}) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, {width: size, height: size}]}>
      <Icon size={size / 2} color={colors.accentText} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSurface,
  },
}));
