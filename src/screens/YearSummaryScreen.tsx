import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { JobSummary } from '../components/jobs/JobSummary';
import { PayBreakdown } from '../components/period/PayBreakdown';
import { TakeHomeCard } from '../components/period/TakeHomeCard';
import { ListCard } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { layoutStyles } from '../components/ui/layoutStyles';
import { PaycheckIllustration } from '../components/ui/PaycheckIllustration';
import { RangeStepper } from '../components/ui/RangeStepper';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionLabel } from '../components/ui/SectionLabel';
import { StatCard } from '../components/ui/StatCard';
import { FederalDeductionsCard } from '../components/year/FederalDeductionsCard';
import { getYear } from '../engine/dates';
import { getFederalDeductionLimits } from '../engine/tax/federalDeductions';
import { useAppSelector } from '../hooks/useAppStore';
import { useJobFilter } from '../hooks/useJobFilter';
import { formatHours, formatHoursAndGross, formatMoney } from '../lib/numberFormat';
import { listYearSummaryRows } from '../lib/yearSummaryRows';
import type { ScreenProps } from '../navigation/types';
import { selectTaxProfile, selectToday } from '../store/selectors/records';
import { selectWorkedPaydayRange, selectYearSummary } from '../store/selectors/reports';

export function YearSummaryScreen({ route }: ScreenProps<'YearSummary'>): ReactElement {
  const today = useAppSelector(selectToday);
  const [year, setYear] = useState(getYear(today));
  const { jobId, filterChips } = useJobFilter(route.params.jobId);
  const paydayRange = useAppSelector((state) => selectWorkedPaydayRange(state, null));
  const { total, jobSummaries } = useAppSelector((state) => selectYearSummary(state, jobId, year));
  const deductionLimits = getFederalDeductionLimits(useAppSelector(selectTaxProfile), year);

  return (
    <Screen header={<ScreenHeader title="Year summary" />}>
      <RangeStepper
        unit="year"
        title={String(year)}
        subtitle="Worked shifts, by payday"
        hasPrevious={year > getYear(paydayRange.start)}
        hasNext={year < getYear(paydayRange.end)}
        onStep={(direction) => setYear(year + direction)}
      />
      {filterChips}
      {total.paycheckCount === 0 ? (
        <EmptyState
          image={<PaycheckIllustration icon="chart-bar" />}
          title={`No paychecks in ${year}`}
          message="Totals appear once a worked shift has its payday in this year."
        />
      ) : (
        <>
          <TakeHomeCard
            label={`Estimated take-home in ${year}`}
            net={total.net}
            earnings={total}
            deductions={total.deductions}
          />
          <StatCard
            stats={[
              { label: 'Hours', value: formatHours(total.paidMinutes) },
              { label: 'Overtime', value: formatHours(total.overtimeMinutes) },
              { label: 'Paychecks', value: String(total.paycheckCount) },
            ]}
          />
          <PayBreakdown rows={listYearSummaryRows(total)} />
          {jobSummaries.length > 1 && (
            <>
              <SectionLabel>By job · estimate</SectionLabel>
              <ListCard>
                {jobSummaries.map(({ job, summary }) => (
                  <View key={job.id} accessible style={layoutStyles.listRow}>
                    <JobSummary
                      job={job}
                      title={job.name}
                      subtitle={formatHoursAndGross(summary)}
                      amount={formatMoney(summary.net)}
                      caption="take-home"
                    />
                  </View>
                ))}
              </ListCard>
            </>
          )}
          {deductionLimits && (
            <>
              <SectionLabel>For your tax return · estimate</SectionLabel>
              <FederalDeductionsCard summary={total} limits={deductionLimits} />
            </>
          )}
        </>
      )}
    </Screen>
  );
}
