import { getYear, type IsoDate } from '../dates';
import type { TaxTerms } from '../records';
import { getStateEdition, getStateSchedule, getTaxTable } from './taxTables';
import type { StateSchedule } from './types';

/** The tax profile inputs that a state's formula uses. */
interface StateOptions {
  usesAllowances: boolean;
  defaultAllowances: number;
  usesSpouseWorks: boolean;
  counties: string[];
}

function dependsOnAllowances(schedule: StateSchedule): boolean {
  return Number(schedule.exemptionPerAllowance) > 0 || Number(schedule.creditPerAllowance) > 0;
}

export function getStateOptions(
  taxTerms: Pick<TaxTerms, 'stateCode' | 'filingStatus' | 'spouseWorks'>,
  date: IsoDate
): StateOptions {
  const { stateCode, filingStatus } = taxTerms;
  const edition = stateCode && getStateEdition(getTaxTable(getYear(date)).states[stateCode], date);
  if (!edition) {
    return { usesAllowances: false, defaultAllowances: 0, usesSpouseWorks: false, counties: [] };
  }
  const schedule = getStateSchedule(edition, taxTerms);
  return {
    usesAllowances: dependsOnAllowances(schedule),
    defaultAllowances: schedule.defaultAllowances,
    usesSpouseWorks:
      filingStatus === 'marriedFilingJointly' && edition.workingSpouseUsesSingle === true,
    counties: Object.keys(edition.countyRates ?? {}),
  };
}
