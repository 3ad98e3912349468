import { MAX_TABLE_ROW_COUNT } from '../fields/tableRows';
import { MAX_VALUE_LENGTH } from '../formModel/worksheet';
import { getLengthError, type DraftErrors } from '../incident/validation';
import type { Edit } from '../records/edit';
import type { IncidentData } from '../records/incidentData';
import { readText } from '../records/record';
import { getChangedValues } from '../records/revisions';
import { addUnitsToParForm } from '../rollCall/roundEdits';
import { parseCount } from '../text/counts';
import { collapseSpaces } from '../text/names';
import { formatLocation } from './assignments';
import { addUnit, updateUnit } from './unitEdits';
import { getUnit, getUnits, type Unit, type UnitValues } from './units';

/** A unit as typed. */
export interface UnitDraft {
  name: string;
  crew: string;
  assignment: string;
  leader: string;
}

/** Keeps a crew that is not a number, such as "unk", as it was typed. */
export function toUnitDraft(unit: Unit | undefined): UnitDraft {
  return {
    name: readText(unit?.record, 'unit'),
    crew: readText(unit?.record, 'crewCount'),
    assignment: unit ? formatLocation(unit) : '',
    leader: unit?.leader ?? '',
  };
}

function toUnitValues(draft: UnitDraft): UnitValues {
  return {
    unit: collapseSpaces(draft.name),
    crewCount: parseCount(draft.crew) ?? draft.crew.trim(),
    assignment: draft.assignment.trim(),
    leader: draft.leader.trim(),
  };
}

export function getUnitLimitError(data: IncidentData, addedCount: number): string | undefined {
  return getUnits(data).length + addedCount > MAX_TABLE_ROW_COUNT
    ? `An incident can list at most ${MAX_TABLE_ROW_COUNT} units`
    : undefined;
}

/** `unit` is the unit being edited, or undefined for a new one. */
export function validateUnit(
  draft: UnitDraft,
  data: IncidentData,
  unit?: Unit,
): DraftErrors<UnitDraft> {
  const limitError = unit ? undefined : getUnitLimitError(data, 1);
  return {
    name: draft.name.trim()
      ? (getLengthError('The name', draft.name, MAX_VALUE_LENGTH) ?? limitError)
      : 'Enter the unit’s name',
    crew: getLengthError('The crew', draft.crew, MAX_VALUE_LENGTH),
    assignment: getLengthError('The assignment', draft.assignment, MAX_VALUE_LENGTH),
    leader: getLengthError('The leader', draft.leader, MAX_VALUE_LENGTH),
  };
}

interface UnitDraftEdit {
  draft: UnitDraft;
  initialDraft?: UnitDraft;
  /** Undefined for a new unit. */
  unitId?: string;
}

/** Writes what differs from `initialDraft`. Returns the unit's id. */
export function writeUnitValues(
  edit: Edit,
  periodId: string,
  { draft, initialDraft, unitId }: UnitDraftEdit,
): string {
  const initialValues = initialDraft ? toUnitValues(initialDraft) : {};
  const values = getChangedValues(initialValues, toUnitValues(draft)) as UnitValues;
  if (unitId !== undefined) {
    updateUnit(edit, periodId, unitId, values);
  }
  return unitId ?? addUnit(edit, periodId, { ...values, arrivedAt: edit.now });
}

/** Like `writeUnitValues`, and also lists the unit on the period's PAR form. */
export function writeUnitDraft(edit: Edit, periodId: string, draftEdit: UnitDraftEdit): void {
  const unitId = writeUnitValues(edit, periodId, draftEdit);
  addUnitsToParForm(edit, periodId, [getUnit(edit.data, unitId)]);
}
