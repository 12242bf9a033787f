import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { layoutStyles } from './layoutStyles';
import { ProportionBar } from './ProportionBar';
import { DEDUCTION_COLORS } from '../../constants/dataColors';
import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

export function PaycheckIllustration({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <View style={styles.backCard} />
      <Card style={styles.frontCard}>
        <View style={layoutStyles.row}>
          <IconCircle icon={icon} size={40} />
          <View style={[layoutStyles.fill, styles.lines]}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
        <ProportionBar
          segments={[
            { value: 7, color: colors.primary },
            { value: 2, color: DEDUCTION_COLORS.federal },
            { value: 1, color: DEDUCTION_COLORS.socialSecurity },
          ]}
        />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backCard: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryContainer,
    transform: [{ rotate: '5deg' }],
  },
  frontCard: { width: 200, transform: [{ rotate: '-3deg' }] },
  lines: { gap: 7 },
  line: { height: 8, borderRadius: 4, backgroundColor: colors.border },
  shortLine: { width: '50%' },
}));
