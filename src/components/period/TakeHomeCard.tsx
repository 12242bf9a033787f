import type { Decimal } from 'decimal.js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEDUCTION_COLORS } from '../../constants/dataColors';
import type { DeductionLine } from '../../engine/deductions';
import type { Earnings } from '../../engine/earnings';
import { calculateRetainedPay } from '../../engine/reports/retainedPay';
import { useTheme } from '../../hooks/useTheme';
import { formatMoney } from '../../lib/numberFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProportionBar } from '../ui/ProportionBar';

interface TakeHomeCardProps {
  label: string;
  net: Decimal.Value;
  earnings: Pick<Earnings, 'gross' | 'cashTips' | 'paidMinutes'>;
  deductions: readonly Pick<DeductionLine, 'type' | 'amount'>[];
}

export function TakeHomeCard({
  label,
  net,
  earnings,
  deductions,
}: TakeHomeCardProps): ReactElement {
  const { colors } = useTheme();
  const retainedPay = calculateRetainedPay(net, earnings);
  const lead = earnings.cashTips.isZero()
    ? 'You keep'
    : `With ${formatMoney(earnings.cashTips)} in cash tips, you keep`;
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="amount">{formatMoney(net)}</AppText>
      </View>
      <ProportionBar
        segments={[
          { value: Number(net), color: colors.primary },
          { value: earnings.cashTips.toNumber(), color: colors.primary, opacity: 0.4 },
          ...deductions.map(({ type, amount }) => ({
            value: amount.toNumber(),
            color: DEDUCTION_COLORS[type],
          })),
        ]}
      />
      <AppText variant="caption">
        {retainedPay
          ? `${lead} ${retainedPay.percentOfGross}% · ${formatMoney(retainedPay.perHour)} an hour after deductions`
          : 'No hours counted yet'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
