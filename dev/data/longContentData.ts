import { createSampleJob, createSampleShift } from './sampleRecords';
import { JOB_COLORS } from '../../src/constants/dataColors';
import { MAX_NOTE_LENGTH } from '../../src/constants/limits';
import { addDays, getDayOfMonth, listDates, type IsoDate } from '../../src/engine/dates';
import { DEFAULT_TAX_PROFILE } from '../../src/engine/defaults';
import { PAY_FREQUENCIES, type Shift } from '../../src/engine/records';
import { compareShifts } from '../../src/engine/shifts';
import { EMPTY_APP_DATA, type AppData } from '../../src/storage/appData';

const OTHER_JOB_NAMES = [
  'Harbor Grill',
  'Night Warehouse',
  'Tutoring',
  'Stadium Events',
  'Dog Walking',
  'Farm Stand',
  'Bookshop',
  'Summer Camp',
];

const LONG_NOTE = 'Covered triage and two extra bays after the evening handover ran late. '
  .repeat(3)
  .slice(0, MAX_NOTE_LENGTH);

/** Eight active jobs and an archived one, a 40-character name, 200-character notes and six-figure pay. */
export function createLongContentData(today: IsoDate): AppData {
  const mainJob = createSampleJob(today, {
    id: 'longest',
    name: 'Northwestern Community Memorial Hospital',
    hourlyRate: '987.6543',
    payFrequency: 'monthly',
    paydayOffsetDays: 14,
    otRule: 'california',
    tippedMinimumWage: '16.9',
    preTaxPerPeriod: '1250',
    healthPerPeriod: '840.5',
    retirementPercent: '6',
    afterTaxPerPeriod: '120',
    w4MultipleJobs: true,
    w4DependentCredit: '4600',
  });
  const otherJobs = OTHER_JOB_NAMES.map((name, index) =>
    createSampleJob(today, {
      id: `other-${index}`,
      name,
      hourlyRate: String(18 + index * 3),
      payFrequency: PAY_FREQUENCIES[index % PAY_FREQUENCIES.length],
      color: JOB_COLORS[(index + 1) % JOB_COLORS.length].light.solid,
      archived: index === OTHER_JOB_NAMES.length - 1,
    })
  );
  const shifts = listDates({ start: addDays(today, -75), end: addDays(today, 12) }).flatMap(
    (date): Shift[] => {
      const status = date < addDays(today, -2) ? 'worked' : 'planned';
      const jobIndex = getDayOfMonth(date) % (otherJobs.length - 1);
      const pay = {
        differentialPerHour: '12.25',
        bonus: '250',
        paycheckTips: '180',
        cashTips: '95.5',
      };
      return [
        createSampleShift(mainJob, date, [22.75, 12.5], {
          status,
          breakMinutes: 45,
          note: LONG_NOTE,
          ...pay,
        }),
        createSampleShift(otherJobs[jobIndex], date, [14, 17.25], { status }),
        createSampleShift(otherJobs[jobIndex + 1], date, [18, 21], { status }),
      ];
    }
  );
  return {
    jobs: [mainJob, ...otherJobs],
    shifts: shifts.sort(compareShifts),
    payStubs: [],
    taxProfile: {
      ...DEFAULT_TAX_PROFILE,
      filingStatus: 'headOfHousehold',
      stateCode: 'DC',
      allowances: 1,
      localTaxRate: '1.25',
    },
    settings: { ...EMPTY_APP_DATA.settings, onboarded: true },
  };
}
