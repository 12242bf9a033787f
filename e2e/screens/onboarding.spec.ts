import { test } from '../support/fixtures';

test('tax step', async ({ app, inspectState }) => {
  await app.openScenario('empty');
  await inspectState('onboarding-taxes', 'Step 1 of 2');
  await app.pressControls('State, Choose');
  await inspectState('onboarding-state-picker', 'Alabama');
  await app.fillField('Search', 'zz');
  await inspectState('onboarding-state-picker-no-match', 'No match');
  await app.fillField('Search', 'mary');
  await app.pressControls('Maryland');
  await inspectState('onboarding-county-picker', 'Allegany');
  await app.pressControls('Close');
  await inspectState('onboarding-county-missing', 'Choose the county where you live.');
});

test('job step', async ({ app, inspectState }) => {
  await app.openScenario('empty');
  await app.pressControls('Continue');
  await inspectState('onboarding-job', 'Step 2 of 2');
  await app.pressControls('Save job');
  await inspectState('onboarding-job-errors', 'Enter a name.');
});
