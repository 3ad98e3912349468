import { getText, hasValue } from '../fields/fieldValue';
import { getUsedRowCount } from '../fields/tableRows';
import { formatCount } from '../plural';
import type { FieldValues } from '../worksheet';
import {
  getCountFieldId,
  getRoundFieldId,
  getUnitFieldId,
  getUnitNumbers,
  ROUNDS_TABLE,
} from './parFields';
import {
  parseQuantity,
  subtractQuantity,
  sumQuantities,
  UNKNOWN_QUANTITY,
  type Quantity,
} from './quantity';

/** `unconfirmed`: the unit answered, but Expected is blank or either count is not a number. */
export type UnitStatus = 'accounted' | 'short' | 'silent' | 'unconfirmed';

interface HeadCounts {
  expected: Quantity;
  counted: Quantity;
  /** Never negative, so one unit's surplus cannot hide another's shortfall. */
  unaccounted: Quantity;
}

export interface UnitTally extends HeadCounts {
  unitNumber: number;
  status: UnitStatus;
}

export interface RoundTally extends HeadCounts {
  units: UnitTally[];
  isAllAccountedFor: boolean;
}

/** The four derived fields of a round share one tally of each immutable `values` object. */
const tallyCache = new WeakMap<FieldValues, Map<number, RoundTally>>();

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

function tallyRound(values: FieldValues, roundNumber: number): RoundTally {
  const isInProgress =
    roundNumber === getUsedRowCount(ROUNDS_TABLE, values) &&
    !hasValue(values[getRoundFieldId(roundNumber, 'completedAt')]);
  const isAwaited = (unitNumber: number): boolean =>
    isInProgress &&
    hasValue(values[getUnitFieldId(unitNumber, 'unit')]) &&
    !hasValue(values[getUnitFieldId(unitNumber, 'released')]);

  const units = getUnitNumbers(values)
    .map(unitNumber => tallyUnit(values, roundNumber, unitNumber))
    .filter(unit => unit.expected || unit.counted || isAwaited(unit.unitNumber));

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
 * change an earlier round. Until it is completed, the latest round also awaits every listed unit.
 */
export function getRoundTally(values: FieldValues, roundNumber: number): RoundTally {
  const tallies = tallyCache.get(values) ?? new Map<number, RoundTally>();
  const tally = tallies.get(roundNumber) ?? tallyRound(values, roundNumber);
  tallyCache.set(values, tallies.set(roundNumber, tally));
  return tally;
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
