import type { IncidentRecord } from '../../domain/incident';
import type { IncidentRepository } from '../repository';
import type { SqliteConnection } from './connection';
import type { Database } from './database';
import { readIncident, readIncidentSummaries } from './incidentReads';
import { deleteIncident, insertIncident, updateIncident } from './incidentWrites';
import { deletePeriod, insertPeriod, setCurrentPeriod, updatePeriod } from './periodWrites';
import { runDeletion } from './vacuum';

/** Each write reads its result before it commits, so a failed read cannot follow a commit. */
export function createIncidentRepository(database: Database): IncidentRepository {
  const { runTask, runTransaction } = database;

  return {
    listIncidents: () => runTask(readIncidentSummaries),
    getIncident: incidentId => runTask(connection => readIncident(connection, incidentId)),
    createIncident: (incident, firstPeriod, changedAt) =>
      runTransaction(async connection => {
        await insertIncident(connection, incident, firstPeriod, changedAt);
        return readRequiredIncident(connection, incident.id);
      }),
    updateIncident: (incident, firstPeriod, changedAt) =>
      runTransaction(async connection => {
        await updateIncident(connection, incident, firstPeriod, changedAt);
        return readRequiredIncident(connection, incident.id);
      }),
    deleteIncident: incidentId =>
      runDeletion(database, connection => deleteIncident(connection, incidentId)),
    addPeriod: (period, changedAt) =>
      runTransaction(async connection => {
        await insertPeriod(connection, period, changedAt);
        return readRequiredIncident(connection, period.incidentId);
      }),
    updatePeriod: (period, changedAt) =>
      runTransaction(async connection => {
        await updatePeriod(connection, period, changedAt);
        return readRequiredIncident(connection, period.incidentId);
      }),
    deletePeriod: (period, changedAt) =>
      runDeletion(database, async connection => {
        await deletePeriod(connection, period, changedAt);
        return readRequiredIncident(connection, period.incidentId);
      }),
    setCurrentPeriod: period =>
      runTransaction(async connection => {
        await setCurrentPeriod(connection, period);
        return readRequiredIncident(connection, period.incidentId);
      }),
  };
}

async function readRequiredIncident(
  connection: SqliteConnection,
  incidentId: string,
): Promise<IncidentRecord> {
  const record = await readIncident(connection, incidentId);
  if (!record) {
    throw new Error(`Unknown incidentId "${incidentId}"`);
  }
  return record;
}
