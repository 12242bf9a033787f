import { object } from 'yup';

import { createNumberSchema, formatInput, readNumber } from './fields';
import type { FormDefinition } from './formDefinition';
import { NUMBER_LIMITS } from '../constants/limits';
import type { ShiftPay } from '../engine/records';

type Tips = Pick<ShiftPay, 'paycheckTips' | 'cashTips'>;

export const TIP_SCHEMAS = {
  paycheckTips: createNumberSchema(NUMBER_LIMITS.amount),
  cashTips: createNumberSchema(NUMBER_LIMITS.amount),
};

function convertTips(tips: Tips, convertField: typeof readNumber): Tips {
  return {
    paycheckTips: convertField(tips.paycheckTips, 'dollars'),
    cashTips: convertField(tips.cashTips, 'dollars'),
  };
}

export const SHIFT_TIPS_FORM: FormDefinition<Tips, Tips> = {
  createValues: (tips) => convertTips(tips, formatInput),
  schema: object(TIP_SCHEMAS),
  readValues: (values) => convertTips(values, readNumber),
};
