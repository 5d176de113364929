import { StyleSheet, type TextStyle } from 'react-native';
import { createThemedStyles, type ForegroundColorName } from '../../theme';
import {
  INTER_FAMILIES,
  TEXT_VARIANTS,
  type TextVariant,
  type TextVariantSpec,
} from '../../theme/typography';

// Text is the most frequent element, so its styles are created once and not in each render.

/** The scripts that take the system font have no capitals and finer detail than Latin. */
const MIN_SYSTEM_FONT_SIZE = 12;

function createVariantStyles(
  getStyle: (spec: TextVariantSpec) => TextStyle,
): Record<TextVariant, TextStyle> {
  const entries = Object.entries(TEXT_VARIANTS).map(([variant, spec]) => [variant, getStyle(spec)]);
  return StyleSheet.create<Record<TextVariant, TextStyle>>(Object.fromEntries(entries));
}

export const INTER_STYLES = createVariantStyles(({ fontWeight, ...spec }) => ({
  ...spec,
  fontFamily: INTER_FAMILIES[fontWeight],
}));

/** System fonts keep their own line height, and letter spacing would break joined scripts. */
export const SYSTEM_FONT_STYLES = createVariantStyles(
  ({ fontSize, fontWeight, textTransform }) => ({
    fontSize: Math.max(fontSize, MIN_SYSTEM_FONT_SIZE),
    fontWeight,
    textTransform,
  }),
);

export const ALIGN_STYLES = StyleSheet.create({
  start: { textAlign: 'start' },
  center: { textAlign: 'center' },
  end: { textAlign: 'end' },
});

export const DIRECTION_STYLES = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});

export const useColorStyles = createThemedStyles<Record<ForegroundColorName, TextStyle>>(
  ({ colors }) => ({
    textPrimary: { color: colors.textPrimary },
    textSecondary: { color: colors.textSecondary },
    accent: { color: colors.accent },
    success: { color: colors.success },
    danger: { color: colors.danger },
    warning: { color: colors.warning },
    onAccent: { color: colors.onAccent },
    onZoneFill: { color: colors.onZoneFill },
  }),
);
