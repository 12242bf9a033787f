import { createJanuaryShifts } from '../../test/support/factories';
import { calculatePeriods } from '../../test/support/payCalculation';

function calculateEarnings(job, shifts) {
  return calculatePeriods({ job, shifts })[0].earnings;
}

/** Returns each line as `[type, hours, rate]`. */
function calculateLines(job, shifts) {
  return calculateEarnings(job, shifts).lines.map((line) => [
    line.type,
    line.minutes / 60,
    line.rate.toString(),
  ]);
}

const FIVE_TEN_HOUR_DAYS = createJanuaryShifts([11, 12, 13, 14, 15], { durationMinutes: 600 });

describe('overtime rules', () => {
  const shifts = [
    ...createJanuaryShifts([10], { durationMinutes: 720 }),
    ...createJanuaryShifts([11, 12, 13, 14, 15], { durationMinutes: 420 }),
  ];

  test.each([
    ['none', 0],
    ['weekly40', 420],
    ['daily8', 240],
    ['both', 420],
  ])('%s gives %i overtime minutes for one 12-hour and five 7-hour days', (otRule, expected) => {
    expect(calculateEarnings({ otRule }, shifts).overtimeMinutes).toBe(expected);
  });

  test('both gives daily overtime in a week under 40 hours', () => {
    expect(calculateEarnings({ otRule: 'both' }, [{ durationMinutes: 600 }]).overtimeMinutes).toBe(
      120
    );
  });

  test('two shifts on one date share the daily threshold', () => {
    const splitShifts = createJanuaryShifts([11, 11], { durationMinutes: 300 });
    expect(calculateEarnings({ otRule: 'daily8' }, splitShifts).overtimeMinutes).toBe(120);
  });

  test('a bi-weekly period does not average its two workweeks', () => {
    const unevenShifts = [...createJanuaryShifts([4]), ...FIVE_TEN_HOUR_DAYS];
    expect(calculateEarnings({ payFrequency: 'biweekly' }, unevenShifts).overtimeMinutes).toBe(600);
  });

  test('settings.weekStart defines the workweek when workweekStart is null', () => {
    expect(calculatePeriods({ shifts: FIVE_TEN_HOUR_DAYS, weekStart: 3 })[0].otHours).toBe('0.00');
  });

  test('the California seventh day is overtime even under 40 hours', () => {
    const shortDays = createJanuaryShifts([10, 11, 12, 13, 14, 15, 16], { durationMinutes: 240 });
    expect(calculateLines({ otRule: 'california' }, shortDays)).toEqual([
      ['regular', 24, '20'],
      ['overtime', 4, '30'],
    ]);
  });

  test('a day of paid leave prevents the California seventh day', () => {
    const shortDays = [
      ...createJanuaryShifts([10], { durationMinutes: 240, payType: 'paidLeave' }),
      ...createJanuaryShifts([11, 12, 13, 14, 15, 16], { durationMinutes: 240 }),
    ];
    expect(calculateEarnings({ otRule: 'california' }, shortDays).overtimeMinutes).toBe(0);
  });

  test('double time uses otMultiplier when that exceeds 2', () => {
    const lines = calculateLines({ otRule: 'california', otMultiplier: '2.5' }, [
      { durationMinutes: 780 },
    ]);
    expect(lines).toContainEqual(['doubleTime', 1, '50']);
  });
});

describe('rates', () => {
  test('holiday premium hours do not count toward overtime', () => {
    const shifts = [
      ...createJanuaryShifts([10], { payType: 'premium', premiumMultiplier: '2' }),
      ...createJanuaryShifts([11, 12, 13, 14, 15]),
    ];
    expect(calculateLines({}, shifts)).toEqual([
      ['regular', 40, '20'],
      ['premium', 8, '40'],
    ]);
  });

  test('overtime with two rates adds half the weighted average to the shift rate', () => {
    const shifts = [
      ...createJanuaryShifts([11, 12, 13, 14], { durationMinutes: 600 }),
      ...createJanuaryShifts([15], { durationMinutes: 600, hourlyRateOverride: '30' }),
    ];
    // Regular rate: (40 × 20 + 10 × 30) ÷ 50 = 22.
    expect(calculateLines({}, shifts)).toEqual([
      ['regular', 40, '20'],
      ['overtime', 10, '41'],
    ]);
  });

  test('equal rates from different fields share one line', () => {
    const shifts = [{ differentialPerHour: '2' }, { date: '2027-01-12', hourlyRateOverride: '22' }];
    expect(calculateLines({}, shifts)).toEqual([['regular', 16, '22']]);
  });
});

describe('qualified overtime', () => {
  test.each([
    ['is half the regular rate for the hours past 40', {}, FIVE_TEN_HOUR_DAYS, '100'],
    ['excludes a premium above time and a half', { otMultiplier: '2' }, FIVE_TEN_HOUR_DAYS, '100'],
    ['excludes hours that were paid no premium', { otRule: 'none' }, FIVE_TEN_HOUR_DAYS, '0'],
    ['excludes overtime at a multiplier of 1', { otMultiplier: '1' }, FIVE_TEN_HOUR_DAYS, '0'],
    [
      'excludes daily overtime in a week under 40 hours',
      { otRule: 'both' },
      FIVE_TEN_HOUR_DAYS.slice(0, 3),
      '0',
    ],
    [
      'includes daily overtime in a week over 40 hours',
      { otRule: 'daily8' },
      FIVE_TEN_HOUR_DAYS,
      '100',
    ],
  ])('%s', (_description, job, shifts, expected) => {
    expect(calculateEarnings(job, shifts).qualifiedOvertime.toString()).toBe(expected);
  });
});
