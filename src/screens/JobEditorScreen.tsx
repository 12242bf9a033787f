import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { SubmitButton } from '../components/form/SubmitButton';
import { JobFields } from '../components/jobs/JobFields';
import { ListCard } from '../components/ui/Card';
import { MenuRow } from '../components/ui/MenuRow';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { FutureVersionNotice } from '../components/versions/FutureVersionNotice';
import { VersionList } from '../components/versions/VersionList';
import { getVersionedTerms } from '../engine/jobs';
import type { PayCalculator } from '../engine/payCalculator';
import type { JobTerms } from '../engine/records';
import { listVersions, removeVersion } from '../engine/versions';
import { JOB_FORM } from '../forms/jobForm';
import { useAppSelector } from '../hooks/useAppStore';
import { useBlankJob } from '../hooks/useBlankJob';
import { useDialogs } from '../hooks/useDialogs';
import { useEditorForm } from '../hooks/useEditorForm';
import { useEffectiveDatePrompts } from '../hooks/useEffectiveDatePrompts';
import { useJobArchiving } from '../hooks/useJobArchiving';
import { replaceInitialValues } from '../hooks/useModelForm';
import { useSave } from '../hooks/useSave';
import { formatCount } from '../lib/numberFormat';
import { describeJobTerms, summarizeJobPay } from '../lib/termsFormat';
import type { ScreenProps } from '../navigation/types';
import { selectCalculator } from '../store/selectors/calculators';
import { selectToday, selectWeekStart } from '../store/selectors/records';
import { deleteJob, saveJob } from '../store/thunks/jobs';

export function JobEditorScreen({ route }: ScreenProps<'JobEditor'>): ReactElement {
  const jobId = route.params?.jobId;
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const calculator = useAppSelector((state) =>
    jobId ? selectCalculator(state, jobId) : undefined
  );
  const blankJob = useBlankJob();
  const job = calculator?.job ?? blankJob;
  const versions = listVersions<JobTerms>(getVersionedTerms(job));
  const runSave = useSave();
  const { requestConfirmation } = useDialogs();
  const toggleJobArchived = useJobArchiving();
  const { resolveJobEdit } = useEffectiveDatePrompts(route.params?.correctionDate);

  const { formik, closeScreen } = useEditorForm(JOB_FORM, job, async (editedJob) => {
    const resolvedJob = await resolveJobEdit(editedJob);
    return resolvedJob !== null && (await runSave(saveJob(resolvedJob))).isSaved;
  });

  async function removeJobVersion(versionIndex: number): Promise<void> {
    const changedJob = { ...job, ...removeVersion<JobTerms>(getVersionedTerms(job), versionIndex) };
    if ((await runSave(saveJob(changedJob))).isSaved) {
      await replaceInitialValues(formik, JOB_FORM.createValues(changedJob));
    }
  }

  async function toggleArchived(): Promise<void> {
    if ((await toggleJobArchived(job)) && !formik.dirty) closeScreen();
  }

  async function confirmDeletion({ sortedShifts }: PayCalculator): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      tone: 'error',
      title: `Delete ${job.name}?`,
      message:
        sortedShifts.length > 0
          ? `This also deletes its ${formatCount(sortedShifts.length, 'shift')} and any pay stubs, for good. Archiving keeps them in History.`
          : 'This job has no shifts. Deleting it can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed && (await runSave(deleteJob(job.id))).isSaved) closeScreen();
  }

  return (
    <Screen
      header={<ScreenHeader isEditor title={jobId ? 'Edit job' : 'New job'} />}
      footer={<SubmitButton label="Save" formik={formik} />}
    >
      {job.archived && (
        <Notice
          icon="archive-outline"
          tone="warning"
          action={{ label: 'Restore', onPress: toggleArchived }}
        >
          This job is archived.
        </Notice>
      )}
      <FutureVersionNotice<JobTerms> record={job} today={today} summarizeTerms={summarizeJobPay} />
      <FormikProvider value={formik}>
        <JobFields today={today} weekStart={weekStart} />
      </FormikProvider>
      <VersionList
        versions={versions}
        today={today}
        summarizeTerms={summarizeJobPay}
        describeTerms={describeJobTerms}
        onRemove={removeJobVersion}
      />
      {calculator && (
        <ListCard>
          <MenuRow
            variant="action"
            icon={job.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
            label={job.archived ? 'Restore job' : 'Archive job'}
            onPress={toggleArchived}
          />
          <MenuRow
            variant="destructive"
            icon="trash-can-outline"
            label="Delete job"
            onPress={() => confirmDeletion(calculator)}
          />
        </ListCard>
      )}
    </Screen>
  );
}
