import { renderApp } from '../support/appHarness';
import { createJob, createShift } from '../support/factories';
import { readStoredData } from '../support/fakeServices';
import {
  doublePressControl,
  fillFields,
  pressControls,
  queryControl,
} from '../support/interactions';

const USUAL_TIMES = { startMinute: 420, endMinute: 930, durationMinutes: 510, breakMinutes: 30 };
const USUAL_CHIP = 'Log 7 AM – 3:30 PM at Example job';

test('one tap logs the shift with its break and differential, without tips or bonus', async () => {
  const services = await renderApp({
    shifts: [
      createShift({ ...USUAL_TIMES, differentialPerHour: '2', cashTips: '40', bonus: '25' }),
    ],
  });
  await pressControls(USUAL_CHIP);
  const { id, createdAt, updatedAt, ...savedFields } = readStoredData(services, 'shifts')[1];
  expect(savedFields).toEqual({
    ...USUAL_TIMES,
    jobId: 'job-1',
    date: '2027-01-13',
    status: 'worked',
    note: '',
    differentialPerHour: '2',
  });
});

test('the tap marks the same shift as worked when it is planned for today', async () => {
  const plannedShift = createShift({ ...USUAL_TIMES, date: '2027-01-13', status: 'planned' });
  const services = await renderApp({ shifts: [createShift(USUAL_TIMES), plannedShift] });
  await pressControls(USUAL_CHIP);
  expect(readStoredData(services, 'shifts').slice(1)).toMatchObject([
    { id: plannedShift.id, status: 'worked' },
  ]);
});

test('the chip is removed once its shift is logged', async () => {
  await renderApp({ shifts: [createShift(USUAL_TIMES)] });
  await pressControls(USUAL_CHIP);
  expect(queryControl(USUAL_CHIP)).toBeNull();
});

test('a double tap logs one shift', async () => {
  const services = await renderApp({ shifts: [createShift(USUAL_TIMES)] });
  await doublePressControl(USUAL_CHIP);
  expect(readStoredData(services, 'shifts')).toHaveLength(2);
});

test('logging plays a haptic', async () => {
  const services = await renderApp({ shifts: [createShift(USUAL_TIMES)] });
  await pressControls(USUAL_CHIP);
  expect(services.playHaptic).toHaveBeenCalledWith('success');
});

test('for a tipped job, the toast leads to the tip fields', async () => {
  const services = await renderApp({
    jobs: [createJob({ tippedMinimumWage: '7.25' })],
    shifts: [createShift(USUAL_TIMES)],
  });
  await pressControls(USUAL_CHIP, 'Add tips');
  await fillFields({ 'Tips on paycheck': '64.5' });
  await pressControls('Save');
  expect(readStoredData(services, 'shifts').slice(1)).toMatchObject([{ paycheckTips: '64.5' }]);
});

test('the second tap of a double tap does not log the chip that moved under it', async () => {
  const services = await renderApp({ shifts: [createShift(USUAL_TIMES), createShift()] });
  await pressControls(USUAL_CHIP, /^Log 8 hours/);
  expect(readStoredData(services, 'shifts')).toHaveLength(3);
});
