import {trigger} from 'react-native-haptic-feedback';

export function createHaptics() {
  return {playTick: () => trigger('impactLight')};
}
