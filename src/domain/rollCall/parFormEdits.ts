import { parseRowReference } from '../fields/tableRows';
import { createId } from '../id';
import { CLOCK_COLLECTION, UNITS_COLLECTION } from '../records/collections';
import { getChangedKeys, isChangedBy, writeRecord, type Edit } from '../records/edit';
import { getPeriodRecords } from '../records/incidentData';
import type { IncidentRecord, RecordValue } from '../records/record';
import { getReleaseValues } from '../roster/unitEdits';
import { getOpenShortfalls } from './missingMembers';
import { getIntervalKey } from './parClock';
import { PAR_SETUP_IDS, parseCountFieldId, ROUNDS_TABLE_ID, UNITS_TABLE_ID } from './parFields';
import { findClockRecord } from './parForm';
import {
  addMember,
  cancelRound,
  closeRound,
  getListedUnitRecords,
  recordAnswer,
  recordShortfalls,
  startRound,
} from './roundEdits';
import { getMemberKey, getPeriodRounds, getRound } from './rounds';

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
    key === 'intervalMinutes'
      ? getIntervalKey(periodId)
      : (records.find(record => getChangedKeys(edit, record).includes(key)) ??
        findClockRecord(records, key));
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
  const patch =
    columnId === 'released' ? getReleaseValues(edit, value === true) : { [columnId]: value };
  writeRecord(edit, { periodId, collection: UNITS_COLLECTION, id }, patch);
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

/** Completes typing in a round's column. Erasing all of it cancels a round without a shortfall. */
export function completeRoundColumn(edit: Edit, roundId: string): void {
  const round = getRound(edit.data, roundId);
  const isBlank =
    !round.calledAt && !round.trigger && !round.completedAt && !round.expected && !round.counted;
  const hasShortfall = getOpenShortfalls(edit.data).some(shortfall => shortfall.round === round);
  if (isBlank && round.excusedMembers.length === 0 && !hasShortfall) {
    cancelRound(edit, roundId);
  } else if (round.completedAt) {
    closeRound(edit, roundId);
  } else {
    recordShortfalls(edit, roundId);
  }
}
