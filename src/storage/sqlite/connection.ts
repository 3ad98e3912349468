export type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the repository uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** iOS truncates a bound string at its first NUL, which pasted text can contain. */
export function stripNulFromParams(connection: SqliteConnection): SqliteConnection {
  const stripNul = (value: SqlValue): SqlValue =>
    typeof value === 'string' ? value.replaceAll('\0', '') : value;

  return {
    execAsync: sql => connection.execAsync(sql),
    runAsync: (sql, params) => connection.runAsync(sql, params.map(stripNul)),
    getAllAsync: (sql, params) => connection.getAllAsync(sql, params.map(stripNul)),
  };
}

/** Runs a statement that always returns one row. */
export async function getRow<Row>(
  connection: SqliteConnection,
  sql: string,
  params: SqlValue[] = [],
): Promise<Row> {
  const [row] = await connection.getAllAsync<Row>(sql, params);
  if (!row) {
    throw new Error(`Expected one row from: ${sql}`);
  }
  return row;
}
