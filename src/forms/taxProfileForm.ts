import { object } from 'yup';

import {
  createNumberSchema,
  createTextSchema,
  formatInput,
  formatOptionalInput,
  readNumber,
  readOptionalNumber,
} from './fields';
import type { FormDefinition } from './formDefinition';
import { NUMBER_LIMITS } from '../constants/limits';
import { addDays, type IsoDate } from '../engine/dates';
import type { TaxProfile, TaxTerms } from '../engine/records';
import { getStateOptions } from '../engine/tax/stateOptions';
import { applyDatedChange } from '../engine/versions';

export type TaxProfileValues = TaxTerms & { stateRateOverride: string; localTaxRate: string };

export function createTaxProfileForm(today: IsoDate): FormDefinition<TaxTerms, TaxProfileValues> {
  function findCountyError(county: string, values: TaxProfileValues): string | null {
    const needsCounty =
      getStateOptions(values, today).counties.length > 0 && !values.localTaxRate?.trim();
    return needsCounty && county === '' ? 'Choose the county where you live.' : null;
  }

  return {
    createValues: (terms) => ({
      filingStatus: terms.filingStatus,
      stateCode: terms.stateCode,
      allowances: terms.allowances,
      spouseWorks: terms.spouseWorks,
      county: terms.county,
      extraFederalPerPeriod: formatInput(terms.extraFederalPerPeriod, 'dollars'),
      stateRateOverride: formatOptionalInput(terms.stateRateOverride, 'percent'),
      localTaxRate: formatOptionalInput(terms.localTaxRate, 'percent'),
    }),
    schema: object({
      county: createTextSchema(findCountyError).nullable(),
      extraFederalPerPeriod: createNumberSchema(NUMBER_LIMITS.amount),
      stateRateOverride: createNumberSchema(NUMBER_LIMITS.percent),
      localTaxRate: createNumberSchema(NUMBER_LIMITS.percent),
    }),
    readValues: (values) => ({
      ...values,
      extraFederalPerPeriod: readNumber(values.extraFederalPerPeriod, 'dollars'),
      stateRateOverride: readOptionalNumber(values.stateRateOverride, 'percent'),
      localTaxRate: readOptionalNumber(values.localTaxRate, 'percent'),
    }),
  };
}

/** Resets every value that belongs to the previous state. */
export function changeState(
  values: TaxProfileValues,
  stateCode: string,
  today: IsoDate
): TaxProfileValues {
  if (stateCode === values.stateCode) return values;
  const allowances = getStateOptions({ ...values, stateCode }, today).defaultAllowances;
  const clearedRates = values.stateCode === null ? {} : { stateRateOverride: '', localTaxRate: '' };
  return { ...values, ...clearedRates, stateCode, allowances, county: null };
}

/** Allowances follow the new status unless the user has changed them from the default. */
export function changeFilingStatus(
  values: TaxProfileValues,
  filingStatus: TaxTerms['filingStatus'],
  today: IsoDate
): TaxProfileValues {
  const changedValues = { ...values, filingStatus };
  if (values.allowances !== getStateOptions(values, today).defaultAllowances) return changedValues;
  return { ...changedValues, allowances: getStateOptions(changedValues, today).defaultAllowances };
}

/** A null `effectiveDate` means always. A state's own fields are never written to an earlier state. */
export function applyTaxProfileEdit(
  taxProfile: TaxProfile,
  changes: Partial<TaxTerms>,
  effectiveDate: IsoDate | null
): TaxProfile {
  const earlierState = taxProfile.previousVersions.findLast(
    ({ stateCode }) => stateCode !== taxProfile.stateCode
  );
  const reachesEarlierState =
    earlierState && (effectiveDate === null || effectiveDate <= earlierState.endDate);
  if (!reachesEarlierState || changes.stateCode !== undefined) {
    return applyDatedChange<TaxTerms>(taxProfile, changes, effectiveDate);
  }
  const { stateRateOverride, localTaxRate, county, allowances, ...federalChanges } = changes;
  const editedSinceMove = applyDatedChange<TaxTerms>(
    taxProfile,
    changes,
    addDays(earlierState.endDate, 1)
  );
  return applyDatedChange<TaxTerms>(editedSinceMove, federalChanges, effectiveDate);
}
