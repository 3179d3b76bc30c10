import MicrophoneIcon from 'react-native-heroicons/outline/MicrophoneIcon';
import {useStore} from '../../app_context';
import Banner from '../../common/banner';
import Button from '../../common/button';
import EmptyState from '../../common/empty_state';

const EXPLANATION = {
  icon: MicrophoneIcon,
  title: 'Microphone is off',
  message: 'To record voice notes, let Notebook Pages use the microphone.',
};

/** Fills the page, or is a banner when `isCompact`. Android asks again after a first refusal. */
export default function MicrophoneDenied({pageId, isCompact}) {
  const {recorder} = useStore();
  const settingsAction = {
    label: 'Open Settings',
    onPress: () => recorder.openSettings(),
  };
  const retryAction = {
    label: 'Try again',
    onPress: () => recorder.startRecording(pageId),
  };

  if (isCompact) {
    return <Banner {...EXPLANATION} actions={[settingsAction, retryAction]} />;
  }
  return (
    <EmptyState {...EXPLANATION}>
      <Button {...settingsAction} />
      <Button {...retryAction} variant="text" />
    </EmptyState>
  );
}
