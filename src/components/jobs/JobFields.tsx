import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { DeductionFields } from './DeductionFields';
import { JobColorPicker } from './JobColorPicker';
import { OvertimeFields } from './OvertimeFields';
import { PayScheduleFields } from './PayScheduleFields';
import { TipsFields } from './TipsFields';
import { W4Fields } from './W4Fields';
import { getYear, type IsoDate } from '../../engine/dates';
import type { JobTerms } from '../../engine/records';
import { getTaxTable } from '../../engine/tax/taxTables';
import type { JobFormValues } from '../../forms/jobForm';
import { DEDUCTIONS_FORM, OVERTIME_FORM, TIPS_FORM, W4_FORM } from '../../forms/jobTermForms';
import { useFormSheet } from '../../hooks/useFormSheet';
import {
  summarizeDeductions,
  summarizeOvertime,
  summarizeTips,
  summarizeW4,
} from '../../lib/termsFormat';
import { FormTextField } from '../form/FormTextField';
import { Card, ListCard } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { MenuRow } from '../ui/MenuRow';
import { SectionLabel } from '../ui/SectionLabel';

interface JobFieldsProps {
  today: IsoDate;
  weekStart: number;
}

export function JobFields({ today, weekStart }: JobFieldsProps): ReactElement {
  const { values, setFieldValue, setValues } = useFormikContext<JobFormValues>();
  const openFormSheet = useFormSheet();

  async function applySheetResult(sheetResult: Promise<Partial<JobTerms> | null>): Promise<void> {
    const editedTerms = await sheetResult;
    await setValues((currentValues) => ({ ...currentValues, ...editedTerms }));
  }

  function editOvertime(): Promise<void> {
    const fields = <OvertimeFields weekStart={weekStart} />;
    return applySheetResult(
      openFormSheet({ title: 'Overtime', form: OVERTIME_FORM, model: values, fields })
    );
  }

  function editTips(): Promise<void> {
    return applySheetResult(
      openFormSheet({ title: 'Tips', form: TIPS_FORM, model: values, fields: <TipsFields /> })
    );
  }

  function editDeductions(): Promise<void> {
    const fields = <DeductionFields />;
    return applySheetResult(
      openFormSheet({ title: 'Deductions', form: DEDUCTIONS_FORM, model: values, fields })
    );
  }

  function editW4(): Promise<void> {
    const fields = <W4Fields taxTable={getTaxTable(getYear(today))} />;
    return applySheetResult(
      openFormSheet({ title: 'W-4 for this job', form: W4_FORM, model: values, fields })
    );
  }

  return (
    <>
      <Card>
        <Columns minColumnWidth={128} weights={[12, 1]}>
          <FormTextField
            name="name"
            label="Job name"
            placeholder="Employer"
            autoCapitalize="words"
          />
          <FormTextField name="hourlyRate" label="Hourly rate" unit="dollars" />
        </Columns>
        <JobColorPicker value={values.color} onChange={(color) => setFieldValue('color', color)} />
      </Card>
      <SectionLabel>Pay schedule</SectionLabel>
      <PayScheduleFields today={today} weekStart={weekStart} onEditWorkweek={editOvertime} />
      <SectionLabel>Pay and deductions</SectionLabel>
      <ListCard>
        <MenuRow
          icon="clock-fast"
          label="Overtime"
          value={summarizeOvertime(values)}
          onPress={editOvertime}
        />
        <MenuRow icon="cash-plus" label="Tips" value={summarizeTips(values)} onPress={editTips} />
        <MenuRow
          icon="piggy-bank-outline"
          label="Deductions"
          value={summarizeDeductions(values)}
          onPress={editDeductions}
        />
        <MenuRow
          icon="file-document-outline"
          label="W-4 for this job"
          value={summarizeW4(values)}
          onPress={editW4}
        />
      </ListCard>
    </>
  );
}
