import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppLogo } from './AppLogo';
import { AppText } from './AppText';
import { SHORT_SCREEN_HEIGHT } from '../../constants/theme';

interface IntroductionProps {
  title: string;
  message: string;
  /** A short screen omits the logo regardless. */
  hasLogo?: boolean;
}

export function Introduction({ title, message, hasLogo }: IntroductionProps): ReactElement {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <View style={styles.container}>
      {hasLogo && !isShortScreen && <AppLogo />}
      <AppText role="heading" variant={isShortScreen ? 'heading' : 'tabTitle'} align="center">
        {title}
      </AppText>
      <AppText variant="secondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 320,
    gap: 8,
    paddingVertical: 6,
  },
});
