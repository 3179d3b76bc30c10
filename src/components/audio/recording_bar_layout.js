import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import {mixColors} from '../../utils/color';
import {useStore} from '../app_context';
import {useSafeAreaPadding} from '../common/use_safe_area_padding';
import AutomaticStopBanner from './automatic_stop_banner';
import RecordingBar from './recording_bar';

/**
 * Shows a running or automatically stopped recording above `children`, unless its
 * own page is on screen. The bar takes the top inset from them while it shows.
 */
function RecordingBarLayout({children}) {
  const {clip, automaticStop, visiblePageId} = useStore().recorder;
  const insets = useSafeAreaInsets();
  const safeAreaPadding = useSafeAreaPadding();
  const styles = useStyles();
  const recording = clip ?? automaticStop;
  const isBarVisible = recording !== null && recording.pageId !== visiblePageId;
  const contentInsets = useMemo(
    () => (isBarVisible ? {...insets, top: 0} : insets),
    [insets, isBarVisible],
  );

  return (
    <View style={styles.fill}>
      {isBarVisible && (
        <View style={[clip ? styles.running : styles.stopped, safeAreaPadding]}>
          <View style={styles.column}>
            {clip ? (
              <RecordingBar clip={clip} />
            ) : (
              <AutomaticStopBanner automaticStop={automaticStop} />
            )}
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

export default observer(RecordingBarLayout);

const useStyles = createStylesHook(({colors}) => ({
  fill: {flex: 1},
  running: {
    backgroundColor: colors.dangerSurface,
    borderBottomWidth: 1,
    borderBottomColor: mixColors(colors.dangerSurface, colors.danger, 0.25),
  },
  stopped: {backgroundColor: colors.accentSurface},
  column: {alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH},
}));
