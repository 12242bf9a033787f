import type { ReactElement } from 'react';

import { StubCheckCard } from '../../components/period/StubCheckCard';
import { ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/MenuRow';
import type { PayPeriod } from '../../engine/paycheck';
import type { Job } from '../../engine/records';
import { checkPayStubs } from '../../engine/reports/payStubCheck';
import { findPeriodStubs } from '../../engine/reports/payStubMatching';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePayStubActions } from '../../hooks/usePayStubActions';
import { selectPayStubs, selectToday } from '../../store/selectors/records';

interface PayStubSectionProps {
  job: Job;
  /** The worked-only calculation. */
  paycheck: PayPeriod;
  onSaveTimesheet: () => void;
}

export function PayStubSection({
  job,
  paycheck,
  onSaveTimesheet,
}: PayStubSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const stubs = findPeriodStubs(job, paycheck, useAppSelector(selectPayStubs));
  const { addStub, editStub, removeStub } = usePayStubActions();
  const check = checkPayStubs(paycheck, stubs);

  if (check) {
    return (
      <StubCheckCard
        check={check}
        stubs={stubs}
        onEditStub={editStub}
        onRemoveStub={removeStub}
        onEditJob={() => navigation.navigate('JobEditor', { jobId: job.id })}
        onEditTaxProfile={() => navigation.navigate('TaxProfile')}
        onSaveTimesheet={onSaveTimesheet}
      />
    );
  }
  if (today < paycheck.payday || paycheck.earnings.paidMinutes === 0) return null;
  return (
    <ListCard>
      <MenuRow
        icon="text-box-check-outline"
        label="Check your pay stub"
        onPress={() => addStub(paycheck)}
      />
    </ListCard>
  );
}
