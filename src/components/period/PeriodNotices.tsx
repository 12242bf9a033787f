import type { ReactElement } from 'react';

import { getYear } from '../../engine/dates';
import { sumUncoveredAmounts } from '../../engine/deductions';
import type { PayPeriod } from '../../engine/paycheck';
import { formatMoney } from '../../lib/numberFormat';
import { describeProvisionalTable, describeSubstitutedYear } from '../../lib/taxTableFormat';
import { NoStateNotice } from '../taxes/NoStateNotice';
import { Notice } from '../ui/Notice';

interface PeriodNoticesProps {
  period: PayPeriod;
  onEditTaxProfile: () => void;
}

export function PeriodNotices({ period, onEditTaxProfile }: PeriodNoticesProps): ReactElement {
  const { taxTable, stateTable, state, local } = period.withholding;
  const uncoveredAmount = sumUncoveredAmounts(period.deductionLines);
  const yearText = describeSubstitutedYear(getYear(period.payday), taxTable.year);
  const provisionalText =
    stateTable && state.method === 'formula' && describeProvisionalTable(stateTable, taxTable.year);
  return (
    <>
      {!uncoveredAmount.isZero() && (
        <Notice icon="alert-outline" tone="warning">
          This paycheck is too small to cover {formatMoney(uncoveredAmount)} of taxes and
          deductions. It may come out of a later paycheck, or be due at tax time.
        </Notice>
      )}
      {state.method === 'noStateSelected' && <NoStateNotice onPress={onEditTaxProfile} />}
      {local.method === 'noCountySelected' && (
        <Notice
          icon="map-marker-outline"
          tone="warning"
          action={{ label: 'Choose your county', onPress: onEditTaxProfile }}
        >
          County tax isn’t included.
        </Notice>
      )}
      {yearText && <Notice>{yearText}</Notice>}
      {provisionalText && <Notice>{provisionalText}</Notice>}
    </>
  );
}
