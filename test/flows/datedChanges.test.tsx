import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/appHarness';
import { createShift, createTaxProfile } from '../support/factories';
import { readStoredData } from '../support/fakeServices';
import {
  fillFields,
  fillSheet,
  getControl,
  listControlLabels,
  pickValue,
  pressControls,
} from '../support/interactions';

/** One shift in each of a paid period, an ended unpaid one and the current one. */
const SHIFTS = ['2026-12-28', '2027-01-04', '2027-01-11'].map((date) => createShift({ date }));

async function listHistoryRows() {
  await pressControls('History');
  return listControlLabels(/gross/).map((label) => label.replace('Example job, ', ''));
}

/** Newest first. */
async function listGrossAmounts() {
  return (await listHistoryRows()).map((row) => row.match(/(\S+) gross/)[1]);
}

describe('a raise from $20 to $25', () => {
  beforeEach(async () => {
    await renderApp({ shifts: SHIFTS });
    await pressControls('Jobs', /^Example job/);
    await fillFields({ 'Hourly rate': '25' });
    await pressControls('Save');
  });

  test('starts with this pay period by default', async () => {
    await pressControls('Save');
    expect(await listGrossAmounts()).toEqual(['$200.00', '$160.00', '$160.00']);
  });

  test.each([
    ['2027-01-04', ['$200.00', '$200.00', '$160.00']],
    ['2027-03-01', ['$160.00', '$160.00', '$160.00']],
  ])('can start on %s', async (date, expectedAmounts) => {
    await pickValue('Pick a date', date);
    await pressControls('Save');
    expect(await listGrossAmounts()).toEqual(expectedAmounts);
  });

  test('rewrites every paycheck as a correction', async () => {
    await pressControls(/^Always/, 'Save');
    expect(await listGrossAmounts()).toEqual(['$200.00', '$200.00', '$200.00']);
  });

  test('can be removed from the list of versions', async () => {
    await pressControls(
      'Save',
      /^Example job/,
      'Remove version: From Jan 10, 2027',
      'Remove',
      'Save'
    );
    expect(await listGrossAmounts()).toEqual(['$160.00', '$160.00', '$160.00']);
  });

  test('stays in the form when the question is canceled', async () => {
    await pressControls('Cancel');
    expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('25');
  });
});

test('an edit that alters no ended period is saved without a question', async () => {
  const services = await renderApp({ shifts: SHIFTS });
  await pressControls('Jobs', /^Example job/);
  await fillSheet(/^Overtime,/, { 'Overtime multiplier': '2' });
  await pressControls('Save');
  expect(readStoredData(services, 'jobs')[0].otMultiplier).toBe('2');
});

describe('a change of pay frequency', () => {
  beforeEach(async () => {
    await renderApp({ shifts: SHIFTS });
    await pressControls('Jobs', /^Example job/, 'Monthly', 'Save');
  });

  test('preselects "Always"', () => {
    expect(getControl(/^Always/)).toBeChecked();
  });

  test('keeps earlier paychecks when it is dated', async () => {
    await pressControls(/^This pay period/, 'Save');
    expect(await listHistoryRows()).toEqual([
      'Jan 10 – 31, 8 h · $160.00 gross, $147.76, In progress',
      'Jan 3 – 9, 8 h · $160.00 gross, $147.76, Pays Jan 15',
      'Dec 27 – Jan 2, 8 h · $160.00 gross, $147.76, Paid Jan 8',
    ]);
  });
});

describe('the tax profile', () => {
  async function savePennsylvania(previousStateCode) {
    await renderApp({
      shifts: SHIFTS,
      taxProfile: createTaxProfile({ stateCode: previousStateCode }),
    });
    await pressControls('Settings', /^Tax profile/, /^State,/, 'Pennsylvania', 'Save');
  }

  test('applies a move from the next payday by default', async () => {
    await savePennsylvania('TX');
    await pressControls('Save');
    // Pennsylvania withholds 3.07% ($4.91) and 0.07% ($0.11) of $160.
    expect(await listHistoryRows()).toEqual([
      'Jan 10 – 16, 8 h · $160.00 gross, $142.74, In progress',
      'Jan 3 – 9, 8 h · $160.00 gross, $142.74, Pays Jan 15',
      'Dec 27 – Jan 2, 8 h · $160.00 gross, $147.76, Paid Jan 8',
    ]);
  });

  test('preselects "Always" for a first state', async () => {
    await savePennsylvania(null);
    expect(getControl(/^Always/)).toBeChecked();
  });
});
