import { useDialogs } from './useDialogs';
import { useFormSheet } from './useFormSheet';
import { useSave } from './useSave';
import { useServices } from './useServices';
import { PayStubFields } from '../components/period/PayStubFields';
import type { PayPeriod } from '../engine/payPeriod';
import type { PayStub } from '../engine/records';
import { getMiddleDate } from '../engine/reports/payStubMatching';
import { BLANK_PAY_STUB_FIGURES, PAY_STUB_FORM } from '../forms/payStubForm';
import { deletePayStub, savePayStub } from '../store/thunks/payStubs';

interface PayStubActions {
  addPayStub(period: PayPeriod): Promise<void>;
  editPayStub(stub: PayStub): Promise<void>;
  confirmPayStubDeletion(stub: PayStub): Promise<void>;
}

export function usePayStubActions(): PayStubActions {
  const { generateId } = useServices();
  const { requestConfirmation } = useDialogs();
  const openFormSheet = useFormSheet();
  const runSave = useSave();

  async function editPayStub(stub: PayStub): Promise<void> {
    await openFormSheet({
      title: 'Your pay stub',
      form: PAY_STUB_FORM,
      model: stub,
      fields: <PayStubFields />,
      saveModel: async (figures) => (await runSave(savePayStub({ ...stub, ...figures }))).isSaved,
    });
  }

  async function confirmPayStubDeletion(stub: PayStub): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      tone: 'error',
      title: 'Remove this pay stub?',
      message: 'Your shifts and the estimate stay as they are.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) await runSave(deletePayStub(stub.id));
  }

  return {
    addPayStub: ({ jobId, start, end, payday }) =>
      editPayStub({
        id: generateId(),
        jobId,
        payday,
        periodDate: getMiddleDate({ start, end }),
        ...BLANK_PAY_STUB_FIGURES,
      }),
    editPayStub,
    confirmPayStubDeletion,
  };
}
