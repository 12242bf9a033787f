import { createJob, createShift } from '../../test/support/factories';
import { test } from '../support/fixtures';

test('a new shift', async ({ app, inspectState }) => {
  await app.openScenario('sample');
  await app.pressControls('Add shift', 'Riverside Clinic');
  await inspectState('shift-editor', 'New shift');
  await app.pressControls(/^Pay for this shift/, /^Holiday premium/);
  await inspectState('shift-pay-sheet', 'Holiday multiplier');
  await app.pressControls('Done', /^Repeat/, 'Monday', 'Friday');
  await inspectState('shift-repeat-sheet', 'On these days');
  await app.pressControls('Done');
  await inspectState('shift-editor-repeating', /Save \d+ shifts/);
});

test('invalid input', async ({ app, inspectState }) => {
  await app.openWithData({});
  await app.pressControls('Add shift', 'Enter a duration instead');
  await app.fillField('Duration', '7:75');
  await inspectState('shift-editor-duration-error', 'The minutes must be under 60.');
  await app.fillField('Duration', '0:45');
  await app.pressControls('Other');
  await app.fillField('Break length', '50');
  await inspectState('shift-editor-break-error', 'The break must be shorter than the shift.');
});

test('notices and confirmations', async ({ app, inspectState }) => {
  await app.openScenario('sample');
  await app.pressControls('Add shift', 'Riverside Clinic');
  await app.pickValue(/^Date/, '2027-03-13');
  await app.pickValue(/^Start/, '22:00');
  await inspectState('shift-editor-notices', 'Clocks go forward');
  await app.pickValue(/^Date/, '2027-01-07');
  await inspectState('shift-editor-overtime', 'of overtime');
  await app.pressControls('Save shift');
  await inspectState('shift-long-dialog', 'Is this shift 20 hours?');
  await app.pressControls('Save anyway');
  await inspectState('shift-overlap-dialog', 'This overlaps another shift');
});

test('deleting a repeat', async ({ app, inspectState }) => {
  await app.openWithData({});
  await app.pressControls('Add shift', /^Repeat/, 'Done', 'Save 4 shifts');
  await app.pressControls('Calendar', /^Wednesday, January 20/, /^Wed, Jan 20/, 'Delete shift');
  await inspectState('shift-delete-repeats-sheet', 'Delete this and 2 later repeats');
});

test('a forgotten clock-out', async ({ app, inspectState }) => {
  await app.openScenario('forgot-clock-out');
  await app.pressControls('Clock out');
  await inspectState('shift-editor-clock-out', 'The clock ran for 19 hours.');
});

test('a planned night shift with cash tips', async ({ app, inspectState }) => {
  const nightTimes = { startMinute: 1140, endMinute: 60, durationMinutes: 360 };
  await app.openWithData({
    jobs: [createJob({ name: 'Harbor Grill', hourlyRate: '2.13', tippedMinimumWage: '7.25' })],
    shifts: [
      createShift({ paycheckTips: '200' }),
      createShift({
        ...nightTimes,
        date: '2027-01-13',
        status: 'planned',
        differentialPerHour: '1',
      }),
    ],
  });
  await app.pressControls('Add shift');
  await app.fillField('Cash tips', '240');
  await inspectState('shift-editor-tips', 'Shifts like this had');
  await app.pressControls('Save shift');
  await inspectState('shift-replace-plan-sheet', 'Is this the shift you planned?');
});
