import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {
  MAX_BAR_FONT_SCALE,
  PAGE_PADDING,
  SPACING,
} from '../../../theme/metrics';
import {useStore} from '../../app_context';
import RecordingTimer from '../../audio/recording_timer';
import AppText from '../../common/app_text';
import LevelMeter from './level_meter';
import RecordButton from './record_button';

/** In a shorter window, a stacked panel would leave no space for the clips. */
const MIN_STACKED_WINDOW_HEIGHT = 700;

function getHint(isRecordingHere, isRecordingElsewhere) {
  if (isRecordingHere) {
    return 'Stops if you lock the phone or leave the app';
  }
  return isRecordingElsewhere ? 'Recording on another page' : 'Tap to record';
}

/** The record button, with the meter and the timer. */
function RecorderPanel({pageId, isCurrent, style}) {
  const {recorder} = useStore();
  const isCompact = useSafeAreaFrame().height < MIN_STACKED_WINDOW_HEIGHT;
  const isRecordingHere = recorder.clip?.pageId === pageId;
  const isRecordingElsewhere = recorder.isRecording && !isRecordingHere;

  // The button comes last, so it stays under the finger when the readings appear.
  return (
    <View style={[isCompact ? styles.compactPanel : styles.panel, style]}>
      <View style={styles.status}>
        {isRecordingHere && (
          <View style={isCompact ? styles.compactReadings : styles.readings}>
            <LevelMeter height={isCompact ? 28 : 40} isActive={isCurrent} />
            <RecordingTimer
              variant={isCompact ? 'title' : 'largeTitle'}
              style={styles.timer}
            />
          </View>
        )}
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered={!isCompact}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {getHint(isRecordingHere, isRecordingElsewhere)}
        </AppText>
      </View>
      <RecordButton
        size={isCompact ? 54 : 72}
        isRecording={isRecordingHere}
        isDisabled={isRecordingElsewhere}
        onPress={() =>
          isRecordingHere
            ? recorder.stopRecording()
            : recorder.startRecording(pageId)
        }
      />
    </View>
  );
}

export default observer(RecorderPanel);

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: PAGE_PADDING,
    paddingBottom: SPACING.lg,
  },
  compactPanel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    justifyContent: 'flex-end',
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: SPACING.sm,
  },
  status: {flexShrink: 1, gap: 2},
  readings: {alignItems: 'center', gap: SPACING.xs},
  compactReadings: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  timer: {fontWeight: '600'},
});
