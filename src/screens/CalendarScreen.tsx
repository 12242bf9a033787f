import { useState, type ReactElement } from 'react';

import { DayCell } from '../components/calendar/DayCell';
import { MonthGrid } from '../components/calendar/MonthGrid';
import { PaydayRow } from '../components/period/PaydayRow';
import { ShiftList } from '../components/shifts/ShiftList';
import { Button } from '../components/ui/Button';
import { ListCard } from '../components/ui/Card';
import { Columns } from '../components/ui/Columns';
import { RangeStepper } from '../components/ui/RangeStepper';
import { RevealedSection } from '../components/ui/RevealedSection';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionLabel } from '../components/ui/SectionLabel';
import { StatCard } from '../components/ui/StatCard';
import { getMonthRange, isInRange, type IsoDate } from '../engine/dates';
import { estimatePeriod } from '../engine/reports/periodEstimates';
import { useAppSelector } from '../hooks/useAppStore';
import { useCopyLastWeek } from '../hooks/useCopyLastWeek';
import { useOpenPeriod } from '../hooks/useOpenPeriod';
import { useShiftNavigation } from '../hooks/useShiftNavigation';
import { formatDate } from '../lib/dateFormat';
import { formatHours, formatWholeDollars } from '../lib/numberFormat';
import { selectCalendarMonth } from '../store/selectors/calendar';
import { selectJobsById, selectToday, selectWeekStart } from '../store/selectors/records';

export function CalendarScreen(): ReactElement {
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const jobsById = useAppSelector(selectJobsById);
  const [selectedDate, setSelectedDate] = useState(today);
  const [dayPressCount, setDayPressCount] = useState(0);
  const month = getMonthRange(selectedDate);
  const { shiftsByDate, periodsByPayday, totals } = useAppSelector((state) =>
    selectCalendarMonth(state, month.start)
  );
  const paydayEstimates = periodsByPayday.get(selectedDate)?.map(estimatePeriod);
  const { openNewShift, openShift } = useShiftNavigation();
  const copyLastWeek = useCopyLastWeek();
  const openPeriod = useOpenPeriod();

  function selectDay(date: IsoDate): void {
    setSelectedDate(date);
    setDayPressCount(dayPressCount + 1);
  }

  function stepMonth(direction: -1 | 1): void {
    const newMonth = getMonthRange(selectedDate, direction);
    setSelectedDate(isInRange(today, newMonth) ? today : newMonth.start);
    setDayPressCount(0);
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
            onPress={() => selectDay(date)}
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
      <RevealedSection revealCount={dayPressCount}>
        <SectionLabel>{formatDate(selectedDate, 'long')}</SectionLabel>
        {paydayEstimates && (
          <ListCard>
            {paydayEstimates.map((estimate) => (
              <PaydayRow
                key={`${estimate.job.id}/${estimate.dates.start}`}
                title="Payday"
                estimate={estimate}
                onOpenPeriod={openPeriod}
              />
            ))}
          </ListCard>
        )}
        <ShiftList
          shifts={shiftsByDate.get(selectedDate) ?? []}
          jobsById={jobsById}
          onOpenShift={openShift}
        />
      </RevealedSection>
    </Screen>
  );
}
