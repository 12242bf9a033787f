import type { ReactElement } from 'react';

import { ActiveShiftCard } from '../components/home/ActiveShiftCard';
import { CombinedTotalsCard } from '../components/home/CombinedTotalsCard';
import { HomeFrame } from '../components/home/HomeFrame';
import { HomeHeadline } from '../components/home/HomeHeadline';
import { JobCard } from '../components/home/JobCard';
import { NoJobsState } from '../components/home/NoJobsState';
import { PastPlannedPrompt } from '../components/home/PastPlannedPrompt';
import { QuickLogChips } from '../components/home/QuickLogChips';
import { UpcomingPaydays } from '../components/home/UpcomingPaydays';
import { NoStateNotice } from '../components/taxes/NoStateNotice';
import type { PeriodEstimate } from '../engine/reports/periodEstimates';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useAppStore';
import { useJobChoice } from '../hooks/useJobChoice';
import { useQuickLogging } from '../hooks/useQuickLogging';
import { useShiftActions } from '../hooks/useShiftActions';
import { formatMoney } from '../lib/numberFormat';
import { selectCalculator } from '../store/selectors/calculators';
import {
  selectHomeFigures,
  selectPastPlannedShifts,
  selectUsualShifts,
} from '../store/selectors/home';
import {
  selectActiveShift,
  selectJobsById,
  selectTaxProfile,
  selectToday,
} from '../store/selectors/records';

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const figures = useAppSelector(selectHomeFigures);
  const jobsById = useAppSelector(selectJobsById);
  const usualShifts = useAppSelector(selectUsualShifts);
  const pastPlannedShifts = useAppSelector(selectPastPlannedShifts);
  const { stateCode, stateRateOverride } = useAppSelector(selectTaxProfile);
  const activeShift = useAppSelector(selectActiveShift);
  const activeCalculator = useAppSelector(
    (state) => activeShift && selectCalculator(state, activeShift.jobId)
  );
  const chooseByJob = useJobChoice();
  const { markWorked } = useShiftActions();
  const logging = useQuickLogging();
  const hasActiveJobs = figures.currentEstimates.length > 0;

  function openPeriod({ job, dates }: PeriodEstimate, includesPlanned = false): void {
    navigation.navigate('PeriodDetail', { jobId: job.id, date: dates.start, includesPlanned });
  }

  async function openNextPaycheck(estimates: readonly PeriodEstimate[]): Promise<void> {
    const items = estimates.map((estimate) => ({
      ...estimate,
      description: `${formatMoney(estimate.worked.net)} estimated take-home`,
    }));
    const choice = await chooseByJob('Which paycheck?', items);
    if (choice) openPeriod(choice);
  }

  const header = (
    <>
      <HomeHeadline
        nextPaycheck={figures.nextPaycheck}
        today={today}
        hasJobs={jobsById.size > 0}
        onOpenPaycheck={openNextPaycheck}
        onOpenCalendar={() => navigation.navigate('Calendar')}
      />
      {hasActiveJobs && <CombinedTotalsCard totals={figures.currentTotals} />}
    </>
  );

  return (
    <HomeFrame header={header}>
      {activeShift && activeCalculator && (
        <ActiveShiftCard
          activeShift={activeShift}
          calculator={activeCalculator}
          onSetBreak={logging.setOnBreak}
          onClockOut={() => logging.clockOut(activeShift)}
          onDiscard={logging.discardClockedShift}
        />
      )}
      {hasActiveJobs ? (
        <QuickLogChips
          usualShifts={usualShifts}
          jobsById={jobsById}
          canClockIn={!activeShift}
          onClockIn={logging.clockIn}
          onLog={logging.logUsualShift}
        />
      ) : (
        <NoJobsState
          hasArchivedJobs={jobsById.size > 0}
          onAddJob={() => navigation.navigate('JobEditor')}
        />
      )}
      {pastPlannedShifts.length > 0 && (
        <PastPlannedPrompt
          shifts={pastPlannedShifts}
          today={today}
          onMarkWorked={() => markWorked(pastPlannedShifts)}
          onReview={() => navigation.navigate('PlannedReview')}
        />
      )}
      {hasActiveJobs && stateCode === null && stateRateOverride === null && (
        <NoStateNotice onPress={() => navigation.navigate('TaxProfile')} />
      )}
      {figures.currentEstimates.map((estimate) => (
        <JobCard
          key={estimate.job.id}
          estimate={estimate}
          unpaidEstimates={figures.endedUnpaidEstimates.filter(({ job }) => job === estimate.job)}
          onOpenPeriod={openPeriod}
        />
      ))}
      <UpcomingPaydays
        estimates={figures.upcomingEstimates}
        laterCount={figures.laterPaycheckCount}
        onOpenPeriod={(estimate) => openPeriod(estimate, estimate.plannedMinutes > 0)}
        onOpenHistory={() => navigation.navigate('Tabs', { screen: 'History' })}
      />
    </HomeFrame>
  );
}
