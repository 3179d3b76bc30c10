import {observer} from 'mobx-react';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import {useStore} from '../app_context';
import AppText from '../common/app_text';

/** Takes AppText's props. It observes the time itself, so its parent does not render again. */
function RecordingTimer(textProps) {
  const {recorder} = useStore();
  return (
    <AppText
      {...textProps}
      role="timer"
      isTabular
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {recorder.progress.elapsedText}
    </AppText>
  );
}

export default observer(RecordingTimer);
