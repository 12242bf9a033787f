import type { ReactElement } from 'react';

import { getYear } from '../../engine/dates';
import type { PayPeriod } from '../../engine/payPeriod';
import { describeProvisionalTable, describeSubstitutedYear } from '../../lib/taxTableFormat';
import { NoStateNotice } from '../taxes/NoStateNotice';
import { Notice } from '../ui/Notice';

interface TaxNoticesProps {
  period: PayPeriod;
  onEditTaxProfile: () => void;
}

export function TaxNotices({ period, onEditTaxProfile }: TaxNoticesProps): ReactElement {
  const { taxTable, stateTable, state, local } = period.withholding;
  const yearText = describeSubstitutedYear(getYear(period.payday), taxTable.year);
  const provisionalText =
    stateTable && state.method === 'formula' && describeProvisionalTable(stateTable, taxTable.year);
  return (
    <>
      {state.method === 'noStateSelected' && <NoStateNotice onPress={onEditTaxProfile} />}
      {local.method === 'noCountySelected' && (
        <Notice
          icon="map-marker-outline"
          tone="warning"
          action={{ label: 'Choose your county', onPress: onEditTaxProfile }}
        >
          County tax isn’t included.
        </Notice>
      )}
      {yearText && <Notice>{yearText}</Notice>}
      {provisionalText && <Notice>{provisionalText}</Notice>}
    </>
  );
}
