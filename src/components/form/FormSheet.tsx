import { FormikProvider, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { DISCARD_CONFIRMATION } from './discardConfirmation';
import type { FormDefinition } from '../../forms/formDefinition';
import { useDialogs } from '../../hooks/useDialogs';
import { useModelForm } from '../../hooks/useModelForm';
import { useRegisterChangedForm } from '../../hooks/useUnfinishedTasks';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

export interface FormSheetOptions<Model, Values> {
  title: string;
  form: FormDefinition<Model, Values>;
  model: NoInfer<Model>;
  /** Rendered inside the sheet's Formik context. */
  fields: ReactNode;
  /** Stores the model before the sheet closes. Resolving to false keeps the sheet open. */
  saveModel?: (model: Model) => Promise<boolean>;
}

interface FormSheetProps<Model, Values> extends FormSheetOptions<Model, Values> {
  onClose: (model: Model | null) => void;
}

export function FormSheet<Model, Values extends FormikValues>({
  title,
  form,
  model,
  fields,
  saveModel,
  onClose,
}: FormSheetProps<Model, Values>): ReactElement {
  const { requestConfirmation } = useDialogs();
  const formik = useModelForm(form, model, async (editedModel) => {
    if (!saveModel || (await saveModel(editedModel))) onClose(editedModel);
  });
  useRegisterChangedForm(formik.dirty);

  async function dismissSheet(): Promise<void> {
    if (!formik.dirty || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose(null);
  }

  const footer = (
    <Button
      label={saveModel ? 'Save' : 'Done'}
      isDisabled={formik.isSubmitting}
      onPress={formik.submitForm}
    />
  );
  return (
    <Sheet title={title} footer={footer} onDismiss={dismissSheet}>
      <FormikProvider value={formik}>{fields}</FormikProvider>
    </Sheet>
  );
}
