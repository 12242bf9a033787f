import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SECRET_LENGTHS } from '../../constants/limits';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatCount } from '../../lib/numberFormat';

export function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const styles = useStyles();
  const dotCount = Math.max(SECRET_LENGTHS.pin.min, digitCount);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(digitCount, 'digit')} entered`}
      style={styles.row}
    >
      {Array.from({ length: dotCount }, (_value, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 16, paddingTop: 8 },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: colors.primary },
  filledDot: { backgroundColor: colors.primary },
}));
