import type { Timestamp } from './timestamp';

export interface Incident {
  id: string;
  name: string;
  number: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  currentPeriodId: string;
}

export interface PeriodRange {
  start: Timestamp;
  end: Timestamp;
}

export interface OperationalPeriod extends PeriodRange {
  id: string;
  incidentId: string;
  /** Starts at 1. Deleting a period does not renumber the others. */
  index: number;
  completedBy: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** What the incident list shows; loading it reads no field value. */
export interface IncidentSummary extends Incident {
  periodCount: number;
  currentPeriod: OperationalPeriod;
}

export interface IncidentRecord {
  incident: IncidentSummary;
  /** Ordered by index. */
  periods: OperationalPeriod[];
}

export type IncidentInput = Pick<Incident, 'name' | 'number'>;

export type PeriodInput = Pick<OperationalPeriod, 'start' | 'end' | 'completedBy'>;
