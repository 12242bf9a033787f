import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ShiftImpact } from '../../engine/logging/shiftImpact';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { formatHours, formatMoney } from '../../lib/numberFormat';
import { AppText } from '../ui/AppText';
import { Emphasis } from '../ui/Emphasis';
import { layoutStyles } from '../ui/layoutStyles';

interface ShiftImpactSummaryProps {
  paidMinutes: number;
  impact: ShiftImpact;
  /** True when `impact` is that of the first of several shifts. */
  isRepeating: boolean;
}

export function ShiftImpactSummary({
  paidMinutes,
  impact,
  isRepeating,
}: ShiftImpactSummaryProps): ReactElement | null {
  const isNarrow = useIsNarrowLayout();
  // With little room, the focused field needs the space above the keyboard.
  if (useIsKeyboardVisible() && isNarrow) return null;
  const amount = formatMoney(impact.net.abs());
  return (
    <View accessible style={layoutStyles.row}>
      <AppText variant="heading">
        {formatHours(paidMinutes)}{' '}
        <AppText variant="secondary">{isRepeating ? 'each' : 'paid'}</AppText>
      </AppText>
      <View style={layoutStyles.fill}>
        {impact.net.isNegative() ? (
          <AppText variant="secondary" align="right">
            Tax on cash tips takes an estimated <Emphasis color="warning">{amount}</Emphasis> off
            your paycheck
          </AppText>
        ) : (
          <AppText variant="secondary" align="right">
            {isNarrow ? 'Adds est.' : 'Adds an estimated'}{' '}
            <Emphasis color="success">{amount}</Emphasis> take‑home
          </AppText>
        )}
        {impact.overtimeMinutes > 0 && (
          <AppText variant="label" color="warning" align="right">
            Brings {formatHours(impact.overtimeMinutes)} of overtime
          </AppText>
        )}
      </View>
    </View>
  );
}
