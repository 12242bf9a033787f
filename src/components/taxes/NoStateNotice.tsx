import type { ReactElement } from 'react';

import { Notice } from '../ui/Notice';

export function NoStateNotice({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Notice
      icon="map-marker-outline"
      tone="warning"
      action={{ label: 'Choose your state', onPress }}
    >
      State tax isn’t included.
    </Notice>
  );
}
