import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { PaycheckIllustration } from '../components/ui/PaycheckIllustration';
import { TabScreen } from '../components/ui/TabScreen';
import { TextButton } from '../components/ui/TextButton';
import { GAP, PAGE_MARGIN } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useAppStore';
import { useJobFilter } from '../hooks/useJobFilter';
import { useShiftNavigation } from '../hooks/useShiftNavigation';
import { HistoryList } from './history/HistoryList';
import { selectHistoryPeriods } from '../store/selectors/reports';

export function HistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { jobId, filterChips } = useJobFilter();
  const periods = useAppSelector((state) => selectHistoryPeriods(state, jobId));
  const { openNewShift } = useShiftNavigation();

  if (periods.length === 0) {
    return (
      <TabScreen title="History">
        {filterChips}
        <EmptyState
          image={<PaycheckIllustration icon="receipt-text-outline" />}
          title="No pay periods yet — log a shift."
          message="Each paycheck will be listed here with its hours and take-home."
        >
          <Button label="Log a shift" onPress={() => openNewShift({ jobId: jobId ?? undefined })} />
        </EmptyState>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="History"
      isScrollable={false}
      action={
        <TextButton
          label="Year summary"
          onPress={() => navigation.navigate('YearSummary', { jobId })}
        />
      }
    >
      {filterChips && <View style={styles.filter}>{filterChips}</View>}
      <HistoryList key={jobId} jobId={jobId} periods={periods} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: PAGE_MARGIN, paddingBottom: GAP },
});
