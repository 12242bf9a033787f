import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Handles the system Back action, instead of the navigator, while the component is mounted. */
export function useBackInterceptor(onBack: () => void): void {
  const { interceptBack } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => interceptBack(() => handleBack()), [interceptBack]);
}
