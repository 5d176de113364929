import { createThemedStyles, tintColor, type ForegroundColorName } from '../../theme';

export type ControlVariant = 'primary' | 'secondary' | 'surface' | 'danger' | 'text';

export const CONTROL_FOREGROUNDS: Record<ControlVariant, ForegroundColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  surface: 'textPrimary',
  danger: 'danger',
  text: 'accent',
};

export const useControlBackgrounds = createThemedStyles(({ colors }) => ({
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised },
  surface: { backgroundColor: colors.surface },
  danger: { backgroundColor: tintColor(colors.danger) },
  text: {},
}));
