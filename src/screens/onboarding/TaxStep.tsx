import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { SubmitButton } from '../../components/form/SubmitButton';
import { OnboardingHeader } from '../../components/onboarding/OnboardingHeader';
import { TaxBasicsFields } from '../../components/taxes/TaxBasicsFields';
import { Introduction } from '../../components/ui/Introduction';
import { Screen } from '../../components/ui/Screen';
import { TextButton } from '../../components/ui/TextButton';
import { createTaxProfileForm } from '../../forms/taxProfileForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useModelForm } from '../../hooks/useModelForm';
import { useRestoreBackup } from '../../hooks/useRestoreBackup';
import { useSave } from '../../hooks/useSave';
import { selectTaxProfile, selectToday } from '../../store/selectors/records';
import { saveTaxProfile } from '../../store/thunks/settings';

export function TaxStep({ onFinish }: { onFinish: () => void }): ReactElement {
  const today = useAppSelector(selectToday);
  const taxProfile = useAppSelector(selectTaxProfile);
  const runSave = useSave();
  const startRestore = useRestoreBackup();
  const formik = useModelForm(createTaxProfileForm(today), taxProfile, async (terms) => {
    if ((await runSave(saveTaxProfile({ ...taxProfile, ...terms }))).isSaved) onFinish();
  });
  const confirmLeaving = useDiscardConfirmation(formik.dirty);

  return (
    <Screen
      header={<OnboardingHeader stepNumber={1} onSkip={() => confirmLeaving(onFinish)} />}
      footer={<SubmitButton label="Continue" formik={formik} />}
    >
      <Introduction
        hasLogo
        title="Know your paycheck before payday"
        message={'Three answers set up your taxes.\nNo account. Everything stays on this phone.'}
      />
      <FormikProvider value={formik}>
        <TaxBasicsFields today={today} />
      </FormikProvider>
      <TextButton label="New phone? Restore a backup" onPress={startRestore} />
    </Screen>
  );
}
