export const colors = {
  background: '#101014',
  bar: '#0D0F14',
  card: '#1A1C22',
  raised: '#30343F',
  border: '#23262F',
  text: '#FFFFFF',
  mutedText: '#A8A8B3',
  darkText: '#101014',
  primary: '#2563EB',
  primaryText: '#7FB0FF',
  recording: '#FF5A36',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#EF4444',
  dangerText: '#F87171',
  inactive: '#3A3E4A',
  completedLine: '#8A93A6',
  scrim: 'rgba(0, 0, 0, 0.6)',
  mapLabel: 'rgba(255, 255, 255, 0.82)',
  mapBackground: '#E8E6DC',
  transparent: 'transparent',
  slopeBands: ['#FADE3C', '#F7901E', '#E2322E', '#9B51D0'],
  avatars: ['#7C3AED', '#0E7490', '#B45309', '#BE185D', '#047857', '#4F46E5'],
};

export const toneColors = {
  info: colors.primaryText,
  success: colors.success,
  warning: colors.warning,
  danger: colors.dangerText,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { button: 12, card: 16, sheet: 20, round: 999 };
export const sizes = { button: 52, mapButton: 48, touchTarget: 44 };
export const shadows = { floating: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.3)' } };

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

const tabularFigures = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 46,
    lineHeight: 54,
    letterSpacing: -1,
    ...tabularFigures,
  },
  screenTitle: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  sheetTitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  stat: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
    ...tabularFigures,
  },
  smallStat: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, ...tabularFigures },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
};
