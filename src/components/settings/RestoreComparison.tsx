import type { ReactElement } from 'react';

import { summarizeData } from '../../lib/dataSummary';
import type { AppData } from '../../storage/appData';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { InfoRow } from '../ui/InfoRow';

interface RestoreComparisonProps {
  backupData: AppData;
  currentData: AppData;
}

export function RestoreComparison({
  backupData,
  currentData,
}: RestoreComparisonProps): ReactElement {
  return (
    <Card>
      <InfoRow icon="file-outline" title="In the backup" description={summarizeData(backupData)} />
      <Divider />
      <InfoRow
        icon="cellphone"
        tone="warning"
        title="On this phone now"
        description={summarizeData(currentData)}
      />
    </Card>
  );
}
