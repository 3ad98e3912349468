import { isUserEdit, type Change } from '../../domain/change';
import type { IncidentRecord } from '../../domain/incident';
import type { Repository } from '../repository';
import { writeChecklistChange } from './checklistWrites';
import type { SqliteConnection } from './connection';
import { readIncident, readIncidentSummaries, readPeriod } from './incidentReads';
import { deleteIncident, insertIncident, updateIncident } from './incidentWrites';
import { touchPeriod } from './lastEditWrites';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { readPeriodRecord, readPeriodText, readWorksheetText } from './periodRecordReads';
import { deletePeriod, insertPeriod, setCurrentPeriod, updatePeriod } from './periodWrites';
import { readSettings, writeSettings } from './settings';
import { writeWorksheetChange } from './worksheetWrites';

/**
 * Rejects with DamagedDatabaseError or NewerDatabaseError without writing to the file.
 * The caller owns `sqliteConnection` and closes it.
 */
export async function openSqliteRepository(
  sqliteConnection: SqliteConnection,
): Promise<Repository> {
  const database = await openDatabase(sqliteConnection, MIGRATIONS);
  const { runTask, runTransaction, addDamageListener } = database;

  /** Reads the result inside the transaction, so a rejection always means that nothing changed. */
  function changeIncident(
    incidentId: string,
    writeRows: (connection: SqliteConnection) => Promise<void>,
  ): Promise<IncidentRecord> {
    return runTransaction(async connection => {
      await writeRows(connection);
      const record = await readIncident(connection, incidentId);
      if (!record) {
        throw new Error(`Unknown incidentId "${incidentId}"`);
      }
      return record;
    });
  }

  async function eraseDeletedRows(): Promise<void> {
    await runTask(connection => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')).catch(
      () => {},
    );
  }

  return {
    listIncidents: () => runTask(readIncidentSummaries),
    getIncident: incidentId => runTask(connection => readIncident(connection, incidentId)),
    createIncident: (incident, firstPeriod, changedAt) =>
      changeIncident(incident.id, connection =>
        insertIncident(connection, incident, firstPeriod, changedAt),
      ),
    updateIncident: (incident, firstPeriod, changedAt) =>
      changeIncident(incident.id, connection =>
        updateIncident(connection, incident, firstPeriod, changedAt),
      ),
    deleteIncident: async incidentId => {
      await runTransaction(connection => deleteIncident(connection, incidentId));
      await eraseDeletedRows();
    },
    addPeriod: (period, changedAt) =>
      changeIncident(period.incidentId, connection => insertPeriod(connection, period, changedAt)),
    updatePeriod: (period, changedAt) =>
      changeIncident(period.incidentId, connection => updatePeriod(connection, period, changedAt)),
    deletePeriod: async (period, changedAt) => {
      const record = await changeIncident(period.incidentId, connection =>
        deletePeriod(connection, period, changedAt),
      );
      await eraseDeletedRows();
      return record;
    },
    setCurrentPeriod: period =>
      changeIncident(period.incidentId, connection => setCurrentPeriod(connection, period)),
    getPeriod: periodId => runTask(connection => readPeriod(connection, periodId)),
    getPeriodRecord: periodId => runTask(connection => readPeriodRecord(connection, periodId)),
    listPeriodText: incidentId => runTask(connection => readPeriodText(connection, incidentId)),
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
