import { Decimal } from 'decimal.js';

import { isNonzero } from '../../engine/money';
import type { Bracket } from '../../engine/tax/types';
import {
  formatDeduction,
  formatFractionAsPercent,
  formatMoney,
  formatWholeDollars,
} from '../numberFormat';
import type { ExplanationRow } from './types';

export function createRow(label: string, amount: Decimal.Value, detail?: string): ExplanationRow {
  return { label, detail, amount: formatMoney(amount) };
}

export function createSubtotalRow(
  label: string,
  amount: Decimal.Value,
  detail?: string
): ExplanationRow {
  return { ...createRow(label, amount, detail), emphasis: 'subtotal' };
}

export function createTotalRow(
  label: string,
  amount: Decimal.Value,
  detail?: string
): ExplanationRow {
  return { ...createRow(label, amount, detail), emphasis: 'total' };
}

export function createAnnualTaxableRow(annualTaxable: Decimal): ExplanationRow {
  return createSubtotalRow(
    'Yearly taxable pay',
    annualTaxable,
    annualTaxable.isZero() ? 'never below $0' : undefined
  );
}

/** Returns no row for a zero amount. */
export function listSubtractionRows(label: string, amount: Decimal.Value): ExplanationRow[] {
  return new Decimal(amount).isZero() ? [] : [{ label, amount: formatDeduction(amount) }];
}

/** Returns no row for a zero amount. */
export function listAdditionRows(label: string, amount: Decimal.Value): ExplanationRow[] {
  return new Decimal(amount).isZero() ? [] : [{ label, amount: `+${formatMoney(amount)}` }];
}

/** Leads from gross pay to the wages on which a tax is calculated. */
export function listWageRows(
  gross: Decimal,
  taxedWages: Decimal,
  exclusionLabel: string
): ExplanationRow[] {
  if (gross.equals(taxedWages)) return [createRow('Gross pay', gross)];
  return [
    createRow('Gross pay', gross),
    ...listSubtractionRows(exclusionLabel, gross.minus(taxedWages)),
    createSubtotalRow('Taxable pay', taxedWages),
  ];
}

export function describeBracket({ floor, base, rate }: Bracket): string {
  const percent = formatFractionAsPercent(rate);
  if (!isNonzero(floor)) return `${percent} of that`;
  const marginalText = `${percent} over ${formatWholeDollars(floor)}`;
  return isNonzero(base) ? `${formatMoney(base)} + ${marginalText}` : marginalText;
}
