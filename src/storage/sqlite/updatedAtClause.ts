/** The SQL form of `getLaterTimestamp`, as a SET clause. `timestampSql` is an SQL expression. */
export function getUpdatedAtClause(timestampSql: string): string {
  const isLater = `julianday(${timestampSql}) > julianday(updated_at)`;
  return `updated_at = iif(${isLater}, ${timestampSql}, updated_at)`;
}
