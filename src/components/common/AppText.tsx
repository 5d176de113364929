import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme, type ForegroundColorName } from '../../theme';
import {
  INTER_FAMILIES,
  needsSystemFont,
  TEXT_VARIANTS,
  type TextVariant,
  type TextVariantSpec,
} from '../../theme/typography';
import { useDirection } from './direction';
import { protectMeasures } from './measureText';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColorName;
  align?: 'start' | 'center' | 'end';
}

export const MAX_FONT_SCALE = 1.6;
/** The scripts that take the system font have no capitals and finer detail than Latin. */
const MIN_SYSTEM_FONT_SIZE = 12;

/** System fonts keep their own line height, and letter spacing would break joined scripts. */
function getFontStyle(variant: TextVariant, text: string): TextStyle {
  const { fontWeight, ...spec }: TextVariantSpec = TEXT_VARIANTS[variant];
  return needsSystemFont(text)
    ? {
        fontSize: Math.max(spec.fontSize, MIN_SYSTEM_FONT_SIZE),
        textTransform: spec.textTransform,
        fontWeight,
      }
    : { ...spec, fontFamily: INTER_FAMILIES[fontWeight] };
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align = 'start',
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const writingDirection = useDirection();
  const text = [children]
    .flat()
    .filter(child => typeof child === 'string')
    .join('');
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        getFontStyle(variant, text),
        { color: colors[color], textAlign: align, writingDirection },
        style,
      ]}
    >
      {typeof children === 'string' ? protectMeasures(children, writingDirection) : children}
    </Text>
  );
}
