import type { ReactElement } from 'react';

import { NoStateNotice } from '../components/taxes/NoStateNotice';
import { StateTableCard } from '../components/taxes/StateTableCard';
import { AppText } from '../components/ui/AppText';
import { Card } from '../components/ui/Card';
import { DetailRow } from '../components/ui/DetailRow';
import { Emphasis } from '../components/ui/Emphasis';
import { InfoRow } from '../components/ui/InfoRow';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionLabel } from '../components/ui/SectionLabel';
import { TAX_TABLE_CREDIT } from '../constants/labels';
import { getYear } from '../engine/dates';
import { getTaxTable } from '../engine/tax/taxTables';
import { useAppSelector } from '../hooks/useAppStore';
import { formatFractionAsPercent, formatWholeDollars } from '../lib/numberFormat';
import { describeSubstitutedYear } from '../lib/taxTableFormat';
import type { ScreenProps } from '../navigation/types';
import { selectCurrentTaxTerms, selectToday } from '../store/selectors/records';

export function TaxTablesScreen({ navigation }: ScreenProps<'TaxTables'>): ReactElement {
  const today = useAppSelector(selectToday);
  const { stateCode, filingStatus } = useAppSelector(selectCurrentTaxTerms);
  const { year, federal, fica, states } = getTaxTable(getYear(today));
  const substitutionText = describeSubstitutedYear(getYear(today), year);
  return (
    <Screen header={<ScreenHeader title="Tax tables" />}>
      <Card>
        <InfoRow
          icon="table-large"
          title={`Tax year ${year}`}
          description="Each paycheck uses the tables for its payday’s year. New years arrive with app updates."
        />
        {substitutionText && <Notice tone="warning">{substitutionText}</Notice>}
      </Card>
      <SectionLabel>Federal</SectionLabel>
      <Card>
        <AppText weight="bold">{federal.source}</AppText>
        <DetailRow label="Your standard deduction">
          <Emphasis>
            {formatWholeDollars(federal.schedules[filingStatus].standardDeduction)}
          </Emphasis>
        </DetailRow>
        <DetailRow label="Social Security">
          <Emphasis>{formatFractionAsPercent(fica.ssRate)}</Emphasis> up to{' '}
          {formatWholeDollars(fica.ssWageBase)}
        </DetailRow>
        <DetailRow label="Medicare">
          <Emphasis>{formatFractionAsPercent(fica.medicareRate)}</Emphasis>
        </DetailRow>
      </Card>
      <SectionLabel>Your state</SectionLabel>
      {stateCode ? (
        <StateTableCard stateTable={states[stateCode]} year={year} today={today} />
      ) : (
        <NoStateNotice onPress={() => navigation.navigate('TaxProfile')} />
      )}
      <SectionLabel>Credits</SectionLabel>
      <Card>
        <AppText variant="secondary" selectable>
          {TAX_TABLE_CREDIT}
        </AppText>
      </Card>
    </Screen>
  );
}
