import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, GAP, MIN_TOUCH_SIZE } from '../../constants/theme';
import type { PayPeriod } from '../../engine/payPeriod';
import type { PeriodEstimate } from '../../engine/reports/periodEstimates';
import { useJobColors } from '../../hooks/useTheme';
import { formatPeriodWithPayday } from '../../lib/dateFormat';
import { formatHours, formatMoney } from '../../lib/numberFormat';
import { JobSummary } from '../jobs/JobSummary';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Emphasis } from '../ui/Emphasis';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { ProportionBar } from '../ui/ProportionBar';
import { Touchable } from '../ui/Touchable';

interface JobCardProps {
  /** The current period. */
  estimate: PeriodEstimate;
  /** The job's periods that have ended and are not paid yet. */
  unpaidEstimates: readonly PeriodEstimate[];
  onOpenPeriod: (period: PayPeriod) => void;
}

export function JobCard({ estimate, unpaidEstimates, onOpenPeriod }: JobCardProps): ReactElement {
  const { job, dates, worked, withPlanned, workedMinutes, plannedMinutes } = estimate;
  const { solid } = useJobColors(job);
  const hourTotals = [
    { label: 'worked', minutes: workedMinutes },
    { label: 'planned', minutes: plannedMinutes },
    { label: 'overtime', minutes: worked.earnings.overtimeMinutes },
  ];
  return (
    <ListCard>
      <Touchable onPress={() => onOpenPeriod(estimate.primary)} style={styles.currentPeriod}>
        <View style={layoutStyles.row}>
          <JobSummary
            job={job}
            title={job.name}
            subtitle={formatPeriodWithPayday(dates)}
            amount={formatMoney(worked.net)}
            caption="est. take-home"
          />
        </View>
        <ProportionBar
          segments={[
            { value: workedMinutes, color: solid },
            { value: plannedMinutes, color: solid, opacity: 0.26 },
          ]}
        />
        <View style={layoutStyles.splitRow}>
          {hourTotals.map(({ label, minutes }) => (
            <AppText key={label} variant="caption">
              <Emphasis>{formatHours(minutes)}</Emphasis> {label}
            </AppText>
          ))}
        </View>
        <Divider />
        <View style={styles.amounts}>
          <DetailRow label="Gross so far">
            <Emphasis>{formatMoney(worked.gross)}</Emphasis>
          </DetailRow>
          {plannedMinutes > 0 && (
            <DetailRow label="With planned">
              <Emphasis>{formatMoney(withPlanned.net)}</Emphasis> net ·{' '}
              {formatMoney(withPlanned.gross)} gross
            </DetailRow>
          )}
        </View>
      </Touchable>
      {unpaidEstimates.map((unpaid) => (
        <Touchable
          key={unpaid.dates.start}
          aria-label={`Not paid yet, ${formatPeriodWithPayday(unpaid.dates)}, ${formatMoney(unpaid.primary.net)}`}
          onPress={() => onOpenPeriod(unpaid.primary)}
          style={[layoutStyles.listRow, styles.unpaidPeriod]}
        >
          <View style={layoutStyles.fill}>
            <DetailRow label={formatPeriodWithPayday(unpaid.dates)}>
              <Emphasis color="primary">{formatMoney(unpaid.primary.net)}</Emphasis>
              {unpaid.primary.includesPlanned && ' planned'}
            </DetailRow>
          </View>
          <Icon name="chevron-right" size={18} color="primary" />
        </Touchable>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  currentPeriod: { gap: GAP, padding: CARD_PADDING },
  amounts: { gap: 4 },
  unpaidPeriod: { gap: 2, minHeight: MIN_TOUCH_SIZE, paddingRight: 8 },
});
