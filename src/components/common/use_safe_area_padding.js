import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Returns the top and side insets as a padding style. */
export function useSafeAreaPadding() {
  const {top, left, right} = useSafeAreaInsets();
  return {paddingTop: top, paddingLeft: left, paddingRight: right};
}
