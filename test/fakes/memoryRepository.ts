import type { Change } from '../../src/domain/change';
import type { IncidentRecord } from '../../src/domain/incident';
import type { PeriodRecord } from '../../src/domain/periodContent';
import type { Settings } from '../../src/domain/settings';
import type { WorksheetCode } from '../../src/domain/template';
import { DamagedDatabaseError } from '../../src/storage/errors';
import type { Repository } from '../../src/storage/repository';
import { MemoryTables } from './memoryTables';

interface MemoryRepository extends Repository {
  failNextWrite(): void;
  failWrites(): void;
  failReads(): void;
  /** Fails every `saveChanges` call that includes a matching change. */
  failChanges(predicate: (change: Change) => boolean): void;
  stopFailing(): void;
  /** Holds writes, and the calls made after them, until the returned function is called. */
  pauseWrites(): () => void;
  simulateDamage(): void;
}

interface Faults {
  failsNextWrite?: boolean;
  writeError?: Error;
  readError?: Error;
  isFailingChange?: (change: Change) => boolean;
}

export function createMemoryRepository(): MemoryRepository {
  const tables = new MemoryTables();
  const damageListeners: (() => void)[] = [];
  const diskFullError = new Error('database or disk is full');
  let settings: Partial<Settings> = {};
  let faults: Faults = {};
  let lastCall: Promise<unknown> = Promise.resolve();
  let writeBarrier: Promise<void> | undefined;

  function enqueueCall<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastCall.then(task);
    lastCall = result.catch(() => {});
    return result;
  }

  function runRead<Result>(task: () => Result): Promise<Result> {
    return enqueueCall(async () => {
      if (faults.readError) {
        throw faults.readError;
      }
      return task();
    });
  }

  function runWrite<Result>(task: () => Result): Promise<Result> {
    return enqueueCall(async () => {
      await writeBarrier;
      const error = faults.failsNextWrite ? diskFullError : faults.writeError;
      faults.failsNextWrite = false;
      if (error) {
        throw error;
      }
      return task();
    });
  }

  function changeIncident(incidentId: string, task: () => void): Promise<IncidentRecord> {
    return runWrite(() => {
      task();
      return tables.getIncident(incidentId);
    });
  }

  function listPeriodText(incidentIds: string[]): PeriodRecord[] {
    return [...incidentIds]
      .sort()
      .flatMap(id => tables.listPeriodRecords(id))
      .map(omitDrawings);
  }

  return {
    listIncidents: () =>
      runRead(() => tables.listIncidentIds().map(id => tables.getIncident(id).incident)),
    getIncident: incidentId => runRead(() => tables.findIncident(incidentId)),
    createIncident: (incident, ...rest) =>
      changeIncident(incident.id, () => tables.createIncident(incident, ...rest)),
    updateIncident: (incident, ...rest) =>
      changeIncident(incident.id, () => tables.updateIncident(incident, ...rest)),
    deleteIncident: incidentId => runWrite(() => tables.deleteIncident(incidentId)),
    addPeriod: (period, changedAt) =>
      changeIncident(period.incidentId, () => tables.addPeriod(period, changedAt)),
    updatePeriod: (period, changedAt) =>
      changeIncident(period.incidentId, () => tables.updatePeriod(period, changedAt)),
    deletePeriod: (period, changedAt) =>
      changeIncident(period.incidentId, () => tables.deletePeriod(period, changedAt)),
    setCurrentPeriod: period =>
      changeIncident(period.incidentId, () => tables.setCurrentPeriod(period)),
    getPeriod: periodId => runRead(() => tables.findPeriodRecord(periodId)?.period ?? null),
    getPeriodRecord: periodId => runRead(() => tables.findPeriodRecord(periodId)),
    listPeriodText: incidentIds => runRead(() => listPeriodText(incidentIds)),
    listWorksheetText: (incidentId, templateCode) =>
      runRead(() =>
        listPeriodText([incidentId]).map(record => pickWorksheet(record, templateCode)),
      ),
    saveChanges: changes =>
      runWrite(() => {
        if (faults.isFailingChange && changes.some(faults.isFailingChange)) {
          throw diskFullError;
        }
        tables.saveChanges(changes);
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
    failChanges: predicate => {
      faults.isFailingChange = predicate;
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

function omitDrawings({ period, content }: PeriodRecord): PeriodRecord {
  const worksheets = Object.fromEntries(
    Object.entries(content.worksheets).map(([code, entry]) => [code, { ...entry, drawings: {} }]),
  );
  return { period, content: { ...content, worksheets } };
}

function pickWorksheet({ period, content }: PeriodRecord, code: WorksheetCode): PeriodRecord {
  const entry = content.worksheets[code];
  return { period, content: { worksheets: entry ? { [code]: entry } : {}, checklists: {} } };
}
