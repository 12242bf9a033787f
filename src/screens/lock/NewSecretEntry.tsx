import { useState, type ReactElement } from 'react';

import { SecretEntry } from '../../components/lock/SecretEntry';
import { SECRET_NAMES } from '../../constants/labels';
import { SECRET_LENGTHS } from '../../constants/limits';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { SecretType } from '../../storage/appData';
import { setLock } from '../../store/thunks/lock';

interface NewSecretEntryProps {
  secretType: SecretType;
  onSaved: () => void;
}

/** Asks for a new secret twice and then sets the lock. */
export function NewSecretEntry({ secretType, onSaved }: NewSecretEntryProps): ReactElement {
  const dispatch = useAppDispatch();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const name = SECRET_NAMES[secretType];
  const { min, max } = SECRET_LENGTHS[secretType];
  const lengthRule = `Use ${min} to ${max} ${secretType === 'pin' ? 'digits' : 'characters'}.`;

  async function acceptFirstEntry(secret: string): Promise<string | null> {
    const characterCount = [...secret].length;
    if (characterCount < min || characterCount > max) {
      return `That’s too ${characterCount < min ? 'short' : 'long'}. ${lengthRule}`;
    }
    setFirstEntry(secret);
    return null;
  }

  async function confirmSecret(secret: string): Promise<string | null> {
    if (secret !== firstEntry) {
      setFirstEntry(null);
      return `The two ${name}s didn’t match. Start again.`;
    }
    try {
      await dispatch(setLock(secretType, secret));
    } catch {
      return `The ${name} wasn’t set: secure storage refused it. Try again.`;
    }
    onSaved();
    return null;
  }

  return firstEntry === null ? (
    <SecretEntry
      secretType={secretType}
      title={`Choose a ${name}`}
      message={lengthRule}
      submitLabel="Continue"
      onSubmit={acceptFirstEntry}
    />
  ) : (
    <SecretEntry
      secretType={secretType}
      title={`Confirm your ${name}`}
      message="Enter it once more."
      submitLabel={`Set ${name}`}
      onSubmit={confirmSecret}
    />
  );
}
