import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/appHarness';
import { createJanuaryShifts, createShift } from '../support/factories';
import { readStoredData } from '../support/fakeServices';
import { expectLabels, expectText, pressControls } from '../support/interactions';

async function openCalendar(overrides) {
  const services = await renderApp(overrides);
  await pressControls('Calendar');
  return services;
}

test('a day states its hours, status and job', async () => {
  await openCalendar({ shifts: [createShift()] });
  expectLabels('Monday, January 11, 8 hours worked at Example job');
});

test('the payday of a period with shifts opens that period', async () => {
  await openCalendar({ shifts: [createShift()] });
  await pressControls('Friday, January 22, payday', /^Payday, Example job, \$147\.76/);
  expectText('Jan 10 – 16');
});

test('the totals cover the displayed month only', async () => {
  await openCalendar({
    shifts: [
      createShift({ date: '2026-12-31' }),
      createShift(),
      createShift({ date: '2027-01-20', durationMinutes: 240, status: 'planned' }),
    ],
  });
  expectLabels('Worked, 8 h', 'Planned, 4 h', 'Est. gross, $240');
});

test('a shift added on a future day is planned for that day', async () => {
  const services = await openCalendar();
  await pressControls('Next month', 'Tuesday, February 9', 'Add shift', 'Save shift');
  expect(readStoredData(services, 'shifts')).toMatchObject([
    { date: '2027-02-09', status: 'planned' },
  ]);
});

test('the grid starts on the chosen weekday', async () => {
  await openCalendar({ settings: { weekStart: 1 } });
  const headings = screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true });
  expect(headings.map((heading) => heading.props.children).join('')).toBe('MTWTFSS');
});

describe('"Copy last week"', () => {
  test('uses the weeks that the week start defines', async () => {
    const services = await openCalendar({
      settings: { weekStart: 1 },
      shifts: createJanuaryShifts([3, 10]),
    });
    await pressControls('Copy last week');
    expect(readStoredData(services, 'shifts').slice(2)).toMatchObject([
      { date: '2027-01-17', status: 'planned' },
    ]);
  });

  test('adds nothing the second time', async () => {
    const services = await openCalendar({ shifts: createJanuaryShifts([7]) });
    await pressControls('Copy last week', 'Copy last week');
    expect(readStoredData(services, 'shifts')).toHaveLength(2);
  });

  test('says when there is nothing to copy', async () => {
    await openCalendar();
    await pressControls('Copy last week');
    expectText('The week before Jan 10 – 16 has no shifts to copy.');
  });
});
