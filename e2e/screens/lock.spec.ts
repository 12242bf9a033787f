import { test } from '../support/fixtures';

test('wrong PINs', async ({ app, inspectState }) => {
  await app.openScenario('locked');
  await app.pressControls('9', '9');
  await inspectState('lock-pin', 'Enter your PIN');
  await app.pressControls('9', '9', 'Unlock');
  await inspectState('lock-pin-wrong', 'Wrong PIN');
  for (let attemptIndex = 1; attemptIndex < 5; attemptIndex++)
    await app.pressControls(...'9999', 'Unlock');
  await inspectState('lock-pin-lockout', 'Too many tries');
  await app.pressControls('Forgot your PIN?');
  await inspectState('lock-forgot-dialog', 'can’t be reset');
});

test('password', async ({ app, inspectState }) => {
  await app.openScenario('locked-password');
  await inspectState('lock-password', 'Enter your password');
  await app.fillField('Password', 'mistyped');
  await app.pressControls('Unlock');
  await inspectState('lock-password-wrong', 'Wrong password');
  await app.fillField('Password', 'payday');
  await app.pressControls('Unlock', 'Settings', /^App lock/);
  await inspectState('app-lock-on', 'Locked with a password');
  await app.pressControls('Use a PIN instead');
  await inspectState('app-lock-verify', 'Enter your current password');
});

test('setting a PIN that secure storage refuses', async ({ app, inspectState }) => {
  await app.openScenario('save-failure');
  await app.pressControls('Settings', /^App lock/);
  await inspectState('app-lock-off', 'App lock is off');
  await app.pressControls('Set a PIN');
  await inspectState('app-lock-choose', 'Choose a PIN');
  await app.pressControls(...'2468', 'Continue', ...'2468', 'Set PIN');
  await inspectState('app-lock-refused', 'The PIN wasn’t set');
});
