import type { Change } from '../../domain/change';
import type { Repository } from '../repository';
import { getChecklistStatements } from './checklistStatements';
import type { SqliteDriver, Statement } from './connection';
import { readPeriod } from './incidentReads';
import { createIncidentRepository } from './incidentRepository';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { readPeriodRecord, readPeriodText, readWorksheetText } from './periodRecordReads';
import { readSettings, writeSettings } from './settings';
import { runPendingVacuum } from './vacuum';
import { getWorksheetStatements } from './worksheetStatements';

/**
 * Rejects with DamagedDatabaseError or NewerDatabaseError without writing to the file.
 * The caller owns `driver` and closes it.
 */
export async function openSqliteRepository(driver: SqliteDriver): Promise<Repository> {
  const database = await openDatabase(driver, MIGRATIONS);
  await runPendingVacuum(database);
  const { runTask, runTransaction, commitStatements, addDamageListener } = database;

  return {
    ...createIncidentRepository(database),
    getPeriod: periodId => runTask(connection => readPeriod(connection, periodId)),
    getPeriodRecord: periodId => runTask(connection => readPeriodRecord(connection, periodId)),
    listPeriodText: incidentIds => runTask(connection => readPeriodText(connection, incidentIds)),
    listWorksheetText: (incidentId, templateCode) =>
      runTask(connection => readWorksheetText(connection, incidentId, templateCode)),
    saveChanges: changes => commitStatements(changes.flatMap(getChangeStatements)),
    getSettings: () => runTask(readSettings),
    saveSettings: settings => runTransaction(connection => writeSettings(connection, settings)),
    addDamageListener,
  };
}

function getChangeStatements(change: Change): Statement[] {
  return 'role' in change ? getChecklistStatements(change) : getWorksheetStatements(change);
}
