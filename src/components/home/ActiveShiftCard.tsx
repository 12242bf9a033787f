import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MS_PER_MINUTE, MS_PER_SECOND } from '../../engine/dates';
import { inferClockedPay } from '../../engine/logging/inheritedPay';
import { calculateShiftImpact } from '../../engine/logging/shiftImpact';
import { convertToShift, getBreakMs, getPaidMs } from '../../engine/logging/timeClock';
import type { PayCalculator } from '../../engine/payCalculator';
import type { ActiveShift } from '../../engine/records';
import { getPaidMinutes } from '../../engine/shifts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTheme } from '../../hooks/useTheme';
import { formatDate, formatTime } from '../../lib/dateFormat';
import { formatMoney, formatTimer } from '../../lib/numberFormat';
import { joinDetails } from '../../lib/text';
import { JobSummary } from '../jobs/JobSummary';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Emphasis } from '../ui/Emphasis';
import { IconButton } from '../ui/IconButton';
import { layoutStyles } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';

interface ActiveShiftCardProps {
  activeShift: ActiveShift;
  calculator: PayCalculator;
  onSetBreak: (isOnBreak: boolean) => void;
  onClockOut: () => void;
  onDiscard: () => void;
}

function formatElapsedTime(elapsedMs: number): string {
  return formatTimer(Math.floor(elapsedMs / MS_PER_SECOND));
}

export function ActiveShiftCard({
  activeShift,
  calculator,
  onSetBreak,
  onClockOut,
  onDiscard,
}: ActiveShiftCardProps): ReactElement {
  const now = useCurrentTime(MS_PER_SECOND);
  const { job } = calculator;
  const { colors } = useTheme();
  const isOnBreak = activeShift.breakStartedAt !== null;
  // The timer advances every second, but pay changes only with the minute.
  const currentMinuteStart = now - (now % MS_PER_MINUTE);
  const earnedGross = useMemo(() => {
    const shift = inferClockedPay(
      convertToShift(activeShift, currentMinuteStart),
      calculator.sortedShifts
    );
    return getPaidMinutes(shift) > 0 ? calculateShiftImpact(calculator, shift).gross : 0;
  }, [activeShift, calculator, currentMinuteStart]);
  const { breakMinutes } = convertToShift(activeShift, now);
  const subtitle = joinDetails(
    `Clocked in ${formatDate(activeShift.date, 'weekday')} ${formatTime(activeShift.startMinute)}`,
    !isOnBreak && breakMinutes > 0 && `${breakMinutes} min break`
  );
  return (
    <Card style={{ borderColor: colors.primary }}>
      <View style={[layoutStyles.row, styles.header]}>
        <JobSummary job={job} title={job.name} subtitle={subtitle} />
        <IconButton
          icon="trash-can-outline"
          size={20}
          color="textSecondary"
          label="Discard running shift"
          onPress={onDiscard}
        />
      </View>
      <View accessible style={layoutStyles.splitRow}>
        <AppText
          role="timer"
          variant="amount"
          isTabular
          color={isOnBreak ? 'textSecondary' : 'text'}
        >
          {formatElapsedTime(getPaidMs(activeShift, now))}
        </AppText>
        <View style={layoutStyles.trailing}>
          <AppText variant="title" color="success" align="right" isTabular>
            {formatMoney(earnedGross)}
          </AppText>
          <AppText variant="caption" align="right">
            est. gross so far
          </AppText>
        </View>
      </View>
      {isOnBreak && (
        <Notice icon="coffee-outline" tone="warning">
          On an unpaid break: <Emphasis>{formatElapsedTime(getBreakMs(activeShift, now))}</Emphasis>
        </Notice>
      )}
      <Columns>
        <Button
          variant="secondary"
          label={isOnBreak ? 'End break' : 'Take a break'}
          onPress={() => onSetBreak(!isOnBreak)}
        />
        <Button label="Clock out" onPress={onClockOut} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch area, with the card's padding.
  header: { marginRight: -12 },
});
