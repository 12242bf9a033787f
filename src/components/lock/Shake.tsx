import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

const OFFSETS = [-12, 12, -8, 8, -4, 0];
const STEP_DURATION_MS = 50;

interface ShakeProps {
  /** Each increase plays one shake, unless Reduce Motion is on. */
  shakeCount: number;
  children: ReactNode;
}

export function Shake({ shakeCount, children }: ShakeProps): ReactElement {
  const [translateX] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (shakeCount === 0) return;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) return;
      const steps = OFFSETS.map((toValue) =>
        Animated.timing(translateX, { toValue, duration: STEP_DURATION_MS, useNativeDriver: true })
      );
      Animated.sequence(steps).start();
    });
  }, [shakeCount, translateX]);
  return <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>;
}
