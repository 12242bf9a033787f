import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FormikProps, FormikValues } from 'formik';
import { useRef } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useModelForm } from './useModelForm';
import type { FormDefinition } from '../forms/formDefinition';

interface EditorForm<Values> {
  formik: FormikProps<Values>;
  /** Closes the screen without asking. */
  closeScreen(): void;
}

/**
 * The form of a full-screen editor. The screen closes when `saveModel` resolves to true, and asks
 * before Back, a swipe or the close button discards changes.
 */
export function useEditorForm<Model, Values extends FormikValues>(
  form: FormDefinition<Model, Values>,
  initialModel: NoInfer<Model>,
  saveModel: (model: Model, values: Values) => Promise<boolean>
): EditorForm<Values> {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  function closeScreen(): void {
    if (isClosingRef.current || !navigation.isFocused()) return;
    isClosingRef.current = true;
    navigation.goBack();
  }

  const formik = useModelForm(form, initialModel, async (model, values) => {
    if (await saveModel(model, values)) closeScreen();
  });
  const confirmLeaving = useDiscardConfirmation(formik.dirty);
  usePreventRemove(formik.dirty, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else void confirmLeaving(() => navigation.dispatch(data.action));
  });

  return { formik, closeScreen };
}
