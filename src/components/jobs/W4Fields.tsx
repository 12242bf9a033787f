import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';

import { calculateDependentCredit } from '../../engine/tax/federal';
import type { TaxTable } from '../../engine/tax/types';
import { formatInput } from '../../forms/fields';
import type { W4Values } from '../../forms/jobTermForms';
import { formatWholeDollars } from '../../lib/numberFormat';
import { FormCheckbox } from '../form/FormCheckbox';
import { FormTextField } from '../form/FormTextField';
import { AppText } from '../ui/AppText';
import { Columns } from '../ui/Columns';
import { Notice } from '../ui/Notice';
import { StepperField } from '../ui/StepperField';

const MAX_DEPENDENT_COUNT = 20;

interface DependentCounts {
  childCount: number;
  otherCount: number;
}

export function W4Fields({ taxTable }: { taxTable: TaxTable }): ReactElement {
  const { values, isValid, setFieldValue } = useFormikContext<W4Values>();
  const [counts, setCounts] = useState<DependentCounts | null>(null);
  const { childCredit, otherDependentCredit } = taxTable.federal;

  function changeCounts(changedCounts: DependentCounts): void {
    setCounts(changedCounts);
    const credit = calculateDependentCredit(
      taxTable,
      changedCounts.childCount,
      changedCounts.otherCount
    );
    void setFieldValue('w4DependentCredit', formatInput(credit.toFixed(), 'dollars'));
  }

  const exemptCheckbox = (
    <FormCheckbox
      name="w4Exempt"
      label="I claimed exempt"
      description="No federal income tax is withheld."
    />
  );
  // Invalid fields stay visible, or their errors would block the sheet without a message.
  if (values.w4Exempt && isValid) return exemptCheckbox;

  return (
    <>
      <AppText variant="secondary">
        Copy the W-4 you gave this employer. Leave blank what you left blank there.
      </AppText>
      <FormCheckbox
        name="w4MultipleJobs"
        label="Step 2 box is checked"
        description="For two jobs, or a spouse who works."
      />
      <FormTextField name="w4DependentCredit" label="Step 3: dependents total" unit="dollars" />
      {counts ? (
        <Columns>
          <StepperField
            label="Children under 17"
            hint={`${formatWholeDollars(childCredit)} each`}
            value={counts.childCount}
            max={MAX_DEPENDENT_COUNT}
            onChange={(childCount) => changeCounts({ ...counts, childCount })}
          />
          <StepperField
            label="Other dependents"
            hint={`${formatWholeDollars(otherDependentCredit)} each`}
            value={counts.otherCount}
            max={MAX_DEPENDENT_COUNT}
            onChange={(otherCount) => changeCounts({ ...counts, otherCount })}
          />
        </Columns>
      ) : (
        <Notice
          icon="account-multiple-outline"
          action={{
            label: 'Count dependents',
            onPress: () => setCounts({ childCount: 0, otherCount: 0 }),
          }}
        >
          Don’t know the total?
        </Notice>
      )}
      <Columns>
        <FormTextField
          name="w4OtherIncome"
          label="4(a): other income"
          unit="dollars"
          hint="For the year"
        />
        <FormTextField
          name="w4Deductions"
          label="4(b): deductions"
          unit="dollars"
          hint="For the year"
        />
      </Columns>
      <FormTextField
        name="w4ExtraPerPeriod"
        label="4(c): extra withholding"
        unit="dollars"
        placeholder="Same as tax profile"
        hint="For each paycheck"
      />
      {exemptCheckbox}
    </>
  );
}
