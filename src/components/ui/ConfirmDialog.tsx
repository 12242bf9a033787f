import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Columns } from './Columns';
import { Dialog, type DialogContent } from './Dialog';

export interface ConfirmOptions extends DialogContent {
  confirmLabel: string;
  cancelLabel?: string;
  children?: ReactNode;
}

interface ConfirmDialogProps extends ConfirmOptions {
  isConfirmDisabled?: boolean;
  onClose: (isConfirmed: boolean) => void;
}

/** The `error` tone marks the action as destructive. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirmDisabled,
  onClose,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const variant = dialogProps.tone === 'error' ? 'destructive' : 'primary';
  const buttons = (
    <Columns>
      <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
      <Button
        label={confirmLabel}
        variant={variant}
        isDisabled={isConfirmDisabled}
        onPress={() => onClose(true)}
      />
    </Columns>
  );
  return <Dialog {...dialogProps} buttons={buttons} onDismiss={() => onClose(false)} />;
}
