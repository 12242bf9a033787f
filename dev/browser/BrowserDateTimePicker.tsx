import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useRef, type ReactElement } from 'react';

import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import { FONT_FAMILIES, RADII } from '../../src/constants/theme';
import { useTheme } from '../../src/hooks/useTheme';
import type { DateTimePickerProps } from '../../src/services/types';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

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
  const pattern = INPUT_PATTERNS[mode];

  function confirmValue(): void {
    if (inputRef.current?.reportValidity())
      onClose(parse(inputRef.current.value, pattern, initialValue));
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
        defaultValue={format(initialValue, pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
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
