export const spacing = {
  tiny: 2,
  extraSmall: 4,
  small: 8,
  medium: 12,
  large: 16,
  extraLarge: 24,
  huge: 32,
} as const;

export const radii = { small: 8, control: 12, card: 16, pill: 20, sheet: 24, full: 999 } as const;

export const borderWidths = { regular: 1, selected: 2, ring: 3 } as const;

export const iconSizes = { small: 14, medium: 20, large: 24, extraLarge: 28 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  field: 56,
  powerButton: 56,
  progressTrack: 8,
  narrowWindow: 360,
  maxDialogWidth: 360,
  maxContentWidth: 480,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

export const durationsMs = { short: 160 } as const;
