import { object } from 'yup';

import { createTextSchema, findDurationError, readDuration } from './fields';
import type { FormDefinition } from './formDefinition';
import type { HourlyPay } from './shiftPayForm';
import { SHIFT_TIPS_FORM, TIP_SCHEMAS } from './shiftTipsForm';
import { MAX_NOTE_LENGTH } from '../constants/limits';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type IsoDate } from '../engine/dates';
import { calculateElapsedMinutes } from '../engine/localTime';
import type { RepeatRule } from '../engine/logging/repeat';
import type { Shift, ShiftStatus } from '../engine/records';
import { getShiftPay } from '../engine/shifts';
import { parseNumber } from '../lib/inputParsing';
import { formatDurationInput } from '../lib/numberFormat';

export type ShiftTimes = Pick<
  Shift,
  'startMinute' | 'endMinute' | 'durationMinutes' | 'breakMinutes'
>;

interface ShiftTimeValues {
  entryMode: 'times' | 'duration';
  startMinute: number;
  endMinute: number;
  /** Its validation error describes the span in both entry modes. */
  duration: string;
  breakMinutes: string;
}

export interface ShiftFormValues extends ShiftTimeValues {
  jobId: string;
  status: ShiftStatus;
  date: IsoDate;
  note: string;
  paycheckTips: string;
  cashTips: string;
  hourlyPay: HourlyPay;
  repeatRule: RepeatRule | null;
}

export const FIRST_SHIFT_TIMES = {
  startMinute: 9 * MINUTES_PER_HOUR,
  endMinute: 17 * MINUTES_PER_HOUR,
  durationMinutes: 8 * MINUTES_PER_HOUR,
  breakMinutes: 0,
} satisfies ShiftTimes;

export function createTimeValues(times: ShiftTimes): ShiftTimeValues {
  return {
    entryMode: times.startMinute === null ? 'duration' : 'times',
    startMinute: times.startMinute ?? FIRST_SHIFT_TIMES.startMinute,
    endMinute: times.endMinute ?? FIRST_SHIFT_TIMES.endMinute,
    duration: formatDurationInput(times.durationMinutes),
    breakMinutes: String(times.breakMinutes),
  };
}

/** Returns null unless the text is empty or a non-negative integer. */
function readBreakMinutes(text = ''): number | null {
  if (text.trim() === '') return 0;
  const minutes = parseNumber(text, 'minutes');
  return minutes?.isInteger() && !minutes.isNegative() ? minutes.toNumber() : null;
}

/** `baseShift` supplies the identity fields, and the span while the date and times are unedited. */
export function createShiftForm(baseShift: Shift): FormDefinition<Shift, ShiftFormValues> {
  function readSpanMinutes({
    entryMode,
    duration = '',
    date,
    startMinute,
    endMinute,
  }: ShiftFormValues): number {
    if (entryMode === 'duration') return readDuration(duration) ?? 0;
    // Recalculating unedited times would change the span after a change of time zone.
    const isUnedited =
      date === baseShift.date &&
      startMinute === baseShift.startMinute &&
      endMinute === baseShift.endMinute;
    return isUnedited
      ? baseShift.durationMinutes
      : calculateElapsedMinutes(date, startMinute, endMinute);
  }

  function findSpanError(durationText: string, values: ShiftFormValues): string | null {
    const spanMinutes = readSpanMinutes(values);
    if (spanMinutes - (readBreakMinutes(values.breakMinutes) ?? 0) > MINUTES_PER_DAY) {
      return 'A shift can be at most 24 hours.';
    }
    if (values.entryMode === 'duration') return findDurationError(durationText, Infinity);
    return spanMinutes > 0 ? null : 'Clocks skip this hour on this date. Pick other times.';
  }

  function findBreakError(breakText: string, values: ShiftFormValues): string | null {
    const breakMinutes = readBreakMinutes(breakText);
    if (breakMinutes === null) return 'Enter the break in whole minutes, like 45.';
    const spanMinutes = readSpanMinutes(values);
    return spanMinutes > 0 && breakMinutes >= spanMinutes
      ? 'The break must be shorter than the shift.'
      : null;
  }

  return {
    createValues: (shift) => {
      const { paycheckTips, cashTips, ...hourlyPay } = getShiftPay(shift);
      return {
        ...createTimeValues(shift),
        jobId: shift.jobId,
        status: shift.status,
        date: shift.date,
        note: shift.note,
        ...SHIFT_TIPS_FORM.createValues({ paycheckTips, cashTips }),
        hourlyPay,
        repeatRule: null,
      };
    },
    schema: object({
      duration: createTextSchema(findSpanError),
      breakMinutes: createTextSchema(findBreakError),
      ...TIP_SCHEMAS,
      note: createTextSchema((note) =>
        note.length > MAX_NOTE_LENGTH
          ? `Use at most ${MAX_NOTE_LENGTH} characters. This note has ${note.length}.`
          : null
      ),
    }),
    readValues: (values) => ({
      ...baseShift,
      ...values.hourlyPay,
      jobId: values.jobId,
      status: values.status,
      date: values.date,
      startMinute: values.entryMode === 'times' ? values.startMinute : null,
      endMinute: values.entryMode === 'times' ? values.endMinute : null,
      durationMinutes: readSpanMinutes(values),
      breakMinutes: readBreakMinutes(values.breakMinutes) ?? 0,
      note: values.note.trim(),
      ...SHIFT_TIPS_FORM.readValues(values),
    }),
  };
}
