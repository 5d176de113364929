import { z } from 'zod';
import { TENTHS_PER_HOUR } from './units';
import {
  MACHINE_TYPES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  SPLIT_ROLES,
  TARGET_TYPES,
  WORKOUT_KINDS,
  WORKOUT_SOURCES,
  WORKOUT_STATES,
  WORKOUT_STRUCTURES,
  type Sample,
  type Split,
  type WorkoutData,
  type WorkoutDetail,
} from './workout';
import { ZONE_COUNT } from './zones';

// The limits equal those of server/logbook/results/workout.py, so that whatever the app accepts
// can be uploaded, and whatever the server returns can be stored.
export const MAX_SPLIT_COUNT = 5000;
export const MAX_SAMPLE_COUNT = 300_000;
export const MAX_TIME_TENTHS = 7 * 24 * TENTHS_PER_HOUR;
export const MAX_DISTANCE_M = 10_000_000;
export const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_SHORT_TEXT_LENGTH = 100;
const MAX_INTEGER = 2 ** 31 - 1;

const count = z.int().min(0).max(MAX_INTEGER);
const tenths = z.int().min(0).max(MAX_TIME_TENTHS);
const metres = z.int().min(0).max(MAX_DISTANCE_M);
const uint8 = z.int().min(0).max(255);
// Instants are compared as text, which requires this one format.
const instant = z.iso
  .datetime({ precision: 3 })
  .refine(text => text >= '1970' && text < '2200', 'Year must be from 1970 to 2199');

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(text => [...text].length <= maxLength, `Text exceeds ${maxLength} characters`)
    .refine(text => !text.includes('\0'), 'Text contains NUL');
}

export const workoutDataSchema: z.ZodType<WorkoutData> = z.object({
  // The server returns a UUID in lower case, and ids are compared as text.
  id: z.guid().lowercase(),
  startedAt: instant,
  timeZone: createTextSchema(MAX_SHORT_TEXT_LENGTH),
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  hasTimeOfDay: z.boolean(),
  machineType: z.enum(MACHINE_TYPES),
  machineModelCode: uint8.nullable(),
  kind: z.enum(WORKOUT_KINDS),
  structure: z.enum(WORKOUT_STRUCTURES),
  source: z.enum(WORKOUT_SOURCES),
  externalId: createTextSchema(MAX_SHORT_TEXT_LENGTH).nullable(),
  includesRest: z.boolean(),
  planId: createTextSchema(MAX_SHORT_TEXT_LENGTH).nullable(),
  ghost: z.object({ distanceM: metres, targetTimeTenths: tenths }).nullable(),
  unreachedGoal: z.object({ type: z.enum(TARGET_TYPES), value: count }).nullable(),
  name: createTextSchema(MAX_NAME_LENGTH),
  note: createTextSchema(MAX_NOTE_LENGTH),
  totalTimeTenths: tenths,
  distanceM: metres,
  restTimeTenths: tenths,
  restDistanceM: metres,
  strokeCount: count.nullable(),
  calories: count.nullable(),
  avgPace500Tenths: count.nullable(),
  avgWatts: count.nullable(),
  avgSpm: uint8.nullable(),
  avgHr: uint8.nullable(),
  maxHr: uint8.nullable(),
  dragFactor: count.nullable(),
  zoneSeconds: z.array(count).length(ZONE_COUNT),
  zoneMaxHr: uint8,
  zoneThresholdsPct: z.array(uint8).length(ZONE_COUNT - 1),
  // A workout in the `recording` state is never transferred.
  state: z.enum(WORKOUT_STATES).exclude(['recording']),
  updatedAt: instant,
});

const splitSchema: z.ZodType<Split> = z.object({
  index: count,
  isRest: z.boolean(),
  role: z.enum(SPLIT_ROLES),
  timeTenths: tenths,
  distanceM: metres,
  avgPace500Tenths: count.nullable(),
  avgWatts: count.nullable(),
  spm: uint8.nullable(),
  hr: uint8.nullable(),
  targetType: z.enum(TARGET_TYPES).nullable(),
  targetValue: count.nullable(),
  isTargetMet: z.boolean().nullable(),
});

export const sampleSchema: z.ZodType<Sample> = z.object({
  offsetTenths: count,
  elapsedTenths: tenths,
  distanceDm: count,
  intervalIndex: count,
  isRest: z.boolean(),
  isStroke: z.boolean(),
  pace500Tenths: count.nullable(),
  watts: count.nullable(),
  spm: uint8.nullable(),
  hr: uint8.nullable(),
  ghostGapDm: z.int().min(-MAX_INTEGER).max(MAX_INTEGER).nullable(),
});

/** Validates a workout that comes from outside the phone: a backup, or the logbook server. */
export const workoutDetailSchema: z.ZodType<WorkoutDetail> = z.object({
  workout: workoutDataSchema,
  splits: z.array(splitSchema).max(MAX_SPLIT_COUNT),
  samples: z.array(sampleSchema).max(MAX_SAMPLE_COUNT),
});
