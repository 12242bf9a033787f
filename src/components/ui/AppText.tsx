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
  /** Limits scaling to `CONSTRAINED_FONT_SCALE`. It is the default for the large variants. */
  isScaleLimited?: boolean;
}

const SMALL_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'label'];
const LARGE_VARIANTS: readonly TextVariant[] = ['display', 'amount', 'tabTitle'];

export function AppText({
  variant = 'body',
  color,
  weight,
  align,
  isTabular,
  isScaleLimited = LARGE_VARIANTS.includes(variant),
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { lineHeight, ...fontStyle } = TEXT_VARIANTS[variant];
  const defaultColor = SMALL_VARIANTS.includes(variant) ? 'textSecondary' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={isScaleLimited ? CONSTRAINED_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        fontStyle,
        // Android applies `maxFontSizeMultiplier` to the font size but not to `lineHeight`.
        !isScaleLimited && { lineHeight },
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
