import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { SubmitButton } from '../../components/form/SubmitButton';
import { JobFields } from '../../components/jobs/JobFields';
import { OnboardingHeader } from '../../components/onboarding/OnboardingHeader';
import { Introduction } from '../../components/ui/Introduction';
import { Screen } from '../../components/ui/Screen';
import { JOB_FORM } from '../../forms/jobForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useBlankJob } from '../../hooks/useBlankJob';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useModelForm } from '../../hooks/useModelForm';
import { useSave } from '../../hooks/useSave';
import { selectToday, selectWeekStart } from '../../store/selectors/records';
import { saveJob } from '../../store/thunks/jobs';
import { updateSettings } from '../../store/thunks/settings';

export function JobStep({ onBack }: { onBack: () => void }): ReactElement {
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const runSave = useSave();
  const formik = useModelForm(JOB_FORM, useBlankJob(), async (job) => {
    await runSave(saveJob(job));
  });
  const confirmLeaving = useDiscardConfirmation(formik.dirty);

  function returnToTaxStep(): Promise<void> {
    return confirmLeaving(onBack);
  }

  function skipStep(): Promise<void> {
    return confirmLeaving(() => runSave(updateSettings({ onboarded: true })));
  }

  useBackInterceptor(returnToTaxStep);

  return (
    <Screen
      header={<OnboardingHeader stepNumber={2} onBack={returnToTaxStep} onSkip={skipStep} />}
      footer={<SubmitButton label="Save job" formik={formik} />}
    >
      <Introduction
        title="Where do you work?"
        message="A recent pay stub has your rate and pay period. You can add more jobs later."
      />
      <FormikProvider value={formik}>
        <JobFields today={today} weekStart={weekStart} />
      </FormikProvider>
    </Screen>
  );
}
