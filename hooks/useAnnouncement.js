// Announces `message` to the screen reader whenever it changes. The alert role alone is silent on iOS and Android.
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
