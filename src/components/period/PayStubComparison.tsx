import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PayPeriod } from '../../engine/payPeriod';
import type { PayStubCheck } from '../../engine/reports/payStubCheck';
import { formatHours, formatMoney } from '../../lib/numberFormat';
import { AppText } from '../ui/AppText';

interface PayStubComparisonProps {
  period: PayPeriod;
  check: PayStubCheck;
}

/** Has a row for each figure that was entered from the stub. */
export function PayStubComparison({
  period,
  check: { totals },
}: PayStubComparisonProps): ReactElement {
  const rows = [
    {
      label: 'Hours',
      estimate: formatHours(period.earnings.paidMinutes),
      stub: totals.paidMinutes !== null && formatHours(totals.paidMinutes),
    },
    {
      label: 'Gross',
      estimate: formatMoney(period.gross),
      stub: totals.gross && formatMoney(totals.gross),
    },
    { label: 'Net', estimate: formatMoney(period.net), stub: formatMoney(totals.net) },
  ].filter(({ stub }) => stub);
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <AppText variant="label" align="right" isScaleLimited style={styles.value}>
          Estimate
        </AppText>
        <AppText variant="label" align="right" isScaleLimited style={styles.value}>
          Pay stub
        </AppText>
      </View>
      {rows.map(({ label, estimate, stub }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: estimate ${estimate}, pay stub ${stub}`}
          style={styles.row}
        >
          <AppText variant="secondary" isScaleLimited style={styles.label}>
            {label}
          </AppText>
          <AppText
            variant="compact"
            color="textSecondary"
            align="right"
            isTabular
            isScaleLimited
            style={styles.value}
          >
            {estimate}
          </AppText>
          <AppText
            variant="compact"
            weight="bold"
            align="right"
            isTabular
            isScaleLimited
            style={styles.value}
          >
            {stub}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flex: 1 },
  value: { width: '38%' },
});
