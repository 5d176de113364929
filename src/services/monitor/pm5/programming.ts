import type { Exercise } from '../../../domain/exercise';
import { findExerciseViolation } from '../../../domain/monitorLimits';
import type { MachineType } from '../../../domain/workout';
import { getPieceGoal, matchesExercise } from '../exerciseMatch';
import { MonitorCommandError } from '../MonitorCommandError';
import type { CommandChannel } from './commandChannel';
import {
  buildIntervalFrames,
  buildPieceFrame,
  buildTerminateFrame,
  chooseSplitSize,
} from './commandFrames';

/** A termination passes through two states in about 2 s. */
const IDLE_TIMEOUT_MS = 5_000;
const VERIFICATION_TIMEOUT_MS = 3_000;
const MAX_ATTEMPT_COUNT = 2;

function buildExerciseFrames(exercise: Exercise, machineType: MachineType): Uint8Array[] {
  if (exercise.type !== 'intervals') {
    const goal = getPieceGoal(exercise);
    return [buildPieceFrame(goal, chooseSplitSize(goal))];
  }
  // The monitor would count down a rest after the last interval before it finishes.
  const steps = exercise.steps.map((step, index) =>
    index === exercise.steps.length - 1 ? { ...step, restSec: 0 } : step,
  );
  return buildIntervalFrames(steps, machineType);
}

/** Resolves to false if every frame was acknowledged but the status shows another workout. */
async function loadExercise(
  channel: CommandChannel,
  exercise: Exercise,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  onProgress(0);
  await channel.sendFrame(buildTerminateFrame());
  // Frames sent during a workout are acknowledged, but load an empty one.
  const idleStatus = await channel.waitForStatus(({ phase }) => phase === 'idle', IDLE_TIMEOUT_MS);
  if (idleStatus === null) {
    throw new MonitorCommandError('timeout', `No idle status within ${IDLE_TIMEOUT_MS} ms`);
  }

  const frames = buildExerciseFrames(exercise, idleStatus.machine.type);
  const stageCount = frames.length + 2;
  onProgress(1 / stageCount);
  for (const [index, frame] of frames.entries()) {
    await channel.sendFrame(frame);
    onProgress((index + 2) / stageCount);
  }
  const loadedStatus = await channel.waitForStatus(
    status => matchesExercise(exercise, status, 0),
    VERIFICATION_TIMEOUT_MS,
  );
  return loadedStatus !== null;
}

export async function programExercise(
  channel: CommandChannel,
  exercise: Exercise,
  onProgress: (fraction: number) => void,
): Promise<void> {
  // A value out of range can leave an error screen on the monitor, so it is never sent.
  const violation = findExerciseViolation(exercise);
  if (violation !== null) {
    throw new MonitorCommandError('rejected', `Exercise breaks a monitor limit: ${violation}`);
  }
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    if (await loadExercise(channel, exercise, onProgress)) {
      onProgress(1);
      return;
    }
  }
  throw new MonitorCommandError('rejected', 'Frames acknowledged, but the workout was not loaded');
}
