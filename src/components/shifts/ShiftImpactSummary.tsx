import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ShiftImpact } from '../../engine/logging/shiftImpact';
import { formatHours, formatMoney } from '../../lib/numberFormat';
import { AppText } from '../ui/AppText';
import { Emphasis } from '../ui/Emphasis';
import { layoutStyles } from '../ui/layoutStyles';

interface ShiftImpactSummaryProps {
  paidMinutes: number;
  impact: ShiftImpact;
  /** The number of shifts that Save writes. `impact` describes one of them. */
  shiftCount: number;
}

export function ShiftImpactSummary({
  paidMinutes,
  impact,
  shiftCount,
}: ShiftImpactSummaryProps): ReactElement {
  return (
    <View accessible style={layoutStyles.row}>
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
