import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { PAY_FREQUENCY_LABELS, WEEKDAY_NAMES } from '../../constants/labels';
import { getWeekday, type IsoDate } from '../../engine/dates';
import { getPeriodDates, MAX_PAYDAY_OFFSET_DAYS, usesAnchorDate } from '../../engine/paySchedule';
import { changeAnchorDate, type JobFormValues } from '../../forms/jobForm';
import { usePickers } from '../../hooks/usePickers';
import { formatDate, formatDateRange } from '../../lib/dateFormat';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Emphasis } from '../ui/Emphasis';
import { Notice } from '../ui/Notice';
import { createOptions } from '../ui/options';
import { PickerField } from '../ui/PickerField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StepperField } from '../ui/StepperField';

interface PayScheduleFieldsProps {
  today: IsoDate;
  weekStart: number;
  onEditWorkweek: () => void;
}

export function PayScheduleFields({
  today,
  weekStart,
  onEditWorkweek,
}: PayScheduleFieldsProps): ReactElement {
  const { values, setFieldValue, setValues } = useFormikContext<JobFormValues>();
  const { pickDate } = usePickers();
  const period = getPeriodDates({ ...values, previousVersions: [] }, today);
  const anchorDiffersFromWeek =
    usesAnchorDate(values.payFrequency) && getWeekday(values.anchorDate) !== weekStart;
  const showsWorkweek = values.workweekStart !== null || anchorDiffersFromWeek;

  async function pickAnchorDate(): Promise<void> {
    const anchorDate = await pickDate('First day of a pay period', values.anchorDate);
    if (anchorDate) await setValues(changeAnchorDate(values, anchorDate, weekStart));
  }

  return (
    <Card>
      <SegmentedControl
        label="Pay frequency"
        options={createOptions(PAY_FREQUENCY_LABELS)}
        value={values.payFrequency}
        onChange={(frequency) => setFieldValue('payFrequency', frequency)}
      />
      <Columns minColumnWidth={140}>
        {usesAnchorDate(values.payFrequency) && (
          <PickerField
            label="A period starts on"
            icon="calendar"
            value={formatDate(values.anchorDate, 'weekdayMonthDay', today)}
            onPress={pickAnchorDate}
          />
        )}
        <StepperField
          label="Days until payday"
          value={values.paydayOffsetDays}
          max={MAX_PAYDAY_OFFSET_DAYS}
          onChange={(dayCount) => setFieldValue('paydayOffsetDays', dayCount)}
        />
      </Columns>
      <Notice>
        {formatDateRange(period)} is paid on{' '}
        <Emphasis>{formatDate(period.payday, 'longWeekdayMonthDay')}</Emphasis>.
      </Notice>
      {showsWorkweek && (
        <Notice icon="calendar-week" action={{ label: 'Change', onPress: onEditWorkweek }}>
          For overtime, this job’s workweek starts on{' '}
          <Emphasis>{WEEKDAY_NAMES[values.workweekStart ?? weekStart]}</Emphasis>.
        </Notice>
      )}
    </Card>
  );
}
