import { screen } from '@testing-library/react-native';

import { pressSystemBack, renderFreshInstall, restartApp } from '../support/appHarness';
import { readStoredData } from '../support/fakeServices';
import {
  expectLabels,
  expectText,
  fillFields,
  getControl,
  pressControls,
} from '../support/interactions';

test('searching by postal code lists that state first', async () => {
  await renderFreshInstall();
  await pressControls('State, Choose');
  await fillFields({ Search: ' or ' });
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Oregon');
});

test('a state prefills its default allowances for the filing status', async () => {
  await renderFreshInstall();
  await pressControls('State, Choose', 'Illinois', 'Married filing jointly');
  expectLabels('State allowances, 2');
});

test('a state without allowances disables the field and says so', async () => {
  await renderFreshInstall();
  await pressControls('State, Choose', 'Texas');
  expect(getControl('Increase State allowances')).toBeDisabled();
  expectText('Texas doesn’t use allowances.');
});

test('Indiana asks for the county', async () => {
  const services = await renderFreshInstall();
  await pressControls('State, Choose', 'Indiana', 'Marion', 'Continue');
  expect(readStoredData(services, 'taxProfile')).toMatchObject({
    stateCode: 'IN',
    county: 'Marion',
  });
});

test('continuing without a required county asks for it again', async () => {
  await renderFreshInstall();
  await pressControls('State, Choose', 'Maryland', 'Close', 'Continue');
  expectText('County where you live');
});

test('California preselects its overtime rule for a new job', async () => {
  await renderFreshInstall();
  await pressControls('State, Choose', 'California', 'Continue');
  expectLabels('Overtime, California · 1.5×');
});

test('system Back returns from the job step to the tax step', async () => {
  await renderFreshInstall();
  await pressControls('Continue');
  await pressSystemBack();
  expectText('Step 1 of 2');
});

test('skipped onboarding stays complete after a restart', async () => {
  const services = await renderFreshInstall();
  await pressControls('Skip', 'Skip');
  await restartApp(services);
  expectText('See your next paycheck');
});
