import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';

export function PaydayMarker(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <Icon name="currency-usd" size={11} color="onPrimary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: 14,
    height: 14,
    borderRadius: 7,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.success,
  },
}));
