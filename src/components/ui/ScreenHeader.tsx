import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { MIN_TOUCH_SIZE } from '../../constants/theme';

interface ScreenHeaderProps {
  title: string;
  /** Shows a close button instead of a back arrow. */
  isEditor?: boolean;
  /** An `IconButton`. */
  action?: ReactNode;
}

export function ScreenHeader({ title, isEditor, action }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isEditor ? 'close' : 'arrow-left'}
        label={isEditor ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="title"
        align="center"
        numberOfLines={2}
        style={layoutStyles.fill}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 6 },
  action: { width: MIN_TOUCH_SIZE },
});
