import { FitWriter } from '@markw65/fit-file-writer';
import { sum } from 'd3-array';
import { computeWatts } from '../../../domain/pace';
import { TENTHS_PER_SECOND } from '../../../domain/units';
import type { WorkoutData, WorkoutDetail } from '../../../domain/workout';
import { normalizeHeartRate } from '../../../domain/zones';
import { forEachSlice, type Checkpoint } from '../checkpoint';
import { invertPace, PRODUCT_NAME } from '../laps';
import {
  apportionToLaps,
  buildExportLaps,
  generateTracks,
  type ExportLap,
  type ExportPoint,
} from './workoutLaps';
import { SAMPLE_SLICE_LENGTH, type AppendChunk } from './WorkoutWriter';

// The writer leaves an undefined field out of the message's definition. That matters for heart
// rate, whose "invalid" value of 255 some services read as a measurement.

const SPORTS = {
  rower: { sport: 'rowing', sub_sport: 'indoor_rowing' },
  ski: { sport: 'fitness_equipment', sub_sport: 'indoor_skiing' },
  bike: { sport: 'cycling', sub_sport: 'indoor_cycling' },
} as const;
const INTENSITIES = { warmup: 'warmup', work: 'active', cooldown: 'cooldown' } as const;

// The writer scales a value and then truncates it; half of the field's unit makes that a rounding.
const encodeSeconds = (tenths: number): number => tenths / TENTHS_PER_SECOND + 0.0005;
const encodeMetres = (metres: number): number => metres + 0.005;
const encodeSpeed = (speedMps: number): number => speedMps + 0.0005;

function writeRecord(writer: FitWriter, point: ExportPoint, startTime: number): void {
  writer.writeMessage('record', {
    timestamp: startTime + point.offsetTenths / TENTHS_PER_SECOND,
    distance: encodeMetres(point.distanceDm / 10),
    speed: point.pace500Tenths ? encodeSpeed(invertPace(point.pace500Tenths)) : undefined,
    power: point.watts ?? undefined,
    cadence: point.spm ?? undefined,
    heart_rate: normalizeHeartRate(point.hr) ?? undefined,
  });
}

function createLapWriter(
  writer: FitWriter,
  laps: ExportLap[],
  workout: WorkoutData,
  startTime: number,
): (index: number) => void {
  const calories = apportionToLaps(workout.calories, laps);
  const strokeCounts = apportionToLaps(workout.strokeCount, laps);
  const splitTrigger = workout.structure === 'time' ? 'time' : 'distance';
  return index => {
    const lap = laps[index];
    const watts = computeWatts(lap.timeTenths, lap.distanceM, workout.machineType);
    writer.writeMessage('lap', {
      message_index: { value: index },
      timestamp: startTime + Math.round(lap.endOffsetTenths / TENTHS_PER_SECOND),
      event: 'lap',
      event_type: 'stop',
      start_time: startTime + Math.round(lap.startOffsetTenths / TENTHS_PER_SECOND),
      total_elapsed_time: encodeSeconds(lap.endOffsetTenths - lap.startOffsetTenths),
      total_timer_time: encodeSeconds(lap.timeTenths),
      total_distance: encodeMetres(lap.distanceM),
      total_cycles: strokeCounts[index] || undefined,
      total_calories: calories[index] || undefined,
      avg_heart_rate: normalizeHeartRate(lap.hr) ?? undefined,
      avg_cadence: lap.spm ?? undefined,
      avg_power: lap.isRest ? undefined : (watts ?? undefined),
      intensity: lap.isRest ? 'rest' : INTENSITIES[lap.role],
      lap_trigger: workout.structure === 'intervals' ? 'manual' : splitTrigger,
      ...SPORTS[workout.machineType],
    });
  };
}

/** A session's time and distance are the sums of its laps, so they include rest. */
function writeSummary(
  writer: FitWriter,
  laps: ExportLap[],
  workout: WorkoutData,
  startTime: number,
): void {
  const { endOffsetTenths } = laps[laps.length - 1];
  const timestamp = startTime + Math.max(1, Math.round(endOffsetTenths / TENTHS_PER_SECOND));
  const timerTime = encodeSeconds(sum(laps, lap => lap.timeTenths));
  writer.writeMessage('event', { timestamp, event: 'timer', event_type: 'stop_all' });
  writer.writeMessage('session', {
    message_index: { value: 0 },
    timestamp,
    event: 'session',
    event_type: 'stop',
    start_time: startTime,
    total_elapsed_time: encodeSeconds(endOffsetTenths),
    total_timer_time: timerTime,
    total_distance: encodeMetres(sum(laps, lap => lap.distanceM)),
    total_cycles: workout.strokeCount ?? undefined,
    total_calories: workout.calories ?? undefined,
    avg_heart_rate: normalizeHeartRate(workout.avgHr) ?? undefined,
    max_heart_rate: normalizeHeartRate(workout.maxHr) ?? undefined,
    avg_cadence: workout.avgSpm ?? undefined,
    avg_power: workout.avgWatts ?? undefined,
    first_lap_index: 0,
    num_laps: laps.length,
    ...SPORTS[workout.machineType],
  });
  writer.writeMessage('activity', {
    timestamp,
    local_timestamp: timestamp + workout.utcOffsetMinutes * 60,
    total_timer_time: timerTime,
    num_sessions: 1,
    type: 'manual',
    event: 'activity',
    event_type: 'stop',
  });
}

export async function writeFit(
  detail: WorkoutDetail,
  append: AppendChunk,
  checkpoint: Checkpoint,
): Promise<void> {
  const { workout } = detail;
  const writer = new FitWriter({ noCompressedTimestamps: true });
  const startTime = writer.time(Math.floor(Date.parse(workout.startedAt) / 1000) * 1000);
  const laps = buildExportLaps(detail);
  await checkpoint();
  const writeLap = createLapWriter(writer, laps, workout, startTime);

  writer.writeMessage('file_id', {
    type: 'activity',
    manufacturer: 'development',
    product: 0,
    time_created: startTime,
    product_name: PRODUCT_NAME,
  });
  writer.writeMessage('event', { timestamp: startTime, event: 'timer', event_type: 'start' });
  for (const [index, track] of generateTracks(laps, TENTHS_PER_SECOND)) {
    await forEachSlice(track, SAMPLE_SLICE_LENGTH, checkpoint, points =>
      points.forEach(point => writeRecord(writer, point, startTime)),
    );
    writeLap(index);
  }
  writeSummary(writer, laps, workout, startTime);

  const content = writer.finish();
  await append(new Uint8Array(content.buffer, content.byteOffset, content.byteLength));
}
