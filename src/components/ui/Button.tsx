import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const enabledColor = variant === 'secondary' ? 'primary' : 'onPrimary';
  const contentColor = isDisabled ? 'textSecondary' : enabledColor;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      disabledStyle={styles.disabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {icon && <Icon name={icon} size={20} color={contentColor} />}
      <AppText weight="semibold" color={contentColor} align="center" style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.primaryBorder },
  disabled: { backgroundColor: colors.border, borderColor: colors.border },
  destructive: { backgroundColor: colors.error },
}));
