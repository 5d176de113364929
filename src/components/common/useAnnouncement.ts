import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes the screen reader speak `message` when it appears or changes. On a phone `role="alert"`
 * announces nothing, and iOS has no live regions.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
