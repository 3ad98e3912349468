import { parseCount } from '../fields/count';
import { getText, MAX_VALUE_LENGTH } from '../fields/fieldValue';
import type { ListedUnit } from '../fields/listedUnits';
import { getUnitFieldId } from './parFields';
import { getLengthError, type DraftErrors } from '../incidentValidation';
import type { FieldValues } from '../worksheet';
import { getRollCallUnits, getUnitKey, getUnitLimitError, type RollCallUnit } from './units';

/** A unit as typed. */
export interface UnitDraft {
  name: string;
  crew: string;
  assignment: string;
  leader: string;
}

export const EMPTY_UNIT_DRAFT: UnitDraft = { name: '', crew: '', assignment: '', leader: '' };

export function toUnitDraft({ name, crewCount, assignment, leader }: ListedUnit): UnitDraft {
  return { name, crew: crewCount ? String(crewCount) : '', assignment, leader };
}

/** Keeps a crew that is not a number, such as "unk", as it was typed. */
export function getStoredUnitDraft(values: FieldValues, unit: RollCallUnit): UnitDraft {
  const draft = toUnitDraft(unit);
  const crewText = getText(values, getUnitFieldId(unit.unitNumber, 'crewCount'));
  return { ...draft, crew: crewText || draft.crew };
}

export function toUnitValues(draft: UnitDraft, unitNumber: number): FieldValues {
  return {
    [getUnitFieldId(unitNumber, 'unit')]: draft.name.trim().replace(/\s+/g, ' '),
    [getUnitFieldId(unitNumber, 'crewCount')]: String(parseCount(draft.crew) ?? draft.crew.trim()),
    [getUnitFieldId(unitNumber, 'assignment')]: draft.assignment.trim(),
    [getUnitFieldId(unitNumber, 'leader')]: draft.leader.trim(),
  };
}

function getNameError(name: string, values: FieldValues, unit?: RollCallUnit): string | undefined {
  const key = getUnitKey(name);
  if (key === '') {
    return 'Enter the unit’s name';
  }
  // The form accepts a name twice, and such a unit must stay editable.
  if (unit && key === getUnitKey(unit.name)) {
    return undefined;
  }
  const duplicate = getRollCallUnits(values).find(other => getUnitKey(other.name) === key);
  if (duplicate) {
    return duplicate.isReleased
      ? `${duplicate.name} was released. Reinstate it from the list.`
      : `${duplicate.name} is already listed`;
  }
  return unit ? undefined : getUnitLimitError(values, 1);
}

/** `unit` is the unit being edited, or undefined for a new one. */
export function validateUnit(
  draft: UnitDraft,
  values: FieldValues,
  unit?: RollCallUnit,
): DraftErrors<UnitDraft> {
  return {
    name:
      getLengthError('The name', draft.name, MAX_VALUE_LENGTH) ??
      getNameError(draft.name, values, unit),
    crew: getLengthError('The crew', draft.crew, MAX_VALUE_LENGTH),
    assignment: getLengthError('The assignment', draft.assignment, MAX_VALUE_LENGTH),
    leader: getLengthError('The leader', draft.leader, MAX_VALUE_LENGTH),
  };
}
