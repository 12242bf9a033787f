import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { useIsBehindLock } from '../../hooks/useIsBehindLock';
import { useServices } from '../../hooks/useServices';

/** A screen reader skips a view that is still transparent, so focus waits for the fade-in. */
const FOCUS_DELAY_MS = 250;

/** The heading of a dialog or sheet. It takes the screen reader's focus when it appears. */
export function OverlayTitle({ title, align }: { title: string; align?: 'center' }): ReactElement {
  const { screenReader } = useServices();
  const isBehindLock = useIsBehindLock();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (isBehindLock) return undefined;
    const timer = setTimeout(
      () => viewRef.current && screenReader.moveFocus(viewRef.current),
      FOCUS_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [isBehindLock, screenReader]);

  return (
    <View ref={viewRef} accessible role="heading" style={layoutStyles.shrink}>
      <AppText variant="heading" align={align}>
        {title}
      </AppText>
    </View>
  );
}
