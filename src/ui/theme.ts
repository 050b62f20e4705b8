const LIGHT_COLORS = {
  background: '#F7F3EC',
  surface: '#FFFDF9',
  surfaceMuted: '#EFE9DE',
  border: '#E4DCCE',
  textPrimary: '#1F1B16',
  textSecondary: '#675F54',
  accent: '#B23F29',
  accentMuted: '#F7E4DC',
  onAccent: '#FFFDF9',
  success: '#2C6A4C',
  successMuted: '#DFEEE3',
  translationese: '#28589A',
  translationeseMuted: '#DCE8F8',
  bureaucratic: '#69429C',
  bureaucraticMuted: '#EBE1F6',
  hedge: '#1C6859',
  hedgeMuted: '#D6EEE5',
  long: '#7F5407',
  longMuted: '#FAEDC8',
  backdrop: 'rgba(31, 27, 22, 0.42)',
  gridLine: 'rgba(178, 63, 41, 0.6)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#161411',
  surface: '#211E1A',
  surfaceMuted: '#2B2722',
  border: '#37312A',
  textPrimary: '#EFE8DB',
  textSecondary: '#ABA293',
  accent: '#EB8870',
  accentMuted: '#3C241D',
  onAccent: '#1B120E',
  success: '#86CBA3',
  successMuted: '#1D3226',
  translationese: '#9CC1F5',
  translationeseMuted: '#1F3049',
  bureaucratic: '#C7AAF0',
  bureaucraticMuted: '#34284A',
  hedge: '#85D2BF',
  hedgeMuted: '#18362F',
  long: '#E8C273',
  longMuted: '#382D14',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  gridLine: 'rgba(235, 136, 112, 0.6)',
};

export const COVER_COLORS = {
  free: '#6B6253',
  essay: '#36594C',
  story: '#2C3F5E',
  poem: '#8A3F3A',
  label: '#FBF6EA',
};

export const FONTS = {
  serif: 'GowunBatang-Regular',
  serifBold: 'GowunBatang-Bold',
  sans: 'Pretendard-Regular',
  sansSemibold: 'Pretendard-SemiBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.serifBold, fontSize: 30, lineHeight: 42 },
  title: { fontFamily: FONTS.serifBold, fontSize: 22, lineHeight: 32 },
  heading: { fontFamily: FONTS.serifBold, fontSize: 18, lineHeight: 27 },
  manuscript: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 31 },
  literature: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 35 },
  excerpt: { fontFamily: FONTS.serif, fontSize: 15, lineHeight: 25 },
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.sansSemibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.sansSemibold, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const RADII = { card: 16, button: 14, sheet: 24, pill: 999 } as const;

export const SHADOWS = {
  raised: '0 4px 14px rgba(0, 0, 0, 0.18)',
  sheet: '0 -4px 20px rgba(0, 0, 0, 0.12)',
} as const;

export const SCREEN_MARGIN = 20;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;
/** The limit on system text scaling in bars of a fixed height. */
export const MAX_BAR_FONT_SCALE = 1.3;

type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
};
