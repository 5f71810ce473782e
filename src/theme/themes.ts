/** A meaning with a text colour in `colors` and a background in `tints`. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral' | 'violet';

const NAVY = '#152D5E';
const BLUE = '#2563EB';
const WHITE = '#FFFFFF';

const lightColors = {
  page: WHITE,
  card: WHITE,
  fill: '#F1F5F9',
  outline: '#E2E8F0',
  text: '#111827',
  secondaryText: '#5B6472',
  primary: NAVY,
  onPrimary: WHITE,
  destructive: '#B91C1C',
  activeTab: NAVY,

  accent: BLUE,
  success: '#15803D',
  warning: '#92400E',
  danger: '#B91C1C',
  neutral: '#5B6472',
  violet: '#6D28D9',

  gradientStart: BLUE,
  gradientMiddle: '#1D4ED8',
  gradientEnd: NAVY,
  onGradientFill: '#FFFFFF26',
  onGradientOutline: '#FFFFFF38',

  switchOn: '#10B981',
  switchOff: '#94A3B8',
  pausedRing: '#F59E0B',
  problemRing: '#EF4444',
  pickupMarker: '#10B981',
  destinationMarker: '#EF4444',
  chartBlue: '#3B82F6',
  chartPaleBlue: '#93C5FD',
  chartAmber: '#F59E0B',
  chartViolet: '#8B5CF6',
  chartRed: '#EF4444',
  chartGrey: '#94A3B8',
  scrim: '#0B132099',
  shadow: '#152D5E33',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tints: Record<Tone, string>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: {
    accent: '#EFF6FF',
    success: '#DCFCE7',
    warning: '#FEF3C7',
    danger: '#FEE2E2',
    neutral: lightColors.fill,
    violet: '#EDE9FE',
  },
};

const darkColors: Theme['colors'] = {
  ...lightColors,
  page: '#0B1320',
  card: '#1A2438',
  fill: '#FFFFFF14',
  outline: '#2E3B52',
  text: WHITE,
  secondaryText: '#94A3B8',
  primary: BLUE,
  activeTab: '#60A5FA',
  accent: '#60A5FA',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
  neutral: '#94A3B8',
  violet: '#C4B5FD',
  switchOff: '#64748B',
  scrim: '#000000B3',
  shadow: '#00000066',
};

/** 15% opacity, as the last byte of a `#RRGGBBAA` colour. */
const TINT_ALPHA = '26';

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tints: {
    accent: darkColors.accent + TINT_ALPHA,
    success: darkColors.success + TINT_ALPHA,
    warning: darkColors.warning + TINT_ALPHA,
    danger: darkColors.danger + TINT_ALPHA,
    neutral: darkColors.fill,
    violet: darkColors.violet + TINT_ALPHA,
  },
};
