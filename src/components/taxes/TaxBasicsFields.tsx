import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { FILING_STATUS_LABELS } from '../../constants/labels';
import { MAX_ALLOWANCES } from '../../constants/limits';
import { compareStrings } from '../../engine/collections';
import { type IsoDate } from '../../engine/dates';
import { getStateOptions } from '../../engine/tax/stateOptions';
import { getStateName, STATE_CODES } from '../../engine/tax/taxTables';
import { changeFilingStatus, changeState, type TaxProfileValues } from '../../forms/taxProfileForm';
import { useDialogs } from '../../hooks/useDialogs';
import { useInvalidSubmitHandler } from '../../hooks/useInvalidSubmitHandler';
import { FormCheckbox } from '../form/FormCheckbox';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Field } from '../ui/Field';
import { createOptions } from '../ui/options';
import { PickerField } from '../ui/PickerField';
import { RadioGroup } from '../ui/RadioGroup';
import { StepperField } from '../ui/StepperField';

const STATE_OPTIONS = STATE_CODES.map((value) => ({ value, label: getStateName(value) })).sort(
  (left, right) => compareStrings(left.label, right.label)
);

function getAllowancesHint(stateCode: string | null, usesAllowances: boolean): string {
  if (stateCode === null) return 'Choose the state where you work to include its tax.';
  return usesAllowances
    ? 'Your pay stub lists your allowances. Not sure? Leave it as it is.'
    : `${getStateName(stateCode)} doesn’t use allowances.`;
}

export function TaxBasicsFields({ today }: { today: IsoDate }): ReactElement {
  const { values, errors, setFieldValue, setValues } = useFormikContext<TaxProfileValues>();
  const { requestChoice } = useDialogs();
  const { usesAllowances, usesSpouseWorks, counties } = getStateOptions(values, today);

  async function pickCounty(currentValues: TaxProfileValues): Promise<void> {
    const options = getStateOptions(currentValues, today).counties.map((name) => ({
      value: name,
      label: name,
    }));
    if (options.length === 0) return;
    const county = await requestChoice({
      title: 'County where you live',
      options,
      selectedValue: currentValues.county,
      isSearchable: true,
    });
    if (county) await setFieldValue('county', county);
  }

  async function pickState(): Promise<void> {
    const stateCode = await requestChoice({
      title: 'State where you work',
      options: STATE_OPTIONS,
      selectedValue: values.stateCode,
      isSearchable: true,
    });
    if (!stateCode) return;
    const changedValues = changeState(values, stateCode, today);
    await setValues(changedValues);
    if (changedValues.county === null) await pickCounty(changedValues);
  }

  useInvalidSubmitHandler('county', () => pickCounty(values));

  return (
    <Card>
      <Field label="Filing status">
        <RadioGroup
          label="Filing status"
          options={createOptions(FILING_STATUS_LABELS)}
          value={values.filingStatus}
          onChange={(status) => setValues(changeFilingStatus(values, status, today))}
        />
      </Field>
      <Field hint={getAllowancesHint(values.stateCode, usesAllowances)}>
        <Columns minColumnWidth={140}>
          <PickerField
            label="State"
            value={values.stateCode && getStateName(values.stateCode)}
            onPress={pickState}
          />
          <StepperField
            label="State allowances"
            value={values.allowances}
            max={MAX_ALLOWANCES}
            isDisabled={!usesAllowances}
            onChange={(count) => setFieldValue('allowances', count)}
          />
        </Columns>
      </Field>
      {counties.length > 0 && (
        <PickerField
          label="County"
          value={values.county}
          error={errors.county}
          onPress={() => pickCounty(values)}
        />
      )}
      {usesSpouseWorks && (
        <FormCheckbox
          name="spouseWorks"
          label="My spouse works"
          description="Your state withholds more for two earners."
        />
      )}
    </Card>
  );
}
