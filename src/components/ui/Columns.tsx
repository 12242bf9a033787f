import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GAP } from '../../constants/theme';

interface ColumnsProps {
  children: ReactNode;
  /** At the default text size. Columns that do not fit are stacked. */
  minColumnWidth?: number;
  /** Each column's share of the spare width; equal by default. */
  weights?: readonly number[];
}

export function Columns({ children, minColumnWidth = 110, weights }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minColumnWidth * fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) =>
        child ? (
          <View style={[styles.column, { flexBasis, flexGrow: weights?.[index] ?? 1 }]}>
            {child}
          </View>
        ) : null
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  column: { flexShrink: 1 },
});
