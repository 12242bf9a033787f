// The schema of `tables/*.json`. Amounts are annual dollars and rates are fractions.
import type { IsoDate } from '../dates';
import type { DecimalString } from '../money';
import type { FilingStatus } from '../records';

export interface Bracket {
  floor: DecimalString;
  base: DecimalString;
  rate: DecimalString;
}

export interface Step {
  from: DecimalString;
  value: DecimalString;
}

export interface FederalSchedule {
  standardDeduction: DecimalString;
  brackets: Bracket[];
  step2Brackets: Bracket[];
  overtimeDeductionCap: DecimalString;
  tipsDeductionCap: DecimalString;
}

export interface FicaTable {
  ssRate: DecimalString;
  ssWageBase: DecimalString;
  medicareRate: DecimalString;
  addlMedicareRate: DecimalString;
  addlMedicareThreshold: DecimalString;
}

export interface StateSchedule {
  brackets: Bracket[];
  standardDeduction: DecimalString;
  defaultAllowances: number;
  exemptionPerAllowance: DecimalString;
  creditPerAllowance: DecimalString;
  lowIncomeLimit?: DecimalString;
  lowIncomeLimitRequiresAllowance?: boolean;
  allowanceWageLimit?: DecimalString;
  deductionPhaseOut?: { start: DecimalString; end: DecimalString };
  deductionSteps?: Step[];
  percentDeduction?: { rate: DecimalString; cap: DecimalString };
  ficaDeductionCap?: DecimalString;
  deductsFederalTax?: boolean;
  federalTaxCapSteps?: Step[];
  firstAllowances?: { count: number; exemption: DecimalString };
  exemptionPerAllowanceSteps?: Step[];
  addedTaxSteps?: Step[];
  creditRateSteps?: Step[];
  credit?: { amount: DecimalString; phaseOutStart: DecimalString; phaseOutRate: DecimalString };
}

export interface StateEdition {
  effectiveFrom: IsoDate;
  source: string;
  schedules: Record<FilingStatus, StateSchedule>;
  workingSpouseUsesSingle?: boolean;
  taxesRetirementDeferrals?: boolean;
  taxesHealthPremiums?: boolean;
  roundToDollar?: boolean;
  countyRates?: Partial<Record<string, DecimalString>>;
}

export interface PayrollTaxRule {
  name: string;
  rate: DecimalString;
  wageBase?: DecimalString;
  annualCap?: DecimalString;
  weeklyCap?: DecimalString;
}

export interface StateTable {
  name: string;
  type: 'none' | 'flat' | 'brackets';
  status: 'published' | 'carriedForward' | 'derived';
  payrollTaxes: PayrollTaxRule[];
  /** Oldest first. Empty for a state without income tax. */
  editions: StateEdition[];
}

export interface TaxTable {
  year: number;
  federal: {
    source: string;
    childCredit: DecimalString;
    otherDependentCredit: DecimalString;
    schedules: Record<FilingStatus, FederalSchedule>;
  };
  fica: FicaTable;
  states: Record<string, StateTable>;
}
