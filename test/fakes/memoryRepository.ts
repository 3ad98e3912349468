import type { Incident } from '../../src/domain/incident';
import { parseCollection, STROKES } from '../../src/domain/records/collections';
import { formatRecordKey, type IncidentRecord } from '../../src/domain/records/record';
import type { Settings } from '../../src/domain/settings';
import { DamagedDatabaseError } from '../../src/storage/errors';
import type { Repository } from '../../src/storage/repository';
import { createTaskQueue } from '../../src/storage/taskQueue';

interface MemoryRepository extends Repository {
  failNextWrite(): void;
  failWrites(): void;
  failReads(): void;
  /** Fails every `saveRecords` call that includes a matching record. */
  failRecords(predicate: (record: IncidentRecord) => boolean): void;
  stopFailing(): void;
  /** Holds writes, and the calls made after them, until the returned function is called. */
  pauseWrites(): () => void;
  simulateDamage(): void;
}

interface Faults {
  failsNextWrite?: boolean;
  writeError?: Error;
  readError?: Error;
  isFailingRecord?: (record: IncidentRecord) => boolean;
}

function isStroke(record: IncidentRecord): boolean {
  return parseCollection(record.collection).name === STROKES;
}

export function createMemoryRepository(): MemoryRepository {
  const incidents = new Map<string, Incident>();
  const records = new Map<string, IncidentRecord>();
  const damageListeners: (() => void)[] = [];
  const diskFullError = new Error('database or disk is full');
  const enqueueCall = createTaskQueue();
  let settings: Partial<Settings> = {};
  let faults: Faults = {};
  let writeBarrier: Promise<void> | undefined;

  function runRead<Result>(task: () => Result): Promise<Result> {
    return enqueueCall(async () => {
      if (faults.readError) {
        throw faults.readError;
      }
      return task();
    });
  }

  function runWrite(task: () => void): Promise<void> {
    return enqueueCall(async () => {
      await writeBarrier;
      const error = faults.failsNextWrite ? diskFullError : faults.writeError;
      faults.failsNextWrite = false;
      if (error) {
        throw error;
      }
      task();
    });
  }

  function selectRecords(incidentIds: readonly string[]): IncidentRecord[] {
    const periodIds = incidentIds
      .flatMap(id => incidents.get(id)?.periods ?? [])
      .map(({ id }) => id);
    return [...records.values()].filter(record => periodIds.includes(record.periodId));
  }

  function selectPeriodRecords(periodId: string): IncidentRecord[] {
    return [...records.values()].filter(record => record.periodId === periodId);
  }

  function putRecords(newRecords: readonly IncidentRecord[]): void {
    newRecords.forEach(record => records.set(formatRecordKey(record), record));
  }

  function deleteRecords(oldRecords: readonly IncidentRecord[]): void {
    oldRecords.forEach(record => records.delete(formatRecordKey(record)));
  }

  return {
    listIncidents: () => runRead(() => [...incidents.values()]),
    saveIncident: (incident, newRecords = []) =>
      runWrite(() => {
        incidents.set(incident.id, incident);
        putRecords(newRecords);
      }),
    deleteIncident: incidentId =>
      runWrite(() => {
        deleteRecords(selectRecords([incidentId]));
        incidents.delete(incidentId);
      }),
    deletePeriod: (periodId, incident, newRecords) =>
      runWrite(() => {
        deleteRecords(selectPeriodRecords(periodId));
        incidents.set(incident.id, incident);
        putRecords(newRecords);
      }),
    importIncidents: async (snapshots, patch, onProgress) => {
      await onProgress(snapshots.flatMap(snapshot => snapshot.records).length);
      await runWrite(() => {
        snapshots.forEach(({ incident }) => incidents.set(incident.id, incident));
        snapshots.forEach(snapshot => putRecords(snapshot.records));
        settings = { ...settings, ...patch };
      });
    },

    readRecords: incidentId =>
      runRead(() => selectRecords([incidentId]).filter(record => !isStroke(record))),
    readValues: incidentIds =>
      runRead(() =>
        selectRecords(incidentIds).flatMap(record =>
          isStroke(record) ? [] : { ...record, revisions: [] },
        ),
      ),
    readStrokes: periodId => runRead(() => selectPeriodRecords(periodId).filter(isStroke)),
    saveRecords: (newRecords, statuses) =>
      runWrite(() => {
        if (faults.isFailingRecord && newRecords.some(faults.isFailingRecord)) {
          throw diskFullError;
        }
        putRecords(newRecords);
        incidents.forEach((incident, id) => incidents.set(id, { ...incident, ...statuses[id] }));
      }),

    getSettings: () => runRead(() => settings),
    saveSettings: patch =>
      runWrite(() => {
        settings = { ...settings, ...patch };
      }),
    addDamageListener: listener => {
      damageListeners.push(listener);
    },

    failNextWrite: () => {
      faults.failsNextWrite = true;
    },
    failWrites: () => {
      faults.writeError = diskFullError;
    },
    failReads: () => {
      faults.readError = new Error('disk I/O error');
    },
    failRecords: predicate => {
      faults.isFailingRecord = predicate;
    },
    stopFailing: () => {
      faults = {};
    },
    pauseWrites: () => {
      let resumeWrites = (): void => {};
      writeBarrier = new Promise(resolve => {
        resumeWrites = resolve;
      });
      return resumeWrites;
    },
    simulateDamage: () => {
      faults.writeError = new DamagedDatabaseError('database disk image is malformed');
      damageListeners.forEach(listener => listener());
    },
  };
}
