import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { PAGE_MARGIN } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** Fades out the content that scrolls behind the floating bar and below it. */
export function TabBarBackdrop({ bottomOffset }: { bottomOffset: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.backdrop, { bottom: -bottomOffset }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.5} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: -PAGE_MARGIN,
    right: -PAGE_MARGIN,
    pointerEvents: 'none',
  },
});
