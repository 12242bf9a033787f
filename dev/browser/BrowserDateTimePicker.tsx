import { useRef, type ReactElement } from 'react';

import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import { FONT_FAMILIES, RADII } from '../../src/constants/theme';
import { getLocalDate } from '../../src/engine/localTime';
import { useTheme } from '../../src/hooks/useTheme';
import type { DateTimePickerProps } from '../../src/services/types';

function formatInputValue(mode: DateTimePickerProps['mode'], value: Date): string {
  return mode === 'date' ? getLocalDate(value.getTime()) : value.toISOString().slice(11, 16);
}

export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onClose,
}: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    if (!inputRef.current?.reportValidity()) return;
    const text = inputRef.current.value;
    onClose(new Date(mode === 'date' ? `${text}T12:00` : `1970-01-01T${text}Z`));
  }

  return (
    <Sheet
      title={title}
      onDismiss={() => onClose(null)}
      footer={<Button label="Done" onPress={confirmValue} />}
    >
      <input
        ref={inputRef}
        type={mode}
        required
        aria-label={title}
        defaultValue={formatInputValue(mode, initialValue)}
        min={minimumDate && formatInputValue(mode, minimumDate)}
        max={maximumDate && formatInputValue(mode, maximumDate)}
        onKeyDown={(event) => event.key === 'Enter' && confirmValue()}
        style={{
          padding: 16,
          border: `1px solid ${colors.border}`,
          borderRadius: RADII.control,
          background: colors.inputBackground,
          color: colors.text,
          colorScheme: scheme,
          font: `24px ${FONT_FAMILIES.semibold}`,
        }}
      />
    </Sheet>
  );
}
