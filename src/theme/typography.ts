import type { TextStyle } from 'react-native';

/** Android finds a font by file name and falls back to the system font if `fontWeight` is set. */
export const fonts = { regular: 'Lato-Regular', bold: 'Lato-Bold', black: 'Lato-Black' } as const;

/** Android's largest text size. iOS goes to 3.57, at which one word is wider than a phone. */
export const MAX_FONT_SCALE = 2;

/** Caps the system text size in bars, which do not scroll and would crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.black, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.black, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.black, fontSize: 15, lineHeight: 19, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  paragraph: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.black,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.2,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: fonts.black, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
