import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export interface FieldText {
  label: string;
  /** Replaced by `error` while that is set. */
  hint?: string;
  error?: string;
}

interface FieldProps extends Partial<FieldText> {
  children: ReactNode;
  ref?: Ref<View>;
}

/** Places a label above a control and a hint or an error below it. */
export function Field({ label, hint, error, children, ref }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {label && (
        <AppText variant="label" style={styles.text}>
          {label}
        </AppText>
      )}
      {children}
      {error && (
        <AppText role="alert" variant="caption" weight="medium" color="error" style={styles.text}>
          {error}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="caption" style={styles.text}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 5 },
  text: { marginLeft: 2 },
});
