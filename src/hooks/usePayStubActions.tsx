import { useDialogs } from './useDialogs';
import { useFormSheet } from './useFormSheet';
import { useSave } from './useSave';
import { useServices } from './useServices';
import { PayStubFields } from '../components/period/PayStubFields';
import type { PayPeriod } from '../engine/paycheck';
import type { PayStub } from '../engine/records';
import { BLANK_PAY_STUB_FIGURES, PAY_STUB_FORM } from '../forms/payStubForm';
import { deletePayStub, savePayStub } from '../store/thunks/payStubs';

interface PayStubActions {
  addStub(paycheck: PayPeriod): Promise<void>;
  editStub(stub: PayStub): Promise<void>;
  removeStub(stub: PayStub): Promise<void>;
}

export function usePayStubActions(): PayStubActions {
  const { generateId } = useServices();
  const { requestConfirmation } = useDialogs();
  const openFormSheet = useFormSheet();
  const runSave = useSave();

  async function editStub(stub: PayStub): Promise<void> {
    await openFormSheet({
      title: 'Your pay stub',
      form: PAY_STUB_FORM,
      model: stub,
      fields: <PayStubFields />,
      saveModel: async (figures) => (await runSave(savePayStub({ ...stub, ...figures }))).isSaved,
    });
  }

  async function removeStub(stub: PayStub): Promise<void> {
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
    addStub: ({ jobId, payday }) =>
      editStub({ id: generateId(), jobId, payday, ...BLANK_PAY_STUB_FIGURES }),
    editStub,
    removeStub,
  };
}
