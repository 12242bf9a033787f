import type { ReactElement } from 'react';

import { useDialogs } from '../../hooks/useDialogs';
import type { Explanation } from '../../lib/explanations/types';
import type { PayStubRow } from '../../lib/payStubRows';
import { AmountRow } from '../ui/AmountRow';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { Sheet } from '../ui/Sheet';

/** A table of amounts. A row with an explanation opens it in a sheet, as another such table. */
export function PayBreakdown({ rows }: { rows: readonly PayStubRow[] }): ReactElement {
  const { openDialog } = useDialogs();

  function showExplanation(title: string, explanation: Explanation): void {
    void openDialog((closeDialog) => (
      <Sheet title={title} onDismiss={() => closeDialog(null)}>
        <AppText variant="secondary">{explanation.summary}</AppText>
        {explanation.rows.length > 0 && <PayBreakdown rows={explanation.rows} />}
      </Sheet>
    ));
  }

  return (
    <ListCard>
      {rows.map(({ explanation, ...row }, index) => (
        <AmountRow
          key={index}
          {...row}
          onPress={explanation ? () => showExplanation(row.label, explanation) : undefined}
        />
      ))}
    </ListCard>
  );
}
