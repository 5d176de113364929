import type { Direction } from './direction';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const SPACE_BEFORE_UNIT = /(\d) (?=(?:m|km|min)(?:$|[\s.,]))/g;
/** From a sign, digit or Latin letter to the last one before a Hebrew or Arabic letter or a `·`. */
const LEFT_TO_RIGHT_RUN = /[+−/]?[\dA-Za-z](?:[^\u0590-\u08ff\u200f·\n]*[\dA-Za-z%])?/g;

function isolateMeasure(run: string): string {
  return /^\/|\d/.test(run) ? LEFT_TO_RIGHT_ISOLATE + run + POP_DIRECTIONAL_ISOLATE : run;
}

/**
 * Keeps each number in `text` on one line with its unit. In right-to-left text it also keeps the
 * order of a measure, since the bidirectional algorithm would show `4 × 500 m` as `m 500 × 4`.
 */
export function protectMeasures(text: string, direction: Direction): string {
  const joinedText = text.replace(SPACE_BEFORE_UNIT, '$1\u00a0');
  return direction === 'rtl' ? joinedText.replace(LEFT_TO_RIGHT_RUN, isolateMeasure) : joinedText;
}
