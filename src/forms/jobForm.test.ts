import { applyJobEdit, getChangedJobTerms } from './jobForm';
import { createJob } from '../../test/support/factories';
import { getPeriodDates } from '../engine/paySchedule';

test('a dated change to bi-weekly starts a full period on the effective date', () => {
  const job = applyJobEdit(createJob(), createJob({ payFrequency: 'biweekly' }), '2027-01-10');
  expect(getPeriodDates(job, '2027-01-13')).toMatchObject({
    start: '2027-01-10',
    end: '2027-01-23',
  });
});

test('trailing zeros in a stored rate are not a change', () => {
  expect(getChangedJobTerms(createJob({ hourlyRate: '20.00' }), createJob())).toEqual({});
});
