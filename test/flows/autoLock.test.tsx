import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import backupFixture from '../fixtures/backup-v1.json';
import {
  createLockedServices,
  remountApp,
  renderApp,
  renderAppWithServices,
  setAppState,
  suspendApp,
} from '../support/appHarness';
import { createShift } from '../support/factories';
import { rejectCalls, TEST_PIN } from '../support/fakeServices';
import {
  confirmErase,
  enterPin,
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  pressControls,
} from '../support/interactions';

const LOCK_TITLE = 'Enter your PIN';
const HOME_TEXT = /^Next paycheck/;

function getEffectiveOpacity(element) {
  if (!element) return 1;
  return (
    (StyleSheet.flatten(element.props.style)?.opacity ?? 1) * getEffectiveOpacity(element.parent)
  );
}

async function renderUnlockedApp() {
  const services = await renderAppWithServices(createLockedServices({ shifts: [createShift()] }));
  await enterPin(TEST_PIN);
  return services;
}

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
    await confirmErase();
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
