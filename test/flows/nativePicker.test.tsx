import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from '../../src/services/DeviceDateTimePicker';
import { renderAppWithServices, suspendApp } from '../support/appHarness';
import { createAppData } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { expectLabels, pressControls } from '../support/interactions';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function emitNativeValue(value) {
  const [{ onValueChange }] = NativeDateTimePicker.mock.lastCall;
  return act(async () => onValueChange({}, value));
}

beforeEach(async () => {
  await renderAppWithServices({
    ...createFakeServices({ data: createAppData() }),
    DateTimePicker: DeviceDateTimePicker,
  });
  await pressControls('Add shift', /^Start,/);
});

if (Platform.OS === 'ios') {
  test('the sheet applies the picked time on "Done"', async () => {
    await emitNativeValue(new Date('2027-01-13T06:45Z'));
    await pressControls('Done');
    expectLabels('Start, 6:45 AM');
  });

  test('closing the sheet keeps the previous time', async () => {
    await emitNativeValue(new Date('2027-01-13T06:45Z'));
    await pressControls('Close');
    expectLabels('Start, 9:00 AM');
  });
} else {
  test('the dialog applies the picked time', async () => {
    await emitNativeValue(new Date('2027-01-13T06:45Z'));
    expectLabels('Start, 6:45 AM');
  });

  test('the dialog closes on a return from the background', async () => {
    await suspendApp(1_000);
    expectLabels('Start, 9:00 AM');
  });
}
