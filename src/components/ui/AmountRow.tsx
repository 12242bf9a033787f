import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Dot } from './Dot';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** At the default text size. With less room, the amount moves below the label. */
const MIN_LABEL_WIDTH = 90;

interface AmountRowProps {
  label: string;
  detail?: string;
  amount: string;
  dotColor?: string;
  emphasis?: 'subtotal' | 'total';
  /** Opens the explanation of the amount. */
  onPress?: () => void;
}

/** One line of a pay stub. */
export function AmountRow({
  label,
  detail,
  amount,
  dotColor,
  emphasis,
  onPress,
}: AmountRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const variant = emphasis === 'total' ? 'title' : 'body';
  const rowProps = {
    'aria-label': [label, detail, amount].filter(Boolean).join(', '),
    style: [
      layoutStyles.listRow,
      styles.wrappingRow,
      emphasis === 'total' ? styles.totalRow : styles.row,
    ],
  };
  const content = (
    <>
      {dotColor && <Dot color={dotColor} />}
      <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <AppText
          variant={variant}
          weight={emphasis ? 'bold' : 'medium'}
          style={layoutStyles.shrink}
        >
          {label}
        </AppText>
        {onPress && <Icon name="information-outline" size={15} />}
        {detail && (
          <AppText variant="caption" style={layoutStyles.shrink}>
            {detail}
          </AppText>
        )}
      </View>
      <AppText variant={variant} weight={emphasis ? 'bold' : 'semibold'} isTabular>
        {amount}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint="Shows how this amount is worked out"
      onPress={onPress}
      {...rowProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 8 },
  totalRow: { backgroundColor: colors.primaryContainer },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end', rowGap: 0 },
  labels: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
}));
