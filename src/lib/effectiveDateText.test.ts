import { describeRateChangeEffect, findContextSuggestion } from './effectiveDateText';
import { createJob } from '../../test/support/factories';

const TODAY = '2027-01-13';

function createJobWithRaise(endDate) {
  return createJob({ hourlyRate: '25', previousVersions: [{ hourlyRate: '20', endDate }] });
}

test('an edit of a scheduled raise is suggested for the date of that raise', () => {
  expect(
    findContextSuggestion(createJobWithRaise('2027-05-31'), { hourlyRate: '26' }, TODAY).date
  ).toBe('2027-06-01');
});

test('an unrelated edit is not postponed to a scheduled raise', () => {
  expect(
    findContextSuggestion(createJobWithRaise('2027-05-31'), { healthPerPeriod: '50' }, TODAY)
  ).toBeNull();
});

test('a correction date before a raise is not suggested', () => {
  expect(
    findContextSuggestion(
      createJobWithRaise('2027-01-02'),
      { hourlyRate: '21' },
      TODAY,
      '2026-12-27'
    )
  ).toBeNull();
});

test.each([
  [null, /replaces your earlier \$20\.00 rate/],
  ['2026-12-27', /later \$25\.00 rate is replaced/],
])('a new rate from %p names the other rate that it replaces', (effectiveDate, expectedText) => {
  expect(describeRateChangeEffect(createJobWithRaise('2027-01-02'), effectiveDate)).toMatch(
    expectedText
  );
});
