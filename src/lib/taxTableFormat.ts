import type { StateTable } from '../engine/tax/types';

/** Returns null for a state whose tables for `tableYear` are published. */
export function describeProvisionalTable(
  { name, status }: StateTable,
  tableYear: number
): string | null {
  switch (status) {
    case 'published':
      return null;
    case 'carriedForward':
      return `The ${tableYear} tables for ${name} weren’t available, so its ${tableYear - 1} tables are used.`;
    case 'derived':
      return `The ${tableYear} tables for ${name} weren’t available, so they’re worked out from its ${tableYear} tax rates.`;
  }
}

/** Returns null when the table of `taxYear` itself is in use. */
export function describeSubstitutedYear(taxYear: number, tableYear: number): string | null {
  return taxYear === tableYear
    ? null
    : `Shiftworth has no tax tables for ${taxYear}, so the ${tableYear} tables are used.`;
}
