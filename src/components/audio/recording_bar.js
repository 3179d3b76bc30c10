import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import StopIcon from 'react-native-heroicons/solid/StopIcon';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import {useStore} from '../app_context';
import AppText from '../common/app_text';
import Button from '../common/button';
import Touchable from '../common/touchable';
import {openReader} from '../reader/open_reader';
import {isSheetRouteFocused} from '../sheets/sheet_route';
import RecordingTimer from './recording_timer';

/** The timer and Stop of a recording whose page is not on screen. */
export default function RecordingBar({clip: {bookId, pageId}}) {
  const {notices, recorder} = useStore();
  const navigation = useNavigation();
  const styles = useStyles();

  function openRecordingPage() {
    // Navigating would discard the sheet's unsaved input.
    if (isSheetRouteFocused(navigation)) {
      notices.showNotice({message: 'Save or cancel your changes first.'});
    } else {
      openReader(navigation, {bookId, pageId});
    }
  }

  return (
    <View role="toolbar" aria-label="Recording" style={styles.bar}>
      <Touchable
        label="Go to the recording"
        onPress={openRecordingPage}
        style={styles.status}>
        <View style={styles.indicator} />
        <AppText
          variant="detailStrong"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Recording
        </AppText>
        <RecordingTimer variant="detail" />
      </Touchable>
      <Button
        variant="destructiveText"
        textVariant="detailStrong"
        icon={StopIcon}
        label="Stop recording"
        title="Stop"
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={() => recorder.stopRecording()}
        style={styles.stopButton}
      />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {flexDirection: 'row'},
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SCREEN_MARGIN,
  },
  indicator: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
  stopButton: {gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN},
}));
