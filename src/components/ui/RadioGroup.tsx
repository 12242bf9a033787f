import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionRow } from './OptionRow';
import type { SingleChoiceProps } from './options';

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
});
