import {
  createJanuaryShifts,
  createJob,
  createPayStub,
  createShift,
  createTaxProfile,
} from '../../test/support/factories';
import { test } from '../support/fixtures';

test('breakdown and explanations', async ({ app, inspectState }) => {
  await app.openScenario('sample');
  await app.pressControls(/^Next paycheck/);
  await inspectState('period', 'Worked only');
  for (const [label, name] of [
    ['Overtime', 'overtime'],
    ['Federal tax', 'federal'],
    ['Illinois tax', 'state'],
    ['Social Security', 'social-security'],
    ['Medicare', 'medicare'],
  ]) {
    await app.pressControls(new RegExp(`^${label},`));
    await inspectState(`period-explanation-${name}`, label);
    await app.pressControls('Close');
  }
  await app.pressControls('Next period', 'Worked + planned');
  await app.scrollToText(/^Shifts/);
  await inspectState('period-shifts', 'Mark all planned as worked');
});

test('a paycheck that cash tips reduce to zero', async ({ app, inspectState }) => {
  await app.openWithData({
    jobs: [createJob({ name: 'Harbor Grill', hourlyRate: '3.63', tippedMinimumWage: '15' })],
    shifts: createJanuaryShifts([5, 6, 7, 8], { durationMinutes: 360, cashTips: '160' }),
    taxProfile: createTaxProfile({ stateCode: 'MD', county: 'Howard', allowances: 1 }),
  });
  await app.pressControls(/^Next paycheck/);
  await inspectState('period-cash-tips', 'in cash tips');
  await app.scrollToText('Medicare');
  await inspectState('period-notices', 'weren’t available');
  await app.pressControls(/^Local tax/);
  await inspectState('period-explanation-county', 'Rate for Howard');
  await app.pressControls('Close', /^MD FAMLI/);
  await inspectState('period-explanation-payroll-tax', 'Employers in Maryland');
});

test('entering a pay stub', async ({ app, inspectState }) => {
  await app.openScenario('sample');
  await app.pressControls(/^Next paycheck/, 'Previous period');
  await inspectState('period-paid', 'Check your pay stub');
  await app.pressControls('Check your pay stub');
  await inspectState('stub-sheet', 'Your pay stub');
  await app.fillField('Net pay', '1,390');
  await app.fillField('Total hours', '72');
  await app.pressControls('Save');
  await inspectState('stub-fewer-hours', 'fewer than you logged');
  await app.pressControls(/^Remove .* pay stub/);
  await inspectState('stub-remove-dialog', 'Remove this pay stub?');
  await app.pressControls('Cancel', 'Previous period');
  await inspectState('stub-match', 'Your pay stub matches');
  await app.pressControls('Previous period');
  await inspectState('stub-deductions', 'Gross pay matches');
  await app.pressControls('Deductions and W-4', 'Delete job', 'Delete');
  await inspectState('period-job-deleted', 'This job was deleted');
});

const STUBS_BY_CAUSE = {
  overtime: [{ net: '766.38', gross: '900', paidMinutes: 2700 }, 'paid at the regular rate'],
  rate: [{ net: '882.88', gross: '1045', paidMinutes: 2700 }, 'works out to about'],
  'no-hours': [{ net: '730', gross: '855' }, 'Add the hours'],
  'no-gross': [{ net: '730' }, 'Add the gross pay'],
};

for (const [cause, [figures, expectedText]] of Object.entries(STUBS_BY_CAUSE)) {
  test(`a pay stub with the cause ${cause}`, async ({ app, inspectState }) => {
    await app.openWithData({
      jobs: [createJob({ paydayOffsetDays: 4 })],
      shifts: createJanuaryShifts([4, 5, 6, 7, 8], { durationMinutes: 540 }),
      payStubs: [createPayStub({ payday: '2027-01-13', periodDate: '2027-01-06', ...figures })],
    });
    await app.pressControls(/^Next paycheck/);
    await inspectState(`stub-${cause}`, expectedText);
  });
}

test('a period without its tax year or county', async ({ app, inspectState }) => {
  await app.openWithData({
    shifts: [createShift({ date: '2025-06-02' })],
    taxProfile: createTaxProfile({ stateCode: 'MD' }),
  });
  await app.pressControls('History', /gross/);
  await inspectState('period-tax-notices', 'no tax tables for 2025');
  await app.pressControls('Back', 'Settings', /^Tax tables/);
  await inspectState('tax-tables-carried-forward', 'MD FAMLI');
});

test('history and year summary', async ({ app, inspectState }) => {
  await app.openScenario('sample');
  await app.pressControls('History', /^December 2026/);
  await inspectState('history', 'Estimated take-home in December 2026');
  await app.scrollToText('Jan 2027 paydays');
  await inspectState('history-rows', 'Matches stub');
  await app.pressControls('Corner Café');
  await inspectState('history-filtered', 'Estimated take-home in January');
  await app.pressControls('Year summary', 'All jobs', 'Previous year');
  await inspectState('year-summary', 'Estimated take-home in 2026');
  await app.scrollToText('By job');
  await inspectState('year-summary-tax-return', 'Qualified overtime');
});

test('a year without paychecks', async ({ app, inspectState }) => {
  await app.openWithData({ shifts: createJanuaryShifts([20], { status: 'planned' }) });
  await app.pressControls('History');
  await inspectState('history-planned-only', 'Upcoming');
  await app.pressControls('Year summary');
  await inspectState('year-summary-empty', 'No paychecks in 2027');
});
