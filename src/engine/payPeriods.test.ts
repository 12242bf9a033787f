import * as fc from 'fast-check';

import { calculatePayPeriods } from './payPeriods';
import paycheckExamples from '../../test/fixtures/paychecks.json';
import { payInputArbitrary } from '../../test/support/arbitraries';
import { createJanuaryShifts } from '../../test/support/factories';
import {
  calculatePeriods,
  convertToCents,
  DEDUCTION_FIELDS,
  sumNumbers,
} from '../../test/support/payCalculation';

function assertForEveryPeriod(assertPeriod) {
  fc.assert(
    fc.property(payInputArbitrary, (input) => calculatePayPeriods(input).forEach(assertPeriod))
  );
}

describe('example paychecks', () => {
  test.each(paycheckExamples)('$name', (example) => {
    expect(calculatePeriods(example)).toMatchObject(example.expected);
  });
});

describe('counted shifts', () => {
  const shifts = [
    ...createJanuaryShifts([11], { durationMinutes: 600, status: 'planned' }),
    ...createJanuaryShifts([12, 13, 14, 15], { durationMinutes: 600 }),
  ];

  test('a planned shift brings no overtime to the worked-only calculation', () => {
    expect(calculatePeriods({ shifts })).toMatchObject([{ otHours: '0.00', gross: '800.00' }]);
  });

  test('a planned shift counts toward overtime when includesPlanned is set', () => {
    expect(calculatePeriods({ shifts, includesPlanned: true })).toMatchObject([
      { otHours: '10.00', gross: '1100.00' },
    ]);
  });

  test('shifts of another job are ignored', () => {
    expect(calculatePeriods({ shifts: [{ jobId: 'job-2' }] })).toEqual([]);
  });
});

describe('properties', () => {
  test('every counted minute is on exactly one earnings line', () => {
    fc.assert(
      fc.property(payInputArbitrary, (input) => {
        const countedShifts = input.shifts.filter(
          (shift) => input.includesPlanned || shift.status === 'worked'
        );
        const expectedMinutes = sumNumbers(
          countedShifts.map((shift) => shift.durationMinutes - shift.breakMinutes)
        );
        const lines = calculatePayPeriods(input).flatMap((period) => period.earnings.lines);
        expect(sumNumbers(lines.map((line) => line.minutes))).toBe(expectedMinutes);
      })
    );
  });

  test('the earnings lines, bonus and tips sum to gross', () => {
    assertForEveryPeriod(({ earnings, gross }) => {
      const amounts = [
        ...earnings.lines.map((line) => line.amount),
        earnings.bonus,
        earnings.paycheckTips,
        earnings.cashTips,
      ];
      expect(sumNumbers(amounts.map(convertToCents))).toBe(convertToCents(gross));
    });
  });

  test('gross less cash tips and the deduction lines is net', () => {
    assertForEveryPeriod((period) => {
      const amounts = [period.earnings.cashTips, ...DEDUCTION_FIELDS.map((field) => period[field])];
      expect(convertToCents(period.gross) - sumNumbers(amounts.map(convertToCents))).toBe(
        convertToCents(period.net)
      );
    });
  });

  test('net and every deduction are non-negative amounts in cents', () => {
    assertForEveryPeriod((period) => {
      for (const field of ['net', ...DEDUCTION_FIELDS])
        expect(period[field]).toMatch(/^\d+\.\d\d$/);
    });
  });

  test('the order of the input shifts does not matter', () => {
    const inputWithPermutation = payInputArbitrary.chain((input) =>
      fc.tuple(
        fc.constant(input),
        fc.shuffledSubarray(input.shifts, { minLength: input.shifts.length })
      )
    );
    fc.assert(
      fc.property(inputWithPermutation, ([input, shuffledShifts]) => {
        expect(calculatePayPeriods({ ...input, shifts: shuffledShifts })).toEqual(
          calculatePayPeriods(input)
        );
      })
    );
  });
});
