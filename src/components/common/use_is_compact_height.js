import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 500;

/** True on a phone in landscape, where stacked bars leave too little height. */
export function useIsCompactHeight() {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
