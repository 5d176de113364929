import type { MachineType } from '../../domain/workout';

// Where the Concept2 Logbook has a column, the app's own files use the Logbook's name for it.

export const SEASON_COLUMNS = {
  logId: 'Log ID',
  legacyLogId: 'ID',
  endDate: 'Date',
  description: 'Description',
  machine: 'Type',
  workTime: 'Work Time (Seconds)',
  workDistance: 'Work Distance',
  restTime: 'Rest Time (Seconds)',
  restDistance: 'Rest Distance',
  spm: 'Stroke Rate/Cadence',
  strokeCount: 'Stroke Count',
  calories: 'Total Cal',
  avgHr: 'Avg Heart Rate',
  dragFactor: 'Drag Factor',
  note: 'Comments',
} as const;

/** The columns that the history CSV has beyond a season file's. */
export const HISTORY_COLUMNS = {
  start: 'Start',
  name: 'Name',
  pace: 'Pace (Seconds)',
  watts: 'Avg Watts',
  maxHr: 'Max Heart Rate',
  kind: 'Kind',
  structure: 'Structure',
  state: 'State',
  includesRest: 'Work Includes Rest',
  utcOffset: 'UTC Offset (Minutes)',
  timeZone: 'Time Zone',
  workoutId: 'Workout ID',
} as const;

export const STROKE_COLUMNS = {
  number: 'Number',
  time: 'Time (seconds)',
  distance: 'Distance (meters)',
  pace: 'Pace (seconds)',
  watts: 'Watts',
  caloriesPerHour: 'Cal/Hr',
  spm: 'Stroke Rate',
  hr: 'Heart Rate',
} as const;

/** The columns that the app's stroke CSV has beyond the Logbook's. */
export const STROKE_DETAIL_COLUMNS = {
  offset: 'Time Since Start (seconds)',
  phase: 'Phase',
  splitNumber: 'Split',
  splitTime: 'Split Time (seconds)',
  splitDistance: 'Split Distance (meters)',
  restTime: 'Rest Time (seconds)',
  restDistance: 'Rest Distance (meters)',
  machine: SEASON_COLUMNS.machine,
  structure: HISTORY_COLUMNS.structure,
  start: HISTORY_COLUMNS.start,
  utcOffset: HISTORY_COLUMNS.utcOffset,
} as const;

/** The `Phase` of a stroke in a rest; any other stroke has its split's role. */
export const REST_PHASE = 'rest';

export const MACHINE_LABELS: Record<MachineType, string> = {
  rower: 'RowErg',
  ski: 'SkiErg',
  bike: 'BikeErg',
};
