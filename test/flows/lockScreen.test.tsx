import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';

import backupFixture from '../fixtures/backup-v1.json';
import {
  advanceTime,
  createLockedServices,
  remountApp,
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

  test('every control behind the lock is disabled', async () => {
    await renderAppWithServices(createServices());
    expect(screen.getByLabelText('Settings', { includeHiddenElements: true })).toBeDisabled();
  });

  test('a wrong PIN gets a message', async () => {
    await renderAppWithServices(createServices());
    await enterPin('9999');
    expectText('Wrong PIN. Try again.');
  });

  test('a wrong PIN plays a haptic', async () => {
    const services = await renderAppWithServices(createServices());
    await enterPin('9999');
    expect(services.playHaptic).toHaveBeenCalledWith('error');
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'with Reduce Motion %p, a wrong PIN starts %i shakes',
    async (isMotionReduced, expectedCount) => {
      await renderAppWithServices(createServices());
      AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isMotionReduced);
      const sequenceSpy = jest.spyOn(Animated, 'sequence').mockClear();
      await enterPin('9999');
      expect(sequenceSpy).toHaveBeenCalledTimes(expectedCount);
    }
  );

  test('typed digits are cleared in the background', async () => {
    await renderAppWithServices(createServices());
    await pressControls(...TEST_PIN);
    await suspendApp(1_000);
    expectLabels('0 digits entered');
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

test('a root that remounts in the same runtime starts locked', async () => {
  await renderUnlockedApp();
  await remountApp();
  expectText(LOCK_TITLE);
});

describe('a file picker that outlasts the auto-lock timeout', () => {
  async function pickBackupDirectoryAfterAnHour() {
    const services = await renderUnlockedApp();
    await pressControls('Settings', /^Backup and restore/);
    await setAppState('background');
    jest.setSystemTime(Date.now() + 3_600_000);
    await pressControls('Save a backup');
    await setAppState('active');
    return services.files;
  }

  test('writes no file while the app is locked', async () => {
    expect((await pickBackupDirectoryAfterAnHour()).savedFiles).toEqual([]);
  });

  test('writes the file after unlocking', async () => {
    const files = await pickBackupDirectoryAfterAnHour();
    await enterPin(TEST_PIN);
    expect(files.savedFiles).toHaveLength(1);
  });

  test('writes no file after an erase', async () => {
    const files = await pickBackupDirectoryAfterAnHour();
    await pressControls('Forgot your PIN?', 'Erase all data');
    await fillFields({ 'Type ERASE to confirm': 'ERASE' });
    await pressControls('Erase');
    expect(files.savedFiles).toEqual([]);
  });

  test('keeps the restore confirmation', async () => {
    (await renderUnlockedApp()).files.pickedText = JSON.stringify(backupFixture);
    await pressControls('Settings', /^Backup and restore/, 'Restore from a backup');
    await suspendApp(70_000);
    await enterPin(TEST_PIN);
    expectText(/^Restore the backup of/);
  });

  test('keeps the report of a failed backup', async () => {
    rejectCalls((await renderUnlockedApp()).files, 'pickDirectory');
    await pressControls('Settings', /^Backup and restore/, 'Save a backup');
    await suspendApp(70_000);
    await enterPin(TEST_PIN);
    expectText('Couldn’t save the file');
  });
});

describe('an inactive app', () => {
  test('renders PrivacyCover while a lock is set', async () => {
    await renderUnlockedApp();
    await setAppState('inactive');
    expectLabels('Shiftworth is hidden');
  });

  test('renders no PrivacyCover without a lock', async () => {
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

  test('erasing empties storage and secure storage', async () => {
    await fillFields({ 'Type ERASE to confirm': 'erase ' });
    await pressControls('Erase');
    expect([...services.storage.values, ...services.secureStorage.values]).toEqual([]);
  });

  test('erasing opens Onboarding', async () => {
    await fillFields({ 'Type ERASE to confirm': 'ERASE' });
    await pressControls('Erase');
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
