import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Field, type FieldText } from './Field';
import { useFieldBoxStyle } from './fieldBoxStyle';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { useServices } from '../../hooks/useServices';

interface StepperFieldProps extends FieldText {
  value: number;
  max: number;
  isDisabled?: boolean;
  onChange: (value: number) => void;
}

/** Edits an integer from 0 to `max`. */
export function StepperField({
  value,
  max,
  isDisabled,
  onChange,
  ...fieldText
}: StepperFieldProps): ReactElement {
  const boxStyle = useFieldBoxStyle();
  const { screenReader } = useServices();
  const { label } = fieldText;

  function stepValue(direction: -1 | 1): void {
    onChange(value + direction);
    screenReader.announceMessage(String(value + direction));
  }

  return (
    <Field {...fieldText}>
      <View style={[boxStyle, styles.box]}>
        <IconButton
          icon="minus"
          size={20}
          label={`Decrease ${label}`}
          isDisabled={isDisabled || value <= 0}
          onPress={() => stepValue(-1)}
        />
        <View
          accessible
          role="group"
          aria-label={`${label}, ${isDisabled ? 'not used' : value}`}
          style={layoutStyles.fill}
        >
          <AppText weight="bold" align="center" color={isDisabled ? 'textSecondary' : 'text'}>
            {isDisabled ? '–' : value}
          </AppText>
        </View>
        <IconButton
          icon="plus"
          size={20}
          label={`Increase ${label}`}
          isDisabled={isDisabled || value >= max}
          onPress={() => stepValue(1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
});
