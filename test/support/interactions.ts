import { act, fireEvent, screen } from '@testing-library/react-native';

const CONTROL_ROLES = /^(button|tab|radio|checkbox)$/;

export function getControl(name) {
  return screen.getByRole(CONTROL_ROLES, { name });
}

export function queryControl(name) {
  return screen.queryByRole(CONTROL_ROLES, { name });
}

/** Returns the labels of the matching controls, in screen order and with plain spaces. */
export function listControlLabels(name) {
  return screen
    .queryAllByRole(CONTROL_ROLES, { name })
    .map((control) => control.props.accessibilityLabel.replace(/\s/g, ' '));
}

/** Presses each named control in turn. */
export async function pressControls(...names) {
  for (const name of names) {
    const control = getControl(name);
    await act(async () => void fireEvent.press(control));
  }
}

/** Presses twice before the first press has any effect on the screen. */
export async function doublePressControl(name) {
  const control = getControl(name);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = screen.getByLabelText(label);
    await act(async () => void fireEvent.changeText(field, text));
  }
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickValue(controlName, value) {
  await pressControls(controlName);
  await fillFields({ 'Picker value': value });
}

export async function pickTimes(startTime, endTime) {
  await pickValue(/^Start,/, startTime);
  await pickValue(/^End,/, endTime);
}

export async function fillSheet(rowName, textByLabel) {
  await pressControls(rowName);
  await fillFields(textByLabel);
  await pressControls('Done');
}

/** Opens Shift Editor from a tab and enters a shift as a duration, without saving. */
export async function enterShift(date, hours) {
  await pressControls('Add shift');
  await pickValue(/^Date,/, date);
  if (queryControl('Enter a duration instead')) await pressControls('Enter a duration instead');
  await fillFields({ Duration: hours });
}

export async function logShift(date, hours) {
  await enterShift(date, hours);
  await pressControls('Save shift');
}

export function enterPin(pin, submitLabel = 'Unlock') {
  return pressControls(...pin, submitLabel);
}

export async function enterFiveWrongPins(submitLabel) {
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterPin('9999', submitLabel);
}

export async function confirmErase() {
  await fillFields({ 'Type ERASE to confirm': 'ERASE' });
  await pressControls('Erase');
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

/** Rows and totals are found by the label that a screen reader speaks. */
export function expectLabels(...labels) {
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}
