import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '../support/appHarness';
import { createJanuaryShifts, createJob, createShift, createTwoJobs } from '../support/factories';
import { readStoredData, rejectCalls } from '../support/fakeServices';
import {
  doublePressControl,
  enterShift,
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  getControl,
  pickTimes,
  pickValue,
  pressControls,
} from '../support/interactions';

const MORNING_TIMES = { startMinute: 420, endMinute: 930, durationMinutes: 510, breakMinutes: 30 };

async function openNewShift(overrides) {
  const services = await renderApp(overrides);
  await pressControls('Add shift');
  return services;
}

describe('a new shift', () => {
  test('opens on the local date in the evening', async () => {
    jest.setSystemTime(new Date('2027-01-15T19:00:00-06:00'));
    await openNewShift();
    expectLabels('Date, Today, Fri, Jan 15');
  });

  test('has no break when it is the first', async () => {
    await openNewShift();
    expect(getControl('No break')).toBeChecked();
  });

  test('takes only the times and break from the last shift', async () => {
    const services = await openNewShift({
      shifts: [
        createShift({
          ...MORNING_TIMES,
          status: 'planned',
          note: 'Inventory',
          bonus: '25',
          differentialPerHour: '2',
        }),
      ],
    });
    await pressControls('Save shift');
    const { id, createdAt, updatedAt, ...savedFields } = readStoredData(services, 'shifts')[1];
    expect(savedFields).toEqual({
      ...MORNING_TIMES,
      jobId: 'job-1',
      date: '2027-01-13',
      status: 'worked',
      note: '',
    });
  });

  test('offers the differential of a similar shift', async () => {
    await openNewShift({ shifts: [createShift({ ...MORNING_TIMES, differentialPerHour: '5' })] });
    await pressControls(/differential\. Add it/);
    expectLabels('Pay for this shift, +$5.00/h');
  });

  test('is stored once after a double tap on Save', async () => {
    const services = await openNewShift();
    await doublePressControl('Save shift');
    expect(readStoredData(services, 'shifts')).toHaveLength(1);
  });

  test('stays filled after a failed save', async () => {
    rejectCalls((await openNewShift()).storage, 'set');
    await fillFields({ Note: 'Closing' });
    await pressControls('Save shift');
    expectText("Couldn't save — try again");
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Closing');
  });
});

describe('choosing another job', () => {
  beforeEach(() =>
    openNewShift({
      jobs: createTwoJobs(),
      shifts: [
        createShift({ jobId: 'job-2', date: '2027-01-09', startMinute: 300, endMinute: 780 }),
        createShift(MORNING_TIMES),
      ],
    })
  );

  test('prefills the times of that job', async () => {
    await pressControls('Bakery');
    expectLabels('Start, 5:00 AM');
  });

  test('keeps times that the user has picked', async () => {
    await pickValue(/^Start,/, '08:15');
    await pressControls('Bakery');
    expectLabels('Start, 8:15 AM');
  });
});

describe('a future date', () => {
  beforeEach(async () => {
    await openNewShift();
    await pickValue(/^Date,/, '2027-01-20');
  });

  test('does not change the status by itself', () => {
    expect(getControl('Worked')).toBeChecked();
  });

  test('suggests planned', async () => {
    await pressControls(/Make it planned/);
    expect(getControl('Planned')).toBeChecked();
  });
});

describe('confirmations', () => {
  test('a second shift with the same duration and date asks first', async () => {
    await openNewShift({ shifts: createJanuaryShifts([13]) });
    await pressControls('Save shift');
    expectText('You already logged 8 hours at Example job on Wed, Jan 13.');
  });

  test('equal start and end times ask about a 24-hour shift', async () => {
    await openNewShift();
    await pickTimes('09:00', '09:00');
    await pressControls('Save shift');
    expectText('Is this shift 24 hours?');
  });

  test.each([
    ['Cancel', 1],
    ['Save anyway', 2],
  ])('answering an overlap with "%s" leaves %i stored', async (answer, expectedCount) => {
    const services = await openNewShift({
      shifts: [createShift({ ...MORNING_TIMES, date: '2027-01-13' })],
    });
    await pressControls('Save shift', answer);
    expect(readStoredData(services, 'shifts')).toHaveLength(expectedCount);
  });
});

describe('the night when clocks go back', () => {
  let services;
  beforeEach(async () => {
    jest.setSystemTime(new Date('2026-11-02T12:00:00-06:00'));
    services = await openNewShift();
    await pickValue(/^Date,/, '2026-10-31');
    await pickTimes('23:00', '07:30');
    await pressControls('30 minute break');
  });

  test('is explained in the editor', () => {
    expectText('Clocks go back during this shift, so it is 1 h longer.');
  });

  test('keeps its date, times and 9 hours when its note is edited in another time zone', async () => {
    await pressControls('Save shift');
    setTimeZone('Pacific/Auckland');
    await restartApp(services);
    await pressControls(/^Next paycheck/, /^Sat, Oct 31/);
    await fillFields({ Note: 'Busy' });
    await pressControls('Save shift');
    expectLabels(
      'Sat, Oct 31, 11:00 PM – 7:30 AM, 9 h · ends next day · 30 min break, Worked, Busy'
    );
  });
});

describe('the live estimate', () => {
  test('shows what the shift adds to take-home', async () => {
    await renderApp();
    await enterShift('2027-01-13', '7h 30m');
    expectText('7.5 h paid');
    expectText('$138.52');
  });

  test('says when tax on cash tips lowers the paycheck', async () => {
    await renderApp({
      jobs: [createJob({ hourlyRate: '2', tippedMinimumWage: '7.25' })],
      shifts: [createShift()],
    });
    await enterShift('2027-01-13', '2');
    await fillFields({ 'Cash tips': '180' });
    // Net falls from 16.00 − 1.22 to 20.00 − 15.30.
    expectText('Tax on cash tips takes an estimated $10.08 off your paycheck');
  });

  test('says when the shift brings overtime', async () => {
    await renderApp({ shifts: createJanuaryShifts([10, 11, 12], { durationMinutes: 720 }) });
    await enterShift('2027-01-13', '6');
    expectText('Brings 2 h of overtime');
  });
});

test.each([
  ['Duration', '30', 'A shift can be at most 24 hours.'],
  ['Note', 'x'.repeat(201), 'Use at most 200 characters. This note has 201.'],
  ['Cash tips', '1.2.3', 'Enter an amount, like 18.50.'],
])('invalid text in %s gets a message at the field', async (label, text, expectedMessage) => {
  await renderApp({ jobs: [createJob({ tippedMinimumWage: '7.25' })] });
  await enterShift('2027-01-13', '8');
  await fillFields({ [label]: text });
  expectText(expectedMessage);
});

test('a job without tips shows no tip fields', async () => {
  await openNewShift();
  expectNoText('Cash tips');
});
