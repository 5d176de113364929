import type { Interval } from '../../src/domain/exercise';
import { computeCaloriesPerHour } from '../../src/domain/pace';
import { NO_HEART_RATE } from '../../src/services/monitor/pm5/fields';
import { advanceAthlete, createAthlete, type Athlete } from './athlete';
import { convertSpeedToWatts, invertPace, MACHINE_PROFILES } from './machines';
import type { Notification, PacketSource } from './packetFields';
import { getStep, JUST_ROW, type Program } from './program';
import { encodeSplit, encodeSummary } from './resultPackets';
import type { SimulatorSettings } from './settings';
import { encodeStatusUpdate } from './statusPackets';
import { encodeStroke } from './strokePackets';
import { advanceWorkout, STEP_MS, terminateWorkout, type ResultEvent } from './workoutEngine';
import { createWorkoutState, isRunning, type WorkoutState } from './workoutState';

const STEP_SEC = STEP_MS / 1000;
const DEFAULT_PACE_SEC = 125;
/** Seconds off the target pace, by interval, so that some targets are met and some missed. */
const TARGET_PACE_OFFSETS_SEC = [-2.5, -2, 1.5, -3];
const RESULT_DELAYS_MS = { split: 200, summary: 500 };

/** Plain data, so that it can be stored as JSON. */
export interface ErgState {
  workout: WorkoutState;
  athlete: Athlete;
  /** Time until the athlete's first stroke: 0 while rowing, null while off the machine. */
  rowingDelayMs: number | null;
}

interface ErgOptions {
  state: ErgState;
  getSettings(): SimulatorSettings;
  getRandom(): number;
  notify(notification: Notification): void;
}

/** A machine with its monitor and athlete. It changes `state` in place and has no timer. */
export interface SimulatedErg {
  /** Advances by `STEP_MS`. */
  advance(): void;
  terminate(): void;
  load(program: Program): void;
}

export function createErgState(): ErgState {
  return { workout: createWorkoutState(), athlete: createAthlete(), rowingDelayMs: null };
}

export function createSimulatedErg(options: ErgOptions): SimulatedErg {
  const { state, getSettings, getRandom, notify } = options;
  let timeMs = 0;
  let lastStatusMs = 0;
  let delayedResults: { dueMs: number; notifications: Notification[] }[] = [];

  function getSource(): PacketSource {
    const { model, heartRate, isOldFirmware } = getSettings();
    const measuredHr = heartRate === 'auto' ? Math.round(state.athlete.heartRate) : heartRate;
    return {
      workout: state.workout,
      athlete: state.athlete,
      machine: MACHINE_PROFILES[model],
      heartRate: measuredHr === 'none' ? NO_HEART_RATE : measuredHr,
      isOldFirmware,
    };
  }

  function getPaceForTarget(step: Interval | null, stepIndex: number): number {
    if (!step?.targetPace500Tenths) {
      return DEFAULT_PACE_SEC;
    }
    const targetSec = invertPace(5000 / step.targetPace500Tenths, getSource().machine);
    return targetSec + TARGET_PACE_OFFSETS_SEC[stepIndex % TARGET_PACE_OFFSETS_SEC.length];
  }

  function getPaceSec(): number | null {
    const { program, stage, stepIndex } = state.workout;
    const { paceSec, intervalPacesSec, restPaceSec } = getSettings();
    if (state.rowingDelayMs !== 0 || stage === 'finished' || stage === 'terminated') {
      return null;
    }
    if (stage === 'rest') {
      return restPaceSec;
    }
    return (
      intervalPacesSec[stepIndex] ??
      paceSec ??
      getPaceForTarget(getStep(program, stepIndex), stepIndex)
    );
  }

  function scheduleResults(resultEvents: ResultEvent[]): void {
    const source = getSource();
    for (const resultEvent of resultEvents) {
      delayedResults.push({
        dueMs: timeMs + RESULT_DELAYS_MS[resultEvent.type],
        notifications:
          resultEvent.type === 'split'
            ? encodeSplit(source, resultEvent.index)
            : encodeSummary(source),
      });
      if (resultEvent.type === 'summary') {
        state.rowingDelayMs = null;
      }
    }
  }

  function advanceMotion(): void {
    const source = getSource();
    const { athlete, machine, heartRate } = source;
    const paceSec = getPaceSec();
    const effort = { paceSec, isPaceExact: getSettings().isPaceExact, machine, getRandom };
    const strokeEvent = advanceAthlete(athlete, effort, STEP_SEC);
    const speedMps = paceSec === null ? 0 : athlete.speedMps;
    const caloriesPerHour = computeCaloriesPerHour(convertSpeedToWatts(speedMps, machine));
    const increase = {
      timeSec: STEP_SEC,
      distanceM: speedMps * STEP_SEC,
      calories: paceSec === null ? 0 : (caloriesPerHour * STEP_SEC) / 3600,
      strokeCount: strokeEvent === 'driveEnd' ? 1 : 0,
    };
    scheduleResults(advanceWorkout(state.workout, { increase, heartRate }));
    if (strokeEvent !== null) {
      encodeStroke(source, strokeEvent).forEach(notify);
    }
  }

  return {
    advance: () => {
      timeMs += STEP_MS;
      if (state.rowingDelayMs !== null) {
        state.rowingDelayMs = Math.max(0, state.rowingDelayMs - STEP_MS);
      }
      advanceMotion();

      const dueResults = delayedResults.filter(({ dueMs }) => dueMs <= timeMs);
      delayedResults = delayedResults.filter(({ dueMs }) => dueMs > timeMs);
      dueResults.flatMap(({ notifications }) => notifications).forEach(notify);

      const { statusIntervalMs } = getSettings();
      if (statusIntervalMs !== null && timeMs - lastStatusMs >= statusIntervalMs) {
        lastStatusMs = timeMs;
        encodeStatusUpdate(getSource()).forEach(notify);
      }
    },
    terminate: () => scheduleResults(terminateWorkout(state.workout, getSource().heartRate)),
    load: program => {
      // During a workout a real monitor acknowledges the frames but loads an empty workout.
      const loadedProgram = isRunning(state.workout) ? JUST_ROW : program;
      state.workout = createWorkoutState(loadedProgram, state.workout.staleCounters);
    },
  };
}
