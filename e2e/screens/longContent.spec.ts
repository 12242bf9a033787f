import { test } from '../support/fixtures';

test.beforeEach(({ app }) => app.openScenario('long-content'));

test('Home, Calendar and Period Detail', async ({ app, inspectState }) => {
  await inspectState('long-home', 'Next paycheck');
  await app.scrollToText('Mark all as worked');
  await inspectState('long-home-cards', 'Gross so far');
  await app.pressControls('Clock in');
  await inspectState('long-clock-in-choice', 'Clock in at');
  await app.pressControls(/^Northwestern/);
  await inspectState('long-home-clocked-in', 'Clock out');
  await app.pressControls('Calendar');
  await inspectState('long-calendar', 'January 2027');
  await app.pressControls('Back', /^Next paycheck/);
  await inspectState('long-period', 'Double time');
  await app.pressControls(/^Federal tax/);
  await inspectState('long-period-explanation', 'Yearly taxable pay');
  await app.pressControls('Close');
  await app.scrollToText('Net pay (estimate)');
  await inspectState('long-period-shifts', 'Covered triage');
  await app.pressControls(/^Tue, Dec 1,/);
  await inspectState('long-shift-editor', /^Repeat$/);
});

test('the other tabs', async ({ app, inspectState }) => {
  await app.pressControls('Jobs');
  await inspectState('long-jobs', 'This period');
  await app.pressControls(/^Northwestern/);
  await inspectState('long-job-editor', 'Edit job');
  await app.pressControls('Delete job');
  await inspectState('long-job-delete-dialog', 'for good');
  await app.pressControls('Cancel', 'Close', 'History');
  await inspectState('long-history', 'Year summary');
  await app.scrollToText('Jan 2027 paydays');
  await inspectState('long-history-rows', 'In progress');
  await app.pressControls('Year summary');
  await inspectState('long-year-summary', 'Estimated take-home in 2027');
  await app.pressControls('Back', 'Settings');
  await inspectState('long-settings', 'District of Columbia');
});
