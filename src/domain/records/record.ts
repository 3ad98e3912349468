import type { Stroke } from '../sketch/stroke';
import { parseTimestamp, type Timestamp } from '../time/timestamp';

/**
 * A count is a number, a time a Timestamp, a checked box `true`, and a choice or a list of ids an
 * array. Any other string is free text, which includes a count or time that does not parse.
 */
export type RecordValue = string | number | boolean | readonly string[] | Stroke;

/** Holds no empty value. */
export type RecordValues = Readonly<Record<string, RecordValue>>;

/** Null, `false`, whitespace and `[]` clear a value. Undefined leaves it as it is. */
export type RecordPatch = Readonly<Record<string, RecordValue | null | undefined>>;

/** What one edit did to one record. */
export interface Revision {
  /** The id of the edit, which all records that it changed share. */
  id: string;
  parentId: string | null;
  /** Increases across the incident. `recordedAt` follows the device clock, which can go back. */
  sequence: number;
  recordedAt: Timestamp;
  /** The new value of each changed key: null if cleared, '' for free text or a stroke. */
  values: Readonly<Record<string, RecordValue | null>>;
  /** Set until the input loses focus, so that unresolved text can be found after a process kill. */
  isOpen?: boolean;
}

export interface RecordKey {
  periodId: string;
  /** See collections.ts. */
  collection: string;
  /** Unique within a collection of one period. The same id in a later period is a later version. */
  id: string;
}

/** One fact of an incident: a field, a table row, a unit, an answer, a stroke or a log entry. */
export interface IncidentRecord extends RecordKey {
  /** The order of creation. */
  sequence: number;
  /** The row number on the form, or null. No two filled rows of a table share one. */
  position: number | null;
  /** A cleared record stays, with no values, so that a merge cannot restore it. */
  values: RecordValues;
  /** Oldest first. */
  revisions: readonly Revision[];
}

export function formatRecordKey({ periodId, collection, id }: RecordKey): string {
  return `${periodId}/${collection}/${id}`;
}

/** Keyed by `formatRecordKey`. Of two records with one key, the later in `records` is kept. */
export function indexRecordsByKey(records: readonly IncidentRecord[]): Map<string, IncidentRecord> {
  return new Map(records.map(record => [formatRecordKey(record), record]));
}

/** Two devices can use the same sequence, so the id breaks a tie. */
export function compareBySequence(
  first: Pick<Revision, 'id' | 'sequence'>,
  second: Pick<Revision, 'id' | 'sequence'>,
): number {
  return first.sequence - second.sequence || (first.id < second.id ? -1 : 1);
}

/** Sorts in place. Most lists are in order already, which Hermes's `sort` does not detect. */
export function sortBySequence(records: IncidentRecord[]): IncidentRecord[] {
  const isSorted = records.every(
    (record, index) => index === 0 || records[index - 1]!.sequence < record.sequence,
  );
  return isSorted ? records : records.sort(compareBySequence);
}

export function hasValues(record: IncidentRecord): boolean {
  return Object.keys(record.values).length > 0;
}

export function hasOpenRevision(record: IncidentRecord): boolean {
  return record.revisions.at(-1)?.isOpen === true;
}

/** Returns a text, count or time as a string, and '' for any other value. */
export function readText(record: IncidentRecord | undefined, key: string): string {
  const value = record?.values[key];
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

export function readCount(record: IncidentRecord | undefined, key: string): number | null {
  const value = record?.values[key];
  return typeof value === 'number' ? value : null;
}

export function readTime(record: IncidentRecord | undefined, key: string): Timestamp | null {
  return parseTimestamp(record?.values[key]);
}

export function readIds(record: IncidentRecord | undefined, key: string): readonly string[] {
  const value = record?.values[key];
  return Array.isArray(value) ? value : [];
}

/** Returns the sequence of the latest revision that changed one of `keys`, or 0. */
export function getChangeSequence(record: IncidentRecord, keys: readonly string[]): number {
  const revisions = record.revisions.filter(({ values }) => keys.some(key => key in values));
  return revisions.at(-1)?.sequence ?? 0;
}
