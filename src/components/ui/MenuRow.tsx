import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';
import type { Tone } from '../../constants/theme';

interface MenuRowProps {
  icon: IconName;
  label: string;
  value?: string;
  /** Shows `value` as a badge. */
  valueTone?: Tone;
  /** An action runs in place, so it has no chevron. */
  variant?: 'navigation' | 'action' | 'destructive';
  /** Omit for a read-only row. */
  onPress?: () => void;
}

export function MenuRow({
  icon,
  label,
  value,
  valueTone,
  variant = 'navigation',
  onPress,
}: MenuRowProps): ReactElement {
  const color = variant === 'destructive' ? 'error' : undefined;
  const content = (
    <>
      <Icon name={icon} color={color} />
      <View style={[layoutStyles.fill, layoutStyles.splitRow]}>
        <AppText weight="semibold" color={color} style={layoutStyles.shrink}>
          {label}
        </AppText>
        {value && valueTone && <Badge label={value} tone={valueTone} />}
        {value && !valueTone && (
          <AppText variant="secondary" style={layoutStyles.shrink}>
            {value}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={layoutStyles.listRow}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={layoutStyles.listRow}
    >
      {content}
      {variant === 'navigation' && <Icon name="chevron-right" size={20} />}
    </Touchable>
  );
}
