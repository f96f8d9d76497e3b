// One font file per weight. Setting fontWeight would select the system font on Android.
export const fontFamilies = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
};

function createTextStyle(fontSize, lineHeight, weight) {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight };
}

export const typography = {
  score: createTextStyle(56, 62, 'bold'),
  display: createTextStyle(40, 48, 'bold'),
  hero: createTextStyle(28, 34, 'bold'),
  title: createTextStyle(24, 30, 'bold'),
  heading: createTextStyle(20, 25, 'bold'),
  subheading: createTextStyle(18, 23, 'bold'),
  bodyStrong: createTextStyle(16, 21, 'semiBold'),
  body: createTextStyle(16, 23, 'regular'),
  labelStrong: createTextStyle(14, 19, 'semiBold'),
  labelMedium: createTextStyle(14, 19, 'medium'),
  label: createTextStyle(14, 20, 'regular'),
  detailStrong: createTextStyle(13, 17, 'semiBold'),
  detail: createTextStyle(13, 18, 'regular'),
  captionStrong: createTextStyle(12, 16, 'semiBold'),
  caption: createTextStyle(12, 16, 'regular'),
  overline: { ...createTextStyle(12, 16, 'bold'), letterSpacing: 1.2, textTransform: 'uppercase' },
};
