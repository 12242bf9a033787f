import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from './Divider';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { GAP, PAGE_MARGIN, RADII } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';

interface SheetProps {
  title: string;
  /** Stays below the title and gives the sheet full height, so filtering does not resize it. */
  searchField?: ReactNode;
  footer?: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

export function Sheet({
  title,
  searchField,
  footer,
  onDismiss,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? 0 : insets.bottom;
  const panelStyle = [styles.panel, { paddingBottom }, Boolean(searchField) && layoutStyles.fill];
  return (
    <Overlay label={title} position="flex-end" panelStyle={panelStyle} onDismiss={onDismiss}>
      <View style={styles.header}>
        <OverlayTitle title={title} />
        <IconButton icon="close" label="Close" color="textSecondary" onPress={onDismiss} />
      </View>
      {searchField && <View style={styles.search}>{searchField}</View>}
      <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
      {footer && <Divider />}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: RADII.overlay, borderTopRightRadius: RADII.overlay },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: PAGE_MARGIN + 2,
    paddingRight: 6,
    paddingTop: GAP,
    paddingBottom: 4,
  },
  search: { paddingHorizontal: PAGE_MARGIN, paddingBottom: GAP },
  content: { gap: 14, paddingHorizontal: PAGE_MARGIN, paddingTop: 2, paddingBottom: PAGE_MARGIN },
  footer: { paddingHorizontal: PAGE_MARGIN, paddingVertical: GAP },
});
