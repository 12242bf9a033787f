import { createJob, createShift } from '../../test/support/factories';
import { test } from '../support/fixtures';

test('empty tabs', async ({ app, inspectState }) => {
  await app.openScenario('no-jobs');
  await inspectState('home-empty', 'Add your first job');
  await app.pressControls('Jobs');
  await inspectState('jobs-empty', 'No jobs yet');
  await app.pressControls('History');
  await inspectState('history-empty', 'No pay periods yet');
});

test('a job without shifts', async ({ app, inspectState }) => {
  await app.openWithData({});
  await inspectState('home-no-shifts', 'Log a shift to see your next paycheck.');
  await app.pressControls('Calendar');
  await inspectState('calendar-empty', 'No shifts logged or planned.');
  await app.pressControls('Back', /^Example job/);
  await inspectState('period-empty', 'No shifts in this period');
});

test('sample data', async ({ app, inspectState }) => {
  await app.openScenario('sample');
  await inspectState('home', 'Next paycheck');
  await app.pressControls(/^Log 5 – 9 PM/);
  await inspectState('home-logged-toast', 'Add tips');
  await app.pressControls('Add tips');
  await inspectState('home-add-tips-sheet', 'Tips on paycheck');
  await app.pressControls('Close');
  await app.scrollToText('Upcoming paydays');
  await inspectState('home-upcoming-paydays', 'Upcoming paydays');
});

test('two jobs with one payday', async ({ app, inspectState }) => {
  await app.openWithData({
    jobs: [createJob(), createJob({ id: 'job-2', name: 'Second job', color: '#6D28D9' })],
    shifts: [
      createShift(),
      createShift({ jobId: 'job-2' }),
      createShift({ date: '2027-01-15', status: 'planned' }),
    ],
  });
  await inspectState('home-shared-payday', 'with planned shifts');
  await app.pressControls(/^Next paycheck/);
  await inspectState('home-paycheck-choice', 'Which paycheck?');
});

test('time clock', async ({ app, inspectState }) => {
  await app.openScenario('clocked-in');
  await inspectState('home-clocked-in', 'Clock out');
  await app.pressControls('Take a break');
  await inspectState('home-on-break', 'End break');
  await app.pressControls('Discard running shift');
  await inspectState('home-discard-dialog', 'Discard this shift?');
  await app.pressControls('Discard', 'Clock in');
  await inspectState('home-clock-in-choice', 'Clock in at');
});

test('past planned shifts', async ({ app, inspectState }) => {
  await app.openScenario('past-planned');
  await inspectState('home-past-planned', 'Did you work these shifts?');
  await app.pressControls('Review');
  await inspectState('review', 'Review planned shifts');
});

test('a finished review', async ({ app, inspectState }) => {
  await app.openWithData({ shifts: [createShift({ status: 'planned' })] });
  await app.pressControls('Review', /^I worked it/);
  await inspectState('review-empty', 'You’re all caught up');
});

test('calendar', async ({ app, inspectState }) => {
  await app.openScenario('sample');
  await app.pressControls('Calendar');
  await inspectState('calendar', 'January 2027');
  await app.pressControls(/^Friday, January 15/);
  await inspectState('calendar-payday', '3:30 PM');
  await app.pressControls('Next month', 'Copy last week');
  await inspectState('calendar-copied', 'Planned 7 shifts');
});

test('only an archived job', async ({ app, inspectState }) => {
  await app.openWithData({ jobs: [createJob({ archived: true })], shifts: [createShift()] });
  await inspectState('home-no-active-jobs', 'No active jobs');
});
