import { splitIntoChunks } from '../../domain/splitIntoChunks';
import { MIGRATIONS } from '../migrations/migrations';
import type { Repository } from '../repository';
import type { SqliteDriver } from './connection';
import { readIncidents, writeIncident, writeIncidentStatus } from './incidents';
import { openDatabase } from './openDatabase';
import {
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
export async function openSqliteRepository(driver: SqliteDriver): Promise<Repository> {
  const database = await openDatabase(driver, MIGRATIONS);
  await runPendingVacuum(database);
  const { runTask, runTransaction, addDamageListener } = database;

  return {
    listIncidents: () => runTask(readIncidents),

    saveIncident: (incident, records = []) =>
      runTransaction(async connection => {
        await writeIncident(connection, incident);
        await writeRecords(connection, records);
      }),

    deleteIncident: incidentId =>
      runDeletion(database, connection =>
        connection.runAsync('DELETE FROM incidents WHERE id = ?', [incidentId]),
      ),

    deletePeriod: (periodId, incident, records) =>
      runDeletion(database, async connection => {
        await connection.runAsync('DELETE FROM operational_periods WHERE id = ?', [periodId]);
        await writeIncident(connection, incident);
        await writeRecords(connection, records);
      }),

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

    readRecords: incidentId => runTask(connection => readRecords(connection, incidentId)),
    readValues: incidentIds => runTask(connection => readValues(connection, incidentIds)),
    readStrokes: periodId => runTask(connection => readStrokes(connection, periodId)),

    saveRecords: (records, statuses) =>
      runTransaction(async connection => {
        await writeRecords(connection, records);
        for (const [incidentId, status] of Object.entries(statuses)) {
          await writeIncidentStatus(connection, incidentId, status);
        }
      }),

    getSettings: () => runTask(readSettings),
    saveSettings: settings => runTransaction(connection => writeSettings(connection, settings)),
    addDamageListener,
  };
}
