import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import type { IsoDate } from '../../engine/dates';
import { clampRepeatEndDate } from '../../forms/repeatForm';
import type { ShiftFormValues } from '../../forms/shiftForm';
import { usePickers } from '../../hooks/usePickers';
import { formatRelativeDate } from '../../lib/dateFormat';
import { Notice } from '../ui/Notice';
import { PickerField } from '../ui/PickerField';

export function ShiftDateField({ today }: { today: IsoDate }): ReactElement {
  const { values, setFieldValue, setValues } = useFormikContext<ShiftFormValues>();
  const { pickDate } = usePickers();

  async function pickShiftDate(): Promise<void> {
    const date = await pickDate('Date', values.date);
    if (!date) return;
    const repeatRule = values.repeatRule && clampRepeatEndDate(values.repeatRule, date);
    await setValues((currentValues) => ({ ...currentValues, date, repeatRule }));
  }

  return (
    <>
      <PickerField
        label="Date"
        icon="calendar"
        value={formatRelativeDate(values.date, today)}
        onPress={pickShiftDate}
      />
      {values.date > today && values.status === 'worked' && (
        <Notice
          icon="calendar-clock"
          tone="warning"
          action={{ label: 'Make it planned', onPress: () => setFieldValue('status', 'planned') }}
        >
          This date is in the future.
        </Notice>
      )}
    </>
  );
}
