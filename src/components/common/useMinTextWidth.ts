import { useWindowDimensions } from 'react-native';
import { estimateLongestWordWidth, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';
import { MAX_FONT_SCALE } from './AppText';

/** The `label` variant has spaced capitals. */
const LABEL_WIDTH_FACTOR = 1.4;

/** Returns a function that estimates the dp that a text needs to wrap only between its words. */
export function useMinTextWidth(variant: TextVariant): (text: string) => number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fontSize = TEXT_VARIANTS[variant].fontSize * fontScale;
  const widthFactor = variant === 'label' ? LABEL_WIDTH_FACTOR : 1;
  return text => estimateLongestWordWidth(text, fontSize) * widthFactor;
}
