import type { EffortResult } from './efforts';
import { START_POINT, type GhostExercise, type GhostPoint } from './exercise';
import type { GhostTarget, Sample, WorkoutDetail } from './workout';

function interpolateDistanceDm(points: GhostPoint[], elapsedTenths: number): number {
  const nextIndex = points.findIndex(point => point.elapsedTenths > elapsedTenths);
  if (nextIndex < 0) {
    return points[points.length - 1].distanceDm;
  }
  const previous = points[nextIndex - 1] ?? START_POINT;
  const next = points[nextIndex];
  const fraction =
    (elapsedTenths - previous.elapsedTenths) / (next.elapsedTenths - previous.elapsedTenths);
  return Math.round(previous.distanceDm + fraction * (next.distanceDm - previous.distanceDm));
}

/**
 * Returns the effort that begins at `startElapsedTenths` on a workout's work clock, as a trace from
 * 0 to `target`. Returns null, an even pace, if no sample lies within the effort.
 */
export function buildGhostTrace(
  samples: Sample[],
  target: GhostTarget,
  startElapsedTenths: number,
): GhostPoint[] | null {
  const workSamples = samples.filter(sample => !sample.isRest);
  if (workSamples.length === 0) {
    return null;
  }
  const startDistanceDm =
    startElapsedTenths === 0 ? 0 : interpolateDistanceDm(workSamples, startElapsedTenths);
  const finish = { elapsedTenths: target.targetTimeTenths, distanceDm: target.distanceM * 10 };

  const trace = [START_POINT];
  for (const sample of workSamples) {
    const point = {
      elapsedTenths: sample.elapsedTenths - startElapsedTenths,
      distanceDm: sample.distanceDm - startDistanceDm,
    };
    if (isBefore(trace[trace.length - 1], point) && isBefore(point, finish)) {
      trace.push(point);
    }
  }
  return trace.length > 1 ? [...trace, finish] : null;
}

/** Equal distances are in order: the ghost stands still where the athlete did. */
function isBefore(first: GhostPoint, second: GhostPoint): boolean {
  return first.elapsedTenths < second.elapsedTenths && first.distanceDm <= second.distanceDm;
}

/** Returns a race against `stretch` of a past workout, or against all of it. */
export function buildWorkoutRace(
  { workout, samples }: WorkoutDetail,
  stretch?: EffortResult,
): GhostExercise {
  const target = {
    distanceM: stretch?.distanceM ?? workout.distanceM,
    targetTimeTenths: stretch?.timeTenths ?? workout.totalTimeTenths,
  };
  const trace = buildGhostTrace(samples, target, stretch?.startElapsedTenths ?? 0);
  return { type: 'ghost', planId: null, name: '', target, trace };
}
