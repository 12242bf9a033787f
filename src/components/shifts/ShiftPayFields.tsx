import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { EARNINGS_TYPE_LABELS } from '../../constants/labels';
import { PAY_TYPES, type PayType } from '../../engine/records';
import type { ShiftPayValues } from '../../forms/shiftPayForm';
import { FormTextField } from '../form/FormTextField';
import { Columns } from '../ui/Columns';
import { RadioGroup } from '../ui/RadioGroup';

const PAY_TYPE_DESCRIPTIONS: Record<PayType, string> = {
  regular: 'Counts toward overtime',
  premium: 'You worked a holiday at a higher rate',
  paidLeave: 'Vacation, sick time or a holiday off',
};

const PAY_TYPE_OPTIONS = PAY_TYPES.map((payType) => ({
  value: payType,
  label: EARNINGS_TYPE_LABELS[payType],
  description: PAY_TYPE_DESCRIPTIONS[payType],
}));

export function ShiftPayFields(): ReactElement {
  const { values, setFieldValue } = useFormikContext<ShiftPayValues>();
  return (
    <>
      <RadioGroup
        label="Type of pay"
        options={PAY_TYPE_OPTIONS}
        value={values.payType}
        onChange={(payType) => setFieldValue('payType', payType)}
      />
      {values.payType === 'premium' && (
        <FormTextField name="premiumMultiplier" label="Holiday multiplier" unit="multiplier" />
      )}
      <Columns>
        <FormTextField
          name="hourlyRateOverride"
          label="Another hourly rate"
          unit="dollars"
          placeholder="Usual rate"
          hint="For this shift only"
        />
        <FormTextField
          name="differentialPerHour"
          label="Differential"
          unit="dollars"
          hint="Extra for each hour"
        />
      </Columns>
      <FormTextField
        name="bonus"
        label="Bonus"
        unit="dollars"
        hint="One amount for the whole shift"
      />
    </>
  );
}
