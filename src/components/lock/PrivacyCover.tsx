import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { APP_NAME } from '../../constants/labels';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppLogo } from '../ui/AppLogo';

/** Covers the app while it is not active, so that the app switcher's snapshot shows no figures. */
export function PrivacyCover(): ReactElement | null {
  const styles = useStyles();
  const [isActive, setIsActive] = useState(true);
  useAppStateListener((appState) => setIsActive(appState === 'active'));
  if (isActive) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${APP_NAME} is hidden`}
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <AppLogo size={96} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
