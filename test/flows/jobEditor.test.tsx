import { screen } from '@testing-library/react-native';

import { pressSystemBack, renderApp } from '../support/appHarness';
import { createShift, createTwoJobs } from '../support/factories';
import { readStoredData, rejectCalls } from '../support/fakeServices';
import {
  doublePressControl,
  expectNoText,
  expectText,
  fillFields,
  fillSheet,
  pickValue,
  pressControls,
  queryControl,
} from '../support/interactions';

async function openNewJob() {
  const services = await renderApp({ jobs: [] });
  await pressControls('Add your first job');
  await fillFields({ 'Job name': 'Bakery', 'Hourly rate': '20' });
  return services;
}

test.each([
  ['Job name', '  ', 'Enter a name.'],
  ['Job name', 'x'.repeat(41), 'Use at most 40 characters.'],
  ['Hourly rate', '1000.01', 'Enter $0.01 to $1,000.'],
  ['Hourly rate', '1e3', 'Enter an amount, like 18.50.'],
])('%s rejects %p', async (label, text, expectedMessage) => {
  await openNewJob();
  await fillFields({ [label]: text });
  await pressControls('Save');
  expectText(expectedMessage);
});

test.each([
  [/^Overtime,/, 'Overtime multiplier', '3.5', 'Enter 1 to 3.'],
  [/^Deductions,/, 'Health insurance', '-5', 'Enter $0 to $1,000,000.'],
  [/^W-4/, 'Step 3: dependents total', 'two', 'Enter an amount, like 18.50.'],
])('in the sheet %p, %s rejects %p', async (rowName, label, text, expectedMessage) => {
  await openNewJob();
  await fillSheet(rowName, { [label]: text });
  expectText(expectedMessage);
});

test('typed text is normalized', async () => {
  const services = await openNewJob();
  await fillFields({ 'Job name': ' Bakery ', 'Hourly rate': '$18,50' });
  await pressControls('Save');
  expect(readStoredData(services, 'jobs')).toMatchObject([{ name: 'Bakery', hourlyRate: '18.5' }]);
});

test('a plain job is stored without its default fields', async () => {
  const services = await openNewJob();
  await pressControls('Save');
  expect(readStoredData(services, 'jobs')).toEqual([
    {
      id: expect.any(String),
      name: 'Bakery',
      color: '#0F766E',
      archived: false,
      createdAt: 1799863200000,
      updatedAt: 1799863200000,
      hourlyRate: '20',
      payFrequency: 'weekly',
      anchorDate: '2027-01-10',
      paydayOffsetDays: 6,
      otRule: 'weekly40',
      otMultiplier: '1.5',
      preTaxPerPeriod: '0',
    },
  ]);
});

test('a double tap on Save stores one job', async () => {
  const services = await openNewJob();
  await doublePressControl('Save');
  expect(readStoredData(services, 'jobs')).toHaveLength(1);
});

test('the preview follows the frequency and the payday offset', async () => {
  await openNewJob();
  await pressControls('Bi-weekly', 'Decrease Days until payday');
  expectText('Jan 10 – 23 is paid on Thursday, Jan 28.');
});

test('an anchor on another weekday sets the workweek to match', async () => {
  await openNewJob();
  await pickValue(/^A period starts on/, '2027-01-06');
  expectText(/workweek starts on Wednesday/);
});

test('a workweek that the anchor set can be changed', async () => {
  const services = await openNewJob();
  await pickValue(/^A period starts on/, '2027-01-06');
  await pressControls(/^For overtime/, /^Workweek starts on/, 'Monday', 'Done', 'Save');
  expect(readStoredData(services, 'jobs')).toMatchObject([
    { anchorDate: '2027-01-06', workweekStart: 1 },
  ]);
});

test('counting dependents fills in W-4 Step 3', async () => {
  await openNewJob();
  await pressControls(
    /^W-4/,
    /Count dependents/,
    'Increase Children under 17',
    'Increase Other dependents'
  );
  expect(screen.getByLabelText('Step 3: dependents total')).toHaveDisplayValue('2800.00');
});

test('a failed save shows the toast and keeps the form filled', async () => {
  rejectCalls((await openNewJob()).storage, 'set');
  await pressControls('Save');
  expectText("Couldn't save — try again");
  expect(screen.getByLabelText('Job name')).toHaveDisplayValue('Bakery');
});

test('a successful retry removes the failure toast', async () => {
  const setSpy = rejectCalls((await openNewJob()).storage, 'set');
  await pressControls('Save');
  setSpy.mockRestore();
  await pressControls('Save');
  expectNoText("Couldn't save — try again");
});

describe('leaving with changes', () => {
  test('"Keep editing" keeps the form', async () => {
    await openNewJob();
    await pressControls('Close', 'Keep editing');
    expect(screen.getByLabelText('Job name')).toHaveDisplayValue('Bakery');
  });

  test('"Discard" closes the editor without saving', async () => {
    await openNewJob();
    await pressControls('Close', 'Discard');
    expectText('See your next paycheck');
  });

  test('system Back on a changed sheet asks first', async () => {
    await openNewJob();
    await pressControls(/^Tips,/, 'I get tips at this job');
    await pressSystemBack();
    expectText('Discard your changes?');
  });
});

describe('an archived job', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({
      jobs: createTwoJobs(),
      shifts: [createShift({ date: '2026-12-14' })],
    });
    await pressControls('Jobs', /^Example job/, 'Archive job');
  });

  test('is hidden from Home', async () => {
    await pressControls('Home');
    expectNoText('Example job');
  });

  test('is hidden from the job picker', async () => {
    await pressControls('Add shift');
    expect(queryControl('Example job')).toBeNull();
  });

  test('keeps shifts that can be edited from History', async () => {
    await pressControls(
      'History',
      /^Example job, Dec/,
      /^Mon, Dec 14/,
      '15 minute break',
      'Save shift'
    );
    expect(readStoredData(services, 'shifts')).toMatchObject([
      { jobId: 'job-1', breakMinutes: 15 },
    ]);
  });

  test('can be restored', async () => {
    await pressControls(/^Example job/, 'Restore job', 'Home');
    expectText('Example job');
  });
});
