const LIGHT_COLORS = {
  backdrop: '#EFF6FF',
  shadow: '#DDE4EE',
  badgeRing: '#FFFFFF',
  paper: '#FFFFFF',
  textLine: '#CBD5E1',
  paleBlue: '#DBEAFE',
  lightBlue: '#93C5FD',
  blue: '#2563EB',
  darkBlue: '#1E40AF',
  navy: '#152D5E',
  gold: '#FBBF24',
  darkGold: '#F59E0B',
  green: '#10B981',
  red: '#EF4444',
};

export type IllustrationColors = typeof LIGHT_COLORS;

export const ILLUSTRATION_COLORS: Record<'light' | 'dark', IllustrationColors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    backdrop: '#1C2C4C',
    shadow: '#060B14',
    badgeRing: '#111B2E',
    paper: '#F1F5F9',
    paleBlue: '#C7DBFA',
  },
};

/** The start and end colour of each diagonal gradient. */
export const ILLUSTRATION_GRADIENTS = {
  blue: ['#60A5FA', '#1D4ED8'],
  green: ['#34D399', '#059669'],
  amber: ['#FBBF24', '#EA8A06'],
  red: ['#F87171', '#DC2626'],
} as const;

export type IllustrationGradientName = keyof typeof ILLUSTRATION_GRADIENTS;
