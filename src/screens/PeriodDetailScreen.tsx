import { useState, type ReactElement } from 'react';

import { PayStubSection } from './period/PayStubSection';
import { PayBreakdown } from '../components/period/PayBreakdown';
import { TakeHomeCard } from '../components/period/TakeHomeCard';
import { TaxNotices } from '../components/period/TaxNotices';
import { UncoveredAmountNotice } from '../components/period/UncoveredAmountNotice';
import { ShiftList } from '../components/shifts/ShiftList';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { RangeStepper } from '../components/ui/RangeStepper';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionLabel } from '../components/ui/SectionLabel';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { addDays, isInRange } from '../engine/dates';
import { estimatePeriodOfDate } from '../engine/reports/periodEstimates';
import { useAppSelector } from '../hooks/useAppStore';
import { useFileSave } from '../hooks/useFileSave';
import { useShiftActions } from '../hooks/useShiftActions';
import { useShiftNavigation } from '../hooks/useShiftNavigation';
import { formatDate, formatDateRange } from '../lib/dateFormat';
import { formatHours } from '../lib/numberFormat';
import { listDisplayedDeductions, listPayStubRows } from '../lib/payStubRows';
import { joinDetails } from '../lib/text';
import type { ScreenProps } from '../navigation/types';
import { selectCalculator } from '../store/selectors/calculators';
import { selectToday } from '../store/selectors/records';
import { saveTimesheetFile } from '../store/thunks/csvFiles';

const CALCULATION_OPTIONS = [
  { value: false, label: 'Worked only' },
  { value: true, label: 'Worked + planned' },
];

export function PeriodDetailScreen({
  route,
  navigation,
}: ScreenProps<'PeriodDetail'>): ReactElement {
  const { jobId } = route.params;
  const [date, setDate] = useState(route.params.date);
  const [includesPlanned, setIncludesPlanned] = useState(route.params.includesPlanned);
  const today = useAppSelector(selectToday);
  const calculator = useAppSelector((state) => selectCalculator(state, jobId));
  const { markWorked } = useShiftActions();
  const { openNewShift, openShift } = useShiftNavigation();
  const runFileSave = useFileSave();

  if (!calculator) {
    return (
      <Screen header={<ScreenHeader title="Pay period" />}>
        <EmptyState
          image="briefcase-remove-outline"
          title="This job was deleted"
          message="Its pay periods were deleted with it."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const estimate = estimatePeriodOfDate(calculator, date);
  const { job, dates, worked, withPlanned, workedMinutes, plannedMinutes } = estimate;
  const period = includesPlanned ? withPlanned : worked;
  const shifts = calculator.getShifts(dates);

  const saveTimesheet = (): Promise<void> =>
    runFileSave(
      (directory) => saveTimesheetFile(directory, [calculator], dates),
      'Timesheet saved'
    );

  function addShift(): void {
    openNewShift({ jobId, date: isInRange(today, dates) ? today : dates.start });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={job.name}
          action={
            <IconButton
              icon="plus"
              color="primary"
              label="Add a shift to this period"
              onPress={addShift}
            />
          }
        />
      }
    >
      <RangeStepper
        unit="period"
        title={formatDateRange(dates, today)}
        subtitle={`Payday ${formatDate(dates.payday, 'weekdayMonthDay')}`}
        onStep={(direction) => setDate(addDays(direction < 0 ? dates.start : dates.end, direction))}
      />
      {shifts.length > 0 && (
        <>
          <SegmentedControl
            label="Shifts to count"
            options={CALCULATION_OPTIONS}
            value={includesPlanned}
            onChange={setIncludesPlanned}
          />
          <TakeHomeCard
            label="Estimated take-home"
            net={period.net}
            earnings={period.earnings}
            deductions={listDisplayedDeductions(period)}
          />
          <UncoveredAmountNotice period={period} />
        </>
      )}
      <PayStubSection
        estimate={estimate}
        onMarkWorked={() => markWorked(shifts)}
        onSaveTimesheet={saveTimesheet}
      />
      {shifts.length === 0 ? (
        <EmptyState
          image="calendar-blank-outline"
          title="No shifts in this period"
          message="Add one to see its gross pay, taxes and take-home."
        >
          <Button label="Add a shift" onPress={addShift} />
        </EmptyState>
      ) : (
        <>
          <PayBreakdown rows={listPayStubRows(period)} />
          <TaxNotices period={period} onEditTaxProfile={() => navigation.navigate('TaxProfile')} />
          <SectionLabel>
            {joinDetails(
              'Shifts',
              workedMinutes > 0 && `${formatHours(workedMinutes)} worked`,
              plannedMinutes > 0 && `${formatHours(plannedMinutes)} planned`
            )}
          </SectionLabel>
          <ShiftList shifts={shifts} onOpenShift={openShift} />
          {plannedMinutes > 0 && (
            <Button
              icon="check-all"
              label="Mark all planned as worked"
              onPress={() => markWorked(shifts)}
            />
          )}
          <Button
            variant="secondary"
            icon="file-delimited-outline"
            label="Save a timesheet"
            onPress={saveTimesheet}
          />
        </>
      )}
    </Screen>
  );
}
