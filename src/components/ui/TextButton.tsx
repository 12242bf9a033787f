import type { ReactElement } from 'react';
import { StyleSheet, type FlexAlignType } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, type ColorName } from '../../constants/theme';

export interface Action {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends Action {
  color?: ColorName;
  alignSelf?: FlexAlignType;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  alignSelf,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { alignSelf }]}>
      <AppText variant="compact" weight="semibold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
