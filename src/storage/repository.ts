import type { Change } from '../domain/change';
import type {
  IncidentInput,
  IncidentRecord,
  IncidentSummary,
  OperationalPeriod,
  PeriodInput,
} from '../domain/incident';
import type { PeriodRecord } from '../domain/periodContent';
import type { Settings } from '../domain/settings';
import type { WorksheetCode } from '../domain/template';
import type { Timestamp } from '../domain/timestamp';

export type PeriodKey = Pick<OperationalPeriod, 'id' | 'incidentId'>;

export type IncidentFields = IncidentInput & { id: string };

export type PeriodFields = PeriodInput & PeriodKey;

/** Each write resolves with the incident as committed. */
export interface IncidentRepository {
  /** In no particular order. */
  listIncidents(): Promise<IncidentSummary[]>;
  /** Resolves with null for an unknown id. */
  getIncident(incidentId: string): Promise<IncidentRecord | null>;
  /** Changes nothing when `incident.id` exists. */
  createIncident(
    incident: IncidentFields,
    firstPeriod: PeriodFields,
    changedAt: Timestamp,
  ): Promise<IncidentRecord>;
  /** `firstPeriod`, when given, updates the period with the lowest index. */
  updateIncident(
    incident: IncidentFields,
    firstPeriod: PeriodInput | undefined,
    changedAt: Timestamp,
  ): Promise<IncidentRecord>;
  /** Deletes everything beneath the incident. An unknown id is not an error. */
  deleteIncident(incidentId: string): Promise<void>;
  /** Appends the period and makes it current. Changes nothing when `period.id` exists. */
  addPeriod(period: PeriodFields, changedAt: Timestamp): Promise<IncidentRecord>;
  updatePeriod(period: PeriodFields, changedAt: Timestamp): Promise<IncidentRecord>;
  /** Rejects for an incident's only period. The latest period replaces a deleted current one. */
  deletePeriod(period: PeriodKey, changedAt: Timestamp): Promise<IncidentRecord>;
  setCurrentPeriod(period: PeriodKey): Promise<IncidentRecord>;
}

/** Calls run in the order in which they are made, and each write is one transaction. */
export interface Repository extends IncidentRepository {
  /** Resolves with null for an unknown id. */
  getPeriod(periodId: string): Promise<OperationalPeriod | null>;
  /** The period with all of its content, or null for an unknown id. */
  getPeriodRecord(periodId: string): Promise<PeriodRecord | null>;
  /** Every period of the incidents, ordered by incident id and then by index. Omits drawings. */
  listPeriodText(incidentIds: string[]): Promise<PeriodRecord[]>;
  /** Like `listPeriodText`, but each period's content is limited to one worksheet. */
  listWorksheetText(incidentId: string, templateCode: WorksheetCode): Promise<PeriodRecord[]>;
  /** Stores all of `changes`, in order, or none. Repeating a call has no further effect. */
  saveChanges(changes: Change[]): Promise<void>;
  getSettings(): Promise<Partial<Settings>>;
  saveSettings(settings: Partial<Settings>): Promise<void>;
  /** `listener` runs once a call has found the database corrupt. Writes reject from then on. */
  addDamageListener(listener: () => void): void;
}
