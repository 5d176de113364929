import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { runScript } from '../node/commandLine';
import { replayCapture, type ReplayedWorkout } from './replay/replayCapture';

/** The monitor rounds each split, so a total gets one more unit for each further split. */
const SPLIT_TOLERANCE = { tenths: 2, metres: 1 };

const expectedWorkoutSchema = z.object({
  state: z.string(),
  totalTimeTenths: z.number(),
  distanceM: z.number(),
  workSplits: z.array(z.tuple([z.number(), z.number()])),
  restDistanceM: z.number().optional(),
  strokeCount: z.number().optional(),
});
const expectationsSchema = z.record(z.string(), z.array(expectedWorkoutSchema));
type ExpectedWorkout = z.infer<typeof expectedWorkoutSchema>;

type Value = number | string | null | undefined;

/** Returns the difference as a message, or nothing. An undefined `expected` accepts any value. */
function compareValue(name: string, actual: Value, expected: Value, tolerance = 0): string[] {
  const isWithinTolerance =
    typeof actual === 'number' &&
    typeof expected === 'number' &&
    Math.abs(actual - expected) <= tolerance;
  return expected === undefined || actual === expected || isWithinTolerance
    ? []
    : [`${name} is ${actual}, expected ${expected}`];
}

function compareWorkout(actual: ReplayedWorkout, expected: ExpectedWorkout): string[] {
  const { tenths, metres } = SPLIT_TOLERANCE;
  const splits = actual.splits.filter(split => !split.isRest);
  const roundingTolerance = expected.workSplits.length - 1;
  return [
    compareValue('state', actual.state, expected.state),
    compareValue(
      'totalTimeTenths',
      actual.totalTimeTenths,
      expected.totalTimeTenths,
      tenths + roundingTolerance,
    ),
    compareValue('distanceM', actual.distanceM, expected.distanceM, metres + roundingTolerance),
    compareValue(
      'restDistanceM',
      actual.restDistanceM,
      expected.restDistanceM,
      metres + roundingTolerance,
    ),
    compareValue('strokeCount', actual.strokeCount, expected.strokeCount),
    compareValue('split count', splits.length, expected.workSplits.length),
    ...expected.workSplits.flatMap(([timeTenths, distanceM], index) => [
      compareValue(`split ${index + 1} timeTenths`, splits[index]?.timeTenths, timeTenths, tenths),
      compareValue(`split ${index + 1} distanceM`, splits[index]?.distanceM, distanceM, metres),
    ]),
  ].flat();
}

/** Replays each capture that `expected.json` in the directory names, and prints the differences. */
async function checkCaptures(args: string[]): Promise<void> {
  if (args.length !== 1) {
    throw new Error('Usage: tsx dev/scripts/checkCaptures.ts DIRECTORY');
  }
  const [directory] = args;
  const expectedText = await readFile(join(directory, 'expected.json'), 'utf8');
  const expectations = Object.entries(expectationsSchema.parse(JSON.parse(expectedText)));
  let failureCount = 0;
  for (const [name, expected] of expectations) {
    const actual = await replayCapture(await readFile(join(directory, `${name}.jsonl`), 'utf8'));
    const differences =
      actual.length === expected.length
        ? actual.flatMap((workout, index) => compareWorkout(workout, expected[index]))
        : compareValue('workout count', actual.length, expected.length);
    failureCount += differences.length > 0 ? 1 : 0;
    console.log(
      differences.length > 0 ? `FAIL ${name}: ${differences.join('; ')}` : `ok   ${name}`,
    );
  }
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${expectations.length} captures differ from expected.json`);
  }
}

runScript(checkCaptures);
