import { useState, type ReactElement } from 'react';

import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { InfoRow } from '../components/ui/InfoRow';
import { Notice } from '../components/ui/Notice';
import { RangeStepper } from '../components/ui/RangeStepper';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { sumBy } from '../engine/collections';
import { getYear, getYearRange } from '../engine/dates';
import { listWorkedPaychecks } from '../engine/reports/periodEstimates';
import { useAppSelector } from '../hooks/useAppStore';
import { useFileSave } from '../hooks/useFileSave';
import { useJobFilter } from '../hooks/useJobFilter';
import { formatCount } from '../lib/numberFormat';
import { selectFilteredCalculators } from '../store/selectors/calculators';
import { selectToday } from '../store/selectors/records';
import { savePaychecksFile, saveTimesheetFile } from '../store/thunks/csvFiles';

export function TimesheetScreen(): ReactElement {
  const today = useAppSelector(selectToday);
  const [year, setYear] = useState(getYear(today));
  const { jobId, filterChips } = useJobFilter();
  const calculators = useAppSelector((state) => selectFilteredCalculators(state, jobId));
  const runFileSave = useFileSave();
  const range = getYearRange(year);
  const shiftCount = sumBy(calculators, (calculator) => calculator.getShifts(range).length);
  const paycheckCount = listWorkedPaychecks(calculators, range).length;

  return (
    <Screen header={<ScreenHeader title="Save a timesheet" />}>
      <RangeStepper
        unit="year"
        title={String(year)}
        onStep={(direction) => setYear(year + direction)}
      />
      {filterChips}
      {shiftCount + paycheckCount === 0 ? (
        <EmptyState
          image="file-delimited-outline"
          title={`No shifts in ${year}`}
          message="Use the arrows above to pick a year that has shifts."
        />
      ) : (
        <>
          <Card>
            <InfoRow
              icon="clock-outline"
              title={`${formatCount(shiftCount, 'shift')} dated in ${year}`}
              description="A spreadsheet file (CSV) with each shift’s times, break, hours, rate and note."
            />
            <Button
              label="Save shifts"
              isDisabled={shiftCount === 0}
              onPress={() =>
                runFileSave(
                  (directory) => saveTimesheetFile(directory, calculators, range),
                  'Timesheet saved'
                )
              }
            />
          </Card>
          <Card>
            <InfoRow
              icon="receipt-text-outline"
              title={`${formatCount(paycheckCount, 'payday')} in ${year}`}
              description="A spreadsheet file (CSV) with each paycheck’s estimated gross, taxes and take-home."
            />
            <Button
              variant="secondary"
              label="Save paychecks"
              isDisabled={paycheckCount === 0}
              onPress={() =>
                runFileSave(
                  (directory) => savePaychecksFile(directory, calculators, year),
                  'Paychecks saved'
                )
              }
            />
          </Card>
          <Notice>For one pay period, open it from History and tap “Save a timesheet”.</Notice>
        </>
      )}
    </Screen>
  );
}
