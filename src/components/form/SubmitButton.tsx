import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';

import { Button } from '../ui/Button';

interface SubmitButtonProps {
  label: string;
  formik: Pick<FormikProps<unknown>, 'isSubmitting' | 'submitForm'>;
}

export function SubmitButton({ label, formik }: SubmitButtonProps): ReactElement {
  return <Button label={label} isDisabled={formik.isSubmitting} onPress={formik.submitForm} />;
}
