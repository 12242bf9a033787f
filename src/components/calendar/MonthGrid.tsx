import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HoursPill } from './HoursPill';
import { PaydayMarker } from './PaydayMarker';
import { WEEKDAY_NAMES } from '../../constants/labels';
import { groupByKey } from '../../engine/collections';
import {
  getStartOfWeek,
  getWeekRange,
  isInRange,
  listDates,
  listWeekdays,
  type DateRange,
  type IsoDate,
} from '../../engine/dates';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layoutStyles } from '../ui/layoutStyles';

interface MonthGridProps {
  month: DateRange;
  weekStart: number;
  renderDay: (date: IsoDate) => ReactElement;
}

export function MonthGrid({ month, weekStart, renderDay }: MonthGridProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const gridDates = listDates({
    start: getStartOfWeek(month.start, weekStart),
    end: getWeekRange(month.end, weekStart).end,
  });
  const weeks = [...groupByKey(gridDates, (date) => getStartOfWeek(date, weekStart))];
  const legendColors = { solid: colors.textSecondary, container: colors.border };
  const legendItems = [
    { label: 'Worked', symbol: <HoursPill text="8 h" colors={legendColors} isPlanned={false} /> },
    { label: 'Planned', symbol: <HoursPill text="8 h" colors={legendColors} isPlanned /> },
    { label: 'Payday', symbol: <PaydayMarker /> },
  ];
  return (
    <Card style={[styles.card, isNarrow && styles.wideCard]}>
      <View aria-hidden style={styles.week}>
        {listWeekdays(weekStart).map((weekday) => (
          <AppText
            key={weekday}
            variant="label"
            align="center"
            isScaleLimited
            style={layoutStyles.fill}
          >
            {WEEKDAY_NAMES[weekday][0]}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="Days">
        {weeks.map(([weekStartDate, dates]) => (
          <View key={weekStartDate} style={styles.week}>
            {dates.map((date) => (
              <View key={date} style={layoutStyles.fill}>
                {isInRange(date, month) && renderDay(date)}
              </View>
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {legendItems.map(({ label, symbol }) => (
          <View key={label} style={styles.legendItem}>
            {symbol}
            <AppText variant="caption">{label}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingHorizontal: 4, paddingVertical: 10 },
  // Extends into the page margins, so that seven 44-point cells fit a 320-point screen.
  wideCard: { marginHorizontal: -11, paddingHorizontal: 0 },
  week: { flexDirection: 'row' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    paddingTop: 4,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
