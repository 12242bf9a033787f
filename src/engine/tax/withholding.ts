import type { Decimal } from 'decimal.js';

import { getYear, type IsoDate } from '../dates';
import { PERIODS_PER_YEAR } from '../paySchedule';
import type { JobTerms, TaxTerms } from '../records';
import type { Wages } from '../wages';
import { calculateFederalWithholding, type FederalWithholding } from './federal';
import {
  calculateMedicare,
  calculateSocialSecurity,
  calculateStatePayrollTax,
  type MedicareTax,
  type SocialSecurityTax,
  type StatePayrollTax,
} from './payrollTaxes';
import {
  calculateStateAndLocalWithholding,
  type LocalWithholding,
  type StateWithholding,
} from './stateAndLocal';
import { getStateEdition, getTaxTable } from './taxTables';
import type { StateTable, TaxTable } from './types';

/** Every tax of one period, before capping, with its intermediate amounts. */
export interface Withholding {
  /** Its `year` differs from the payday's year outside the bundled years. */
  taxTable: TaxTable;
  stateTable: StateTable | undefined;
  periodsPerYear: number;
  yearToDateWages: Decimal;
  federal: FederalWithholding;
  socialSecurity: SocialSecurityTax;
  medicare: MedicareTax;
  state: StateWithholding;
  local: LocalWithholding;
  statePayrollTaxes: StatePayrollTax[];
}

interface WithholdingInput {
  payday: IsoDate;
  wages: Wages;
  yearToDateWages: Decimal;
  jobTerms: JobTerms;
  taxTerms: TaxTerms;
}

export function calculateWithholding(input: WithholdingInput): Withholding {
  const { payday, wages, yearToDateWages, jobTerms, taxTerms } = input;
  const { ficaWages, taxableWages } = wages;
  const taxTable = getTaxTable(getYear(payday));
  const stateTable = taxTerms.stateCode === null ? undefined : taxTable.states[taxTerms.stateCode];
  const periodsPerYear = PERIODS_PER_YEAR[jobTerms.payFrequency];
  const federal = calculateFederalWithholding({
    taxableWages,
    periodsPerYear,
    jobTerms,
    taxTerms,
    taxTable,
  });
  const { state, local } = calculateStateAndLocalWithholding({
    edition: stateTable && getStateEdition(stateTable, payday),
    taxTerms,
    wages,
    periodFederalTax: federal.amount,
    periodsPerYear,
  });
  return {
    taxTable,
    stateTable,
    periodsPerYear,
    yearToDateWages,
    federal,
    socialSecurity: calculateSocialSecurity({ ficaWages, yearToDateWages }, taxTable.fica),
    medicare: calculateMedicare({ ficaWages, yearToDateWages }, taxTable.fica),
    state,
    local,
    statePayrollTaxes: (stateTable?.payrollTaxes ?? []).map((rule) =>
      calculateStatePayrollTax({ ficaWages, yearToDateWages }, rule, periodsPerYear)
    ),
  };
}
