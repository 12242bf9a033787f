import { act, render, screen } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';

import { createAppData } from './factories';
import { createFakeServices, createLockRecord } from './fakeServices';
import { createApp } from '../../src/App';

const appStateListeners = new Set();
const backListeners = new Set();
let App;

/** Takes `YYYY-MM-DD` or `HH:mm` as text. */
function FakeDateTimePicker({ mode, onClose }) {
  function confirmText(text) {
    onClose(new Date(mode === 'date' ? `${text}T12:00` : `2027-01-01T${text}Z`));
  }
  return <TextInput aria-label="Picker value" onChangeText={confirmText} />;
}

function interceptBack(listener) {
  backListeners.add(listener);
  return () => void backListeners.delete(listener);
}

export async function renderAppWithServices(services) {
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  App = createApp({ DateTimePicker: FakeDateTimePicker, interceptBack, ...services });
  render(<App />);
  await advanceTime(0);
  return services;
}

/** Starts on Home at noon on Wednesday 2027-01-13. `overrides` are those of `createAppData`. */
export function renderApp(overrides) {
  return renderAppWithServices(createFakeServices({ data: createAppData(overrides) }));
}

export function renderFreshInstall() {
  return renderAppWithServices(createFakeServices());
}

export function createLockedServices(overrides) {
  const data = createAppData({ ...overrides, settings: { lockType: 'pin' } });
  return createFakeServices({ data, lockRecord: createLockRecord() });
}

/** Discards the store and the UI and keeps only what is in storage. */
export function restartApp(services) {
  screen.unmount();
  return renderAppWithServices(services);
}

/** Mounts the same root component again, as Android does when it recreates the activity. */
export async function remountApp() {
  screen.unmount();
  render(<App />);
  await advanceTime(0);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setAppState(appState) {
  return act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Moves the wall clock by `offsetMs` while the app is in the background. No timer runs. */
export async function suspendApp(offsetMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + offsetMs);
  await setAppState('active');
}

export function pressSystemBack() {
  return act(async () => void [...backListeners].at(-1)());
}
