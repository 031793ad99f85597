// Text styles. Weight is selected by font family, because Android does not map `fontWeight` to loaded fonts.
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPE_SCALE = {
  tabTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  hero: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  header: { fontFamily: FONT_FAMILY.semibold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
  groupCaption: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};
