import { renderApp, renderFreshInstall, restartApp } from '../support/appHarness';
import { createJob, createShift, createTaxProfile } from '../support/factories';
import {
  enterShift,
  expectLabels,
  expectText,
  fillFields,
  fillSheet,
  logShift,
  pickValue,
  pressControls,
  queryControl,
} from '../support/interactions';

// The expected amounts of the first three tests are those of test/fixtures/paychecks.json.

test('a night nurse with differentials, deductions and W-4 credits', async () => {
  jest.setSystemTime(new Date('2026-06-22T12:00:00-05:00'));
  await renderFreshInstall();
  await pressControls('Head of household', 'State, Choose', 'Texas', 'Continue', 'Bi-weekly');
  await fillFields({ 'Job name': 'Hospital', 'Hourly rate': '38' });
  await pickValue(/^A period starts on/, '2026-06-07');
  await fillSheet(/^Deductions,/, {
    'Health insurance': '120',
    Retirement: '5%',
    'After-tax amount': '45',
  });
  await fillSheet(/^W-4/, { 'Step 3: dependents total': '4,400' });
  await pressControls('Save job');
  const differentialByDay = { 11: '5', 12: '5', 13: '8', 18: '5', 19: '5', 20: '8' };
  for (const [day, differential] of Object.entries(differentialByDay)) {
    await enterShift(`2026-06-${day}`, '12');
    await fillSheet(/^Pay for this shift/, { Differential: differential });
    await pressControls('Save shift');
  }
  await pressControls(/^Next paycheck/);

  expectLabels(
    'Regular, 48 h × $43.00, $2,064.00',
    'Regular, 24 h × $46.00, $1,104.00',
    'Retirement, −$158.40',
    'Federal tax, −$52.44',
    'Net pay (estimate), $2,558.98'
  );
});

test('a server whose cash tips leave a zero paycheck', async () => {
  await renderApp({ jobs: [createJob({ hourlyRate: '2.13' })] });
  await pressControls(
    'Jobs',
    /^Example job/,
    /^Tips,/,
    'I get tips at this job',
    'Done',
    'Save',
    'Home'
  );
  for (const day of ['04', '05', '06', '07', '08']) {
    await enterShift(`2027-01-${day}`, '6');
    await fillFields({ 'Cash tips': '120' });
    await pressControls('Save shift');
  }
  await pressControls(/^Next paycheck/);

  // Federal tax due: (1,280 + 12% × (663.90 × 52 − 16,600 − 12,800)) ÷ 52 = 36.44.
  expectLabels(
    'Gross pay, $663.90',
    'Federal tax, $23.33 still owed, −$13.11',
    'Net pay (estimate), $0.00'
  );
});

test('a seven-day California week', async () => {
  jest.setSystemTime(new Date('2027-01-17T12:00:00-06:00'));
  await renderFreshInstall();
  await pressControls('State, Choose', 'California', 'Continue');
  await fillFields({ 'Job name': 'Orchard', 'Hourly rate': '22' });
  await pressControls('Save job');
  const hoursByDay = { 10: '10', 11: '10', 12: '13', 13: '10', 14: '10', 15: '8', 16: '10' };
  for (const [day, hours] of Object.entries(hoursByDay)) await logShift(`2027-01-${day}`, hours);
  await pressControls(/^Next paycheck/);

  expectLabels(
    'Double time, 3 h × $44.00, $132.00',
    'California tax, −$105.21',
    'CA SDI, −$27.10',
    'Net pay (estimate), $1,404.87'
  );
});

test.each([
  [/^Paid leave/, {}, 'Paid leave, 8 h × $20.00, $160.00'],
  [/^Holiday premium/, { 'Holiday multiplier': '2x' }, 'Holiday premium, 8 h × $40.00, $320.00'],
  [/^Regular/, { 'Another hourly rate': '15' }, 'Regular, 8 h × $15.00, $120.00'],
  [/^Regular/, { Bonus: '50' }, 'Bonus, $50.00'],
])(
  'shift pay %p with %p survives a restart as "%s"',
  async (payTypeName, textByLabel, expectedLine) => {
    const services = await renderApp();
    await pressControls('Add shift', /^Pay for this shift/, payTypeName);
    await fillFields(textByLabel);
    await pressControls('Done', 'Save shift');
    await restartApp(services);
    await pressControls(/^Next paycheck/);
    expectLabels(expectedLine);
  }
);

describe('on $1,000 a week', () => {
  function renderWithTaxProfile(taxProfile) {
    return renderApp({
      jobs: [createJob({ hourlyRate: '125' })],
      shifts: [createShift()],
      taxProfile: createTaxProfile(taxProfile),
    });
  }

  test('a local tax rate adds its line', async () => {
    await renderWithTaxProfile({ stateCode: 'OH' });
    await pressControls('Settings', /^Tax profile/);
    await fillFields({ 'Local tax rate': '2,5' });
    await pressControls('Save', 'Home', /^Next paycheck/);
    expectLabels('Local tax, −$25.00');
  });

  test('a working spouse selects the single schedule in Georgia', async () => {
    await renderWithTaxProfile({ stateCode: 'GA', filingStatus: 'marriedFilingJointly' });
    await pressControls(
      'Settings',
      /^Tax profile/,
      'My spouse works',
      'Save',
      'Home',
      /^Next paycheck/
    );
    // 4.99% × (52,000 − 15,000) ÷ 52.
    expectLabels('Georgia tax, −$35.51');
  });

  test('a state whose formula ignores a working spouse does not ask', async () => {
    await renderWithTaxProfile({ stateCode: 'IL', filingStatus: 'marriedFilingJointly' });
    await pressControls('Settings', /^Tax profile/);
    expect(queryControl('My spouse works')).toBeNull();
  });

  test('the federal line opens its arithmetic', async () => {
    await renderWithTaxProfile({});
    await pressControls(/^Next paycheck/, /^Federal tax/);
    expectLabels(
      'Standard deduction, −$16,600.00',
      'Yearly tax, $1,280.00 + 12% over $12,800, $3,992.00',
      'Withheld (estimate), $76.77'
    );
  });

  test('carried-forward state tables get a notice', async () => {
    await renderWithTaxProfile({ stateCode: 'UT' });
    await pressControls(/^Next paycheck/);
    expectText('The 2027 tables for Utah weren’t available, so its 2026 tables are used.');
  });
});

test('a payday after the bundled tax years gets a notice', async () => {
  await renderApp({ shifts: [createShift({ date: '2190-06-01' })] });
  await pressControls(/^Next paycheck/);
  expectText(/^Shiftworth has no tax tables for 2190/);
});
