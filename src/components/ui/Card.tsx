import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Divider } from './Divider';
import { CARD_PADDING, RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card of full-width rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.clipped]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardSliceProps {
  children: ReactNode;
  index: number;
  rowCount: number;
}

/** One row of a virtualized list, drawn so that adjacent rows form a `ListCard`. */
export function ListCardSlice({ children, index, rowCount }: ListCardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.slice,
        index === 0 && styles.firstSlice,
        index === rowCount - 1 && styles.lastSlice,
      ]}
    >
      {index > 0 && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: `0 2px 8px ${colors.cardShadow}`,
  },
  padded: { padding: CARD_PADDING, gap: 12 },
  clipped: { overflow: 'hidden' },
  slice: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
