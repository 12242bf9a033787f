import { createLongContentData } from './data/longContentData';
import { createSampleData, createSizedData } from './data/sampleData';
import { createTestLockRecord } from './data/testLocks';
import { addDays, MINUTES_PER_HOUR, MS_PER_MINUTE, type IsoDate } from '../src/engine/dates';
import { getLocalDate } from '../src/engine/localTime';
import { createActiveShift } from '../src/engine/logging/timeClock';
import type { Services } from '../src/services/types';
import {
  EMPTY_APP_DATA,
  type AppData,
  type SecretType,
  type Settings,
} from '../src/storage/appData';
import { serializeAppData } from '../src/storage/collectionStorage';
import type { KeyValueStore } from '../src/storage/keyValueStore';
import { LOCK_RECORD_KEY } from '../src/storage/lockRecord';
import { createMemoryStore } from '../test/support/memoryStore';

type CreateScenario = (today: IsoDate, now: number) => Partial<Services>;

function createStorage(
  data: AppData,
  settings: Partial<Settings> = {},
  rawValues: Record<string, string> = {}
): KeyValueStore {
  return createMemoryStore({
    ...serializeAppData({ ...data, settings: { ...data.settings, ...settings } }),
    ...rawValues,
  });
}

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error('The scenario rejects this operation'));
}

function createLockedServices(today: IsoDate, lockType: SecretType): Partial<Services> {
  return {
    storage: createStorage(createSampleData(today), { lockType }),
    secureStorage: createMemoryStore({
      [LOCK_RECORD_KEY]: JSON.stringify(createTestLockRecord(lockType)),
    }),
  };
}

function createClockedInServices(
  today: IsoDate,
  now: number,
  elapsedHours: number
): Partial<Services> {
  const data = createSampleData(today);
  const startedAt = now - elapsedHours * MINUTES_PER_HOUR * MS_PER_MINUTE;
  return {
    storage: createStorage(data, {
      activeShift: createActiveShift('running', data.jobs[1].id, startedAt),
    }),
  };
}

const SCENARIOS: Partial<Record<string, CreateScenario>> = {
  empty: () => ({}),
  'no-jobs': () => ({ storage: createStorage(EMPTY_APP_DATA, { onboarded: true }) }),
  sample: (today) => ({ storage: createStorage(createSampleData(today)) }),
  large: (today) => ({ storage: createStorage(createSizedData(today, 5000)) }),
  'long-content': (today) => ({ storage: createStorage(createLongContentData(today)) }),
  'past-planned': (today) => ({ storage: createStorage(createSampleData(addDays(today, -6))) }),
  'clocked-in': (today, now) => createClockedInServices(today, now, 3.25),
  'forgot-clock-out': (today, now) => createClockedInServices(today, now, 19),
  locked: (today) => createLockedServices(today, 'pin'),
  'locked-password': (today) => createLockedServices(today, 'password'),
  'save-failure': (today) => ({
    storage: {
      ...createStorage(createSampleData(today)),
      set: rejectOperation,
      remove: rejectOperation,
    },
    secureStorage: { ...createMemoryStore(), set: rejectOperation },
    files: { pickDirectory: rejectOperation, pickFile: rejectOperation },
  }),
  'read-failure': () => ({ storage: { ...createMemoryStore(), get: rejectOperation } }),
  corrupt: (today) => ({
    storage: createStorage(createSampleData(today), {}, { shifts: '{"version":1,"data":[{"id' }),
  }),
  'newer-version': () => ({ storage: createMemoryStore({ jobs: '{"version":2,"data":[]}' }) }),
  'lock-unreadable': (today) => ({
    ...createLockedServices(today, 'pin'),
    secureStorage: { ...createMemoryStore(), get: rejectOperation },
  }),
  'lock-missing': (today) => ({
    storage: createStorage(createSampleData(today), { lockType: 'pin' }),
  }),
  'render-error': (today) => ({
    storage: createStorage(createSampleData(today)),
    DateTimePicker: () => {
      throw new Error('The scenario throws while rendering DateTimePicker');
    },
  }),
};

/** Returns the services that the scenario replaces. Both stores are always in memory. */
export function createScenarioServices(name: string, now: number): Partial<Services> {
  const createScenario = SCENARIOS[name];
  if (!createScenario) {
    throw new Error(
      `Query parameter scenario ("${name}") must be one of: ${Object.keys(SCENARIOS).join(', ')}`
    );
  }
  return {
    storage: createMemoryStore(),
    secureStorage: createMemoryStore(),
    ...createScenario(getLocalDate(now), now),
  };
}
