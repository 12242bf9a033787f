import type { ReactElement } from 'react';

import type { IsoDate } from '../../engine/dates';
import type { Version } from '../../engine/versions';
import { formatDate } from '../../lib/dateFormat';
import { Emphasis } from '../ui/Emphasis';
import { Notice } from '../ui/Notice';

interface FutureVersionNoticeProps {
  versions: readonly Version<unknown>[];
  today: IsoDate;
}

/** An editor shows the latest version, which need not be in force yet. */
export function FutureVersionNotice({
  versions,
  today,
}: FutureVersionNoticeProps): ReactElement | null {
  const startDate = versions.at(-1)?.startDate;
  if (!startDate || startDate <= today) return null;
  return (
    <Notice icon="calendar-arrow-right">
      These details start on <Emphasis>{formatDate(startDate, 'monthDay', today)}</Emphasis>. The
      ones in use now are listed below.
    </Notice>
  );
}
