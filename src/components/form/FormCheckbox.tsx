import { useField } from 'formik';
import type { ReactElement } from 'react';

import { CheckboxRow } from '../ui/CheckboxRow';

interface FormCheckboxProps {
  name: string;
  label: string;
  description: string;
}

export function FormCheckbox({ name, ...text }: FormCheckboxProps): ReactElement {
  const [{ value }, , { setValue }] = useField<boolean>(name);
  return (
    <CheckboxRow {...text} isChecked={value} onChange={(isChecked) => void setValue(isChecked)} />
  );
}
