import { renderApp } from '../support/appHarness';
import { createJanuaryShifts, createJob, createShift } from '../support/factories';
import { rejectCalls } from '../support/fakeServices';
import {
  expectLabels,
  expectText,
  getControl,
  listControlLabels,
  pressControls,
} from '../support/interactions';

const TWO_JOB_DATA = {
  jobs: [createJob(), createJob({ id: 'job-2', name: 'Café', tippedMinimumWage: '7.25' })],
  shifts: [
    createShift({ date: '2026-12-14' }),
    ...createJanuaryShifts([4, 5, 6, 7, 8], { durationMinutes: 540 }),
    createShift({ jobId: 'job-2', paycheckTips: '40' }),
  ],
};

describe('the History chart', () => {
  beforeEach(async () => {
    await renderApp(TWO_JOB_DATA);
    await pressControls('History');
  });

  test('gives a screen reader each month by job', () => {
    expectLabels('January 2027, $991.25, Example job $806.55, Café $184.70');
  });

  test('follows the job filter', async () => {
    await pressControls('Café');
    expectLabels('January 2027, $184.70');
  });

  test('shows the total of the selected bar', async () => {
    await pressControls('December 2026, $147.76');
    expectText('Estimated take-home in December 2026');
  });
});

describe('History with five planned-only periods', () => {
  beforeEach(async () => {
    const dates = ['2027-01-18', '2027-01-25', '2027-02-01', '2027-02-08', '2027-02-15'];
    await renderApp({ shifts: dates.map((date) => createShift({ date, status: 'planned' })) });
    await pressControls('History');
  });

  test('shows the nearest three as upcoming', () => {
    expect(listControlLabels(/gross/)).toEqual([
      'Example job, Jan 31 – Feb 6, 8 h · $160.00 gross, $147.76, Upcoming',
      'Example job, Jan 24 – 30, 8 h · $160.00 gross, $147.76, Upcoming',
      'Example job, Jan 17 – 23, 8 h · $160.00 gross, $147.76, Upcoming',
    ]);
  });

  test('shows the later ones on request', async () => {
    await pressControls('Show 2 later periods');
    expect(listControlLabels(/gross/)).toHaveLength(5);
  });
});

describe('Year summary', () => {
  beforeEach(async () => {
    await renderApp(TWO_JOB_DATA);
    await pressControls('History', 'Year summary');
  });

  test('combines the paychecks of all jobs by payday year', () => {
    expectLabels(
      'Hours, 53 h',
      'Overtime, 5 h',
      'Gross pay, $1,150.00',
      'Social Security, −$71.30',
      'Net pay (estimate), $991.25'
    );
  });

  test('shows qualified overtime and reported tips', () => {
    expectLabels('Qualified overtime, $50.00', 'Reported tips, $40.00');
  });

  test('narrows to one job', async () => {
    await pressControls('Café');
    expectLabels('Gross pay, $200.00');
  });

  test('steps to an earlier year', async () => {
    await pressControls('Previous year');
    expectLabels('Gross pay, $160.00');
  });
});

describe('CSV files', () => {
  function listFirstColumn({ files }) {
    return files.savedFiles[0].text
      .split('\r\n')
      .slice(1)
      .map((line) => line.split(',')[0]);
  }

  test.each([
    [
      [/^Next paycheck/, 'Save a timesheet'],
      ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08'],
    ],
    [['Settings', 'Save a timesheet', 'Previous year', 'Save shifts'], ['2026-12-14']],
    [
      ['Settings', 'Save a timesheet', 'Save paychecks'],
      ['2027-01-15', '2027-01-22'],
    ],
  ])('%p writes the rows of %p', async (controls, expectedDates) => {
    const services = await renderApp(TWO_JOB_DATA);
    await pressControls(...controls);
    expect(listFirstColumn(services)).toEqual(expectedDates);
  });

  test('a failed write is reported', async () => {
    rejectCalls((await renderApp(TWO_JOB_DATA)).files, 'pickDirectory');
    await pressControls(/^Next paycheck/, 'Save a timesheet');
    expectText('Couldn’t save the file');
  });
});

test('a History row names its job when two jobs share an initial', async () => {
  await renderApp({
    jobs: [createJob(), createJob({ id: 'job-2', name: 'Eatery' })],
    shifts: [createShift()],
  });
  await pressControls('History');
  expect(getControl(/gross/)).toHaveTextContent(/Example job/);
});
