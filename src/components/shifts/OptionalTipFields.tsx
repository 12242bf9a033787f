import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';

import { TipFields } from './TipFields';
import type { ShiftFormValues } from '../../forms/shiftForm';

/** Shown for a tipped job, and for any shift once it has tips, so that no amount is hidden. */
export function OptionalTipFields({ isTippedJob }: { isTippedJob: boolean }): ReactElement | null {
  const { values } = useFormikContext<ShiftFormValues>();
  const [hasHeldTips, setHasHeldTips] = useState(false);
  if (!hasHeldTips && (values.paycheckTips !== '' || values.cashTips !== '')) setHasHeldTips(true);
  return isTippedJob || hasHeldTips ? <TipFields /> : null;
}
