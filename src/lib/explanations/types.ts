export interface ExplanationRow {
  label: string;
  detail?: string;
  amount: string;
  emphasis?: 'subtotal' | 'total';
}

/** The arithmetic behind one pay stub line, from the engine's intermediate amounts. */
export interface Explanation {
  summary: string;
  rows: ExplanationRow[];
}
