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
const NON_LATIN_CHARACTER = /[\u0370-\ud7ff]/;
/** The width of other characters, in Latin characters. The first match applies. */
const RELATIVE_WIDTHS = [
  // Greek and Cyrillic.
  { pattern: /[\u0370-\u04ff]/, width: 1.12 },
  // Tamil's virama and short vowel signs add little to their consonant.
  { pattern: /[\u0bbf-\u0bc1\u0bcd]/, width: 0 },
  { pattern: /[\u0b80-\u0bff]/, width: 2.1 },
  // The other Indic scripts, and then CJK and Hangul.
  { pattern: /[\u0900-\u0dff]/, width: 1.4 },
  { pattern: /[\u2e80-\ud7ff]/, width: 1.9 },
];
/** White space, hyphens, and the scripts in which a line may end after any character. */
const WORD_BOUNDARY = /[\s\-\u00ad\u0e00-\u0e7f\u2e80-\ud7ff]/;

function getRelativeWidth(character: string): number {
  return RELATIVE_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ?? 1;
}

/** Returns the number of Latin characters that are about as wide as `text`. */
export function measureLatinLength(text: string): number {
  if (!NON_LATIN_CHARACTER.test(text)) {
    return text.length;
  }
  return [...text].reduce((length, character) => length + getRelativeWidth(character), 0);
}

/** A word that gets exactly its estimated width can still wrap; this factor prevents that. */
export const WORD_WIDTH_MARGIN = 1.1;

/** Text cannot be measured before layout, so this counts characters. The result is in dp. */
export function estimateLongestWordWidth(text: string, fontSize: number): number {
  const longestLength = Math.max(...text.split(WORD_BOUNDARY).map(measureLatinLength));
  return longestLength * LATIN_CHARACTER_WIDTH * fontSize;
}
