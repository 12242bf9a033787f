import type { Decimal } from 'decimal.js';

import type { PayPeriod } from '../../engine/payPeriod';
import type { StateFormulaResult } from '../../engine/tax/stateFormula';
import { formatCount, formatFractionAsPercent } from '../numberFormat';
import {
  createAnnualTaxableRow,
  createRow,
  describeBracket,
  listAdditionRows,
  listSubtractionRows,
  listWageRows,
} from './rows';
import type { Explanation, ExplanationRow } from './types';

const PRE_TAX_LABEL = 'Pre-tax deductions';

function createAnnualWagesRow(annualWages: Decimal, periodsPerYear: number): ExplanationRow {
  return createRow('A year at this pay', annualWages, `× ${periodsPerYear} paychecks`);
}

function describeDivision(annualTax: Decimal, periodsPerYear: number): string {
  return annualTax.isZero() ? 'never below $0' : `÷ ${periodsPerYear}`;
}

export function explainFederalTax({ wages, jobTerms, withholding }: PayPeriod): Explanation {
  if (jobTerms.w4Exempt) {
    return {
      summary: 'Your W-4 for this job says exempt, so no federal income tax is withheld.',
      rows: [],
    };
  }
  const { federal, periodsPerYear, taxTable } = withholding;
  const step2Text = jobTerms.w4MultipleJobs
    ? ' Your W-4’s Step 2 box selects the higher two-job rates.'
    : '';
  return {
    summary: `Payroll works out a year’s tax as if every paycheck were this one, using the IRS’s ${taxTable.year} tables.${step2Text}`,
    rows: [
      ...listWageRows(wages.gross, wages.taxableWages, PRE_TAX_LABEL),
      createAnnualWagesRow(federal.annualWages, periodsPerYear),
      ...listAdditionRows('Other income on your W-4', jobTerms.w4OtherIncome),
      ...listSubtractionRows('Deductions on your W-4', jobTerms.w4Deductions),
      ...listSubtractionRows('Standard deduction', federal.standardDeduction),
      createAnnualTaxableRow(federal.annualTaxable),
      createRow('Yearly tax', federal.annualTaxBeforeCredit, describeBracket(federal.bracket)),
      ...listSubtractionRows('Credit for dependents', jobTerms.w4DependentCredit),
      createRow(
        'This paycheck’s share',
        federal.periodTax,
        describeDivision(federal.annualTax, periodsPerYear)
      ),
      ...listAdditionRows('Extra withholding', federal.extraWithholding),
    ],
  };
}

function explainStateFormula(
  { wages, withholding }: PayPeriod,
  formula: StateFormulaResult
): Explanation {
  const { periodsPerYear, stateTable } = withholding;
  const wageRows = [
    ...listWageRows(wages.gross, formula.periodWages, PRE_TAX_LABEL),
    createAnnualWagesRow(formula.annualWages, periodsPerYear),
  ];
  if (formula.isBelowLowIncomeLimit) {
    return {
      summary: `${stateTable?.name} withholds no income tax at this level of pay.`,
      rows: wageRows,
    };
  }
  const roundingText = formula.isRoundedToDollar ? ', to the nearest dollar' : '';
  return {
    summary: `Payroll works out a year’s tax as if every paycheck were this one, using the formula for ${stateTable?.name}.`,
    rows: [
      ...wageRows,
      ...listSubtractionRows('State deduction', formula.standardDeduction),
      ...listSubtractionRows('Social Security and Medicare', formula.ficaDeduction),
      ...listSubtractionRows('Federal tax', formula.federalTaxDeduction),
      ...listSubtractionRows(
        formatCount(formula.allowanceCount, 'allowance'),
        formula.allowanceExemption
      ),
      createAnnualTaxableRow(formula.annualTaxable),
      createRow('Yearly tax', formula.bracketTax, describeBracket(formula.bracket)),
      ...listAdditionRows('State adjustment', formula.addedTax),
      ...listSubtractionRows('State credits', formula.credits),
      createRow(
        'This paycheck’s share',
        formula.amount,
        describeDivision(formula.annualTax, periodsPerYear) + roundingText
      ),
    ],
  };
}

export function explainStateTax(period: PayPeriod): Explanation {
  const { wages, withholding } = period;
  const { state, stateTable } = withholding;
  switch (state.method) {
    case 'noStateSelected':
      return {
        summary:
          'No state is chosen for this payday, so state tax isn’t included. Choose one in Settings, under Tax profile.',
        rows: [],
      };
    case 'noIncomeTax':
      return { summary: `${stateTable?.name} has no income tax on wages.`, rows: [] };
    case 'override':
      return {
        summary:
          'This uses the state rate override in your tax profile instead of your state’s tables.',
        rows: [
          ...listWageRows(wages.gross, wages.taxableWages, PRE_TAX_LABEL),
          { label: 'Your rate', amount: `× ${state.percent}%` },
        ],
      };
    case 'formula':
      return explainStateFormula(period, state.formula);
  }
}

export function explainLocalTax({ wages, withholding }: PayPeriod): Explanation | null {
  const { local, periodsPerYear } = withholding;
  if (local.method === 'localRate') {
    return {
      summary: 'This uses the local tax rate in your tax profile.',
      rows: [
        ...listWageRows(wages.gross, wages.ficaWages, 'Health insurance'),
        { label: 'Your rate', amount: `× ${local.percent}%` },
      ],
    };
  }
  if (local.method !== 'county') return null;
  return {
    summary: 'Your county taxes the same yearly amount as your state, at its own rate.',
    rows: [
      createAnnualTaxableRow(local.annualTaxable),
      { label: `Rate for ${local.county}`, amount: `× ${formatFractionAsPercent(local.rate)}` },
      { label: 'Paychecks a year', amount: `÷ ${periodsPerYear}` },
    ],
  };
}
