import type { Revision } from '../records/record';
import type { Timestamp } from '../time/timestamp';

/** Determines the command worksheet that the Board writes to. */
export type IncidentKind = 'fire' | 'hazmat' | 'police' | 'massCasualty' | 'other';

export interface PeriodRange {
  start: Timestamp;
  end: Timestamp;
}

/** What the user edits on a period. */
export interface PeriodInput extends PeriodRange {
  completedBy: string | null;
}

export interface OperationalPeriod extends PeriodInput {
  id: string;
  incidentId: string;
  /** Starts at 1. Deleting a period does not renumber the others. */
  index: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** The history of the values in PeriodInput. */
  revisions: readonly Revision[];
}

export interface IncidentInput {
  name: string;
  number: string | null;
}

/** What the user edits on an incident. */
export interface IncidentValues extends IncidentInput {
  kind: IncidentKind | null;
  /** How long a unit may work before the Board marks it. */
  workPeriodMinutes: number | null;
  closedAt: Timestamp | null;
}

export interface MissingUnit {
  unitId: string;
  /** `name` and `location` are those at the time of the roll call. */
  name: string;
  location: string;
  /** Null when the unit has given no count. */
  missingCount: number | null;
}

export interface IncidentAlerts {
  openMaydayCount: number;
  missingUnits: readonly MissingUnit[];
}

/** Stored with each edit, so that the incident list reads no record. */
export interface IncidentStatus {
  updatedAt: Timestamp;
  alerts: IncidentAlerts;
}

export interface Incident extends IncidentValues, IncidentStatus {
  id: string;
  createdAt: Timestamp;
  currentPeriodId: string;
  /** Ordered by index. Never empty. */
  periods: readonly OperationalPeriod[];
  /** The history of the values in IncidentValues. */
  revisions: readonly Revision[];
}

export interface IncidentSummary extends Incident {
  periodCount: number;
  currentPeriod: OperationalPeriod;
  latestPeriod: OperationalPeriod;
}

/** An incident or a period in Recently deleted. */
export interface DeletedItem {
  /** The id of the period, or else of the incident. */
  id: string;
  /** Without its deleted periods. */
  incident: Incident;
  period?: OperationalPeriod;
  deletedAt: Timestamp;
}
