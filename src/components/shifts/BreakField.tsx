import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FormTextField } from '../form/FormTextField';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { layoutStyles } from '../ui/layoutStyles';

const PRESET_MINUTES = ['0', '15', '30', '60'];

export function BreakField(): ReactElement {
  const [{ value }, { error }, { setValue }] = useField<string>('breakMinutes');
  const [isOtherSelected, setIsOtherSelected] = useState(false);
  const isCustom = isOtherSelected || !PRESET_MINUTES.includes(value);

  function selectPreset(minutes: string): void {
    setIsOtherSelected(false);
    void setValue(minutes);
  }

  return (
    <>
      <Field label="Unpaid break (minutes)" error={isCustom ? undefined : error}>
        <View role="radiogroup" aria-label="Unpaid break" style={layoutStyles.chipRow}>
          {PRESET_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              role="radio"
              isStretched
              label={minutes === '0' ? 'None' : minutes}
              accessibleLabel={minutes === '0' ? 'No break' : `${minutes} minute break`}
              isSelected={!isCustom && minutes === value}
              onPress={() => selectPreset(minutes)}
            />
          ))}
          <Chip
            role="radio"
            isStretched
            label="Other"
            isSelected={isCustom}
            onPress={() => setIsOtherSelected(true)}
          />
        </View>
      </Field>
      {isCustom && (
        <FormTextField
          name="breakMinutes"
          label="Break length"
          unit="minutes"
          autoFocus={isOtherSelected}
          // Keeps the field mounted while the typed text passes through a preset, as "150" does.
          onChange={() => setIsOtherSelected(true)}
          showsErrorImmediately
        />
      )}
    </>
  );
}
