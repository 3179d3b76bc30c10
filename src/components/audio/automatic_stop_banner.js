import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import PhoneIcon from 'react-native-heroicons/outline/PhoneIcon';
import {MAX_CLIP_DURATION_MS} from '../../utils/recording_limits';
import {MINUTE_MS} from '../../utils/timestamps';
import {useStore} from '../app_context';
import Banner from '../common/banner';

const EXPLANATIONS = {
  durationLimit: {
    icon: ClockIcon,
    message: `It reached the ${MAX_CLIP_DURATION_MS / MINUTE_MS}-minute limit.`,
  },
  storageLimit: {
    icon: ExclamationTriangleIcon,
    message: 'Your phone is nearly out of space.',
  },
  interruption: {
    icon: PhoneIcon,
    message: 'A call or another app interrupted it.',
  },
  background: {
    icon: LockClosedIcon,
    message: 'You locked the phone or left the app.',
  },
};

/** Explains `automaticStop.reason`. It has no timeout, because the app may be in the background. */
export default function AutomaticStopBanner({automaticStop}) {
  const {recorder} = useStore();
  return (
    <Banner
      {...EXPLANATIONS[automaticStop.reason]}
      title="Recording stopped and saved"
      actions={[
        {
          label: 'Continue recording',
          onPress: () => recorder.startRecording(automaticStop.pageId),
        },
      ]}
      onDismiss={() => recorder.dismissAutomaticStop()}
    />
  );
}
