import { createShiftForm } from './shiftForm';
import { createShift } from '../../test/support/factories';

test.each([
  ['duration', '30', 'A shift can be at most 24 hours.'],
  ['duration', '0', 'Enter more than 0 hours.'],
  ['duration', '-1', 'Enter more than 0 hours.'],
  ['duration', 'abc', 'Enter hours, like 7.5 or 7:30.'],
  ['duration', '7:75', 'The minutes must be under 60.'],
  ['breakMinutes', '0.5', 'Enter the break in whole minutes, like 45.'],
  ['breakMinutes', '480', 'The break must be shorter than the shift.'],
])('%s %p gets the message "%s"', (field, text, expectedMessage) => {
  const shift = createShift();
  const form = createShiftForm(shift);
  expect(() =>
    form.schema.validateSyncAt(field, { ...form.createValues(shift), [field]: text })
  ).toThrow(expectedMessage);
});
