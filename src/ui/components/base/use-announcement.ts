import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` through VoiceOver when it changes, because iOS has no `aria-live`. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
