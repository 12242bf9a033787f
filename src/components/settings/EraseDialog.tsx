import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { TextField } from '../ui/TextField';

const CONFIRMATION_WORD = 'ERASE';

export function EraseDialog({
  onClose,
}: {
  onClose: (isConfirmed: boolean) => void;
}): ReactElement {
  const [text, setText] = useState('');
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      tone="error"
      title="Erase all data?"
      message="Every job, shift, pay stub and setting is deleted from this phone, along with the app lock. Only a backup file can bring them back."
      confirmLabel="Erase"
      isConfirmDisabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
      onClose={onClose}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
    </ConfirmDialog>
  );
}
