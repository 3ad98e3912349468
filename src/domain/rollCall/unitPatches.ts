import { getText } from '../fields/fieldValue';
import { getCountFieldId, getOpenRoundNumber, getRoundNumbers, getUnitFieldId } from './parFields';
import { UNKNOWN_TEXT } from '../formulas/quantity';
import { isUnitInRound } from './roundTally';
import type { FieldValues } from '../worksheet';
import { addCompletion, AWAY_TEXT, getExpectedText } from './roundPatches';
import { EMPTY_UNIT_DRAFT, toUnitValues, type UnitDraft } from './unitDraft';
import { getNextUnitNumber } from './units';

function isInOpenRound(values: FieldValues, unitNumber: number): boolean {
  const roundNumber = getOpenRoundNumber(values);
  return roundNumber !== null && isUnitInRound(values, roundNumber, unitNumber);
}

/** Extends `patch` so that the round in progress, if there is one, expects the unit's crew. */
function addToOpenRound(values: FieldValues, unitNumber: number, patch: FieldValues): FieldValues {
  const roundNumber = getOpenRoundNumber(values);
  if (roundNumber === null) {
    return patch;
  }
  const expectedId = getCountFieldId(roundNumber, unitNumber, 'expectedCount');
  const expectedText = getExpectedText({ ...values, ...patch }, unitNumber);
  return addCompletion(values, roundNumber, { ...patch, [expectedId]: expectedText });
}

/**
 * Where Expected is blank, the tally infers from Released whether the unit was called. This writes
 * Expected in each round where changing Released would change that inference.
 */
function getReleasedPatch(
  values: FieldValues,
  unitNumber: number,
  isReleased: boolean,
): FieldValues {
  const patch = { [getUnitFieldId(unitNumber, 'released')]: isReleased };
  const nextValues = { ...values, ...patch };
  const expectedEntries = getRoundNumbers(values)
    .filter(
      roundNumber =>
        isUnitInRound(values, roundNumber, unitNumber) !==
        isUnitInRound(nextValues, roundNumber, unitNumber),
    )
    .map(roundNumber => [
      getCountFieldId(roundNumber, unitNumber, 'expectedCount'),
      isReleased ? UNKNOWN_TEXT : AWAY_TEXT,
    ]);
  return { ...patch, ...Object.fromEntries(expectedEntries) };
}

export function getAddUnitPatch(values: FieldValues, draft: UnitDraft): FieldValues {
  const unitNumber = getNextUnitNumber(values);
  return addToOpenRound(values, unitNumber, toUnitValues(draft, unitNumber));
}

/** A new crew size applies to the round in progress and to later rounds. */
export function getEditUnitPatch(
  values: FieldValues,
  unitNumber: number,
  draft: UnitDraft,
): FieldValues {
  const patch = toUnitValues(draft, unitNumber);
  const hasCrewChanged =
    getExpectedText({ ...values, ...patch }, unitNumber) !== getExpectedText(values, unitNumber);
  return hasCrewChanged && isInOpenRound(values, unitNumber)
    ? addToOpenRound(values, unitNumber, patch)
    : patch;
}

/** Sets a crew size that was unknown. A silent unit is confirmed at that size. */
export function getFullCrewPatch(
  values: FieldValues,
  roundNumber: number,
  unitNumber: number,
  crewCount: number,
): FieldValues {
  const crewText = String(crewCount);
  const countedId = getCountFieldId(roundNumber, unitNumber, 'countedCount');
  return addCompletion(values, roundNumber, {
    [getUnitFieldId(unitNumber, 'crewCount')]: crewText,
    [getCountFieldId(roundNumber, unitNumber, 'expectedCount')]: crewText,
    [countedId]: getText(values, countedId) || crewText,
  });
}

/** The unit stays in the round in progress, so releasing it cannot hide a missing answer. */
export function getReleaseUnitPatch(values: FieldValues, unitNumber: number): FieldValues {
  return getReleasedPatch(values, unitNumber, true);
}

export function getReinstateUnitPatch(values: FieldValues, unitNumber: number): FieldValues {
  const patch = getReleasedPatch(values, unitNumber, false);
  return isInOpenRound(values, unitNumber) ? patch : addToOpenRound(values, unitNumber, patch);
}

/** A unit that has been called is part of the record, and can only be released. */
export function canRemoveUnit(values: FieldValues, unitNumber: number): boolean {
  return !getRoundNumbers(values).some(round => isUnitInRound(values, round, unitNumber));
}

export function getRemoveUnitPatch(unitNumber: number): FieldValues {
  return {
    ...toUnitValues(EMPTY_UNIT_DRAFT, unitNumber),
    [getUnitFieldId(unitNumber, 'released')]: false,
  };
}
