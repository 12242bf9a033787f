import type { ReactElement } from 'react';

import type { EstimateTotals } from '../../engine/reports/periodEstimates';
import { formatHours, formatMoney } from '../../lib/numberFormat';
import { StatCard } from '../ui/StatCard';

export function CombinedTotalsCard({ totals }: { totals: EstimateTotals }): ReactElement {
  return (
    <StatCard
      title="All jobs, current periods · estimate"
      stats={[
        { label: 'Worked', value: formatHours(totals.workedMinutes) },
        { label: 'Gross', value: formatMoney(totals.gross) },
        { label: 'Take-home', value: formatMoney(totals.net) },
      ]}
    />
  );
}
