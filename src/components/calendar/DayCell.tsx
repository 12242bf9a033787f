import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HoursPill } from './HoursPill';
import { PaydayMarker } from './PaydayMarker';
import { getJobColorPair } from '../../constants/dataColors';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { groupByKey } from '../../engine/collections';
import { getDayOfMonth, type IsoDate } from '../../engine/dates';
import type { Job, Shift } from '../../engine/records';
import { sumPaidMinutes } from '../../engine/shifts';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { formatDate } from '../../lib/dateFormat';
import { formatHourCount } from '../../lib/numberFormat';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const MAX_PILL_COUNT = 2;

interface DayCellProps {
  date: IsoDate;
  shifts: readonly Shift[];
  jobsById: ReadonlyMap<string, Job>;
  isPayday: boolean;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({
  date,
  shifts,
  jobsById,
  isPayday,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const groups = [...groupByKey(shifts, ({ jobId, status }) => `${jobId}/${status}`)];
  const totals = groups.flatMap(([key, group]) => {
    const job = jobsById.get(group[0].jobId);
    return job ? [{ key, job, status: group[0].status, minutes: sumPaidMinutes(group) }] : [];
  });
  const labelParts = [
    formatDate(date, 'long'),
    isToday && 'today',
    isPayday && 'payday',
    ...totals.map(
      ({ job, status, minutes }) => `${formatHourCount(minutes)} hours ${status} at ${job.name}`
    ),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <View style={styles.dayRow}>
        <View style={isToday && styles.today}>
          <AppText
            variant="secondary"
            weight="semibold"
            color={isToday ? 'onPrimary' : 'text'}
            isScaleLimited
          >
            {getDayOfMonth(date)}
          </AppText>
        </View>
        {isPayday && (
          <View style={styles.paydayMarker}>
            <PaydayMarker />
          </View>
        )}
      </View>
      {totals.slice(0, MAX_PILL_COUNT).map(({ key, job, status, minutes }) => (
        <HoursPill
          key={key}
          text={`${formatHourCount(minutes, 1)} h`}
          colors={getJobColorPair(job.color, scheme)}
          isPlanned={status === 'planned'}
        />
      ))}
      {totals.length > MAX_PILL_COUNT && (
        <AppText variant="caption" align="center" isScaleLimited>
          +{totals.length - MAX_PILL_COUNT}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flexGrow: 1,
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: 10,
    borderColor: 'transparent',
  },
  paydayMarker: { position: 'absolute', top: -3, right: -3 },
  selectedCell: { borderColor: colors.primary },
  dayRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 22,
  },
  today: {
    minWidth: 24,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: colors.primary,
  },
}));
