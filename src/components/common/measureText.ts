import type { Direction } from './direction';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** The space before a unit, or the one that groups thousands in a translated `2 000 m`. */
const SPACE_IN_MEASURE = /(\d) (?=(?:000|m|km|min)(?:$|[\s.,]))/g;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;
/** From a sign, digit or Latin letter to the last one before a Hebrew or Arabic letter or a `·`. */
const LEFT_TO_RIGHT_RUN = /[+−/]?[\dA-Za-z](?:[^\u0590-\u08ff\u200f·\n]*[\dA-Za-z%])?/g;

function isolate(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

function isolateLeftToRightParts(text: string): string {
  if (RIGHT_TO_LEFT_LETTER.test(text)) {
    return text.replace(LEFT_TO_RIGHT_RUN, run => (/^\/|\d/.test(run) ? isolate(run) : run));
  }
  // A name or a note in another script keeps its punctuation in place. An isolate ends with its line.
  return text.replace(/.+/g, isolate);
}

/**
 * Keeps each number in `text` on one line with its unit. In right-to-left text it also keeps the
 * order of a measure, since the bidirectional algorithm would show `4 × 500 m` as `m 500 × 4`.
 */
export function protectMeasures(text: string, direction: Direction): string {
  const joinedText = text.replace(SPACE_IN_MEASURE, '$1\u00a0');
  return direction === 'rtl' ? isolateLeftToRightParts(joinedText) : joinedText;
}
