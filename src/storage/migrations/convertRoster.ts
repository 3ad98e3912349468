import { type FieldValues, getText } from '../../domain/formModel/worksheet';
import { UNITS_COLLECTION } from '../../domain/records/collections';
import { writeRecord, writeVersion, type Edit } from '../../domain/records/edit';
import { getPeriodRecords } from '../../domain/records/incidentData';
import { readText, type IncidentRecord } from '../../domain/records/record';
import { getUnitFieldId, getUnitNumbers } from '../../domain/rollCall/parFields';
import {
  ASSIGNMENT_COLLECTIONS,
  readAssignedCrewCount,
  readAssignedName,
} from '../../domain/roster/assignments';
import { addUnit } from '../../domain/roster/unitEdits';
import { findUnitByName, getUnits } from '../../domain/roster/units';
import { parseCount } from '../../domain/text/counts';
import { createId } from '../../domain/utils/id';
import { getLastEditTime, replayEdit, type Conversion } from './conversion';
import type { Version1Period } from './version1';

/** A row is the unit of that name from an earlier period. A name listed twice is two units. */
function convertUnitRow(
  edit: Edit,
  periodId: string,
  values: FieldValues,
  unitNumber: number,
): void {
  const crewText = getText(values, getUnitFieldId(unitNumber, 'crewCount'));
  const unitValues = {
    unit: getText(values, getUnitFieldId(unitNumber, 'unit')),
    leader: getText(values, getUnitFieldId(unitNumber, 'leader')),
    assignment: getText(values, getUnitFieldId(unitNumber, 'assignment')),
    crewCount: parseCount(crewText) ?? crewText,
    released: values[getUnitFieldId(unitNumber, 'released')] === true,
  };
  const earlierUnits = getUnits(edit.data).filter(unit => unit.record.periodId !== periodId);
  const id = findUnitByName(earlierUnits, unitValues.unit)?.id ?? createId();
  writeRecord(edit, { periodId, collection: UNITS_COLLECTION, id }, unitValues, unitNumber);
}

/** Changes no box: the row and the PAR form each keep their own text. */
function linkAssignment(edit: Edit, row: IncidentRecord): void {
  const name = readAssignedName(row);
  if (name === '') {
    return;
  }
  const crewCount = readAssignedCrewCount(row) ?? undefined;
  const leader = readText(row, 'leader') || undefined;
  const unit = findUnitByName(getUnits(edit.data), name);
  if (unit && (unit.record.periodId !== row.periodId || unit.record.position === null)) {
    writeVersion(edit, unit.record, row.periodId, { crewCount, leader, released: false });
  }
  const unitId = unit?.id ?? addUnit(edit, row.periodId, { unit: name, crewCount, leader });
  writeRecord(edit, row, { unitId });
}

/** Builds one roster from the period's PAR form and assignments. Runs after `convertForms`. */
export function convertRoster(conversion: Conversion, period: Version1Period): void {
  const parCells = period.cells.filter(cell => cell.templateCode === 'PAR');
  const values = Object.fromEntries(parCells.map(cell => [cell.fieldId, cell.value]));
  if (parCells.length > 0) {
    replayEdit(conversion, getLastEditTime(parCells), edit =>
      getUnitNumbers(values).forEach(number => convertUnitRow(edit, period.id, values, number)),
    );
  }
  for (const collection of ASSIGNMENT_COLLECTIONS) {
    for (const row of getPeriodRecords(conversion.data, period.id, collection)) {
      replayEdit(conversion, row.revisions[0]!.recordedAt, edit => linkAssignment(edit, row));
    }
  }
}
