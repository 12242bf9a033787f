import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from './types';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { useTheme } from '../hooks/useTheme';

/** Hermes caches the time zone at startup, so after travel it can differ from the native picker's. */
const TIME_ZONE_NAMES = { date: undefined, time: 'UTC' };

function AndroidPickerDialog({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onClose,
}: DateTimePickerProps): ReactElement {
  // The library reopens its dialog with `value` whenever a callback changes identity.
  const confirmValue = useCallback((_event: unknown, value: Date) => onClose(value), [onClose]);
  const cancelPicker = useCallback(() => onClose(null), [onClose]);

  // A native dialog draws above the Lock screen, so it closes on a return to the foreground.
  // Android can refuse to dismiss it earlier, once the activity has saved its state.
  useAppStateListener((appState) => {
    if (appState === 'active') cancelPicker();
  });

  return (
    <NativeDateTimePicker
      mode={mode}
      timeZoneName={TIME_ZONE_NAMES[mode]}
      value={initialValue}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={confirmValue}
      onDismiss={cancelPicker}
      onError={cancelPicker}
    />
  );
}

function IosPickerSheet({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onClose,
}: DateTimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet
      title={title}
      onDismiss={() => onClose(null)}
      footer={<Button label="Done" onPress={() => onClose(value)} />}
    >
      <NativeDateTimePicker
        mode={mode}
        timeZoneName={TIME_ZONE_NAMES[mode]}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, pickedValue) => setValue(pickedValue)}
        themeVariant={scheme}
        accentColor={colors.primary}
        style={styles.iosPicker}
      />
    </Sheet>
  );
}

export const DeviceDateTimePicker =
  Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;

const styles = StyleSheet.create({
  iosPicker: { alignSelf: 'center' },
});
