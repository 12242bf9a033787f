import { setLock, verifySecret } from './lock';
import { saveShifts } from './shifts';
import storageFixture from '../../../test/fixtures/storage-v1.json';
import { createAppData, createShift } from '../../../test/support/factories';
import {
  createFakeServices,
  createLockRecord,
  readStoredData,
  rejectCalls,
} from '../../../test/support/fakeServices';
import { launchStore } from '../../../test/support/storeHarness';
import { selectIsLocked } from '../selectors/lock';
import { selectShifts } from '../selectors/records';

function createServices(rawValues) {
  return createFakeServices({ data: createAppData({ shifts: [createShift()] }), rawValues });
}

describe('the version 1 storage fixture', () => {
  function launchFixture() {
    const entries = Object.entries(storageFixture.storage).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    return launchStore(
      createFakeServices({
        rawValues: Object.fromEntries(entries),
        lockRecord: storageFixture.secureStorage.lock,
      })
    );
  }

  test.each(Object.keys(storageFixture.storage))('%s loads every field', async (key) => {
    expect((await launchFixture()).getState().data[key]).toMatchObject(
      storageFixture.storage[key].data
    );
  });

  test('unlocks with its PIN', async () => {
    expect(await (await launchFixture()).dispatch(verifySecret('1234'))).toBe(true);
  });
});

test.each(['{"version":1,"data":[{"id"', '', 'null', '[]', '{"version":1,"data":{}}'])(
  'the corrupt shifts %p are still stored after a later save',
  async (text) => {
    const services = createServices({ shifts: text });
    await (await launchStore(services)).dispatch(saveShifts([createShift()]));
    expect(services.storage.values.get('shifts.corrupt')).toBe(text);
  }
);

test.each([
  { date: '2027-02-30' },
  { durationMinutes: 1441 },
  { breakMinutes: 480 },
  { startMinute: 60 },
  { status: 'done' },
  { bonus: 5 },
  { cashTips: '1e3' },
  { payType: null },
  { id: '' },
])('a shift with %p is dropped and the valid one is kept', async (invalidFields) => {
  const validShift = createShift();
  const store = await launchStore(
    createFakeServices({
      data: createAppData({ shifts: [createShift(invalidFields), validShift] }),
    })
  );
  expect(store.getState().data.shifts).toEqual([validShift]);
});

describe('when jobs is corrupt', () => {
  test('its shifts are hidden', async () => {
    expect(selectShifts((await launchStore(createServices({ jobs: '{' }))).getState())).toEqual([]);
  });

  test('its shifts survive a later save', async () => {
    const services = createServices({ jobs: '{' });
    await (await launchStore(services)).dispatch(saveShifts([createShift({ jobId: 'job-2' })]));
    expect(readStoredData(services, 'shifts')).toHaveLength(2);
  });
});

test('a newer version prevents even the copy of another corrupt key', async () => {
  const services = createServices({ jobs: '{', settings: '{"version":2,"data":{}}' });
  const setSpy = jest.spyOn(services.storage, 'set');
  await launchStore(services);
  expect(setSpy).not.toHaveBeenCalled();
});

test('a corrupt key whose copy fails stops the launch', async () => {
  const services = createServices({ shifts: '{' });
  rejectCalls(services.storage, 'set');
  expect((await launchStore(services)).getState().runtime.launchStatus).toBe('unreadable');
});

test('corrupt settings do not remove the lock', async () => {
  const services = createFakeServices({
    data: createAppData(),
    rawValues: { settings: '{' },
    lockRecord: createLockRecord(),
  });
  expect(selectIsLocked((await launchStore(services)).getState())).toBe(true);
});

describe('with no stored key', () => {
  test('the record of an earlier install is deleted', async () => {
    const services = createFakeServices({ lockRecord: createLockRecord() });
    await launchStore(services);
    expect(services.secureStorage.values.size).toBe(0);
  });

  test('failing secure storage does not lock the app', async () => {
    const services = createFakeServices();
    rejectCalls(services.secureStorage, 'get');
    rejectCalls(services.secureStorage, 'remove');
    expect(selectIsLocked((await launchStore(services)).getState())).toBe(false);
  });
});

describe('after an old secure record could not be deleted', () => {
  let services;
  let store;
  beforeEach(async () => {
    services = createFakeServices({ lockRecord: createLockRecord() });
    rejectCalls(services.secureStorage, 'remove');
    store = await launchStore(services);
    await store.dispatch(saveShifts([createShift()]));
  });

  test('new data is not locked by it', async () => {
    expect(selectIsLocked((await launchStore(services)).getState())).toBe(false);
  });

  test('a new lock takes effect', async () => {
    await store.dispatch(setLock('pin', '2468'));
    expect(selectIsLocked((await launchStore(services)).getState())).toBe(true);
  });
});

test('a second corruption keeps the first copy', async () => {
  const services = createServices({ shifts: 'second', 'shifts.corrupt': 'first' });
  await launchStore(services);
  expect(Object.fromEntries(services.storage.values)).toMatchObject({
    'shifts.corrupt': 'first',
    'shifts.corrupt.latest': 'second',
  });
});
