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
import { useLogUsualShift } from '../hooks/useLogUsualShift';
import { useOpenPeriod } from '../hooks/useOpenPeriod';
import { useShiftActions } from '../hooks/useShiftActions';
import { useShiftNavigation } from '../hooks/useShiftNavigation';
import { useTimeClock } from '../hooks/useTimeClock';
import { formatMoney } from '../lib/numberFormat';
import { selectCalculator } from '../store/selectors/calculators';
import {
  selectHomeFigures,
  selectPastPlannedShifts,
  selectUsualShifts,
} from '../store/selectors/home';
import {
  selectActiveJobs,
  selectActiveShift,
  selectJobs,
  selectTaxProfile,
  selectToday,
} from '../store/selectors/records';

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const figures = useAppSelector(selectHomeFigures);
  const hasJobs = useAppSelector(selectJobs).length > 0;
  const activeJobs = useAppSelector(selectActiveJobs);
  const usualShifts = useAppSelector(selectUsualShifts);
  const pastPlannedShifts = useAppSelector(selectPastPlannedShifts);
  const { stateCode, stateRateOverride } = useAppSelector(selectTaxProfile);
  const activeShift = useAppSelector(selectActiveShift);
  const activeCalculator = useAppSelector(
    (state) => activeShift && selectCalculator(state, activeShift.jobId)
  );
  const chooseByJob = useJobChoice();
  const { markWorked } = useShiftActions();
  const { openNewShift } = useShiftNavigation();
  const openPeriod = useOpenPeriod();
  const logUsualShift = useLogUsualShift();
  const timeClock = useTimeClock();
  const hasActiveJobs = activeJobs.length > 0;

  async function openNextPaycheck(estimates: readonly PeriodEstimate[]): Promise<void> {
    const items = estimates.map((estimate) => ({
      ...estimate,
      description: `${formatMoney(estimate.primary.net)} estimated take-home`,
    }));
    const choice = await chooseByJob('Which paycheck?', items);
    if (choice) openPeriod(choice.primary);
  }

  const header = (
    <>
      <HomeHeadline
        nextPaycheck={figures.nextPaycheck}
        today={today}
        hasJobs={hasJobs}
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
          onSetBreak={timeClock.setOnBreak}
          onClockOut={() => timeClock.clockOut(activeShift)}
          onDiscard={timeClock.confirmDiscard}
        />
      )}
      {hasActiveJobs ? (
        <QuickLogChips
          usualShifts={usualShifts}
          activeJobs={activeJobs}
          today={today}
          canClockIn={!activeShift}
          onClockIn={timeClock.clockIn}
          onLog={logUsualShift}
          onAddShift={openNewShift}
        />
      ) : (
        <NoJobsState hasArchivedJobs={hasJobs} onAddJob={() => navigation.navigate('JobEditor')} />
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
        onOpenPeriod={openPeriod}
        onOpenHistory={() => navigation.navigate('Tabs', { screen: 'History' })}
      />
    </HomeFrame>
  );
}
