import type { TFunction } from 'i18next';
import { FileError } from '../../../services/files/FileError';
import { MAX_FILE_MEGABYTES } from '../../../services/files/import/parseFile';

/** Returns the cause and the remedy in the user's words. */
export function describeFileError(error: unknown, t: TFunction): string {
  if (!(error instanceof FileError)) {
    return t('files.errors.other');
  }
  const { rowNumber = 0, column = '', value = '' } = error.location;
  return t(`files.errors.${error.code}`, {
    rowNumber,
    column,
    value,
    megabytes: MAX_FILE_MEGABYTES,
  });
}
