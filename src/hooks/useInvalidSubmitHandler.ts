import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onInvalidSubmit` after each submit that failed with `fieldName` as its first error. */
export function useInvalidSubmitHandler(fieldName: string, onInvalidSubmit: () => void): void {
  const { errors, submitCount, isSubmitting } = useFormikContext();
  const handleSubmitEnd = useEffectEvent(() => {
    if (Object.keys(errors)[0] === fieldName) onInvalidSubmit();
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) handleSubmitEnd();
  }, [submitCount, isSubmitting]);
}
