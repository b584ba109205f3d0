import type { TextStyle } from 'react-native';

export const fontFamilies = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  score: 'BarlowCondensed_700Bold',
} as const;

const { medium, bold, extraBold, score } = fontFamilies;

export const textStyles = {
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  value: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  scoreSmall: { fontFamily: score, fontSize: 28, lineHeight: 32 },
  score: { fontFamily: score, fontSize: 40, lineHeight: 46 },
  money: { fontFamily: score, fontSize: 56, lineHeight: 62 },
  scoreLarge: { fontFamily: score, fontSize: 120, lineHeight: 128 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Text follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 2;

/** The limit for what cannot scroll or wrap: docked bars, toasts and segmented controls. */
export const COMPACT_MAX_FONT_SCALE = 1.5;

/** The limit where larger text would crowd out the content: headers, tables and the scoreboard. */
export const DENSE_MAX_FONT_SCALE = 1.3;

/** Mobile browsers zoom in on a focused input whose text is smaller than 16 px. */
export const inputTextStyle = { fontFamily: medium, fontSize: 16 };
