import { max } from 'd3-array';
import { computeWatts } from '../../../domain/pace';
import type { WorkoutData, WorkoutDetail } from '../../../domain/workout';
import { normalizeHeartRate } from '../../../domain/zones';
import { forEachSlice, type Checkpoint } from '../checkpoint';
import { invertPace } from '../laps';
import {
  apportionToLaps,
  buildExportLaps,
  generateTracks,
  type ExportLap,
  type ExportPoint,
} from './workoutLaps';
import { createTextBuffer, SAMPLE_SLICE_LENGTH, type AppendChunk } from './WorkoutWriter';

// The schemas fix the order of all elements, and Garmin Connect rejects any other.

const TCX_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2';
const EXTENSION_NAMESPACE = 'http://www.garmin.com/xmlschemas/ActivityExtension/v2';
const OWN_NAMESPACE = 'urn:splitline:tcx:1';
const MAX_CADENCE = 254;
const MAX_UNSIGNED_SHORT = 65_535;
const CHARACTERS_FORBIDDEN_IN_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeText(text: string): string {
  return text
    .replace(CHARACTERS_FORBIDDEN_IN_XML, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** Returns nothing if `content` is null or empty. */
function formatElement(name: string, content: string | number | null): string {
  return content === null || content === '' ? '' : `<${name}>${content}</${name}>`;
}

function formatBounded(name: string, value: number | null, maxValue: number): string {
  return formatElement(name, value !== null && value <= maxValue ? value : null);
}

function formatHeartRate(name: string, hr: number | null): string {
  return formatElement(name, formatElement('Value', normalizeHeartRate(hr)));
}

function formatInstant(startEpochMs: number, offsetTenths: number): string {
  return new Date(startEpochMs + offsetTenths * 100).toISOString().replace('.000Z', 'Z');
}

function formatPoint(point: ExportPoint, startEpochMs: number): string {
  const speed = point.pace500Tenths ? invertPace(point.pace500Tenths).toFixed(3) : null;
  const extension =
    formatElement('ax:Speed', speed) + formatBounded('ax:Watts', point.watts, MAX_UNSIGNED_SHORT);
  const content =
    formatElement('Time', formatInstant(startEpochMs, point.offsetTenths)) +
    formatElement('DistanceMeters', point.distanceDm / 10) +
    formatHeartRate('HeartRateBpm', point.hr) +
    formatBounded('Cadence', point.spm, MAX_CADENCE) +
    formatElement('Extensions', formatElement('ax:TPX', extension));
  return `<Trackpoint>${content}</Trackpoint>\n`;
}

function formatLapTotals(lap: ExportLap, calories: number, { structure }: WorkoutData): string {
  const splitTrigger = structure === 'time' ? 'Time' : 'Distance';
  return (
    formatElement('TotalTimeSeconds', lap.timeTenths / 10) +
    formatElement('DistanceMeters', lap.distanceM) +
    formatElement('Calories', Math.min(calories, MAX_UNSIGNED_SHORT)) +
    formatHeartRate('AverageHeartRateBpm', lap.hr) +
    formatHeartRate('MaximumHeartRateBpm', max(lap.points, point => point.hr) ?? null) +
    formatElement('Intensity', lap.isRest ? 'Resting' : 'Active') +
    formatBounded('Cadence', lap.spm, MAX_CADENCE) +
    formatElement('TriggerMethod', structure === 'intervals' ? 'Manual' : splitTrigger)
  );
}

function formatLapExtension(lap: ExportLap, strokeCount: number, workout: WorkoutData): string {
  if (lap.isRest || lap.timeTenths === 0) {
    return '';
  }
  const watts = computeWatts(lap.timeTenths, lap.distanceM, workout.machineType);
  const content =
    formatElement('ax:AvgSpeed', ((lap.distanceM * 10) / lap.timeTenths).toFixed(3)) +
    formatBounded('ax:Steps', strokeCount || null, MAX_UNSIGNED_SHORT) +
    formatBounded('ax:AvgWatts', watts, MAX_UNSIGNED_SHORT);
  return formatElement('Extensions', formatElement('ax:LX', content));
}

export async function writeTcx(
  detail: WorkoutDetail,
  append: AppendChunk,
  checkpoint: Checkpoint,
): Promise<void> {
  const { workout } = detail;
  const startEpochMs = Date.parse(workout.startedAt);
  const laps = buildExportLaps(detail);
  await checkpoint();
  const calories = apportionToLaps(workout.calories, laps);
  const strokeCounts = apportionToLaps(workout.strokeCount, laps);
  const buffer = createTextBuffer(append);

  await buffer.write(
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
      `<TrainingCenterDatabase xmlns="${TCX_NAMESPACE}" xmlns:ax="${EXTENSION_NAMESPACE}">\n` +
      `<Activities><Activity Sport="${workout.machineType === 'bike' ? 'Biking' : 'Other'}">\n` +
      `<Id>${formatInstant(startEpochMs, 0)}</Id>\n`,
  );
  for (const [index, track] of generateTracks(laps, 1)) {
    const lap = laps[index];
    await buffer.write(`<Lap StartTime="${formatInstant(startEpochMs, lap.startOffsetTenths)}">`);
    await buffer.write(`${formatLapTotals(lap, calories[index], workout)}\n`);
    // The schema forbids an empty Track.
    if (track.length > 0) {
      await buffer.write('<Track>\n');
      await forEachSlice(track, SAMPLE_SLICE_LENGTH, checkpoint, points =>
        buffer.write(points.map(point => formatPoint(point, startEpochMs)).join('')),
      );
      await buffer.write('</Track>');
    }
    await buffer.write(`${formatLapExtension(lap, strokeCounts[index], workout)}</Lap>\n`);
  }
  const ownExtension =
    formatElement('MachineType', workout.machineType) +
    formatElement('WorkoutName', escapeText(workout.name));
  await buffer.write(
    formatElement('Notes', escapeText(workout.note)) +
      `<Extensions><Erg xmlns="${OWN_NAMESPACE}">${ownExtension}</Erg></Extensions>\n` +
      '</Activity></Activities>\n</TrainingCenterDatabase>\n',
  );
  await buffer.flush();
}
