import { sum } from 'd3-array';
import { convertToTenths } from '../../../domain/units';
import { MACHINE_TYPES, type MachineType, type WorkoutDetail } from '../../../domain/workout';
import type { PickedFile } from '../../platform/FileAccess';
import { mapInSlices } from '../checkpoint';
import { FileError } from '../FileError';
import { createLap, invertPace, type Lap, type TrackPoint } from '../laps';
import { MAX_FILE_NUMBER, resolveInstant } from './importedWorkout';
import { buildLapWorkout, discardUnconfirmedRestDistances, rebaseDistances } from './lapWorkout';
import type { ParsedFile, ReadContext } from './ParsedFile';
import { readTcxActivities, type TcxActivity, type TcxLap, type TcxValues } from './tcxDocument';

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT/;

function createElementError(name: string, values: TcxValues): FileError {
  return new FileError('damaged', `${name} is missing or invalid: "${values[name] ?? ''}"`);
}

function readNumber(values: TcxValues, name: string): number | null {
  const text = values[name];
  if (text === undefined) {
    return null;
  }
  const value = Number(text);
  if (!(Math.abs(value) <= MAX_FILE_NUMBER)) {
    throw createElementError(name, values);
  }
  return value;
}

function requireTotal(values: TcxValues, name: string): number {
  const value = readNumber(values, name);
  if (value === null || value < 0) {
    throw createElementError(name, values);
  }
  return value;
}

function requireEpochMs(values: TcxValues, name: string): number {
  const text = values[name] ?? '';
  const epochMs = ISO_INSTANT.test(text) ? Date.parse(text) : NaN;
  if (Number.isNaN(epochMs)) {
    throw createElementError(name, values);
  }
  return epochMs;
}

/** `Sport` has no value for rowing or skiing; the app's own files name the machine. */
function findMachineType({ values }: TcxActivity): MachineType | undefined {
  const stated = MACHINE_TYPES.find(machineType => machineType === values.MachineType);
  return stated ?? (values.Sport === 'Biking' ? 'bike' : undefined);
}

function assertErgActivity({ values, laps }: TcxActivity): void {
  const hasPosition = laps.some(lap => lap.points.some(point => point.LatitudeDegrees));
  if (values.Sport === 'Running' || hasPosition) {
    throw new FileError('notErgWorkout', 'The activity is a run or has GPS positions');
  }
}

async function readActivity(activity: TcxActivity, context: ReadContext): Promise<WorkoutDetail> {
  assertErgActivity(activity);
  const { values } = activity;
  const startEpochMs = requireEpochMs(activity.laps[0]?.values ?? {}, 'StartTime');
  // The Logbook writes one point per stroke; other programs write them at fixed times.
  const isStroke = values.Creator?.startsWith('Concept2') ?? false;
  let distanceM = 0;

  function readPoint(point: TcxValues): TrackPoint {
    const speed = readNumber(point, 'Speed');
    distanceM = readNumber(point, 'DistanceMeters') ?? distanceM;
    return {
      offsetTenths: Math.round((requireEpochMs(point, 'Time') - startEpochMs) / 100),
      distanceDm: convertToTenths(distanceM),
      isStroke,
      pace500Tenths: speed && invertPace(speed),
      watts: readNumber(point, 'Watts'),
      spm: readNumber(point, 'Cadence'),
      hr: readNumber(point, 'HeartRateBpm'),
    };
  }

  async function readLap(lap: TcxLap): Promise<Lap> {
    return createLap({
      startOffsetTenths: Math.round((requireEpochMs(lap.values, 'StartTime') - startEpochMs) / 100),
      timeTenths: convertToTenths(requireTotal(lap.values, 'TotalTimeSeconds')),
      distanceM: requireTotal(lap.values, 'DistanceMeters'),
      isRest: lap.values.Intensity === 'Resting',
      spm: readNumber(lap.values, 'Cadence'),
      hr: readNumber(lap.values, 'AverageHeartRateBpm'),
      points: await mapInSlices(lap.points, context.checkpoint, readPoint),
    });
  }

  const laps: Lap[] = [];
  for (const lap of activity.laps) {
    laps.push(await readLap(lap));
  }
  rebaseDistances(laps);
  const isOwnExport = values.MachineType !== undefined;
  if (!isOwnExport) {
    discardUnconfirmedRestDistances(laps);
  }
  const workLaps = activity.laps.filter((_, index) => !laps[index].isRest);
  const hasManualLaps =
    workLaps.length > 1 && workLaps.every(lap => lap.values.TriggerMethod === 'Manual');

  return buildLapWorkout(
    laps,
    {
      ...resolveInstant(context.clock, startEpochMs),
      source: 'tcx',
      externalId: context.externalId,
      machineType: findMachineType(activity) ?? 'rower',
      structure: hasManualLaps ? 'intervals' : undefined,
      calories: sum(workLaps, lap => readNumber(lap.values, 'Calories')),
      strokeCount: sum(workLaps, lap => readNumber(lap.values, 'Steps')),
      name: values.WorkoutName,
      note: values.Notes,
    },
    context,
  );
}

export async function readTcx(file: PickedFile, context: ReadContext): Promise<ParsedFile> {
  const activities = await readTcxActivities(file, context.checkpoint);
  if (activities.length === 0) {
    throw new FileError('emptyFile', 'The TCX file has no Activity');
  }
  const externalId = activities.length === 1 ? context.externalId : null;
  const details: WorkoutDetail[] = [];
  for (const activity of activities) {
    details.push(await readActivity(activity, { ...context, externalId }));
  }
  const statesMachine = activities.some(activity => findMachineType(activity) !== undefined);
  return {
    format: 'tcx',
    details,
    skippedRows: [],
    missing: statesMachine ? 'nothing' : 'rowerOrSki',
  };
}
