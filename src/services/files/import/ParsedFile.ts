import type { MachineType, WorkoutDetail } from '../../../domain/workout';
import type { ZoneSettings } from '../../../domain/zones';
import type { Clock } from '../../platform/Clock';
import type { Checkpoint } from '../checkpoint';

export interface ReadContext {
  clock: Clock;
  zones: ZoneSettings;
  checkpoint: Checkpoint;
  /** The Logbook id in the file's name. */
  externalId: string | null;
}

export type ImportFormat = 'seasonCsv' | 'historyCsv' | 'strokeCsv' | 'tcx' | 'fit';

/** A well-formed row that is not a workout which the app can store. */
export interface SkippedRow {
  rowNumber: number;
  reason: 'otherMachine' | 'noDistance' | 'implausible';
}

export interface ParsedFile {
  format: ImportFormat;
  details: WorkoutDetail[];
  skippedRows: SkippedRow[];
  /** What the file does not state. `details` then assume a rower, and the time of reading. */
  missing: 'nothing' | 'rowerOrSki' | 'machineAndDate';
}

/** The user's answers to `ParsedFile.missing`. */
export interface FileOrigin {
  machineType?: MachineType;
  /** `YYYY-MM-DD` in the phone's time zone. */
  localDate?: string;
  /** An exact start, which takes precedence over `localDate`. */
  startEpochMs?: number;
}
