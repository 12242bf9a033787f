import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  advanceTime,
  createLockedServices,
  renderApp,
  renderAppWithServices,
  restartApp,
  setAppState,
  suspendApp,
} from '../support/appHarness';
import { createShift } from '../support/factories';
import { rejectCalls, TEST_PIN } from '../support/fakeServices';
import {
  enterPin,
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  getControl,
  listControlLabels,
  pressControls,
} from '../support/interactions';

const LOCK_TITLE = 'Enter your PIN';
const HOME_TEXT = /^Next paycheck/;

function createServices() {
  return createLockedServices({ shifts: [createShift()] });
}

function getEffectiveOpacity(element) {
  if (!element) return 1;
  return (
    (StyleSheet.flatten(element.props.style)?.opacity ?? 1) * getEffectiveOpacity(element.parent)
  );
}

async function renderUnlockedApp() {
  const services = await renderAppWithServices(createServices());
  await enterPin(TEST_PIN);
  return services;
}

describe('at launch', () => {
  test('no figure is reachable', async () => {
    await renderAppWithServices(createServices());
    expect(screen.queryAllByText(/\$/)).toEqual([]);
  });

  test('a wrong PIN gets a message and a haptic', async () => {
    const services = await renderAppWithServices(createServices());
    await enterPin('9999');
    expectText('Wrong PIN. Try again.');
    expect(services.playHaptic).toHaveBeenCalledWith('error');
  });

  test('a lockout countdown continues after a restart', async () => {
    const services = await renderAppWithServices(createServices());
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterPin('9999');
    await advanceTime(10_000);
    await restartApp(services);
    await advanceTime(2_000);
    expectText('Too many tries. Try again in 0:18.');
  });
});

describe('returning from the background', () => {
  beforeEach(renderUnlockedApp);

  test.each([
    [59_000, HOME_TEXT],
    [60_000, LOCK_TITLE],
    [-3_600_000, LOCK_TITLE],
  ])('after the clock moved by %i ms shows %p', async (offsetMs, expectedText) => {
    await suspendApp(offsetMs);
    expectText(expectedText);
  });

  test.each([
    ['dialog', ['Settings', 'Erase all data'], 'Erase all data?'],
    ['sheet', [HOME_TEXT, /^Federal tax/], 'Standard deduction'],
    ['toast', [/^Log 8 hours/], /^Logged 8 h/],
    ['changed editor', ['Add shift', 'Planned'], 'New shift'],
    ['changed sheet', ['Add shift', /^Pay for this shift/, /^Paid leave/], 'Differential'],
    ['dialog over a changed editor', ['Add shift', 'Planned', 'Close'], 'Discard your changes?'],
  ])('an open %s is hidden on lock', async (_description, controls, text) => {
    await pressControls(...controls);
    expectText(text);
    await suspendApp(60_000);
    expectNoText(text);
  });

  test('a changed editor is invisible while it stays mounted', async () => {
    await pressControls('Add shift', 'Planned');
    await suspendApp(60_000);
    expect(
      getEffectiveOpacity(screen.getByText('New shift', { includeHiddenElements: true }))
    ).toBe(0);
  });

  test('unlocking goes to Home', async () => {
    await pressControls('Settings', /^Tax tables/);
    await suspendApp(60_000);
    await enterPin(TEST_PIN);
    expectText(HOME_TEXT);
  });

  test('unlocking returns to a half-filled form', async () => {
    await pressControls('Add shift');
    await fillFields({ Note: 'Half done' });
    await suspendApp(60_000);
    await enterPin(TEST_PIN);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half done');
  });
});

describe('the app switcher', () => {
  test('sees a cover while a lock is set', async () => {
    await renderUnlockedApp();
    await setAppState('inactive');
    expectLabels('Shiftworth is hidden');
  });

  test('sees no cover without a lock', async () => {
    await renderApp();
    await setAppState('inactive');
    expect(screen.queryByLabelText('Shiftworth is hidden')).toBeNull();
  });
});

describe('a forgotten PIN', () => {
  let services;
  beforeEach(async () => {
    services = await renderAppWithServices(createServices());
    await pressControls('Forgot your PIN?', 'Erase all data');
  });

  test('cannot erase without the typed confirmation', async () => {
    await fillFields({ 'Type ERASE to confirm': 'yes' });
    expect(getControl('Erase')).toBeDisabled();
  });

  test('erasing empties both stores and opens Onboarding', async () => {
    await fillFields({ 'Type ERASE to confirm': 'erase ' });
    await pressControls('Erase');
    expect([...services.storage.values, ...services.secureStorage.values]).toEqual([]);
    expectText('Step 1 of 2');
  });
});

describe('secure storage failures', () => {
  test.each([
    ['an unreadable record', ({ secureStorage }) => rejectCalls(secureStorage, 'get')],
    ['a missing record', ({ secureStorage }) => secureStorage.values.clear()],
  ])('%s offers only "Erase all data"', async (_description, injectFailure) => {
    const services = createServices();
    injectFailure(services);
    await renderAppWithServices(services);
    expect(listControlLabels(/./)).toEqual(['Erase all data']);
  });

  test('the record is read again on a return to the foreground', async () => {
    const services = createServices();
    const getSpy = rejectCalls(services.secureStorage, 'get');
    await renderAppWithServices(services);
    getSpy.mockRestore();
    await suspendApp(1_000);
    expectText(LOCK_TITLE);
  });
});
