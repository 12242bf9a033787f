import * as fc from 'fast-check';

import { saveBackupFile } from './backup';
import backupFixture from '../../../test/fixtures/backup-v1.json';
import { dateArbitrary, payInputArbitrary } from '../../../test/support/arbitraries';
import { createAppData, createPayStub } from '../../../test/support/factories';
import { createFakeServices, createLockRecord } from '../../../test/support/fakeServices';
import { launchStore, restoreFromText } from '../../../test/support/storeHarness';
import { selectIsLocked } from '../selectors/lock';

const FIXTURE_TEXT = JSON.stringify(backupFixture);

async function createBackupText(services) {
  await (
    await launchStore(services)
  ).dispatch(saveBackupFile(await services.files.pickDirectory()));
  return services.files.savedFiles[0].text;
}

async function restoreAndRestart(text, services = createFakeServices()) {
  await restoreFromText(await launchStore(services), services, text);
  return (await launchStore(services)).getState();
}

function createServicesWithLock() {
  return createFakeServices({
    data: createAppData({ settings: { lockType: 'pin' } }),
    lockRecord: createLockRecord(),
  });
}

test('backup then restore on a fresh install gives identical records', async () => {
  const stubArbitrary = fc
    .record({
      payday: dateArbitrary,
      gross: fc.constantFrom(null, '120.5'),
      paidMinutes: fc.option(fc.nat(9000)),
    })
    .map(createPayStub);
  await fc.assert(
    fc.asyncProperty(
      payInputArbitrary,
      stubArbitrary,
      async ({ job, shifts, taxProfile, weekStart }, stub) => {
        const original = createAppData({
          jobs: [job],
          shifts,
          taxProfile,
          payStubs: [stub],
          settings: { weekStart },
        });
        const { data } = await restoreAndRestart(
          await createBackupText(createFakeServices({ data: original }))
        );
        expect({
          ...data,
          shifts: [...data.shifts].sort((left, right) => left.createdAt - right.createdAt),
        }).toEqual({
          ...original,
          settings: { ...original.settings, lastBackupDate: expect.any(String) },
        });
      }
    )
  );
});

test.each(['jobs', 'shifts', 'payStubs', 'taxProfile', 'settings'])(
  '%s of the version 1 backup fixture is restored whole',
  async (key) => {
    expect((await restoreAndRestart(FIXTURE_TEXT)).data[key]).toMatchObject(backupFixture[key]);
  }
);

test('a file with a byte order mark, indentation and CRLF is restored', async () => {
  const text = `\uFEFF${JSON.stringify(backupFixture, null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect((await restoreAndRestart(text)).data.shifts).toEqual(backupFixture.shifts);
});

test('a shift whose job is missing is valid in a backup', async () => {
  const { data } = await restoreAndRestart(JSON.stringify({ ...backupFixture, jobs: [] }));
  expect(data.shifts).toEqual(backupFixture.shifts);
});

test('a backup holds no lock data', async () => {
  expect(await createBackupText(createServicesWithLock())).not.toMatch(/lock|secret|salt|"pin"/i);
});

test('a restore keeps the lock', async () => {
  expect(selectIsLocked(await restoreAndRestart(FIXTURE_TEXT, createServicesWithLock()))).toBe(
    true
  );
});

test('a lock type in the file sets no lock', async () => {
  const text = JSON.stringify({
    ...backupFixture,
    settings: { ...backupFixture.settings, lockType: 'pin' },
  });
  expect(selectIsLocked(await restoreAndRestart(text))).toBe(false);
});
