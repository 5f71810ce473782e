/** Android resolves a family to the font file with that name, so each weight is its own family. */
export const fontFamilies = {
  regular: 'ReadexPro-Regular',
  medium: 'ReadexPro-Medium',
  semiBold: 'ReadexPro-SemiBold',
  bold: 'ReadexPro-Bold',
} as const;

/** A smaller ratio clips Arabic ascenders and descenders. */
const LINE_HEIGHT_RATIO = 1.5;

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function createFontStyle(fontSize: number, weight: keyof typeof fontFamilies): FontStyle {
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_RATIO);
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight };
}

export const typography = {
  display: createFontStyle(30, 'bold'),
  headline: createFontStyle(26, 'bold'),
  title: createFontStyle(22, 'bold'),
  figure: createFontStyle(18, 'bold'),
  heading: createFontStyle(18, 'semiBold'),
  figureSmall: createFontStyle(15, 'bold'),
  subheading: createFontStyle(15, 'semiBold'),
  bodyStrong: createFontStyle(14, 'medium'),
  body: createFontStyle(14, 'regular'),
  label: createFontStyle(13, 'semiBold'),
  bodySmall: createFontStyle(13, 'regular'),
  captionStrong: createFontStyle(12, 'semiBold'),
  tabLabel: createFontStyle(12, 'medium'),
  caption: createFontStyle(12, 'regular'),
};

export type TextVariant = keyof typeof typography;
