import { Children, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { PAGE_MARGIN } from '../../constants/theme';

/** The part of the preceding chip that stays visible, as a hint that the row scrolls. */
const PEEK_WIDTH = 48;

interface ChipScrollerProps {
  children: ReactNode;
  /** Makes the row a radio group. */
  groupLabel?: string;
  /** The chip to bring into view at first layout. */
  initialIndex?: number;
}

/** A horizontal row that scrolls under the page margins. */
export function ChipScroller({
  children,
  groupLabel,
  initialIndex,
}: ChipScrollerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function revealInitialChip({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - PEEK_WIDTH),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role={groupLabel ? 'radiogroup' : undefined} aria-label={groupLabel} style={styles.row}>
        {Children.map(children, (child, index) =>
          child ? (
            <View onLayout={index === initialIndex ? revealInitialChip : undefined}>{child}</View>
          ) : null
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: PAGE_MARGIN },
});
