import {DeviceEventEmitter} from 'react-native';
import InCallManager from 'react-native-incall-manager';

// Not AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK, which a notification's sound causes.
const LOSS_EVENTS = ['AUDIOFOCUS_LOSS', 'AUDIOFOCUS_LOSS_TRANSIENT'];

/**
 * Android only. Calls `onLoss` when a call or another app takes the audio focus.
 * Resolves with a function that releases the focus, and rejects during a call.
 */
export async function acquireAudioFocus(onLoss) {
  const result = await InCallManager.requestAudioFocus();
  if (result !== 'AUDIOFOCUS_REQUEST_GRANTED') {
    throw new Error(`requestAudioFocus returned ${result}`);
  }
  const subscription = DeviceEventEmitter.addListener(
    'onAudioFocusChange',
    ({eventText}) => {
      if (LOSS_EVENTS.includes(eventText)) {
        onLoss();
      }
    },
  );
  return function releaseAudioFocus() {
    subscription.remove();
    return InCallManager.abandonAudioFocus();
  };
}
