import type { TextStyle } from 'react-native';

const lightColors = {
  canvas: '#FFFFFF',
  panel: '#FFFFFF',
  well: '#F2F6F7',
  brandSoft: '#E3F1F5',
  hero: '#0B4A5E',
  heroEnd: '#07313F',
  ink: '#14232A',
  inkMuted: '#4F626B',
  brand: '#0B4A5E',
  danger: '#B3261E',
  onFill: '#FFFFFF',
  onHero: '#FFFFFF',
  onHeroMuted: '#C5DFE7',
  accent: '#FBCB1E',
  onAccent: '#14232A',
  low: '#A3221B',
  lowSoft: '#FDE5E2',
  medium: '#7A4B00',
  mediumSoft: '#FFF0CC',
  high: '#11633A',
  highSoft: '#DDF4E6',
  outline: '#71858E',
  divider: '#DDE5E8',
  /** Tracks and secondary controls on the hero. */
  heroWell: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(4, 16, 21, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  canvas: '#0B171C',
  panel: '#14252C',
  well: '#1C313A',
  brandSoft: '#163B48',
  hero: '#0F4657',
  heroEnd: '#0A2F3B',
  ink: '#EEF5F7',
  inkMuted: '#A5B9C1',
  brand: '#6CCBE3',
  danger: '#FF9C94',
  onFill: '#06222C',
  low: '#FFABA3',
  lowSoft: '#47201D',
  medium: '#FFD070',
  mediumSoft: '#3F2F0A',
  high: '#7EE0A8',
  highSoft: '#123826',
  outline: '#728C97',
  divider: '#2A424C',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type ColorScheme = 'light' | 'dark';

export const PALETTES: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The foreground and background pairs of badges and notices. */
export const TONES = {
  neutral: { foreground: 'inkMuted', background: 'well' },
  brand: { foreground: 'brand', background: 'brandSoft' },
  accent: { foreground: 'onAccent', background: 'accent' },
  low: { foreground: 'low', background: 'lowSoft' },
  medium: { foreground: 'medium', background: 'mediumSoft' },
  high: { foreground: 'high', background: 'highSoft' },
} satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;
export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADII = { control: 8, card: 12, hero: 16, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

export const SHADOWS = {
  card: '0 2px 6px rgba(0, 0, 0, 0.06)',
  raised: '0 4px 8px rgba(0, 0, 0, 0.25)',
} as const;

// One family with numeric weights, so that the system font for scripts that Figtree lacks
// (Japanese, Korean, Chinese) gets the weight too. Android registers it in MainApplication.kt.
const FONT_FAMILY = 'Figtree';

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILY, fontWeight: '700', fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILY, fontWeight: '700', fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONT_FAMILY, fontWeight: '700', fontSize: 20, lineHeight: 28 },
  bodyStrong: { fontFamily: FONT_FAMILY, fontWeight: '600', fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY, fontWeight: '400', fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILY, fontWeight: '600', fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: FONT_FAMILY, fontWeight: '400', fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONT_FAMILY, fontWeight: '600', fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILY, fontWeight: '500', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;
