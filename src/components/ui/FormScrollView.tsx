import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PAGE_MARGIN } from '../../constants/theme';
import { useScrollEdge } from '../../hooks/useScrollEdge';

type SetKeptInView = (target: View | null, isKeptInView: boolean) => void;

export const KeepInViewContext = createContext<SetKeptInView>(() => undefined);

interface FormScrollViewProps {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

/** Keeps one descendant, such as the focused field with its error, in view as sizes change. */
export function FormScrollView({ children, contentStyle }: FormScrollViewProps): ReactElement {
  const scrollEdgeProps = useScrollEdge();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealTarget = useCallback(() => {
    if (!contentRef.current) return;
    targetRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + PAGE_MARGIN - viewport.height;
      const offset = Math.min(Math.max(viewport.offset, minOffset), top);
      if (offset !== viewport.offset) {
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      }
    });
  }, []);

  const setKeptInView = useCallback<SetKeptInView>(
    (target, isKeptInView) => {
      if (isKeptInView) targetRef.current = target;
      else if (targetRef.current === target) targetRef.current = null;
      revealTarget();
    },
    [revealTarget]
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.growing}
      {...scrollEdgeProps}
      onScroll={(event) => {
        scrollEdgeProps.onScroll(event);
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealTarget();
      }}
      onContentSizeChange={revealTarget}
    >
      <View ref={contentRef} collapsable={false} style={[styles.growing, contentStyle]}>
        <KeepInViewContext value={setKeptInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
