import {useWindowDimensions} from 'react-native';

/** Combines a page's zoom with the system font size, which a WebView does not follow. */
export function useTextScale(zoom) {
  return zoom * useWindowDimensions().fontScale;
}
