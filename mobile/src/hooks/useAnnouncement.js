import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak each new non-empty `text`. Live regions would work only on Android. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
