import type { Goal, Interval } from '../../src/domain/exercise';
import { chooseSplitSize } from '../../src/services/monitor/pm5/commandFrames';
import { WORKOUT_TYPE } from '../../src/services/monitor/pm5/enums';

/** The workout that is loaded on the monitor. */
export interface Program {
  workoutType: number;
  /** Empty in Just Row. A fixed-interval workout repeats its one step until it is terminated. */
  steps: Interval[];
  /** Null in an interval workout. */
  split: Goal | null;
}

export type SetupInterval = Goal & Partial<Interval>;

/** What an athlete can set up in the monitor's own menu. */
export type WorkoutSetup =
  | { type: 'piece'; goal: Goal; splitSize?: number }
  | { type: 'fixedIntervals'; interval: SetupInterval }
  | { type: 'variableIntervals'; intervals: SetupInterval[] };

export const JUST_ROW: Program = {
  workoutType: WORKOUT_TYPE.justRow,
  steps: [],
  split: { type: 'time', value: 300 },
};

function createStep(interval: SetupInterval): Interval {
  return { restSec: 0, targetPace500Tenths: null, ...interval };
}

export function createProgram(setup: WorkoutSetup): Program {
  switch (setup.type) {
    case 'piece':
      return {
        workoutType: WORKOUT_TYPE[setup.goal.type],
        steps: [createStep(setup.goal)],
        split: { type: setup.goal.type, value: setup.splitSize ?? chooseSplitSize(setup.goal) },
      };
    case 'fixedIntervals':
      return {
        workoutType: WORKOUT_TYPE[`${setup.interval.type}Intervals`],
        steps: [createStep(setup.interval)],
        split: null,
      };
    case 'variableIntervals':
      return {
        workoutType: WORKOUT_TYPE.variableIntervals,
        steps: setup.intervals.map(createStep),
        split: null,
      };
  }
}

export function getStep(program: Program, index: number): Interval | null {
  const isRepeating =
    program.workoutType === WORKOUT_TYPE.timeIntervals ||
    program.workoutType === WORKOUT_TYPE.distanceIntervals;
  return program.steps[isRepeating ? 0 : index] ?? null;
}
