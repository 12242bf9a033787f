import {
  createLockedServices,
  renderApp,
  renderAppWithServices,
  restartApp,
} from '../support/appHarness';
import { computeSha256, rejectCalls, TEST_PIN } from '../support/fakeServices';
import {
  enterFiveWrongPins,
  enterPin,
  expectLabels,
  expectText,
  fillFields,
  getControl,
  pressControls,
} from '../support/interactions';

async function enterPassword(password, submitLabel) {
  await fillFields({ Password: password });
  await pressControls(submitLabel);
}

describe('without a lock', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp();
    await pressControls('Settings', /^App lock/);
  });

  test('a password is stored only as a salted SHA-256 hash', async () => {
    await pressControls('Set a password');
    await enterPassword('correct horse', 'Continue');
    await enterPassword('correct horse', 'Set password');
    const { secretSalt, ...record } = JSON.parse(services.secureStorage.values.get('lock'));
    expect(record).toEqual({
      lockType: 'password',
      secretHash: computeSha256(`${secretSalt}correct horse`),
      failedAttempts: 0,
      lockedUntil: null,
    });
  });

  test.each([
    [5, /too short/],
    [65, /too long/],
  ])('a password of %i characters is refused', async (length, expectedMessage) => {
    await pressControls('Set a password');
    await enterPassword('x'.repeat(length), 'Continue');
    expectText(expectedMessage);
  });

  test('a PIN of three digits cannot be submitted', async () => {
    await pressControls('Set a PIN', ...'123');
    expect(getControl('Continue')).toBeDisabled();
  });

  test('a PIN takes at most six digits', async () => {
    await pressControls('Set a PIN', ...'1234567');
    expectLabels('6 digits entered');
  });

  test('a confirmation that differs sets no lock', async () => {
    await pressControls('Set a PIN');
    await enterPin('1234', 'Continue');
    await enterPin('1235', 'Set PIN');
    expectText('The two PINs didn’t match. Start again.');
    expect(services.secureStorage.values.size).toBe(0);
  });

  test('a refusal by secure storage is reported', async () => {
    rejectCalls(services.secureStorage, 'set');
    await pressControls('Set a PIN');
    await enterPin('1234', 'Continue');
    await enterPin('1234', 'Set PIN');
    expectText(/^The PIN wasn’t set/);
  });
});

describe('with a PIN', () => {
  const HOME_TEXT = 'Log a shift to see your next paycheck.';
  let services;
  beforeEach(async () => {
    services = await renderAppWithServices(createLockedServices());
    await enterPin(TEST_PIN);
    await pressControls('Settings', /^App lock/);
  });

  test('the current PIN allows a change to a password', async () => {
    await pressControls('Use a password instead');
    await enterPin(TEST_PIN, 'Continue');
    await enterPassword('payday', 'Continue');
    await enterPassword('payday', 'Set password');
    await restartApp(services);
    await enterPassword('payday', 'Unlock');
    expectText(HOME_TEXT);
  });

  test('the current PIN turns the lock off', async () => {
    await pressControls('Turn off app lock');
    await enterPin(TEST_PIN, 'Continue');
    await restartApp(services);
    expectText(HOME_TEXT);
  });

  test('wrong entries count toward the lockout of the Lock screen', async () => {
    await pressControls('Turn off app lock');
    await enterFiveWrongPins('Continue');
    await restartApp(services);
    expectText('Too many tries. Try again in 0:30.');
  });
});
