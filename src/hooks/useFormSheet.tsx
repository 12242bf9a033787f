import type { FormikValues } from 'formik';

import { useDialogs } from './useDialogs';
import { FormSheet, type FormSheetOptions } from '../components/form/FormSheet';

type OpenFormSheet = <Model, Values extends FormikValues>(
  options: FormSheetOptions<Model, Values>
) => Promise<Model | null>;

/** Returns a function that edits a model in a sheet. It resolves to null when the user cancels. */
export function useFormSheet(): OpenFormSheet {
  const { openDialog } = useDialogs();
  return (options) => openDialog((closeDialog) => <FormSheet {...options} onClose={closeDialog} />);
}
