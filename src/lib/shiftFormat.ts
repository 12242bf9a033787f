import { formatClockDigits, formatDate, formatTime, getMeridiem } from './dateFormat';
import { formatHourCount, formatHours, formatMoney, formatRate } from './numberFormat';
import { joinDetails } from './text';
import { EARNINGS_TYPE_LABELS } from '../constants/labels';
import { endsNextDay } from '../engine/localTime';
import { isNonzero, sumAmounts } from '../engine/money';
import type { Shift, ShiftPay } from '../engine/records';
import { getPaidMinutes, getShiftPay, isPlanned } from '../engine/shifts';

/** Returns the clock times, or the paid hours of a shift without times. */
export function formatShiftTitle(shift: Shift): string {
  if (shift.startMinute !== null && shift.endMinute !== null) {
    return `${formatTime(shift.startMinute)} – ${formatTime(shift.endMinute)}`;
  }
  const hourCount = formatHourCount(getPaidMinutes(shift));
  return `${hourCount} ${hourCount === '1' ? 'hour' : 'hours'}`;
}

/** Shortens "4:00 PM – 10:00 PM" to "4 – 10 PM". */
export function formatCompactShiftTitle(shift: Shift): string {
  const { startMinute, endMinute } = shift;
  if (startMinute === null || endMinute === null) return formatShiftTitle(shift);
  const sharesMeridiem =
    getMeridiem(startMinute) === getMeridiem(endMinute) && !endsNextDay(startMinute, endMinute);
  const startText = sharesMeridiem ? formatClockDigits(startMinute) : formatTime(startMinute);
  return `${startText} – ${formatTime(endMinute)}`.replaceAll(':00', '');
}

export function describeNewShift(shift: Shift): string {
  const verb = isPlanned(shift) ? 'Planned' : 'Logged';
  const summary = `${verb} ${formatHours(getPaidMinutes(shift))} on ${formatDate(shift.date, 'weekdayMonthDay')}`;
  return joinDetails(summary, describeShiftPay(shift));
}

/** Returns an empty string for a shift at the usual rate. Tips are not included. */
export function describeShiftPay(shift: Partial<ShiftPay>): string {
  const pay = getShiftPay(shift);
  return joinDetails(
    pay.payType === 'paidLeave' && EARNINGS_TYPE_LABELS.paidLeave,
    pay.payType === 'premium' && `Holiday ${pay.premiumMultiplier}×`,
    pay.hourlyRateOverride !== null && `${formatRate(pay.hourlyRateOverride)}/h`,
    isNonzero(pay.differentialPerHour) && `+${formatRate(pay.differentialPerHour)}/h`,
    isNonzero(pay.bonus) && `${formatMoney(pay.bonus)} bonus`
  );
}

/** Returns the details that `formatShiftTitle` omits. */
export function describeShift(shift: Shift): string {
  const { startMinute, endMinute, breakMinutes } = shift;
  const { paycheckTips, cashTips } = getShiftPay(shift);
  const tips = sumAmounts([paycheckTips, cashTips]);
  const hasTimes = startMinute !== null && endMinute !== null;
  return joinDetails(
    hasTimes && formatHours(getPaidMinutes(shift)),
    hasTimes && endsNextDay(startMinute, endMinute) && 'ends next day',
    breakMinutes > 0 && `${breakMinutes} min break`,
    describeShiftPay(shift),
    !tips.isZero() && `${formatMoney(tips)} tips`
  );
}
