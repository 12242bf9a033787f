import type { ReactElement, ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useMountAnimation } from '../../hooks/useMountAnimation';
import { createThemedStyles } from '../../hooks/useTheme';

const ENTER_DURATION_MS = 180;
const TOP_MARGIN = 12;

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  panelStyle: StyleProp<ViewStyle>;
  /** Called for a tap on the scrim, Android Back and the VoiceOver escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal panel in the app's own view tree. A native `Modal` would draw above the Lock screen. */
export function Overlay({
  label,
  position,
  panelStyle,
  onDismiss,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useMountAnimation(ENTER_DURATION_MS);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [24, 0] });
  useBackInterceptor(onDismiss);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { justifyContent: position, paddingTop: insets.top + TOP_MARGIN }]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity }]}>
        <Pressable tabIndex={-1} onPress={() => onDismiss()} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, panelStyle, { opacity, transform: [{ translateY }] }]}
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    boxShadow: `0 12px 32px ${colors.floatingShadow}`,
  },
}));
