import { Decimal } from 'decimal.js';

import { createSampleJob, createSampleShift, createSeededRandom } from './sampleRecords';
import {
  addDays,
  getStartOfWeek,
  getWeekday,
  listDates,
  type IsoDate,
} from '../../src/engine/dates';
import { DEFAULT_TAX_PROFILE } from '../../src/engine/defaults';
import { calculatePayPeriods } from '../../src/engine/payPeriods';
import type { Job, PayStub, Shift, TaxProfile } from '../../src/engine/records';
import { getMiddleDate } from '../../src/engine/reports/payStubMatching';
import { compareShifts } from '../../src/engine/shifts';
import { applyJobEdit } from '../../src/forms/jobForm';
import { EMPTY_APP_DATA, type AppData } from '../../src/storage/appData';

const TAX_PROFILE: TaxProfile = { ...DEFAULT_TAX_PROFILE, stateCode: 'IL', allowances: 1 };
const PLANNED_DAY_COUNT = 17;
const CLINIC_WEEKDAYS = [1, 2, 3, 4, 5];

function createSampleJobs(today: IsoDate): [Job, Job] {
  const sunday = getStartOfWeek(today, 0);
  const clinic = createSampleJob(today, {
    id: 'sample-1',
    name: 'Riverside Clinic',
    hourlyRate: '22.5',
    payFrequency: 'biweekly',
    preTaxPerPeriod: '85',
  });
  const cafe = createSampleJob(today, {
    id: 'sample-2',
    name: 'Corner Café',
    color: '#C2410C',
    hourlyRate: '16.5',
    anchorDate: addDays(sunday, 1),
    workweekStart: 1,
    paydayOffsetDays: 2,
    tippedMinimumWage: '15',
  });
  return [applyJobEdit(clinic, { ...clinic, hourlyRate: '24' }, addDays(sunday, -140)), cafe];
}

function createClinicShift(job: Job, date: IsoDate, today: IsoDate, random: number): Shift {
  if (date > today) {
    return createSampleShift(job, date, [7, 15.5], { breakMinutes: 30, status: 'planned' });
  }
  if (random < 0.1) {
    return createSampleShift(job, date, [7, 18], {
      breakMinutes: 30,
      note: 'Stayed to cover the front desk',
    });
  }
  return createSampleShift(job, date, [7, 15.5], {
    breakMinutes: 30,
    ...(random > 0.96 && { payType: 'paidLeave' }),
  });
}

function createCafeShift(job: Job, date: IsoDate, today: IsoDate, random: number): Shift {
  const hours = CLINIC_WEEKDAYS.includes(getWeekday(date))
    ? ([17, 21] as const)
    : ([16, 22] as const);
  const paycheckTips = String(18 + Math.floor(random * 40));
  return createSampleShift(
    job,
    date,
    hours,
    date > today ? { status: 'planned' } : { paycheckTips }
  );
}

/** Every paid period but the latest has a stub. One in seven shows larger deductions. */
function createPayStubs(job: Job, shifts: readonly Shift[], today: IsoDate): PayStub[] {
  const periods = calculatePayPeriods({
    job,
    shifts,
    taxProfile: TAX_PROFILE,
    weekStart: 0,
    includesPlanned: false,
  });
  const checkedPeriods = periods
    .filter(({ payday }) => payday < today)
    .reverse()
    .slice(1);
  return checkedPeriods.map(({ start, end, payday, net, gross, earnings }, index) => ({
    id: `${job.id.at(-1)}-${payday}`,
    jobId: job.id,
    payday,
    periodDate: getMiddleDate({ start, end }),
    net: index % 7 === 1 ? Decimal.mul(net, '0.96').toFixed(2) : net,
    gross,
    paidMinutes: earnings.paidMinutes,
  }));
}

interface SampleOptions {
  pastDayCount: number;
  cafeWeekdays: readonly number[];
  maxShiftCount: number;
  seed: number;
}

function createTwoJobData(
  today: IsoDate,
  { pastDayCount, cafeWeekdays, maxShiftCount, seed }: SampleOptions
): AppData {
  const jobs = createSampleJobs(today);
  const [clinic, cafe] = jobs;
  const getRandom = createSeededRandom(seed);
  const dates = listDates({
    start: addDays(today, -pastDayCount),
    end: addDays(today, PLANNED_DAY_COUNT),
  });

  function listWorkDates(weekdays: readonly number[]): IsoDate[] {
    return dates.filter((date) => date !== today && weekdays.includes(getWeekday(date)));
  }

  const shifts = [
    ...listWorkDates(CLINIC_WEEKDAYS).map((date) =>
      createClinicShift(clinic, date, today, getRandom())
    ),
    ...listWorkDates(cafeWeekdays).map((date) => createCafeShift(cafe, date, today, getRandom())),
  ]
    .sort(compareShifts)
    .slice(-maxShiftCount);
  return {
    jobs,
    shifts,
    payStubs: jobs.flatMap((job) => createPayStubs(job, shifts, today)),
    taxProfile: TAX_PROFILE,
    settings: { ...EMPTY_APP_DATA.settings, onboarded: true, lastBackupDate: addDays(today, -11) },
  };
}

/** Two jobs with a year of shifts through yesterday, none today, and some planned. */
export function createSampleData(today: IsoDate): AppData {
  return createTwoJobData(today, {
    pastDayCount: 365,
    cafeWeekdays: [2, 6],
    maxShiftCount: Infinity,
    seed: 7,
  });
}

/** Ten shifts a week, so 5,000 shifts span about ten years. */
export function createSizedData(today: IsoDate, shiftCount: number, seed = 7): AppData {
  return createTwoJobData(today, {
    pastDayCount: shiftCount,
    cafeWeekdays: [0, 2, 4, 5, 6],
    maxShiftCount: shiftCount,
    seed,
  });
}
