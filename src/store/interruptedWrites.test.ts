// Each test repeats an operation, rejecting its first write, then its second, and so on.
import { selectIsLocked } from './selectors/lock';
import { selectActiveShift, selectShifts } from './selectors/records';
import { deleteJob } from './thunks/jobs';
import { eraseAllData } from './thunks/launch';
import { removeLock, setLock, verifySecret } from './thunks/lock';
import { saveShifts } from './thunks/shifts';
import backupFixture from '../../test/fixtures/backup-v1.json';
import { createAppData, createJob, createPayStub, createShift } from '../../test/support/factories';
import { createFakeServices, createLockRecord, TEST_PIN } from '../../test/support/fakeServices';
import { launchStore, restoreFromText } from '../../test/support/storeHarness';

const ORIGINAL_IDS = ['job-a', 'job-b', 'shift-a', 'shift-b'];
const RESTORED_IDS = ['job-1', 'job-2', 'shift-1', 'shift-2'];

function createServices(lockType) {
  const data = createAppData({
    jobs: [createJob({ id: 'job-a' }), createJob({ id: 'job-b' })],
    shifts: [
      createShift({ id: 'shift-a', jobId: 'job-a' }),
      createShift({ id: 'shift-b', jobId: 'job-b' }),
    ],
    payStubs: [createPayStub({ id: 'stub-a', jobId: 'job-a' })],
    settings: {
      lockType,
      activeShift: { ...backupFixture.settings.activeShift, id: 'shift-running', jobId: 'job-a' },
    },
  });
  return createFakeServices({
    data,
    lockRecord: lockType === 'none' ? undefined : createLockRecord(),
  });
}

function listVisibleIds(store) {
  return [...store.getState().data.jobs, ...selectShifts(store.getState())].map(({ id }) => id);
}

function restoreFixture(store, services) {
  return restoreFromText(store, services, JSON.stringify(backupFixture));
}

/** Returns services on the same data whose writes call `beforeWrite` first. */
function interceptWrites(services, beforeWrite) {
  function wrapStore(store) {
    return {
      get: store.get,
      set: (key, value) => beforeWrite().then(() => store.set(key, value)),
      remove: (key) => beforeWrite().then(() => store.remove(key)),
    };
  }
  return {
    ...services,
    storage: wrapStore(services.storage),
    secureStorage: wrapStore(services.secureStorage),
  };
}

async function runThenRestart(runOperation, lockType, shouldRejectWrite) {
  const services = createServices(lockType);
  let writeCount = 0;
  const store = await launchStore(
    interceptWrites(services, async () => {
      const writeIndex = writeCount++;
      if (shouldRejectWrite(writeIndex)) throw new Error(`The test rejects write ${writeIndex}`);
    })
  );
  const [{ status }] = await Promise.allSettled([runOperation(store, services)]);
  return {
    writeCount,
    isConfirmed: status === 'fulfilled',
    restartedStore: await launchStore(services),
    services,
  };
}

/** Returns the outcome of an uninterrupted run, then one for each of its writes. */
async function collectOutcomes(isRejected, runOperation, lockType) {
  const uninterrupted = await runThenRestart(runOperation, lockType, () => false);
  if (!uninterrupted.isConfirmed) throw new Error('runOperation rejected without a rejected write');
  const outcomes = [uninterrupted];
  for (let failureIndex = 0; failureIndex < uninterrupted.writeCount; failureIndex++) {
    outcomes.push(
      await runThenRestart(runOperation, lockType, (writeIndex) =>
        isRejected(writeIndex, failureIndex)
      )
    );
  }
  return outcomes;
}

describe.each([
  ['one rejected write', (writeIndex, failureIndex) => writeIndex === failureIndex],
  ['a process killed at a write', (writeIndex, failureIndex) => writeIndex >= failureIndex],
])('after %s and a restart', (_description, isRejected) => {
  function interruptOperation(runOperation, lockType = 'pin') {
    return collectOutcomes(isRejected, runOperation, lockType);
  }

  test.each([
    [
      'a save',
      (store) => store.dispatch(saveShifts([createShift({ id: 'shift-c', jobId: 'job-a' })])),
      [...ORIGINAL_IDS, 'shift-c'],
    ],
    ['a job delete', (store) => store.dispatch(deleteJob('job-a')), ['job-b', 'shift-b']],
    ['a restore', restoreFixture, RESTORED_IDS],
  ])(
    '%s has taken effect exactly when it was confirmed',
    async (_name, runOperation, expectedIds) => {
      for (const { isConfirmed, restartedStore } of await interruptOperation(runOperation)) {
        expect(listVisibleIds(restartedStore)).toEqual(isConfirmed ? expectedIds : ORIGINAL_IDS);
      }
    }
  );

  test('a restore has replaced the other collections together with the jobs', async () => {
    for (const { isConfirmed, restartedStore } of await interruptOperation(restoreFixture)) {
      const { payStubs, taxProfile, settings } = restartedStore.getState().data;
      expect([payStubs[0].id, taxProfile.stateCode, settings.weekStart]).toEqual(
        isConfirmed ? ['stub-1', 'IN', 1] : ['stub-a', null, 0]
      );
    }
  });

  test('a shift that was confirmed after a restore is not overwritten by it', async () => {
    const outcomes = await interruptOperation(async (store, services) => {
      await restoreFixture(store, services);
      await store.dispatch(saveShifts([createShift({ id: 'shift-c' })]));
    });
    for (const { isConfirmed, restartedStore } of outcomes)
      expect(listVisibleIds(restartedStore).includes('shift-c')).toBe(isConfirmed);
  });

  test('a restore has kept the lock', async () => {
    for (const { restartedStore } of await interruptOperation(restoreFixture))
      expect(selectIsLocked(restartedStore.getState())).toBe(true);
  });

  test('a clocked-out shift is either logged or still running', async () => {
    const shift = createShift({ id: 'shift-running', jobId: 'job-a' });
    for (const { restartedStore } of await interruptOperation((store) =>
      store.dispatch(saveShifts([shift]))
    )) {
      const isLogged = listVisibleIds(restartedStore).includes(shift.id);
      expect(selectActiveShift(restartedStore.getState()) === null).toBe(isLogged);
    }
  });

  test('a first lock is set exactly when it was confirmed', async () => {
    for (const { isConfirmed, restartedStore } of await interruptOperation(
      (store) => store.dispatch(setLock('pin', '2468')),
      'none'
    )) {
      expect(selectIsLocked(restartedStore.getState())).toBe(isConfirmed);
    }
  });

  test('a changed lock opens with the last confirmed secret', async () => {
    for (const { isConfirmed, restartedStore } of await interruptOperation((store) =>
      store.dispatch(setLock('password', 'payday'))
    )) {
      expect(await restartedStore.dispatch(verifySecret(isConfirmed ? 'payday' : TEST_PIN))).toBe(
        true
      );
    }
  });

  test('a lock whose removal was not confirmed is still usable', async () => {
    for (const { isConfirmed, restartedStore } of await interruptOperation((store) =>
      store.dispatch(removeLock())
    )) {
      expect(restartedStore.getState().lock.configuration.status).toBe(
        isConfirmed ? 'disabled' : 'enabled'
      );
    }
  });

  test('whatever an erase left behind is locked', async () => {
    for (const { restartedStore, services } of await interruptOperation((store) =>
      store.dispatch(eraseAllData())
    )) {
      expect(selectIsLocked(restartedStore.getState())).toBe(services.storage.values.size > 0);
    }
  });
});
