import type { TextStyle } from 'react-native';

/** Each name is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const fonts = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
  extraBold: 'DMSans-ExtraBold',
  amount: 'PlusJakartaSans-Medium',
  amountBold: 'PlusJakartaSans-ExtraBold',
};

const fontVariant: TextStyle['fontVariant'] = ['tabular-nums'];

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  smallMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  footnoteBold: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
  priceDisplay: { fontFamily: fonts.amountBold, fontSize: 40, lineHeight: 50, letterSpacing: -1 },
  priceTitle: { fontFamily: fonts.amountBold, fontSize: 24, lineHeight: 31, letterSpacing: -0.5 },
  price: {
    fontFamily: fonts.amountBold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.3,
    fontVariant,
  },
  amount: { fontFamily: fonts.amount, fontSize: 14, lineHeight: 20, fontVariant },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
