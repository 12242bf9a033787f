// The forms behind the rows of Job Editor's "Pay and deductions" section.
import { object } from 'yup';

import {
  createNumberSchema,
  createTextSchema,
  findNumberError,
  formatInput,
  formatOptionalInput,
  readNumber,
  readOptionalNumber,
} from './fields';
import type { FormDefinition } from './formDefinition';
import { NUMBER_LIMITS } from '../constants/limits';
import type { JobTerms } from '../engine/records';

const FEDERAL_MINIMUM_WAGE = '7.25';

const amountSchema = createNumberSchema(NUMBER_LIMITS.amount);
const percentSchema = createNumberSchema(NUMBER_LIMITS.percent);

export type OvertimeValues = Pick<JobTerms, 'otRule' | 'otMultiplier' | 'workweekStart'>;

export const OVERTIME_FORM: FormDefinition<OvertimeValues, OvertimeValues> = {
  createValues: ({ otRule, otMultiplier, workweekStart }) => ({
    otRule,
    otMultiplier,
    workweekStart,
  }),
  schema: object({
    otMultiplier: createNumberSchema(NUMBER_LIMITS.overtimeMultiplier, 'Enter a number, like 1.5.'),
  }),
  readValues: (values) => ({
    ...values,
    otMultiplier: readNumber(values.otMultiplier, 'multiplier'),
  }),
};

export interface TipsValues {
  isTipped: boolean;
  minimumWage: string;
}

export const TIPS_FORM: FormDefinition<Pick<JobTerms, 'tippedMinimumWage'>, TipsValues> = {
  createValues: ({ tippedMinimumWage }) => ({
    isTipped: tippedMinimumWage !== null,
    minimumWage: formatInput(tippedMinimumWage ?? FEDERAL_MINIMUM_WAGE, 'dollars'),
  }),
  schema: object({
    minimumWage: createTextSchema<TipsValues>((text, { isTipped }) =>
      isTipped ? findNumberError(text, NUMBER_LIMITS.hourlyRate, 'Enter the minimum wage.') : null
    ),
  }),
  readValues: ({ isTipped, minimumWage }) => ({
    tippedMinimumWage: isTipped ? readNumber(minimumWage, 'dollars') : null,
  }),
};

type DeductionValues = Pick<
  JobTerms,
  | 'preTaxPerPeriod'
  | 'healthPerPeriod'
  | 'retirementPercent'
  | 'afterTaxPerPeriod'
  | 'afterTaxPercent'
>;

function convertDeductions(
  values: DeductionValues,
  convertField: typeof readNumber
): DeductionValues {
  return {
    preTaxPerPeriod: convertField(values.preTaxPerPeriod, 'dollars'),
    healthPerPeriod: convertField(values.healthPerPeriod, 'dollars'),
    retirementPercent: convertField(values.retirementPercent, 'percent'),
    afterTaxPerPeriod: convertField(values.afterTaxPerPeriod, 'dollars'),
    afterTaxPercent: convertField(values.afterTaxPercent, 'percent'),
  };
}

export const DEDUCTIONS_FORM: FormDefinition<DeductionValues, DeductionValues> = {
  createValues: (terms) => convertDeductions(terms, formatInput),
  schema: object({
    healthPerPeriod: amountSchema,
    retirementPercent: percentSchema,
    preTaxPerPeriod: amountSchema,
    afterTaxPerPeriod: amountSchema,
    afterTaxPercent: percentSchema,
  }),
  readValues: (values) => convertDeductions(values, readNumber),
};

type W4Terms = Pick<JobTerms, Extract<keyof JobTerms, `w4${string}`>>;

export type W4Values = W4Terms & { w4ExtraPerPeriod: string };

export const W4_FORM: FormDefinition<W4Terms, W4Values> = {
  createValues: (terms) => ({
    w4MultipleJobs: terms.w4MultipleJobs,
    w4DependentCredit: formatInput(terms.w4DependentCredit, 'dollars'),
    w4OtherIncome: formatInput(terms.w4OtherIncome, 'dollars'),
    w4Deductions: formatInput(terms.w4Deductions, 'dollars'),
    w4ExtraPerPeriod: formatOptionalInput(terms.w4ExtraPerPeriod, 'dollars'),
    w4Exempt: terms.w4Exempt,
  }),
  schema: object({
    w4DependentCredit: amountSchema,
    w4OtherIncome: amountSchema,
    w4Deductions: amountSchema,
    w4ExtraPerPeriod: amountSchema,
  }),
  readValues: (values) => ({
    ...values,
    w4DependentCredit: readNumber(values.w4DependentCredit, 'dollars'),
    w4OtherIncome: readNumber(values.w4OtherIncome, 'dollars'),
    w4Deductions: readNumber(values.w4Deductions, 'dollars'),
    w4ExtraPerPeriod: readOptionalNumber(values.w4ExtraPerPeriod, 'dollars'),
  }),
};
