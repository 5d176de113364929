import { sum } from 'd3-array';
import type { Size } from './tileGrid';

/** Advance widths of Barlow Semi Condensed SemiBold with tabular figures, in em. */
const DIGIT_WIDTH_EM = 0.507;
const PUNCTUATION_WIDTHS_EM: Record<string, number> = {
  ':': 0.304,
  '.': 0.242,
  ',': 0.232,
  '–': 0.422,
  '+': 0.465,
  '−': 0.465,
  '\u00a0': 0.2,
  '\u202f': 0.2,
};
/** Covers a character that the system font draws, such as an Arabic-Indic digit. */
const FALLBACK_WIDTH_EM = 0.62;

/** Short values are sized as if this wide, so that equal tiles have similar digits. */
const MIN_TEXT_WIDTH_EM = 2.1;
const MIN_FONT_SIZE = 11;
const MIN_FONT_SIZE_WITH_SUFFIX = 17;

/** Advance widths of Inter Medium, in em, rounded up. */
const UNIT_WIDE_LETTER_EM = 1.01;
const UNIT_LETTER_EM = 0.62;

export function measureValueEm(text: string): number {
  return sum(text, character =>
    /\d/.test(character) ? DIGIT_WIDTH_EM : (PUNCTUATION_WIDTHS_EM[character] ?? FALLBACK_WIDTH_EM),
  );
}

export function measureUnitEm(unit: string): number {
  return sum(unit, character => (/[mwMW%]/.test(character) ? UNIT_WIDE_LETTER_EM : UNIT_LETTER_EM));
}

interface ValueExtent {
  text: string;
  /** The widest text that the value takes in an ordinary workout. */
  widestText: string;
  /** Width in dp of what follows the value on its line. */
  suffixWidth: number;
}

/**
 * Returns the font size at which the value fills `box`, at a line height of 1 em. `text` matters
 * only when it is wider than `widestText`, as a time is after the first hour.
 */
export function computeValueFontSize(
  box: Size,
  { text, widestText, suffixWidth }: ValueExtent,
): number {
  const widthEm = Math.max(measureValueEm(widestText), measureValueEm(text));
  const fontSize = Math.min(
    (box.width - suffixWidth) / widthEm,
    box.width / MIN_TEXT_WIDTH_EM,
    box.height,
  );
  return Math.max(MIN_FONT_SIZE, Math.floor(fontSize));
}

/** Leaves out a suffix, such as a long translated unit, that would make the digits illegible. */
export function fitValue(box: Size, extent: ValueExtent): { fontSize: number; hasSuffix: boolean } {
  const sizeWithSuffix = computeValueFontSize(box, extent);
  const sizeAlone = computeValueFontSize(box, { ...extent, suffixWidth: 0 });
  const hasSuffix =
    extent.suffixWidth > 0 && sizeWithSuffix >= Math.min(sizeAlone, MIN_FONT_SIZE_WITH_SUFFIX);
  return { fontSize: hasSuffix ? sizeWithSuffix : sizeAlone, hasSuffix };
}
