import type { Tone } from '../../theme';

export interface Column<Row> {
  id: string;
  title: string;
  /** The name for screen readers, if `title` is a symbol or a unit. */
  name?: string;
  /** Share of the table's width: about the character count of the column's longest text. */
  weight: number;
  getText(row: Row): string;
  getSortValue(row: Row): number | null;
  getTone?(row: Row): Tone | undefined;
}

export interface TableSort {
  columnId: string;
  isDescending: boolean;
}

/** Returns the order after a column is chosen: ascending, or the reverse if it is sorted already. */
export function getNextSort(sort: TableSort, columnId: string): TableSort {
  return { columnId, isDescending: columnId === sort.columnId && !sort.isDescending };
}

/** Returns a sorted copy of `rows`. Missing values come last in both directions; ties keep their order. */
export function sortRows<Row>(
  rows: readonly Row[],
  column: Column<Row>,
  isDescending: boolean,
): Row[] {
  const sign = isDescending ? -1 : 1;
  return [...rows].sort((first, second) => {
    const firstValue = column.getSortValue(first);
    const secondValue = column.getSortValue(second);
    if (firstValue === null || secondValue === null) {
      return Number(firstValue === null) - Number(secondValue === null);
    }
    return sign * (firstValue - secondValue);
  });
}
