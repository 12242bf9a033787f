import * as fc from 'fast-check';

import { addDays } from './dates';
import { getPeriodDates } from './paySchedule';
import { dateArbitrary, jobArbitrary } from '../../test/support/arbitraries';
import { createJob } from '../../test/support/factories';
import { describeInEachTimeZone } from '../../test/support/timeZones';

describeInEachTimeZone(() => {
  test.each([
    ['weekly', '2027-01-13', '2027-01-10', '2027-01-16', '2027-01-22'],
    ['weekly', '2026-12-26', '2026-12-20', '2026-12-26', '2027-01-01'],
    ['weekly', '2027-03-14', '2027-03-14', '2027-03-20', '2027-03-26'],
    ['biweekly', '2027-01-16', '2027-01-03', '2027-01-16', '2027-01-22'],
    ['biweekly', '2027-01-02', '2026-12-20', '2027-01-02', '2027-01-08'],
    ['semimonthly', '2027-02-15', '2027-02-01', '2027-02-15', '2027-02-21'],
    ['semimonthly', '2028-02-16', '2028-02-16', '2028-02-29', '2028-03-06'],
    ['monthly', '2026-12-31', '2026-12-01', '2026-12-31', '2027-01-06'],
  ])('the %s period of %s is %s to %s, paid %s', (payFrequency, date, start, end, payday) => {
    expect(getPeriodDates(createJob({ payFrequency }), date)).toEqual({ start, end, payday });
  });
});

describe('dated changes', () => {
  const job = createJob({
    payFrequency: 'monthly',
    previousVersions: [{ endDate: '2027-01-12', payFrequency: 'weekly' }],
  });

  test('a change of frequency ends the old period early', () => {
    expect(getPeriodDates(job, '2027-01-11')).toMatchObject({
      start: '2027-01-10',
      end: '2027-01-12',
    });
  });

  test('a change of frequency starts the new period on the effective date', () => {
    expect(getPeriodDates(job, '2027-01-20')).toMatchObject({
      start: '2027-01-13',
      end: '2027-01-31',
    });
  });

  test.each([
    ['a raise', { hourlyRate: '18' }],
    ['an anchor date moved by whole periods', { anchorDate: '2026-12-06' }],
  ])('%s does not split the period', (_description, earlierTerms) => {
    const changedJob = createJob({
      previousVersions: [{ endDate: '2027-01-12', ...earlierTerms }],
    });
    expect(getPeriodDates(changedJob, '2027-01-11')).toMatchObject({
      start: '2027-01-10',
      end: '2027-01-16',
    });
  });

  test('the payday offset is the one in force at the end of the period', () => {
    const changedJob = createJob({
      previousVersions: [{ endDate: '2027-01-12', paydayOffsetDays: 0 }],
    });
    expect(getPeriodDates(changedJob, '2027-01-11').payday).toBe('2027-01-22');
  });
});

describe('properties', () => {
  test('a period contains the date that selected it', () => {
    fc.assert(
      fc.property(jobArbitrary, dateArbitrary, (job, date) => {
        const { start, end } = getPeriodDates(job, date);
        expect([end, date, start].sort()).toEqual([start, date, end]);
      })
    );
  });

  test('periods have no gap or overlap', () => {
    fc.assert(
      fc.property(jobArbitrary, dateArbitrary, (job, date) => {
        const period = getPeriodDates(job, date);
        const nextDate = addDays(date, 1);
        const expected = date === period.end ? { start: nextDate } : period;
        expect(getPeriodDates(job, nextDate)).toMatchObject(expected);
      }),
      { numRuns: 2000 }
    );
  });
});
