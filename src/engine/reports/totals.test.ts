import * as fc from 'fast-check';

import { payInputArbitrary } from '../../../test/support/arbitraries';
import {
  convertToCents,
  createCalculator,
  DEDUCTION_FIELDS,
  sumNumbers,
} from '../../../test/support/payCalculation';
import { getMonthRange } from '../dates';
import { calculatePayPeriods } from '../payPeriods';
import { calculateMonthlyNet } from './monthTotals';
import { summarizeYear } from './yearSummary';

const jobInputsArbitrary = fc.array(payInputArbitrary, { minLength: 1, maxLength: 3 });

/** Sums in integer cents the worked-only paychecks whose payday starts with `paydayPrefix`. */
function sumPaycheckCents(inputs, paydayPrefix, field) {
  const paychecks = inputs.flatMap((input) =>
    calculatePayPeriods({ ...input, includesPlanned: false })
  );
  return sumNumbers(
    paychecks
      .filter(({ payday }) => payday.startsWith(paydayPrefix))
      .map((paycheck) => convertToCents(paycheck[field]))
  );
}

test.each(['gross', 'net'])('the %s of a year is the sum of its paychecks', (field) => {
  fc.assert(
    fc.property(jobInputsArbitrary, fc.constantFrom(2026, 2027), (inputs, year) => {
      const summary = summarizeYear(inputs.map(createCalculator), year);
      expect(convertToCents(summary[field])).toBe(sumPaycheckCents(inputs, year, field));
    })
  );
});

test('each deduction of a year is the sum of its paychecks', () => {
  const typeArbitrary = fc.constantFrom(...DEDUCTION_FIELDS);
  fc.assert(
    fc.property(jobInputsArbitrary, typeArbitrary, (inputs, type) => {
      const totals = summarizeYear(inputs.map(createCalculator), 2027).deductions.filter(
        (total) => total.type === type
      );
      expect(sumNumbers(totals.map(({ amount }) => convertToCents(amount)))).toBe(
        sumPaycheckCents(inputs, '2027', type)
      );
    })
  );
});

test('a chart bar is the sum of the paychecks of its month', () => {
  fc.assert(
    fc.property(
      jobInputsArbitrary,
      fc.constantFrom('2026-12', '2027-01', '2027-02', '2027-03'),
      (inputs, month) => {
        const { total } = calculateMonthlyNet(
          inputs.map(createCalculator),
          getMonthRange(`${month}-01`)
        );
        expect(convertToCents(total)).toBe(sumPaycheckCents(inputs, month, 'net'));
      }
    )
  );
});
