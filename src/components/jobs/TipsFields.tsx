import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import type { TipsValues } from '../../forms/jobTermForms';
import { FormCheckbox } from '../form/FormCheckbox';
import { FormTextField } from '../form/FormTextField';

export function TipsFields(): ReactElement {
  const { values } = useFormikContext<TipsValues>();
  return (
    <>
      <FormCheckbox
        name="isTipped"
        label="I get tips at this job"
        description="Each shift will ask for your tips."
      />
      {values.isTipped && (
        <FormTextField
          name="minimumWage"
          label="Minimum wage where you work"
          unit="dollars"
          hint="The full minimum wage, not the lower tipped one. Your overtime is based on it."
        />
      )}
    </>
  );
}
