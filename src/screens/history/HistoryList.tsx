import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { HistoryRow } from '../../components/history/HistoryRow';
import { TakeHomeChart } from '../../components/history/TakeHomeChart';
import { ListCardSlice } from '../../components/ui/Card';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { TextButton } from '../../components/ui/TextButton';
import { GAP } from '../../constants/theme';
import type { PeriodReference } from '../../engine/reports/periodEstimates';
import { useAppSelector } from '../../hooks/useAppStore';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useOpenPeriod } from '../../hooks/useOpenPeriod';
import { useScrollEdge } from '../../hooks/useScrollEdge';
import { formatDate } from '../../lib/dateFormat';
import { groupByPaydayMonth, HISTORY_PAGE_ROW_COUNT } from '../../lib/historyRows';
import { hasAmbiguousInitial } from '../../lib/jobInitials';
import { formatCount } from '../../lib/numberFormat';
import { selectJobs, selectPayStubs, selectToday } from '../../store/selectors/records';
import { selectChartPage } from '../../store/selectors/reports';

/** Later future periods start collapsed, or they would push the current period off screen. */
const INITIAL_FUTURE_PERIOD_COUNT = 3;

interface HistoryListProps {
  jobId: string | null;
  /** Newest first. */
  periods: readonly PeriodReference[];
}

export function HistoryList({ jobId, periods }: HistoryListProps): ReactElement {
  const openPeriod = useOpenPeriod();
  const contentStyle = useListContentStyle('tab');
  const scrollEdgeProps = useScrollEdge();
  const [chartPageIndex, setChartPageIndex] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const today = useAppSelector(selectToday);
  const jobs = useAppSelector(selectJobs);
  const payStubs = useAppSelector(selectPayStubs);
  const chartPage = useAppSelector((state) => selectChartPage(state, jobId, chartPageIndex));

  const { sections, collapsedCount } = useMemo(() => {
    const futurePeriods = periods.filter(({ dates }) => dates.start > today);
    const collapsedPeriods = new Set(
      isExpanded ? [] : futurePeriods.slice(0, -INITIAL_FUTURE_PERIOD_COUNT)
    );
    const visiblePeriods = periods.filter((period) => !collapsedPeriods.has(period));
    return { sections: groupByPaydayMonth(visiblePeriods), collapsedCount: collapsedPeriods.size };
  }, [periods, today, isExpanded]);

  return (
    <SectionList
      {...scrollEdgeProps}
      sections={sections}
      keyExtractor={({ calculator, dates }) => `${calculator.job.id}/${dates.start}`}
      contentContainerStyle={contentStyle}
      stickySectionHeadersEnabled={false}
      initialNumToRender={HISTORY_PAGE_ROW_COUNT}
      windowSize={7}
      ListHeaderComponent={
        <>
          <TakeHomeChart
            {...chartPage}
            today={today}
            onStep={(direction) => setChartPageIndex(chartPageIndex - direction)}
          />
          {collapsedCount > 0 && (
            <TextButton
              label={`Show ${formatCount(collapsedCount, 'later period')}`}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel>{`${formatDate(section.data[0].dates.payday, 'shortMonthYear')} paydays · estimate`}</SectionLabel>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ListCardSlice index={index} rowCount={section.data.length}>
          <HistoryRow
            reference={item}
            payStubs={payStubs}
            today={today}
            showsJobName={jobId === null && hasAmbiguousInitial(item.calculator.job, jobs)}
            onOpenPeriod={openPeriod}
          />
        </ListCardSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: GAP },
});
