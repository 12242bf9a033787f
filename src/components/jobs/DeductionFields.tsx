import type { ReactElement } from 'react';

import { FormTextField } from '../form/FormTextField';
import { AppText } from '../ui/AppText';
import { Columns } from '../ui/Columns';
import { Field } from '../ui/Field';

export function DeductionFields(): ReactElement {
  return (
    <>
      <AppText variant="secondary">
        Enter what comes out of each paycheck, as your pay stub shows it.
      </AppText>
      <Columns>
        <FormTextField
          name="healthPerPeriod"
          label="Health insurance"
          unit="dollars"
          hint="Also dental, FSA, HSA"
        />
        <FormTextField
          name="retirementPercent"
          label="Retirement"
          unit="percent"
          hint="Pre-tax 401(k), 403(b)"
        />
      </Columns>
      <FormTextField
        name="preTaxPerPeriod"
        label="Pre-tax deduction"
        unit="dollars"
        hint="Any other amount taken out before income tax."
      />
      <Field hint="Such as union dues, a Roth 401(k) or a garnishment.">
        <Columns>
          <FormTextField name="afterTaxPerPeriod" label="After-tax amount" unit="dollars" />
          <FormTextField name="afterTaxPercent" label="After-tax percent" unit="percent" />
        </Columns>
      </Field>
    </>
  );
}
