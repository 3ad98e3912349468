import type { FieldValue, FieldValues } from '../formModel/worksheet';
import { createId } from '../utils/id';
import { memoizeByIdentity } from '../utils/memoize';
import { FIELD_VALUE_KEY, FIELDS, MAYDAYS, parseCollection } from './collections';
import { isChangedBy, writeRecord, type Edit } from './edit';
import { getPeriodRecords, type IncidentData } from './incidentData';
import type { IncidentRecord, RecordKey, RecordPatch } from './record';
import { isChoiceTimeKey, STRUCK_OUT_KEY } from './timeHistory';

export type TableKey = Omit<RecordKey, 'id'>;

/** Whether `key` is a value of the row that no box shows. */
function isHiddenKey(key: string): boolean {
  return key === 'unitId' || key.startsWith(STRUCK_OUT_KEY) || isChoiceTimeKey(key);
}

/** A struck-out row is not shown and frees its position, unless it is a Mayday. */
function isExcludedFromForm(record: IncidentRecord): boolean {
  return STRUCK_OUT_KEY in record.values && parseCollection(record.collection).name !== MAYDAYS;
}

/** Writes what the boxes of a field record or a table row show to `boxValues`, by field id. */
export function addBoxValues(boxValues: Record<string, FieldValue>, record: IncidentRecord): void {
  const { name } = parseCollection(record.collection);
  const prefix = name === FIELDS ? '' : `${name}.${record.position}.`;
  for (const key of isExcludedFromForm(record) ? [] : Object.keys(record.values)) {
    const value = record.values[key];
    if (Array.isArray(value)) {
      value.forEach(optionId => (boxValues[prefix + optionId] = true));
    } else if (!isHiddenKey(key)) {
      const fieldId = name === FIELDS && key === FIELD_VALUE_KEY ? record.id : prefix + key;
      boxValues[fieldId] = value === true || String(value);
    }
  }
  // No box has this id. `getDisplayText` marks the Mayday by it.
  if (STRUCK_OUT_KEY in record.values && isRowFilled(record)) {
    boxValues[prefix + STRUCK_OUT_KEY] = String(record.values[STRUCK_OUT_KEY]);
  }
}

/** Memoized, so that a keystroke in a long table reads only its own row again. */
export const getBoxValues = memoizeByIdentity((record: IncidentRecord): FieldValues => {
  const boxValues = {};
  addBoxValues(boxValues, record);
  return boxValues;
});

export function isRowFilled(record: IncidentRecord): boolean {
  return !isExcludedFromForm(record) && Object.keys(record.values).some(key => !isHiddenKey(key));
}

/** Returns the position after the last filled row. */
export function getNextPosition(data: IncidentData, { periodId, collection }: TableKey): number {
  return getPeriodRecords(data, periodId, collection).reduceRight(
    (next, row) => ((row.position ?? 0) >= next && isRowFilled(row) ? row.position! + 1 : next),
    1,
  );
}

/** A cleared row is a new record when it is filled again, except within the same edit. */
export function findRow(edit: Edit, table: TableKey, position: number): IncidentRecord | undefined {
  const rows = getPeriodRecords(edit.data, table.periodId, table.collection).filter(
    row => row.position === position,
  );
  return rows.find(isRowFilled) ?? rows.find(row => isChangedBy(edit, row));
}

/** Returns the new row's id. */
export function appendRow(edit: Edit, table: TableKey, values: RecordPatch): string {
  const id = createId();
  writeRecord(edit, { ...table, id }, values, getNextPosition(edit.data, table));
  return id;
}
