import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PAGE_MARGIN } from '../../constants/theme';

type ReportFieldFocus = (field: View | null, hasFocus: boolean) => void;

export const FocusedFieldContext = createContext<ReportFieldFocus>(() => undefined);

interface FormScrollViewProps {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

/** Keeps the focused field, with its label and error, in view while the keyboard shrinks it. */
export function FormScrollView({ children, contentStyle }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + PAGE_MARGIN - viewport.height;
      const offset = Math.min(Math.max(viewport.offset, minOffset), top);
      if (offset !== viewport.offset)
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);

  const reportFieldFocus = useCallback<ReportFieldFocus>(
    (field, hasFocus) => {
      if (hasFocus) focusedFieldRef.current = field;
      else if (focusedFieldRef.current === field) focusedFieldRef.current = null;
      revealFocusedField();
    },
    [revealFocusedField]
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.growing}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={[styles.growing, contentStyle]}>
        <FocusedFieldContext value={reportFieldFocus}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
