import type { IsoDate } from '../dates';
import type { TaxTerms } from '../records';
import table2026 from './tables/2026.json';
import table2027 from './tables/2027.json';
import type { StateEdition, StateSchedule, StateTable, TaxTable } from './types';

/** Consecutive years, oldest first. */
const TAX_TABLES = [table2026, table2027] as TaxTable[];

export const STATE_CODES: readonly string[] = Object.keys(TAX_TABLES[0].states);

/** Outside the bundled years, the nearest table applies. */
export function getTaxTable(taxYear: number): TaxTable {
  return TAX_TABLES.findLast((table) => table.year <= taxYear) ?? TAX_TABLES[0];
}

/** Returns undefined for a state without income tax. */
export function getStateEdition(state: StateTable, payday: IsoDate): StateEdition | undefined {
  return state.editions.findLast((edition) => edition.effectiveFrom <= payday) ?? state.editions[0];
}

export function getStateSchedule(
  edition: StateEdition,
  { filingStatus, spouseWorks }: Pick<TaxTerms, 'filingStatus' | 'spouseWorks'>
): StateSchedule {
  const usesSingleSchedule =
    edition.workingSpouseUsesSingle && filingStatus === 'marriedFilingJointly' && spouseWorks;
  return edition.schedules[usesSingleSchedule ? 'single' : filingStatus];
}

export function getStateName(stateCode: string): string {
  return TAX_TABLES[0].states[stateCode].name;
}
