import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import MicrophoneIcon from 'react-native-heroicons/outline/MicrophoneIcon';
import {SPACING} from '../../../theme/metrics';
import AppText from '../../common/app_text';
import IconBadge from '../../common/icon_badge';

const MIN_HEIGHT_FOR_ICON = 210;

function getDescription(isRecording, isReadOnly) {
  if (isRecording) {
    return {
      title: 'Recording',
      message: 'You can take notes on other pages.',
    };
  }
  return {
    title: 'No recordings yet',
    message: isReadOnly
      ? 'There is nothing to play on this page.'
      : 'Record a lecture or a quick thought, up to an hour at a time.',
  };
}

/** Fills the space that the recorder leaves, which on a small screen fits only the text. */
export default function NoRecordings({isRecording, isReadOnly}) {
  const [height, setHeight] = useState(MIN_HEIGHT_FOR_ICON);
  const {title, message} = getDescription(isRecording, isReadOnly);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      style={styles.area}
      contentContainerStyle={styles.content}>
      {height >= MIN_HEIGHT_FOR_ICON && (
        <IconBadge icon={MicrophoneIcon} size={80} />
      )}
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary" isCentered>
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  title: {marginTop: SPACING.sm},
});
