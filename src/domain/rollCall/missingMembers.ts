import type { MissingUnit } from '../incident/incident';
import { ACCOUNTINGS_COLLECTION } from '../records/collections';
import { getLiveRecords, type IncidentData, type RecordList } from '../records/incidentData';
import { readCount, readIds, readText } from '../records/record';
import { formatLocation } from '../roster/assignments';
import { formatCount } from '../text/counts';
import { groupItems, sumNumbers } from '../utils/arrays';
import { memoizeByArguments, memoizeByIdentity } from '../utils/memoize';
import { getRounds, isShortfall, type Round } from './rounds';

/**
 * An answer below the expected crew, or the lack of one when its round finished. It stays open
 * until a later answer or an "Accounted for" names its id in `clears`.
 */
export interface Shortfall {
  /** The id of the answer. */
  id: string;
  unitId: string;
  round: Round;
  /** The crew that was expected then; null if it was unknown. */
  expectedCount: number | null;
  /** Null if the unit did not answer. */
  countedCount: number | null;
  /** The unit's earlier shortfalls, whose count this one updates. They stay open. */
  recountedIds: readonly string[];
}

const getRoundShortfalls = memoizeByIdentity((round: Round): Shortfall[] =>
  round.answers.filter(isShortfall).map(answer => ({
    id: answer.id,
    unitId: readText(answer, 'unitId'),
    round,
    expectedCount: readCount(answer, 'expectedCount'),
    countedCount: readCount(answer, 'countedCount'),
    recountedIds: readIds(answer, 'recounts'),
  })),
);

const getClearedIds = memoizeByIdentity((records: RecordList): string[] =>
  records.flatMap(record => (record.values.struckOutAt ? [] : readIds(record, 'clears'))),
);

const selectOpenShortfalls = memoizeByArguments(
  (rounds: readonly Round[], accountings: RecordList): readonly Shortfall[] => {
    const clearedIds = new Set(
      [accountings, ...rounds.map(round => round.answers)].flatMap(list => getClearedIds(list)),
    );
    return rounds
      .flatMap(round => getRoundShortfalls(round))
      .filter(shortfall => !clearedIds.has(shortfall.id));
  },
);

export function getOpenShortfalls(data: IncidentData): readonly Shortfall[] {
  return selectOpenShortfalls(getRounds(data), getLiveRecords(data, ACCOUNTINGS_COLLECTION));
}

/** `missingCount` is the highest `expectedCount` minus the lowest count that was not recounted. */
function describeUnit(shortfalls: Shortfall[]): MissingUnit {
  const counted = shortfalls.filter(shortfall => shortfall.countedCount !== null);
  const recountedIds = new Set(counted.flatMap(shortfall => shortfall.recountedIds));
  const counts = counted.flatMap(({ id, countedCount }) =>
    recountedIds.has(id) ? [] : countedCount!,
  );
  const expectedCount = Math.max(...shortfalls.map(shortfall => shortfall.expectedCount ?? 0));
  // The first shortfall has the last location at which the whole crew was expected.
  const { unitId, round } = shortfalls[0]!;
  const member = [...round.members, ...round.excusedMembers].find(item => item.unitId === unitId);
  return {
    unitId,
    name: member?.name ?? 'Unknown unit',
    location: member ? formatLocation(member) : '',
    missingCount: counts.length > 0 ? expectedCount - Math.min(...counts) : null,
  };
}

const describeUnits = memoizeByIdentity(
  (shortfalls: readonly Shortfall[]): readonly MissingUnit[] =>
    Array.from(groupItems(shortfalls, shortfall => shortfall.unitId).values(), describeUnit),
);

export function getMissingUnits(data: IncidentData): readonly MissingUnit[] {
  return describeUnits(getOpenShortfalls(data));
}

export function getMissingUnitsOfRound(data: IncidentData, round: Round): readonly MissingUnit[] {
  return describeUnits(
    getOpenShortfalls(data).filter(shortfall => shortfall.round.id === round.id),
  );
}

/** "1 missing", "2 units not answered", or both. */
export function getMissingHeadline(units: readonly MissingUnit[]): string {
  const missingCount = sumNumbers(units.map(unit => unit.missingCount ?? 0));
  const unansweredCount = units.filter(unit => unit.missingCount === null).length;
  const parts = [
    missingCount > 0 && `${missingCount} missing`,
    unansweredCount > 0 && `${formatCount(unansweredCount, 'unit')} not answered`,
  ];
  return parts.filter(Boolean).join(', ');
}

/** "Ladder 7 · Division 2, Primary search; Engine 4". */
export function getMissingUnitsText(units: readonly MissingUnit[]): string {
  return units.map(({ name, location }) => [name, location].filter(Boolean).join(' · ')).join('; ');
}
