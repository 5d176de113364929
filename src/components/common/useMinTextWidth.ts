import { useWindowDimensions } from 'react-native';
import { estimateLongestWordWidth, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';
import { MAX_FONT_SCALE } from './AppText';

/** Returns about the width in dp that `text` needs to wrap only between its words. */
export function useMinTextWidth(text: string, variant: TextVariant): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return estimateLongestWordWidth(text, TEXT_VARIANTS[variant].fontSize * fontScale);
}
