import type { ReactElement } from 'react';

import { PayStubCheckCard } from '../../components/period/PayStubCheckCard';
import { ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/MenuRow';
import { Notice } from '../../components/ui/Notice';
import { checkPayStubs } from '../../engine/reports/payStubCheck';
import { findPeriodPayStubs } from '../../engine/reports/payStubMatching';
import type { PeriodEstimate } from '../../engine/reports/periodEstimates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePayStubActions } from '../../hooks/usePayStubActions';
import { formatHours } from '../../lib/numberFormat';
import { selectPayStubs, selectToday } from '../../store/selectors/records';

interface PayStubSectionProps {
  estimate: PeriodEstimate;
  onMarkWorked: () => void;
  onSaveTimesheet: () => void;
}

export function PayStubSection({
  estimate,
  onMarkWorked,
  onSaveTimesheet,
}: PayStubSectionProps): ReactElement | null {
  const { job, dates, worked, workedMinutes, plannedMinutes } = estimate;
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const stubs = findPeriodPayStubs(worked, useAppSelector(selectPayStubs));
  const { addPayStub, editPayStub, confirmPayStubDeletion } = usePayStubActions();
  const check = checkPayStubs(worked, stubs);
  const canAddStub = dates.payday <= today && workedMinutes + plannedMinutes > 0;
  if (!check && !canAddStub) return null;

  return (
    <>
      {plannedMinutes > 0 && (
        <Notice
          icon="calendar-check-outline"
          tone="warning"
          action={{ label: 'Mark as worked', onPress: onMarkWorked }}
        >
          The pay stub check leaves out {formatHours(plannedMinutes)} still marked as planned.
        </Notice>
      )}
      {check ? (
        <PayStubCheckCard
          period={worked}
          check={check}
          stubs={stubs}
          onEditStub={editPayStub}
          onDeleteStub={confirmPayStubDeletion}
          onEditJob={() =>
            navigation.navigate('JobEditor', { jobId: job.id, correctionDate: dates.start })
          }
          onEditTaxProfile={() =>
            navigation.navigate('TaxProfile', { correctionDate: dates.payday })
          }
          onSaveTimesheet={onSaveTimesheet}
        />
      ) : (
        <ListCard>
          <MenuRow
            icon="text-box-check-outline"
            label="Check your pay stub"
            onPress={() => addPayStub(worked)}
          />
        </ListCard>
      )}
    </>
  );
}
