import { advanceTime, renderApp, renderFreshInstall, restartApp } from './support/appHarness';
import { createJob, createShift, createTwoJobs } from './support/factories';
import {
  enterFiveWrongPins,
  enterPin,
  enterShift,
  expectLabels,
  expectText,
  fillFields,
  getControl,
  listControlLabels,
  logShift,
  pickTimes,
  pressControls,
} from './support/interactions';

async function addJob(name) {
  await pressControls('Jobs', 'Add job');
  await fillFields({ 'Job name': name, 'Hourly rate': '20' });
}

async function startWithoutJobs() {
  const services = await renderFreshInstall();
  await pressControls('Skip', 'Skip');
  return services;
}

describe('1. first launch', () => {
  test('shows Onboarding', async () => {
    await renderFreshInstall();
    expectText('Step 1 of 2');
  });

  test('skipping both steps leads to the empty Home', async () => {
    await startWithoutJobs();
    expect(getControl('Add your first job')).toBeOnTheScreen();
  });
});

test('2. five 9-hour shifts give 5 hours of weekly overtime', async () => {
  await startWithoutJobs();
  await addJob('Warehouse');
  await pressControls('Save', 'Home');
  for (const day of ['04', '05', '06', '07', '08']) await logShift(`2027-01-${day}`, '9');
  await pressControls(/^Next paycheck/);

  expectLabels(
    'Regular, 40 h × $20.00, $800.00',
    'Overtime, 5 h × $30.00, $150.00',
    'Gross pay, $950.00'
  );
});

test('3. the "both" rule gives 2 hours of overtime for one 10-hour shift', async () => {
  await renderApp();
  await pressControls(
    'Jobs',
    /^Example job/,
    /^Overtime,/,
    /^Daily and weekly/,
    'Done',
    'Save',
    'Home'
  );
  await logShift('2027-01-12', '10');
  await pressControls(/^Next paycheck/);

  expectLabels(
    'Regular, 8 h × $20.00, $160.00',
    'Overtime, 2 h × $30.00, $60.00',
    'Gross pay, $220.00'
  );
});

test('4. an overnight shift is 7.5 hours on its start date', async () => {
  await renderApp();
  await pressControls('Add shift', '30 minute break');
  await pickTimes('22:00', '06:00');
  await pressControls('Save shift', /^Next paycheck/);

  expectLabels('Wed, Jan 13, 10:00 PM – 6:00 AM, 7.5 h · ends next day · 30 min break, Worked');
});

test('5. a break longer than the span disables Save with a message', async () => {
  await renderApp();
  await pressControls('Add shift');
  await pickTimes('09:00', '09:45');
  await pressControls('60 minute break');

  expect(getControl('Save shift')).toBeDisabled();
  expectText('The break must be shorter than the shift.');
});

describe('6. planned shifts', () => {
  beforeEach(async () => {
    await renderApp({ shifts: [createShift()] });
    await enterShift('2027-01-15', '4');
    await pressControls('Planned', 'Save shift', /^Next paycheck/);
  });

  test('are not counted at first', () => {
    expectLabels('Gross pay, $160.00', 'Net pay (estimate), $147.76');
  });

  test('change gross and net when the toggle is flipped', async () => {
    await pressControls('Worked + planned');
    expectLabels('Gross pay, $240.00', 'Net pay (estimate), $221.64');
  });

  test('show a badge', () => {
    expect(getControl(/^Fri, Jan 15/)).toHaveTextContent(/Planned/);
  });
});

test('7. a semi-monthly shift on the 16th is in the second half of the month', async () => {
  await startWithoutJobs();
  await addJob('Library');
  await pressControls('Semi-monthly', 'Save', 'History');
  await logShift('2026-12-16', '8');
  await pressControls(/^Library, Dec/);

  expectText('Dec 16 – 31, 2026');
  expectText('Payday Wed, Jan 6');
});

test('8. a 5% state override withholds $50.00 from $1,000', async () => {
  await renderApp({ jobs: [createJob({ hourlyRate: '125' })], shifts: [createShift()] });
  await pressControls('Settings', /^Tax profile/);
  await fillFields({ 'State rate override': '5' });
  await pressControls('Save', 'Home', /^Next paycheck/);

  expectLabels('Gross pay, $1,000.00', 'State tax, −$50.00');
});

describe('9. History', () => {
  beforeEach(async () => {
    await renderApp({
      jobs: createTwoJobs(),
      shifts: [
        createShift({ date: '2026-12-28' }),
        createShift({ date: '2027-01-11' }),
        createShift({ date: '2027-01-04', jobId: 'job-2' }),
      ],
    });
    await pressControls('History');
  });

  test('lists the periods newest first', () => {
    expect(listControlLabels(/gross/)).toEqual([
      'Example job, Jan 10 – 16, 8 h · $160.00 gross, $147.76, In progress',
      'Bakery, Jan 3 – 9, 8 h · $160.00 gross, $147.76, Pays Jan 15',
      'Example job, Dec 27 – Jan 2, 8 h · $160.00 gross, $147.76, Paid Jan 8',
    ]);
  });

  test('filters by job', async () => {
    await pressControls('Bakery');
    expect(listControlLabels(/gross/)).toEqual([expect.stringMatching(/^Bakery, Jan 3 – 9/)]);
  });
});

describe('10. five wrong PINs', () => {
  beforeEach(async () => {
    const services = await renderApp({ shifts: [createShift()] });
    await pressControls('Settings', /^App lock/, 'Set a PIN');
    await enterPin('2468', 'Continue');
    await enterPin('2468', 'Set PIN');
    await restartApp(services);
    await enterFiveWrongPins();
  });

  test('keep input disabled for 29 seconds', async () => {
    await advanceTime(29_000);
    expect(getControl('2')).toBeDisabled();
  });

  test('allow the correct PIN to open Home after 30 seconds', async () => {
    await advanceTime(30_000);
    await enterPin('2468');
    expectText(/^Next paycheck/);
  });
});

describe('11. deleting a job', () => {
  beforeEach(async () => {
    await renderApp({ shifts: [createShift()] });
    await pressControls('Jobs', /^Example job/, 'Delete job', 'Delete');
  });

  test('removes it from Home', async () => {
    await pressControls('Home');
    expectText('See your next paycheck');
  });

  test('removes its shifts from History', async () => {
    await pressControls('History');
    expectText('No pay periods yet — log a shift.');
  });
});

describe('12. persistence', () => {
  async function enterRecordsAndRestart() {
    const services = await renderFreshInstall();
    await pressControls('State, Choose', 'Pennsylvania', 'Continue');
    await fillFields({ 'Job name': 'Warehouse', 'Hourly rate': '20' });
    await pressControls('Save job');
    await logShift('2027-01-12', '5');
    await restartApp(services);
  }

  test('the tax profile, job and shift remain after a restart', async () => {
    await enterRecordsAndRestart();
    await pressControls(/^Next paycheck/);
    expectLabels('Regular, 5 h × $20.00, $100.00', 'Pennsylvania tax, −$3.07');
  });

  test('the app makes no network request', async () => {
    const requestSpy = jest.fn();
    Object.assign(globalThis, {
      fetch: requestSpy,
      XMLHttpRequest: requestSpy,
      WebSocket: requestSpy,
    });
    await enterRecordsAndRestart();
    expect(requestSpy).not.toHaveBeenCalled();
  });
});
