import {observer} from 'mobx-react';
import {View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  HEADER_HEIGHT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SHADOWS,
  SPACING,
} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import {useStore} from '../app_context';
import AppText from './app_text';
import IconButton from './icon_button';
import Touchable from './touchable';

/** Shows the current notice below the header, where the keyboard cannot cover it. */
function Snackbar() {
  const {notices} = useStore();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const notice = notices.current;

  if (!notice) {
    return null;
  }

  function runAction() {
    notices.dismissNotice();
    notice.action.onPress();
  }

  return (
    <View style={[styles.overlay, {top: insets.top + HEADER_HEIGHT}]}>
      <View role="status" style={styles.snackbar}>
        <View style={styles.content}>
          {notice.title && (
            <AppText variant="detailStrong" color="onSnackbar">
              {notice.title}
            </AppText>
          )}
          <AppText variant="detail" color="onSnackbar">
            {notice.message}
          </AppText>
        </View>
        {notice.action ? (
          <Touchable
            label={notice.action.label}
            onPress={runAction}
            style={styles.action}>
            <AppText variant="detailStrong" color="snackbarAction">
              {notice.action.label}
            </AppText>
          </Touchable>
        ) : (
          <IconButton
            icon={XMarkIcon}
            iconSize={18}
            color="onSnackbar"
            label="Dismiss"
            onPress={notices.dismissNotice}
          />
        )}
      </View>
    </View>
  );
}

export default observer(Snackbar);

const useStyles = createStylesHook(({colors}) => ({
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 520,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.snackbar,
    boxShadow: SHADOWS.floating,
  },
  content: {flex: 1, paddingVertical: SPACING.md},
  action: {
    maxWidth: '45%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
}));
