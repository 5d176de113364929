import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { createSplitRows, type SplitRow } from '../../domain/splitRows';
import type { Split } from '../../domain/workout';

/** A row that is unchanged keeps its identity, so a virtualised table renders only a new row. */
export function useSplitRows(splits: readonly Split[]): SplitRow[] {
  const previousRowsRef = useRef<SplitRow[]>([]);
  const rows = useMemo(
    () => replaceEqualDeep(previousRowsRef.current, createSplitRows(splits)),
    [splits],
  );
  useEffect(() => {
    previousRowsRef.current = rows;
  }, [rows]);
  return rows;
}
