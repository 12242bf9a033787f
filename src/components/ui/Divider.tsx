import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_PADDING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

export function Divider({ isInset }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: CARD_PADDING },
}));
