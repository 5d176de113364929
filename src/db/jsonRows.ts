// Many rows cross into SQLite as one JSON array of arrays, which `json_each(?)` unpacks. That costs
// far less than a native call and a prepared statement for each row.

/**
 * A table of `key` and `value`, whose one parameter is the JSON array. Columns are read faster from
 * JSONB than from text, and `OFFSET` keeps SQLite from converting a row again for each column. The
 * phone's SQLite 3.49 has no `jsonb_each`.
 */
export const JSON_ROWS = '(SELECT key, jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)';

/** Returns the expressions that select the first `columnCount` values of a row of `JSON_ROWS`. */
export function selectJsonColumns(columnCount: number): string {
  return Array.from({ length: columnCount }, (_, index) => `value ->> ${index}`).join(', ');
}
