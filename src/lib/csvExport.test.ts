import { listPaycheckRows, listShiftRows, serializeCsv } from './csvExport';
import { createJanuaryShifts, createShift } from '../../test/support/factories';
import { createCalculator } from '../../test/support/payCalculation';

const YEAR_2027 = { start: '2027-01-01', end: '2027-12-31' };

test('a byte order mark precedes accented text', () => {
  expect(serializeCsv([{ Job: 'Café' }])).toBe('\uFEFFJob\r\nCafé');
});

test.each(['=SUM(A1)', '+1 hour', '-late', '@home', ' =1+1', '=1+1\nsecond line'])(
  'the note %p is marked as text',
  (note) => {
    expect(serializeCsv([{ Note: note }])).toBe(`\uFEFFNote\r\n"'${note}"`);
  }
);

test('a shift row has its times, hours and rate', () => {
  const shifts = [
    createShift({
      startMinute: 1320,
      endMinute: 360,
      breakMinutes: 30,
      differentialPerHour: '2.125',
      cashTips: '12',
      note: 'Busy, "short" night',
    }),
  ];
  const [, line] = serializeCsv(listShiftRows([createCalculator({ shifts })], YEAR_2027)).split(
    '\r\n'
  );
  expect(line).toBe(
    '2027-01-11,Example job,10:00 PM,6:00 AM,30,7.5,0,,Worked,Regular,22.125,0.00,0.00,12.00,"Busy, ""short"" night"'
  );
});

test('paycheck rows count worked shifts only', () => {
  const shifts = [createShift(), ...createJanuaryShifts([12, 20], { status: 'planned' })];
  expect(listPaycheckRows([createCalculator({ shifts })], YEAR_2027)).toMatchObject([
    {
      Payday: '2027-01-22',
      'Gross pay': '160.00',
      'Social Security': '9.92',
      'Net pay (estimate)': '147.76',
    },
  ]);
});

test('overtime is on the row of the shift that has it', () => {
  const shifts = createJanuaryShifts([11, 12, 13, 14], { durationMinutes: 620 });
  const rows = listShiftRows([createCalculator({ shifts })], YEAR_2027);
  expect(rows.map((row) => row['Overtime hours'])).toEqual(['0', '0', '0', '1.3333']);
});

test('planned hours are not in the paid column', () => {
  const shifts = [createShift({ status: 'planned' })];
  expect(listShiftRows([createCalculator({ shifts })], YEAR_2027)).toMatchObject([
    { 'Paid hours': '', 'Planned hours': '8' },
  ]);
});
