import { FormikProvider, type FormikErrors } from 'formik';
import type { ReactElement } from 'react';

import { FormTextField } from '../components/form/FormTextField';
import { JobChips } from '../components/jobs/JobChips';
import { BreakField } from '../components/shifts/BreakField';
import { DifferentialSuggestion } from '../components/shifts/DifferentialSuggestion';
import { OptionalTipFields } from '../components/shifts/OptionalTipFields';
import { ShiftDateField } from '../components/shifts/ShiftDateField';
import { ShiftImpactSummary } from '../components/shifts/ShiftImpactSummary';
import { ShiftOptionRows } from '../components/shifts/ShiftOptionRows';
import { ShiftTimeFields } from '../components/shifts/ShiftTimeFields';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { IconButton } from '../components/ui/IconButton';
import { Notice } from '../components/ui/Notice';
import { createOptions } from '../components/ui/options';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { SHIFT_STATUS_LABELS } from '../constants/labels';
import { isTippedOnDate } from '../engine/jobs';
import { calculateShiftImpact } from '../engine/logging/shiftImpact';
import { getPaidMinutes, hasValidPaidMinutes } from '../engine/shifts';
import type { ShiftFormValues } from '../forms/shiftForm';
import { useAppSelector } from '../hooks/useAppStore';
import { useShiftEditor } from '../hooks/useShiftEditor';
import { formatCount } from '../lib/numberFormat';
import type { ScreenProps, ShiftEditorParams } from '../navigation/types';
import { selectCalculator } from '../store/selectors/calculators';
import { selectJobs, selectToday, selectWeekStart } from '../store/selectors/records';

const TITLES: Record<ShiftEditorParams['mode'], string> = {
  create: 'New shift',
  edit: 'Edit shift',

  clockOut: 'Clock out',
};

/** Names the invalid field, whose own message can be scrolled out of view. */
function describeBlockedSave(errors: FormikErrors<ShiftFormValues>, shiftCount: number): string {
  if (errors.breakMinutes) return 'Fix the break to save.';
  if (errors.paycheckTips || errors.cashTips) return 'Fix the tips to save.';
  if (errors.note) return 'Shorten the note to save.';
  if (!errors.duration && shiftCount === 0) return 'This repeat adds no new shifts.';
  return 'Fix the hours to save.';
}

export function ShiftEditorScreen({ route }: ScreenProps<'ShiftEditor'>): ReactElement {
  const { mode, initialShift, warning } = route.params;
  const isStored = mode === 'edit';
  const {
    formik,
    draft,
    shiftsToSave,
    suggestedDifferential,
    listRepeatedShifts,
    changeJob,
    deleteAndClose,
  } = useShiftEditor(initialShift, isStored);
  const { jobId, status } = formik.values;
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const jobs = useAppSelector(selectJobs).filter(
    (job) => !job.archived || job.id === initialShift.jobId
  );
  const calculator = useAppSelector((state) => selectCalculator(state, jobId));

  const shiftCount = shiftsToSave.length;
  const canSave = formik.isValid && hasValidPaidMinutes(draft) && shiftCount > 0;
  const deleteButton = isStored && (
    <IconButton
      icon="trash-can-outline"
      color="error"
      label="Delete shift"
      onPress={deleteAndClose}
    />
  );

  return (
    <Screen
      header={<ScreenHeader isEditor title={TITLES[mode]} action={deleteButton} />}
      footer={
        <>
          {calculator && canSave ? (
            <ShiftImpactSummary
              paidMinutes={getPaidMinutes(draft)}
              impact={calculateShiftImpact(calculator, shiftsToSave[0])}
              isRepeating={shiftCount > 1}
            />
          ) : (
            <AppText variant="secondary" color="error">
              {describeBlockedSave(formik.errors, shiftCount)}
            </AppText>
          )}
          <Button
            label={shiftCount > 1 ? `Save ${formatCount(shiftCount, 'shift')}` : 'Save shift'}
            isDisabled={!canSave || formik.isSubmitting}
            onPress={formik.submitForm}
          />
        </>
      }
    >
      {warning && (
        <Notice icon="clock-alert-outline" tone="warning">
          {warning}
        </Notice>
      )}
      <JobChips jobs={jobs} selectedJobId={jobId} onSelect={changeJob} />
      <SegmentedControl
        label="Status"
        options={createOptions(SHIFT_STATUS_LABELS)}
        value={status}
        onChange={(newStatus) => formik.setFieldValue('status', newStatus)}
      />
      <FormikProvider value={formik}>
        <Card>
          <ShiftDateField today={today} />
          <ShiftTimeFields durationMinutes={draft.durationMinutes} />
          <BreakField />
          <DifferentialSuggestion differential={suggestedDifferential} />
          <OptionalTipFields
            isTippedJob={calculator ? isTippedOnDate(calculator.job, draft.date) : false}
          />
          <FormTextField
            name="note"
            label="Note"
            placeholder="Optional"
            multiline
            showsErrorImmediately
          />
        </Card>
        <ShiftOptionRows
          weekStart={weekStart}
          shiftCount={shiftCount}
          isInSeries={initialShift.seriesId !== undefined}
          listRepeatedShifts={listRepeatedShifts}
        />
      </FormikProvider>
    </Screen>
  );
}
