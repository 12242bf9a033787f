import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NextPaycheckAmount } from './NextPaycheckAmount';
import { APP_NAME } from '../../constants/labels';
import { GAP, MIN_TOUCH_SIZE } from '../../constants/theme';
import type { IsoDate } from '../../engine/dates';
import type { NextPaycheck, PeriodEstimate } from '../../engine/reports/periodEstimates';
import { formatDate } from '../../lib/dateFormat';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface HomeHeadlineProps {
  nextPaycheck: NextPaycheck | null;
  today: IsoDate;
  hasJobs: boolean;
  onOpenPaycheck: (estimates: readonly PeriodEstimate[]) => void;
  onOpenCalendar: () => void;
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
          <NextPaycheckAmount nextPaycheck={nextPaycheck} today={today} />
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
  calendarButton: { position: 'absolute', top: -11, right: -GAP },
});
