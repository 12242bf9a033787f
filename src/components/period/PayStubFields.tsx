import type { ReactElement } from 'react';

import { FormTextField } from '../form/FormTextField';
import { Columns } from '../ui/Columns';
import { Field } from '../ui/Field';

export function PayStubFields(): ReactElement {
  return (
    <>
      <FormTextField
        name="net"
        label="Net pay"
        unit="dollars"
        hint="The amount you were really paid."
      />
      <Field hint="These two help find the cause of a difference. Count every paid hour, overtime and leave too.">
        <Columns>
          <FormTextField name="gross" label="Gross pay" unit="dollars" placeholder="Optional" />
          <FormTextField
            name="hours"
            label="Total hours"
            unit="hours"
            suffix="h"
            placeholder="Optional"
          />
        </Columns>
      </Field>
    </>
  );
}
