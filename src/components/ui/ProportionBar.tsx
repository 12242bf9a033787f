import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';

interface ProportionBarProps {
  segments: readonly { value: number; color: string; opacity?: number }[];
}

/** Decorative: the adjacent text states the same values. */
export function ProportionBar({ segments }: ProportionBarProps): ReactElement {
  const styles = useStyles();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const largestValue = Math.max(...visibleSegments.map(({ value }) => value));
  return (
    <View aria-hidden style={[styles.bar, visibleSegments.length === 0 && styles.emptyBar]}>
      {visibleSegments.map(({ value, color, opacity }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { flexGrow: value / largestValue, backgroundColor: color, opacity },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.border },
  segment: { minWidth: 2 },
}));
