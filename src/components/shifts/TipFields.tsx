import type { ReactElement } from 'react';

import { FormTextField } from '../form/FormTextField';
import { Columns } from '../ui/Columns';

export function TipFields({ hasAutoFocus }: { hasAutoFocus?: boolean }): ReactElement {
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
