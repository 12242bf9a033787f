import type { ReactElement } from 'react';

import { sumUncoveredAmounts } from '../../engine/deductions';
import type { PayPeriod } from '../../engine/payPeriod';
import { formatMoney } from '../../lib/numberFormat';
import { Notice } from '../ui/Notice';

export function UncoveredAmountNotice({ period }: { period: PayPeriod }): ReactElement | null {
  const uncoveredAmount = sumUncoveredAmounts(period.deductionLines);
  if (uncoveredAmount.isZero()) return null;
  return (
    <Notice icon="alert-outline" tone="warning">
      This paycheck is too small to cover {formatMoney(uncoveredAmount)} of taxes and deductions. It
      may come out of a later paycheck, or be due at tax time.
    </Notice>
  );
}
