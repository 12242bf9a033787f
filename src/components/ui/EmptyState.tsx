import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { GAP, type Tone } from '../../constants/theme';

interface EmptyStateProps {
  /** An icon name or an illustration. */
  image: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({
  image,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.image}>
        {typeof image === 'string' ? <IconCircle icon={image} tone={tone} size={72} /> : image}
      </View>
      <AppText role="heading" variant="heading" weight="bold" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: 20 },
  image: { alignItems: 'center', marginBottom: 12 },
  actions: { marginTop: 12, gap: GAP },
});
