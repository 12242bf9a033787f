import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinDots } from './PinDots';
import { PinPad } from './PinPad';
import { Shake } from './Shake';
import { SECRET_LENGTHS } from '../../constants/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useServices } from '../../hooks/useServices';
import { formatTimer } from '../../lib/numberFormat';
import type { SecretType } from '../../storage/appData';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Introduction } from '../ui/Introduction';
import { layoutStyles } from '../ui/layoutStyles';
import { TextField } from '../ui/TextField';

export interface SecretPrompt {
  title: string;
  message: string;
  submitLabel: string;
}

interface SecretEntryProps extends SecretPrompt {
  secretType: SecretType;
  /** Input is disabled while this is above 0. */
  lockoutSeconds?: number;
  /** Resolves to the message that rejects the secret, or to null when it is accepted. */
  onSubmit: (secret: string) => Promise<string | null>;
}

/** A PIN pad or a password field. The input is cleared after every submission. */
export function SecretEntry({
  secretType,
  title,
  message,
  submitLabel,
  lockoutSeconds = 0,
  onSubmit,
}: SecretEntryProps): ReactElement {
  const { playHaptic } = useServices();
  const [secret, setSecret] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const isPin = secretType === 'pin';
  const isLockedOut = lockoutSeconds > 0;
  const canSubmit = !isLockedOut && secret.length >= (isPin ? SECRET_LENGTHS.pin.min : 1);
  // Otherwise anyone could submit a secret that was typed before the app was left.
  useAppStateListener((appState) => appState === 'background' && setSecret(''));
  useAnnouncement(title);
  useAnnouncement(isLockedOut ? 'Too many tries. Wait, then try again.' : (error ?? undefined));

  async function submitSecret(): Promise<void> {
    if (!canSubmit) return;
    setSecret('');
    setError(null);
    const rejectionMessage = await onSubmit(secret);
    if (rejectionMessage === null) return;
    setError(rejectionMessage);
    setRejectionCount((count) => count + 1);
    playHaptic('error');
  }

  return (
    <View style={layoutStyles.column}>
      <Introduction hasLogo title={title} message={message} />
      <Shake shakeCount={rejectionCount}>
        {isPin ? (
          <PinDots digitCount={secret.length} />
        ) : (
          <TextField
            label="Password"
            secureTextEntry={!isPasswordShown}
            trailing={
              <IconButton
                icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
                size={20}
                color="textSecondary"
                label={isPasswordShown ? 'Hide password' : 'Show password'}
                onPress={() => setIsPasswordShown(!isPasswordShown)}
              />
            }
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            editable={!isLockedOut}
            submitBehavior="submit"
            value={secret}
            onChangeText={setSecret}
            onSubmitEditing={submitSecret}
          />
        )}
      </Shake>
      <AppText
        variant="secondary"
        weight="medium"
        color="error"
        align="center"
        isTabular
        style={styles.status}
      >
        {isLockedOut ? `Too many tries. Try again in ${formatTimer(lockoutSeconds)}.` : error}
      </AppText>
      {isPin ? (
        <PinPad
          submitLabel={submitLabel}
          isDisabled={isLockedOut}
          canSubmit={canSubmit}
          onDigit={(digit) =>
            setSecret((digits) => (digits + digit).slice(0, SECRET_LENGTHS.pin.max))
          }
          onDelete={() => setSecret((digits) => digits.slice(0, -1))}
          onSubmit={submitSecret}
        />
      ) : (
        <Button label={submitLabel} isDisabled={!canSubmit} onPress={submitSecret} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves two lines, so that a message does not move the keys.
  status: { minHeight: 36 },
});
