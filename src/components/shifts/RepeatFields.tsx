import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WEEKDAY_NAMES } from '../../constants/labels';
import { listWeekdays, type IsoDate } from '../../engine/dates';
import type { RepeatRule } from '../../engine/logging/repeat';
import type { Shift } from '../../engine/records';
import { getRepeatEndRange, readRepeatRule, type RepeatValues } from '../../forms/repeatForm';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { usePickers } from '../../hooks/usePickers';
import { formatDate } from '../../lib/dateFormat';
import { formatCount } from '../../lib/numberFormat';
import { Chip } from '../ui/Chip';
import { Emphasis } from '../ui/Emphasis';
import { Field } from '../ui/Field';
import { layoutStyles } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';
import { PickerField } from '../ui/PickerField';
import { SegmentedControl } from '../ui/SegmentedControl';

const INTERVAL_OPTIONS = [
  { value: 0, label: 'Never' },
  { value: 1, label: 'Every week' },
  { value: 2, label: 'Every other week' },
];

interface RepeatFieldsProps {
  shiftDate: IsoDate;
  weekStart: number;
  listRepeatedShifts: (rule: RepeatRule) => Shift[];
}

export function RepeatFields({
  shiftDate,
  weekStart,
  listRepeatedShifts,
}: RepeatFieldsProps): ReactElement {
  const { values, errors, setFieldValue } = useFormikContext<RepeatValues>();
  const { pickDate } = usePickers();
  const isNarrow = useIsNarrowLayout();
  const rule = readRepeatRule(values);
  const shifts = rule ? listRepeatedShifts(rule) : [];

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = values.weekdays.filter((selected) => selected !== weekday);
    void setFieldValue(
      'weekdays',
      values.weekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday]
    );
  }

  async function pickEndDate(): Promise<void> {
    const endDate = await pickDate('Repeat until', values.endDate, getRepeatEndRange(shiftDate));
    if (endDate) await setFieldValue('endDate', endDate);
  }

  return (
    <>
      <SegmentedControl
        label="How often"
        options={INTERVAL_OPTIONS}
        value={values.intervalWeeks}
        onChange={(weekCount) => setFieldValue('intervalWeeks', weekCount)}
      />
      {rule && (
        <>
          <Field label="On these days" error={errors.weekdays?.toString()}>
            <View style={layoutStyles.chipRow}>
              {listWeekdays(weekStart).map((weekday) => (
                <View key={weekday} style={[styles.weekday, isNarrow && styles.fourPerRow]}>
                  <Chip
                    role="checkbox"
                    isStretched
                    label={WEEKDAY_NAMES[weekday].slice(0, 3)}
                    accessibleLabel={WEEKDAY_NAMES[weekday]}
                    isSelected={values.weekdays.includes(weekday)}
                    onPress={() => toggleWeekday(weekday)}
                  />
                </View>
              ))}
            </View>
          </Field>
          <PickerField
            label="Until"
            icon="calendar"
            value={formatDate(values.endDate, 'weekdayMonthDay', shiftDate)}
            onPress={pickEndDate}
          />
          <Notice icon="repeat">
            Makes <Emphasis>{formatCount(shifts.length, 'shift')}</Emphasis>
            {shifts.length > 0 && `, starting ${formatDate(shifts[0].date, 'weekdayMonthDay')}`}.
            Future ones are planned, and any you already have are skipped.
          </Notice>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekday: { flexGrow: 1 },
  fourPerRow: { flexGrow: 0, minWidth: '23%' },
});
