import { useWindowDimensions } from 'react-native';
import { estimateLongestWordWidth, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';
import { MAX_FONT_SCALE } from './AppText';

/** Returns a function that estimates the dp that a text needs to wrap only between its words. */
export function useMinTextWidth(variant: TextVariant): (text: string) => number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return text => estimateLongestWordWidth(text, TEXT_VARIANTS[variant].fontSize * fontScale);
}
