import type { StyleProp, ViewStyle } from 'react-native';

import { FIELD_HEIGHT, RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

interface FieldState {
  isFocused?: boolean;
  hasError?: boolean;
}

/** The bordered box that every kind of field shares. */
export function useFieldBoxStyle({ isFocused, hasError }: FieldState = {}): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, hasError && styles.invalid];
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.error },
}));
