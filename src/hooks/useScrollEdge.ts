import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewStyle } from 'react-native';

import { useTheme } from './useTheme';

interface ScrollEdgeProps {
  style: ViewStyle;
  scrollEventThrottle: number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Returns scroll view props that draw a line along the top edge once content is under it. */
export function useScrollEdge(): ScrollEdgeProps {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    style: { borderTopWidth: 1, borderTopColor: isScrolled ? colors.border : 'transparent' },
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}
