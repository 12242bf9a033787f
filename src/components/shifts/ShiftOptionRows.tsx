import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { RepeatFields } from './RepeatFields';
import { ShiftPayFields } from './ShiftPayFields';
import type { RepeatRule } from '../../engine/logging/repeat';
import type { Shift } from '../../engine/records';
import { createRepeatForm } from '../../forms/repeatForm';
import type { ShiftFormValues } from '../../forms/shiftForm';
import { SHIFT_PAY_FORM } from '../../forms/shiftPayForm';
import { useFormSheet } from '../../hooks/useFormSheet';
import { formatDate } from '../../lib/dateFormat';
import { formatCount } from '../../lib/numberFormat';
import { describeShiftPay } from '../../lib/shiftFormat';
import { ListCard } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

interface ShiftOptionRowsProps {
  weekStart: number;
  /** The number of shifts that Save writes. */
  shiftCount: number;
  isInSeries: boolean;
  listRepeatedShifts: (rule: RepeatRule) => Shift[];
}

export function ShiftOptionRows({
  weekStart,
  shiftCount,
  isInSeries,
  listRepeatedShifts,
}: ShiftOptionRowsProps): ReactElement {
  const { values, setFieldValue } = useFormikContext<ShiftFormValues>();
  const { date, hourlyPay, repeatRule } = values;
  const openFormSheet = useFormSheet();
  const storedRepeatSummary = isInSeries ? 'Part of a series' : 'Never';
  const repeatSummary = repeatRule
    ? `${formatCount(shiftCount, 'shift')} until ${formatDate(repeatRule.endDate, 'monthDay', date)}`
    : storedRepeatSummary;

  async function editRepeatRule(): Promise<void> {
    const result = await openFormSheet({
      title: 'Repeat',
      form: createRepeatForm(date),
      model: { repeatRule },
      fields: (
        <RepeatFields
          shiftDate={date}
          weekStart={weekStart}
          listRepeatedShifts={listRepeatedShifts}
        />
      ),
    });
    if (result) await setFieldValue('repeatRule', result.repeatRule);
  }

  async function editHourlyPay(): Promise<void> {
    const editedPay = await openFormSheet({
      title: 'Pay for this shift',
      form: SHIFT_PAY_FORM,
      model: hourlyPay,
      fields: <ShiftPayFields />,
    });
    if (editedPay) await setFieldValue('hourlyPay', editedPay);
  }

  return (
    <ListCard>
      <MenuRow icon="repeat" label="Repeat" value={repeatSummary} onPress={editRepeatRule} />
      <MenuRow
        icon="cash-plus"
        label="Pay for this shift"
        value={describeShiftPay(hourlyPay) || 'Usual rate'}
        onPress={editHourlyPay}
      />
    </ListCard>
  );
}
