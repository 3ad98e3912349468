import { parseRowReference } from '../fields/tableRows';
import { UNKNOWN_TEXT } from '../formulas/quantity';
import { CLOCK_COLLECTION, UNITS_COLLECTION } from '../records/collections';
import { getChangedKeys, isChangedBy, writeRecord, type Edit } from '../records/edit';
import { getPeriodRecords, omitLaterPeriods, type IncidentData } from '../records/incidentData';
import { hasValues, readText, type IncidentRecord, type RecordValue } from '../records/record';
import { clearAssignedLocation, getReleaseValues } from '../roster/unitEdits';
import { getUnit, getUnits, getUnitVersions } from '../roster/units';
import { createId } from '../utils/id';
import { getOpenShortfalls } from './missingMembers';
import { getIntervalKey } from './parClock';
import { PAR_SETUP_IDS, parseCountFieldId, ROUNDS_TABLE_ID, UNITS_TABLE_ID } from './parFields';
import { findClockRecord, getLocationText } from './parForm';
import {
  addMember,
  cancelRound,
  closeRound,
  confirmAnswers,
  getExpectedCount,
  getListedUnitRecords,
  recordAnswer,
  recordShortfalls,
  removeMember,
  startRound,
} from './roundEdits';
import {
  getCountedAnswers,
  getMemberKey,
  getOpenRounds,
  getPeriodRounds,
  getRound,
  isShortfall,
  type Round,
  type RoundMember,
} from './rounds';

const CLOCK_KEYS = new Map<string, string>(
  Object.entries(PAR_SETUP_IDS).map(([key, fieldId]) => [fieldId, key]),
);

/** Whether the box is a view of the clock, a unit or a round. */
export function isParRecordField(fieldId: string): boolean {
  const tableId = parseRowReference(fieldId)?.tableId;
  return CLOCK_KEYS.has(fieldId) || tableId === UNITS_TABLE_ID || tableId === ROUNDS_TABLE_ID;
}

function writeClockField(
  edit: Edit,
  periodId: string,
  key: string,
  value: RecordValue | null,
): void {
  const records = getPeriodRecords(edit.data, periodId, CLOCK_COLLECTION);
  const shownRecord =
    key === 'intervalMinutes' ? getIntervalKey(periodId) : findClockRecord(records, key);
  const recordKey = shownRecord ?? { periodId, collection: CLOCK_COLLECTION, id: createId() };
  writeRecord(edit, recordKey, { [key]: value });
}

function findUnitRow(edit: Edit, periodId: string, unitNumber: number): IncidentRecord | undefined {
  return [
    ...getListedUnitRecords(edit.data, periodId),
    ...getPeriodRecords(edit.data, periodId, UNITS_COLLECTION).filter(row =>
      isChangedBy(edit, row),
    ),
  ].find(row => row.position === unitNumber);
}

/** Returns the id of the row's unit. Typing in a blank row creates one. */
function resolveUnitId(edit: Edit, periodId: string, unitNumber: number): string {
  const id = findUnitRow(edit, periodId, unitNumber)?.id ?? createId();
  writeRecord(edit, { periodId, collection: UNITS_COLLECTION, id }, {}, unitNumber);
  return id;
}

function writeUnitField(
  edit: Edit,
  periodId: string,
  fieldId: string,
  value: RecordValue | null,
): void {
  const [, unitNumber, columnId = ''] = fieldId.split('.');
  const id = resolveUnitId(edit, periodId, Number(unitNumber));
  const key = { periodId, collection: UNITS_COLLECTION, id };
  if (columnId === 'assignment' && value === null) {
    // The box can show a location that the record lacks. Erasing it must still revise the record.
    const unit = getUnit(omitLaterPeriods(edit.data, periodId), id);
    writeRecord(edit, key, { assignment: getLocationText(unit) });
    clearAssignedLocation(edit, periodId, id);
  }
  const patch =
    columnId === 'released' ? getReleaseValues(edit, value === true) : { [columnId]: value };
  writeRecord(edit, key, patch);
}

/** Typing anywhere in a blank round's column starts the round. */
function writeRoundField(
  edit: Edit,
  periodId: string,
  fieldId: string,
  value: string | number | null,
): void {
  const [, roundText, columnId = ''] = fieldId.split('.');
  const roundNumber = Number(roundText);
  const roundId =
    getPeriodRounds(edit.data, periodId).find(round => round.roundNumber === roundNumber)?.id ??
    startRound(edit, periodId, {}, roundNumber);
  const { record } = getRound(edit.data, roundId);

  const count = parseCountFieldId(fieldId);
  if (!count) {
    writeRecord(edit, record, { [columnId]: value });
    return;
  }
  const unitId = resolveUnitId(edit, periodId, count.unitNumber);
  if (count.columnId === 'countedCount') {
    recordAnswer(edit, roundId, unitId, value);
  } else {
    addMember(edit, roundId, unitId);
    writeRecord(edit, record, { [getMemberKey(unitId, 'expectedCount')]: value });
  }
}

/** `value` is null to clear a box that is filled. */
export function writeParField(
  edit: Edit,
  periodId: string,
  fieldId: string,
  value: string | number | true | null,
): void {
  const clockKey = CLOCK_KEYS.get(fieldId);
  if (clockKey) {
    writeClockField(edit, periodId, clockKey, value);
  } else if (parseRowReference(fieldId)?.tableId === UNITS_TABLE_ID) {
    writeUnitField(edit, periodId, fieldId, value);
  } else if (value !== true) {
    writeRoundField(edit, periodId, fieldId, value);
  }
}

function readExpectedText({ record }: Round, { unitId }: RoundMember): string {
  return readText(record, getMemberKey(unitId, 'expectedCount'));
}

/** Whether `member` is in `round` only because of a count or a unit row that is now erased. */
function isErasedMember(edit: Edit, round: Round, member: RoundMember): boolean {
  const { unitId, counted, answer, wasShort } = member;
  const isShort = round.answers.some(item => item.values.unitId === unitId && isShortfall(item));
  if (counted || isShort || wasShort) {
    return false;
  }
  const expectedText = readExpectedText(round, member);
  const isKnownUnit =
    getUnits(edit.data).some(({ id }) => id === unitId) ||
    getUnitVersions(edit.data, unitId).some(hasValues) ||
    getCountedAnswers(edit.data, unitId).length > 0;
  if (!isKnownUnit) {
    return expectedText === '' || expectedText === UNKNOWN_TEXT;
  }
  const isAddedByEdit =
    round.record.revisions.length > 1 &&
    round.record.revisions.find(({ values }) => getMemberKey(unitId, 'name') in values)?.id ===
      edit.id;
  return isAddedByEdit && (answer !== undefined || expectedText === '');
}

/** Such a member has nothing on the form, and would otherwise count as not answered. */
export function removeErasedMembers(edit: Edit, round: Round): void {
  round.members
    .filter(member => isErasedMember(edit, round, member))
    .forEach(({ unitId }) => removeMember(edit, round, unitId));
}

/** Whether `edit` erased the last typed box. An Expected that the round filled is not typed. */
function isErasedRound(edit: Edit, round: Round): boolean {
  const { record, answers, members, excusedMembers } = round;
  if (round.calledAt || round.trigger || round.completedAt || round.counted) {
    return false;
  }
  const hasTypedExpected = [...members, ...excusedMembers].some(member => {
    const unit = getUnit(edit.data, member.unitId);
    const defaultValues = ['', unit.crewCount ?? UNKNOWN_TEXT, getExpectedCount(edit.data, unit)];
    return !defaultValues.map(String).includes(readExpectedText(round, member));
  });
  const hasErasedBox =
    getChangedKeys(edit, record).some(key => !(key in record.values)) ||
    answers.some(answer => isChangedBy(edit, answer));
  return hasErasedBox && !hasTypedExpected;
}

/** Updates a round for a shortfall of the unit that `before` lacks. A typed Expected stays. */
function callShortUnit(edit: Edit, before: IncidentData, roundId: string, unitId: string): void {
  addMember(edit, roundId, unitId);
  const { record, members } = getRound(edit.data, roundId);
  const unit = getUnit(edit.data, unitId);
  const expectedKey = getMemberKey(unitId, 'expectedCount');
  const isExpectedTyped = record.values[expectedKey] !== getExpectedCount(before, unit);
  writeRecord(edit, record, {
    [getMemberKey(unitId, 'wasShort')]: true,
    [expectedKey]: isExpectedTyped ? undefined : getExpectedCount(edit.data, unit),
  });
  const countedCount = members.find(member => member.unitId === unitId)?.countedCount ?? null;
  if (countedCount !== null) {
    recordAnswer(edit, roundId, unitId, countedCount);
  }
}

/** Finishes the rounds that were open when a keystroke started `roundId`. */
function finishEarlierRounds(edit: Edit, roundId: string): void {
  const before = edit.data;
  const { sequence } = getRound(before, roundId).record;
  getOpenRounds(before)
    .filter(round => round.record.sequence < sequence)
    .forEach(round => closeRound(edit, round.id));
  const earlierIds = new Set(getOpenShortfalls(before).map(shortfall => shortfall.id));
  getOpenShortfalls(edit.data)
    .filter(shortfall => !earlierIds.has(shortfall.id))
    .forEach(({ unitId }) => callShortUnit(edit, before, roundId, unitId));
}

/** Completes typing in a round's column. Erasing all of it cancels a round without a shortfall. */
export function completeRoundColumn(edit: Edit, roundId: string): void {
  removeErasedMembers(edit, getRound(edit.data, roundId));
  confirmAnswers(edit, roundId);
  const round = getRound(edit.data, roundId);
  const hasShortfall = getOpenShortfalls(edit.data).some(shortfall => shortfall.round === round);
  if (isErasedRound(edit, round) && !hasShortfall) {
    cancelRound(edit, roundId);
    return;
  }
  if (round.record.revisions[0]?.id === edit.id) {
    finishEarlierRounds(edit, roundId);
  }
  if (round.completedAt) {
    closeRound(edit, roundId);
  } else {
    recordShortfalls(edit, roundId);
  }
}
