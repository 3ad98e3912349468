import type { Stroke } from '../sketch/stroke';
import type { Timestamp } from '../time/timestamp';

export const MAX_VALUE_LENGTH = 20000;

/** A boolean for a check box, otherwise text. */
export type FieldValue = string | boolean;

/** Keyed by field id. */
export type FieldValues = Readonly<Record<string, FieldValue>>;

export interface Drawing {
  strokes: Stroke[];
  /** Cache path of a 2× PNG of exactly these strokes; null after any stroke change. */
  pngCache: string | null;
}

export interface WorksheetStatus {
  status: 'notStarted' | 'inProgress';
  /** The time of the last edit, or null before the first. */
  updatedAt: Timestamp | null;
}

/** One worksheet in one operational period, as a view of the incident's records. */
export interface WorksheetEntry extends WorksheetStatus {
  /** Holds no empty value. */
  values: FieldValues;
  /** Keyed by field id. Holds no drawing without strokes. */
  drawings: Readonly<Record<string, Drawing>>;
}

/** An unchecked box and whitespace alone are empty. */
export function hasValue(value: FieldValue | undefined): boolean {
  return typeof value === 'string' ? value.trim() !== '' : value === true;
}

export function getText(values: FieldValues, fieldId: string): string {
  const value = values[fieldId];
  return typeof value === 'string' ? value : '';
}
