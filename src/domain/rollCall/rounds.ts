import {
  parseQuantity,
  subtractQuantity,
  sumQuantities,
  UNKNOWN_QUANTITY,
  type Quantity,
} from '../formulas/quantity';
import { getAnswersCollection, ROUNDS_COLLECTION } from '../records/collections';
import { getLiveRecords, type IncidentData, type RecordList } from '../records/incidentData';
import { readCount, readText, type IncidentRecord, type RecordValues } from '../records/record';
import { memoizeByArguments, memoizeByIdentity } from '../utils/memoize';

/** `unconfirmed`: the unit answered, but its crew or its count is not a number. */
export type MemberStatus = 'short' | 'unanswered' | 'unconfirmed' | 'accounted';

export const STATUSES_BY_SEVERITY: MemberStatus[] = [
  'short',
  'unanswered',
  'unconfirmed',
  'accounted',
];

interface HeadCounts {
  expected: Quantity;
  counted: Quantity;
  /** Never negative, so one unit's surplus cannot hide another's shortfall. */
  unaccounted: Quantity;
}

/** A unit as it was when the round called it, with its latest answer. */
export interface RoundMember extends HeadCounts {
  unitId: string;
  name: string;
  division: string;
  task: string;
  /** Whether the unit had a missing member when it was called. */
  wasShort: boolean;
  /** Null when blank or not a number, as is `countedCount`. */
  expectedCount: number | null;
  countedCount: number | null;
  answer: IncidentRecord | undefined;
  status: MemberStatus;
}

export interface Round extends HeadCounts {
  id: string;
  record: IncidentRecord;
  /** Every answer, including those that a later one replaced. */
  answers: RecordList;
  /** Counts within the round's period. */
  roundNumber: number;
  trigger: string;
  /** A timestamp, or whatever was typed on the form, as is `completedAt`. */
  calledAt: string;
  completedAt: string;
  isFinished: boolean;
  members: RoundMember[];
  /** Units that the form excuses from the round with an Expected of 0. */
  excusedMembers: RoundMember[];
  /** The most severe status among the members. A round without any is unconfirmed. */
  status: MemberStatus;
}

type MemberProperty = 'name' | 'division' | 'task' | 'expectedCount' | 'wasShort';

/** A round's record holds each member under keys of its own, so that two devices' members merge. */
export function getMemberKey(unitId: string, property: MemberProperty): string {
  return `${unitId}.${property}`;
}

/** Returns the part of the round's record that describes the member. */
export function readMemberValues({ record }: Round, unitId: string): RecordValues {
  return Object.fromEntries(
    Object.entries(record.values).filter(([key]) => key.startsWith(`${unitId}.`)),
  );
}

/** Returns the ids of the round's members, excused ones included. */
export function getCalledUnitIds(round: IncidentRecord): string[] {
  const nameSuffix = getMemberKey('', 'name');
  return Object.keys(round.values)
    .filter(key => key.endsWith(nameSuffix))
    .map(key => key.slice(0, -nameSuffix.length));
}

function getMemberStatus({ counted, unaccounted }: HeadCounts): MemberStatus {
  if (!counted) {
    return 'unanswered';
  }
  if (unaccounted?.isPartial) {
    return 'unconfirmed';
  }
  return unaccounted?.amount === 0 ? 'accounted' : 'short';
}

function readMember(round: IncidentRecord, unitId: string, answer?: IncidentRecord): RoundMember {
  const expectedKey = getMemberKey(unitId, 'expectedCount');
  const expected = parseQuantity(readText(round, expectedKey));
  const counted = parseQuantity(readText(answer, 'countedCount'));
  const difference = subtractQuantity(expected, counted) ?? UNKNOWN_QUANTITY!;
  const unaccounted = { ...difference, amount: Math.max(difference.amount, 0) };
  return {
    unitId,
    name: readText(round, getMemberKey(unitId, 'name')),
    division: readText(round, getMemberKey(unitId, 'division')),
    task: readText(round, getMemberKey(unitId, 'task')),
    wasShort: getMemberKey(unitId, 'wasShort') in round.values,
    expectedCount: readCount(round, expectedKey),
    countedCount: readCount(answer, 'countedCount'),
    answer,
    expected,
    counted,
    unaccounted,
    status: getMemberStatus({ expected, counted, unaccounted }),
  };
}

function isExcused({ expectedCount, status }: RoundMember): boolean {
  return expectedCount === 0 && status === 'unanswered';
}

export function isShortfall(answer: IncidentRecord): boolean {
  const { isUnanswered, countedCount, expectedCount } = answer.values;
  const areBothKnown = typeof countedCount === 'number' && typeof expectedCount === 'number';
  return areBothKnown ? countedCount < expectedCount : isUnanswered === true;
}

/** Whether `member` would pass only because Expected was lowered after one of `shortfalls`. */
function hasLoweredCrew(member: RoundMember, shortfalls: RecordList): boolean {
  return (
    (member.status === 'accounted' || isExcused(member)) &&
    shortfalls
      .filter(shortfall => shortfall.values.unitId === member.unitId)
      .some(shortfall => (readCount(shortfall, 'expectedCount') ?? 1) > (member.countedCount ?? 0))
  );
}

const readRound = memoizeByArguments((record: IncidentRecord, answers: RecordList): Round => {
  const latestAnswers = new Map(answers.map(answer => [answer.values.unitId, answer]));
  const shortfalls = answers.filter(isShortfall);
  const allMembers = getCalledUnitIds(record).map((unitId): RoundMember => {
    const member = readMember(record, unitId, latestAnswers.get(unitId));
    return hasLoweredCrew(member, shortfalls) ? { ...member, status: 'unconfirmed' } : member;
  });
  const members = allMembers.filter(member => !isExcused(member));
  const statuses = new Set(members.map(member => member.status));
  return {
    id: record.id,
    record,
    answers,
    roundNumber: record.position ?? 0,
    trigger: readText(record, 'trigger').trim(),
    calledAt: readText(record, 'calledAt'),
    completedAt: readText(record, 'completedAt'),
    isFinished: record.values.isFinished === true,
    members,
    excusedMembers: allMembers.filter(isExcused),
    status: STATUSES_BY_SEVERITY.find(status => statuses.has(status)) ?? 'unconfirmed',
    expected: sumQuantities(members.map(member => member.expected)),
    counted: sumQuantities(members.map(member => member.counted)),
    unaccounted: sumQuantities(members.map(member => member.unaccounted)),
  };
});

/** Returns the same array for the same rounds, so that other edits invalidate no result. */
const toRoundList = memoizeByArguments((...rounds: Round[]): readonly Round[] => rounds);

/** Returns the rounds of all periods in the order in which they began, canceled ones included. */
export function getAllRounds(data: IncidentData): Round[] {
  return getLiveRecords(data, ROUNDS_COLLECTION).map(record =>
    readRound(record, getLiveRecords(data, getAnswersCollection(record.id))),
  );
}

export const getRounds = memoizeByIdentity((data: IncidentData) =>
  toRoundList(...getAllRounds(data).filter(round => !round.record.values.canceledAt)),
);

export function getPeriodRounds(data: IncidentData, periodId: string): Round[] {
  return getRounds(data).filter(round => round.record.periodId === periodId);
}

export function getRound(data: IncidentData, roundId: string): Round {
  const record = getLiveRecords(data, ROUNDS_COLLECTION).find(({ id }) => id === roundId);
  if (!record) {
    throw new Error(`Unknown roundId "${roundId}"`);
  }
  return readRound(record, getLiveRecords(data, getAnswersCollection(roundId)));
}

/** Returns the unit's latest answer in each round, where that has a count. */
export function getCountedAnswers(data: IncidentData, unitId: string): RecordList {
  return getRounds(data)
    .flatMap(round => round.members)
    .filter(member => member.unitId === unitId && member.counted)
    .flatMap(member => member.answer ?? []);
}

/** Several rounds are open only after a merge, and while the first box of a new one is typed in. */
export function getOpenRounds(data: IncidentData): Round[] {
  return getRounds(data).filter(round => !round.isFinished);
}

/** Returns the latest of `getOpenRounds`, so that they are called one after another. */
export function findOpenRound(data: IncidentData): Round | undefined {
  return getOpenRounds(data).at(-1);
}
