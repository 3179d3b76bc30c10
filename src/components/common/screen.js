import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';

/**
 * Keeps content clear of the top and side insets, and centers it on a tablet.
 * The bottom inset is left to the content, so that a list can scroll under it.
 */
export default function Screen({backgroundColor, children}) {
  const {top, left, right} = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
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
