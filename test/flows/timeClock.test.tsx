import { renderApp, restartApp, suspendApp } from '../support/appHarness';
import { createJob, createShift, createTwoJobs } from '../support/factories';
import { readStoredData } from '../support/fakeServices';
import { expectText, getControl, pickValue, pressControls } from '../support/interactions';

const HOUR_MS = 3_600_000;

async function clockIn(overrides) {
  const services = await renderApp(overrides);
  await pressControls('Clock in');
  return services;
}

test('with one job, two taps log a clocked shift', async () => {
  const services = await clockIn();
  await suspendApp(6 * HOUR_MS);
  await pressControls('Clock out');
  expect(readStoredData(services, 'shifts')).toMatchObject([
    {
      date: '2027-01-13',
      startMinute: 720,
      endMinute: 1080,
      durationMinutes: 360,
      breakMinutes: 0,
      status: 'worked',
    },
  ]);
});

test('with two jobs, clocking in asks which one', async () => {
  const services = await clockIn({
    jobs: createTwoJobs(),
  });
  await pressControls('Bakery');
  expect(readStoredData(services, 'settings').activeShift.jobId).toBe('job-2');
});

test('a break is recorded as unpaid', async () => {
  const services = await clockIn();
  await pressControls('Take a break');
  await suspendApp(HOUR_MS / 2);
  await pressControls('End break');
  await suspendApp(4 * HOUR_MS);
  await pressControls('Clock out');
  expect(readStoredData(services, 'shifts')).toMatchObject([
    { durationMinutes: 270, breakMinutes: 30 },
  ]);
});

test('the running time and pay survive a restart', async () => {
  const services = await clockIn();
  await suspendApp(2 * HOUR_MS);
  await restartApp(services);
  expectText('2:00:00');
  expectText('$40.00');
});

test('a discarded shift is not logged', async () => {
  const services = await clockIn();
  await suspendApp(HOUR_MS);
  await pressControls('Discard running shift', 'Discard');
  expect(getControl('Clock in')).toBeOnTheScreen();
  expect(readStoredData(services, 'shifts')).toEqual([]);
});

test('clocking out within a minute offers to discard', async () => {
  await clockIn();
  await pressControls('Clock out');
  expectText(/less than a minute on the clock/);
});

describe('past 16 hours', () => {
  let services;
  beforeEach(async () => {
    services = await clockIn();
    await suspendApp(45 * HOUR_MS);
    await pressControls('Clock out');
  });

  test('the editor logs the corrected end', async () => {
    await pickValue(/^End,/, '20:00');
    await pressControls('Save shift');
    expect(readStoredData(services, 'shifts')).toMatchObject([
      { date: '2027-01-13', durationMinutes: 480 },
    ]);
  });

  test('closing the editor keeps the clock running', async () => {
    await pressControls('Close');
    expectText('45:00:00');
  });
});

test('for a tipped job, the clock-out toast offers to add tips', async () => {
  await clockIn({ jobs: [createJob({ tippedMinimumWage: '7.25' })] });
  await suspendApp(HOUR_MS);
  await pressControls('Clock out');
  expect(getControl('Add tips')).toBeOnTheScreen();
});

test('a clocked shift replaces its planned shift and takes its pay', async () => {
  const plannedShift = createShift({
    date: '2027-01-13',
    startMinute: 720,
    endMinute: 1200,
    status: 'planned',
    payType: 'premium',
  });
  const services = await clockIn({ shifts: [plannedShift] });
  await suspendApp(6 * HOUR_MS);
  await pressControls('Clock out');
  expect(readStoredData(services, 'shifts')).toMatchObject([
    { status: 'worked', durationMinutes: 360, payType: 'premium' },
  ]);
});

test('an unplanned clocked shift takes the differential of a similar shift', async () => {
  const services = await clockIn({
    shifts: [createShift({ startMinute: 690, endMinute: 1170, differentialPerHour: '5' })],
  });
  await suspendApp(HOUR_MS);
  await pressControls('Clock out');
  expect(readStoredData(services, 'shifts')[1].differentialPerHour).toBe('5');
});

test('undoing a clock-out resumes the clock', async () => {
  await clockIn();
  await suspendApp(HOUR_MS);
  await pressControls('Clock out', 'Undo');
  expectText('1:00:00');
});

test('a break that was never ended opens the editor', async () => {
  await clockIn();
  await suspendApp(HOUR_MS);
  await pressControls('Take a break');
  await suspendApp(6 * HOUR_MS);
  await pressControls('Clock out');
  expectText('Your break ran for 6 hours. Set how long it really was.');
});

test('a clocked shift replaces every plan that it overlaps', async () => {
  const plans = [720, 900].map((startMinute) =>
    createShift({
      date: '2027-01-13',
      startMinute,
      endMinute: startMinute + 180,
      durationMinutes: 180,
      status: 'planned',
    })
  );
  const services = await clockIn({ shifts: plans });
  await suspendApp(6 * HOUR_MS);
  await pressControls('Clock out');
  expect(readStoredData(services, 'shifts')).toMatchObject([{ status: 'worked' }]);
});
