import { useDialogs } from './useDialogs';
import { useServices } from './useServices';
import {
  isIsoDate,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  SUPPORTED_DATES,
  type DateRange,
  type IsoDate,
} from '../engine/dates';
import { createLocalInstant, getLocalDate } from '../engine/localTime';
import type { DateTimePickerProps } from '../services/types';

/** Any UTC midnight serves, because only the time of day is used. */
const TIME_PICKER_MIDNIGHT = Date.UTC(2021, 5, 15);

/** Both functions resolve to null when the user cancels. */
interface Pickers {
  pickDate(title: string, initialDate: IsoDate, range?: DateRange): Promise<IsoDate | null>;
  pickTime(title: string, initialMinute: number): Promise<number | null>;
}

export function usePickers(): Pickers {
  const { DateTimePicker } = useServices();
  const { openDialog } = useDialogs();

  function openPicker(props: Omit<DateTimePickerProps, 'onClose'>): Promise<Date | null> {
    return openDialog<Date>((closeDialog) => <DateTimePicker {...props} onClose={closeDialog} />);
  }

  return {
    async pickDate(title, initialDate, range = SUPPORTED_DATES) {
      const value = await openPicker({
        mode: 'date',
        title,
        initialValue: createLocalInstant(initialDate),
        minimumDate: createLocalInstant(range.start),
        maximumDate: createLocalInstant(range.end),
      });
      const date = value && getLocalDate(value.getTime());
      return isIsoDate(date) ? date : null;
    },
    async pickTime(title, initialMinute) {
      const initialValue = new Date(TIME_PICKER_MIDNIGHT + initialMinute * MS_PER_MINUTE);
      const value = await openPicker({ mode: 'time', title, initialValue });
      return value && value.getUTCHours() * MINUTES_PER_HOUR + value.getUTCMinutes();
    },
  };
}
