import type { DeletedItem, Incident } from '../../src/domain/incident/incident';
import { parseCollection, STROKES } from '../../src/domain/records/collections';
import {
  formatRecordKey,
  type IncidentRecord,
  type RecordKey,
} from '../../src/domain/records/record';
import type { Settings } from '../../src/domain/settings/settings';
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
  const deletedItems = new Map<string, DeletedItem>();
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

  function runWrite(task: () => void | Promise<void>): Promise<void> {
    return enqueueCall(async () => {
      await writeBarrier;
      const error = faults.failsNextWrite ? diskFullError : faults.writeError;
      faults.failsNextWrite = false;
      if (error) {
        throw error;
      }
      await task();
    });
  }

  function selectRecords(periodIds: readonly string[]): IncidentRecord[] {
    return [...records.values()].filter(record => periodIds.includes(record.periodId));
  }

  function putIncident(incident: Incident): void {
    incidents.set(incident.id, incident);
    [incident, ...incident.periods].forEach(({ id }) => deletedItems.delete(id));
  }

  function putRecords(newRecords: readonly IncidentRecord[]): void {
    newRecords.forEach(record => records.set(formatRecordKey(record), record));
  }

  function deleteRecords(oldRecords: readonly RecordKey[]): void {
    oldRecords.forEach(record => records.delete(formatRecordKey(record)));
  }

  return {
    listIncidents: () =>
      runRead(() => [...incidents.values()].filter(({ id }) => !deletedItems.has(id))),
    saveIncident: (incident, newRecords = [], deletedKeys = []) =>
      runWrite(() => {
        putIncident(incident);
        putRecords(newRecords);
        deleteRecords(deletedKeys);
      }),

    listDeletedItems: () => runRead(() => [...deletedItems.values()]),
    markDeleted: (item, newRecords = []) =>
      runWrite(() => {
        putIncident(item.incident);
        putRecords(newRecords);
        deletedItems.set(item.id, item);
      }),
    purgeDeletedItems: itemIds =>
      runWrite(() => {
        for (const { id, incident, period } of deletedItems.values()) {
          if (itemIds.includes(id) || itemIds.includes(incident.id)) {
            deleteRecords(
              selectRecords((period ? [period] : incident.periods).map(item => item.id)),
            );
            incidents.delete(id);
            deletedItems.delete(id);
          }
        }
      }),
    checkpoint: async () => {},

    importIncidents: (snapshots, patch, onProgress) =>
      runWrite(async () => {
        await onProgress(snapshots.flatMap(snapshot => snapshot.records).length);
        snapshots.forEach(({ incident }) => putIncident(incident));
        snapshots.forEach(snapshot => putRecords(snapshot.records));
        settings = { ...settings, ...patch };
      }),

    readRecords: periodIds =>
      runRead(() => selectRecords(periodIds).filter(record => !isStroke(record))),
    readValues: periodIds =>
      runRead(() =>
        selectRecords(periodIds).flatMap(record =>
          isStroke(record) ? [] : { ...record, revisions: [] },
        ),
      ),
    readStrokes: periodId => runRead(() => selectRecords([periodId]).filter(isStroke)),
    readSurvivingRecords: periodId => runRead(() => selectRecords([periodId])),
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
