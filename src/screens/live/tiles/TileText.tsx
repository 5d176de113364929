import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '../../../components';
import { TEXT_VARIANTS } from '../../../theme/typography';
import { useDisplay } from '../useDisplay';

/** One line of text whose height is known in advance, so that the value can take the rest. */
export function TileText({
  variant = 'caption',
  color = 'textSecondary',
  style,
  ...textProps
}: ComponentProps<typeof AppText>): ReactElement {
  const { textScale } = useDisplay();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const font = { fontSize: fontSize * textScale, lineHeight: lineHeight * textScale };
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={[font, style]}
      {...textProps}
    />
  );
}
