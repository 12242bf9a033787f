import { createContext, useEffect, useId } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** Holds one ID for each mounted form that has unsaved changes. */
export const ChangedFormsContext = createContext<Set<string> | null>(null);

export function useChangedForms(): Set<string> {
  return useRequiredContext(ChangedFormsContext, 'ChangedFormsContext');
}

/** Keeps the calling form open through an auto-lock while `isChanged`. */
export function useRegisterChangedForm(isChanged: boolean): void {
  const changedForms = useChangedForms();
  const formId = useId();
  useEffect(() => {
    if (isChanged) changedForms.add(formId);
    return () => {
      changedForms.delete(formId);
    };
  }, [changedForms, formId, isChanged]);
}
