import type { FormikProps } from 'formik';
import { useState } from 'react';

import { useAppSelector } from './useAppStore';
import { useDialogs } from './useDialogs';
import { useEditorForm } from './useEditorForm';
import { useShiftActions } from './useShiftActions';
import { useShiftConfirmation } from './useShiftConfirmation';
import { getTimeSlotKey } from '../engine/logging/overlap';
import { expandRepeat, type RepeatRule } from '../engine/logging/shiftCopies';
import type { Shift } from '../engine/records';
import { isPlanned, sumPaidMinutes } from '../engine/shifts';
import { getChangedFields } from '../engine/versions';
import { createShiftForm, createTimeValues, type ShiftFormValues } from '../forms/shiftForm';
import { getPrefilledTimes } from '../forms/shiftPrefill';
import { formatDate } from '../lib/dateFormat';
import { formatCount, formatHours } from '../lib/numberFormat';
import { selectShifts, selectToday, selectWeekStart } from '../store/selectors/records';
import { saveShifts, type ShiftChange } from '../store/thunks/shifts';

interface ShiftEditor {
  formik: FormikProps<ShiftFormValues>;
  /** The shift that the current values describe. It is meaningful only while the form is valid. */
  draft: Shift;
  countRepeatedShifts(rule: RepeatRule): number;
  changeJob(jobId: string): void;
  deleteShift(): Promise<void>;
}

function describeSave({ added, removed }: ShiftChange): { message: string } {
  if (added.length > 1) return { message: `Saved ${formatCount(added.length, 'shift')}` };
  if (removed.length > 0) return { message: 'Shift updated' };
  const verb = isPlanned(added[0]) ? 'Planned' : 'Logged';
  return {
    message: `${verb} ${formatHours(sumPaidMinutes(added))} on ${formatDate(added[0].date, 'weekdayMonthDay')}`,
  };
}

export function useShiftEditor(initialShift: Shift, isStored: boolean): ShiftEditor {
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const sortedShifts = useAppSelector(selectShifts);
  const { requestChoice } = useDialogs();
  const { runUndoableChange, removeShifts } = useShiftActions();
  const { confirmLength, confirmOverlap } = useShiftConfirmation();
  const [form] = useState(() => createShiftForm(initialShift));

  function listShiftsToSave(shift: Shift, rule: RepeatRule | null): Shift[] {
    return rule
      ? expandRepeat({ draft: shift, isStored, rule, sortedShifts, today, weekStart })
      : [shift];
  }

  function hasNewTimeSlot(shift: Shift): boolean {
    return (
      !isStored ||
      shift.date !== initialShift.date ||
      getTimeSlotKey(shift) !== getTimeSlotKey(initialShift)
    );
  }

  const { formik, closeScreen } = useEditorForm(
    form,
    initialShift,
    async (shift, { repeatRule }) => {
      const shifts = listShiftsToSave(shift, repeatRule);
      const unconfirmedShifts = shifts.filter(hasNewTimeSlot);
      const isConfirmed =
        (await confirmLength(unconfirmedShifts)) && (await confirmOverlap(unconfirmedShifts));
      return isConfirmed && runUndoableChange(saveShifts(shifts), describeSave);
    }
  );

  const draft = form.readValues(formik.values);

  /** A new shift takes the new job's last times, unless the user has edited the prefilled ones. */
  function changeJob(jobId: string): void {
    const { values } = formik;
    const currentPrefill = createTimeValues(getPrefilledTimes(sortedShifts, values.jobId, today));
    const keepsTimes = isStored || Object.keys(getChangedFields(values, currentPrefill)).length > 0;
    const times = keepsTimes ? {} : createTimeValues(getPrefilledTimes(sortedShifts, jobId, today));
    void formik.setValues({ ...values, ...times, jobId });
  }

  async function chooseShiftsToDelete(): Promise<Shift[] | null> {
    const { seriesId, date } = initialShift;
    if (!seriesId || !isPlanned(initialShift)) return [initialShift];
    const laterRepeats = sortedShifts.filter(
      (shift) => shift.seriesId === seriesId && shift.date > date && isPlanned(shift)
    );
    if (laterRepeats.length === 0) return [initialShift];
    const scope = await requestChoice({
      title: 'Delete a repeating shift',
      options: [
        { value: 'single', label: 'Delete only this shift' },
        {
          value: 'series',
          label: `Delete this and ${formatCount(laterRepeats.length, 'later repeat')}`,
        },
      ],
    });
    if (scope === null) return null;
    return scope === 'single' ? [initialShift] : [initialShift, ...laterRepeats];
  }

  async function deleteShift(): Promise<void> {
    const shifts = await chooseShiftsToDelete();
    if (shifts && (await removeShifts(shifts))) closeScreen();
  }

  return {
    formik,
    draft,
    countRepeatedShifts: (rule) => listShiftsToSave(draft, rule).length,
    changeJob,
    deleteShift,
  };
}
