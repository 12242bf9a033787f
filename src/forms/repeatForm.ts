import { array, object } from 'yup';

import type { FormDefinition } from './formDefinition';
import {
  addDays,
  createDate,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonth,
  getWeekday,
  getYear,
  type DateRange,
  type IsoDate,
} from '../engine/dates';
import type { RepeatRule } from '../engine/logging/repeat';

const DEFAULT_WEEK_COUNT = 4;

/** An `intervalWeeks` of 0 means no repeat. */
export type RepeatValues = Omit<RepeatRule, 'intervalWeeks'> & { intervalWeeks: 0 | 1 | 2 };

function getDefaultEndDate(shiftDate: IsoDate): IsoDate {
  return addDays(shiftDate, DEFAULT_WEEK_COUNT * DAYS_PER_WEEK - 1);
}

/** A repeat can end up to one year after the shift's date. */
export function getRepeatEndRange(shiftDate: IsoDate): DateRange {
  const end = createDate(getYear(shiftDate) + 1, getMonth(shiftDate), getDayOfMonth(shiftDate));
  return { start: shiftDate, end };
}

export function readRepeatRule({ intervalWeeks, ...rule }: RepeatValues): RepeatRule | null {
  return intervalWeeks === 0 ? null : { ...rule, intervalWeeks };
}

export function createRepeatForm(
  shiftDate: IsoDate
): FormDefinition<{ repeatRule: RepeatRule | null }, RepeatValues> {
  return {
    createValues: ({ repeatRule }) =>
      repeatRule ?? {
        intervalWeeks: 1,
        weekdays: [getWeekday(shiftDate)],
        endDate: getDefaultEndDate(shiftDate),
      },
    schema: object({
      weekdays: array().when('intervalWeeks', ([intervalWeeks], schema) =>
        intervalWeeks === 0 ? schema : schema.min(1, 'Choose at least one day.')
      ),
    }),
    readValues: (values) => ({ repeatRule: readRepeatRule(values) }),
  };
}

/** Keeps `rule.endDate` within its allowed range after the shift's date has changed. */
export function clampRepeatEndDate(rule: RepeatRule, shiftDate: IsoDate): RepeatRule {
  const { start, end } = getRepeatEndRange(shiftDate);
  if (rule.endDate < start) return { ...rule, endDate: getDefaultEndDate(shiftDate) };
  return rule.endDate > end ? { ...rule, endDate: end } : rule;
}
