import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has the screen reader speak `text`, unless it is null. On a phone,
 * `role="alert"` announces nothing, and iOS has no live regions.
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text !== null) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
