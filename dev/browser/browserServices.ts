import { isIsoDate } from '../../src/engine/dates';
import { createLocalInstant, getLocalDate } from '../../src/engine/localTime';
import { deviceServices } from '../../src/services/deviceServices';
import type { Services } from '../../src/services/types';
import type { KeyValueStore } from '../../src/storage/keyValueStore';
import { createScenarioServices } from '../scenarios';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';

function createLocalStorageStore(keyPrefix: string): KeyValueStore {
  return {
    get: async (key) => localStorage.getItem(keyPrefix + key),
    set: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    remove: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

/** The Escape key stands in for Android Back. */
function createBackInterceptor(): Services['interceptBack'] {
  const listeners = new Set<() => void>();
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') [...listeners].at(-1)?.();
  });
  return (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
}

/** Returns the offset that moves the clock to `today` and keeps the time of day. */
function getClockOffsetMs(today: string | null): number {
  if (today === null) return 0;
  if (!isIsoDate(today)) {
    throw new Error(`Query parameter today ("${today}") must be a YYYY-MM-DD date`);
  }
  return (
    createLocalInstant(today).getTime() - createLocalInstant(getLocalDate(Date.now())).getTime()
  );
}

/** Reads the query parameters `today` and `scenario`. */
export function createBrowserServices(): Services {
  const parameters = new URLSearchParams(location.search);
  const clockOffsetMs = getClockOffsetMs(parameters.get('today'));
  const scenarioName = parameters.get('scenario');
  const getTimestamp = (): number => Date.now() + clockOffsetMs;
  return {
    // Hashing and random values need no stand-in: expo-crypto uses Web Crypto in a browser.
    ...deviceServices,
    storage: createLocalStorageStore('shiftworth.'),
    secureStorage: createLocalStorageStore('shiftworth.secure.'),
    files: browserFiles,
    DateTimePicker: BrowserDateTimePicker,
    getTimestamp,
    screenReader: { announceMessage: () => undefined, moveFocus: () => undefined },
    playHaptic: () => undefined,
    interceptBack: createBackInterceptor(),
    ...(scenarioName !== null && createScenarioServices(scenarioName, getTimestamp())),
  };
}
