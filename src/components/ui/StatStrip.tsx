import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../hooks/useTheme';

interface StatStripProps {
  stats: readonly { label: string; value: string }[];
}

export function StatStrip({ stats }: StatStripProps): ReactElement {
  const styles = useStyles();
  const variant = useIsNarrowLayout() ? 'secondary' : 'title';
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <AppText variant={variant} color="text" weight="extrabold">
            {value}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  stat: { flexGrow: 1, minWidth: '22%', alignItems: 'center', paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
