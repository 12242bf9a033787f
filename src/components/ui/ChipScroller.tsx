import { Children, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '../../constants/theme';

/** The part of the preceding chip that stays visible, as a hint that the row scrolls. */
const PRECEDING_CHIP_WIDTH = 110;

interface ChipScrollerProps {
  children: ReactNode;
  /** Makes the row a radio group. */
  groupLabel?: string;
  /** The index in `children` of the chip to keep in view. */
  selectedIndex?: number;
}

/** A horizontal row that scrolls under the page margins. */
export function ChipScroller({
  children,
  groupLabel,
  selectedIndex = 0,
}: ChipScrollerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByIndex, setOffsetsByIndex] = useState<Partial<Record<number, number>>>({});
  const selectedOffset = offsetsByIndex[selectedIndex] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - PRECEDING_CHIP_WIDTH),
      animated: false,
    });
  }, [selectedOffset]);

  function recordOffset(index: number, offset: number): void {
    setOffsetsByIndex((offsets) => ({ ...offsets, [index]: offset }));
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
        {Children.map(
          children,
          (child, index) =>
            child && (
              <View onLayout={({ nativeEvent }) => recordOffset(index, nativeEvent.layout.x)}>
                {child}
              </View>
            )
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: PAGE_MARGIN },
});
