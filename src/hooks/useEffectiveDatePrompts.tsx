import { useAppStore } from './useAppStore';
import { useDialogs } from './useDialogs';
import {
  EffectiveDateDialog,
  type EffectiveDateResult,
} from '../components/versions/EffectiveDateDialog';
import {
  changesEndedPeriod,
  isLikelyJobCorrection,
  isLikelyTaxCorrection,
} from '../engine/datedChanges';
import type { IsoDate } from '../engine/dates';
import { getPeriodDates } from '../engine/paySchedule';
import type { Job, JobTerms, TaxProfile, TaxTerms } from '../engine/records';
import { listUnpaidPeriods } from '../engine/reports/periodEstimates';
import { applyJobEdit, getChangedJobTerms } from '../forms/jobForm';
import { applyTaxProfileEdit } from '../forms/taxProfileForm';
import {
  describeChangeEffect,
  describeRateChangeEffect,
  findContextSuggestion,
} from '../lib/effectiveDateText';
import { formatRate } from '../lib/numberFormat';
import { selectCalculator, selectCalculators } from '../store/selectors/calculators';
import { selectTaxProfile, selectToday } from '../store/selectors/records';

/**
 * Each function resolves to the record to store, or to null when the user cancels. It asks for an
 * effective date only when the edit would alter a period that has ended.
 */
interface EffectiveDatePrompts {
  resolveJobEdit(editedJob: Job): Promise<Job | null>;
  resolveTaxProfileEdit(changes: Partial<TaxTerms>): Promise<TaxProfile | null>;
}

export function useEffectiveDatePrompts(correctionDate: IsoDate | undefined): EffectiveDatePrompts {
  const store = useAppStore();
  const { openDialog } = useDialogs();

  async function resolveJobEdit(editedJob: Job): Promise<Job | null> {
    const today = selectToday(store.getState());
    const calculator = selectCalculator(store.getState(), editedJob.id);
    if (!calculator) return editedJob;

    const storedJob = calculator.job;
    const changes = getChangedJobTerms(storedJob, editedJob);
    const job = applyJobEdit(storedJob, editedJob, null);
    if (Object.keys(changes).length === 0 || !changesEndedPeriod(calculator, { job }, today)) {
      return job;
    }

    const { hourlyRate } = changes;
    const defaultSuggestion = {
      label: 'This pay period',
      date: getPeriodDates(storedJob, today).start,
    };
    const result = await openDialog<EffectiveDateResult>((closeDialog) => (
      <EffectiveDateDialog
        icon={Number(hourlyRate) > Number(storedJob.hourlyRate) ? 'trending-up' : undefined}
        title={hourlyRate && `When does ${formatRate(hourlyRate)} start?`}
        suggestion={
          findContextSuggestion<JobTerms>(storedJob, changes, today, correctionDate) ??
          defaultSuggestion
        }
        isLikelyCorrection={isLikelyJobCorrection(changes)}
        describeEffect={(date) =>
          hourlyRate ? describeRateChangeEffect(storedJob, date) : describeChangeEffect(date)
        }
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
    const taxProfile = applyTaxProfileEdit(storedProfile, changes, null);
    if (!calculators.some((calculator) => changesEndedPeriod(calculator, { taxProfile }, today))) {
      return taxProfile;
    }

    const nextPayday = listUnpaidPeriods(calculators, today).at(0)?.dates.payday;
    const defaultSuggestion = nextPayday
      ? { label: 'Next payday', date: nextPayday }
      : { label: 'Today', date: today };
    const result = await openDialog<EffectiveDateResult>((closeDialog) => (
      <EffectiveDateDialog
        suggestion={
          findContextSuggestion<TaxTerms>(storedProfile, changes, today, correctionDate) ??
          defaultSuggestion
        }
        isLikelyCorrection={isLikelyTaxCorrection(storedProfile, changes)}
        describeEffect={describeChangeEffect}
        onClose={closeDialog}
      />
    ));
    return result && applyTaxProfileEdit(storedProfile, changes, result.effectiveDate);
  }

  return { resolveJobEdit, resolveTaxProfileEdit };
}
