import type { ActivityLogEntry, Officer } from '../../domain/formModel/checklist';
import type { ChecklistRole, WorksheetCode } from '../../domain/formModel/template';
import type { FieldValue } from '../../domain/formModel/worksheet';
import type { Incident, OperationalPeriod } from '../../domain/incident/incident';
import type { Stroke } from '../../domain/sketch/stroke';
import type { Timestamp } from '../../domain/time/timestamp';

/** In format version 1, each box of each form held its own text. A time was `HH:mm`. */
export interface Cell {
  templateCode: WorksheetCode;
  fieldId: string;
  value: FieldValue;
  updatedAt: Timestamp;
}

export interface Version1Drawing {
  templateCode: WorksheetCode;
  fieldId: string;
  strokes: Omit<Stroke, 'id'>[];
  pngCache: string | null;
  updatedAt: Timestamp;
}

export interface Version1Period extends Omit<OperationalPeriod, 'incidentId' | 'revisions'> {
  cells: Cell[];
  drawings: Version1Drawing[];
  officers: (Officer & { role: ChecklistRole; updatedAt: Timestamp })[];
  /** In insertion order. They imply each task's check and note, which version 1 also stored. */
  logEntries: (Omit<ActivityLogEntry, 'sequence'> & { role: ChecklistRole })[];
}

export interface Version1Incident extends Pick<
  Incident,
  'id' | 'name' | 'number' | 'currentPeriodId' | 'createdAt' | 'updatedAt'
> {
  /** Ordered by index. */
  periods: Version1Period[];
}
