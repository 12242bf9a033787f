import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import {
  advanceTime,
  createLockedServices,
  renderAppWithServices,
  restartApp,
  suspendApp,
} from '../support/appHarness';
import { createShift } from '../support/factories';
import { rejectCalls, TEST_PIN } from '../support/fakeServices';
import {
  confirmErase,
  enterFiveWrongPins,
  enterPin,
  expectLabels,
  expectText,
  fillFields,
  getControl,
  listControlLabels,
  pressControls,
} from '../support/interactions';

const LOCK_TITLE = 'Enter your PIN';

function createServices() {
  return createLockedServices({ shifts: [createShift()] });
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
    await enterFiveWrongPins();
    await advanceTime(10_000);
    await restartApp(services);
    await advanceTime(2_000);
    expectText('Too many tries. Try again in 0:18.');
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
    await confirmErase();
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
