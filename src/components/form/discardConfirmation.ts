import type { ConfirmOptions } from '../ui/ConfirmDialog';

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  icon: 'pencil-off-outline',
  tone: 'error',
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};
