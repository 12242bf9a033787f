import { useAppNavigation } from './useAppNavigation';
import { useAppStore } from './useAppStore';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';
import type { Shift } from '../engine/records';
import { createPrefilledShift, type NewShiftOptions } from '../forms/shiftPrefill';
import { selectActiveJobs, selectShifts, selectToday } from '../store/selectors/records';

interface ShiftNavigation {
  /** Opens Job Editor instead when there is no job to log a shift for. */
  openNewShift(options?: NewShiftOptions): void;
  openShift(shift: Shift): void;
}

export function useShiftNavigation(): ShiftNavigation {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const services = useServices();
  const { closeAllOverlays, showToast } = useDialogs();

  function openEditor(mode: 'create' | 'edit', initialShift: Shift): void {
    // The previous shift's toast would cover the form, and its Undo could outdate it.
    closeAllOverlays();
    navigation.navigate('ShiftEditor', { mode, initialShift });
  }

  function openNewShift(options: NewShiftOptions = {}): void {
    const state = store.getState();
    const activeJobs = selectActiveJobs(state);
    if (activeJobs.length === 0 && !options.jobId) {
      navigation.navigate('JobEditor');
      showToast({ type: 'info', message: 'Add a job first, then log its shifts.' });
      return;
    }
    // The ID exists before the form opens, so a double tap on Save writes one record.
    const context = {
      id: services.generateId(),
      now: services.getTimestamp(),
      today: selectToday(state),
      activeJobs,
      sortedShifts: selectShifts(state),
    };
    openEditor('create', createPrefilledShift(options, context));
  }

  return { openNewShift, openShift: (shift) => openEditor('edit', shift) };
}
