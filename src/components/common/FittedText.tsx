import { useState, type ReactElement } from 'react';
import { TEXT_VARIANTS, WORD_WIDTH_MARGIN } from '../../theme/typography';
import { AppText, type AppTextProps } from './AppText';
import { useMinTextWidth } from './useMinTextWidth';

interface FittedTextProps extends Omit<AppTextProps, 'children' | 'onLayout'> {
  children: string;
}

const MIN_SHRINK_FACTOR = 0.7;

/** Text that shrinks until its longest word fits a line. Its parent must determine its width. */
export function FittedText({
  variant = 'body',
  style,
  children,
  ...textProps
}: FittedTextProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const getMinTextWidth = useMinTextWidth(variant);
  const wordWidth = getMinTextWidth(children) * WORD_WIDTH_MARGIN;
  const shrinkFactor = Math.max(width / wordWidth, MIN_SHRINK_FACTOR);
  const shrunkFont = { fontSize: TEXT_VARIANTS[variant].fontSize * shrinkFactor, letterSpacing: 0 };
  return (
    <AppText
      {...textProps}
      variant={variant}
      // A hidden screen measures 0.
      onLayout={event => setWidth(event.nativeEvent.layout.width || Infinity)}
      style={[style, shrinkFactor < 1 && shrunkFont]}
    >
      {children}
    </AppText>
  );
}
