import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { FormTextField } from '../components/form/FormTextField';
import { SubmitButton } from '../components/form/SubmitButton';
import { TaxBasicsFields } from '../components/taxes/TaxBasicsFields';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionLabel } from '../components/ui/SectionLabel';
import { FutureVersionNotice } from '../components/versions/FutureVersionNotice';
import { VersionList } from '../components/versions/VersionList';
import { getChangedFields } from '../engine/collections';
import type { TaxTerms } from '../engine/records';
import { listVersions, removeVersion } from '../engine/versions';
import { createTaxProfileForm } from '../forms/taxProfileForm';
import { useAppSelector } from '../hooks/useAppStore';
import { useEditorForm } from '../hooks/useEditorForm';
import { useEffectiveDatePrompts } from '../hooks/useEffectiveDatePrompts';
import { replaceInitialValues } from '../hooks/useModelForm';
import { useSave } from '../hooks/useSave';
import { describeTaxTerms, summarizeTaxTerms } from '../lib/termsFormat';
import type { ScreenProps } from '../navigation/types';
import { selectTaxProfile, selectToday } from '../store/selectors/records';
import { saveTaxProfile } from '../store/thunks/settings';

export function TaxProfileScreen({ route }: ScreenProps<'TaxProfile'>): ReactElement {
  const today = useAppSelector(selectToday);
  const taxProfile = useAppSelector(selectTaxProfile);
  const versions = listVersions<TaxTerms>(taxProfile);
  const runSave = useSave();
  const { resolveTaxProfileEdit } = useEffectiveDatePrompts(route.params?.correctionDate);
  const form = createTaxProfileForm(today);

  const { formik } = useEditorForm(form, taxProfile, async (editedTerms) => {
    const resolvedProfile = await resolveTaxProfileEdit(getChangedFields(taxProfile, editedTerms));
    return resolvedProfile !== null && (await runSave(saveTaxProfile(resolvedProfile))).isSaved;
  });

  async function removeProfileVersion(versionIndex: number): Promise<void> {
    const changedProfile = removeVersion<TaxTerms>(taxProfile, versionIndex);
    if ((await runSave(saveTaxProfile(changedProfile))).isSaved) {
      await replaceInitialValues(formik, form.createValues(changedProfile));
    }
  }

  return (
    <Screen
      header={<ScreenHeader isEditor title="Tax profile" />}
      footer={<SubmitButton label="Save" formik={formik} />}
    >
      <FutureVersionNotice<TaxTerms>
        record={taxProfile}
        today={today}
        summarizeTerms={summarizeTaxTerms}
      />
      <FormikProvider value={formik}>
        <TaxBasicsFields today={today} />
        <SectionLabel>Adjustments</SectionLabel>
        <Card>
          <FormTextField
            name="extraFederalPerPeriod"
            label="Extra federal withholding"
            unit="dollars"
            hint="For each paycheck, unless a job’s W-4 has its own amount."
          />
          <FormTextField
            name="stateRateOverride"
            label="State rate override"
            unit="percent"
            placeholder="Use my state’s tables"
            hint="A flat rate that replaces your state’s tables."
          />
          <FormTextField
            name="localTaxRate"
            label="Local tax rate"
            unit="percent"
            placeholder={formik.values.county ? 'Use my county’s rate' : 'None'}
            hint="City, county or school district tax on your pay stub."
          />
        </Card>
      </FormikProvider>
      <VersionList
        versions={versions}
        today={today}
        summarizeTerms={summarizeTaxTerms}
        describeTerms={describeTaxTerms}
        onRemove={removeProfileVersion}
      />
    </Screen>
  );
}
