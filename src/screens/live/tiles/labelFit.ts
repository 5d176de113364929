import { TEXT_VARIANTS } from '../../../theme/typography';

/** Generous average advance of a character of each text variant, in dp at a text scale of 1. */
const CHARACTER_WIDTHS = { label: 8.8, caption: 6.9, small: 6 };

export interface LabelFit {
  variant: keyof typeof CHARACTER_WIDTHS;
  lineCount: number;
  /** In dp, with the text scale applied. */
  height: number;
}

/** Returns `preferredVariant` if `label` fits `width`, else the smallest one on up to two lines. */
export function fitLabel(
  label: string,
  width: number,
  preferredVariant: 'label' | 'caption',
  textScale: number,
): LabelFit {
  const widthPerCharacter = width / textScale / label.length;
  const variant =
    widthPerCharacter >= CHARACTER_WIDTHS[preferredVariant] ? preferredVariant : 'small';
  const lineCount = widthPerCharacter >= CHARACTER_WIDTHS.small ? 1 : 2;
  const height = Math.max(
    TEXT_VARIANTS.caption.lineHeight,
    lineCount * TEXT_VARIANTS[variant].lineHeight,
  );
  return { variant, lineCount, height: height * textScale };
}
