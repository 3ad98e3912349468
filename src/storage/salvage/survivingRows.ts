import type { SqliteConnection, SqlValue } from '../sqlite/connection';

interface RowKey {
  rowid: number;
}

export interface RowFilter {
  whereSql: string;
  params: SqlValue[];
}

const ALL_ROWS: RowFilter = { whereSql: 'TRUE', params: [] };

const MAX_PAGE_SIZE = 4096;

/** Returns the rows of `sql` up to the first one that cannot be read. */
async function readUntilFailure<Row>(
  connection: SqliteConnection,
  sql: string,
  params: SqlValue[],
): Promise<{ rows: Row[]; isComplete: boolean }> {
  const rows: Row[] = [];
  for (let pageSize = MAX_PAGE_SIZE; pageSize >= 1;) {
    const page = await connection
      .getAllAsync<Row>(`${sql} LIMIT ? OFFSET ?`, [...params, pageSize, rows.length])
      .catch(() => null);
    rows.push(...(page ?? []));
    if (!page) {
      pageSize /= 2;
    } else if (page.length < pageSize) {
      return { rows, isComplete: true };
    }
  }
  return { rows, isComplete: false };
}

/**
 * Lists the primary key of each row. The key is stored twice, in the index and in the table, and
 * each is read from both ends, so a row is usually listed even when its page is lost.
 */
export async function listRowKeys<Key extends RowKey>(
  connection: SqliteConnection,
  tableName: string,
  keyColumns: string[],
  { whereSql, params }: RowFilter = ALL_ROWS,
): Promise<{ keys: Key[]; isComplete: boolean }> {
  const keysByRowid = new Map<number, Key>();
  const selectSql = `SELECT rowid, ${keyColumns.join()} FROM ${tableName} WHERE ${whereSql}`;
  const scans = [keyColumns, ['rowid']].flatMap(columns =>
    ['ASC', 'DESC'].map(
      order => `${selectSql} ORDER BY ${columns.map(name => `${name} ${order}`)}`,
    ),
  );
  for (const sql of scans) {
    const { rows, isComplete } = await readUntilFailure<Key>(connection, sql, params);
    rows.forEach(row => keysByRowid.set(row.rowid, row));
    if (isComplete) {
      return { keys: [...keysByRowid.values()], isComplete };
    }
  }
  return { keys: [...keysByRowid.values()], isComplete: false };
}

/** Halves `keys` after each failure, until only the unreadable rows are left out. */
export async function readSurvivingRows<Key extends RowKey, Row>(
  keys: readonly Key[],
  readRows: (whereSql: string) => Promise<Row[]>,
): Promise<{ rows: Row[]; lostKeys: Key[] }> {
  try {
    return { rows: await readRows(`rowid IN (${keys.map(key => key.rowid)})`), lostKeys: [] };
  } catch {
    if (keys.length <= 1) {
      return { rows: [], lostKeys: [...keys] };
    }
  }
  const middleIndex = Math.floor(keys.length / 2);
  const first = await readSurvivingRows(keys.slice(0, middleIndex), readRows);
  const second = await readSurvivingRows(keys.slice(middleIndex), readRows);
  return { rows: first.rows.concat(second.rows), lostKeys: first.lostKeys.concat(second.lostKeys) };
}
