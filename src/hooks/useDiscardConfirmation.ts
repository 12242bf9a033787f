import { useDialogs } from './useDialogs';
import { useRegisterChangedForm } from './useUnfinishedTasks';

/**
 * Protects a form's unsaved changes. The returned function calls `leaveForm` at once while
 * `isChanged` is false, and otherwise after the user agrees to discard.
 */
export function useDiscardConfirmation(
  isChanged: boolean
): (leaveForm: () => void) => Promise<void> {
  const { requestConfirmation } = useDialogs();
  useRegisterChangedForm(isChanged);
  return async (leaveForm) => {
    const canLeave =
      !isChanged ||
      (await requestConfirmation({
        icon: 'pencil-off-outline',
        tone: 'error',
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (canLeave) leaveForm();
  };
}
