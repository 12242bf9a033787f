import { useState, type ReactElement } from 'react';

import type { IsoDate } from '../../engine/dates';
import { usePickers } from '../../hooks/usePickers';
import { formatDate } from '../../lib/dateFormat';
import type { DateSuggestion } from '../../lib/effectiveDateText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { IconName } from '../ui/Icon';
import { RadioGroup } from '../ui/RadioGroup';

type Choice = 'suggestedDate' | 'pickedDate' | 'always';

export interface EffectiveDateResult {
  /** Null applies the change to every date. */
  effectiveDate: IsoDate | null;
}

interface EffectiveDateDialogProps {
  icon?: IconName;
  title?: string;
  suggestion: DateSuggestion;
  isLikelyCorrection: boolean;
  describeEffect: (effectiveDate: IsoDate | null) => string;
  onClose: (result: EffectiveDateResult | null) => void;
}

export function EffectiveDateDialog({
  icon = 'calendar-edit',
  title = 'When does this change start?',
  suggestion,
  isLikelyCorrection,
  describeEffect,
  onClose,
}: EffectiveDateDialogProps): ReactElement {
  const { pickDate } = usePickers();
  const [choice, setChoice] = useState<Choice>(isLikelyCorrection ? 'always' : 'suggestedDate');
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const chosenDate = choice === 'pickedDate' ? pickedDate : suggestion.date;
  const effectiveDate = choice === 'always' ? null : chosenDate;

  async function changeChoice(newChoice: Choice): Promise<void> {
    if (newChoice === 'pickedDate') {
      const date = await pickDate('The change starts on', pickedDate ?? suggestion.date);
      if (!date) return;
      setPickedDate(date);
    }
    setChoice(newChoice);
  }

  return (
    <ConfirmDialog
      icon={icon}
      title={title}
      message={describeEffect(effectiveDate)}
      confirmLabel="Save"
      onClose={(isConfirmed) => onClose(isConfirmed ? { effectiveDate } : null)}
    >
      <RadioGroup<Choice>
        label="When the change starts"
        options={[
          {
            value: 'suggestedDate',
            label: `${suggestion.label} (${formatDate(suggestion.date, 'monthDay')})`,
          },
          {
            value: 'pickedDate',
            label: pickedDate ? `On ${formatDate(pickedDate, 'monthDayYear')}` : 'Pick a date',
          },
          { value: 'always', label: 'Always: I’m fixing a mistake' },
        ]}
        value={choice}
        onChange={changeChoice}
      />
    </ConfirmDialog>
  );
}
