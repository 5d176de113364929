/** Each family is the name of a file in assets/fonts, which is also its PostScript name. */
export const INTER_FAMILIES = {
  '400': 'Inter-Regular',
  '500': 'Inter-Medium',
  '600': 'Inter-SemiBold',
  '700': 'Inter-Bold',
} as const;

export const NUMBER_FAMILY = 'BarlowSemiCondensed-SemiBold';

/** Advance of one tabular digit of `NUMBER_FAMILY`, and its line height, per unit of font size. */
export const NUMBER_METRICS = { digitWidth: 0.52, lineHeight: 1.2 } as const;

export interface TextVariantSpec {
  fontSize: number;
  lineHeight: number;
  fontWeight: keyof typeof INTER_FAMILIES;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

export const TEXT_VARIANTS = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  unit: { fontSize: 13, lineHeight: 16, fontWeight: '500' },
  small: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Armenian through the Indic and South-East Asian blocks, CJK, Hangul and presentation forms. */
const SCRIPTS_MISSING_IN_INTER = /[\u0531-\u1c7f\u2e80-\ud7ff\uf900-\ufdff\ufe70-\ufefc]/;

export function needsSystemFont(text: string): boolean {
  return SCRIPTS_MISSING_IN_INTER.test(text);
}

/** Generous average advance of a Latin character, per unit of font size. */
const LATIN_CHARACTER_WIDTH = 0.57;
/** Characters of another width, which is given in average Latin characters. No two sets overlap. */
const RELATIVE_WIDTHS = [
  { pattern: /[mwMW]/g, width: 1.5 },
  // Greek and Cyrillic.
  { pattern: /[\u0370-\u04ff]/g, width: 1.12 },
  // Devanagari and Bengali.
  { pattern: /[\u0900-\u09ff]/g, width: 1.4 },
  // Tamil, whose virama and short vowel signs add little to their consonant.
  { pattern: /[\u0b80-\u0bbe\u0bc2-\u0bcc]/g, width: 2.1 },
  { pattern: /[\u0bbf-\u0bc1\u0bcd]/g, width: 0 },
  // CJK and Hangul.
  { pattern: /[\u2e80-\ud7ff]/g, width: 1.9 },
];
/** White space, hyphens, and the scripts in which a line may end after any character. */
const WORD_BOUNDARY = /[\s\-\u00ad\u0e00-\u0e7f\u2e80-\ud7ff]/;

/** Returns the number of Latin characters that are about as wide as `text`. */
export function measureLatinLength(text: string): number {
  return RELATIVE_WIDTHS.reduce(
    (length, { pattern, width }) => length + (text.match(pattern)?.length ?? 0) * (width - 1),
    text.length,
  );
}

/** A word that gets exactly its estimated width can still wrap; this factor prevents that. */
export const WORD_WIDTH_MARGIN = 1.1;

/** Text cannot be measured before layout, so this counts characters. The result is in dp. */
export function estimateLongestWordWidth(text: string, fontSize: number): number {
  const longestLength = Math.max(...text.split(WORD_BOUNDARY).map(measureLatinLength));
  return longestLength * LATIN_CHARACTER_WIDTH * fontSize;
}
