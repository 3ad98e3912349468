import {
  WORKSHEET_CODES,
  type SuggestionKind,
  type WorksheetCode,
} from '../../../domain/formModel/template';
import { FIELD_VALUE_KEY, FIELDS, parseCollection } from '../../../domain/records/collections';
import { getLiveRecords, type IncidentData } from '../../../domain/records/incidentData';
import { readText } from '../../../domain/records/record';
import { getUnits } from '../../../domain/roster/units';
import type { Department } from '../../../domain/settings/department';
import { areUnitNamesSimilar, getDistinctNames, getNameKey } from '../../../domain/text/names';
import { memoize } from '../../../domain/utils/memoize';
import { getWorksheetTemplate } from '../../../templates/catalog';

/** Every command worksheet can hold these tables' records, but only CW-F defines their columns. */
const SHARED_TABLE_IDS = ['assignments', 'divisions'];

const getNameFields = memoize((templateCode: WorksheetCode) =>
  getWorksheetTemplate(templateCode).fields.filter(field => field.suggests),
);

function getCollectionNames(
  data: IncidentData,
  collection: string,
  kind: SuggestionKind,
): string[] {
  const { formCode, name } = parseCollection(collection);
  const templateCode = WORKSHEET_CODES.find(code => code === formCode);
  if (!templateCode) {
    return [];
  }
  const fields = getNameFields(SHARED_TABLE_IDS.includes(name) ? 'CW-F' : templateCode);
  const records = getLiveRecords(data, collection);
  return fields
    .filter(field => field.suggests === kind)
    .flatMap(({ id, row }) => {
      if (name === FIELDS) {
        return readText(
          records.find(record => record.id === id),
          FIELD_VALUE_KEY,
        );
      }
      const columnId = row?.id === `${name}.1` ? id.slice(row.id.length + 1) : null;
      return columnId ? records.map(record => readText(record, columnId)) : [];
    });
}

/** Returns the names on the roster, then in the incident's boxes, then in My department. */
export function getKnownNames(
  kind: SuggestionKind,
  data: IncidentData,
  department: Department,
): string[] {
  const departmentNames: Record<SuggestionKind, readonly string[]> = {
    unit: department.units.map(unit => unit.name),
    division: [],
    hospital: department.hospitals,
    agency: [department.agency],
  };
  const units = kind === 'unit' ? getUnits(data) : [];
  return getDistinctNames([
    ...units.filter(unit => !unit.isReleased).map(unit => unit.name),
    ...Object.keys(data.collections)
      // Strokes and PAR answers have a parent, and hold no names.
      .filter(collection => parseCollection(collection).parentId === '')
      .flatMap(collection => getCollectionNames(data, collection, kind)),
    ...departmentNames[kind],
  ]);
}

/** Text that is already one of `names` matches them all, so that another can be chosen. */
export function filterNames(names: string[], text: string): string[] {
  const textKey = getNameKey(text);
  return names.includes(text)
    ? names
    : names.filter(name => getNameKey(name).includes(textKey) || areUnitNamesSimilar(name, text));
}
