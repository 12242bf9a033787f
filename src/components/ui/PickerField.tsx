import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Field, type FieldText } from './Field';
import { useFieldBoxStyle } from './fieldBoxStyle';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldText {
  /** Null shows the placeholder. */
  value: string | null;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function PickerField({
  value,
  icon = 'chevron-down',
  onPress,
  ...fieldText
}: PickerFieldProps): ReactElement {
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(fieldText.error) });
  const text = value ?? 'Choose';
  return (
    <Field {...fieldText}>
      <Touchable aria-label={`${fieldText.label}, ${text}`} onPress={onPress} style={boxStyle}>
        <AppText color={value === null ? 'textSecondary' : 'text'} style={styles.value}>
          {text}
        </AppText>
        <Icon name={icon} size={20} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: 2 },
});
