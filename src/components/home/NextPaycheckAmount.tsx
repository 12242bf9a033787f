import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../constants/theme';
import type { IsoDate } from '../../engine/dates';
import type { NextPaycheck } from '../../engine/reports/periodEstimates';
import { formatDaysUntil } from '../../lib/dateFormat';
import { formatCount, formatMoney } from '../../lib/numberFormat';
import { formatList } from '../../lib/text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Emphasis } from '../ui/Emphasis';

interface NextPaycheckAmountProps {
  nextPaycheck: NextPaycheck;
  today: IsoDate;
}

export function NextPaycheckAmount({ nextPaycheck, today }: NextPaycheckAmountProps): ReactElement {
  const { payday, estimates, net, netWithPlanned, workedMinutes, plannedMinutes } = nextPaycheck;
  const isPlannedOnly = workedMinutes === 0;
  const jobsText =
    estimates.length > 2
      ? formatCount(estimates.length, 'job')
      : formatList(estimates.map(({ job }) => job.name));
  return (
    <>
      <View style={styles.amountRow}>
        <AppText variant="display">{formatMoney(isPlannedOnly ? netWithPlanned : net)}</AppText>
        <Badge label={formatDaysUntil(payday, today)} tone="primary" background="surface" />
      </View>
      <AppText variant="secondary">Estimated take-home · {jobsText}</AppText>
      {isPlannedOnly && (
        <AppText variant="secondary">
          From planned shifts · <Emphasis>{formatMoney(net)}</Emphasis> worked so far
        </AppText>
      )}
      {!isPlannedOnly && plannedMinutes > 0 && (
        <AppText variant="secondary">
          <Emphasis>{formatMoney(netWithPlanned)}</Emphasis> with planned shifts
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amountRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
});
