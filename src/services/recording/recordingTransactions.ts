import { shallow } from 'zustand/shallow';
import {
  buildClearExerciseName,
  buildDeleteCheckpoint,
  buildDiscardRecording,
  buildSaveCheckpoint,
  buildSaveCheckpointDetails,
} from '../../db/recordingCheckpoints';
import { buildInsertSamples } from '../../db/samples';
import { buildDeleteSplits, buildUpsertSplits } from '../../db/splits';
import type { SqlStatement } from '../../db/SqlDatabase';
import { buildCloseRecording } from '../../db/workoutDetails';
import { buildUpsertRecording } from '../../db/workouts';
import { fillSplitHeartRates } from '../../domain/heartRateTotals';
import type { Goal, WorkoutData, WorkoutDetail, WorkoutKind } from '../../domain/workout';
import type { ZoneSettings } from '../../domain/zones';
import { encodeCheckpoint, selectDetails } from './checkpoint';
import { convertToGoal } from './liveMetrics';
import type { Recording } from './Recording';
import { isGoalReached } from './reducer/totals';
import { MAX_SAMPLE_GAP_TENTHS } from './sampleLog';
import {
  advanceWorkoutResult,
  buildWorkoutResult,
  type WorkoutResult,
  type WorkoutTotals,
} from './workoutResult';
import type { Transaction } from './writeQueue';

interface WriteContext {
  state: WorkoutData['state'];
  zones: ZoneSettings;
  updatedAt: string;
}

function getWorkoutKind({ header, state }: Recording): WorkoutKind {
  if (header.isDemo) {
    return 'demo';
  }
  if (state.exercise?.type === 'ghost') {
    return 'ghost';
  }
  return state.structure === 'intervals' ? 'intervals' : 'free';
}

function getUnreachedGoal({ state }: Recording, totals: WorkoutTotals): Goal | null {
  const goal = state.structure === 'intervals' ? null : convertToGoal(state.current?.goal ?? null);
  const progress = { timeTenths: totals.totalTimeTenths, distanceM: totals.distanceM };
  return goal === null || isGoalReached(goal, progress)
    ? null
    : { type: goal.type, value: Math.round(goal.value) };
}

function buildDetail(
  recording: Recording,
  { totals, splits }: WorkoutResult,
  context: WriteContext,
): WorkoutDetail {
  const { header, state, log } = recording;
  const { exercise, machine } = state;
  const workout: WorkoutData = {
    id: header.id,
    startedAt: header.startedAt,
    timeZone: header.timeZone,
    utcOffsetMinutes: header.utcOffsetMinutes,
    hasTimeOfDay: true,
    machineType: machine.type,
    machineModelCode: machine.modelCode,
    kind: getWorkoutKind(recording),
    structure: state.structure,
    source: 'monitor',
    externalId: null,
    includesRest: false,
    planId: exercise?.planId ?? null,
    ghost: exercise?.type === 'ghost' ? exercise.target : null,
    unreachedGoal: getUnreachedGoal(recording, totals),
    name: exercise?.name ?? '',
    note: '',
    ...totals,
    ...log.getHeartRateSummary(context.zones),
    zoneMaxHr: context.zones.maxHr,
    zoneThresholdsPct: [...context.zones.zoneThresholdsPct],
    state: context.state,
    updatedAt: context.updatedAt,
  };
  return { workout, splits, samples: log.samples };
}

function hasDetailsChanged({ state, stored }: Recording): boolean {
  return stored === null || !shallow(selectDetails(state), selectDetails(stored.state));
}

/** Between two splits only the totals are updated; recovery rebuilds the rest from the checkpoint. */
function getResultToStore(recording: Recording, context: WriteContext): WorkoutResult {
  const { state, stored } = recording;
  return stored === null || context.state !== 'recording' || hasDetailsChanged(recording)
    ? buildWorkoutResult(state)
    : advanceWorkoutResult(stored.result, state);
}

/** Closes a workout whose samples are stored, or are stored in the same transaction. */
export function buildCloseStatements(detail: WorkoutDetail): SqlStatement[] {
  const splits = fillSplitHeartRates(detail.splits, detail.samples, MAX_SAMPLE_GAP_TENTHS);
  return buildCloseRecording({ ...detail, splits });
}

function buildProgressStatements({ stored }: Recording, detail: WorkoutDetail): SqlStatement[] {
  const { workout, splits } = detail;
  const storedSplits = stored?.result.splits;
  if (splits === storedSplits) {
    return [buildUpsertRecording(workout)];
  }
  const changedSplits = splits.filter(split => !shallow(split, storedSplits?.[split.index]));
  return [
    buildUpsertRecording(workout),
    buildDeleteSplits(workout.id, splits.length),
    ...buildUpsertSplits(workout.id, changedSplits),
  ];
}

function buildCheckpointStatements(recording: Recording): SqlStatement[] {
  const { header, state, stored, continuation } = recording;
  const statements: SqlStatement[] = [];
  if (stored?.state.exercise && state.exercise === null) {
    statements.push(buildClearExerciseName(header.id, stored.state.exercise.name));
  }
  if (continuation === null) {
    return [...statements, buildDeleteCheckpoint(header.id)];
  }
  statements.push(...buildSaveCheckpoint(header.id, encodeCheckpoint(recording)));
  if (hasDetailsChanged(recording)) {
    statements.push(buildSaveCheckpointDetails(header.id, JSON.stringify(selectDetails(state))));
  }
  return statements;
}

/**
 * Returns the transaction that brings the database up to date with `recording`. Repeating it
 * changes nothing. A workout without distance is not stored, and `recording.stored` stays null.
 */
export function buildRecordingTransaction(
  recording: Recording,
  context: WriteContext,
): Transaction {
  const result = getResultToStore(recording, context);
  const detail = buildDetail(recording, result, context);
  const { workout, samples } = detail;
  if (workout.distanceM === 0) {
    return {
      statements: [buildDiscardRecording(workout.id)],
      onCommit: () => {
        recording.stored = null;
      },
    };
  }
  const firstIndex = recording.stored?.sampleCount ?? 0;
  const stored = { sampleCount: samples.length, state: recording.state, result };
  return {
    statements: [
      ...(context.state === 'recording'
        ? buildProgressStatements(recording, detail)
        : buildCloseStatements(detail)),
      buildInsertSamples(workout.id, firstIndex, samples.slice(firstIndex)),
      ...buildCheckpointStatements(recording),
    ],
    onCommit: () => {
      recording.stored = stored;
    },
  };
}
