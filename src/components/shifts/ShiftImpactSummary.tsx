import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShiftImpact } from '../../engine/logging/shiftImpact';
import { formatHours, formatMoney } from '../../lib/numberFormat';
import { AppText } from '../ui/AppText';
import { Emphasis } from '../ui/Emphasis';
import { layoutStyles } from '../ui/layoutStyles';

interface ShiftImpactSummaryProps {
  paidMinutes: number;
  /** Null while the form is invalid. */
  impact: ShiftImpact | null;
  /** The number of shifts that Save writes. `impact` describes one of them. */
  shiftCount: number;
}

export function ShiftImpactSummary({
  paidMinutes,
  impact,
  shiftCount,
}: ShiftImpactSummaryProps): ReactElement {
  if (!impact || shiftCount === 0) {
    return (
      <View style={[layoutStyles.row, styles.summary]}>
        <AppText variant="secondary" style={layoutStyles.fill}>
          {impact
            ? 'This repeat adds no new shifts. Change its days or end date.'
            : 'Fix what’s marked in red to save.'}
        </AppText>
      </View>
    );
  }
  return (
    <View accessible style={[layoutStyles.row, styles.summary]}>
      <AppText variant="heading">
        {formatHours(paidMinutes)} <AppText variant="secondary">paid</AppText>
      </AppText>
      <View style={layoutStyles.fill}>
        <AppText variant="secondary" align="right">
          {shiftCount > 1 ? 'One adds' : 'Adds'} an estimated{' '}
          <Emphasis color="success">{formatMoney(impact.takeHome)}</Emphasis> take‑home
        </AppText>
        {impact.overtimeMinutes > 0 && (
          <AppText variant="label" color="warning" align="right">
            Brings {formatHours(impact.overtimeMinutes)} of overtime
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 28 },
});
