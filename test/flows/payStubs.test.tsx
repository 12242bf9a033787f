import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/appHarness';
import { createJanuaryShifts, createPayStub, createShift } from '../support/factories';
import { readStoredData, rejectCalls } from '../support/fakeServices';
import {
  expectText,
  fillFields,
  fillSheet,
  pressControls,
  queryControl,
} from '../support/interactions';

/** 45 hours, paid on 2027-01-08: gross $950.00 and net $806.55. */
const PAID_WEEK = ['2026-12-28', '2026-12-29', '2026-12-30', '2026-12-31', '2027-01-01'].map(
  (date) => createShift({ date, durationMinutes: 540 })
);

async function openPaidPeriod(payStubs = []) {
  const services = await renderApp({ shifts: PAID_WEEK, payStubs });
  await pressControls('History', /^Example job, Dec 27/);
  return services;
}

async function saveStub(net, gross = '', hours = '') {
  await pressControls('Check your pay stub');
  await fillFields({ 'Net pay': net, 'Gross pay': gross, 'Total hours': hours });
  await pressControls('Save');
}

test.each([
  ['a match within $1', ['805.55'], /^Your pay stub matches/],
  [
    'fewer hours',
    ['686.03', '800', '40'],
    /^The stub pays 5 h fewer than you logged\. If your shifts are right/,
  ],
  ['overtime at the regular rate', ['766.38', '900', '45'], /paid at the regular rate.*\$50\.00/],
  ['a different rate', ['730.22', '855', '45'], /about \$18\.00 an hour, not \$20\.00/],
  ['different deductions', ['770', '950'], /^Gross pay matches, so more was taken out/],
  ['no cause from net pay alone', ['700'], /^These figures can’t show why/],
])('the check finds %s', async (_description, figures, expectedText) => {
  await openPaidPeriod();
  await saveStub(...figures);
  expectText(expectedText);
});

test('a deduction that is corrected through the link applies to the checked paycheck', async () => {
  await openPaidPeriod([createPayStub({ net: '776.55', gross: '950' })]);
  await pressControls('Deductions and W-4');
  await fillSheet(/^Deductions,/, { 'After-tax amount': '30' });
  await pressControls('Save', 'Save');
  expectText('Your pay stub matches');
});

test('the check is not offered before payday', async () => {
  await renderApp({ shifts: createJanuaryShifts([4]) });
  await pressControls(/^Next paycheck/);
  expect(queryControl('Check your pay stub')).toBeNull();
});

test('a History row shows the difference', async () => {
  await renderApp({ shifts: PAID_WEEK, payStubs: [createPayStub({ net: '777.71' })] });
  await pressControls('History');
  expectText('Stub $28.84 less');
});

test('a stub can be edited', async () => {
  const services = await openPaidPeriod([createPayStub()]);
  await pressControls('Edit Jan 8 pay stub');
  await fillFields({ 'Total hours': '44:30' });
  await pressControls('Save');
  expect(readStoredData(services, 'payStubs')).toEqual([createPayStub({ paidMinutes: 2670 })]);
});

test('a stub can be removed', async () => {
  const services = await openPaidPeriod([createPayStub()]);
  await pressControls('Remove Jan 8 pay stub', 'Remove');
  expect(readStoredData(services, 'payStubs')).toEqual([]);
});

test('a stub survives a change of pay schedule', async () => {
  await renderApp({ shifts: PAID_WEEK, payStubs: [createPayStub({ net: '806.55' })] });
  await pressControls(
    'Jobs',
    /^Example job/,
    ...Array(6).fill('Decrease Days until payday'),
    'Save',
    'Save',
    'History'
  );
  expectText('Matches stub');
});

test('gross below net gets a message at the field', async () => {
  await openPaidPeriod();
  await saveStub('950', '806.55');
  expectText('Gross pay can’t be less than net pay.');
});

test('a failed save keeps the sheet filled', async () => {
  rejectCalls((await openPaidPeriod()).storage, 'set');
  await saveStub('800');
  expectText("Couldn't save — try again");
  expect(screen.getByLabelText('Net pay')).toHaveDisplayValue('800');
});
