import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { PAGE_MARGIN } from '../../constants/theme';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useScrollEdge } from '../../hooks/useScrollEdge';
import { createThemedStyles } from '../../hooks/useTheme';

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  action,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useListContentStyle('tab');
  const scrollEdgeProps = useScrollEdge();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[layoutStyles.splitRow, styles.header]}>
        <AppText role="heading" variant="tabTitle">
          {title}
        </AppText>
        {action}
      </View>
      {isScrollable ? (
        <ScrollView
          {...scrollEdgeProps}
          contentContainerStyle={[contentStyle, layoutStyles.column]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { alignContent: 'center', minHeight: 56, paddingHorizontal: PAGE_MARGIN },
}));
