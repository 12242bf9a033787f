import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '../constants/theme';

/** The floating tab bar with its raised button. */
const TAB_BAR_HEIGHT = 96;

/** The page margins of scrolling content, with room for whatever floats over its end. */
export function useListContentStyle(screenType: 'tab' | 'stack'): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + PAGE_MARGIN + (screenType === 'tab' ? TAB_BAR_HEIGHT : 0);
  return { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom };
}
