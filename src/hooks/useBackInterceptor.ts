import { useEffect, useEffectEvent } from 'react';

import { useIsBehindLock } from './useIsBehindLock';
import { useServices } from './useServices';

/** Handles the system Back action, instead of the navigator, while the component is shown. */
export function useBackInterceptor(onBack: () => void): void {
  const { interceptBack } = useServices();
  const handleBack = useEffectEvent(onBack);
  const isBehindLock = useIsBehindLock();
  useEffect(
    () => (isBehindLock ? undefined : interceptBack(() => handleBack())),
    [interceptBack, isBehindLock]
  );
}
