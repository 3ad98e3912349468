import { STROKES } from '../../domain/records/collections';
import type { IncidentRecord, RecordKey } from '../../domain/records/record';
import { splitIntoChunks } from '../../domain/utils/arrays';
import { getRow, parseStoredJson, type SqliteConnection, type SqlValue } from './connection';

/** Bounds the size of the string that one native call receives. */
export const MAX_RECORDS_PER_STATEMENT = 1000;

const IS_STROKE = `collection GLOB '*/${STROKES}/*'`;

const IS_IN_PERIODS = 'period_id IN (SELECT value FROM json_each(?))';

/**
 * SQLite joins the rows into one JSON text, which reaches JavaScript several times faster than the
 * rows would. The two JSON columns are spliced in as they are.
 */
export async function selectRecords(
  connection: SqliteConnection,
  { revisionsSql = 'revisions', whereSql }: { revisionsSql?: string; whereSql: string },
  params: SqlValue[],
): Promise<IncidentRecord[]> {
  const { json } = await getRow<{ json: string | null }>(
    connection,
    `SELECT group_concat(format(
       '{"periodId":%s,"collection":%s,"id":%s,"sequence":%d,"position":%s,"values":%s,"revisions":%s}',
       json_quote(period_id), json_quote(collection), json_quote(id), sequence,
       json_quote(position), record_values, ${revisionsSql})) AS json
     FROM records WHERE ${whereSql}`,
    params,
  );
  return parseStoredJson(`[${json ?? ''}]`, 'records');
}

export function readRecords(
  connection: SqliteConnection,
  periodIds: readonly string[],
): Promise<IncidentRecord[]> {
  const whereSql = `${IS_IN_PERIODS} AND NOT ${IS_STROKE}`;
  return selectRecords(connection, { whereSql }, [JSON.stringify(periodIds)]);
}

export function readValues(
  connection: SqliteConnection,
  periodIds: readonly string[],
): Promise<IncidentRecord[]> {
  const whereSql = `${IS_IN_PERIODS} AND NOT ${IS_STROKE}`;
  return selectRecords(connection, { revisionsSql: `'[]'`, whereSql }, [JSON.stringify(periodIds)]);
}

export function readStrokes(
  connection: SqliteConnection,
  periodId: string,
): Promise<IncidentRecord[]> {
  return selectRecords(connection, { whereSql: `period_id = ? AND ${IS_STROKE}` }, [periodId]);
}

export async function writeRecords(
  connection: SqliteConnection,
  records: readonly IncidentRecord[],
): Promise<void> {
  for (const chunk of splitIntoChunks(records, MAX_RECORDS_PER_STATEMENT)) {
    await connection.runAsync(
      `INSERT OR REPLACE INTO records
         (period_id, collection, id, sequence, position, record_values, revisions)
       SELECT value ->> 'periodId', value ->> 'collection', value ->> 'id', value ->> 'sequence',
         value ->> 'position', value -> 'values', value -> 'revisions'
       FROM json_each(?)`,
      [JSON.stringify(chunk)],
    );
  }
}

export async function deleteRecords(
  connection: SqliteConnection,
  keys: readonly RecordKey[],
): Promise<void> {
  for (const { periodId, collection, id } of keys) {
    await connection.runAsync(
      'DELETE FROM records WHERE period_id = ? AND collection = ? AND id = ?',
      [periodId, collection, id],
    );
  }
}
