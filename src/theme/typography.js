// Android resolves a bundled font by file name and falls back to the system
// font when fontWeight is also set, so each weight is its own fontFamily.
export const fonts = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 26,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 20,
    lineHeight: 27,
    letterSpacing: -0.2,
  },
  header: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
  sectionLabel: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

/** Largest text scale for headers, the tab bar and badges, whose width cannot grow. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
