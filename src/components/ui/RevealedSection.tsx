import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { KeepInViewContext } from './FormScrollView';
import { layoutStyles } from './layoutStyles';

interface RevealedSectionProps {
  /** Each increase scrolls the section into view. */
  revealCount: number;
  children: ReactNode;
}

export function RevealedSection({ revealCount, children }: RevealedSectionProps): ReactElement {
  const setKeptInView = useContext(KeepInViewContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    setKeptInView(view, revealCount > 0);
    return () => setKeptInView(view, false);
  }, [revealCount, setKeptInView]);
  return (
    <View ref={viewRef} collapsable={false} style={layoutStyles.column}>
      {children}
    </View>
  );
}
