import {
  WORKSHEET_CODES,
  type ChecklistRole,
  type FormCode,
  type WorksheetCode,
} from '../formModel/template';
import { memoize } from '../utils/memoize';

/**
 * A collection is named `<form code>/<name>`, and its name is part of the stored format.
 * A worksheet's table is the collection `<form code>/<table id>`.
 */
export function getCollection(formCode: FormCode, name: string): string {
  return `${formCode}/${name}`;
}

/** `parentId` is the round of an answer or the field of a stroke, and blank otherwise. */
export const parseCollection = memoize((collection: string) => {
  const [formCode, name = '', parentId = ''] = collection.split('/');
  return { formCode: formCode as FormCode, name, parentId };
});

/** Each can hold assignments, divisions, strategies and Maydays, even without a table for them. */
export const COMMAND_WORKSHEET_CODES = WORKSHEET_CODES.filter(code => code.startsWith('CW-'));

/** The fields outside tables. A record's id is the id of its field or of its one-of group. */
export const FIELDS = 'fields';
export const FIELD_VALUE_KEY = 'value';

export const ASSIGNMENTS = 'assignments';
export const DIVISIONS = 'divisions';
export const MAYDAYS = 'mayday';
export const STRATEGIES = 'strategies';
export const STROKES = 'strokes';

/** The paths of cached PNGs, which are valid on this device only. */
export const SKETCH_IMAGES = 'sketchImages';

export const UNITS_COLLECTION = 'PAR/units';
export const SAME_UNITS_COLLECTION = 'PAR/sameUnits';
export const STANDBYS_COLLECTION = 'PAR/standbys';
export const ROUNDS_COLLECTION = 'PAR/rounds';
export const ACCOUNTINGS_COLLECTION = 'PAR/accountings';
export const CLOCK_COLLECTION = 'PAR/clock';
export const ENTRANTS_COLLECTION = 'CW-H/entryLog';

export function getAnswersCollection(roundId: string): string {
  return `PAR/answers/${roundId}`;
}

export function getStrokesCollection(templateCode: WorksheetCode, fieldId: string): string {
  return `${templateCode}/${STROKES}/${fieldId}`;
}

export function getLogCollection(role: ChecklistRole): string {
  return `${role}/log`;
}

export function getOfficersCollection(role: ChecklistRole): string {
  return `${role}/officers`;
}
