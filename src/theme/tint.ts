export const TINT_OPACITIES = { fill: 0.13, border: 0.4, hero: 0.28 } as const;

/** Returns `color`, which must have the form `#RRGGBB`, at `opacity` from 0 to 1. */
export function tintColor(color: string, opacity: number = TINT_OPACITIES.fill): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** Returns the fill and edge of a surface that shows a state. */
export function getTintedSurface(color: string): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: tintColor(color),
    borderColor: tintColor(color, TINT_OPACITIES.border),
  };
}
