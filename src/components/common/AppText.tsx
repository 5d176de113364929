import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ForegroundColorName } from '../../theme';
import { needsSystemFont, type TextVariant } from '../../theme/typography';
import { useDirection } from './direction';
import { protectMeasures } from './measureText';
import {
  ALIGN_STYLES,
  DIRECTION_STYLES,
  INTER_STYLES,
  SYSTEM_FONT_STYLES,
  useColorStyles,
} from './textStyles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColorName;
  align?: keyof typeof ALIGN_STYLES;
}

export const MAX_FONT_SCALE = 1.6;

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align = 'start',
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  const direction = useDirection();
  const hasSystemFont = [children]
    .flat()
    .some(child => typeof child === 'string' && needsSystemFont(child));
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        (hasSystemFont ? SYSTEM_FONT_STYLES : INTER_STYLES)[variant],
        colorStyles[color],
        ALIGN_STYLES[align],
        DIRECTION_STYLES[direction],
        style,
      ]}
    >
      {typeof children === 'string' ? protectMeasures(children, direction) : children}
    </Text>
  );
}
