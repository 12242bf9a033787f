import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { ColorName, Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface BadgeProps {
  label: string;
  tone: Tone;
  background?: ColorName;
}

export function Badge({ label, tone, background = `${tone}Container` }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: 999 },
});
