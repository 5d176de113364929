import { v5 as createNameBasedUuid } from 'uuid';
import { EFFORT_LENGTHS } from '../../../domain/efforts';
import { computePaceTenths, computeWatts } from '../../../domain/pace';
import { MS_PER_MINUTE } from '../../../domain/units';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type WorkoutData,
  type WorkoutStructure,
} from '../../../domain/workout';
import { MAX_DISTANCE_M, MAX_TIME_TENTHS } from '../../../domain/workoutSchema';
import { ZONE_COUNT } from '../../../domain/zones';
import type { Clock } from '../../platform/Clock';
import type { ReadContext } from './ParsedFile';

// Changing either changes the ids of imported workouts, and so breaks duplicate detection.
const ID_NAMESPACE = '6f1c0b52-7a43-4d5e-9a0c-3c1f5d8e2b74';
const LOGBOOK_ID_PREFIX = '6f1c0b52-7a43-8000-8000-';
// An import is older than any edit, so that repeating it never replaces a name or note in the
// logbook or a backup. A file with samples supersedes a season row.
const SUMMARY_UPDATED_AT = '1970-01-01T00:00:00.000Z';
const DETAIL_UPDATED_AT = '1970-01-01T00:00:00.001Z';
const EARLIEST_START = '1980';
const LATEST_START = '2100';
/** The minimum catches a distance read 1000 times too small; the bike reaches about 20 m/s. */
const SPEED_RANGE_MPS = { min: 0.01, max: 25 };
const STANDARD_DISTANCES_M: number[] = Object.values(EFFORT_LENGTHS)
  .filter(goal => goal.type === 'distance')
  .map(goal => goal.value);
const ROUND_DISTANCE_M = 250;
const ROUND_TIME_TENTHS = 300;

export type Start = Pick<WorkoutData, 'startedAt' | 'timeZone' | 'utcOffsetMinutes'>;
type Totals = Pick<WorkoutData, 'totalTimeTenths' | 'distanceM'>;
export type ImportedFields = Start &
  Totals &
  Pick<WorkoutData, 'machineType' | 'source' | 'structure'> &
  Partial<WorkoutData>;

/** Returns the same UUID for the same `identity`, on every phone. */
export function createImportId(identity: string): string {
  return createNameBasedUuid(identity, ID_NAMESPACE);
}

/** Embeds the id in a version 8 UUID; hashing it would be the largest cost of a season import. */
function createLogbookId(externalId: string): string {
  return LOGBOOK_ID_PREFIX + Number(externalId).toString(16).padStart(12, '0');
}

/** Places an instant in the phone's time zone, unless the file states another offset. */
export function resolveInstant(clock: Clock, epochMs: number, statedOffset?: number): Start {
  const phoneOffset = clock.getUtcOffsetMinutes(epochMs);
  const utcOffsetMinutes = statedOffset ?? phoneOffset;
  return {
    startedAt: new Date(epochMs).toISOString(),
    // An offset does not identify a zone, so the name is the phone's only where the two agree.
    timeZone: utcOffsetMinutes === phoneOffset ? clock.getTimeZone() : 'UTC',
    utcOffsetMinutes,
  };
}

/** Like `resolveInstant`, for a wall-clock time that is given as if it were UTC. */
export function resolveWallClock(clock: Clock, wallClockMs: number, statedOffset?: number): Start {
  const estimateMs = wallClockMs - clock.getUtcOffsetMinutes(wallClockMs) * MS_PER_MINUTE;
  const offset = statedOffset ?? clock.getUtcOffsetMinutes(estimateMs);
  return resolveInstant(clock, wallClockMs - offset * MS_PER_MINUTE, offset);
}

/** A continuous piece that ends exactly on a round distance or time was set to it. */
export function inferStructure({ totalTimeTenths, distanceM }: Totals): WorkoutStructure {
  if (STANDARD_DISTANCES_M.includes(distanceM) || distanceM % ROUND_DISTANCE_M === 0) {
    return 'distance';
  }
  return totalTimeTenths % ROUND_TIME_TENTHS === 0 ? 'time' : 'open';
}

export function isPlausibleWorkout(workout: WorkoutData): boolean {
  const speedMps = (workout.distanceM * 10) / workout.totalTimeTenths;
  return (
    speedMps >= SPEED_RANGE_MPS.min &&
    speedMps <= SPEED_RANGE_MPS.max &&
    workout.totalTimeTenths + workout.restTimeTenths <= MAX_TIME_TENTHS &&
    workout.distanceM + workout.restDistanceM <= MAX_DISTANCE_M &&
    workout.startedAt >= EARLIEST_START &&
    workout.startedAt < LATEST_START
  );
}

/** Rounds a reading, and returns null if it is absent, 0 or above `max`. */
export function normalizeReading(value: number | null | undefined, max: number): number | null {
  const rounded = Math.round(value ?? 0);
  return rounded > 0 && rounded <= max ? rounded : null;
}

/** A number in a file above this magnitude makes the file invalid. */
export const MAX_FILE_NUMBER = 1e10;

export const READING_LIMITS = {
  pace500Tenths: 36_000,
  watts: 5000,
  hr: 254,
  /** Files have spikes up to 254. */
  spm: { rower: 120, ski: 120, bike: 200 },
  dragFactor: 999,
  count: 10_000_000,
};

function cleanText(text: string, maxLength: number): string {
  const cleaned = text.replaceAll('\0', '').trim();
  return cleaned.length <= maxLength ? cleaned : [...cleaned].slice(0, maxLength).join('');
}

/** Completes what a file states to a workout; pace and power follow from the totals. */
export function createImportedWorkout(
  fields: ImportedFields,
  { zones }: Pick<ReadContext, 'zones'>,
): WorkoutData {
  const { startedAt, totalTimeTenths, distanceM, machineType, externalId = null } = fields;
  const id =
    fields.id ??
    (externalId === null
      ? createImportId(`${startedAt}/${totalTimeTenths}/${distanceM}`)
      : createLogbookId(externalId));
  return {
    id,
    startedAt,
    timeZone: cleanText(fields.timeZone, MAX_NAME_LENGTH),
    utcOffsetMinutes: fields.utcOffsetMinutes,
    hasTimeOfDay: fields.hasTimeOfDay ?? true,
    machineType,
    machineModelCode: null,
    kind: fields.kind ?? (fields.structure === 'intervals' ? 'intervals' : 'free'),
    structure: fields.structure,
    source: fields.source,
    externalId,
    includesRest: fields.includesRest ?? false,
    planId: null,
    ghost: null,
    unreachedGoal: null,
    name: cleanText(fields.name ?? '', MAX_NAME_LENGTH),
    note: cleanText(fields.note ?? '', MAX_NOTE_LENGTH),
    totalTimeTenths,
    distanceM,
    restTimeTenths: fields.restTimeTenths ?? 0,
    restDistanceM: fields.restDistanceM ?? 0,
    strokeCount: normalizeReading(fields.strokeCount, READING_LIMITS.count),
    calories: normalizeReading(fields.calories, READING_LIMITS.count),
    avgPace500Tenths: computePaceTenths(totalTimeTenths, distanceM),
    avgWatts: computeWatts(totalTimeTenths, distanceM, machineType),
    avgSpm: normalizeReading(fields.avgSpm, READING_LIMITS.spm[machineType]),
    avgHr: normalizeReading(fields.avgHr, READING_LIMITS.hr),
    maxHr: normalizeReading(fields.maxHr, READING_LIMITS.hr),
    dragFactor: normalizeReading(fields.dragFactor, READING_LIMITS.dragFactor),
    zoneSeconds: fields.zoneSeconds ?? new Array(ZONE_COUNT).fill(0),
    zoneMaxHr: zones.maxHr,
    zoneThresholdsPct: [...zones.zoneThresholdsPct],
    state: fields.state ?? 'complete',
    updatedAt: fields.source === 'seasonCsv' ? SUMMARY_UPDATED_AT : DETAIL_UPDATED_AT,
  };
}
