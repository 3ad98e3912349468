import type { Incident } from '../incident/incident';
import { parseCollection, SKETCH_IMAGES } from '../records/collections';
import { getIncidentValues, getPeriodValues } from '../records/incidentHeader';
import { compareBySequence, type IncidentRecord } from '../records/record';
import type { Department } from '../settings/department';
import type { Timestamp } from '../time/timestamp';
import { groupItems } from '../utils/arrays';

export const FILE_FORMAT = 'tailboard';
export const FILE_VERSION = 1;
export const FILE_EXTENSION = 'tailboard';

export const MAX_FILE_MEGABYTES = 200;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1_000_000;

/** The deepest value of version 1, a stroke's point, is at depth 11. */
export const MAX_NESTING_DEPTH = 32;

/** An incident with its records, strokes included. */
export interface IncidentSnapshot {
  incident: Incident;
  records: readonly IncidentRecord[];
}

export interface FileHeader {
  sentAt: Timestamp;
  sentBy: string | null;
  department: Department | null;
}

/** The content of a `.tailboard` file. docs/incident-file.md describes its JSON. */
export interface IncidentFile extends FileHeader {
  snapshots: IncidentSnapshot[];
}

export type RejectionReason =
  'unreadable' | 'foreign' | 'truncated' | 'invalid' | 'newer' | 'tooLarge' | 'tooDeep';

export class IncidentFileError extends Error {
  override readonly name = 'IncidentFileError';
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new IncidentFileError(
      'tooLarge',
      `byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`,
    );
  }
}

/** False for the path of a cached PNG, which is valid on one device only. */
export function isPortableRecord({ collection }: IncidentRecord): boolean {
  return parseCollection(collection).name !== SKETCH_IMAGES;
}

/** In ASCII, the text's length is the file's size, and Hermes stores one byte per character. */
function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Sorted, so that the order does not depend on which records are loaded. */
function toFileRecords(records: readonly IncidentRecord[]): object[] {
  const recordsByCollection = groupItems(records, record => record.collection);
  return [...recordsByCollection.keys()]
    .sort()
    .flatMap(collection => recordsByCollection.get(collection)!.sort(compareBySequence))
    .map(({ collection, id, sequence, position, values, revisions }) => ({
      collection,
      id,
      sequence,
      position,
      values,
      revisions,
    }));
}

/** Returns one item of a file's `incidents`. A backup keeps these texts, and not the records. */
export function serializeIncident({ incident, records }: IncidentSnapshot): string {
  const recordsByPeriodId = groupItems(records.filter(isPortableRecord), record => record.periodId);
  return toAsciiJson({
    id: incident.id,
    ...getIncidentValues(incident),
    createdAt: incident.createdAt,
    updatedAt: incident.updatedAt,
    revisions: incident.revisions,
    periods: incident.periods.map(period => ({
      id: period.id,
      index: period.index,
      ...getPeriodValues(period),
      createdAt: period.createdAt,
      updatedAt: period.updatedAt,
      revisions: period.revisions,
      records: toFileRecords(recordsByPeriodId.get(period.id) ?? []),
    })),
  });
}

/** Throws IncidentFileError for a file that would be too large to open. */
export function serializeFile(header: FileHeader, incidentTexts: readonly string[]): string {
  const headerText = toAsciiJson({ format: FILE_FORMAT, version: FILE_VERSION, ...header });
  const text = `${headerText.slice(0, -1)},"incidents":[\n${incidentTexts.join(',\n')}\n]}\n`;
  checkFileSize(text.length);
  return text;
}
