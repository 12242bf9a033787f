import { listPayStubRows } from './payStubRows';
import { createJanuaryShifts } from '../../test/support/factories';
import { calculatePaycheck, calculatePeriods } from '../../test/support/payCalculation';

function listExplanationAmounts(period, label) {
  const { explanation } = listPayStubRows(period).find((row) => row.label === label);
  return explanation.rows.map((row) => [row.label, row.amount.replace(/\s/g, ' ')]);
}

test('a plain paycheck has only the lines that are always shown', () => {
  expect(listPayStubRows(calculatePaycheck({ gross: '100' })).map((row) => row.label)).toEqual([
    'Regular',
    'Overtime',
    'Gross pay',
    'Pre-tax deduction',
    'Federal tax',
    'State tax',
    'Social Security',
    'Medicare',
    'Net pay (estimate)',
  ]);
});

test('tipped overtime is explained from the minimum wage', () => {
  const [period] = calculatePeriods({
    job: { hourlyRate: '2.13', tippedMinimumWage: '7.25' },
    shifts: createJanuaryShifts([11, 12, 13, 14, 15], { durationMinutes: 600 }),
  });
  expect(listExplanationAmounts(period, 'Overtime')).toEqual([
    ['Fri, Jan 15', '10 h'],
    ['Overtime hours', '10 h'],
    ['Your rate', '$2.13'],
    ['Extra', '+$3.625'],
    ['Overtime rate', '$5.755'],
    ['Overtime pay', '$57.55'],
  ]);
});

test('state tax is explained step by step', () => {
  const period = calculatePaycheck({
    gross: '1000',
    job: { preTaxPerPeriod: '100' },
    taxProfile: { stateCode: 'IL', allowances: 1 },
  });
  expect(listExplanationAmounts(period, 'Illinois tax')).toEqual([
    ['Gross pay', '$1,000.00'],
    ['Pre-tax deductions', '−$100.00'],
    ['Taxable pay', '$900.00'],
    ['A year at this pay', '$46,800.00'],
    ['1 allowance', '−$3,025.00'],
    ['Yearly taxable pay', '$43,775.00'],
    ['Yearly tax', '$2,166.86'],
    ['This paycheck’s share', '$41.67'],
    ['Withheld (estimate)', '$41.67'],
  ]);
});
