type FileErrorCode =
  | 'tooLarge'
  | 'emptyFile'
  | 'unreadable'
  | 'notUtf8'
  | 'unknownFormat'
  | 'damaged'
  | 'entityDeclaration'
  | 'notErgWorkout'
  | 'implausibleWorkout'
  | 'missingColumn'
  | 'malformedRow'
  | 'missingValue'
  | 'invalidValue'
  | 'ambiguousDate'
  | 'rowOrder'
  | 'backupFile'
  | 'notBackup'
  | 'newerBackup'
  | 'damagedBackup';

interface FileErrorLocation {
  /** From 1, as a spreadsheet numbers rows. */
  rowNumber?: number;
  column?: string;
  value?: string;
}

const MAX_QUOTED_LENGTH = 40;

/** A fault of the file, not of the app. Screens translate `code`; `message` is for developers. */
export class FileError extends Error {
  readonly code: FileErrorCode;
  readonly location: FileErrorLocation;

  constructor(code: FileErrorCode, message: string, location: FileErrorLocation = {}) {
    super(message);
    this.name = 'FileError';
    this.code = code;
    this.location = location;
  }
}

/** Returns an error whose message is `problem`, prefixed with the row, column and value. */
export function createValueError(
  code: FileErrorCode,
  problem: string,
  location: Required<FileErrorLocation>,
): FileError {
  const { rowNumber, column } = location;
  const value = location.value.slice(0, MAX_QUOTED_LENGTH);
  const message = `Row ${rowNumber}, "${column}": value "${value}" ${problem}`;
  return new FileError(code, message, { rowNumber, column, value });
}
