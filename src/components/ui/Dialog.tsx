import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { GAP, RADII, type Tone } from '../../constants/theme';

export interface DialogContent {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

interface DialogProps extends DialogContent {
  buttons: ReactNode;
  onDismiss: () => void;
  children?: ReactNode;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  buttons,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const marginBottom = useSafeAreaInsets().bottom + GAP;
  return (
    <Overlay
      label={title}
      position="center"
      panelStyle={[styles.panel, { marginBottom }]}
      onDismiss={onDismiss}
    >
      <FormScrollView contentStyle={styles.content}>
        <View style={styles.heading}>
          <IconCircle icon={icon} tone={tone} />
          <OverlayTitle title={title} align="center" />
          <AppText variant="compact" color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
        {children}
      </FormScrollView>
      <View style={styles.buttons}>{buttons}</View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', width: '90%', maxWidth: 344, borderRadius: RADII.overlay },
  content: { gap: 14, paddingHorizontal: 20, paddingTop: 22, paddingBottom: 4 },
  heading: { alignItems: 'center', gap: 8 },

  buttons: { padding: 20, paddingTop: 14 },
});
