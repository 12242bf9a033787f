import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  CONSTRAINED_FONT_SCALE,
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type ColorName,
} from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

type TextVariant = keyof typeof TEXT_VARIANTS;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the small variants and to `text` for the others. */
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'center' | 'right';
  isTabular?: boolean;
}

const SMALL_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'label'];
const LARGE_VARIANTS: readonly TextVariant[] = ['display', 'amount', 'tabTitle'];

export function AppText({
  variant = 'body',
  color,
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = SMALL_VARIANTS.includes(variant) ? 'textSecondary' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? CONSTRAINED_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
