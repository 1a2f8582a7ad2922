import type { TextStyle } from 'react-native';

const darkColors = {
  background: '#0B0D11',
  surface: '#171A21',
  surfaceRaised: '#242833',
  /** The selected option of a segmented control. */
  surfaceSelected: '#0B0D11',
  /** A button on `background`, where the light `surfaceRaised` would be hard to see. */
  control: '#242833',
  /** A button or track on the player's tinted background. */
  controlOnTint: 'rgba(255, 255, 255, 0.12)',
  border: '#2C313D',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  text: '#F5F6F8',
  textMuted: '#9BA3B2',
  accent: '#FF6B3D',
  onAccent: '#160803',
  accentText: '#FF8259',
  danger: '#FF6B6B',
  success: '#3DDC97',
  /** An unselected chart bar or the track of a switch that is off. */
  inactive: '#4B505C',
  switchThumb: '#FFFFFF',
  /** The backdrop that is rendered into the exercise images. */
  demoBackdrop: '#ECEEF2',
  slotMorning: '#FFC247',
  slotAfternoon: '#8E9BFF',
  intensityRest: '#5AB0FF',
  intensityEasy: '#3DDC97',
  intensityModerate: '#FFC247',
  intensityHard: '#FF6B3D',
  intensitySprint: '#FF4D7D',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'dark' | 'light';

const lightColors: Colors = {
  ...darkColors,
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceRaised: '#ECEEF2',
  surfaceSelected: '#FFFFFF',
  control: '#E7E9EE',
  border: '#DFE2E8',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  text: '#12151B',
  textMuted: '#5C6473',
  accentText: '#BF3A0F',
  danger: '#C62828',
  success: '#0B7A4B',
  inactive: '#BEC2CA',
  slotMorning: '#C27800',
  slotAfternoon: '#4F5BD5',
  intensityRest: '#1F7AD6',
  intensityEasy: '#12A06A',
  intensityModerate: '#C27800',
  intensityHard: '#F0561F',
  intensitySprint: '#DB2760',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { field: 12, tile: 16, card: 20, sheet: 28, full: 999 } as const;
export const screenMargin = spacing.lg;
export const minTouchSize = 44;
export const navigationBarHeight = 60;
export const maxContentWidth = 640;
export const maxFontScale = 2;
export const motionDurationMs = 220;

/** The fonts' PostScript names. Android ignores `fontWeight` for asset fonts, so each is a family. */
export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  figure: 'BarlowCondensed-SemiBold',
} as const;

/** Condensed tabular digits, so that a changing number keeps its width. */
export function getFigureStyle(fontSize: number): TextStyle {
  return {
    fontFamily: fontFamilies.figure,
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    fontVariant: ['tabular-nums'],
  };
}

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  largeHeading: {
    fontFamily: fontFamilies.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  timer: getFigureStyle(128),
  target: getFigureStyle(64),
  statistic: getFigureStyle(40),
  figure: getFigureStyle(26),
  smallFigure: getFigureStyle(22),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
