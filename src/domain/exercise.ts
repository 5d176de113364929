import type { GhostTarget, Goal, SplitRole } from './workout';

export type { Goal };

export interface Interval extends Goal {
  restSec: number;
  targetPace500Tenths: number | null;
}

/** One interval on the monitor. A warm-up and a cool-down are steps too. */
export interface ExerciseStep extends Interval {
  role: SplitRole;
}

/** A position of a recorded ghost; both values ascend along a trace. */
export interface GhostPoint {
  elapsedTenths: number;
  distanceDm: number;
}

interface ExerciseBase {
  planId: string | null;
  /** Becomes the workout's name; empty if unnamed. */
  name: string;
}

export interface IntervalExercise extends ExerciseBase {
  type: 'intervals';
  steps: ExerciseStep[];
}

interface PieceExercise extends ExerciseBase {
  type: 'piece';
  goal: Goal;
}

export interface GhostExercise extends ExerciseBase {
  type: 'ghost';
  target: GhostTarget;
  /** A past effort, from 0 to `target`; null for a ghost at even pace. */
  trace: GhostPoint[] | null;
}

/** What the app programs on the monitor and then guides. */
export type Exercise = IntervalExercise | PieceExercise | GhostExercise;

export const START_POINT: GhostPoint = { elapsedTenths: 0, distanceDm: 0 };

/** A `Goal`, or a goal of the monitor, which can also be in calories. */
type ComparableGoal = { type: string; value: number } | null;

export function isSameGoal(first: ComparableGoal, second: ComparableGoal): boolean {
  return first?.type === second?.type && first?.value === second?.value;
}
