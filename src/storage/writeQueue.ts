import { formatRecordKey, type IncidentRecord } from '../domain/records/record';
import { logError } from '../services/errorLog';
import { createFlushTimer } from './flushTimer';

/** `notSaved` lasts from a failed write until every failed change is stored. */
export type SaveStatus = 'saving' | 'saved' | 'notSaved';

/** The records that one edit changed. They are stored atomically. */
export interface Change {
  incidentId: string;
  records: readonly IncidentRecord[];
  /** Typing and drawing are debounced. A tap is written at once. */
  isDebounced: boolean;
}

export interface WriteQueue {
  enqueueChange(change: Change): void;
  /** Attempts every pending change, without a timer. Resolves after a failure too. */
  flushChanges(): Promise<void>;
  /** The changes that have not been committed, oldest first. */
  getPendingChanges(): Change[];
  /** Drops the pending records of deleted periods. */
  discardChanges(periodIds: string[]): void;
  getSaveStatus(): SaveStatus;
  /** Returns a function that unsubscribes `listener`. */
  subscribeToSaveStatus(listener: () => void): () => void;
}

interface PendingChange {
  change: Change;
  /** Changes that share a record are stored in order. */
  recordKeys: string[];
  hasFailed: boolean;
}

/**
 * The latest change that shares a record with `change` is dropped when `change` rewrites all of its
 * records. A partly rewritten one stays, so that it is still stored whole.
 */
function appendChange(pendingChanges: PendingChange[], change: Change): PendingChange[] {
  const next = { change, recordKeys: change.records.map(formatRecordKey), hasFailed: false };
  const nextKeys = new Set(next.recordKeys);
  const isRewritten = (key: string): boolean => nextKeys.has(key);
  const previous = pendingChanges.filter(pending => pending.recordKeys.some(isRewritten)).pop();
  if (!previous?.recordKeys.every(isRewritten)) {
    return [...pendingChanges, next];
  }
  const remainingChanges = pendingChanges.filter(pending => pending !== previous);
  return [...remainingChanges, { ...next, hasFailed: previous.hasFailed }];
}

/** Holds each change until `saveChanges` has committed it or a newer change has superseded it. */
export function createWriteQueue(saveChanges: (changes: Change[]) => Promise<void>): WriteQueue {
  const flushTimer = createFlushTimer(flushChanges);
  const statusListeners = new Set<() => void>();
  let pendingChanges: PendingChange[] = [];
  let reportedStatus: SaveStatus = 'saved';
  let lastFlush = Promise.resolve();
  let isFlushQueued = false;

  function computeStatus(): SaveStatus {
    if (pendingChanges.length === 0) {
      return 'saved';
    }
    return pendingChanges.some(pending => pending.hasFailed) ? 'notSaved' : 'saving';
  }

  function reportStatus(): void {
    const status = computeStatus();
    if (status !== reportedStatus) {
      reportedStatus = status;
      statusListeners.forEach(listener => listener());
    }
  }

  /** Resolves with whether the batch was committed. */
  async function commitBatch(batch: PendingChange[]): Promise<boolean> {
    try {
      await saveChanges(batch.map(pending => pending.change));
    } catch (error) {
      logError('saveChanges', error);
      return false;
    }
    const committedChanges = new Set(batch);
    pendingChanges = pendingChanges.filter(pending => !committedChanges.has(pending));
    return true;
  }

  async function commitSeparately(batch: PendingChange[]): Promise<void> {
    const failedKeys = new Set<string>();
    for (const pending of batch) {
      if (!pendingChanges.includes(pending)) {
        continue;
      }
      // Stored now, this change would be overwritten by the retry of the older, failed one.
      const isBlocked = pending.recordKeys.some(key => failedKeys.has(key));
      if (isBlocked || !(await commitBatch([pending]))) {
        pending.hasFailed = true;
        pending.recordKeys.forEach(key => failedKeys.add(key));
      }
    }
  }

  async function writePendingChanges(): Promise<void> {
    isFlushQueued = false;
    const batch = pendingChanges;
    const isCommitted = batch.length > 1 && (await commitBatch(batch));
    if (!isCommitted) {
      await commitSeparately(batch);
    }
    reportStatus();
  }

  function flushChanges(): Promise<void> {
    flushTimer.cancel();
    if (!isFlushQueued) {
      isFlushQueued = true;
      // The rejection handler keeps the queue running after a listener has thrown.
      lastFlush = lastFlush.then(writePendingChanges, writePendingChanges);
    }
    return lastFlush;
  }

  function enqueueChange(change: Change): void {
    pendingChanges = appendChange(pendingChanges, change);
    if (change.isDebounced) {
      flushTimer.schedule();
    } else {
      flushChanges();
    }
    reportStatus();
  }

  function getPendingChanges(): Change[] {
    return pendingChanges.map(pending => pending.change);
  }

  function discardChanges(periodIds: string[]): void {
    for (const pending of pendingChanges) {
      const records = pending.change.records.filter(
        ({ periodId }) => !periodIds.includes(periodId),
      );
      pending.change = { ...pending.change, records };
    }
    pendingChanges = pendingChanges.filter(({ change }) => change.records.length > 0);
    reportStatus();
  }

  function subscribeToSaveStatus(listener: () => void): () => void {
    statusListeners.add(listener);
    return () => statusListeners.delete(listener);
  }

  return {
    enqueueChange,
    flushChanges,
    getPendingChanges,
    discardChanges,
    getSaveStatus: () => reportedStatus,
    subscribeToSaveStatus,
  };
}
