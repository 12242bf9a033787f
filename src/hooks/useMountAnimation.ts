import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

/** Returns a value that runs from 0 to 1 on mount. It jumps to 1 when Reduce Motion is on. */
export function useMountAnimation(durationMs: number): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      Animated.timing(progress, {
        toValue: 1,
        duration: isMotionReduced ? 0 : durationMs,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
      }).start();
    });
    return () => progress.stopAnimation();
  }, [progress, durationMs]);
  return progress;
}
