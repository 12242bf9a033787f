import { useFormik, type FormikProps, type FormikValues } from 'formik';
import { useState } from 'react';

import { getChangedFields } from '../engine/collections';
import type { FormDefinition } from '../forms/formDefinition';

/** Edits `initialModel` through `form`. `onSubmit` receives the parsed model once it is valid. */
export function useModelForm<Model, Values extends FormikValues>(
  form: FormDefinition<Model, Values>,
  initialModel: NoInfer<Model>,
  onSubmit: (model: Model, values: Values) => Promise<void>
): FormikProps<Values> {
  const [initialValues] = useState(() => form.createValues(initialModel));
  return useFormik<Values>({
    initialValues,
    validationSchema: form.schema,
    validateOnMount: true,
    onSubmit: (values) => onSubmit(form.readValues(values), values),
  });
}

/** Replaces the form's initial values after the stored record changed, keeping unsaved edits. */
export async function replaceInitialValues<Values extends FormikValues>(
  formik: FormikProps<Values>,
  initialValues: Values
): Promise<void> {
  const unsavedEdits = getChangedFields(formik.initialValues, formik.values);
  formik.resetForm({ values: initialValues });
  await formik.setValues({ ...initialValues, ...unsavedEdits });
}
