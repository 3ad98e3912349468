import type { Timestamp } from '../time/timestamp';
import { createId } from '../utils/id';
import { findRecord, getPeriodRecords, putRecords, type IncidentData } from './incidentData';
import {
  formatRecordKey,
  type IncidentRecord,
  type RecordKey,
  type RecordPatch,
  type RecordValues,
} from './record';
import { addRevision, getChangedValues } from './revisions';

/** One tap, or one focus of an input. It is stored atomically. */
export interface Edit {
  /** The id of each revision that the edit writes. */
  readonly id: string;
  readonly now: Timestamp;
  /** Whether an input still has the focus. Each keystroke then amends the same revision. */
  readonly isOpen: boolean;
  /** Includes what the edit has written so far. */
  data: IncidentData;
  /** Keyed by `formatRecordKey`. */
  readonly changedRecords: Map<string, IncidentRecord>;
}

interface RecordWrite {
  id: string;
  values: RecordPatch;
  /** Undefined leaves the position as it is. */
  position?: number | null;
}

export function createEdit(
  data: IncidentData,
  now: Timestamp,
  { id = createId(), isOpen = false }: { id?: string; isOpen?: boolean } = {},
): Edit {
  return { id, now, isOpen, data, changedRecords: new Map() };
}

/** Stores `records` as they are, with no new revision. */
export function storeRecords(edit: Edit, records: readonly IncidentRecord[]): void {
  if (records.length > 0) {
    edit.data = putRecords(edit.data, records);
    records.forEach(record => edit.changedRecords.set(formatRecordKey(record), record));
  }
}

/** Returns null when `write` changes nothing. */
function reviseRecord(
  edit: Edit,
  record: IncidentRecord,
  { values: patch, position = record.position }: RecordWrite,
  sequence: number,
): IncidentRecord | null {
  const changedValues = getChangedValues(record.values, patch);
  if (Object.keys(changedValues).length === 0 && position === record.position) {
    return null;
  }
  const values = Object.fromEntries(
    Object.entries({ ...record.values, ...changedValues }).filter(([, value]) => value !== null),
  ) as RecordValues;
  const stamp = {
    id: edit.id,
    sequence,
    recordedAt: edit.now,
    ...(edit.isOpen && { isOpen: true }),
  };
  const revisions = addRevision(record.revisions, stamp, changedValues);
  return { ...record, position, values, revisions };
}

/** Changes or creates records of one collection. `writes` names each id once. */
export function writeRecords(
  edit: Edit,
  { periodId, collection }: Omit<RecordKey, 'id'>,
  writes: readonly RecordWrite[],
): void {
  const writtenIds = new Set(writes.map(write => write.id));
  const storedRecords = new Map(
    getPeriodRecords(edit.data, periodId, collection)
      .filter(record => writtenIds.has(record.id))
      .map(record => [record.id, record]),
  );
  const records = writes.flatMap((write, index) => {
    const sequence = edit.data.lastSequence + index + 1;
    const record = storedRecords.get(write.id) ?? {
      periodId,
      collection,
      id: write.id,
      sequence,
      position: null,
      values: {},
      revisions: [],
    };
    return reviseRecord(edit, record, write, sequence) ?? [];
  });
  storeRecords(edit, records);
}

/** Changes the record, or creates it. A `patch` that changes nothing writes nothing. */
export function writeRecord(
  edit: Edit,
  key: RecordKey,
  patch: RecordPatch,
  position?: number | null,
): void {
  writeRecords(edit, key, [{ id: key.id, values: patch, position }]);
}

/**
 * Changes `record` as of `periodId`. A period without a version of it gets a copy first, so that
 * the versions in other periods do not change.
 */
export function writeVersion(
  edit: Edit,
  record: IncidentRecord,
  periodId: string,
  patch: RecordPatch,
  position?: number | null,
): void {
  const key = { periodId, collection: record.collection, id: record.id };
  if (!findRecord(edit.data, key)) {
    // With its revisions, the copy merges without a conflict when another device makes one too.
    storeRecords(edit, [{ ...record, periodId, position: null }]);
  }
  writeRecord(edit, key, patch, position);
}

export function isChangedBy(edit: Edit, record: IncidentRecord): boolean {
  return record.revisions.at(-1)?.id === edit.id;
}

/** Returns the keys of `record` that `edit` has changed. */
export function getChangedKeys(edit: Edit, record: IncidentRecord): string[] {
  return isChangedBy(edit, record) ? Object.keys(record.revisions.at(-1)!.values) : [];
}
