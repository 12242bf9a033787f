import { saveShifts } from './shifts';
import {
  createAppData,
  createJanuaryShifts,
  createJob,
  createPayStub,
  createShift,
} from '../../../test/support/factories';
import { createFakeServices, readStoredData } from '../../../test/support/fakeServices';
import { launchStore } from '../../../test/support/storeHarness';
import { ValueTooLargeError } from '../../storage/errors';
import { selectCalculator } from '../selectors/calculators';

/** Uses the longest form of every field that a repeated shift without a note has. */
function createTypicalShifts(shiftCount) {
  return Array.from({ length: shiftCount }, (_value, index) =>
    createShift({
      id: String(index).padStart(8, '0'),
      jobId: 'abcdefgh',
      seriesId: 'abcdefgh',
      startMinute: 1020,
      endMinute: 1380,
      durationMinutes: 360,
      breakMinutes: 30,
      status: 'planned',
      createdAt: 1799863200000,
    })
  );
}

let services;
let store;
beforeEach(async () => {
  services = createFakeServices({
    data: createAppData({ jobs: [createJob(), createJob({ id: 'job-2' })] }),
  });
  store = await launchStore(services);
});

test('20 overlapping saves give 20 records after a restart', async () => {
  await Promise.all(Array.from({ length: 20 }, () => store.dispatch(saveShifts([createShift()]))));
  expect((await launchStore(services)).getState().data.shifts).toHaveLength(20);
});

test('a failed save does not block the next one', async () => {
  const [failedShift, savedShift] = createJanuaryShifts([11, 12]);
  jest.spyOn(services.storage, 'set').mockRejectedValueOnce(new Error('The test rejects set'));
  await Promise.allSettled([
    store.dispatch(saveShifts([failedShift])),
    store.dispatch(saveShifts([savedShift])),
  ]);
  expect(store.getState().data.shifts).toMatchObject([{ id: savedShift.id }]);
});

test('8,000 shifts fit within the size limit', async () => {
  await store.dispatch(saveShifts(createTypicalShifts(8000)));
  expect(readStoredData(services, 'shifts')).toHaveLength(8000);
});

test('the size limit counts UTF-8 bytes, not characters', async () => {
  const shifts = createTypicalShifts(3000).map((shift) => ({ ...shift, note: '夜'.repeat(200) }));
  await expect(store.dispatch(saveShifts(shifts))).rejects.toThrow(ValueTooLargeError);
});

test('saving a shift keeps the cached calculator of another job', async () => {
  await store.dispatch(saveShifts([createShift({ jobId: 'job-2' })]));
  const otherCalculator = selectCalculator(store.getState(), 'job-2');
  await store.dispatch(saveShifts([createShift()]));
  expect(selectCalculator(store.getState(), 'job-2')).toBe(otherCalculator);
});

test('a save is refused when all records together would be too large to restore', async () => {
  const payStubs = Array.from({ length: 2000 }, (_value, index) =>
    createPayStub({ id: `stub-${index}` })
  );
  const storeWithStubs = await launchStore(
    createFakeServices({ data: createAppData({ payStubs }) })
  );
  await expect(storeWithStubs.dispatch(saveShifts(createTypicalShifts(8000)))).rejects.toThrow(
    ValueTooLargeError
  );
});
