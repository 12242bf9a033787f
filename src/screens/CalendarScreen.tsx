import { useState, type ReactElement } from 'react';

import { DayCell } from '../components/calendar/DayCell';
import { MonthGrid } from '../components/calendar/MonthGrid';
import { JobRow } from '../components/jobs/JobRow';
import { ShiftList } from '../components/shifts/ShiftList';
import { Button } from '../components/ui/Button';
import { ListCard } from '../components/ui/Card';
import { Columns } from '../components/ui/Columns';
import { RangeStepper } from '../components/ui/RangeStepper';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionLabel } from '../components/ui/SectionLabel';
import { StatCard } from '../components/ui/StatCard';
import { getMonthRange, isInRange } from '../engine/dates';
import { estimatePeriod } from '../engine/reports/periodEstimates';
import { useAppSelector } from '../hooks/useAppStore';
import { useCopyLastWeek } from '../hooks/useCopyLastWeek';
import { useShiftNavigation } from '../hooks/useShiftNavigation';
import { formatDate } from '../lib/dateFormat';
import { formatHours, formatMoney, formatWholeDollars } from '../lib/numberFormat';
import type { ScreenProps } from '../navigation/types';
import { selectCalendarMonth } from '../store/selectors/calendar';
import { selectJobsById, selectToday, selectWeekStart } from '../store/selectors/records';

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const jobsById = useAppSelector(selectJobsById);
  const [selectedDate, setSelectedDate] = useState(today);
  const month = getMonthRange(selectedDate);
  const { shiftsByDate, periodsByPayday, totals } = useAppSelector((state) =>
    selectCalendarMonth(state, month.start)
  );
  const paydayEstimates = periodsByPayday.get(selectedDate)?.map(estimatePeriod);
  const { openNewShift, openShift } = useShiftNavigation();
  const copyLastWeek = useCopyLastWeek();

  function stepMonth(direction: -1 | 1): void {
    const newMonth = getMonthRange(selectedDate, direction);
    setSelectedDate(isInRange(today, newMonth) ? today : newMonth.start);
  }

  return (
    <Screen
      header={<ScreenHeader title="Calendar" />}
      footer={
        <Columns>
          <Button
            variant="secondary"
            label="Copy last week"
            onPress={() => copyLastWeek(selectedDate)}
          />
          <Button label="Add shift" onPress={() => openNewShift({ date: selectedDate })} />
        </Columns>
      }
    >
      <RangeStepper unit="month" title={formatDate(month.start, 'monthYear')} onStep={stepMonth} />
      <MonthGrid
        month={month}
        weekStart={weekStart}
        renderDay={(date) => (
          <DayCell
            date={date}
            shifts={shiftsByDate.get(date) ?? []}
            jobsById={jobsById}
            isPayday={periodsByPayday.has(date)}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => setSelectedDate(date)}
          />
        )}
      />
      <StatCard
        stats={[
          { label: 'Worked', value: formatHours(totals.workedMinutes) },
          { label: 'Planned', value: formatHours(totals.plannedMinutes) },
          { label: 'Est. gross', value: formatWholeDollars(totals.gross) },
        ]}
      />
      <SectionLabel>{formatDate(selectedDate, 'long')}</SectionLabel>
      <ShiftList
        shifts={shiftsByDate.get(selectedDate) ?? []}
        jobsById={jobsById}

        onOpenShift={openShift}
      />
      {paydayEstimates && (
        <ListCard>
          {paydayEstimates.map(({ job, dates, withPlanned, plannedMinutes }) => (
            <JobRow
              key={`${job.id}/${dates.start}`}
              job={job}
              title="Payday"
              subtitle={job.name}
              amount={formatMoney(withPlanned.net)}
              caption={plannedMinutes > 0 ? 'est. with planned' : 'est. take-home'}
              onPress={() =>
                navigation.navigate('PeriodDetail', {
                  jobId: job.id,
                  date: dates.start,
                  includesPlanned: plannedMinutes > 0,
                })
              }
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
