import { useField } from 'formik';
import type { ReactElement } from 'react';

import { isNonzero, type DecimalString } from '../../engine/money';
import type { HourlyPay } from '../../forms/shiftPayForm';
import { formatRate } from '../../lib/numberFormat';
import { Notice } from '../ui/Notice';

export function DifferentialSuggestion({
  differential,
}: {
  differential: DecimalString;
}): ReactElement | null {
  const [{ value: hourlyPay }, , { setValue }] = useField<HourlyPay>('hourlyPay');
  const isMissing = isNonzero(differential) && !isNonzero(hourlyPay.differentialPerHour);
  if (!isMissing || hourlyPay.payType === 'paidLeave') return null;
  return (
    <Notice
      icon="cash-plus"
      action={{
        label: 'Add it',
        onPress: () => setValue({ ...hourlyPay, differentialPerHour: differential }),
      }}
    >
      Shifts like this had a {formatRate(differential)} differential.
    </Notice>
  );
}
