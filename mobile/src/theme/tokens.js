export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { sm: 8, md: 14, lg: 20, pill: 999 };

export const sizes = { touchTarget: 44, control: 52, tabBar: 66, maxContentWidth: 560 };

export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const fontAssets = {
  [fonts.medium]: require('../../assets/fonts/PlusJakartaSans-Medium.ttf'),
  [fonts.semibold]: require('../../assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/PlusJakartaSans-Bold.ttf'),
  [fonts.extraBold]: require('../../assets/fonts/PlusJakartaSans-ExtraBold.ttf'),
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};

/** The most that the system's text size enlarges any text. */
export const MAX_FONT_SCALE = 2;

export const shadows = {
  raised: '0 1px 3px rgba(12, 18, 16, 0.16)',
  floating: '0 8px 24px rgba(12, 18, 16, 0.14)',
};

/** The color names for each meaning that a badge, notice or icon tile can have. */
export const tones = {
  neutral: { foreground: 'textSubtle', background: 'surfaceSunken' },
  brand: { foreground: 'brand', background: 'brandSoft' },
  private: { foreground: 'private', background: 'privateSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};
