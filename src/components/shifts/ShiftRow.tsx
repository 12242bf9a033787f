import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHIFT_STATUS_LABELS } from '../../constants/labels';
import { getDayOfMonth } from '../../engine/dates';
import type { Shift } from '../../engine/records';
import { isWorked } from '../../engine/shifts';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { formatDate } from '../../lib/dateFormat';
import { describeShift, formatCompactShiftTitle, formatShiftTitle } from '../../lib/shiftFormat';
import { joinDetails } from '../../lib/text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';

interface ShiftRowProps {
  shift: Shift;
  /** Precedes the details, for a list that mixes jobs or months. */
  context?: string;
  onPress: (shift: Shift) => void;
}

export function ShiftRow({ shift, context, onPress }: ShiftRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const details = joinDetails(context, describeShift(shift));
  const status = SHIFT_STATUS_LABELS[shift.status];
  const labelParts = [
    formatDate(shift.date, 'weekdayMonthDay'),
    formatShiftTitle(shift),
    details,
    status,
    shift.note,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(shift)}
      style={[layoutStyles.listRow, styles.row]}
    >
      <View style={styles.date}>
        <AppText variant="title" weight="extrabold" isScaleLimited>
          {getDayOfMonth(shift.date)}
        </AppText>
        <AppText variant="caption" isScaleLimited>
          {formatDate(shift.date, 'weekday')}
        </AppText>
      </View>
      <View style={layoutStyles.fill}>
        <View style={layoutStyles.splitRow}>
          <AppText weight="semibold" style={layoutStyles.shrink}>
            {isNarrow ? formatCompactShiftTitle(shift) : formatShiftTitle(shift)}
          </AppText>
          <Badge label={status} tone={isWorked(shift) ? 'success' : 'warning'} />
        </View>
        {details !== '' && <AppText variant="caption">{details}</AppText>}
        {shift.note !== '' && (
          <View style={styles.note}>
            <Icon name="note-text-outline" size={14} />
            <AppText variant="caption" numberOfLines={1} style={layoutStyles.fill}>
              {shift.note}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  note: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 3 },
  date: { minWidth: 34, alignItems: 'center' },
});
