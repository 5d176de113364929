import { createValueError, FileError } from '../FileError';
import { normalizeKeyword, type CsvRow, type CsvTable } from './csvTable';
import { MAX_FILE_NUMBER } from './importedWorkout';

const PLAIN_INTEGER = /^\d+$/;

/** How a spreadsheet writes a number; digits may be grouped in threes. */
const NUMBER_STYLES = {
  point: { pattern: /^-?(\d+|\d{1,3}([,\s'’]\d{3})+)(\.\d+)?(e[-+]?\d+)?$/i, grouping: /[,\s'’]/g },
  comma: { pattern: /^-?(\d+|\d{1,3}([.\s'’]\d{3})+)(,\d+)?(e[-+]?\d+)?$/i, grouping: /[.\s'’]/g },
};

/** Typed access to the cells of a table, by column name. An absent column has empty cells. */
export interface CsvCells {
  hasColumn(column: string): boolean;
  requireColumns(columns: string[]): void;
  readText(row: CsvRow, column: string): string;
  readNumber(row: CsvRow, column: string, min?: number): number | null;
  requireNumber(row: CsvRow, column: string): number;
  readKeyword<Keyword extends string>(
    row: CsvRow,
    column: string,
    keywords: readonly Keyword[],
  ): Keyword | undefined;
  createError(row: CsvRow, column: string, problem: string): FileError;
}

/** A separator that is not followed by exactly three digits cannot be one that groups digits. */
function detectNumberStyle(table: CsvTable, columnIndexes: number[]): keyof typeof NUMBER_STYLES {
  for (const { cells } of table.rows) {
    for (const index of columnIndexes) {
      const separator = /([.,])(\d{1,2}|\d{4,})(e[-+]?\d+)?\s*$/i.exec(cells[index] ?? '')?.[1];
      if (separator !== undefined) {
        return separator === ',' ? 'comma' : 'point';
      }
    }
  }
  return table.delimiter === ';' ? 'comma' : 'point';
}

/** `decimalColumns` are those that can have a fraction; they reveal the decimal separator. */
export function createCsvCells(table: CsvTable, decimalColumns: string[]): CsvCells {
  const indexesByColumn = new Map<string, number>();

  function getIndex(column: string): number {
    const index = indexesByColumn.get(column) ?? table.columnKeys.indexOf(normalizeKeyword(column));
    indexesByColumn.set(column, index);
    return index;
  }

  const numberStyle = NUMBER_STYLES[detectNumberStyle(table, decimalColumns.map(getIndex))];

  function readText(row: CsvRow, column: string): string {
    const index = getIndex(column);
    return index < 0 ? '' : row.cells[index].trim();
  }

  function createError(row: CsvRow, column: string, problem: string): FileError {
    const value = readText(row, column);
    const code = value === '' ? 'missingValue' : 'invalidValue';
    return createValueError(code, problem, { rowNumber: row.rowNumber, column, value });
  }

  function parseNumber(text: string): number {
    if (PLAIN_INTEGER.test(text)) {
      return Number(text);
    }
    return numberStyle.pattern.test(text)
      ? Number(text.replace(numberStyle.grouping, '').replace(',', '.'))
      : NaN;
  }

  function readNumber(row: CsvRow, column: string, min: number = 0): number | null {
    const text = readText(row, column);
    if (text === '') {
      return null;
    }
    const value = parseNumber(text);
    if (!(value >= min && value <= MAX_FILE_NUMBER)) {
      throw createError(row, column, `is not a number from ${min} to ${MAX_FILE_NUMBER}`);
    }
    return value;
  }

  return {
    hasColumn: column => getIndex(column) >= 0,
    requireColumns: columns => {
      const column = columns.find(name => getIndex(name) < 0);
      if (column !== undefined) {
        throw new FileError('missingColumn', `Column "${column}" is missing`, { column });
      }
    },
    readText,
    readNumber,
    requireNumber: (row, column) => {
      const value = readNumber(row, column);
      if (value === null) {
        throw createError(row, column, 'is empty');
      }
      return value;
    },
    readKeyword: (row, column, keywords) => {
      const text = readText(row, column).toLowerCase();
      const keyword = keywords.find(candidate => candidate.toLowerCase() === text);
      if (keyword === undefined && text !== '') {
        throw createError(row, column, `is not one of ${keywords.join(', ')}`);
      }
      return keyword;
    },
    createError,
  };
}
