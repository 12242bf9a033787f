import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { GAP, PAGE_MARGIN } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { createThemedStyles } from '../../hooks/useTheme';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen outside the tabs. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? GAP : Math.max(insets.bottom, PAGE_MARGIN);
  return (
    // Android needs padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <FormScrollView contentStyle={[styles.content, !footer && { paddingBottom }]}>
          {children}
        </FormScrollView>
      ) : (
        children
      )}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: GAP, paddingHorizontal: PAGE_MARGIN, paddingTop: 2, paddingBottom: PAGE_MARGIN },
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: GAP,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
