import { test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openScenario('sample');
  await app.pressControls('Settings');
});

test('preferences', async ({ app, inspectState }) => {
  await inspectState('settings', 'Tax profile');
  await app.pressControls(/^Week starts on/);
  await inspectState('settings-week-start-sheet', 'This sets the calendar.');
  await app.pressControls('Close', 'Erase all data');
  await inspectState('settings-erase-dialog', 'Type ERASE to confirm');
  await app.pressControls('Cancel', 'Privacy and about');
  await inspectState('about', 'Everything stays on this phone');
});

test('taxes', async ({ app, inspectState }) => {
  await app.pressControls(/^Tax tables/);
  await inspectState('tax-tables', 'Tax year 2027');
  await app.pressControls('Back', /^Tax profile/);
  await inspectState('tax-profile', 'Filing status');
  await inspectState('tax-profile-adjustments', 'school district');
  await app.pressControls('Married filing jointly', /^State,/, 'Georgia');
  await inspectState('tax-profile-spouse', 'My spouse works');
  await app.pressControls('Save');
  await inspectState('tax-profile-move-dialog', 'Next payday (Jan 15)');
});

test('files', async ({ app, inspectState }) => {
  await app.pressControls('Save a timesheet');
  await inspectState('timesheet', 'Save paychecks');
  await app.pressControls('Next year');
  await inspectState('timesheet-empty', 'No shifts in 2028');
  await app.pressControls('Back', /^Backup and restore/);
  await inspectState('backup', 'Save a backup');
  await app.pickFile('Restore from a backup', 'test/fixtures/backup-v1.json');
  await inspectState('backup-restore-dialog', 'On this phone now');
  await app.pressControls('Cancel');
  await app.pickFile('Restore from a backup', 'package.json');
  await inspectState('backup-refused-dialog', 'Couldn’t restore this file');
});
