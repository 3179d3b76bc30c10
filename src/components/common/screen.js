import {View} from 'react-native';
import {MAX_CONTENT_WIDTH} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import {useSafeAreaPadding} from './use_safe_area_padding';

/**
 * Keeps content clear of the top and side insets, and centers it on a tablet.
 * The bottom inset is left to the content, so that a list can scroll under it.
 */
export default function Screen({backgroundColor, children}) {
  const safeAreaPadding = useSafeAreaPadding();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.screen,
        safeAreaPadding,
        backgroundColor && {backgroundColor},
      ]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  column: {flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH},
}));
