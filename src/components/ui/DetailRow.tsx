import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

/** A small label with its value at the opposite end. */
export function DetailRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={layoutStyles.splitRow}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="secondary" align="right" style={layoutStyles.trailing}>
        {children}
      </AppText>
    </View>
  );
}
