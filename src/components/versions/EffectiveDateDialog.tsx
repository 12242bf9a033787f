import { useState, type ReactElement } from 'react';

import type { IsoDate } from '../../engine/dates';
import { usePickers } from '../../hooks/usePickers';
import { formatDate } from '../../lib/dateFormat';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { DialogContent } from '../ui/Dialog';
import { RadioGroup } from '../ui/RadioGroup';

type Choice = 'suggestedDate' | 'pickedDate' | 'always';

export interface EffectiveDateResult {
  /** Null applies the change to every date. */
  effectiveDate: IsoDate | null;
}

interface EffectiveDateDialogProps extends DialogContent {
  suggestedDate: IsoDate;
  suggestedLabel: string;
  isLikelyCorrection: boolean;
  onClose: (result: EffectiveDateResult | null) => void;
}

export function EffectiveDateDialog({
  suggestedDate,
  suggestedLabel,
  isLikelyCorrection,
  onClose,
  ...content
}: EffectiveDateDialogProps): ReactElement {
  const { pickDate } = usePickers();
  const [choice, setChoice] = useState<Choice>(isLikelyCorrection ? 'always' : 'suggestedDate');
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const effectiveDate = { suggestedDate, pickedDate, always: null }[choice];

  async function changeChoice(newChoice: Choice): Promise<void> {
    if (newChoice === 'pickedDate') {
      const date = await pickDate('The change starts on', pickedDate ?? suggestedDate);
      if (!date) return;
      setPickedDate(date);
    }
    setChoice(newChoice);
  }

  return (
    <ConfirmDialog
      {...content}
      message={choice === 'always' ? 'Past paychecks will be worked out again.' : content.message}
      confirmLabel="Save"
      onClose={(isConfirmed) => onClose(isConfirmed ? { effectiveDate } : null)}
    >
      <RadioGroup<Choice>
        label="When the change starts"
        options={[
          {
            value: 'suggestedDate',
            label: `${suggestedLabel} (${formatDate(suggestedDate, 'monthDay')})`,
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
