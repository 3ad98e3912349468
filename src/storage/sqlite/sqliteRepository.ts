import { splitIntoChunks } from '../../domain/utils/arrays';
import { MIGRATIONS } from '../migrations/migrations';
import type { Repository } from '../repository';
import { readSurvivingRecords } from '../salvage/survivingRecords';
import type { SqliteDriver } from './connection';
import {
  deleteMarkedRows,
  readDeletedItems,
  readIncidents,
  writeDeletedAt,
  writeIncident,
  writeIncidentStatus,
} from './incidents';
import { openDatabase } from './openDatabase';
import {
  deleteRecords,
  MAX_RECORDS_PER_STATEMENT,
  readRecords,
  readStrokes,
  readValues,
  writeRecords,
} from './records';
import { readSettings, writeSettings } from './settings';
import { runDeletion, runPendingVacuum } from './vacuum';

/**
 * Rejects with DamagedDatabaseError, NewerDatabaseError or MigrationError, and then leaves the
 * file's content as it was. The caller owns `driver` and closes it.
 */
export async function openSqliteRepository(
  driver: SqliteDriver,
  { wasInUse = false } = {},
): Promise<Repository> {
  const database = await openDatabase(driver, MIGRATIONS, { wasInUse });
  await runPendingVacuum(database);
  const { runTask, runWriteTask, runTransaction, addDamageListener } = database;

  return {
    listIncidents: () => runTask(readIncidents),

    saveIncident: (incident, records = [], deletedKeys = []) =>
      runTransaction(async connection => {
        await writeIncident(connection, incident);
        await writeRecords(connection, records);
        await deleteRecords(connection, deletedKeys);
      }),

    listDeletedItems: () => runTask(readDeletedItems),

    markDeleted: (item, records = []) =>
      runTransaction(async connection => {
        await writeIncident(connection, item.incident);
        await writeRecords(connection, records);
        await writeDeletedAt(connection, item);
      }),

    purgeDeletedItems: itemIds =>
      runDeletion(database, connection => deleteMarkedRows(connection, itemIds)),

    importIncidents: (snapshots, settings, onProgress) =>
      runTransaction(async connection => {
        let writtenRecordCount = 0;
        for (const { incident, records } of snapshots) {
          await writeIncident(connection, incident);
          for (const chunk of splitIntoChunks(records, MAX_RECORDS_PER_STATEMENT)) {
            await writeRecords(connection, chunk);
            writtenRecordCount += chunk.length;
            await onProgress(writtenRecordCount);
          }
        }
        await writeSettings(connection, settings);
      }),

    readRecords: periodIds => runTask(connection => readRecords(connection, periodIds)),
    readValues: periodIds => runTask(connection => readValues(connection, periodIds)),
    readStrokes: periodId => runTask(connection => readStrokes(connection, periodId)),
    readSurvivingRecords: id => runTask(connection => readSurvivingRecords(connection, id)),

    saveRecords: (records, statuses) =>
      runTransaction(async connection => {
        await writeRecords(connection, records);
        for (const [incidentId, status] of Object.entries(statuses)) {
          await writeIncidentStatus(connection, incidentId, status);
        }
      }),

    checkpoint: () =>
      runWriteTask(connection => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')),
    getSettings: () => runTask(readSettings),
    saveSettings: settings => runTransaction(connection => writeSettings(connection, settings)),
    addDamageListener,
  };
}
