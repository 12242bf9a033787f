import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';

import type { ShiftFormValues } from '../../forms/shiftForm';
import { FormTextField } from '../form/FormTextField';
import { Columns } from '../ui/Columns';

interface ShiftTipFieldsProps {
  isTippedJob: boolean;
  hasAutoFocus: boolean;
}

/** Shown for a tipped job, and for any shift once it has tips, so that no amount is hidden. */
export function ShiftTipFields({
  isTippedJob,
  hasAutoFocus,
}: ShiftTipFieldsProps): ReactElement | null {
  const { values } = useFormikContext<ShiftFormValues>();
  const [hasHeldTips, setHasHeldTips] = useState(false);
  if (!hasHeldTips && (values.paycheckTips !== '' || values.cashTips !== '')) setHasHeldTips(true);
  if (!isTippedJob && !hasHeldTips) return null;
  return (
    <Columns>
      <FormTextField
        name="paycheckTips"
        label="Tips on paycheck"
        unit="dollars"
        hint="Paid on payday"
        autoFocus={hasAutoFocus}
        showsErrorImmediately
      />
      <FormTextField
        name="cashTips"
        label="Cash tips"
        unit="dollars"
        hint="Kept and reported"
        showsErrorImmediately
      />
    </Columns>
  );
}
