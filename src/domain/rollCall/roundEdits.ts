import { MAX_TABLE_ROW_COUNT } from '../fields/tableRows';
import { UNKNOWN_TEXT } from '../formulas/quantity';
import {
  ACCOUNTINGS_COLLECTION,
  getAnswersCollection,
  ROUNDS_COLLECTION,
  UNITS_COLLECTION,
} from '../records/collections';
import { isChangedBy, writeRecord, writeVersion, type Edit } from '../records/edit';
import {
  getPeriod,
  getPeriodRecords,
  type IncidentData,
  type RecordList,
} from '../records/incidentData';
import { hasValues, readCount, readIds, type RecordKey, type RecordPatch } from '../records/record';
import { findPlacement, STANDBY_NAMES } from '../roster/placements';
import { getUnit, getUnits, type Unit } from '../roster/units';
import type { Timestamp } from '../time/timestamp';
import { createId } from '../utils/id';
import { getOpenShortfalls, type Shortfall } from './missingMembers';
import { copyRunningInterval } from './parClock';
import {
  findOpenRound,
  getCountedAnswers,
  getMemberKey,
  getOpenRounds,
  getPeriodRounds,
  getRound,
  getRounds,
  isShortfall,
  readMemberValues,
  type Round,
  type RoundMember,
} from './rounds';

function isCalled(round: Round, unitId: string): boolean {
  return getMemberKey(unitId, 'name') in round.record.values;
}

/** Returns the rows of the period's PAR form. A cleared row stays while a round has its counts. */
export function getListedUnitRecords(data: IncidentData, periodId: string): RecordList {
  return getPeriodRecords(data, periodId, UNITS_COLLECTION).filter(
    record =>
      record.position !== null &&
      (hasValues(record) ||
        getPeriodRounds(data, periodId).some(round => isCalled(round, record.id))),
  );
}

/** Gives each unit a row on the period's PAR form. Returns the ids of those that had none. */
export function addUnitsToParForm(edit: Edit, periodId: string, units: readonly Unit[]): string[] {
  const listedRecords = getListedUnitRecords(edit.data, periodId);
  const lastPosition = Math.max(0, ...listedRecords.map(record => record.position ?? 0));
  const listedIds = new Set(listedRecords.map(record => record.id));
  const unlistedUnits = units.filter(({ id }) => !listedIds.has(id));
  unlistedUnits.forEach(({ record }, index) =>
    writeVersion(edit, record, periodId, {}, lastPosition + index + 1),
  );
  return unlistedUnits.map(unit => unit.id);
}

function getUnitShortfalls(data: IncidentData, unitId: string): Shortfall[] {
  return getOpenShortfalls(data).filter(shortfall => shortfall.unitId === unitId);
}

/** A crew with a member missing is called at the size that it had, even if it was since reduced. */
export function getExpectedCount(data: IncidentData, unit: Unit): number | string {
  const earlierCounts = getUnitShortfalls(data, unit.id).map(
    shortfall => shortfall.expectedCount ?? 0,
  );
  return Math.max(unit.crewCount ?? 0, ...earlierCounts) || UNKNOWN_TEXT;
}

function getMemberValues(data: IncidentData, unit: Unit): RecordPatch {
  const isInRehab = findPlacement(data, unit.id)?.area === 'rehab';
  return {
    [getMemberKey(unit.id, 'name')]: unit.name,
    [getMemberKey(unit.id, 'division')]: isInRehab ? STANDBY_NAMES.rehab : unit.division,
    [getMemberKey(unit.id, 'task')]: unit.task,
    [getMemberKey(unit.id, 'expectedCount')]: getExpectedCount(data, unit),
    [getMemberKey(unit.id, 'wasShort')]: getUnitShortfalls(data, unit.id).length > 0,
  };
}

/** Returns the units on scene, and any released unit that still has a member missing. */
export function getUnitsToCall(data: IncidentData): Unit[] {
  return getUnits(data).filter(
    unit => !unit.isReleased || getUnitShortfalls(data, unit.id).length > 0,
  );
}

export function getNextRoundNumber(data: IncidentData, periodId: string): number {
  return Math.max(0, ...getPeriodRounds(data, periodId).map(round => round.roundNumber)) + 1;
}

export function getRoundLimitError(data: IncidentData, periodId: string): string | undefined {
  return getNextRoundNumber(data, periodId) > MAX_TABLE_ROW_COUNT
    ? `An OP holds at most ${MAX_TABLE_ROW_COUNT} rounds. Start the next OP to call more.`
    : undefined;
}

/**
 * Finishes any open round, and stores a snapshot of the members. Returns the new round's id.
 * A keystroke can still be erased, so it leaves the open round to `finishEarlierRounds`.
 */
export function startRound(
  edit: Edit,
  periodId: string,
  values: { calledAt?: string; trigger?: string },
  roundNumber = getNextRoundNumber(edit.data, periodId),
): string {
  if (!edit.isOpen) {
    getOpenRounds(edit.data).forEach(round => closeRound(edit, round.id));
  }
  copyRunningInterval(edit, periodId);

  const id = createId();
  const units = getUnitsToCall(edit.data);
  const listedUnitIds = addUnitsToParForm(edit, periodId, units);
  const members = Object.assign({}, ...units.map(unit => getMemberValues(edit.data, unit)));
  const key = { periodId, collection: ROUNDS_COLLECTION, id };
  writeRecord(edit, key, { ...values, listedUnitIds, ...members }, roundNumber);
  return id;
}

/** Does nothing if the round has already called the unit. */
export function addMember(edit: Edit, roundId: string, unitId: string): void {
  const round = getRound(edit.data, roundId);
  if (!isCalled(round, unitId)) {
    const unit = getUnit(edit.data, unitId);
    // The member is written first, so that a unit with a blank row keeps its position.
    writeRecord(edit, round.record, getMemberValues(edit.data, unit));
    addUnitsToParForm(edit, round.record.periodId, [unit]);
  }
}

/** Frees the position of each blank row that no round calls any more. */
function unlistBlankRows(edit: Edit, periodId: string): void {
  const listedRecords = getListedUnitRecords(edit.data, periodId);
  getPeriodRecords(edit.data, periodId, UNITS_COLLECTION)
    .filter(record => !listedRecords.includes(record))
    .forEach(record => writeRecord(edit, record, {}, null));
}

export function removeMember(edit: Edit, round: Round, unitId: string): void {
  const keys = Object.keys(readMemberValues(round, unitId));
  writeRecord(edit, round.record, Object.fromEntries(keys.map(key => [key, null])));
  unlistBlankRows(edit, round.record.periodId);
}

/** Gives the memberships and answers of `previousId` to `unit`, which those rounds have not called. */
export function replaceMember(edit: Edit, previousId: string, unit: Unit): void {
  for (const round of getRounds(edit.data).filter(item => isCalled(item, previousId))) {
    const previousCount = round.record.values[getMemberKey(previousId, 'expectedCount')];
    const needsCrew = previousCount === UNKNOWN_TEXT && !round.isFinished;
    const expectedCount = needsCrew ? getExpectedCount(edit.data, unit) : previousCount;
    writeRecord(edit, round.record, {
      [getMemberKey(unit.id, 'name')]: unit.name,
      [getMemberKey(unit.id, 'expectedCount')]: expectedCount,
    });
    round.answers
      .filter(answer => answer.values.unitId === previousId)
      .forEach(answer => writeRecord(edit, answer, { unitId: unit.id }));
    removeMember(edit, round, previousId);
    confirmAnswers(edit, round.id);
  }
}

function isUncountedMember(data: IncidentData, round: Round, unitId: string): boolean {
  return (
    round.members.some(member => member.unitId === unitId) &&
    getCountedAnswers(data, unitId).length === 0
  );
}

/** An arriving unit joins the open round. A released one stays, so that its answer is still due. */
export function updateOpenRound(edit: Edit, unitId: string, { hasCrewChanged = false } = {}): void {
  const round = findOpenRound(edit.data);
  const unit = getUnit(edit.data, unitId);
  const hasName = 'unit' in unit.record.values;
  // Erasing a whole row must also erase the Expected of a member that has never given a count.
  if (!round || !(hasName || isUncountedMember(edit.data, round, unitId))) {
    return;
  }
  const [unitPeriod, roundPeriod] = [unit, round].map(({ record }) =>
    getPeriod(edit.data, record.periodId),
  );
  if (round.status === 'accounted' && unitPeriod!.index > roundPeriod!.index) {
    // A round that was typed without its completion time must not change in a later period.
    closeRound(edit, round.id);
  } else if (isCalled(round, unitId)) {
    writeRecord(edit, round.record, {
      [getMemberKey(unitId, 'name')]: hasName ? unit.name : undefined,
      [getMemberKey(unitId, 'expectedCount')]: hasCrewChanged
        ? getExpectedCount(edit.data, unit)
        : undefined,
    });
    if (hasCrewChanged) {
      confirmAnswers(edit, round.id);
    }
    recordShortfalls(edit, round.id);
  } else if (!unit.isReleased) {
    addMember(edit, round.id, unitId);
  }
}

/** Each answer is a new record. Only the keystrokes of one count share one. */
function getAnswerKey(edit: Edit, round: Round, { answer }: RoundMember): RecordKey {
  const id = answer && isChangedBy(edit, answer) ? answer.id : createId();
  return { periodId: round.record.periodId, collection: getAnswersCollection(round.id), id };
}

/** A replaced answer was a mistake, so the shortfalls of earlier rounds that it cleared reopen. */
function reopenShortfalls(edit: Edit, { answers }: Round, unitId: string): void {
  const unitAnswers = answers.filter(answer => answer.values.unitId === unitId);
  const answerIds = new Set(unitAnswers.map(answer => answer.id));
  for (const answer of unitAnswers) {
    writeRecord(edit, answer, {
      clears: readIds(answer, 'clears').filter(id => answerIds.has(id)),
    });
  }
}

/** `count` is a number, text that is not one, or null for "not answered". */
export function recordAnswer(
  edit: Edit,
  roundId: string,
  unitId: string,
  count: number | string | null,
): void {
  addMember(edit, roundId, unitId);
  const round = getRound(edit.data, roundId);
  const member = [...round.members, ...round.excusedMembers].find(item => item.unitId === unitId)!;
  const { expectedCount } = member;
  const key = getAnswerKey(edit, round, member);
  if (round.id === getRounds(edit.data).at(-1)?.id) {
    reopenShortfalls(edit, round, unitId);
  }
  const blankValues = { isUnanswered: null, clears: null, recounts: null };
  writeRecord(edit, key, { unitId, countedCount: count, expectedCount, ...blankValues });

  if (typeof count === 'number') {
    // A corrected answer does not affect the shortfalls of later rounds.
    const shortfalls = getUnitShortfalls(edit.data, unitId).filter(
      shortfall =>
        shortfall.id !== key.id && shortfall.round.record.sequence <= round.record.sequence,
    );
    const isCleared = (shortfall: Shortfall): boolean =>
      count >= (shortfall.expectedCount ?? (expectedCount || Infinity));
    writeRecord(edit, key, {
      clears: shortfalls.filter(isCleared).map(({ id }) => id),
      recounts: shortfalls.filter(shortfall => !isCleared(shortfall)).map(({ id }) => id),
    });
  }
}

/** Records again each count that was given before its crew was known, which it can now confirm. */
export function confirmAnswers(edit: Edit, roundId: string): void {
  for (const { unitId, status, answer, countedCount } of getRound(edit.data, roundId).members) {
    if (status === 'accounted' && readCount(answer, 'expectedCount') === null) {
      recordAnswer(edit, roundId, unitId, countedCount);
    }
  }
}

function hasUnrecordedShortfall({ isFinished }: Round, member: RoundMember): boolean {
  const { status, answer, expectedCount } = member;
  const isDue = status === 'short' || (status === 'unanswered' && isFinished);
  const isRecorded =
    answer &&
    isShortfall(answer) &&
    (readCount(answer, 'expectedCount') ?? 0) >= (expectedCount ?? 0);
  return isDue && !isRecorded;
}

/** Records the shortfalls that arise without an answer: a larger crew, or the end of the round. */
export function recordShortfalls(
  edit: Edit,
  roundId: string,
  getAnswerId?: (unitId: string) => string,
): void {
  const round = getRound(edit.data, roundId);
  for (const member of round.members.filter(item => hasUnrecordedShortfall(round, item))) {
    const { unitId, countedCount, expectedCount } = member;
    const values = { unitId, countedCount, expectedCount, isUnanswered: countedCount === null };
    const key = getAnswerKey(edit, round, member);
    writeRecord(edit, { ...key, id: getAnswerId?.(unitId) ?? key.id }, values);
  }
}

/** A finished round never reopens, even if its completion time is erased. */
export function closeRound(edit: Edit, roundId: string, completedAt?: Timestamp): void {
  const { record, isFinished } = getRound(edit.data, roundId);
  if (!isFinished) {
    writeRecord(edit, record, { isFinished: true, completedAt });
  }
  recordShortfalls(edit, roundId);
}

/** An answer given in the roll call, where the last confirmation completes the round. */
export function answerRollCall(
  edit: Edit,
  roundId: string,
  unitId: string,
  count: number | null,
): void {
  recordAnswer(edit, roundId, unitId, count);
  const { status, isFinished } = getRound(edit.data, roundId);
  if (isFinished || status === 'accounted') {
    closeRound(edit, roundId, edit.now);
  }
}

/** The round stays on record. Its answers no longer raise or clear a shortfall. */
export function cancelRound(edit: Edit, roundId: string): void {
  const { record } = getRound(edit.data, roundId);
  const { periodId } = record;
  writeRecord(edit, record, { canceledAt: edit.now });
  const remainingRounds = getPeriodRounds(edit.data, periodId);
  // A row that was edited since the round listed it stays on the form.
  getListedUnitRecords(edit.data, periodId)
    .filter(row => readIds(record, 'listedUnitIds').includes(row.id))
    .filter(row => row.revisions.at(-1)?.id === record.revisions[0]?.id)
    .filter(row => !remainingRounds.some(round => isCalled(round, row.id)))
    .forEach(row => writeRecord(edit, row, {}, null));
  unlistBlankRows(edit, periodId);
}

/** Clears the shortfalls that the unit has now, and no others. */
export function accountForUnit(
  edit: Edit,
  periodId: string,
  unitId: string,
  { at = edit.now, note = '' }: { at?: Timestamp; note?: string } = {},
): void {
  const clears = getUnitShortfalls(edit.data, unitId).map(({ id }) => id);
  if (clears.length > 0) {
    const key = { periodId, collection: ACCOUNTINGS_COLLECTION, id: createId() };
    writeRecord(edit, key, { unitId, clears, at, note });
  }
}
