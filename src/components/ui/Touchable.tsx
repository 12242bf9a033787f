import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsBehindLock } from '../../hooks/useIsBehindLock';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Receives no event, so a handler's optional parameters stay undefined. */
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  disabledStyle?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed and disabled appearance. Its default role is `button`. */
export function Touchable({
  onPress,
  style,
  disabled,
  disabledStyle = styles.disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  // A hardware keyboard can focus and activate a control that is hidden from touch.
  const isInert = useIsBehindLock() || Boolean(disabled);
  return (
    <Pressable
      role="button"
      disabled={isInert}
      focusable={!isInert}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && disabledStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
