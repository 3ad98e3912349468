import { findField } from '../fields/templateFields';
import type { Field, WorksheetTemplate } from '../formModel/template';
import { type FieldValue, type FieldValues, hasValue } from '../formModel/worksheet';
import { isParRecordField, writeParField } from '../rollCall/parFormEdits';
import { parseCount } from '../text/counts';
import { createId } from '../utils/id';
import { FIELD_VALUE_KEY, FIELDS, getCollection, STRATEGIES } from './collections';
import { getChangedKeys, writeRecord, type Edit } from './edit';
import { findRecord } from './incidentData';
import { readIds, type RecordKey } from './record';
import { findRow } from './rows';
import { isStrategyField, writeStrategyField } from './strategies';
import { getWorksheetValues } from './worksheetView';

/** Where a box's value is stored. */
interface Binding {
  recordKey: RecordKey;
  position: number | null;
  valueKey: string;
  /** Set for a box of a one-of group, which is stored as one value so that it merges as one. */
  optionId?: string;
}

/** A count becomes a number only in its plain form, so that the input shows what was typed. */
function toRecordValue(field: Field, value: FieldValue): string | number | true | null {
  if (value === false || !hasValue(value)) {
    return null;
  }
  const count = field.format === 'count' && value !== true ? parseCount(value) : null;
  return count !== null && String(count) === value ? count : value;
}

function getBinding(
  edit: Edit,
  periodId: string,
  template: WorksheetTemplate,
  field: Field,
): Binding {
  const { row, choiceGroup } = field;
  const groupId = choiceGroup?.isExclusive ? choiceGroup.id : undefined;
  if (!row?.tableId || !row.number) {
    const collection = getCollection(template.code, FIELDS);
    return {
      recordKey: { periodId, collection, id: groupId ?? field.id },
      position: null,
      valueKey: FIELD_VALUE_KEY,
      optionId: groupId && field.id,
    };
  }
  const table = { periodId, collection: getCollection(template.code, row.tableId) };
  const removeRowId = (id: string): string => id.slice(row.id.length + 1);
  return {
    recordKey: { ...table, id: findRow(edit, table, row.number)?.id ?? createId() },
    position: row.number,
    valueKey: removeRowId(groupId ?? field.id),
    optionId: groupId && removeRowId(field.id),
  };
}

/** Checking a box unchecks the others, unless the same edit checked them, as a migration can. */
function getOptionIds(edit: Edit, binding: Binding, isChecked: boolean): string[] {
  const { recordKey, valueKey, optionId } = binding;
  const record = findRecord(edit.data, recordKey);
  const otherIds = readIds(record, valueKey).filter(id => id !== optionId);
  if (!isChecked) {
    return otherIds;
  }
  const isSameEdit = record && getChangedKeys(edit, record).includes(valueKey);
  return [...(isSameEdit ? otherIds : []), optionId!];
}

/** Writes what was entered in one box to the record that the box shows. */
export function writeField(
  edit: Edit,
  periodId: string,
  template: WorksheetTemplate,
  field: Field,
  value: FieldValue,
): void {
  if (template.code === 'PAR' && isParRecordField(field.id)) {
    writeParField(edit, periodId, field.id, toRecordValue(field, value));
    return;
  }
  if (template.code === 'CW-F' && isStrategyField(field.id)) {
    const table = { periodId, collection: getCollection(template.code, STRATEGIES) };
    writeStrategyField(edit, table, field.id, value);
    return;
  }

  const binding = getBinding(edit, periodId, template, field);
  const { recordKey, position, valueKey, optionId } = binding;
  const recordValue =
    optionId === undefined ? toRecordValue(field, value) : getOptionIds(edit, binding, !!value);
  writeRecord(edit, recordKey, { [valueKey]: recordValue }, position);
}

/** An empty value clears its box. `completeEdit` must follow before the edit ends. */
export function writeFieldValues(
  edit: Edit,
  periodId: string,
  template: WorksheetTemplate,
  patch: FieldValues,
): void {
  const shownValues = getWorksheetValues(edit.data, periodId, template.code);
  for (const [fieldId, value] of Object.entries(patch)) {
    const field = findField(template, fieldId);
    if (!field) {
      throw new Error(`Unknown fieldId "${fieldId}" in template ${template.code}`);
    }
    const isUnchanged = hasValue(value) ? value === shownValues[fieldId] : !shownValues[fieldId];
    if (!isUnchanged) {
      writeField(edit, periodId, template, field, value);
    }
  }
}
