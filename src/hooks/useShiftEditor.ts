import type { FormikProps } from 'formik';
import { useState } from 'react';

import { useAppSelector } from './useAppStore';
import { useEditorForm } from './useEditorForm';
import { useShiftActions } from './useShiftActions';
import { useShiftConfirmation } from './useShiftConfirmation';
import { useShiftDeletion } from './useShiftDeletion';
import { hasChangedFields } from '../engine/collections';
import { findUsualDifferential } from '../engine/logging/inheritedPay';
import { areDuplicates } from '../engine/logging/overlap';
import { expandRepeat, type RepeatRule } from '../engine/logging/repeat';
import type { DecimalString } from '../engine/money';
import type { Shift } from '../engine/records';
import { createShiftForm, createTimeValues, type ShiftFormValues } from '../forms/shiftForm';
import { getPrefilledTimes } from '../forms/shiftPrefill';
import { formatCount } from '../lib/numberFormat';
import { describeNewShift } from '../lib/shiftFormat';
import { selectShifts, selectToday, selectWeekStart } from '../store/selectors/records';
import { saveShifts, type ShiftChange } from '../store/thunks/shifts';

interface ShiftEditor {
  formik: FormikProps<ShiftFormValues>;
  /** The shift that the current values describe. It is meaningful only while the form is valid. */
  draft: Shift;
  /** `draft`, or the shifts that its repeat rule gives. */
  shiftsToSave: Shift[];
  /** The differential of similar recent shifts; `"0"` for a stored shift. */
  suggestedDifferential: DecimalString;
  listRepeatedShifts(rule: RepeatRule): Shift[];
  changeJob(jobId: string): void;
  deleteAndClose(): Promise<void>;
}

export function useShiftEditor(initialShift: Shift, isStored: boolean): ShiftEditor {
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const sortedShifts = useAppSelector(selectShifts);
  const { runUndoableChange } = useShiftActions();
  const confirmNewShifts = useShiftConfirmation();
  const deleteShift = useShiftDeletion();
  const [form] = useState(() => createShiftForm(initialShift));

  function listShiftsToSave(shift: Shift, rule: RepeatRule | null): Shift[] {
    return rule
      ? expandRepeat({ draft: shift, isStored, rule, sortedShifts, today, weekStart })
      : [shift];
  }

  function describeSave({ added }: ShiftChange): { message: string } {
    if (added.length > 1) return { message: `Saved ${formatCount(added.length, 'shift')}` };
    return { message: isStored ? 'Shift updated' : describeNewShift(added[0]) };
  }

  const { formik, closeScreen } = useEditorForm(
    form,
    initialShift,
    async (shift, { repeatRule }) => {
      const shifts = listShiftsToSave(shift, repeatRule);
      // A stored shift whose date and times are unchanged was confirmed when it was first saved.
      const unconfirmedShifts = shifts.filter(
        (other) => !isStored || !areDuplicates(other, initialShift)
      );
      const replacedShifts = await confirmNewShifts(unconfirmedShifts);
      return (
        replacedShifts !== null &&
        runUndoableChange(saveShifts(shifts, replacedShifts), describeSave)
      );
    }
  );
  const draft = form.readValues(formik.values);

  /** A new shift takes the new job's last times, unless the user has edited the prefilled ones. */
  function changeJob(jobId: string): void {
    const { values } = formik;
    const currentPrefill = createTimeValues(getPrefilledTimes(sortedShifts, values.jobId, today));
    const keepsTimes = isStored || hasChangedFields(values, currentPrefill);
    const times = keepsTimes ? {} : createTimeValues(getPrefilledTimes(sortedShifts, jobId, today));
    void formik.setValues({ ...values, ...times, jobId });
  }

  async function deleteAndClose(): Promise<void> {
    if (await deleteShift(initialShift)) closeScreen();
  }

  return {
    formik,
    draft,
    shiftsToSave: listShiftsToSave(draft, formik.values.repeatRule),
    suggestedDifferential: isStored ? '0' : findUsualDifferential(draft, sortedShifts),
    listRepeatedShifts: (rule) => listShiftsToSave(draft, rule),
    changeJob,
    deleteAndClose,
  };
}
