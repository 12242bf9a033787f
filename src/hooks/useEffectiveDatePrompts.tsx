import { useAppStore } from './useAppStore';
import { useDialogs } from './useDialogs';
import type { DialogContent } from '../components/ui/Dialog';
import {
  EffectiveDateDialog,
  type EffectiveDateResult,
} from '../components/versions/EffectiveDateDialog';
import {
  changesEndedPeriod,
  isLikelyJobCorrection,
  isLikelyTaxCorrection,
} from '../engine/datedChanges';
import { getJobTerms } from '../engine/jobs';
import { getPeriodDates } from '../engine/paySchedule';
import type { Job, JobTerms, TaxProfile, TaxTerms } from '../engine/records';
import { listUnpaidPeriods } from '../engine/reports/periodEstimates';
import { applyDatedChange } from '../engine/versions';
import { applyJobEdit, getChangedJobTerms } from '../forms/jobForm';
import { formatRate } from '../lib/numberFormat';
import { selectCalculator, selectCalculators } from '../store/selectors/calculators';
import { selectTaxProfile, selectToday } from '../store/selectors/records';

const GENERIC_CONTENT: DialogContent = {
  icon: 'calendar-edit',
  title: 'When does this change start?',
  message: 'Earlier paychecks stay as they are.',
};

function describeJobChange(
  currentTerms: JobTerms,
  { hourlyRate }: Partial<JobTerms>
): DialogContent {
  if (hourlyRate === undefined) return GENERIC_CONTENT;
  return {
    icon:
      Number(hourlyRate) > Number(currentTerms.hourlyRate) ? 'trending-up' : GENERIC_CONTENT.icon,
    title: `When does ${formatRate(hourlyRate)} start?`,
    message: `Earlier shifts keep their ${formatRate(currentTerms.hourlyRate)} rate.`,
  };
}

/**
 * Each function resolves to the record to store, or to null when the user cancels. It asks for an
 * effective date only when the edit would alter a period that has ended.
 */
interface EffectiveDatePrompts {
  resolveJobEdit(editedJob: Job): Promise<Job | null>;
  resolveTaxProfileEdit(changes: Partial<TaxTerms>): Promise<TaxProfile | null>;
}

export function useEffectiveDatePrompts(): EffectiveDatePrompts {
  const store = useAppStore();
  const { openDialog } = useDialogs();

  async function resolveJobEdit(editedJob: Job): Promise<Job | null> {
    const today = selectToday(store.getState());
    const calculator = selectCalculator(store.getState(), editedJob.id);
    if (!calculator) return editedJob;

    const storedJob = calculator.job;
    const changes = getChangedJobTerms(storedJob, editedJob);
    const job = applyJobEdit(storedJob, editedJob, null);
    if (Object.keys(changes).length === 0 || !changesEndedPeriod(calculator, { job }, today))
      return job;

    const result = await openDialog<EffectiveDateResult>((closeDialog) => (
      <EffectiveDateDialog
        {...describeJobChange(getJobTerms(storedJob, today), changes)}
        suggestedLabel="This pay period"
        suggestedDate={getPeriodDates(storedJob, today).start}
        isLikelyCorrection={isLikelyJobCorrection(changes)}
        onClose={closeDialog}
      />
    ));
    return result && applyJobEdit(storedJob, editedJob, result.effectiveDate);
  }

  async function resolveTaxProfileEdit(changes: Partial<TaxTerms>): Promise<TaxProfile | null> {
    const state = store.getState();
    const today = selectToday(state);
    const storedProfile = selectTaxProfile(state);
    if (Object.keys(changes).length === 0) return storedProfile;

    const calculators = selectCalculators(state);
    const taxProfile = applyDatedChange<TaxTerms>(storedProfile, changes, null);
    if (!calculators.some((calculator) => changesEndedPeriod(calculator, { taxProfile }, today)))
      return taxProfile;

    const nextPayday = listUnpaidPeriods(calculators, today).at(0)?.dates.payday;
    const result = await openDialog<EffectiveDateResult>((closeDialog) => (
      <EffectiveDateDialog
        {...GENERIC_CONTENT}
        suggestedLabel={nextPayday ? 'Next payday' : 'Today'}
        suggestedDate={nextPayday ?? today}
        isLikelyCorrection={isLikelyTaxCorrection(storedProfile, changes)}
        onClose={closeDialog}
      />
    ));
    return result && applyDatedChange<TaxTerms>(storedProfile, changes, result.effectiveDate);
  }

  return { resolveJobEdit, resolveTaxProfileEdit };
}
