/** All lengths are in dp. */
export const spacing = { xs: 4, sm: 8, gap: 10, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 6, control: 12, tile: 14, card: 18, sheet: 24, round: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 50,
  row: 56,
  maxContentWidth: 640,
  maxDialogWidth: 520,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;
