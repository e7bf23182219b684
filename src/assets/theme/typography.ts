/** Android ignores `fontWeight` for these files, so each weight is a family. */
export const FONT_FAMILIES = {
  bold: 'Montserrat-Bold',
  medium: 'Montserrat-Medium',
  regular: 'Montserrat-Regular',
  semibold: 'Montserrat-SemiBold',
};

function createTextStyle(
  weight: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
) {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight };
}

export const TEXT_VARIANTS = {
  body: createTextStyle('regular', 15, 22),
  bodyLarge: createTextStyle('regular', 22, 30),
  bodyStrong: createTextStyle('semibold', 15, 20),
  button: createTextStyle('semibold', 16, 22),
  caption: createTextStyle('regular', 13, 18),
  captionStrong: createTextStyle('semibold', 13, 18),
  clock: createTextStyle('bold', 64, 76),
  clockLarge: createTextStyle('bold', 112, 132),
  display: createTextStyle('bold', 40, 48),
  header: createTextStyle('semibold', 18, 24),
  heading: createTextStyle('bold', 20, 26),
  pill: createTextStyle('semibold', 12, 16),
  title: createTextStyle('bold', 24, 30),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
