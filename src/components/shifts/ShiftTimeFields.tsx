import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateWallClockMinutes, endsNextDay } from '../../engine/localTime';
import type { ShiftFormValues } from '../../forms/shiftForm';
import { usePickers } from '../../hooks/usePickers';
import { formatTime } from '../../lib/dateFormat';
import { formatDurationInput, formatHours } from '../../lib/numberFormat';
import { FormTextField } from '../form/FormTextField';
import { Columns } from '../ui/Columns';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { PickerField } from '../ui/PickerField';
import { TextButton } from '../ui/TextButton';

/** `durationMinutes` is the span that the current values give. */
export function ShiftTimeFields({ durationMinutes }: { durationMinutes: number }): ReactElement {
  const { values, errors, setFieldValue, setValues } = useFormikContext<ShiftFormValues>();
  const { pickTime } = usePickers();
  const { startMinute, endMinute } = values;
  const usesTimes = values.entryMode === 'times';
  const clockChangeMinutes = usesTimes
    ? durationMinutes - calculateWallClockMinutes(startMinute, endMinute)
    : 0;

  async function pickMinute(field: 'startMinute' | 'endMinute', title: string): Promise<void> {
    const minute = await pickTime(title, values[field]);
    if (minute !== null) await setFieldValue(field, minute);
  }

  function toggleEntryMode(): void {
    const duration = formatDurationInput(durationMinutes);
    void setValues(
      usesTimes ? { ...values, entryMode: 'duration', duration } : { ...values, entryMode: 'times' }
    );
  }

  return (
    <>
      {usesTimes ? (
        <Field error={errors.duration}>
          <Columns>
            <PickerField
              label="Start"
              icon="clock-outline"
              value={formatTime(startMinute)}
              onPress={() => pickMinute('startMinute', 'Start time')}
            />
            <PickerField
              label="End"
              icon="clock-outline"
              value={formatTime(endMinute)}
              hint={endsNextDay(startMinute, endMinute) ? 'Ends the next day' : undefined}
              onPress={() => pickMinute('endMinute', 'End time')}
            />
          </Columns>
        </Field>
      ) : (
        <FormTextField
          name="duration"
          label="Duration"
          unit="hours"
          hint="The whole shift, with any break. Like 7.5 or 7:30."
          showsErrorImmediately
        />
      )}
      {clockChangeMinutes !== 0 && (
        <Notice icon="theme-light-dark">
          Clocks go {clockChangeMinutes > 0 ? 'back' : 'forward'} during this shift, so it is{' '}
          {formatHours(Math.abs(clockChangeMinutes))}{' '}
          {clockChangeMinutes > 0 ? 'longer' : 'shorter'}.
        </Notice>
      )}
      <View style={styles.modeToggle}>
        <TextButton
          label={usesTimes ? 'Enter a duration instead' : 'Enter start and end times instead'}
          alignSelf="flex-start"
          onPress={toggleEntryMode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The button's touch area takes the place of the card's gap.
  modeToggle: { marginVertical: -12, marginLeft: 2 },
});
