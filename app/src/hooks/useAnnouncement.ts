import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser reads out an alert by its role. A phone's screen reader has to be told. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
