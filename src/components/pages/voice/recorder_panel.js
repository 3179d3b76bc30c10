import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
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

function getHint(isRecordingHere, isRecordingElsewhere) {
  if (isRecordingHere) {
    return 'Locking the phone or leaving the app ends the recording.';
  }
  return isRecordingElsewhere ? 'Recording on another page' : 'Tap to record';
}

/** The record button, with the meter and the timer. `isCompact` lays them out as a row. */
function RecorderPanel({pageId, isCurrent, isCompact}) {
  const {recorder} = useStore();
  const isRecordingHere = recorder.clip?.pageId === pageId;
  const isRecordingElsewhere = recorder.isRecording && !isRecordingHere;

  // The button comes last, so it stays under the finger when the readings appear.
  return (
    <View style={isCompact ? styles.compactPanel : styles.panel}>
      <View style={styles.status}>
        {isRecordingHere && (
          <View style={isCompact ? styles.compactReadings : styles.readings}>
            <LevelMeter isActive={isCurrent} />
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
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  compactPanel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: '50%',
    paddingRight: PAGE_PADDING,
  },
  status: {flexShrink: 1},
  readings: {alignItems: 'center', gap: SPACING.xs},
  compactReadings: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  timer: {fontWeight: '600'},
});
