import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

interface ChipProps {
  label: string;
  accessibleLabel?: string;
  maxLabelWidth?: number;
  leading?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Shares the row's width with its siblings instead of fitting its label. */
  isStretched?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibleLabel = label,
  maxLabelWidth,
  leading,
  role = 'button',
  isSelected,
  isStretched,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isStretched && styles.stretched, isSelected && styles.selected]}
    >
      {leading}
      <AppText
        variant="secondary"
        weight="semibold"
        color="text"
        numberOfLines={1}
        style={[styles.label, { maxWidth: maxLabelWidth }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stretched: { flexGrow: 1, paddingHorizontal: 2 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
