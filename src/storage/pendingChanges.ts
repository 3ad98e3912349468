import type { Change } from '../domain/change';

export interface PendingChange {
  change: Change;
  /** Identifies the rows that the change writes. Changes that share a row are stored in order. */
  rowKeys: Set<string>;
  hasFailed: boolean;
}

/**
 * Appends `change`. The latest change that shares a row with it is dropped when `change` rewrites
 * all of its rows; a partly rewritten one stays, so that it is still stored whole.
 */
export function appendChange(pendingChanges: PendingChange[], change: Change): PendingChange[] {
  const next: PendingChange = { change, rowKeys: getRowKeys(change), hasFailed: false };
  const previous = pendingChanges.filter(pending => writesAnyRow(next, pending.rowKeys)).pop();
  if (!previous || !isSuperseded(previous, next)) {
    return [...pendingChanges, next];
  }
  const remainingChanges = pendingChanges.filter(pending => pending !== previous);
  return [...remainingChanges, { ...next, hasFailed: previous.hasFailed }];
}

export function writesAnyRow(pending: PendingChange, rowKeys: Set<string>): boolean {
  return [...pending.rowKeys].some(rowKey => rowKeys.has(rowKey));
}

function isSuperseded(previous: PendingChange, next: PendingChange): boolean {
  return (
    previous.change.kind === next.change.kind &&
    [...previous.rowKeys].every(rowKey => next.rowKeys.has(rowKey))
  );
}

function getRowKeys(change: Change): Set<string> {
  const formCode = 'role' in change ? change.role : change.templateCode;
  return new Set(getRowNames(change).map(name => `${change.periodId}/${formCode}/${name}`));
}

function getRowNames(change: Change): string[] {
  switch (change.kind) {
    case 'entryOpened':
    case 'officer':
      return [change.kind];
    case 'fieldValues':
      return Object.keys(change.values).map(fieldId => `field/${fieldId}`);
    case 'strokes':
    case 'sketchPng':
      return [`drawing/${change.fieldId}`];
    case 'logEntry': {
      const logRowName = `log/${change.logEntry.id}`;
      return change.check ? [logRowName, `task/${change.check.taskId}`] : [logRowName];
    }
  }
}
