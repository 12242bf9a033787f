import { StyleSheet } from 'react-native';

import { CARD_PADDING, GAP } from '../../constants/theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { flexGrow: 1, justifyContent: 'center', gap: GAP },
  column: { gap: GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  /** Two items at opposite ends; the second moves to its own line when large text needs the room. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  /** Stays at the end of a `splitRow` when it wraps. */
  trailing: { flexShrink: 1, marginLeft: 'auto' },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 50,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
});
