import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartBar } from './ChartBar';
import { ChartLegend } from './ChartLegend';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { getYear, type IsoDate } from '../../engine/dates';
import type { MonthlyNet } from '../../engine/reports/monthTotals';
import { formatDate } from '../../lib/dateFormat';
import { formatMoney } from '../../lib/numberFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { InfoRow } from '../ui/InfoRow';
import { layoutStyles } from '../ui/layoutStyles';

interface TakeHomeChartProps {
  /** Oldest first. */
  months: readonly MonthlyNet[];
  today: IsoDate;
  hasEarlier: boolean;
  hasLater: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function TakeHomeChart({
  months,
  today,
  hasEarlier,
  hasLater,
  onStep,
}: TakeHomeChartProps): ReactElement {
  const [selectedStart, setSelectedStart] = useState<IsoDate | null>(null);
  const hasOtherPages = hasEarlier || hasLater;
  if (!hasOtherPages && months.every(({ total }) => total.isZero())) {
    return (
      <Card>
        <InfoRow
          icon="chart-bar"
          title="No take-home to chart yet"
          description="Each month gets a bar once a worked shift has its payday in it."
        />
      </Card>
    );
  }

  const selected =
    months.find(({ month }) => month.start === selectedStart) ??
    months.findLast(({ month, total }) => month.start <= today && !total.isZero()) ??
    months[months.length - 1];
  const maxTotal = Math.max(1, ...months.map(({ total }) => total.toNumber()));
  const monthStyle = getYear(selected.month.start) === getYear(today) ? 'month' : 'monthYear';
  return (
    <Card>
      <AppText variant="secondary">
        Estimated take-home in {formatDate(selected.month.start, monthStyle)}
      </AppText>
      <View style={styles.header}>
        <AppText variant="tabTitle" style={layoutStyles.fill}>
          {formatMoney(selected.total)}
        </AppText>
        {hasOtherPages && (
          <>
            <IconButton
              icon="chevron-left"
              label="Earlier months"
              isDisabled={!hasEarlier}
              onPress={() => onStep(-1)}
            />
            <IconButton
              icon="chevron-right"
              label="Later months"
              isDisabled={!hasLater}
              onPress={() => onStep(1)}
            />
          </>
        )}
      </View>
      <View role="radiogroup" aria-label="Take-home by payday month" style={styles.bars}>
        {months.map((monthlyNet) => (
          <ChartBar
            key={monthlyNet.month.start}
            monthlyNet={monthlyNet}
            maxTotal={maxTotal}
            isSelected={monthlyNet === selected}
            onPress={() => setSelectedStart(monthlyNet.month.start)}
          />
        ))}
      </View>
      {months.some(({ jobs }) => jobs.length > 1) && <ChartLegend jobs={selected.jobs} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -18,
    marginBottom: -8,
    marginRight: -10,
  },
  bars: { flexDirection: 'row', marginHorizontal: -8 },
});
