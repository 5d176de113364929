import type { KnownWorkout } from '../../../db/knownWorkouts';
import { getLocalDate } from '../../../domain/localTime';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../domain/units';
import type { WorkoutDetail } from '../../../domain/workout';

const TOTALS_TOLERANCE = { distanceM: 1, timeTenths: 10 };
const SAME_START_MS = 1000;
const NEAR_START_MS = 2 * MS_PER_MINUTE;
/** The most that the last stroke of a piece can precede its finish. */
const LAST_STROKE_TOLERANCE = { distanceM: 30, timeTenths: 80 };
/** The share of the work that the last strokes of many short intervals can leave uncovered. */
const INTERVALS_TOLERANCE = 0.1;

export interface WorkoutIndex {
  /** Adds `workout`, or replaces the one with its id. */
  put(workout: KnownWorkout): void;
  /** Finds the workout with the same UUID or the same Logbook id. */
  findIdentical(workout: KnownWorkout): KnownWorkout | undefined;
  /** Lists at least all workouts that start within a day of `workout`. */
  listNearby(workout: KnownWorkout): KnownWorkout[];
  listAll(): KnownWorkout[];
}

function getDayNumber(workout: KnownWorkout): number {
  return Math.floor(Date.parse(workout.startedAt) / MS_PER_DAY);
}

export function createWorkoutIndex(workouts: KnownWorkout[]): WorkoutIndex {
  const workoutsById = new Map<string, KnownWorkout>();
  const idsByExternalId = new Map<string | null, string>();
  const workoutsByDay = new Map<number, KnownWorkout[]>();
  const listDay = (day: number): KnownWorkout[] => workoutsByDay.get(day) ?? [];

  function put(workout: KnownWorkout): void {
    const previous = workoutsById.get(workout.id);
    if (previous !== undefined) {
      const sameDay = listDay(getDayNumber(previous));
      sameDay.splice(sameDay.indexOf(previous), 1);
    }
    workoutsById.set(workout.id, workout);
    if (workout.externalId !== null) {
      idsByExternalId.set(workout.externalId, workout.id);
    }
    const day = getDayNumber(workout);
    const sameDay = listDay(day);
    sameDay.push(workout);
    workoutsByDay.set(day, sameDay);
  }

  workouts.forEach(put);
  return {
    put,
    findIdentical: ({ id, externalId }) =>
      workoutsById.get(id) ?? workoutsById.get(idsByExternalId.get(externalId) ?? id),
    listNearby: workout => {
      const day = getDayNumber(workout);
      return listDay(day - 1).concat(listDay(day), listDay(day + 1));
    },
    listAll: () => [...workoutsById.values()],
  };
}

export function convertToKnown({ workout, samples }: WorkoutDetail): KnownWorkout {
  return {
    id: workout.id,
    externalId: workout.externalId,
    source: workout.source,
    state: workout.state,
    machineType: workout.machineType,
    structure: workout.structure,
    startedAt: workout.startedAt,
    utcOffsetMinutes: workout.utcOffsetMinutes,
    hasTimeOfDay: workout.hasTimeOfDay,
    includesRest: workout.includesRest,
    totalTimeTenths: workout.totalTimeTenths,
    distanceM: workout.distanceM,
    restTimeTenths: workout.restTimeTenths,
    restDistanceM: workout.restDistanceM,
    sampleCount: samples.length,
    updatedAt: workout.updatedAt,
  };
}

/** True if the totals are those of a Logbook stroke file's last rows, not the monitor's. */
export function hasStrokeTotals(
  workout: Pick<KnownWorkout, 'source' | 'structure' | 'includesRest'>,
): boolean {
  return workout.source === 'strokeCsv' && (workout.structure === 'open' || workout.includesRest);
}

function haveEqualTotals(first: KnownWorkout, second: KnownWorkout): boolean {
  return (
    Math.abs(first.distanceM - second.distanceM) <= TOTALS_TOLERANCE.distanceM &&
    Math.abs(first.totalTimeTenths - second.totalTimeTenths) <= TOTALS_TOLERANCE.timeTenths
  );
}

/** True if `strokes` could be the stroke file of `workout`, by their totals. */
export function fitsStrokeTotals(strokes: KnownWorkout, workout: KnownWorkout): boolean {
  if (!hasStrokeTotals(strokes) || strokes.includesRest !== (workout.structure === 'intervals')) {
    return false;
  }
  const isInRange = (value: number, work: number, rest: number, tolerance: number): boolean =>
    value >= work - Math.max(tolerance, strokes.includesRest ? work * INTERVALS_TOLERANCE : 0) &&
    value <= work + rest + tolerance;
  const { distanceM, timeTenths } = LAST_STROKE_TOLERANCE;
  return (
    isInRange(strokes.distanceM, workout.distanceM, workout.restDistanceM, distanceM) &&
    isInRange(strokes.totalTimeTenths, workout.totalTimeTenths, workout.restTimeTenths, timeTenths)
  );
}

/** Two different Logbook ids are two workouts, however alike they are. */
export function haveDistinctLogbookIds(first: KnownWorkout, second: KnownWorkout): boolean {
  return first.externalId !== null && second.externalId !== null;
}

function involvesSeasonRow(first: KnownWorkout, second: KnownWorkout): boolean {
  return first.source === 'seasonCsv' || second.source === 'seasonCsv';
}

/** A season row has no time zone, so its wall-clock time counts as well as its assumed instant. */
function getStartDifferenceMs(first: KnownWorkout, second: KnownWorkout): number {
  const instantMs = Date.parse(first.startedAt) - Date.parse(second.startedAt);
  const wallClockMs =
    instantMs + (first.utcOffsetMinutes - second.utcOffsetMinutes) * MS_PER_MINUTE;
  return involvesSeasonRow(first, second)
    ? Math.min(Math.abs(instantMs), Math.abs(wallClockMs))
    : Math.abs(instantMs);
}

/** Returns the `candidates` with equal totals and a start near enough to be the same workout. */
export function filterNearMatches(
  incoming: KnownWorkout,
  candidates: KnownWorkout[],
): KnownWorkout[] {
  const timed = candidates.filter(
    known => known.hasTimeOfDay && incoming.hasTimeOfDay && haveEqualTotals(known, incoming),
  );
  const simultaneous = timed.filter(
    known => getStartDifferenceMs(known, incoming) <= SAME_START_MS,
  );
  return simultaneous.length > 0
    ? simultaneous
    : timed.filter(
        known =>
          known.source !== incoming.source &&
          getStartDifferenceMs(known, incoming) <= NEAR_START_MS,
      );
}

/**
 * True if only the user can tell whether the two are one workout: the totals fit, but one has no
 * time of day, or is a season row that may have been rowed in another time zone.
 */
export function isPossibleMatch(incoming: KnownWorkout, known: KnownWorkout): boolean {
  const isOtherSource = incoming.source !== known.source;
  const fitsAsStrokes =
    isOtherSource && (fitsStrokeTotals(incoming, known) || fitsStrokeTotals(known, incoming));
  if (!fitsAsStrokes && !haveEqualTotals(incoming, known)) {
    return false;
  }
  if (fitsAsStrokes || !incoming.hasTimeOfDay || !known.hasTimeOfDay) {
    return getLocalDate(incoming) === getLocalDate(known);
  }
  return (
    isOtherSource &&
    involvesSeasonRow(incoming, known) &&
    getStartDifferenceMs(incoming, known) < MS_PER_DAY
  );
}
