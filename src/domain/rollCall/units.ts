import { parseCount } from '../fields/count';
import { getText, hasValue } from '../fields/fieldValue';
import type { ListedUnit } from '../fields/listedUnits';
import { getUsedRowNumbers, MAX_TABLE_ROW_COUNT } from '../fields/tableRows';
import { getSuggestedCount } from './expectedCount';
import {
  getCountFieldId,
  getLatestRoundNumber,
  getUnitFieldId,
  getUnitName,
  getUnitNumbers,
  UNITS_TABLE_ID,
} from './parFields';
import { formatQuantity, sumQuantities, toQuantity, UNKNOWN_QUANTITY } from '../formulas/quantity';
import { memoizeByIdentity } from '../memoize';
import { foldText } from '../search/foldText';
import type { FieldValues } from '../worksheet';

export interface RollCallUnit extends ListedUnit {
  unitNumber: number;
  isReleased: boolean;
}

/** A blank crew falls back to the unit's last Expected. A crew of 0 is unknown, so it is called. */
function getCrewCount(values: FieldValues, unitNumber: number): number | null {
  const nextRoundNumber = getLatestRoundNumber(values) + 1;
  const crewText =
    getText(values, getUnitFieldId(unitNumber, 'crewCount')) ||
    getSuggestedCount(getCountFieldId(nextRoundNumber, unitNumber, 'expectedCount'), values);
  return parseCount(crewText ?? '') || null;
}

export function getRollCallUnit(values: FieldValues, unitNumber: number): RollCallUnit {
  return {
    unitNumber,
    name: getUnitName(values, unitNumber),
    leader: getText(values, getUnitFieldId(unitNumber, 'leader')).trim(),
    assignment: getText(values, getUnitFieldId(unitNumber, 'assignment')).trim(),
    crewCount: getCrewCount(values, unitNumber),
    isReleased: hasValue(values[getUnitFieldId(unitNumber, 'released')]),
  };
}

/** Returns the listed units in row order, released ones included. */
export const getRollCallUnits = memoizeByIdentity((values: FieldValues) =>
  getUsedRowNumbers(UNITS_TABLE_ID, values).map(unitNumber => getRollCallUnit(values, unitNumber)),
);

/** Returns text such as "8 on scene · 29 personnel". */
export function getOnSceneText(units: RollCallUnit[]): string {
  const crews = units
    .filter(unit => !unit.isReleased)
    .map(({ crewCount }) => (crewCount === null ? UNKNOWN_QUANTITY : toQuantity(crewCount)));
  return crews.length > 0
    ? `${crews.length} on scene · ${formatQuantity(sumQuantities(crews))} personnel`
    : 'None on scene';
}

/** Names with the same key, such as "Engine 4" and "ENGINE4", are one unit. */
export function getUnitKey(name: string): string {
  return foldText(name).replace(/\s/g, '');
}

/** A cleared row is never reused while it holds counts: the new unit would inherit them. */
export function getNextUnitNumber(values: FieldValues): number {
  return (getUnitNumbers(values).at(-1) ?? 0) + 1;
}

export function getUnitLimitError(values: FieldValues, addedCount: number): string | undefined {
  return getNextUnitNumber(values) + addedCount - 1 > MAX_TABLE_ROW_COUNT
    ? `A PAR can list at most ${MAX_TABLE_ROW_COUNT} units`
    : undefined;
}
