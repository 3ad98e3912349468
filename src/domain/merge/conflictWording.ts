import { findField, getFieldName } from '../fields/templateFields';
import { WORKSHEET_CODES, type Field, type WorksheetTemplate } from '../formModel/template';
import { MAX_VALUE_LENGTH } from '../formModel/worksheet';
import { FIELDS, MAYDAYS, parseCollection, UNITS_COLLECTION } from '../records/collections';
import type { TemplateLookup } from '../records/completeEdit';
import { readText, type IncidentRecord, type RecordValue } from '../records/record';
import { isChoiceTimeKey } from '../records/timeHistory';
import { ASSIGNMENT_COLLECTIONS, getAssignmentColumns } from '../roster/assignments';
import type { ConflictWording } from './mergeValues';

/** For the values that have no box on a worksheet. */
const KEY_LABELS = new Map([
  ['at', 'Time'],
  ['officerName', 'Name'],
  ['intervalMinutes', 'PAR interval in minutes'],
  ['startedAt', 'PAR clock started'],
  ['stoppedAt', 'PAR clock stopped'],
  ['mode', 'Strategy'],
]);

/** "homeAgency" becomes "Home agency". */
function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/^.*\./, '').replace(/[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function getKeyLabel(key: string): string {
  const labeledKey = isChoiceTimeKey(key) ? 'at' : key;
  return KEY_LABELS.get(labeledKey) ?? formatIdentifier(key);
}

export function isAssignedUnitName({ collection }: IncidentRecord, key: string): boolean {
  return (
    ASSIGNMENT_COLLECTIONS.includes(collection) && key === getAssignmentColumns(collection).name
  );
}

/** Returns the unit's name or the log entry's text, and '' for any other record. */
function getSubject(record: IncidentRecord): string {
  const { collection } = record;
  if (collection === UNITS_COLLECTION || ASSIGNMENT_COLLECTIONS.includes(collection)) {
    return readText(record, getAssignmentColumns(collection).name);
  }
  return parseCollection(collection).name === 'log' ? readText(record, 'text') || 'Log entry' : '';
}

/** Returns the box that shows the value, or the boxes of its one-of group in the first row. */
function findBoxes(template: WorksheetTemplate, record: IncidentRecord, key: string): Field[] {
  const { name } = parseCollection(record.collection);
  const id = name === FIELDS ? record.id : `${name}.1.${key}`;
  const field = findField(template, id);
  return field ? [field] : template.fields.filter(({ choiceGroup }) => choiceGroup?.id === id);
}

function getBoxName(record: IncidentRecord, box: Field): string {
  const rowLabel = box.row?.tableId
    ? getSubject(record) || box.row.label.replace(/\d+$/, String(record.position ?? ''))
    : box.row?.label;
  const label = box.choiceGroup?.isExclusive ? '' : box.label;
  return [rowLabel, getFieldName({ ...box, row: undefined, label })].filter(Boolean).join(', ');
}

/** Returns a title such as "OP 1 · CW-F · Staging location". */
export function getConflictWording(
  getTemplate: TemplateLookup,
  periodIndex: number,
  record: IncidentRecord,
  key: string,
): ConflictWording {
  const { formCode, name } = parseCollection(record.collection);
  const code = WORKSHEET_CODES.find(item => item === formCode);
  const boxes = code ? findBoxes(getTemplate(name === MAYDAYS ? 'CW-F' : code), record, key) : [];
  const valueName = boxes[0]
    ? getBoxName(record, boxes[0])
    : [getSubject(record), getKeyLabel(key)].filter(Boolean).join(', ');

  function formatValue(value: RecordValue): string | undefined {
    const getOptionLabel = (optionId: string): string =>
      boxes.find(({ id }) => `.${id}`.endsWith(`.${optionId}`))?.label ??
      formatIdentifier(optionId);
    return Array.isArray(value) ? value.map(getOptionLabel).join(', ') : undefined;
  }

  return {
    // One edit writes a crew to the unit, its other versions and its assignment.
    scope: readText(record, 'unitId') || record.id,
    title: `OP ${periodIndex} · ${formCode} · ${valueName}`,
    // An assignment links to one unit, so its two names cannot be joined.
    maxTextLength: isAssignedUnitName(record, key) ? 0 : (boxes[0]?.maxLength ?? MAX_VALUE_LENGTH),
    formatValue,
  };
}
