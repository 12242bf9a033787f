import { createShift } from '../../test/support/factories';
import { test } from '../support/fixtures';

const LAUNCH_FAILURES = {
  'read-failure': 'Couldn’t open your data',
  'newer-version': 'Update Shiftworth',
  corrupt: 'Some saved data was damaged',
  'lock-unreadable': 'Can’t check your app lock',
  'lock-missing': 'Your app lock was lost',
};

for (const [scenario, expectedText] of Object.entries(LAUNCH_FAILURES)) {
  test(`launch with ${scenario}`, async ({ app, inspectState }) => {
    await app.openScenario(scenario);
    await inspectState(`launch-${scenario}`, expectedText);
  });
}

test('failed saves', async ({ app, inspectState }) => {
  await app.openScenario('save-failure');
  await app.pressControls('Add shift', 'Save shift');
  await inspectState('shift-editor-save-failed', "Couldn't save");
  await app.pressControls('Close', /^Next paycheck/, 'Previous period', 'Check your pay stub');
  await app.fillField('Net pay', '1400');
  await app.pressControls('Save');
  await inspectState('stub-save-failed', "Couldn't save");
  await app.pressControls(
    'Close',
    'Discard',
    'Back',
    'Settings',
    'Save a timesheet',
    'Save shifts'
  );
  await inspectState('timesheet-save-failed', 'Couldn’t save the file');
});

test('full storage', async ({ app, inspectState }) => {
  await app.openWithData({
    shifts: Array.from({ length: 2600 }, () =>
      createShift({ date: '2026-06-01', note: '夜'.repeat(200) })
    ),
  });
  await app.pressControls('Add shift', 'Save shift');
  await inspectState('storage-full-dialog', 'There’s no room to save this');
});

test.describe(() => {
  test.use({ expectsConsoleErrors: true });

  test('a rendering error', async ({ app, inspectState }) => {
    await app.openScenario('render-error');
    await app.pressControls('Add shift', /^Date/);
    await inspectState('error-boundary', 'Something went wrong');
  });
});
