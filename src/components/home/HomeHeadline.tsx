import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { APP_NAME } from '../../constants/labels';
import { GAP, MIN_TOUCH_SIZE } from '../../constants/theme';
import type { IsoDate } from '../../engine/dates';
import type { NextPaycheck, PeriodEstimate } from '../../engine/reports/periodEstimates';
import { formatDate, formatDaysUntil } from '../../lib/dateFormat';
import { formatCount, formatMoney } from '../../lib/numberFormat';
import { formatList } from '../../lib/text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Emphasis } from '../ui/Emphasis';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface HomeHeadlineProps {
  nextPaycheck: NextPaycheck | null;
  today: IsoDate;
  hasJobs: boolean;
  onOpenPaycheck: (estimates: readonly PeriodEstimate[]) => void;
  onOpenCalendar: () => void;
}

function formatJobNames(estimates: readonly PeriodEstimate[]): string {
  return estimates.length > 2
    ? formatCount(estimates.length, 'job')
    : formatList(estimates.map(({ job }) => job.name));
}

export function HomeHeadline({
  nextPaycheck,
  today,
  hasJobs,
  onOpenPaycheck,
  onOpenCalendar,
}: HomeHeadlineProps): ReactElement {
  return (
    <View>
      {nextPaycheck ? (
        <Touchable onPress={() => onOpenPaycheck(nextPaycheck.estimates)}>
          <AppText weight="semibold" style={styles.title}>
            Next paycheck · {formatDate(nextPaycheck.payday, 'weekdayMonthDay')}
          </AppText>
          <View style={styles.amountRow}>
            <AppText variant="display">{formatMoney(nextPaycheck.net)}</AppText>
            <Badge
              label={formatDaysUntil(nextPaycheck.payday, today)}
              tone="primary"
              background="surface"
            />
          </View>
          <AppText variant="secondary">
            Estimated take-home · {formatJobNames(nextPaycheck.estimates)}
          </AppText>
          {nextPaycheck.plannedMinutes > 0 && (
            <AppText variant="secondary">
              <Emphasis>{formatMoney(nextPaycheck.netWithPlanned)}</Emphasis> with planned shifts
            </AppText>
          )}
        </Touchable>
      ) : (
        <>
          <AppText role="heading" variant="tabTitle" style={styles.title}>
            {APP_NAME}
          </AppText>
          <AppText variant="secondary">
            {hasJobs ? 'Log a shift to see your next paycheck.' : formatDate(today, 'long')}
          </AppText>
        </>
      )}
      {hasJobs && (
        <View style={styles.calendarButton}>
          <IconButton icon="calendar-month-outline" label="Calendar" onPress={onOpenCalendar} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: MIN_TOUCH_SIZE, marginBottom: 6 },
  amountRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
  calendarButton: { position: 'absolute', top: -11, right: -GAP },
});
