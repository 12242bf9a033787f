import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EstimateTotals } from '../../engine/reports/periodEstimates';
import { formatHours, formatMoney } from '../../lib/numberFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StatStrip } from '../ui/StatStrip';

export function CombinedTotalsCard({ totals }: { totals: EstimateTotals }): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="label" align="center">
        All jobs, current periods · estimate
      </AppText>
      <StatStrip
        stats={[
          { label: 'Worked', value: formatHours(totals.workedMinutes) },
          { label: 'Gross', value: formatMoney(totals.gross) },
          { label: 'Take-home', value: formatMoney(totals.net) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: 6, paddingVertical: 10 },
});
