import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import type { Tone } from '../../constants/theme';

interface InfoRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
}

export function InfoRow({ icon, tone, title, description }: InfoRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconCircle icon={icon} tone={tone} size={40} />
      <View style={styles.text}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 1 },
});
