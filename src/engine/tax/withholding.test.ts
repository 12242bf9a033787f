import { STATE_CODES } from './taxTables';
import { calculatePaycheck, calculatePeriods } from '../../../test/support/payCalculation';

describe('federal withholding on $1,000 a week in 2027', () => {
  // Blank W-4: (1,280 + 12% × (52,000 − 16,600 − 12,800)) ÷ 52 = 76.77.
  test.each([
    ['a blank W-4', {}, '76.77'],
    ['the Step 2 box', { w4MultipleJobs: true }, '132.40'],
    ['a Step 3 credit', { w4DependentCredit: '2300' }, '32.54'],
    ['a Step 3 credit above the tax', { w4DependentCredit: '9200' }, '0.00'],
    ['Step 4(a) income', { w4OtherIncome: '5200' }, '88.77'],
    ['Step 4(b) deductions', { w4Deductions: '5200' }, '64.77'],
    ['Step 4(c) extra withholding', { w4ExtraPerPeriod: '25' }, '101.77'],
    ['an exemption', { w4Exempt: true, w4ExtraPerPeriod: '25' }, '0.00'],
  ])('with %s', (_description, job, expected) => {
    expect(calculatePaycheck({ gross: '1000', job }).federal).toBe(expected);
  });

  test.each([
    [null, '86.77'],
    ['0', '76.77'],
  ])('w4ExtraPerPeriod %p with extraFederalPerPeriod 10 gives %s', (w4ExtraPerPeriod, expected) => {
    const taxProfile = { extraFederalPerPeriod: '10' };
    expect(
      calculatePaycheck({ gross: '1000', job: { w4ExtraPerPeriod }, taxProfile }).federal
    ).toBe(expected);
  });

  // Other income brings the annual taxable amount, 35,400 without it, to each bracket floor.
  test.each([
    ['16625', '115.13'],
    ['73725', '356.71'],
    ['172925', '814.56'],
  ])('at the bracket edge reached by w4OtherIncome %s is %s', (w4OtherIncome, expected) => {
    expect(calculatePaycheck({ gross: '1000', job: { w4OtherIncome } }).federal).toBe(expected);
  });
});

describe('state and local withholding on $1,000 a week in 2027', () => {
  test.each([
    ['an override replaces the formula', { stateCode: 'IL', stateRateOverride: '5' }, '50.00'],
    ['an override of 0 counts as set', { stateCode: 'IL', stateRateOverride: '0' }, '0.00'],
    ['a state without income tax withholds none', { stateCode: 'TX' }, '0.00'],
  ])('%s', (_description, taxProfile, expected) => {
    expect(calculatePaycheck({ gross: '1000', taxProfile }).state).toBe(expected);
  });

  test('Pennsylvania taxes retirement deferrals', () => {
    const paycheck = calculatePaycheck({
      gross: '1000',
      job: { retirementPercent: '10' },
      taxProfile: { stateCode: 'PA' },
    });
    expect(paycheck.state).toBe('30.70');
  });

  test('an Indiana county taxes wages less allowances', () => {
    // Adams County: 1.6% × (52,000 − 1,000) ÷ 52.
    const taxProfile = { stateCode: 'IN', county: 'Adams', allowances: 1 };
    expect(calculatePaycheck({ gross: '1000', taxProfile }).localTax).toBe('15.69');
  });

  test('county tax still applies under a state override', () => {
    const taxProfile = { stateCode: 'IN', county: 'Adams', stateRateOverride: '3' };
    expect(calculatePaycheck({ gross: '1000', taxProfile }).localTax).toBe('16.00');
  });

  test('localTaxRate replaces the county rate', () => {
    const taxProfile = { stateCode: 'IN', county: 'Adams', localTaxRate: '2.5' };
    expect(calculatePaycheck({ gross: '1000', taxProfile }).localTax).toBe('25.00');
  });

  test('each state payroll tax has its own rounded line', () => {
    const { deductionLines } = calculatePaycheck({
      gross: '1000',
      taxProfile: { stateCode: 'WA' },
    });
    const payrollTaxLines = deductionLines.filter((line) => line.type === 'statePayrollTax');
    expect(
      payrollTaxLines.map((line) => [line.payrollTax.rule.name, line.amount.toFixed(2)])
    ).toEqual([
      ['WA PFML', '8.48'],
      ['WA Cares', '5.80'],
    ]);
  });

  test('only the nine states without a wage tax withhold no income tax', () => {
    const untaxedStates = STATE_CODES.filter(
      (stateCode) =>
        calculatePaycheck({ gross: '2000', taxProfile: { stateCode } }).state === '0.00'
    );
    expect(untaxedStates).toEqual(['AK', 'FL', 'NH', 'NV', 'SD', 'TN', 'TX', 'WA', 'WY']);
  });
});

describe('year to date', () => {
  test('restarts with the first payday of a year', () => {
    const shifts = [{ date: '2026-12-14', bonus: '200000' }, { date: '2026-12-21' }];
    expect(calculatePeriods({ shifts })[1]).toMatchObject({
      payday: '2027-01-01',
      socialSecurity: '9.92',
    });
  });

  test('excludes planned wages', () => {
    const shifts = [
      { date: '2027-01-04', bonus: '200000', status: 'planned' },
      { date: '2027-01-11' },
    ];
    expect(calculatePeriods({ shifts, includesPlanned: true })[1].socialSecurity).toBe('9.92');
  });

  test('ends New York PFL at its annual cap, which leaves only SDI', () => {
    const shifts = [{ date: '2027-01-04', bonus: '100000' }, { date: '2027-01-11' }];
    expect(calculatePeriods({ shifts, taxProfile: { stateCode: 'NY' } })[1].statePayrollTax).toBe(
      '0.60'
    );
  });
});

test.each([
  ['2020-06-01', 2026],
  ['2190-06-01', 2027],
])('a shift on %s uses the nearest bundled table, %i', (date, expectedYear) => {
  expect(calculatePeriods({ shifts: [{ date }] })[0].withholding.taxTable.year).toBe(expectedYear);
});
