import type { ReactElement } from 'react';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import type { IconName } from '../components/ui/Icon';
import { Screen } from '../components/ui/Screen';
import type { LaunchFailure } from '../store/runtimeSlice';

const FAILURE_CONTENT: Record<LaunchFailure, { image: IconName; title: string; message: string }> =
  {
    unreadable: {
      image: 'database-alert-outline',
      title: 'Couldn’t open your data',
      message:
        'Nothing has been changed or deleted. If this keeps happening, free up some space or restart your phone.',
    },
    newerVersion: {
      image: 'update',
      title: 'Update Shiftworth',
      message:
        'Your data was saved by a newer version of the app. Update to open it. Nothing has been changed.',
    },
  };

interface LaunchFailureScreenProps {
  failure: LaunchFailure;
  onRetry: () => void;
}

export function LaunchFailureScreen({ failure, onRetry }: LaunchFailureScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState tone="warning" {...FAILURE_CONTENT[failure]}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
