import { getText } from '../fields/fieldValue';
import { getCountFieldId, getLatestRoundNumber, getRoundFieldId } from './parFields';
import { UNKNOWN_TEXT } from '../formulas/quantity';
import { getRoundTally } from './roundTally';
import { getCurrentTimestamp } from '../timestamp';
import type { FieldValues } from '../worksheet';
import type { RoundUnit } from './rounds';
import { getRollCallUnit, getRollCallUnits } from './units';

/** The Expected value that leaves a unit out of a round. */
export const AWAY_TEXT = '0';

export type ExpectedEntry = [fieldId: string, text: string];

/** Never blank, because Expected is the record that the unit was called in the round. */
export function getExpectedText(values: FieldValues, unitNumber: number): string {
  return String(getRollCallUnit(values, unitNumber).crewCount ?? UNKNOWN_TEXT);
}

export function getExpectedEntry(
  values: FieldValues,
  roundNumber: number,
  unitNumber: number,
): ExpectedEntry {
  const fieldId = getCountFieldId(roundNumber, unitNumber, 'expectedCount');
  return [fieldId, getText(values, fieldId) || getExpectedText(values, unitNumber)];
}

function getCompletedAt(values: FieldValues, roundNumber: number): string {
  return getText(values, getRoundFieldId(roundNumber, 'completedAt')) || getCurrentTimestamp();
}

/** Extends `patch` so that the round is completed if everyone is accounted for, and open if not. */
export function addCompletion(
  values: FieldValues,
  roundNumber: number,
  patch: FieldValues,
): FieldValues {
  const { isAllAccountedFor } = getRoundTally({ ...values, ...patch }, roundNumber);
  const completedAt = isAllAccountedFor ? getCompletedAt(values, roundNumber) : '';
  return { ...patch, [getRoundFieldId(roundNumber, 'completedAt')]: completedAt };
}

/** Writes Expected for every listed unit, so that no later change to the list alters the round. */
export function getStartRoundPatch(values: FieldValues, trigger: string): FieldValues {
  const roundNumber = getLatestRoundNumber(values) + 1;
  const expectedEntries = getRollCallUnits(values).map(({ unitNumber, isReleased }) => [
    getCountFieldId(roundNumber, unitNumber, 'expectedCount'),
    isReleased ? AWAY_TEXT : getExpectedText(values, unitNumber),
  ]);
  return {
    [getRoundFieldId(roundNumber, 'calledAt')]: getCurrentTimestamp(),
    [getRoundFieldId(roundNumber, 'trigger')]: trigger,
    ...Object.fromEntries(expectedEntries),
  };
}

/** A `countedCount` of null marks the unit as not answered. */
export function getCountPatch(
  values: FieldValues,
  roundNumber: number,
  unitNumber: number,
  countedCount: number | null,
): FieldValues {
  const [expectedId, expectedText] = getExpectedEntry(values, roundNumber, unitNumber);
  return addCompletion(values, roundNumber, {
    [expectedId]: expectedText,
    [getCountFieldId(roundNumber, unitNumber, 'countedCount')]: String(countedCount ?? ''),
  });
}

/** Fills each blank Expected, or a silent unit would read as one that arrived after the round. */
export function getFinishRoundPatch(values: FieldValues, roundNumber: number): FieldValues {
  const expectedEntries = getRoundTally(values, roundNumber).units.map(({ unitNumber }) =>
    getExpectedEntry(values, roundNumber, unitNumber),
  );
  return {
    ...Object.fromEntries(expectedEntries),
    [getRoundFieldId(roundNumber, 'completedAt')]: getCompletedAt(values, roundNumber),
  };
}

/**
 * Returns the count after minus or plus, or null if the step is impossible. For a silent unit,
 * minus counts down from the full crew and plus counts up from zero.
 */
export function getCountAfterStep(unit: RoundUnit, step: 1 | -1): number | null {
  const initialCount = step > 0 ? 0 : (unit.expectedCount ?? 0);
  const count = (unit.countedCount ?? initialCount) + step;
  return count < 0 ? null : count;
}
