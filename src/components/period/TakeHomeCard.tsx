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
import { Emphasis } from '../ui/Emphasis';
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
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="amount">{formatMoney(net)}</AppText>
        {!earnings.cashTips.isZero() && (
          <AppText color="textSecondary">
            plus <Emphasis>{formatMoney(earnings.cashTips)}</Emphasis> in cash tips
          </AppText>
        )}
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
          ? `You keep ${retainedPay.percentOfGross}% · ${formatMoney(retainedPay.perHour)} an hour after deductions`
          : 'No hours counted yet'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
