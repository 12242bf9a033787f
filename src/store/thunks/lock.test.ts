import { setLock, verifySecret } from './lock';
import { createAppData } from '../../../test/support/factories';
import {
  createFakeServices,
  createLockRecord,
  rejectCalls,
  TEST_PIN,
} from '../../../test/support/fakeServices';
import { launchStore } from '../../../test/support/storeHarness';
import { selectLockConfiguration } from '../selectors/lock';

const NOW = 1_800_000_000_000;

async function launchLockedStore(recordOverrides, lockType = 'pin') {
  const services = {
    ...createFakeServices({
      data: createAppData({ settings: { lockType } }),
      lockRecord: createLockRecord(recordOverrides),
    }),
    getTimestamp: () => NOW,
  };
  return { services, store: await launchStore(services) };
}

function readLockRecord(services) {
  return JSON.parse(services.secureStorage.values.get('lock'));
}

test('the tenth failure stores a lockout of 60 seconds', async () => {
  const { services, store } = await launchLockedStore({ failedAttempts: 9 });
  await store.dispatch(verifySecret('0000'));
  expect(readLockRecord(services)).toMatchObject({ failedAttempts: 10, lockedUntil: NOW + 60_000 });
});

test('the correct PIN resets the count', async () => {
  const { services, store } = await launchLockedStore({ failedAttempts: 4 });
  await store.dispatch(verifySecret(TEST_PIN));
  expect(readLockRecord(services)).toMatchObject({ failedAttempts: 0, lockedUntil: null });
});

test('the correct PIN is refused during a lockout', async () => {
  const { store } = await launchLockedStore({ failedAttempts: 5, lockedUntil: NOW + 1 });
  expect(await store.dispatch(verifySecret(TEST_PIN))).toBe(false);
});

test('a clock moved back by a day leaves a lockout of 15 minutes', async () => {
  const { services } = await launchLockedStore({
    failedAttempts: 30,
    lockedUntil: NOW + 86_400_000,
  });
  expect(readLockRecord(services).lockedUntil).toBe(NOW + 900_000);
});

test.each([TEST_PIN, '0000'])(
  'an attempt with %s that cannot be stored gives no result',
  async (pin) => {
    const { services, store } = await launchLockedStore();
    rejectCalls(services.secureStorage, 'set');
    await expect(store.dispatch(verifySecret(pin))).rejects.toThrow('The test rejects set');
  }
);

test('the secure record takes precedence over settings', async () => {
  const { store } = await launchLockedStore({}, 'password');
  expect(selectLockConfiguration(store.getState()).secretType).toBe('pin');
});

test('a password matches in composed and decomposed form', async () => {
  const { store } = await launchLockedStore();
  await store.dispatch(setLock('password', 'caf\u00E9 bar'));
  expect(await store.dispatch(verifySecret('cafe\u0301 bar'))).toBe(true);
});

test('the correct PIN is accepted when only the reset of the count fails', async () => {
  const { services, store } = await launchLockedStore();
  rejectCalls(services.secureStorage, 'set').mockResolvedValueOnce();
  expect(await store.dispatch(verifySecret(TEST_PIN))).toBe(true);
});
