export { createThemedStyles } from './createThemedStyles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export {
  THEMES,
  type ForegroundColorName,
  type Theme,
  type ThemeColors,
  type Tone,
} from './themes';
export { getTintedSurface, TINT_OPACITIES, tintColor } from './tint';
export { opacities, radii, sizes, spacing } from './tokens';
export { NUMBER_METRICS, type TextVariant } from './typography';
export { useWindowClass, type WindowClass } from './useWindowClass';
