import defaults from '../fixtures/defaults.json';

let shiftCount = 0;

/** Completes `previousVersions`, whose entries list only the fields that differ. */
function expandVersions({ previousVersions, ...latestTerms }) {
  return {
    ...latestTerms,
    previousVersions: previousVersions.map((version) => ({ ...latestTerms, ...version })),
  };
}

/** Defaults: $20 an hour, weekly from Sunday, paid the following Friday, overtime past 40 hours. */
export function createJob(overrides = {}) {
  const { id, name, color, archived, createdAt, updatedAt, ...terms } = {
    ...defaults.job,
    ...overrides,
  };
  return { id, name, color, archived, createdAt, updatedAt, ...expandVersions(terms) };
}

export function createTwoJobs() {
  return [createJob(), createJob({ id: 'job-2', name: 'Bakery' })];
}

export function createTaxProfile(overrides = {}) {
  return expandVersions({ ...defaults.taxProfile, ...overrides });
}

/** Defaults: 8 worked hours for `job-1` on Monday 2027-01-11, entered as a duration. */
export function createShift(overrides = {}) {
  shiftCount += 1;
  return {
    id: `shift-${String(shiftCount).padStart(5, '0')}`,
    jobId: 'job-1',
    date: '2027-01-11',
    startMinute: null,
    endMinute: null,
    durationMinutes: 480,
    breakMinutes: 0,
    status: 'worked',
    note: '',
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}

/** Creates one shift on each of the given days of January 2027. */
export function createJanuaryShifts(daysOfMonth, overrides = {}) {
  return daysOfMonth.map((day) =>
    createShift({ date: `2027-01-${String(day).padStart(2, '0')}`, ...overrides })
  );
}

export function createPayStub(overrides = {}) {
  return {
    id: 'stub-1',
    jobId: 'job-1',
    payday: '2027-01-08',
    periodDate: '2026-12-30',
    net: '100',
    gross: null,
    paidMinutes: null,
    ...overrides,
  };
}

function createSettings(overrides = {}) {
  return {
    lockType: 'none',
    weekStart: 0,
    onboarded: true,
    activeShift: null,
    lastBackupDate: null,
    ...overrides,
  };
}

/** Defaults: an onboarded app with one job, no shifts and no state. */
export function createAppData({ settings, ...collections } = {}) {
  return {
    jobs: [createJob()],
    shifts: [],
    payStubs: [],
    taxProfile: createTaxProfile(),
    settings: createSettings(settings),
    ...collections,
  };
}
