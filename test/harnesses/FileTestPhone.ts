import { createManualClock } from '../../dev/node/manualClock';
import { collectFileContent, createPickedFile } from '../../dev/node/memoryFiles';
import type { SqlDatabase } from '../../src/db/SqlDatabase';
import { getWorkoutDetail } from '../../src/db/workoutDetails';
import { DEFAULT_LAYOUTS } from '../../src/domain/layouts';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { WorkoutDetail } from '../../src/domain/workout';
import type { Preferences } from '../../src/services/files/backup/backupFormat';
import type { RestoreCounts } from '../../src/services/files/backup/planRestore';
import { inspectBackup, restoreBackup } from '../../src/services/files/backup/restoreBackup';
import { createBackupFile } from '../../src/services/files/backup/writeBackup';
import type { Checkpoint } from '../../src/services/files/checkpoint';
import {
  createHistoryFile,
  createWorkoutFile,
  type ExportFormat,
} from '../../src/services/files/export/outgoingFiles';
import { importFiles, type FileResult } from '../../src/services/files/import/importFiles';
import type { FileAnswers } from '../../src/services/files/import/importPlan';
import type { ParsedFile } from '../../src/services/files/import/ParsedFile';
import { parseFile } from '../../src/services/files/import/parseFile';
import { createSeededDatabase } from '../createSeededDatabase';

type FileContent = string | Uint8Array;

export const IDLE_CHECKPOINT: Checkpoint = async () => undefined;

export function parseContent(content: FileContent, name: string = 'file'): Promise<ParsedFile> {
  return parseFile(createPickedFile(name, content), {
    clock: createManualClock(),
    zones: DEFAULT_SETTINGS,
    checkpoint: IDLE_CHECKPOINT,
  });
}

export async function parseWorkout(content: FileContent): Promise<WorkoutDetail> {
  const { details } = await parseContent(content);
  expect(details).toHaveLength(1);
  return details[0];
}

export function exportWorkout(detail: WorkoutDetail, format: ExportFormat): Promise<Buffer> {
  return collectFileContent(createWorkoutFile(detail, format, IDLE_CHECKPOINT));
}

/** A database and a clock, with the app's file operations on them. */
export class FileTestPhone {
  readonly clock = createManualClock();
  checkpoint = IDLE_CHECKPOINT;

  constructor(readonly database: SqlDatabase) {}

  static async create(workouts: WorkoutDetail[] = []): Promise<FileTestPhone> {
    return new FileTestPhone(await createSeededDatabase(...workouts));
  }

  async importFile(
    content: FileContent,
    { name = 'file', ...answers }: FileAnswers & { name?: string } = {},
  ): Promise<FileResult> {
    const { clock, checkpoint } = this;
    const context = { clock, checkpoint, zones: DEFAULT_SETTINGS };
    const parsed = await parseFile(createPickedFile(name, content), context);
    const [result] = await importFiles([{ parsed, answers }], this);
    return result;
  }

  exportHistory(): Promise<Buffer> {
    return collectFileContent(createHistoryFile(this.database, this.clock, this.checkpoint));
  }

  saveBackup(preferences: Partial<Preferences> = {}): Promise<Buffer> {
    const defaults = { settings: DEFAULT_SETTINGS, layouts: DEFAULT_LAYOUTS };
    return collectFileContent(createBackupFile({ ...defaults, ...preferences, ...this }));
  }

  async restoreBackup(content: FileContent): Promise<RestoreCounts> {
    const file = createPickedFile('backup.jsonl', content);
    const backup = await inspectBackup(file, this.database, this.checkpoint);
    return restoreBackup(backup, this.database, this.checkpoint);
  }

  /** Oldest first. */
  async listDetails(): Promise<WorkoutDetail[]> {
    const rows = await this.database.executeQuery<{ id: string }>(
      'SELECT id FROM workouts ORDER BY started_at, id',
    );
    const details = await Promise.all(rows.map(({ id }) => getWorkoutDetail(this.database, id)));
    return details.filter(detail => detail !== null);
  }
}
