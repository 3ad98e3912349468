import { hasValue } from '../fields/fieldValue';
import {
  getCountFieldId,
  getOpenRoundNumber,
  getRoundNumbers,
  getUnitNumbers,
  parseCountFieldId,
  ROUNDS_TABLE_ID,
} from './parFields';
import { getRoundTally, hasUnitCount, isUnitInRound, isUnitOnScene } from './roundTally';
import type { FieldValues } from '../worksheet';
import { AWAY_TEXT, getExpectedEntry, type ExpectedEntry } from './roundPatches';

function getFinishedRoundNumbers(values: FieldValues): number[] {
  const openRoundNumber = getOpenRoundNumber(values);
  return getRoundNumbers(values).filter(roundNumber => roundNumber !== openRoundNumber);
}

/** Returns the units on scene that have neither Expected nor Counted in the round. */
function getBlankUnitNumbers(values: FieldValues, roundNumber: number): number[] {
  return getUnitNumbers(values).filter(
    unitNumber =>
      isUnitOnScene(values, unitNumber) && !hasUnitCount(values, roundNumber, unitNumber),
  );
}

/** A unit that is listed when its round finishes was skipped in it. */
function getFinishEntries(values: FieldValues, nextValues: FieldValues): ExpectedEntry[] {
  const finishedRoundNumbers = new Set(getFinishedRoundNumbers(values));
  return getFinishedRoundNumbers(nextValues)
    .filter(roundNumber => !finishedRoundNumbers.has(roundNumber))
    .flatMap(roundNumber =>
      getBlankUnitNumbers(nextValues, roundNumber).map(unitNumber =>
        getExpectedEntry(nextValues, roundNumber, unitNumber),
      ),
    );
}

/** A unit's first count in a finished round shows that the rows above it were listed then. */
function getBackfillEntries(values: FieldValues, patch: FieldValues): ExpectedEntry[] {
  const finishedRoundNumbers = new Set(getFinishedRoundNumbers(values));
  return Object.keys(patch)
    .filter(fieldId => hasValue(patch[fieldId]))
    .flatMap(fieldId => parseCountFieldId(fieldId) ?? [])
    .filter(
      ({ roundNumber, unitNumber }) =>
        finishedRoundNumbers.has(roundNumber) && !hasUnitCount(values, roundNumber, unitNumber),
    )
    .flatMap(({ roundNumber, unitNumber }) =>
      getBlankUnitNumbers(values, roundNumber)
        .filter(blankUnitNumber => blankUnitNumber < unitNumber)
        .map(blankUnitNumber => getExpectedEntry(values, roundNumber, blankUnitNumber)),
    );
}

/** Retyping the completion time reopens a round, which must not add the later arrivals to it. */
function getReopenEntries(values: FieldValues, nextValues: FieldValues): ExpectedEntry[] {
  const roundNumber = getOpenRoundNumber(nextValues);
  if (roundNumber === null || !getFinishedRoundNumbers(values).includes(roundNumber)) {
    return [];
  }
  // A round without units was completed before the list was entered, so no unit arrived later.
  if (getRoundTally(values, roundNumber).units.length === 0) {
    return [];
  }
  return getBlankUnitNumbers(nextValues, roundNumber)
    .filter(unitNumber => !isUnitInRound(values, roundNumber, unitNumber))
    .map(unitNumber => [getCountFieldId(roundNumber, unitNumber, 'expectedCount'), AWAY_TEXT]);
}

/**
 * In a finished round, a skipped unit and a later arrival both have blank counts, and only the
 * order of the edits distinguishes them. This extends `patch` with the Expected that records it.
 */
export function addRoundMembership(values: FieldValues, patch: FieldValues): FieldValues {
  if (!Object.keys(patch).some(fieldId => fieldId.startsWith(`${ROUNDS_TABLE_ID}.`))) {
    return patch;
  }
  const nextValues = { ...values, ...patch };
  const expectedEntries = [
    ...getFinishEntries(values, nextValues),
    ...getBackfillEntries(values, patch),
    ...getReopenEntries(values, nextValues),
  ];
  return { ...Object.fromEntries(expectedEntries), ...patch };
}
