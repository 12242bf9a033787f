import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { TextButton, type Action } from './TextButton';
import { GAP, PAGE_MARGIN, RADII } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMountAnimation } from '../../hooks/useMountAnimation';
import { createThemedStyles } from '../../hooks/useTheme';

const TOAST_ICONS = {
  success: 'check-circle',
  info: 'information',
  error: 'alert-circle',
} as const;

const ENTER_DURATION_MS = 160;
const TIMEOUTS_MS = { plain: 4_000, withActions: 8_000, screenReader: 30_000 };

/** Clears the tab bar with its raised button. */
const BOTTOM_OFFSET = 96;

/** At the default text size. With less room, the actions move below the message. */
const MIN_MESSAGE_WIDTH = 120;

export interface ToastOptions {
  message: string;
  type?: keyof typeof TOAST_ICONS;
  actions?: readonly Action[];
}

interface ToastProps extends ToastOptions {
  /** Must be referentially stable; a new function restarts the timeout. */
  onDismiss: () => void;
}

export function Toast({
  message,
  type = 'success',
  actions = [],
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isError = type === 'error';
  // After a failure the form is still open, and the bottom position would cover it.
  const position = isError
    ? { top: insets.top + 4 }
    : { bottom: Math.max(insets.bottom, GAP) + BOTTOM_OFFSET };
  const contentColor = isError ? 'onPrimary' : 'onInverseSurface';
  const opacity = useMountAnimation(ENTER_DURATION_MS);
  const hasActions = actions.length > 0;
  useAnnouncement(message);

  useEffect(() => {
    const timerPromise = AccessibilityInfo.isScreenReaderEnabled().then((isScreenReaderEnabled) => {
      const actionTimeoutMs = isScreenReaderEnabled
        ? TIMEOUTS_MS.screenReader
        : TIMEOUTS_MS.withActions;
      return setTimeout(onDismiss, hasActions ? actionTimeoutMs : TIMEOUTS_MS.plain);
    });
    return () => void timerPromise.then(clearTimeout);
  }, [hasActions, onDismiss]);

  function runAction(action: Action): void {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        isError && styles.error,
        !hasActions && styles.nonInteractive,
        position,
        { opacity },
      ]}
    >
      <View
        style={[layoutStyles.row, styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        <Icon name={TOAST_ICONS[type]} size={20} color={contentColor} />
        <AppText
          variant="secondary"
          weight="semibold"
          color={contentColor}
          style={layoutStyles.fill}
        >
          {message}
        </AppText>
      </View>
      {actions.map((action) => (
        <TextButton
          key={action.label}
          label={action.label}
          color={isError ? contentColor : 'inversePrimary'}
          onPress={() => runAction(action)}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 14,
    paddingHorizontal: 14,
    paddingVertical: 3,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 18px ${colors.floatingShadow}`,
  },
  error: { backgroundColor: colors.error },
  nonInteractive: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
}));
