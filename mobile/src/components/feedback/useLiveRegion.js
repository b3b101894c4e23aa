import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Returns the props of a view whose `message` screen readers announce when it appears or changes.
 * iOS ignores `aria-live`, so the message is sent to VoiceOver directly.
 */
export function useLiveRegion(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
  return { 'aria-live': 'polite' };
}
