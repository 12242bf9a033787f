import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PayStubComparison } from './PayStubComparison';
import { CARD_PADDING } from '../../constants/theme';
import type { PayPeriod } from '../../engine/payPeriod';
import type { PayStub } from '../../engine/records';
import type { PayStubCheck } from '../../engine/reports/payStubCheck';
import { formatDate } from '../../lib/dateFormat';
import {
  describePayStubCause,
  suggestsUnderpayment,
  summarizePayStubCheck,
} from '../../lib/payStubCheckFormat';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { InfoRow } from '../ui/InfoRow';
import { layoutStyles } from '../ui/layoutStyles';
import { MenuRow } from '../ui/MenuRow';

interface PayStubCheckCardProps {
  period: PayPeriod;
  check: PayStubCheck;
  stubs: readonly PayStub[];
  onEditStub: (stub: PayStub) => void;
  onDeleteStub: (stub: PayStub) => void;
  onEditJob: () => void;
  onEditTaxProfile: () => void;
  onSaveTimesheet: () => void;
}

export function PayStubCheckCard({
  period,
  check,
  stubs,
  onEditStub,
  onDeleteStub,
  onEditJob,
  onEditTaxProfile,
  onSaveTimesheet,
}: PayStubCheckCardProps): ReactElement {
  const { cause } = check.finding;
  const { title, tone } = summarizePayStubCheck(check);
  const linksToSettings = cause === 'deductions' || check.hasDifferentDeductions;
  return (
    <ListCard>
      <View style={styles.result}>
        <InfoRow
          icon={cause === 'match' ? 'check' : 'scale-unbalanced'}
          tone={tone}
          title={title}
          description={describePayStubCause(check)}
        />
        <PayStubComparison period={period} check={check} />
      </View>
      {suggestsUnderpayment(check) && (
        <MenuRow
          icon="file-delimited-outline"
          label="Timesheet for payroll"
          onPress={onSaveTimesheet}
        />
      )}
      {cause === 'rate' && (
        <MenuRow icon="briefcase-outline" label="This job’s rate" onPress={onEditJob} />
      )}
      {linksToSettings && (
        <MenuRow icon="piggy-bank-outline" label="Deductions and W-4" onPress={onEditJob} />
      )}
      {linksToSettings && (
        <MenuRow icon="bank-outline" label="Tax profile" onPress={onEditTaxProfile} />
      )}
      {stubs.map((stub) => {
        const stubName = `${formatDate(stub.payday, 'monthDay')} pay stub`;
        return (
          <View key={stub.id} style={[layoutStyles.listRow, styles.stub]}>
            <AppText variant="secondary" style={layoutStyles.fill}>
              {stubName}
            </AppText>
            <IconButton
              icon="pencil-outline"
              size={20}
              color="primary"
              label={`Edit ${stubName}`}
              onPress={() => onEditStub(stub)}
            />
            <IconButton
              icon="trash-can-outline"
              size={20}
              color="textSecondary"
              label={`Remove ${stubName}`}
              onPress={() => onDeleteStub(stub)}
            />
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  result: { gap: CARD_PADDING, padding: CARD_PADDING },
  stub: { gap: 0, paddingRight: 2, paddingVertical: 0 },
});
