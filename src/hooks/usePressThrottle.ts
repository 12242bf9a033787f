import { useRef } from 'react';

import { useServices } from './useServices';

const THROTTLE_INTERVAL_MS = 500;

/** For a list whose pressed item disappears: the second tap of a double tap would hit the next one. */
export function usePressThrottle(): (handlePress: () => void) => void {
  const { getMonotonicTime } = useServices();
  const lastPressTimeRef = useRef(-Infinity);
  return (handlePress) => {
    const now = getMonotonicTime();
    if (now - lastPressTimeRef.current < THROTTLE_INTERVAL_MS) return;
    lastPressTimeRef.current = now;
    handlePress();
  };
}
