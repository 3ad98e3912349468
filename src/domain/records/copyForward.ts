import { MAX_TABLE_ROW_COUNT } from '../fields/tableRows';
import { findField } from '../fields/templateFields';
import type { Field, TemplateSection, WorksheetTemplate } from '../formModel/template';
import { hasValue } from '../formModel/worksheet';
import { resolveOperand } from '../formulas/formula';
import type { OperationalPeriod } from '../incident/incident';
import { getNameKey } from '../text/names';
import { groupItems } from '../utils/arrays';
import {
  FIELDS,
  getCollection,
  getStrokesCollection,
  parseCollection,
  STROKES,
} from './collections';
import { writeRecords, type Edit } from './edit';
import { getPeriod, getPeriodRecords, type IncidentData, type RecordList } from './incidentData';
import { hasValues, readText, readTime, type IncidentRecord } from './record';
import { areValuesEqual } from './revisions';
import { getBoxValues, getNextPosition, isRowFilled } from './rows';
import { getWorksheetValues } from './worksheetView';

export interface CopyableSection {
  section: TemplateSection;
  /** The index of the period that `records` come from. */
  periodIndex: number;
  /** Fields, table rows and strokes, each with only the values that carry over. */
  records: IncidentRecord[];
}

/** Returns the periods before `periodId`, latest first. */
export function getEarlierPeriods(data: IncidentData, periodId: string): OperationalPeriod[] {
  const { index } = getPeriod(data, periodId);
  return data.periods.filter(period => period.index < index).reverse();
}

function getFieldCollection({ code }: WorksheetTemplate, field: Field): string {
  return field.type === 'drawing'
    ? getStrokesCollection(code, field.id)
    : getCollection(code, field.row?.tableId ?? FIELDS);
}

/** Keeps the values of `record` whose fields satisfy `isIncluded`. */
function filterValues(
  template: WorksheetTemplate,
  record: IncidentRecord,
  isIncluded: (field: Field) => boolean,
): IncidentRecord {
  if (parseCollection(record.collection).name === STROKES) {
    return record;
  }
  const entries = Object.entries(record.values).filter(([key, value]) =>
    Object.keys(getBoxValues({ ...record, values: { [key]: value } }))
      .flatMap(fieldId => findField(template, fieldId) ?? [])
      .some(isIncluded),
  );
  return { ...record, values: Object.fromEntries(entries) };
}

/**
 * Returns the section's records that carry over from `periodId`, or null if the section is blank
 * there. Returns [] if all of them are finished, so that the caller copies from no older period.
 */
function findCarriedRecords(
  data: IncidentData,
  periodId: string,
  template: WorksheetTemplate,
  sectionId: string,
): IncidentRecord[] | null {
  const isCarried = (field: Field): boolean => field.section === sectionId && !!field.carriesOver;
  const isFinished = ({ carriesUntil, row }: Field): boolean =>
    carriesUntil !== undefined &&
    hasValue(getWorksheetValues(data, periodId, template.code)[resolveOperand(carriesUntil, row)]);

  const fields = template.fields.filter(isCarried);
  const records = [...new Set(fields.map(field => getFieldCollection(template, field)))]
    .flatMap(collection => getPeriodRecords(data, periodId, collection))
    .filter(isRowFilled)
    .map(record => filterValues(template, record, isCarried))
    .filter(hasValues);
  if (records.length === 0 && !fields.some(isFinished)) {
    return null;
  }
  return records
    .map(record => filterValues(template, record, field => !isFinished(field)))
    .filter(hasValues);
}

/** Takes each section from the latest period before `periodId` that has it. */
export function getCarriedSections(
  data: IncidentData,
  periodId: string,
  template: WorksheetTemplate,
): CopyableSection[] {
  const earlierPeriods = getEarlierPeriods(data, periodId);
  return template.sections.flatMap(section => {
    for (const period of earlierPeriods) {
      const records = findCarriedRecords(data, period.id, template, section.id);
      if (records) {
        return records.length > 0 ? { section, periodIndex: period.index, records } : [];
      }
    }
    return [];
  });
}

/** Whether the rows have a filled text column in common, and match in every such column. */
function hasSameText(row: IncidentRecord, otherRow: IncidentRecord): boolean {
  const sharedKeys = Object.keys(row.values).filter(key =>
    [row, otherRow].every(each => typeof each.values[key] === 'string' && !readTime(each, key)),
  );
  return (
    sharedKeys.length > 0 &&
    sharedKeys.every(key => getNameKey(readText(row, key)) === getNameKey(readText(otherRow, key)))
  );
}

/** Omits the `sourceRecords` that match one of `filledRecords` of the same collection. */
function omitFilledRecords(sourceRecords: RecordList, filledRecords: RecordList): RecordList {
  const { name } = parseCollection(sourceRecords[0]!.collection);
  if (name === STROKES) {
    return filledRecords.length > 0 ? [] : sourceRecords;
  }
  const sourceIds = new Set(sourceRecords.map(record => record.id));
  const filledIds = new Set(filledRecords.map(record => record.id));
  const typedRows = name === FIELDS ? [] : filledRecords.filter(row => !sourceIds.has(row.id));
  return sourceRecords
    .filter(record => !filledIds.has(record.id) && !typedRows.some(row => hasSameText(row, record)))
    .sort((first, second) => (first.position ?? 0) - (second.position ?? 0));
}

/** Returns, in form order, the carried records that the period does not have yet. */
export function getCopyableSections(
  data: IncidentData,
  periodId: string,
  template: WorksheetTemplate,
): CopyableSection[] {
  return getCarriedSections(data, periodId, template)
    .map(section => ({
      ...section,
      records: [...groupItems(section.records, record => record.collection)].flatMap(
        ([collection, records]) =>
          omitFilledRecords(
            records,
            getPeriodRecords(data, periodId, collection).filter(hasValues),
          ),
      ),
    }))
    .filter(({ records }) => records.length > 0);
}

/** Returns the copies, each with the id of its source record. Rows are appended to their table. */
export function copySections(
  edit: Edit,
  periodId: string,
  sections: CopyableSection[],
): RecordList {
  const allRecords = sections.flatMap(section => section.records);
  for (const [collection, records] of groupItems(allRecords, record => record.collection)) {
    const firstPosition = getNextPosition(edit.data, { periodId, collection });
    const writes = records
      .map(({ id, values, position }, index) => ({
        id,
        values,
        position: position === null ? null : firstPosition + index,
      }))
      .filter(({ position }) => position === null || position <= MAX_TABLE_ROW_COUNT);
    writeRecords(edit, { periodId, collection }, writes);
  }
  return [...edit.changedRecords.values()];
}

/** Clears each of `copies` that has not been edited since. An edited row keeps every value. */
export function undoCopy(edit: Edit, periodId: string, copies: RecordList): void {
  for (const [collection, records] of groupItems(copies, record => record.collection)) {
    const copiedValues = new Map(records.map(record => [record.id, record.values]));
    const writes = getPeriodRecords(edit.data, periodId, collection)
      .filter(({ id, values }) => {
        const copied = copiedValues.get(id);
        const keys = Object.keys({ ...copied, ...values });
        return copied && keys.every(key => areValuesEqual(copied[key], values[key]));
      })
      .map(({ id, values }) => ({
        id,
        values: Object.fromEntries(Object.keys(values).map(key => [key, null])),
      }));
    writeRecords(edit, { periodId, collection }, writes);
  }
}
