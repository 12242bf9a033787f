import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../hooks/useTheme';

interface StatCardProps {
  title?: string;
  stats: readonly { label: string; value: string }[];
}

export function StatCard({ title, stats }: StatCardProps): ReactElement {
  const styles = useStyles();
  const variant = useIsNarrowLayout() ? 'secondary' : 'title';
  return (
    <Card style={styles.card}>
      {title && (
        <AppText variant="label" align="center">
          {title}
        </AppText>
      )}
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
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, paddingHorizontal: 6, paddingVertical: 10 },
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  stat: { flexGrow: 1, minWidth: '22%', alignItems: 'center', paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
