import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getJobColorPair } from '../../constants/dataColors';
import type { MonthlyNet } from '../../engine/reports/monthTotals';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { formatDate } from '../../lib/dateFormat';
import { formatMoney } from '../../lib/numberFormat';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 4;

/** With thinner segments on average, gaps would take up most of the bar. */
const MIN_SEPARATED_SEGMENT_HEIGHT = 20;

interface ChartBarProps {
  monthlyNet: MonthlyNet;
  /** The total that is drawn at full height; greater than 0. */
  maxTotal: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ChartBar({
  monthlyNet: { month, total, jobs },
  maxTotal,
  isSelected,
  onPress,
}: ChartBarProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const height = Math.max(MIN_BAR_HEIGHT, (total.toNumber() / maxTotal) * MAX_BAR_HEIGHT);
  const gap = height / jobs.length >= MIN_SEPARATED_SEGMENT_HEIGHT ? 2 : 0;
  const jobTexts =
    jobs.length > 1 ? jobs.map(({ job, net }) => `${job.name} ${formatMoney(net)}`) : [];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDate(month.start, 'monthYear'), formatMoney(total), ...jobTexts].join(
        ', '
      )}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { height, gap },
            jobs.length === 0 ? styles.emptyBar : !isSelected && styles.dimmedBar,
          ]}
        >
          {jobs.map(({ job, net }) => (
            <View
              key={job.id}
              style={{
                flexGrow: net.toNumber() * 100,
                backgroundColor: getJobColorPair(job.color, scheme).solid,
              }}
            />
          ))}
        </View>
      </View>
      <AppText
        variant={isSelected ? 'label' : 'caption'}
        color={isSelected ? 'text' : undefined}
        align="center"
        isScaleLimited
      >
        {formatDate(month.start, 'shortMonth')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, gap: 5 },
  track: { height: MAX_BAR_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '70%',
    flexDirection: 'column-reverse',

    overflow: 'hidden',
    borderRadius: 3,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
  },
  dimmedBar: { opacity: 0.42 },
  emptyBar: { backgroundColor: colors.border },
}));
