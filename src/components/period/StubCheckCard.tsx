import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING } from '../../constants/theme';
import type { PayStub } from '../../engine/records';
import type { StubCheck } from '../../engine/reports/payStubCheck';
import { formatDate } from '../../lib/dateFormat';
import { formatHours, formatMoney } from '../../lib/numberFormat';
import { describeStubCause, formatDifference, summarizeStubCheck } from '../../lib/stubCheckFormat';
import { joinDetails } from '../../lib/text';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { InfoRow } from '../ui/InfoRow';
import { layoutStyles } from '../ui/layoutStyles';
import { MenuRow } from '../ui/MenuRow';

interface StubCheckCardProps {
  check: StubCheck;
  stubs: readonly PayStub[];
  onEditStub: (stub: PayStub) => void;
  onRemoveStub: (stub: PayStub) => void;
  onEditJob: () => void;
  onEditTaxProfile: () => void;
  onSaveTimesheet: () => void;
}

export function StubCheckCard({
  check,
  stubs,
  onEditStub,
  onRemoveStub,
  onEditJob,
  onEditTaxProfile,
  onSaveTimesheet,
}: StubCheckCardProps): ReactElement {
  const { cause } = check.finding;
  const suggestsTimesheet =
    cause === 'overtimeAtRegularRate' || (cause === 'hours' && check.netDifference.isNegative());
  return (
    <ListCard>
      <View style={styles.result}>
        <InfoRow
          icon={cause === 'match' ? 'check' : 'scale-unbalanced'}
          tone={summarizeStubCheck(check).tone}
          title={
            cause === 'match'
              ? 'Your pay stub matches'
              : `Paid ${formatDifference(check.netDifference)} than estimated`
          }
          description={describeStubCause(check)}
        />
      </View>
      {suggestsTimesheet && (
        <MenuRow
          icon="file-delimited-outline"
          label="Timesheet for payroll"
          onPress={onSaveTimesheet}
        />
      )}
      {cause === 'rate' && (
        <MenuRow icon="briefcase-outline" label="Check this job’s rate" onPress={onEditJob} />
      )}
      {cause === 'deductions' && (
        <MenuRow icon="piggy-bank-outline" label="Deductions and W-4" onPress={onEditJob} />
      )}
      {cause === 'deductions' && (
        <MenuRow icon="bank-outline" label="Tax profile" onPress={onEditTaxProfile} />
      )}
      {stubs.map((stub) => {
        const title = `Stub of ${formatDate(stub.payday, 'monthDay')}`;
        return (
          <View key={stub.id} style={[layoutStyles.listRow, styles.stub]}>
            <View accessible style={layoutStyles.fill}>
              <AppText weight="semibold">{title}</AppText>
              <AppText variant="caption">
                {joinDetails(
                  `${formatMoney(stub.net)} net`,
                  stub.gross !== null && `${formatMoney(stub.gross)} gross`,
                  stub.paidMinutes !== null && formatHours(stub.paidMinutes)
                )}
              </AppText>
            </View>
            <IconButton
              icon="pencil-outline"
              size={20}
              color="primary"
              label={`Edit ${title}`}
              onPress={() => onEditStub(stub)}
            />
            <IconButton
              icon="trash-can-outline"
              size={20}
              color="textSecondary"
              label={`Remove ${title}`}
              onPress={() => onRemoveStub(stub)}
            />
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  result: { padding: CARD_PADDING },
  stub: { gap: 0, paddingRight: 4, paddingVertical: 6 },
});
