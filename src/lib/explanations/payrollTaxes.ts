import type { Decimal } from 'decimal.js';

import type { DecimalString } from '../../engine/money';
import type { PayPeriod } from '../../engine/payPeriod';
import type { StatePayrollTax } from '../../engine/tax/payrollTaxes';
import type { PayrollTaxRule } from '../../engine/tax/types';
import type { Wages } from '../../engine/wages';
import { formatFractionAsPercent, formatMoney, formatWholeDollars } from '../numberFormat';
import { createRow, listSubtractionRows, listWageRows } from './rows';
import type { Explanation, ExplanationRow } from './types';

function listFlatTaxRows(
  { gross, ficaWages }: Wages,
  taxedWages: Decimal,
  rate: DecimalString
): ExplanationRow[] {
  return [
    ...listWageRows(gross, ficaWages, 'Health insurance'),
    ...listSubtractionRows('Pay over the yearly limit', ficaWages.minus(taxedWages)),
    { label: 'Rate', amount: `× ${formatFractionAsPercent(rate)}` },
  ];
}

export function explainSocialSecurity({ wages, withholding }: PayPeriod): Explanation {
  const { ssRate, ssWageBase } = withholding.taxTable.fica;
  return {
    summary: `This tax stops once a job has paid you ${formatWholeDollars(ssWageBase)} in a year. Before this paycheck, ${formatMoney(withholding.yearToDateWages)} of your logged pay counted toward that.`,
    rows: listFlatTaxRows(wages, withholding.socialSecurity.taxedWages, ssRate),
  };
}

export function explainMedicare({ wages, withholding }: PayPeriod): Explanation {
  const { medicareRate, addlMedicareRate, addlMedicareThreshold } = withholding.taxTable.fica;
  const { additionalWages } = withholding.medicare;
  const additionalPercent = formatFractionAsPercent(addlMedicareRate);
  const additionalRows = additionalWages.isZero()
    ? []
    : [createRow(`Plus ${additionalPercent} of`, additionalWages)];
  return {
    summary: `This tax has no limit. Another ${additionalPercent} is added once a job has paid you ${formatWholeDollars(addlMedicareThreshold)} in a year.`,
    rows: [...listFlatTaxRows(wages, wages.ficaWages, medicareRate), ...additionalRows],
  };
}

function describeLimit({ wageBase, annualCap, weeklyCap }: PayrollTaxRule): string {
  if (wageBase) return ` on the first ${formatWholeDollars(wageBase)} of a year’s pay`;
  if (annualCap) return `, up to ${formatMoney(annualCap)} a year`;
  return weeklyCap ? `, up to ${formatMoney(weeklyCap)} a week` : '';
}

export function explainStatePayrollTax(
  { wages, withholding }: PayPeriod,
  tax: StatePayrollTax
): Explanation {
  return {
    summary: `Employers in ${withholding.stateTable?.name} withhold this${describeLimit(tax.rule)}. If yours pays part of it, your stub will show less.`,
    rows: [
      ...listFlatTaxRows(wages, tax.taxedWages, tax.rule.rate),
      ...(tax.isCapped ? [createRow('Limit for this paycheck', tax.amount)] : []),
    ],
  };
}
