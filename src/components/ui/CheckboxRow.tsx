import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE } from '../../constants/theme';

interface CheckboxRowProps {
  label: string;
  description: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[layoutStyles.row, styles.row]}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
      <View style={layoutStyles.fill}>
        <AppText weight="semibold">{label}</AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
});
