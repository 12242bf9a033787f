import { FormikProvider, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { SubmitButton } from './SubmitButton';
import type { FormDefinition } from '../../forms/formDefinition';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useModelForm } from '../../hooks/useModelForm';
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
  const formik = useModelForm(form, model, async (editedModel) => {
    if (!saveModel || (await saveModel(editedModel))) onClose(editedModel);
  });
  const confirmLeaving = useDiscardConfirmation(formik.dirty);

  const footer = <SubmitButton label={saveModel ? 'Save' : 'Done'} formik={formik} />;
  return (
    <Sheet title={title} footer={footer} onDismiss={() => confirmLeaving(() => onClose(null))}>
      <FormikProvider value={formik}>{fields}</FormikProvider>
    </Sheet>
  );
}
