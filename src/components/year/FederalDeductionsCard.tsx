import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { YearSummary } from '../../engine/reports/yearSummary';
import {
  FEDERAL_DEDUCTION_YEARS,
  type FederalDeductionLimits,
} from '../../engine/tax/federalDeductions';
import { formatMoney, formatWholeDollars } from '../../lib/numberFormat';
import { AmountRow } from '../ui/AmountRow';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { layoutStyles } from '../ui/layoutStyles';

interface FederalDeductionsCardProps {
  summary: YearSummary;
  limits: FederalDeductionLimits;
}

export function FederalDeductionsCard({
  summary,
  limits,
}: FederalDeductionsCardProps): ReactElement {
  return (
    <ListCard>
      <AmountRow label="Qualified overtime" amount={formatMoney(summary.qualifiedOvertime)} />
      <AmountRow label="Reported tips" amount={formatMoney(summary.reportedTips)} />
      <View style={layoutStyles.listRow}>
        <AppText variant="caption" style={layoutStyles.fill}>
          For {FEDERAL_DEDUCTION_YEARS.first} to {FEDERAL_DEDUCTION_YEARS.last}, you may be able to
          deduct up to {formatWholeDollars(limits.overtimeCap)} of qualified overtime and{' '}
          {formatWholeDollars(limits.tipsCap)} of tips on your federal return. Only the extra half
          of time and a half, past 40 hours a week, qualifies. Both shrink above{' '}
          {formatWholeDollars(limits.phaseOutIncome)} of income, and neither changes your paycheck.
          File with the amounts on your W-2.
        </AppText>
      </View>
    </ListCard>
  );
}
