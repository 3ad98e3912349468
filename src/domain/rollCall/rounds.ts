import { getText } from '../fields/fieldValue';
import { MAX_TABLE_ROW_COUNT } from '../fields/tableRows';
import { getLatestRoundNumber, getOpenRoundNumber, getRoundFieldId } from './parFields';
import type { Quantity } from '../formulas/quantity';
import { getRoundTally, type RoundTally, type UnitStatus } from './roundTally';
import type { FieldValues } from '../worksheet';
import { getRollCallUnit, type RollCallUnit } from './units';

export const STATUSES_BY_SEVERITY: UnitStatus[] = ['short', 'silent', 'unconfirmed', 'accounted'];

export interface RoundUnit extends RollCallUnit {
  status: UnitStatus;
  /** Null when blank or not a number, as is `countedCount`. */
  expectedCount: number | null;
  countedCount: number | null;
}

export interface Round {
  roundNumber: number;
  trigger: string;
  /** A timestamp, or whatever was typed on the form, as is `completedAt`. */
  calledAt: string;
  completedAt: string;
  /** The most severe status among the units. A round without units is unconfirmed. */
  status: UnitStatus;
  units: RoundUnit[];
  tally: RoundTally;
}

function toCount(quantity: Quantity): number | null {
  return quantity && !quantity.isPartial ? quantity.amount : null;
}

export function getRound(values: FieldValues, roundNumber: number): Round {
  const tally = getRoundTally(values, roundNumber);
  const isOpen = roundNumber === getOpenRoundNumber(values);
  const units = tally.units.map(({ unitNumber, status, expected, counted }) => {
    const unit = getRollCallUnit(values, unitNumber);
    // A round that was started on the form may have no Expected yet.
    const expectedCount = isOpen && !expected ? unit.crewCount : toCount(expected);
    return { ...unit, status, expectedCount, countedCount: toCount(counted) };
  });
  const statuses = new Set(units.map(unit => unit.status));

  return {
    roundNumber,
    trigger: getText(values, getRoundFieldId(roundNumber, 'trigger')).trim(),
    calledAt: getText(values, getRoundFieldId(roundNumber, 'calledAt')),
    completedAt: getText(values, getRoundFieldId(roundNumber, 'completedAt')),
    status: STATUSES_BY_SEVERITY.find(status => statuses.has(status)) ?? 'unconfirmed',
    units,
    tally,
  };
}

export function getRoundLimitError(values: FieldValues): string | undefined {
  return getLatestRoundNumber(values) >= MAX_TABLE_ROW_COUNT
    ? `An OP holds at most ${MAX_TABLE_ROW_COUNT} rounds. Start the next OP to call more.`
    : undefined;
}
