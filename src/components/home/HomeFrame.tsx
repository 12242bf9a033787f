import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_PADDING, GAP, PAGE_MARGIN, RADII } from '../../constants/theme';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { createThemedStyles } from '../../hooks/useTheme';

interface HomeFrameProps {
  header: ReactNode;
  children: ReactNode;
}

/** A tinted header with two circles, which the content overlaps with rounded corners. */
export function HomeFrame({ header, children }: HomeFrameProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const contentStyle = useListContentStyle('tab');
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={[styles.circle, styles.largeCircle, { top: top - 80 }]} />
      <View style={[styles.circle, styles.smallCircle, { top: top + 30 }]} />
      <View style={styles.overscrollBackground} />
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <View style={styles.header}>{header}</View>
        <View style={[contentStyle, styles.content]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.headerBackground },
  circle: { position: 'absolute', borderRadius: 999, backgroundColor: colors.headerDecoration },
  largeCircle: { right: -72, width: 220, height: 220 },
  smallCircle: { right: -40, width: 150, height: 150 },
  overscrollBackground: {
    position: 'absolute',
    top: '75%',
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  scrollContent: { flexGrow: 1 },
  header: {
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: CARD_PADDING,
    paddingBottom: CARD_PADDING,
  },
  content: {
    gap: GAP,
    paddingTop: CARD_PADDING,
    borderTopLeftRadius: RADII.page,
    borderTopRightRadius: RADII.page,
    backgroundColor: colors.background,
  },
}));
