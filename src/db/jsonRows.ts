// Many rows cross into SQLite as one JSON array of arrays, which `json_each(?)` unpacks. That costs
// far less than a native call and a prepared statement for each row.

/** Returns the expressions that select the first `columnCount` values of a `json_each` row. */
export function selectJsonColumns(columnCount: number): string {
  return Array.from({ length: columnCount }, (_, index) => `value ->> ${index}`).join(', ');
}
