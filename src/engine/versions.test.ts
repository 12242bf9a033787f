import { applyDatedChange, getTermsOnDate, removeVersion } from './versions';

const RECORD_WITH_RAISE = {
  rate: '22',
  rule: 'weekly40',
  previousVersions: [{ rate: '20', rule: 'weekly40', endDate: '2027-02-28' }],
};

test.each([
  ['2027-02-28', '20'],
  ['2027-03-01', '22'],
])('the rate on %s is %s because endDate is inclusive', (date, expected) => {
  expect(getTermsOnDate(RECORD_WITH_RAISE, date).rate).toBe(expected);
});

describe('applyDatedChange', () => {
  test('ends the earlier terms on the day before the effective date', () => {
    const record = { rate: '20', rule: 'weekly40', previousVersions: [] };
    expect(applyDatedChange(record, { rate: '22' }, '2027-03-01')).toEqual(RECORD_WITH_RAISE);
  });

  test('without an effective date, corrects one field and keeps the raise', () => {
    expect(applyDatedChange(RECORD_WITH_RAISE, { rule: 'both' }, null)).toEqual({
      rate: '22',
      rule: 'both',
      previousVersions: [{ rate: '20', rule: 'both', endDate: '2027-02-28' }],
    });
  });

  test('dated before a raise, writes the edited field to the later version too', () => {
    expect(applyDatedChange(RECORD_WITH_RAISE, { rule: 'both' }, '2027-02-01')).toEqual({
      rate: '22',
      rule: 'both',
      previousVersions: [
        { rate: '20', rule: 'weekly40', endDate: '2027-01-31' },
        { rate: '20', rule: 'both', endDate: '2027-02-28' },
      ],
    });
  });

  test('on an existing boundary, adds no version', () => {
    expect(applyDatedChange(RECORD_WITH_RAISE, { rate: '23' }, '2027-03-01')).toEqual({
      ...RECORD_WITH_RAISE,
      rate: '23',
    });
  });

  test('merges versions that become identical', () => {
    expect(applyDatedChange(RECORD_WITH_RAISE, { rate: '21' }, null)).toEqual({
      rate: '21',
      rule: 'weekly40',
      previousVersions: [],
    });
  });
});

describe('removeVersion', () => {
  const record = {
    rate: '24',
    previousVersions: [
      { rate: '20', endDate: '2027-01-31' },
      { rate: '22', endDate: '2027-02-28' },
    ],
  };

  test('gives the dates of the oldest version to the next one', () => {
    expect(removeVersion(record, 0)).toEqual({
      rate: '24',
      previousVersions: [{ rate: '22', endDate: '2027-02-28' }],
    });
  });

  test('gives the dates of a middle version to the preceding one', () => {
    expect(removeVersion(record, 1)).toEqual({
      rate: '24',
      previousVersions: [{ rate: '20', endDate: '2027-02-28' }],
    });
  });

  test('reverts the removed value in a later version that inherited it', () => {
    const mistypedRecord = {
      rate: '83',
      health: '50',
      previousVersions: [
        { rate: '38', health: '0', endDate: '2027-01-31' },
        { rate: '83', health: '0', endDate: '2027-02-28' },
      ],
    };
    expect(removeVersion(mistypedRecord, 1)).toMatchObject({ rate: '38', health: '50' });
  });

  test('replaces the latest version with the preceding one', () => {
    expect(removeVersion(record, 2)).toEqual({
      rate: '22',
      previousVersions: [{ rate: '20', endDate: '2027-01-31' }],
    });
  });
});
