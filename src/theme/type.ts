/** A family a weight: iOS finds each by PostScript name, Android by file name. */
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
} as const;

const style = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) => ({fontFamily, fontSize, lineHeight, letterSpacing});

export const typeScale = {
  display: style(fonts.bold, 30, 38, -0.5),
  title: style(fonts.bold, 22, 28, -0.2),
  heading: style(fonts.bold, 17, 23),
  strong: style(fonts.semiBold, 15, 21),
  body: style(fonts.regular, 15, 22),
  label: style(fonts.semiBold, 13, 18),
  caption: style(fonts.medium, 13, 18),
  micro: style(fonts.semiBold, 11, 15, 0.1),
};

export type TextVariant = keyof typeof typeScale;
