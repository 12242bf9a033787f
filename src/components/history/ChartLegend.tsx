import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getJobColorPair } from '../../constants/dataColors';
import type { MonthlyNet } from '../../engine/reports/monthTotals';
import { useTheme } from '../../hooks/useTheme';
import { formatMoney } from '../../lib/numberFormat';
import { AppText } from '../ui/AppText';
import { Dot } from '../ui/Dot';
import { layoutStyles } from '../ui/layoutStyles';

export function ChartLegend({ jobs }: Pick<MonthlyNet, 'jobs'>): ReactElement {
  const { scheme } = useTheme();
  return (
    <View style={styles.legend}>
      {jobs.map(({ job, net }) => (
        <View key={job.id} accessible style={[layoutStyles.row, styles.item]}>
          <Dot color={getJobColorPair(job.color, scheme).solid} />
          <AppText variant="caption" numberOfLines={1} style={layoutStyles.fill}>
            {job.name}
          </AppText>
          <AppText variant="label" color="text" isTabular>
            {formatMoney(net)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 4 },
  item: { gap: 6 },
});
