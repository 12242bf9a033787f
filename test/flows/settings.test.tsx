import { renderApp } from '../support/appHarness';
import { createTaxProfile } from '../support/factories';
import { readStoredData, rejectCalls } from '../support/fakeServices';
import { confirmErase, expectText, pressControls } from '../support/interactions';

test('the week start is stored', async () => {
  const services = await renderApp();
  await pressControls('Settings', /^Week starts on/, 'Monday');
  expect(readStoredData(services, 'settings').weekStart).toBe(1);
});

test.each([
  [
    'the source of the state',
    'Source: https://edd.ca.gov/siteassets/files/pdf_pub_ctr/27methb.pdf',
  ],
  ['the credit', /^Adapted from US payroll tax tables by PayStub Desk/],
])('Tax tables shows %s', async (_description, expectedText) => {
  await renderApp({ taxProfile: createTaxProfile({ stateCode: 'CA' }) });
  await pressControls('Settings', 'Tax tables, 2027');
  expectText(expectedText);
});

describe('"Erase all data"', () => {
  async function eraseAllData() {
    await pressControls('Settings', 'Erase all data');
    await confirmErase();
  }

  test('removes every key', async () => {
    const services = await renderApp();
    await services.storage.set('shifts.corrupt', 'old text');
    await eraseAllData();
    expect(services.storage.values.size).toBe(0);
  });

  test('reports a failure', async () => {
    rejectCalls((await renderApp()).storage, 'remove');
    await eraseAllData();
    expectText('Couldn’t erase everything — try again');
  });
});
