import { FitWriter } from '@markw65/fit-file-writer';
import Papa from 'papaparse';

// These builders imitate the Concept2 Logbook's files, defects included.

const SEASON_ROW = {
  'Log ID': '1001',
  Date: '2024-04-30 06:44:00',
  Description: '5000m row',
  'Work Time (Seconds)': '1248.3',
  'Rest Time (Seconds)': '',
  'Work Distance': '5000',
  'Rest Distance': '',
  'Stroke Rate/Cadence': '21',
  'Stroke Count': '442',
  'Total Cal': '317',
  'Avg Heart Rate': '',
  'Drag Factor': '140',
  Type: 'RowErg',
  Comments: '',
};

type SeasonRow = Partial<typeof SEASON_ROW>;

/** Each row is 5000 m in 20:48.3 with an id of its own, unless it says otherwise. */
export function buildSeasonCsv(rows: SeasonRow[], delimiter: string = ','): string {
  const data = rows.map((row, index) => ({
    ...SEASON_ROW,
    'Log ID': String(1001 + index),
    ...row,
  }));
  return Papa.unparse({ fields: Object.keys(SEASON_ROW), data }, { delimiter, newline: '\n' });
}

interface FileLap {
  seconds: number;
  metres: number;
  isRest?: boolean;
  /** A lap has a stroke every 3 s, the last of them before its end, unless this is false. */
  hasStrokes?: boolean;
  hr?: number;
}

const STROKE_SECONDS = 3;

function listStrokes(lap: FileLap): { seconds: number; metres: number }[] {
  const strokeCount = lap.hasStrokes === false ? 0 : Math.ceil(lap.seconds / STROKE_SECONDS) - 1;
  return Array.from({ length: strokeCount }, (_, index) => {
    const seconds = (index + 1) * STROKE_SECONDS;
    return { seconds, metres: Math.floor((lap.metres * 10 * seconds) / lap.seconds) / 10 };
  });
}

/** Time and distance restart in each block. */
export function buildStrokeCsv(blocks: FileLap[]): string {
  const rows = blocks
    .flatMap(block => listStrokes(block).map(stroke => ({ ...stroke, hr: block.hr ?? '' })))
    .map(
      ({ seconds, metres, hr }, index) =>
        `${index + 1},${seconds},${metres},124.8,180,919,20,${hr}`,
    );
  const header =
    'Number,"Time (seconds)","Distance (meters)","Pace (seconds)",Watts,Cal/Hr,"Stroke Rate","Heart Rate"';
  return [header, ...rows].join('\n');
}

/** The namespace starts with https, distance restarts in each lap, and elements are out of order. */
export function buildLogbookTcx(
  startedAt: string,
  laps: FileLap[],
  sport: string = 'Other',
): string {
  const formatTime = (seconds: number): string =>
    new Date(Date.parse(startedAt) + Math.floor(seconds) * 1000).toISOString();
  let nextStartSeconds = 0;
  const lapElements = laps.map(lap => {
    const startSeconds = nextStartSeconds;
    nextStartSeconds += lap.seconds;
    const points = listStrokes(lap).map(
      ({ seconds, metres }) => `<Trackpoint><Time>${formatTime(startSeconds + seconds)}</Time>
        <DistanceMeters>${metres}</DistanceMeters><Cadence>20</Cadence>
        ${lap.hr ? `<HeartRateBpm><Value>${lap.hr}</Value></HeartRateBpm>` : ''}
        <Extensions><ns3:TPX><ns3:Watts>180</ns3:Watts></ns3:TPX></Extensions></Trackpoint>`,
    );
    return `<Lap StartTime="${formatTime(startSeconds)} ">
      <TotalTimeSeconds>${lap.seconds}</TotalTimeSeconds>
      <DistanceMeters>${lap.metres}</DistanceMeters><Calories>20</Calories>
      <Intensity>${lap.isRest ? 'Resting' : 'Active'}</Intensity>
      <TriggerMethod>Manual</TriggerMethod><Track>${points.join('')}</Track></Lap>`;
  });
  return `<?xml version="1.0" encoding="utf-8"?><TrainingCenterDatabase
    xmlns="https://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"
    xmlns:ns3="https://www.garmin.com/xmlschemas/ActivityExtension/v2">
    <Activities><Activity Sport="${sport}"><Id>${startedAt}</Id>${lapElements.join('')}
    <Creator><Name>Concept2</Name></Creator></Activity></Activities></TrainingCenterDatabase>`;
}

/** Distances are 0.01 m low, no heart rate is 0, and the session's totals include rest. */
export function buildLogbookFit(startedAt: string, laps: FileLap[]): Uint8Array {
  const writer = new FitWriter({ noCompressedTimestamps: true });
  const startTime = writer.time(new Date(startedAt));
  const total = { seconds: 0, metres: 0 };
  writer.writeMessage('file_id', { type: 'activity', manufacturer: 'concept2' });
  for (const lap of laps) {
    const lapStartTime = startTime + Math.floor(total.seconds);
    for (const { seconds, metres } of listStrokes(lap)) {
      writer.writeMessage('record', {
        timestamp: lapStartTime + seconds,
        distance: total.metres + metres,
        heart_rate: lap.hr ?? 0,
        cadence: 20,
        power: 180,
      });
    }
    writer.writeMessage('lap', {
      start_time: lapStartTime,
      total_timer_time: lap.seconds,
      total_distance: lap.metres - 0.01,
      intensity: lap.isRest ? 'rest' : 'active',
      lap_trigger: 'manual',
    });
    total.seconds += lap.seconds;
    total.metres += lap.metres;
  }
  writer.writeMessage('session', {
    start_time: startTime,
    total_timer_time: total.seconds,
    total_distance: total.metres - 0.01,
    sport: 'fitness_equipment',
    sub_sport: 'indoor_rowing',
  });
  const content = writer.finish();
  return new Uint8Array(content.buffer, 0, content.byteLength);
}
