import type { IncidentRecord } from '../../domain/records/record';
import type { SqliteConnection } from '../sqlite/connection';
import { selectRecords } from '../sqlite/records';
import { listRowKeys, readSurvivingRows, type RowFilter } from './survivingRows';

export interface RecordRowKey {
  rowid: number;
  period_id: string;
  collection: string;
}

export function listRecordKeys(
  connection: SqliteConnection,
  filter?: RowFilter,
): Promise<{ keys: RecordRowKey[]; isComplete: boolean }> {
  return listRowKeys(connection, 'records', ['period_id', 'collection', 'id'], filter);
}

export function readRecordsByKey(
  connection: SqliteConnection,
  keys: readonly RecordRowKey[],
): Promise<{ rows: IncidentRecord[]; lostKeys: RecordRowKey[] }> {
  return readSurvivingRows(keys, whereSql => selectRecords(connection, { whereSql }, []));
}

export async function readSurvivingRecords(
  connection: SqliteConnection,
  periodId: string,
): Promise<IncidentRecord[]> {
  const listing = await listRecordKeys(connection, {
    whereSql: 'period_id = ?',
    params: [periodId],
  });
  // The filter always reads the index. If that is damaged, only the whole table lists the rows.
  const { keys } = listing.isComplete ? listing : await listRecordKeys(connection);
  const periodKeys = keys.filter(key => key.period_id === periodId);
  return (await readRecordsByKey(connection, periodKeys)).rows;
}
