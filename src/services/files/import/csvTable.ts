import Papa from 'papaparse';
import type { PickedFile } from '../../platform/FileAccess';
import type { Checkpoint } from '../checkpoint';
import { FileError } from '../FileError';
import { forEachTextChunk } from '../fileReading';

const CHUNK_CHARACTERS = 64 * 1024;
const MAX_PREAMBLE_LINE_COUNT = 30;

export interface CsvRow {
  /** From 1, as a spreadsheet numbers rows. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  delimiter: string;
  /** The header's cells, as `normalizeKeyword` returns them. */
  columnKeys: string[];
  /** The rows below the header that are not empty. */
  rows: CsvRow[];
}

/** Papa Parse's type definitions omit that a string can be parsed in chunks too. */
interface ChunkedParseConfig extends Papa.ParseConfig<string[]> {
  chunkSize: number;
  chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser): void;
}

/** Keeps only letters and digits, in lower case, so that spacing and punctuation do not matter. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

function isBlank(cells: string[]): boolean {
  return cells.every(cell => cell.trim() === '');
}

function parseInChunks(
  text: string,
  checkpoint: Checkpoint,
  visit: (result: Papa.ParseResult<string[]>) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const config: ChunkedParseConfig = {
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk: (result, parser) => {
        parser.pause();
        checkpoint()
          .then(() => {
            visit(result);
            parser.resume();
          })
          .catch(reject);
      },
      complete: () => resolve(),
    };
    Papa.parse(text, config);
  });
}

/** Reads the table whose header is the first line with one of `headerColumns`. */
export async function readCsvTable(
  file: PickedFile,
  headerColumns: string[],
  checkpoint: Checkpoint,
): Promise<CsvTable> {
  const chunks: string[] = [];
  await forEachTextChunk(file, checkpoint, chunk => {
    chunks.push(chunk);
  });
  const text = chunks.join('').replace(/\r\n?/g, '\n');

  const firstLines = text.slice(0, CHUNK_CHARACTERS).split('\n', MAX_PREAMBLE_LINE_COUNT);
  const headerIndex = firstLines.findIndex(line =>
    headerColumns.some(column => normalizeKeyword(line).includes(normalizeKeyword(column))),
  );
  if (headerIndex < 0) {
    throw new FileError(
      'unknownFormat',
      `No header has a column "${headerColumns.join('" or "')}"`,
    );
  }
  const preambleLength = firstLines.slice(0, headerIndex).join('').length + headerIndex;

  const table: CsvTable = { delimiter: ',', columnKeys: [], rows: [] };
  let rowNumber = headerIndex;
  await parseInChunks(text.slice(preambleLength), checkpoint, ({ data, errors, meta }) => {
    table.delimiter = meta.delimiter;
    const badQuoteIndex = errors.find(error => error.type === 'Quotes')?.row;
    data.forEach((cells, index) => {
      rowNumber++;
      if (index === badQuoteIndex) {
        throw new FileError('malformedRow', `Row ${rowNumber} has an unbalanced quote`, {
          rowNumber,
        });
      }
      if (rowNumber === headerIndex + 1) {
        table.columnKeys = cells.map(normalizeKeyword);
      } else if (!isBlank(cells)) {
        assertCellCount({ rowNumber, cells }, table.columnKeys);
        table.rows.push({ rowNumber, cells });
      }
    });
  });
  return table;
}

/** A row with too few or too many cells would put values under the wrong columns. */
function assertCellCount({ rowNumber, cells }: CsvRow, columnKeys: string[]): void {
  const isConsistent =
    cells.length === columnKeys.length ||
    (isBlank(cells.slice(columnKeys.length)) && isBlank(columnKeys.slice(cells.length)));
  if (!isConsistent) {
    throw new FileError(
      'malformedRow',
      `Row ${rowNumber} has ${cells.length} cells, but the header has ${columnKeys.length}`,
      { rowNumber },
    );
  }
}
