import * as fc from 'fast-check';

import { dateArbitrary, jobArbitrary } from '../../../test/support/arbitraries';
import { createJob, createPayStub } from '../../../test/support/factories';
import { addDays } from '../dates';
import { getPeriodDates } from '../paySchedule';
import { findPeriodStubs } from './payStubMatching';

function listSurroundingPeriods(job) {
  const periods = [getPeriodDates(job, '2026-10-01')];
  while (periods.at(-1).end < '2027-04-01')
    periods.push(getPeriodDates(job, addDays(periods.at(-1).end, 1)));
  return periods;
}

function listOwningPeriods(job, payday) {
  return listSurroundingPeriods(job).filter(
    (dates) => findPeriodStubs(job, dates, [createPayStub({ payday })]).length > 0
  );
}

test('under any schedule, a stub belongs to exactly one period', () => {
  fc.assert(
    fc.property(jobArbitrary, dateArbitrary, (job, payday) => {
      expect(listOwningPeriods(job, payday)).toHaveLength(1);
    }),
    { numRuns: 500 }
  );
});

test.each([
  ['2027-01-11', '2027-01-08'],
  ['2027-01-12', '2027-01-15'],
])('a stub of %s belongs to the payday %s', (stubPayday, expectedPayday) => {
  expect(listOwningPeriods(createJob(), stubPayday)).toMatchObject([{ payday: expectedPayday }]);
});
