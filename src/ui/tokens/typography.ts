import type { TextStyle } from 'react-native';

/** Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time. */
export const fontFamilies = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  title: { fontFamily: fontFamilies.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

/** `maxFontSizeMultiplier` for text in a control whose width is fixed. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
