import { advanceTime, renderApp } from '../support/appHarness';
import { createJanuaryShifts, createShift } from '../support/factories';
import { readStoredData } from '../support/fakeServices';
import { expectText, pickValue, pressControls } from '../support/interactions';

const PAST_PLANNED_WEEK = createJanuaryShifts([4, 5, 6, 7, 8], { status: 'planned' });
const PLANNED_SERIES = createJanuaryShifts([14, 21, 28], {
  status: 'planned',
  seriesId: 'series-1',
});

function listStoredValues(services, field) {
  return readStoredData(services, 'shifts').map((shift) => shift[field]);
}

test('one tap confirms a past planned week', async () => {
  const services = await renderApp({ shifts: PAST_PLANNED_WEEK });
  await pressControls('Mark all as worked');
  expect(listStoredValues(services, 'status')).toEqual(Array(5).fill('worked'));
});

test('the review confirms or deletes one shift at a time', async () => {
  const services = await renderApp({ shifts: PAST_PLANNED_WEEK.slice(0, 2) });
  await pressControls('Review', 'Didn’t work Jan 4');
  await advanceTime(1_000);
  await pressControls('I worked it, Jan 5');
  expect(readStoredData(services, 'shifts')).toMatchObject([
    { date: '2027-01-05', status: 'worked' },
  ]);
});

test('a shift that is corrected from the review becomes worked', async () => {
  const services = await renderApp({ shifts: PAST_PLANNED_WEEK.slice(0, 1) });
  await pressControls('Review', /^Mon, Jan 4/, '30 minute break', 'Save shift');
  expect(readStoredData(services, 'shifts')).toMatchObject([
    { breakMinutes: 30, status: 'worked' },
  ]);
});

test.each([
  [/^Yes, replace/, ['worked']],
  [/^No, keep both/, ['planned', 'worked']],
])('logging over a planned shift with %p leaves %p', async (answer, expectedStatuses) => {
  const services = await renderApp({ shifts: createJanuaryShifts([13], { status: 'planned' }) });
  await pressControls('Add shift', 'Save shift', answer);
  expect(listStoredValues(services, 'status').sort()).toEqual(expectedStatuses);
});

test('archiving a job offers to delete its planned shifts', async () => {
  const services = await renderApp({ shifts: [createShift(), ...PLANNED_SERIES] });
  await pressControls('Jobs', /^Example job/, 'Archive job', 'Delete');
  expect(listStoredValues(services, 'status')).toEqual(['worked']);
});

test('marking a whole period says when it includes future shifts', async () => {
  await renderApp({ shifts: createJanuaryShifts([12, 15], { status: 'planned' }) });
  await pressControls(/^Next paycheck/, 'Mark all planned as worked');
  expectText('Marked 2 shifts as worked, including 1 in the future');
});

test('six taps plan four weeks of Monday, Wednesday and Friday', async () => {
  const services = await renderApp();
  await pressControls('Add shift', /^Repeat/, 'Monday', 'Friday', 'Done', 'Save 12 shifts');
  expect(listStoredValues(services, 'date')).toEqual([
    '2027-01-13',
    '2027-01-15',
    '2027-01-18',
    '2027-01-20',
    '2027-01-22',
    '2027-01-25',
    '2027-01-27',
    '2027-01-29',
    '2027-02-01',
    '2027-02-03',
    '2027-02-05',
    '2027-02-08',
  ]);
});

test('a repeat without weekdays is refused', async () => {
  await renderApp();
  await pressControls('Add shift', /^Repeat/, 'Wednesday', 'Done');
  expectText('Choose at least one day.');
});

test.each([
  ['Delete only this shift', ['2027-01-14', '2027-01-28']],
  ['Delete this and 1 later repeat', ['2027-01-14']],
])('"%s" on the second of three repeats leaves %p', async (answer, expectedDates) => {
  const services = await renderApp({ shifts: PLANNED_SERIES });
  await pressControls(
    'Calendar',
    /^Thursday, January 21/,
    /^Thu, Jan 21/,
    'Delete shift',
    new RegExp(`^${answer}`)
  );
  expect(listStoredValues(services, 'date')).toEqual(expectedDates);
});

describe.each([
  ['one-tap logging', [], /^Log 8 hours/],
  ['marking as worked', [], 'Mark all as worked'],
  ['repeating', ['Add shift', /^Repeat/, 'Done'], 'Save 4 shifts'],
  ['copying a week', ['Calendar'], 'Copy last week'],
  [
    'deleting repeats',
    [/^Next paycheck/, 'Next period', /^Thu, Jan 14/, 'Delete shift'],
    /^Delete this and 2/,
  ],
])('%s', (_description, precedingControls, finalControl) => {
  const originalShifts = [
    ...PAST_PLANNED_WEEK,
    createShift({ note: 'Busy', cashTips: '12', updatedAt: 7 }),
    ...PLANNED_SERIES,
  ];
  let services;
  beforeEach(async () => {
    services = await renderApp({ shifts: originalShifts });
    await pressControls(...precedingControls);
  });

  test('is one write', async () => {
    const setSpy = jest.spyOn(services.storage, 'set');
    await pressControls(finalControl);
    expect(setSpy).toHaveBeenCalledTimes(1);
  });

  test('is undone to the exact records', async () => {
    await pressControls(finalControl, 'Undo');
    expect(readStoredData(services, 'shifts')).toEqual(originalShifts);
  });

  test('changes nothing when its write fails', async () => {
    jest.spyOn(services.storage, 'set').mockRejectedValueOnce(new Error('The test rejects set'));
    await pressControls(finalControl);
    expectText("Couldn't save — try again");
    expect(readStoredData(services, 'shifts')).toEqual(originalShifts);
  });
});

test('a failed Undo can be tried again', async () => {
  const services = await renderApp({ shifts: PAST_PLANNED_WEEK });
  await pressControls('Mark all as worked');
  jest.spyOn(services.storage, 'set').mockRejectedValueOnce(new Error('The test rejects set'));
  await pressControls('Undo', 'Undo');
  expect(readStoredData(services, 'shifts')).toEqual(PAST_PLANNED_WEEK);
});

test('a shift that replaces a plan keeps the pay and note of that plan', async () => {
  const services = await renderApp({
    shifts: createJanuaryShifts([13], { status: 'planned', bonus: '100', note: 'Inventory' }),
  });
  await pressControls('Add shift', 'Save shift', /^Yes, replace/);
  expect(readStoredData(services, 'shifts')).toMatchObject([{ bonus: '100', note: 'Inventory' }]);
});

test('a shift that is moved and repeated gets a copy on its previous date', async () => {
  const services = await renderApp({ shifts: createJanuaryShifts([25], { status: 'planned' }) });
  await pressControls(/^Next paycheck/, /^Mon, Jan 25/);
  await pickValue(/^Date,/, '2027-01-18');
  await pressControls(/^Repeat/, 'Done', 'Save 4 shifts');
  expect(listStoredValues(services, 'date')).toEqual([
    '2027-01-18',
    '2027-01-25',
    '2027-02-01',
    '2027-02-08',
  ]);
});
