import type { Change } from '../domain/change';
import type { SaveStatus } from '../domain/saveStatus';
import { createFlushTimer, isDebouncedEdit } from './flushTimer';
import { appendChange, writesAnyRow, type PendingChange } from './pendingChanges';
import type { Repository } from './repository';

export interface WriteQueue {
  enqueueChange(change: Change): void;
  /** Attempts every pending change, without a timer. Resolves after a failure too. */
  flushChanges(): Promise<void>;
  /** The changes that have not been committed, oldest first. */
  getPendingChanges(): Change[];
  /** Drops the pending changes of deleted periods. */
  discardChanges(periodIds: string[]): void;
  getSaveStatus(): SaveStatus;
  /** Returns a function that unsubscribes `listener`. */
  subscribeToSaveStatus(listener: () => void): () => void;
}

/** Holds each change until its transaction has committed or a newer change has superseded it. */
export function createWriteQueue(
  repository: Pick<Repository, 'saveChanges'>,
  onCommit: (changes: Change[]) => void,
): WriteQueue {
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
    const changes = batch.map(pending => pending.change);
    try {
      await repository.saveChanges(changes);
    } catch {
      return false;
    }
    const committedChanges = new Set(batch);
    pendingChanges = pendingChanges.filter(pending => !committedChanges.has(pending));
    onCommit(changes);
    return true;
  }

  async function commitSeparately(batch: PendingChange[]): Promise<void> {
    const failedRowKeys = new Set<string>();
    for (const pending of batch) {
      if (!pendingChanges.includes(pending)) {
        continue;
      }
      // Stored now, this change would be overwritten by the retry of the older, failed one.
      const isBlocked = writesAnyRow(pending, failedRowKeys);
      if (isBlocked || !(await commitBatch([pending]))) {
        pending.hasFailed = true;
        pending.rowKeys.forEach(rowKey => failedRowKeys.add(rowKey));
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
    if (isDebouncedEdit(change)) {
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
    pendingChanges = pendingChanges.filter(({ change }) => !periodIds.includes(change.periodId));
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
