import type { SqlDatabase } from '../../../db/SqlDatabase';
import type { WorkoutDetail } from '../../../domain/workout';
import { getToday, type Clock } from '../../platform/Clock';
import type { OutgoingFile } from '../../platform/FileAccess';
import type { Checkpoint } from '../checkpoint';
import { formatLocalStart } from './csvText';
import { writeFit } from './fit';
import { writeHistoryCsv } from './historyCsv';
import { writeStrokeCsv } from './strokeCsv';
import { writeTcx } from './tcx';
import type { WorkoutWriter } from './WorkoutWriter';

export const EXPORT_FORMATS = ['fit', 'tcx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const WRITERS: Record<ExportFormat, { mimeType: string; write: WorkoutWriter }> = {
  fit: { mimeType: 'application/vnd.ant.fit', write: writeFit },
  tcx: { mimeType: 'application/vnd.garmin.tcx+xml', write: writeTcx },
  csv: { mimeType: 'text/csv', write: writeStrokeCsv },
};

/** The file is named like `splitline-rower-2026-07-15-101500.fit`. */
export function createWorkoutFile(
  detail: WorkoutDetail,
  format: ExportFormat,
  checkpoint: Checkpoint,
): OutgoingFile {
  const { mimeType, write } = WRITERS[format];
  const start = formatLocalStart(detail.workout).replace(' ', '-').replaceAll(':', '');
  return {
    name: `splitline-${detail.workout.machineType}-${start}.${format}`,
    mimeType,
    write: append => write(detail, append, checkpoint),
  };
}

export function createHistoryFile(
  database: SqlDatabase,
  clock: Clock,
  checkpoint: Checkpoint,
): OutgoingFile {
  return {
    name: `splitline-history-${getToday(clock)}.csv`,
    mimeType: 'text/csv',
    write: append => writeHistoryCsv(database, append, checkpoint),
  };
}
