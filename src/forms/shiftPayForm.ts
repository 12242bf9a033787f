import { object } from 'yup';

import {
  createNumberSchema,
  createTextSchema,
  findNumberError,
  formatInput,
  formatOptionalInput,
  readNumber,
  readOptionalNumber,
} from './fields';
import type { FormDefinition } from './formDefinition';
import { NUMBER_LIMITS } from '../constants/limits';
import { DEFAULT_SHIFT_PAY } from '../engine/defaults';
import type { ShiftPay } from '../engine/records';

export type HourlyPay = Omit<ShiftPay, 'paycheckTips' | 'cashTips'>;

export type ShiftPayValues = HourlyPay & { hourlyRateOverride: string };

export const SHIFT_PAY_FORM: FormDefinition<HourlyPay, ShiftPayValues> = {
  createValues: (pay) => ({
    ...pay,
    hourlyRateOverride: formatOptionalInput(pay.hourlyRateOverride, 'dollars'),
    differentialPerHour: formatInput(pay.differentialPerHour, 'dollars'),
    bonus: formatInput(pay.bonus, 'dollars'),
  }),
  schema: object({
    premiumMultiplier: createTextSchema<ShiftPayValues>((text, { payType }) =>
      payType === 'premium'
        ? findNumberError(text, NUMBER_LIMITS.premiumMultiplier, 'Enter a number, like 1.5.')
        : null
    ),
    hourlyRateOverride: createNumberSchema(NUMBER_LIMITS.hourlyRate),
    differentialPerHour: createNumberSchema(NUMBER_LIMITS.differential),
    bonus: createNumberSchema(NUMBER_LIMITS.amount),
  }),
  readValues: (values) => ({
    payType: values.payType,
    premiumMultiplier:
      values.payType === 'premium'
        ? readNumber(values.premiumMultiplier, 'multiplier')
        : DEFAULT_SHIFT_PAY.premiumMultiplier,
    hourlyRateOverride: readOptionalNumber(values.hourlyRateOverride, 'dollars'),
    differentialPerHour: readNumber(values.differentialPerHour, 'dollars'),
    bonus: readNumber(values.bonus, 'dollars'),
  }),
};
