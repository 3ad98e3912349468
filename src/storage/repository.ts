import type { DeletedItem, Incident, IncidentStatus } from '../domain/incident/incident';
import type { IncidentSnapshot } from '../domain/incidentFile/incidentFile';
import type { IncidentRecord, RecordKey } from '../domain/records/record';
import type { Settings } from '../domain/settings/settings';

/**
 * Calls run in the order in which they are made. Each write is one transaction, and repeating it
 * has no further effect.
 */
export interface Repository {
  /** In no particular order, and without deleted incidents and periods. Reads no record. */
  listIncidents(): Promise<Incident[]>;
  /** Upserts or restores the incident, its periods and `records`, and deletes `deletedKeys`. */
  saveIncident(
    incident: Incident,
    records?: readonly IncidentRecord[],
    deletedKeys?: readonly RecordKey[],
  ): Promise<void>;

  listDeletedItems(): Promise<DeletedItem[]>;
  /** Saves `item.incident` and `records`, and moves the item to Recently deleted. */
  markDeleted(item: DeletedItem, records?: readonly IncidentRecord[]): Promise<void>;
  /** Erases the items, with everything beneath them, from every database file. */
  purgeDeletedItems(itemIds: readonly string[]): Promise<void>;

  /**
   * Like `saveIncident` for each snapshot and then `saveSettings`. `onProgress` is awaited inside
   * the transaction, which rolls back if it rejects.
   */
  importIncidents(
    snapshots: readonly IncidentSnapshot[],
    settings: Partial<Settings>,
    onProgress: (writtenRecordCount: number) => Promise<void>,
  ): Promise<void>;

  /** Every record of the periods, except strokes. */
  readRecords(periodIds: readonly string[]): Promise<IncidentRecord[]>;
  /** Like `readRecords`, but each record's `revisions` is empty, which is faster. */
  readValues(periodIds: readonly string[]): Promise<IncidentRecord[]>;
  readStrokes(periodId: string): Promise<IncidentRecord[]>;
  /** The records of a damaged period that can still be read, strokes included. */
  readSurvivingRecords(periodId: string): Promise<IncidentRecord[]>;
  /** Adds or replaces `records`. `statuses` is keyed by incident id. */
  saveRecords(
    records: readonly IncidentRecord[],
    statuses: Readonly<Record<string, IncidentStatus>>,
  ): Promise<void>;

  /** Moves the WAL into the database file, and truncates the WAL, which can hold erased text. */
  checkpoint(): Promise<void>;
  getSettings(): Promise<Partial<Settings>>;
  saveSettings(settings: Partial<Settings>): Promise<void>;
  /** `listener` runs once a call has found the database corrupt. Writes reject from then on. */
  addDamageListener(listener: () => void): void;
}
