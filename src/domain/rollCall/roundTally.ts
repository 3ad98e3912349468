import { getText, hasValue } from '../fields/fieldValue';
import { memoize, memoizeByIdentity } from '../memoize';
import { formatCount } from '../plural';
import type { FieldValues } from '../worksheet';
import {
  COUNT_COLUMN_IDS,
  getCountFieldId,
  getOpenRoundNumber,
  getRoundNumbers,
  getUnitFieldId,
  getUnitNumbers,
} from './parFields';
import {
  parseQuantity,
  subtractQuantity,
  sumQuantities,
  UNKNOWN_QUANTITY,
  type Quantity,
} from '../formulas/quantity';

/** `unconfirmed`: the unit answered, but Expected is blank or either count is not a number. */
export type UnitStatus = 'accounted' | 'short' | 'silent' | 'unconfirmed';

interface HeadCounts {
  expected: Quantity;
  counted: Quantity;
  /** Never negative, so one unit's surplus cannot hide another's shortfall. */
  unaccounted: Quantity;
}

interface UnitTally extends HeadCounts {
  unitNumber: number;
  status: UnitStatus;
}

export interface RoundTally extends HeadCounts {
  units: UnitTally[];
  isAllAccountedFor: boolean;
}

/** The four derived fields of a round share one tally. */
const getTallyLookup = memoizeByIdentity((values: FieldValues) =>
  memoize((roundNumber: number) => tallyRound(values, roundNumber)),
);

function getUnitStatus({ counted, unaccounted }: HeadCounts): UnitStatus {
  if (!counted) {
    return 'silent';
  }
  if (unaccounted?.isPartial) {
    return 'unconfirmed';
  }
  return unaccounted?.amount === 0 ? 'accounted' : 'short';
}

function tallyUnit(values: FieldValues, roundNumber: number, unitNumber: number): UnitTally {
  const expectedId = getCountFieldId(roundNumber, unitNumber, 'expectedCount');
  const countedId = getCountFieldId(roundNumber, unitNumber, 'countedCount');
  const expected = parseQuantity(getText(values, expectedId));
  const counted = parseQuantity(getText(values, countedId));
  const shortfall = subtractQuantity(expected, counted);
  const unaccounted = shortfall
    ? { amount: Math.max(shortfall.amount, 0), isPartial: shortfall.isPartial }
    : UNKNOWN_QUANTITY;
  const status = getUnitStatus({ expected, counted, unaccounted });
  return { unitNumber, status, expected, counted, unaccounted };
}

export function isUnitOnScene(values: FieldValues, unitNumber: number): boolean {
  return (
    hasValue(values[getUnitFieldId(unitNumber, 'unit')]) &&
    !hasValue(values[getUnitFieldId(unitNumber, 'released')])
  );
}

/** Whether the unit has Expected or Counted in the round. */
export function hasUnitCount(
  values: FieldValues,
  roundNumber: number,
  unitNumber: number,
): boolean {
  return COUNT_COLUMN_IDS.some(columnId =>
    hasValue(values[getCountFieldId(roundNumber, unitNumber, columnId)]),
  );
}

/** Whether a unit that has no count in the round should have been called in it. */
function isUnitAwaited(values: FieldValues, roundNumber: number, unitNumber: number): boolean {
  if (!isUnitOnScene(values, unitNumber) || !getRoundNumbers(values).includes(roundNumber)) {
    return false;
  }
  for (let earlierRound = roundNumber - 1; earlierRound > 0; earlierRound -= 1) {
    if (hasUnitCount(values, earlierRound, unitNumber)) {
      return true;
    }
  }
  return roundNumber === getOpenRoundNumber(values);
}

function isTallyInRound(values: FieldValues, roundNumber: number, unit: UnitTally): boolean {
  const { unitNumber, expected, counted } = unit;
  if (counted) {
    return true;
  }
  return expected
    ? expected.amount > 0 || expected.isPartial
    : isUnitAwaited(values, roundNumber, unitNumber);
}

export function isUnitInRound(
  values: FieldValues,
  roundNumber: number,
  unitNumber: number,
): boolean {
  return isTallyInRound(values, roundNumber, tallyUnit(values, roundNumber, unitNumber));
}

function tallyRound(values: FieldValues, roundNumber: number): RoundTally {
  const units = getUnitNumbers(values)
    .map(unitNumber => tallyUnit(values, roundNumber, unitNumber))
    .filter(unit => isTallyInRound(values, roundNumber, unit));

  return {
    units,
    expected: sumQuantities(units.map(unit => unit.expected)),
    counted: sumQuantities(units.map(unit => unit.counted)),
    unaccounted: sumQuantities(units.map(unit => unit.unaccounted)),
    isAllAccountedFor: units.length > 0 && units.every(unit => unit.status === 'accounted'),
  };
}

/**
 * A round holds the units that have a count in it, so a late arrival or a released unit does not
 * change an earlier round. A listed unit with no count is silent, unless it is released or may have
 * arrived after the round. Expected 0 marks a unit as away.
 */
export function getRoundTally(values: FieldValues, roundNumber: number): RoundTally {
  return getTallyLookup(values)(roundNumber);
}

/** Returns "All accounted for", "2 missing, 1 unit not answered", or blank for an unused round. */
export function getRoundResultText({ units, isAllAccountedFor }: RoundTally): string {
  if (isAllAccountedFor) {
    return 'All accounted for';
  }
  const selectUnits = (status: UnitStatus): UnitTally[] =>
    units.filter(unit => unit.status === status);
  const missing = sumQuantities(selectUnits('short').map(unit => unit.unaccounted));
  const silentCount = selectUnits('silent').length;
  const unconfirmedCount = selectUnits('unconfirmed').length;
  return [
    missing && `${missing.amount} missing`,
    silentCount > 0 && `${formatCount(silentCount, 'unit')} not answered`,
    unconfirmedCount > 0 && `${formatCount(unconfirmedCount, 'unit')} unconfirmed`,
  ]
    .filter(Boolean)
    .join(', ');
}
