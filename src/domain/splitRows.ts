import type { Split } from './workout';

/** A split that is not a rest, with the rest that follows it. */
export interface SplitRow {
  split: Split;
  /** Position among the work splits, from 1; null for a warm-up or a cool-down. */
  number: number | null;
  rest: Split | null;
  isInProgress: boolean;
}

export function createSplitRows(splits: readonly Split[]): SplitRow[] {
  const rows: SplitRow[] = [];
  let workCount = 0;
  splits.forEach((split, index) => {
    if (split.isRest) {
      return;
    }
    const next: Split | undefined = splits[index + 1];
    workCount += split.role === 'work' ? 1 : 0;
    rows.push({
      split,
      number: split.role === 'work' ? workCount : null,
      rest: next?.isRest ? next : null,
      isInProgress: false,
    });
  });
  return rows;
}

/** Returns `rows` and a row for `split`, which is in progress and so has no rest yet. */
export function appendSplitRow(rows: SplitRow[], split: Split): SplitRow[] {
  const workCount = rows.filter(row => row.number !== null).length;
  const number = split.role === 'work' ? workCount + 1 : null;
  return [...rows, { split, number, rest: null, isInProgress: true }];
}
