import { createLockedServices, renderAppWithServices, restartApp } from '../support/appHarness';
import { createAppData } from '../support/factories';
import { createFakeServices, rejectCalls, TEST_PIN } from '../support/fakeServices';
import { enterPin, expectNoText, expectText, pressControls } from '../support/interactions';

const HOME_TEXT = 'Log a shift to see your next paycheck.';

test('after a failed read, "Try again" opens the data', async () => {
  const services = createFakeServices({ data: createAppData() });
  const getSpy = rejectCalls(services.storage, 'get');
  await renderAppWithServices(services);
  getSpy.mockRestore();
  await pressControls('Try again');
  expectText(HOME_TEXT);
});

test('data of a newer version asks for an update', async () => {
  await renderAppWithServices(
    createFakeServices({ rawValues: { jobs: '{"version":2,"data":[]}' } })
  );
  expectText('Update Shiftworth');
});

describe('corrupt shifts', () => {
  const NOTICE_TEXT = /^Some of your shifts couldn’t be read/;

  test('are reported once', async () => {
    const services = await renderAppWithServices(
      createFakeServices({ data: createAppData(), rawValues: { shifts: '{"ver' } })
    );
    await pressControls('OK');
    await restartApp(services);
    expectNoText(NOTICE_TEXT);
  });

  test('are reported after unlocking, even when an earlier launch stayed locked', async () => {
    const services = createLockedServices();
    await services.storage.set('shifts', '{"ver');
    await renderAppWithServices(services);
    await restartApp(services);
    await enterPin(TEST_PIN);
    expectText(NOTICE_TEXT);
  });
});

test('after a rendering error, "Try again" returns to Home', async () => {
  function ThrowingPicker() {
    throw new Error('The test throws while rendering DateTimePicker');
  }
  await renderAppWithServices({
    ...createFakeServices({ data: createAppData() }),
    DateTimePicker: ThrowingPicker,
  });
  // React logs each error that a boundary catches.
  console.error.mockImplementationOnce(() => undefined);
  await pressControls('Add shift', /^Date,/, 'Try again');
  console.error.mockClear();
  expectText(HOME_TEXT);
});
