import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  text: '#0F2557',
  textSecondary: '#586882',
  primary: '#0A64E0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6EEFF',
  primaryBorder: '#C5D8F8',
  background: '#F6F8FF',
  surface: '#FFFFFF',
  headerBackground: '#EAF1FF',
  headerDecoration: 'rgba(10, 100, 224, 0.06)',
  border: '#E4EBF5',
  inputBackground: '#F8FAFD',
  segmentTrack: '#E6EEFF',
  segmentThumb: '#FFFFFF',
  success: '#15703A',
  successContainer: '#DCFCE7',
  warning: '#A34A08',
  warningContainer: '#FFF4E5',
  error: '#C81E1E',
  errorContainer: '#FEF2F2',
  inverseSurface: '#0F2557',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#9CC4FF',
  scrim: 'rgba(15, 27, 45, 0.45)',
  cardShadow: 'rgba(15, 37, 87, 0.05)',
  floatingShadow: 'rgba(15, 37, 87, 0.16)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  text: '#EDF2FC',
  textSecondary: '#9DADC7',
  primary: '#6CA8FF',
  onPrimary: '#08152E',
  primaryContainer: '#1B2F57',
  primaryBorder: '#2F4C85',
  background: '#0A1222',
  surface: '#141F37',
  headerBackground: '#101E3B',
  headerDecoration: 'rgba(108, 168, 255, 0.07)',
  border: '#24334F',
  inputBackground: '#101B31',
  segmentTrack: '#1A2845',
  segmentThumb: '#2F4C85',
  success: '#6EE7A0',
  successContainer: '#12362A',
  warning: '#FBBF6B',
  warningContainer: '#3A2A12',
  error: '#FCA5A5',
  errorContainer: '#3B1A22',
  inverseSurface: '#EDF2FC',
  onInverseSurface: '#0F2557',
  inversePrimary: '#0A56C2',
  scrim: 'rgba(2, 6, 16, 0.7)',
  cardShadow: 'rgba(0, 0, 0, 0.2)',
  floatingShadow: 'rgba(0, 0, 0, 0.5)',
};

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

/** A foreground color that has a matching `${tone}Container` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'error';

export const PAGE_MARGIN = 16;
export const GAP = 10;
export const CARD_PADDING = 14;
export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 48;
export const SHORT_SCREEN_HEIGHT = 700;
export const RADII = { control: 12, card: 16, page: 20, overlay: 24 };

export const MAX_FONT_SCALE = 2;

/** For text in a cell of fixed width, or text that is already large. */
export const CONSTRAINED_FONT_SCALE = 1.25;

/** Each weight is its own family: Android does not map `fontWeight` onto fonts loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

const { regular, semibold, bold, extrabold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: extrabold, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  amount: { fontFamily: extrabold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  tabTitle: { fontFamily: extrabold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: extrabold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  title: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  compact: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: bold, fontSize: 10, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
