import { createContext, type ReactElement } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { ChoiceOptions } from '../components/ui/ChoiceSheet';
import type { ConfirmOptions } from '../components/ui/ConfirmDialog';
import type { DialogContent } from '../components/ui/Dialog';
import type { ToastOptions } from '../components/ui/Toast';

export interface DialogApi {
  /** Shows an overlay above any open ones. Resolves to the argument of `closeDialog`. */
  openDialog<Result>(
    renderDialog: (closeDialog: (result: Result | null) => void) => ReactElement
  ): Promise<Result | null>;
  requestConfirmation(options: ConfirmOptions): Promise<boolean>;
  /** Resolves to null when the user dismisses the sheet. */
  requestChoice<Value extends string | number>(
    options: ChoiceOptions<Value>
  ): Promise<Value | null>;
  showMessage(content: DialogContent): Promise<void>;
  showToast(options: ToastOptions): void;
  dismissErrorToast(): void;
  /** Resolves every open dialog to null and removes the toast. */
  closeAllOverlays(): void;
}

export const DialogContext = createContext<DialogApi | null>(null);

export function useDialogs(): DialogApi {
  return useRequiredContext(DialogContext, 'DialogContext');
}
