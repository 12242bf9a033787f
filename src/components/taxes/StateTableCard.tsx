import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IsoDate } from '../../engine/dates';
import { getStateEdition } from '../../engine/tax/taxTables';
import type { StateTable } from '../../engine/tax/types';
import { formatFractionAsPercent } from '../../lib/numberFormat';
import { describeProvisionalTable } from '../../lib/taxTableFormat';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Emphasis } from '../ui/Emphasis';
import { layoutStyles } from '../ui/layoutStyles';

const STATUS_LABELS: Record<StateTable['status'], string> = {
  published: 'Published',
  carriedForward: 'Last year’s tables',
  derived: 'From tax rates',
};

interface StateTableCardProps {
  stateTable: StateTable;
  year: number;
  today: IsoDate;
}

export function StateTableCard({ stateTable, year, today }: StateTableCardProps): ReactElement {
  const edition = getStateEdition(stateTable, today);
  const provisionalText = describeProvisionalTable(stateTable, year);
  return (
    <Card>
      <View style={layoutStyles.splitRow}>
        <AppText weight="bold">{stateTable.name}</AppText>
        <Badge
          label={STATUS_LABELS[stateTable.status]}
          tone={provisionalText ? 'warning' : 'success'}
        />
      </View>
      {provisionalText && (
        <AppText variant="secondary" color="text">
          {provisionalText}
        </AppText>
      )}
      <AppText variant="caption" selectable>
        {edition ? `Source: ${edition.source}` : 'No state income tax on wages.'}
      </AppText>
      {stateTable.payrollTaxes.map(({ name, rate }) => (
        <DetailRow key={name} label={name}>
          <Emphasis>{formatFractionAsPercent(rate)}</Emphasis>
        </DetailRow>
      ))}
    </Card>
  );
}
