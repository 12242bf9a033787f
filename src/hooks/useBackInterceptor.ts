import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Handles the system Back action, instead of the navigator, while `isEnabled`. */
export function useBackInterceptor(onBack: () => void, isEnabled = true): void {
  const { interceptBack } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? interceptBack(() => handleBack()) : undefined),
    [interceptBack, isEnabled]
  );
}
