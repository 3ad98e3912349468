import type { OperationalPeriod } from './incident';
import type { Stroke } from './sketch/stroke';
import type { Timestamp } from './timestamp';

/** A boolean for a check box, otherwise text. */
export type FieldValue = string | boolean;

/** Keyed by field id. */
export type FieldValues = Readonly<Record<string, FieldValue>>;

export interface Drawing {
  strokes: Stroke[];
  /** Cache path of a 2× PNG of exactly these strokes; null after any stroke change. */
  pngCache: string | null;
}

type EntryStatus = 'notStarted' | 'inProgress';

/** One worksheet in one operational period. */
export interface WorksheetEntry {
  status: EntryStatus;
  updatedAt: Timestamp;
  /** Holds no empty value. */
  values: FieldValues;
  /** Keyed by field id. Holds no drawing without strokes. */
  drawings: Readonly<Record<string, Drawing>>;
}

export interface WorksheetHistoryItem extends Pick<WorksheetEntry, 'status' | 'values'> {
  period: OperationalPeriod;
}
