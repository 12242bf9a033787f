import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from './types';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { useTheme } from '../hooks/useTheme';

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

  // A native dialog draws above the Lock screen, so it must not survive the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') cancelPicker();
    });
    return () => subscription.remove();
  }, [cancelPicker]);

  return (
    <NativeDateTimePicker
      mode={mode}
      value={initialValue}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={confirmValue}
      onDismiss={cancelPicker}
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
