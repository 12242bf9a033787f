import { object } from 'yup';

import {
  createNumberSchema,
  createTextSchema,
  findDurationError,
  formatOptionalInput,
  readDuration,
  readNumber,
  readOptionalNumber,
} from './fields';
import type { FormDefinition } from './formDefinition';
import { NUMBER_LIMITS } from '../constants/limits';
import { MINUTES_PER_DAY } from '../engine/dates';
import { MAX_PERIOD_DAYS } from '../engine/paySchedule';
import type { PayStub } from '../engine/records';
import { formatHourCount } from '../lib/numberFormat';

type PayStubFigures = Pick<PayStub, 'net' | 'gross' | 'paidMinutes'>;

export const BLANK_PAY_STUB_FIGURES: PayStubFigures = { net: '', gross: null, paidMinutes: null };

export const PAY_STUB_FORM: FormDefinition<
  PayStubFigures,
  Record<'net' | 'gross' | 'hours', string>
> = {
  createValues: ({ net, gross, paidMinutes }) => ({
    net: net && formatOptionalInput(net, 'dollars'),
    gross: formatOptionalInput(gross, 'dollars'),
    hours: paidMinutes === null ? '' : formatHourCount(paidMinutes),
  }),
  schema: object({
    net: createNumberSchema(NUMBER_LIMITS.amount, 'Enter the net pay from your stub.'),
    gross: createNumberSchema(NUMBER_LIMITS.amount).test(
      'isAtLeastNet',
      'Gross pay can’t be less than net pay.',
      (text = '', { parent }) => {
        const gross = readOptionalNumber(text, 'dollars');
        return gross === null || Number(gross) >= Number(readNumber(parent.net ?? '', 'dollars'));
      }
    ),
    hours: createTextSchema((text) =>
      text === '' ? null : findDurationError(text, MAX_PERIOD_DAYS * MINUTES_PER_DAY)
    ),
  }),
  readValues: ({ net, gross, hours }) => ({
    net: readNumber(net, 'dollars'),
    gross: readOptionalNumber(gross, 'dollars'),
    paidMinutes: readDuration(hours),
  }),
};
