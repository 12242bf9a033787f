import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { OVERTIME_RULE_LABELS, WEEKDAY_NAMES } from '../../constants/labels';
import { OVERTIME_RULES, type OvertimeRule } from '../../engine/records';
import type { OvertimeValues } from '../../forms/jobTermForms';
import { useDialogs } from '../../hooks/useDialogs';
import { FormTextField } from '../form/FormTextField';
import { Columns } from '../ui/Columns';
import { WEEKDAY_OPTIONS } from '../ui/options';
import { PickerField } from '../ui/PickerField';
import { RadioGroup } from '../ui/RadioGroup';

const RULE_DESCRIPTIONS: Record<OvertimeRule, string> = {
  weekly40: 'The federal rule for most hourly jobs',
  daily8: 'Only long days count',
  both: 'Over 8 h a day or 40 h a week, counted once',
  california: 'Daily, weekly and seventh day, with double time',
  none: 'Every hour is paid the same',
};

const RULE_OPTIONS = OVERTIME_RULES.map((rule) => ({
  value: rule,
  label: OVERTIME_RULE_LABELS[rule],
  description: RULE_DESCRIPTIONS[rule],
}));

/** The option value that stands for a null `workweekStart`. */
const DEFAULT_WORKWEEK = -1;

export function OvertimeFields({ weekStart }: { weekStart: number }): ReactElement {
  const { values, isValid, setFieldValue } = useFormikContext<OvertimeValues>();
  const { requestChoice } = useDialogs();

  async function pickWorkweekStart(): Promise<void> {
    const defaultOption = {
      value: DEFAULT_WORKWEEK,
      label: 'Same as my week',
      description: `${WEEKDAY_NAMES[weekStart]}, from Settings`,
    };
    const weekday = await requestChoice({
      title: 'Workweek starts on',
      message: 'Your employer counts weekly overtime from this day.',
      options: [defaultOption, ...WEEKDAY_OPTIONS],
      selectedValue: values.workweekStart ?? DEFAULT_WORKWEEK,
    });
    if (weekday === null) return;
    await setFieldValue('workweekStart', weekday === DEFAULT_WORKWEEK ? null : weekday);
  }

  return (
    <>
      <RadioGroup
        label="Overtime rule"
        options={RULE_OPTIONS}
        value={values.otRule}
        onChange={(rule) => setFieldValue('otRule', rule)}
      />
      {(values.otRule !== 'none' || !isValid) && (
        <Columns>
          <FormTextField name="otMultiplier" label="Overtime multiplier" unit="multiplier" />
          <PickerField
            label="Workweek starts on"
            value={WEEKDAY_NAMES[values.workweekStart ?? weekStart]}
            onPress={pickWorkweekStart}
          />
        </Columns>
      )}
    </>
  );
}
