import backupFixture from '../fixtures/backup-v1.json';
import { renderApp, renderFreshInstall } from '../support/appHarness';
import { createShift } from '../support/factories';
import { readStoredData } from '../support/fakeServices';
import { expectLabels, expectText, pressControls } from '../support/interactions';

const BACKUP_TEXT = JSON.stringify(backupFixture);

async function openBackupScreen(pickedText = BACKUP_TEXT) {
  const services = await renderApp({ shifts: [createShift()] });
  services.files.pickedText = pickedText;
  await pressControls('Settings', /^Backup and restore/);
  return services;
}

test('Settings shows the date of the last backup', async () => {
  await openBackupScreen();
  await pressControls('Save a backup', 'Back');
  expectLabels('Backup and restore, Saved Jan 13');
});

test('a canceled directory picker records no backup', async () => {
  jest.spyOn((await openBackupScreen()).files, 'pickDirectory').mockResolvedValue(null);
  await pressControls('Save a backup', 'Back');
  expectLabels('Backup and restore, No backup yet');
});

test('a restore shows what the file holds and what it replaces', async () => {
  await openBackupScreen();
  await pressControls('Restore from a backup');
  expectText('2 jobs · 2 shifts · 1 pay stub · 1 running shift');
  expectText('1 job · 1 shift');
});

test.each([
  ['Cancel', ['Example job']],
  ['Replace', ['Café Olé', 'Night Ward']],
])('answering "%s" leaves the jobs %p', async (answer, expectedNames) => {
  const services = await openBackupScreen();
  await pressControls('Restore from a backup', answer);
  expect(readStoredData(services, 'jobs').map((job) => job.name)).toEqual(expectedNames);
});

test.each([
  ['truncated', BACKUP_TEXT.slice(0, 400), /cut short or damaged/],
  ['empty', '', /This file is empty/],
  ['foreign', '{"notes":[]}', /isn’t a Shiftworth backup/],
  ['newer', JSON.stringify({ ...backupFixture, version: 2 }), /made by a newer version/],
  ['oversized', ' '.repeat(8_000_001), /too large/],
  [
    'partly invalid',
    BACKUP_TEXT.replace('2026-12-28', '2026-02-30'),
    /Some shifts in this backup are damaged/,
  ],
])(
  'a %s file is refused with its cause and nothing is written',
  async (_description, text, expectedMessage) => {
    const setSpy = jest.spyOn((await openBackupScreen(text)).storage, 'set');
    await pressControls('Restore from a backup');
    expectText(expectedMessage);
    expect(setSpy).not.toHaveBeenCalled();
  }
);

test('a fresh install can restore from Onboarding', async () => {
  const services = await renderFreshInstall();
  services.files.pickedText = BACKUP_TEXT;
  await pressControls(/Restore a backup/, 'Restore', 'History');
  expectLabels(/^Café Olé, Dec 27 – Jan 2, 7.5 h · \$135\.00 gross/);
});
