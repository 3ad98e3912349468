import { DamagedDatabaseError } from '../errors';

export type SqlValue = string | number | null;

interface PreparedStatement {
  executeAsync(params: SqlValue[]): Promise<unknown>;
}

/** The part of expo-sqlite's SQLiteDatabase that the repository uses. */
export interface SqliteDriver {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  prepareAsync(sql: string): Promise<PreparedStatement>;
}

export interface SqliteConnection extends Omit<SqliteDriver, 'prepareAsync'> {
  /** For a statement that returns no rows. Each distinct `sql` stays prepared. */
  runAsync(sql: string, params: SqlValue[]): Promise<void>;
}

/**
 * A prepared statement runs in one native call; preparing and finalizing it take two more.
 * Closing the driver finalizes its statements.
 */
export function createConnection(driver: SqliteDriver): SqliteConnection {
  const statementsBySql = new Map<string, PreparedStatement>();

  async function runAsync(sql: string, params: SqlValue[]): Promise<void> {
    let statement = statementsBySql.get(sql);
    if (!statement) {
      statement = await driver.prepareAsync(sql);
      statementsBySql.set(sql, statement);
    }
    await statement.executeAsync(params.map(stripNul));
  }

  return {
    execAsync: sql => driver.execAsync(sql),
    getAllAsync: (sql, params) => driver.getAllAsync(sql, params.map(stripNul)),
    runAsync,
  };
}

/** iOS truncates a bound string at its first NUL, which pasted text can contain. */
function stripNul(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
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

/** SQLite does not checksum column content, so invalid JSON is the only sign of its corruption. */
export function parseStoredJson<Value>(json: string, tableName: string): Value {
  try {
    return JSON.parse(json);
  } catch {
    throw new DamagedDatabaseError(`Table ${tableName} holds invalid JSON`);
  }
}
