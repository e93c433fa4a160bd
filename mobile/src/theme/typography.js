// Each weight is its own family: Android ignores a bundled font that is combined with fontWeight.
export const fontFamilies = {
  display: 'Fredoka_600SemiBold',
  body: 'Nunito_600SemiBold',
  bodyBold: 'Nunito_800ExtraBold',
};

export const textVariants = {
  countdown: { fontFamily: fontFamilies.display, fontSize: 112, lineHeight: 136 },
  hero: { fontFamily: fontFamilies.display, fontSize: 48, lineHeight: 58 },
  display: { fontFamily: fontFamilies.display, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fontFamilies.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.display, fontSize: 21, lineHeight: 26 },
  label: { fontFamily: fontFamilies.display, fontSize: 18, lineHeight: 23 },
  labelSmall: { fontFamily: fontFamilies.display, fontSize: 15, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.bodyBold, fontSize: 21, lineHeight: 29 },
  captionCompact: { fontFamily: fontFamilies.bodyBold, fontSize: 18, lineHeight: 24 },
  captionLarge: { fontFamily: fontFamilies.bodyBold, fontSize: 25, lineHeight: 33 },
  body: { fontFamily: fontFamilies.body, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fontFamilies.bodyBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.body, fontSize: 14, lineHeight: 19 },
  smallBold: { fontFamily: fontFamilies.bodyBold, fontSize: 14, lineHeight: 19 },
  tileName: { fontFamily: fontFamilies.bodyBold, fontSize: 13, lineHeight: 16 },
};

export const maxFontScales = { child: 1.3, parent: 2 };
