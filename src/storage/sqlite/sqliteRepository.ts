import { isUserEdit, type Change } from '../../domain/change';
import type { Repository } from '../repository';
import { writeChecklistChange } from './checklistWrites';
import type { SqliteConnection } from './connection';
import { readPeriod } from './incidentReads';
import { createIncidentRepository } from './incidentRepository';
import { touchPeriod } from './lastEditWrites';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { readPeriodRecord, readPeriodText, readWorksheetText } from './periodRecordReads';
import { readSettings, writeSettings } from './settings';
import { runPendingVacuum } from './vacuum';
import { writeWorksheetChange } from './worksheetWrites';

/**
 * Rejects with DamagedDatabaseError or NewerDatabaseError without writing to the file.
 * The caller owns `sqliteConnection` and closes it.
 */
export async function openSqliteRepository(
  sqliteConnection: SqliteConnection,
): Promise<Repository> {
  const database = await openDatabase(sqliteConnection, MIGRATIONS);
  await runPendingVacuum(database);
  const { runTask, runTransaction, addDamageListener } = database;

  return {
    ...createIncidentRepository(database),
    getPeriod: periodId => runTask(connection => readPeriod(connection, periodId)),
    getPeriodRecord: periodId => runTask(connection => readPeriodRecord(connection, periodId)),
    listPeriodText: incidentIds => runTask(connection => readPeriodText(connection, incidentIds)),
    listWorksheetText: (incidentId, templateCode) =>
      runTask(connection => readWorksheetText(connection, incidentId, templateCode)),
    saveChanges: changes => runTransaction(connection => writeChanges(connection, changes)),
    getSettings: () => runTask(readSettings),
    saveSettings: settings => runTransaction(connection => writeSettings(connection, settings)),
    addDamageListener,
  };
}

async function writeChanges(connection: SqliteConnection, changes: Change[]): Promise<void> {
  for (const change of changes) {
    if ('role' in change) {
      await writeChecklistChange(connection, change);
    } else {
      await writeWorksheetChange(connection, change);
    }
    if (isUserEdit(change)) {
      await touchPeriod(connection, change.periodId, change.changedAt);
    }
  }
}
