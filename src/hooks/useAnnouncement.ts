import { useEffect } from 'react';

import { useIsBehindLock } from './useIsBehindLock';
import { useServices } from './useServices';

/** Has the screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();
  const isBehindLock = useIsBehindLock();
  useEffect(() => {
    if (message && !isBehindLock) screenReader.announceMessage(message);
  }, [message, isBehindLock, screenReader]);
}
