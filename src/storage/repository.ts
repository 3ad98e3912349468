import type { Incident, IncidentStatus } from '../domain/incident';
import type { IncidentSnapshot } from '../domain/incidentFile/incidentFile';
import type { IncidentRecord } from '../domain/records/record';
import type { Settings } from '../domain/settings';

/**
 * Calls run in the order in which they are made. Each write is one transaction, and repeating it
 * has no further effect.
 */
export interface Repository {
  /** In no particular order. Reads no record. */
  listIncidents(): Promise<Incident[]>;
  /** Adds or replaces the incident, each of its periods, and each of `records`. */
  saveIncident(incident: Incident, records?: readonly IncidentRecord[]): Promise<void>;
  /** Deletes everything beneath the incident. An unknown id is not an error. */
  deleteIncident(incidentId: string): Promise<void>;
  /** Deletes the period with its records, and saves `incident` and `records` as they are after it. */
  deletePeriod(
    periodId: string,
    incident: Incident,
    records: readonly IncidentRecord[],
  ): Promise<void>;
  /**
   * Like `saveIncident` for each snapshot and then `saveSettings`. `onProgress` is awaited inside
   * the transaction, which rolls back if it rejects.
   */
  importIncidents(
    snapshots: readonly IncidentSnapshot[],
    settings: Partial<Settings>,
    onProgress: (writtenRecordCount: number) => Promise<void>,
  ): Promise<void>;

  /** Every record of the incident, except strokes. */
  readRecords(incidentId: string): Promise<IncidentRecord[]>;
  /** Like `readRecords`, but each record's `revisions` is empty, which is faster. */
  readValues(incidentIds: readonly string[]): Promise<IncidentRecord[]>;
  readStrokes(periodId: string): Promise<IncidentRecord[]>;
  /** Adds or replaces `records`. `statuses` is keyed by incident id. */
  saveRecords(
    records: readonly IncidentRecord[],
    statuses: Readonly<Record<string, IncidentStatus>>,
  ): Promise<void>;

  getSettings(): Promise<Partial<Settings>>;
  saveSettings(settings: Partial<Settings>): Promise<void>;
  /** `listener` runs once a call has found the database corrupt. Writes reject from then on. */
  addDamageListener(listener: () => void): void;
}
