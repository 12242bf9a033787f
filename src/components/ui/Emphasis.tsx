import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import { FONT_FAMILIES, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface EmphasisProps {
  color?: ColorName;
  children: ReactNode;
}

/** A bold span inside an `AppText`, whose size it inherits. */
export function Emphasis({ color = 'text', children }: EmphasisProps): ReactElement {
  const { colors } = useTheme();
  return <Text style={{ fontFamily: FONT_FAMILIES.bold, color: colors[color] }}>{children}</Text>;
}
