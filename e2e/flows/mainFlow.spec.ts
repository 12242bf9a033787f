import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a new worker sets up two jobs, logs and plans shifts, and keeps them after a reload', async ({
  app,
}) => {
  await app.openPath('/');
  await app.pressControls('State, Choose', 'Pennsylvania', 'Continue');
  await app.fillField('Job name', 'Warehouse');
  await app.fillField('Hourly rate', '25');
  await app.pressControls('Save job', 'Jobs', 'Add job');
  await app.fillField('Job name', 'Bakery');
  await app.fillField('Hourly rate', '12.50');
  await app.pressControls('Save', 'Home', 'Add shift', 'Save shift', 'Add shift', 'Bakery');
  await app.pickValue(/^Date/, '2027-01-15');
  await app.pressControls(/Make it planned/, 'Save shift');
  await expect(app.getText('Planned 8 h on Fri, Jan 15')).toBeVisible();

  await app.openPath('/');

  // FICA (7.65%) and Pennsylvania (3.07% + 0.07%) leave $178.42 of $200 and $89.21 of $100.
  await expect(app.getControl(/^Next paycheck/)).toContainText(/\$178\.42.*\$267\.63 with planned/);
});

test('a downloaded backup restores the data after an erase', async ({ app, page }) => {
  await app.openScenario('sample');
  const expectedText = await app.getControl(/^Next paycheck/).textContent();
  const downloadPromise = page.waitForEvent('download');
  await app.pressControls(
    'Settings',
    /^Backup and restore/,
    'Save a backup',
    'Back',
    'Erase all data'
  );
  await app.fillField('Type ERASE to confirm', 'ERASE');
  await app.pressControls('Erase');

  await app.pickFile(/Restore a backup/, await (await downloadPromise).path());
  await app.pressControls('Restore');

  await expect(app.getControl(/^Next paycheck/)).toHaveText(expectedText);
});

test('a PIN is required after a reload', async ({ app }) => {
  await app.openPath('/');
  await app.pressControls(
    'Skip',
    'Skip',
    'Settings',
    /^App lock/,
    'Set a PIN',
    ...'2468',
    'Continue',
    ...'2468',
    'Set PIN'
  );
  await expect(app.getText('Your PIN is set')).toBeVisible();

  await app.openPath('/');
  await app.pressControls(...'2468', 'Unlock');

  await expect(app.getText('See your next paycheck')).toBeVisible();
});

test('History renders only part of ten years', async ({ app, page }) => {
  await app.openPath('/?scenario=large&today=2027-12-15');
  await app.pressControls('History');
  await expect(app.getText('Dec 2027 paydays')).toBeVisible();
  const rows = page.getByRole('button', { name: /gross/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(100);
});
