import { test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openScenario('sample');
  await app.pressControls('Jobs');
});

test('list and editor', async ({ app, inspectState }) => {
  await inspectState('jobs', 'This period');
  await app.pressControls(/^Riverside Clinic/);
  await inspectState('job-editor', 'Edit job');
  await app.scrollToText('Changes over time');
  await inspectState('job-editor-versions', 'Delete job');
  await app.pressControls(/^Remove version/);
  await inspectState('job-remove-version-dialog', 'change?');
  await app.pressControls('Cancel', 'Delete job');
  await inspectState('job-delete-dialog', 'Delete Riverside Clinic?');
  await app.pressControls('Cancel', 'Archive job');
  await inspectState('job-archive-dialog', 'The job is archived');
  await app.pressControls('Keep');
  await inspectState('jobs-archived', 'Archived');
  await app.pressControls(/^Riverside Clinic/);
  await inspectState('job-editor-archived', 'This job is archived.');
});

test('sheets', async ({ app, inspectState }) => {
  await app.pressControls(/^Corner Café/, /^Overtime,/);
  await inspectState('job-overtime-sheet', 'Overtime multiplier');
  await app.pressControls(/^Workweek starts on/);
  await inspectState('job-workweek-sheet', 'Same as my week');
  await app.pressControls('Close', 'Close', /^Tips,/);
  await inspectState('job-tips-sheet', 'Minimum wage where you work');
  await app.pressControls('Close', /^W-4/);
  await inspectState('job-w4-sheet', 'Step 2 box');
  await app.pressControls(/Count dependents/, 'Increase Children under 17');
  await inspectState('job-w4-sheet-dependents', 'Other dependents');
  await app.pressControls('Done', /^Deductions,/);
  await app.fillField('Retirement', '150');
  await app.pressControls('Done');
  await inspectState('job-deductions-sheet-error', 'Enter 0% to 100%.');
  await app.pressControls('Close');
  await inspectState('discard-dialog', 'Discard your changes?');
});

test('a raise', async ({ app, inspectState }) => {
  await app.pressControls(/^Riverside Clinic/);
  await app.fillField('Hourly rate', '25.50');
  await app.pressControls('Save');
  await inspectState('job-raise-dialog', 'When does $25.50 start?');
  await app.pickValue('Pick a date', '2027-03-01');
  await inspectState('job-raise-dialog-dated', 'On Mar 1, 2027');
  await app.pressControls('Save', /^Riverside Clinic/);
  await inspectState('job-editor-future-raise', 'details that start on');
});

test('a new job', async ({ app, inspectState }) => {
  await app.pressControls('Add job');
  await app.pickValue(/^A period starts on/, '2027-01-06');
  await inspectState('job-new-workweek', 'workweek starts on');
  await app.pressControls('Semi-monthly');
  await inspectState('job-new-semi-monthly', 'Days until payday');
  await app.pressControls(/^W-4/, 'I claimed exempt');
  await inspectState('job-w4-sheet-exempt', 'I claimed exempt');
});
