import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False for the content behind the Lock screen. */
export const AnnouncementsEnabledContext = createContext(true);

/** Has the screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isEnabled = useContext(AnnouncementsEnabledContext);
  useEffect(() => {
    if (message && isEnabled) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isEnabled]);
}
