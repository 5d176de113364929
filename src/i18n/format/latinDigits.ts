/** Arabic-Indic, Persian and Bengali: the default digits of some of the app's locales. */
const LOCAL_DIGIT_SETS = ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '০১২৩৪৫৬৭৮৯'];

const LATIN_CHARACTERS = new Map([
  ...LOCAL_DIGIT_SETS.flatMap(digits =>
    [...digits].map((digit, value): [string, string] => [digit, String(value)]),
  ),
  ['\u066a', '%'],
  ['\u066b', '.'],
  ['\u066c', ','],
]);
const LOCAL_CHARACTER = new RegExp(`[${[...LATIN_CHARACTERS.keys()].join('')}]`, 'g');

/** Converts the output of an Intl formatter, because Hermes on iOS ignores `-u-nu-latn`. */
export function convertToLatinDigits(text: string): string {
  return text.replace(LOCAL_CHARACTER, character => LATIN_CHARACTERS.get(character) ?? character);
}
