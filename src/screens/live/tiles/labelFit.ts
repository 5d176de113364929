import {
  estimateLongestWordWidth,
  measureLatinLength,
  TEXT_VARIANTS,
  WORD_WIDTH_MARGIN,
} from '../../../theme/typography';

/** Generous average advance of a character of each text variant, in dp at a text scale of 1. */
const CHARACTER_WIDTHS = { label: 8.8, caption: 7.3, small: 6 };
const MIN_FONT_SIZE = 8;

interface LabelFit {
  variant: keyof typeof CHARACTER_WIDTHS;
  lineCount: number;
  /** In dp, with the text scale applied. */
  fontSize: number;
  /** In dp, with the text scale applied. */
  height: number;
}

/**
 * Returns `preferredVariant` if `label` fits `width`, else the smallest one on up to two lines, at a
 * font size at which its longest word fits one line.
 */
export function fitLabel(
  label: string,
  width: number,
  preferredVariant: 'label' | 'caption',
  textScale: number,
): LabelFit {
  const widthPerCharacter = width / textScale / measureLatinLength(label);
  const variant =
    widthPerCharacter >= CHARACTER_WIDTHS[preferredVariant] ? preferredVariant : 'small';
  const lineCount = widthPerCharacter >= CHARACTER_WIDTHS.small ? 1 : 2;
  const height = Math.max(
    TEXT_VARIANTS.caption.lineHeight,
    lineCount * TEXT_VARIANTS[variant].lineHeight,
  );
  const wordWidthEm = estimateLongestWordWidth(label, 1) * WORD_WIDTH_MARGIN;
  const maxFontSize = Math.max(width / wordWidthEm, MIN_FONT_SIZE);
  const fontSize = Math.min(TEXT_VARIANTS[variant].fontSize * textScale, maxFontSize);
  return { variant, lineCount, fontSize, height: height * textScale };
}
