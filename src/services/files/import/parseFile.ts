import type { PickedFile } from '../../platform/FileAccess';
import { isBackupHead } from '../backup/backupFormat';
import { SEASON_COLUMNS, STROKE_COLUMNS } from '../csvColumns';
import { FileError } from '../FileError';
import { readHead } from '../fileReading';
import { normalizeKeyword, readCsvTable } from './csvTable';
import { readFit } from './fit';
import type { ParsedFile, ReadContext } from './ParsedFile';
import { readSeasonCsv } from './seasonCsv';
import { readStrokeCsv } from './strokeCsv';
import { readTcx } from './tcx';

export const MAX_FILE_MEGABYTES = 50;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const FIT_SIGNATURE = { text: '.FIT', start: 8, end: 12 };
const LOGBOOK_FILE_NAME = /^concept2-(?:result|logbook-workout)-([1-9]\d{0,11})\b/i;

async function readCsv(file: PickedFile, context: ReadContext): Promise<ParsedFile> {
  const seasonColumns = [SEASON_COLUMNS.workDistance, SEASON_COLUMNS.workTime];
  const strokeColumns = [STROKE_COLUMNS.distance, STROKE_COLUMNS.time];
  const table = await readCsvTable(file, [...seasonColumns, ...strokeColumns], context.checkpoint);
  const isSeason = seasonColumns.some(name => table.columnKeys.includes(normalizeKeyword(name)));
  return isSeason ? readSeasonCsv(table, context) : readStrokeCsv(table, context);
}

/**
 * Reads a file of any supported format, or rejects with a `FileError`. The content decides the
 * format, because a document provider may change a file's name.
 */
export async function parseFile(
  file: PickedFile,
  dependencies: Omit<ReadContext, 'externalId'>,
): Promise<ParsedFile> {
  const { bytes: head, text: headText } = await readHead(file);
  if (isBackupHead(headText)) {
    throw new FileError('backupFile', 'The file is a backup, which is restored, not imported');
  }
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new FileError(
      'tooLarge',
      `${file.sizeBytes} bytes exceed the limit of ${MAX_FILE_BYTES}`,
    );
  }
  if (head.length === file.sizeBytes && headText === '') {
    throw new FileError('emptyFile', 'The file is empty');
  }
  // Each row of a season needs the zone's name, and looking it up constructs an Intl formatter.
  const timeZone = dependencies.clock.getTimeZone();
  const context = {
    ...dependencies,
    clock: { ...dependencies.clock, getTimeZone: () => timeZone },
    externalId: LOGBOOK_FILE_NAME.exec(file.name)?.[1] ?? null,
  };
  const { text, start, end } = FIT_SIGNATURE;
  if (String.fromCharCode(...head.subarray(start, end)) === text) {
    return readFit(file, context);
  }
  return headText.startsWith('<') ? readTcx(file, context) : readCsv(file, context);
}
