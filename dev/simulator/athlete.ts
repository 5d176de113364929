import { convertSpeedToWatts, invertPace, type MachineProfile } from './machines';

const RESTING_HR = 72;
const MAX_HR = 192;
const HR_TIME_CONSTANT_SEC = 28;
/** Speed factors of the first strokes from a standstill. */
const START_SPEED_FACTORS = [0.82, 0.94, 0.99];

export interface Athlete {
  /** Speed and rate are set once per stroke and held after a stop, as the monitor holds them. */
  speedMps: number;
  spm: number;
  /** Time since the start of the current stroke; null while stopped. */
  strokeTimeSec: number | null;
  strokesSinceStop: number;
  heartRate: number;
}

export interface Effort {
  /** In the machine's own unit; null while stopped. */
  paceSec: number | null;
  isPaceExact: boolean;
  machine: MachineProfile;
  getRandom(): number;
}

export type StrokeEvent = 'driveEnd' | 'recoveryEnd';

export function createAthlete(): Athlete {
  return { speedMps: 0, spm: 0, strokeTimeSec: null, strokesSinceStop: 0, heartRate: RESTING_HR };
}

export function getStrokeDurationSec(athlete: Athlete): number {
  return 60 / athlete.spm;
}

function beginStroke(athlete: Athlete, paceSec: number, effort: Effort): void {
  const { machine, isPaceExact, getRandom } = effort;
  const startFactor = START_SPEED_FACTORS[athlete.strokesSinceStop] ?? 1;
  const drift = 0.012 * Math.sin(athlete.strokesSinceStop / 6);
  const speedFactor = isPaceExact ? 1 : startFactor + drift + 0.016 * (getRandom() - 0.5);
  athlete.speedMps = invertPace(paceSec, machine) * speedFactor;
  const watts = convertSpeedToWatts(athlete.speedMps, machine);
  athlete.spm = machine.baseSpm + watts * machine.spmPerWatt + (isPaceExact ? 0 : getRandom());
  athlete.strokesSinceStop += 1;
}

function updateHeartRate(athlete: Athlete, effort: Effort, stepSec: number): void {
  const watts = effort.paceSec === null ? 0 : convertSpeedToWatts(athlete.speedMps, effort.machine);
  const steadyHr = Math.min(MAX_HR, RESTING_HR + 6.2 * Math.sqrt(watts));
  athlete.heartRate += ((steadyHr - athlete.heartRate) * stepSec) / HR_TIME_CONSTANT_SEC;
}

/** Advances `athlete` in place, and returns the stroke event that the step contains. */
export function advanceAthlete(
  athlete: Athlete,
  effort: Effort,
  stepSec: number,
): StrokeEvent | null {
  updateHeartRate(athlete, effort, stepSec);
  if (effort.paceSec === null) {
    athlete.strokeTimeSec = null;
    athlete.strokesSinceStop = 0;
    return null;
  }
  if (athlete.strokeTimeSec === null) {
    beginStroke(athlete, effort.paceSec, effort);
  }
  if (effort.isPaceExact) {
    athlete.speedMps = invertPace(effort.paceSec, effort.machine);
  }

  const previousTimeSec = athlete.strokeTimeSec ?? 0;
  const durationSec = getStrokeDurationSec(athlete);
  const driveEndSec = durationSec * effort.machine.driveFraction;
  athlete.strokeTimeSec = previousTimeSec + stepSec;
  if (athlete.strokeTimeSec >= durationSec) {
    athlete.strokeTimeSec -= durationSec;
    beginStroke(athlete, effort.paceSec, effort);
    return 'recoveryEnd';
  }
  return previousTimeSec < driveEndSec && athlete.strokeTimeSec >= driveEndSec ? 'driveEnd' : null;
}
