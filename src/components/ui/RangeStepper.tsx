import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface RangeStepperProps {
  unit: 'period' | 'month' | 'year';
  title: string;
  subtitle?: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function RangeStepper({
  unit,
  title,
  subtitle,
  hasPrevious = true,
  hasNext = true,
  onStep,
}: RangeStepperProps): ReactElement {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View accessible style={layoutStyles.fill}>
        <AppText weight="bold" align="center">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" align="center">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 2 },
});
