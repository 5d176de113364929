import { bisector, sum } from 'd3-array';
import FitParser, { type ParsedFit } from 'fit-file-parser';
import { convertToTenths, MS_PER_MINUTE } from '../../../domain/units';
import type { MachineType, SplitRole } from '../../../domain/workout';
import { MAX_UTC_OFFSET_MINUTES } from '../../../domain/workoutSchema';
import type { PickedFile } from '../../platform/FileAccess';
import { mapInSlices, type Checkpoint } from '../checkpoint';
import { FileError } from '../FileError';
import { readBytes } from '../fileReading';
import { createLap, invertPace, PRODUCT_NAME, type Lap } from '../laps';
import { resolveInstant } from './importedWorkout';
import { buildLapWorkout, discardUnconfirmedRestDistances, rebaseDistances } from './lapWorkout';
import type { ParsedFile, ReadContext } from './ParsedFile';

type FitSession = NonNullable<ParsedFit['sessions']>[number];
type FitLap = NonNullable<ParsedFit['laps']>[number];
type FitSummary = Pick<
  FitLap,
  | 'start_time'
  | 'total_timer_time'
  | 'total_elapsed_time'
  | 'total_distance'
  | 'avg_cadence'
  | 'avg_heart_rate'
  | 'intensity'
>;

const MACHINES_BY_SPORT: Partial<Record<string, MachineType>> = {
  indoor_rowing: 'rower',
  rowing: 'rower',
  indoor_cycling: 'bike',
  spin: 'bike',
  cycling: 'bike',
  indoor_skiing: 'ski',
  cross_country_skiing: 'ski',
};
const ROLES_BY_INTENSITY: Partial<Record<string, SplitRole>> = {
  warmup: 'warmup',
  cooldown: 'cooldown',
};
const REST_INTENSITIES = ['rest', 'recovery'];

async function decodeFit(file: PickedFile): Promise<ParsedFit> {
  const bytes = await readBytes(file, 0, file.sizeBytes);
  try {
    // Without `force`, the parser verifies the checksum.
    return await new FitParser({ force: false }).parseAsync(new Uint8Array(bytes).buffer);
  } catch (error) {
    throw new FileError('damaged', `The FIT file cannot be decoded: ${String(error)}`);
  }
}

function requireEpochMs(date: Date | undefined, fieldName: string): number {
  const epochMs = date instanceof Date ? date.getTime() : NaN;
  if (Number.isNaN(epochMs)) {
    throw new FileError('damaged', `Field ${fieldName} is missing or invalid`);
  }
  return epochMs;
}

/** A file defines the type of each field, so a damaged one can hold anything. */
function readNumber(value: unknown): number | null {
  return typeof value === 'number' && Number.isFinite(value) && value >= 0 ? value : null;
}

function readLap(summary: FitSummary, startEpochMs: number): Lap {
  const seconds = readNumber(summary.total_timer_time) ?? readNumber(summary.total_elapsed_time);
  const intensity = String(summary.intensity);
  return createLap({
    startOffsetTenths: (requireEpochMs(summary.start_time, 'start_time') - startEpochMs) / 100,
    timeTenths: convertToTenths(seconds ?? 0),
    // The Logbook's distances can be 0.01 m low.
    distanceM: convertToTenths(readNumber(summary.total_distance) ?? 0) / 10,
    isRest: REST_INTENSITIES.includes(intensity),
    role: ROLES_BY_INTENSITY[intensity] ?? 'work',
    spm: readNumber(summary.avg_cadence),
    hr: readNumber(summary.avg_heart_rate),
  });
}

/** Adds each record to the lap in which its timestamp falls. */
async function assignRecords(
  fit: ParsedFit,
  laps: Lap[],
  startEpochMs: number,
  isStroke: boolean,
  checkpoint: Checkpoint,
): Promise<void> {
  const lapBisector = bisector((lap: Lap) => lap.startOffsetTenths);
  let distanceM = 0;
  await mapInSlices(fit.records ?? [], checkpoint, record => {
    const offsetTenths = (requireEpochMs(record.timestamp, 'timestamp') - startEpochMs) / 100;
    const speed = readNumber(record.enhanced_speed ?? record.speed);
    distanceM = readNumber(record.distance) ?? distanceM;
    laps[Math.max(0, lapBisector.right(laps, offsetTenths) - 1)].points.push({
      offsetTenths,
      distanceDm: convertToTenths(distanceM),
      isStroke,
      pace500Tenths: speed && invertPace(speed),
      watts: readNumber(record.power),
      spm: readNumber(record.cadence),
      hr: readNumber(record.heart_rate),
    });
  });
}

function readUtcOffset({ activity }: ParsedFit): number | undefined {
  const offsetMs = Number(activity?.local_timestamp) - Number(activity?.timestamp);
  const offsetMinutes = Math.round(offsetMs / MS_PER_MINUTE);
  return Math.abs(offsetMinutes) <= MAX_UTC_OFFSET_MINUTES ? offsetMinutes : undefined;
}

function requireErgSession(fit: ParsedFit): FitSession {
  const sessions = fit.sessions ?? [];
  if (sessions.length !== 1) {
    throw new FileError('notErgWorkout', `Expected 1 session; the file has ${sessions.length}`);
  }
  if (fit.records?.some(record => record.position_lat)) {
    throw new FileError('notErgWorkout', 'The activity has GPS positions');
  }
  return sessions[0];
}

export async function readFit(file: PickedFile, context: ReadContext): Promise<ParsedFile> {
  const fit = await decodeFit(file);
  await context.checkpoint(0.5);
  const session = requireErgSession(fit);
  const isFromLogbook = fit.file_ids?.[0]?.manufacturer === 'concept2';
  const machineType =
    MACHINES_BY_SPORT[String(session.sub_sport)] ?? MACHINES_BY_SPORT[String(session.sport)];
  if (machineType === undefined && !isFromLogbook) {
    throw new FileError('notErgWorkout', `Sport ${session.sport}/${session.sub_sport} is no erg's`);
  }

  const startEpochMs = requireEpochMs(session.start_time, 'start_time');
  const sessionLap = readLap(session, startEpochMs);
  const fitLaps = fit.laps ?? [];
  const hasLapTotals = sum(fitLaps, lap => readNumber(lap.total_distance)) > 0;
  const laps = hasLapTotals ? fitLaps.map(lap => readLap(lap, startEpochMs)) : [sessionLap];
  // The Logbook marks all the splits of a continuous piece as rests.
  if (laps.every(lap => lap.isRest)) {
    laps.forEach(lap => {
      lap.isRest = false;
    });
  }
  await assignRecords(fit, laps, startEpochMs, isFromLogbook, context.checkpoint);
  rebaseDistances(laps);
  if (fit.file_ids?.[0]?.product_name !== PRODUCT_NAME) {
    discardUnconfirmedRestDistances(laps);
  }

  // The Logbook marks every lap as manual, a continuous piece's too.
  const hasManualLaps =
    !isFromLogbook && laps.length > 1 && fitLaps.every(lap => lap.lap_trigger === 'manual');
  // The session's totals include rest. Without rest they are more exact than a sum of splits.
  const isSessionWork = sessionLap.distanceM > 0 && !laps.some(lap => lap.isRest);
  const detail = await buildLapWorkout(
    laps,
    {
      ...resolveInstant(context.clock, startEpochMs, readUtcOffset(fit)),
      source: 'fit',
      externalId: context.externalId,
      machineType: machineType ?? 'rower',
      structure: hasManualLaps ? 'intervals' : undefined,
      totalTimeTenths: isSessionWork ? sessionLap.timeTenths : undefined,
      distanceM: isSessionWork ? Math.round(sessionLap.distanceM) : undefined,
      calories: readNumber(session.total_calories),
      strokeCount: readNumber(session.total_cycles),
    },
    context,
  );
  return {
    format: 'fit',
    details: [detail],
    skippedRows: [],
    missing: machineType === undefined ? 'rowerOrSki' : 'nothing',
  };
}
