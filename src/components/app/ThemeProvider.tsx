import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES } from '../../constants/theme';
import { ThemeContext } from '../../hooks/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
