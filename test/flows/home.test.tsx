import { advanceTime, renderApp } from '../support/appHarness';
import { createJanuaryShifts, createJob, createShift, createTwoJobs } from '../support/factories';
import {
  expectLabels,
  expectText,
  getControl,
  listControlLabels,
  pressControls,
} from '../support/interactions';

function getNextPaycheck() {
  return getControl(/^Next paycheck/);
}

describe('the next paycheck', () => {
  test('is that of an ended period that is not paid yet', async () => {
    await renderApp({ shifts: createJanuaryShifts([4, 11, 12]) });
    expect(getNextPaycheck()).toHaveTextContent(/Fri, Jan 15\$147\.76in 2 days/);
  });

  test('leads with the planned figure when nothing is worked yet', async () => {
    await renderApp({ shifts: createJanuaryShifts([15], { status: 'planned' }) });
    expect(getNextPaycheck()).toHaveTextContent(/\$147\.76.*\$0\.00 worked so far/);
  });

  test('includes an archived job', async () => {
    await renderApp({ jobs: [createJob({ archived: true })], shifts: [createShift()] });
    expect(getNextPaycheck()).toHaveTextContent(/\$147\.76/);
  });

  test('sums the jobs that pay on the same day', async () => {
    await renderApp({
      jobs: createTwoJobs(),
      shifts: [createShift(), createShift({ jobId: 'job-2' })],
    });
    expect(getNextPaycheck()).toHaveTextContent(/\$295\.52.*Example job and Bakery/);
  });

  test('shows a second figure when its period has planned hours', async () => {
    await renderApp({
      shifts: [
        createShift(),
        createShift({ date: '2027-01-15', durationMinutes: 240, status: 'planned' }),
      ],
    });
    expect(getNextPaycheck()).toHaveTextContent(/\$147\.76.*\$221\.64 with planned shifts/);
  });
});

test('the combined total adds the current period of each job', async () => {
  await renderApp({
    jobs: createTwoJobs(),
    shifts: [createShift(), createShift({ jobId: 'job-2', durationMinutes: 240 })],
  });
  expectLabels('Worked, 12 h', 'Gross, $240.00', 'Take-home, $221.64');
});

test('a job card links to its ended, unpaid period', async () => {
  await renderApp({ shifts: createJanuaryShifts([4]) });
  await pressControls(/^Not paid yet/);
  expectText('Jan 3 – 9');
});

test('upcoming paydays include planned shifts', async () => {
  await renderApp({
    shifts: [
      createShift(),
      createShift({ date: '2027-01-20', durationMinutes: 240, status: 'planned' }),
    ],
  });
  expect(listControlLabels(/^Fri, Jan/)).toEqual([
    'Fri, Jan 22, Example job, $147.76, est. take-home',
    'Fri, Jan 29, Example job, $73.88, est. with planned',
  ]);
});

test('without a state, a notice links to the tax profile', async () => {
  await renderApp();
  await pressControls(/State tax isn’t included/);
  expectText('Filing status');
});

test('Home moves to the new period when the app stays open past midnight', async () => {
  jest.setSystemTime(new Date('2027-01-16T23:59:55-06:00'));
  await renderApp();
  await advanceTime(10_000);
  expectText('Jan 17 – 23 · pays Jan 29');
});

test('with no job, "+" opens Job Editor', async () => {
  await renderApp({ jobs: [] });
  await pressControls('Add shift');
  expectText('New job');
});
