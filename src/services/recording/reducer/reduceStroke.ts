import type { MonitorStroke } from '../../monitor/monitorEvents';
import { filterWatts, getGapTenths, isNear, isStrokeCountPossible } from './plausibility';
import { addSample } from './sampling';
import { addClosedWork } from './totals';
import type { WorkoutState } from './WorkoutState';

/** Counts a stroke and adds its row. A stroke in a rest has a row, but is not counted. */
export function reduceStroke(
  state: WorkoutState,
  stroke: MonitorStroke,
  offsetMs: number,
): WorkoutState {
  const { position, current, intervals, machine } = state;
  const { strokeCount, elapsedTenths, drive } = stroke;
  const counters = { elapsedTenths, distanceDm: drive?.distanceDm ?? position.distanceDm };
  const isNew =
    current === null
      ? position.phase === 'rest' && strokeCount !== state.lastStroke?.stroke.strokeCount
      : strokeCount > (current.strokeCount ?? 0);
  if (
    !isNew ||
    !isNear(position, counters, getGapTenths(state, offsetMs), machine.type) ||
    !isStrokeCountPossible(strokeCount, elapsedTenths)
  ) {
    return state;
  }
  const counted: WorkoutState = {
    ...state,
    current: current && { ...current, strokeCount },
    lastStroke: filterWatts(stroke.watts) === null ? null : { stroke, offsetMs },
    activityOffsetMs: offsetMs,
  };
  // Without its drive packet a stroke has no distance, so its row repeats the last status.
  const rowCounters = current !== null && drive !== null ? counters : current;
  return addSample(counted, addClosedWork(intervals, rowCounters), offsetMs, true);
}
