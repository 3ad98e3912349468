import { parseRowReference } from '../../domain/fields/tableRows';
import { type FieldValues, getText } from '../../domain/formModel/worksheet';
import {
  getAnswersCollection,
  ROUNDS_COLLECTION,
  UNITS_COLLECTION,
} from '../../domain/records/collections';
import { writeRecord, writeRecords, type Edit } from '../../domain/records/edit';
import { getPeriodRecords, omitLaterPeriods } from '../../domain/records/incidentData';
import type { RecordValue } from '../../domain/records/record';
import { getOpenShortfalls } from '../../domain/rollCall/missingMembers';
import { addClockEvent, getIntervalKey } from '../../domain/rollCall/parClock';
import {
  COUNT_COLUMN_IDS,
  getCountFieldId,
  getRoundFieldId,
  getUnitFieldId,
  PAR_SETUP_IDS,
  ROUNDS_TABLE_ID,
} from '../../domain/rollCall/parFields';
import { closeRound, recordAnswer } from '../../domain/rollCall/roundEdits';
import { findOpenRound, getMemberKey } from '../../domain/rollCall/rounds';
import { getUnit } from '../../domain/roster/units';
import { parseCount } from '../../domain/text/counts';
import { getEpochMs, parseTimestamp } from '../../domain/time/timestamp';
import { groupItems } from '../../domain/utils/arrays';
import { createId } from '../../domain/utils/id';
import { getLastEditTime, replayEdit, type Conversion } from './conversion';
import type { Cell, Version1Period } from './version1';

interface Version1Round {
  periodId: string;
  /** The period's whole PAR form. */
  values: FieldValues;
  roundNumber: number;
  isOpen: boolean;
}

type Answer = { unitId: string; expectedCount: number | null; countedCount: number | string };

/** A round, or a start or stop of the clock. Version 1 ordered these by time alone. */
interface ParEvent {
  atMs: number;
  cells: Cell[];
  writeEvent: (edit: Edit) => void;
}

function toCountValue(text: string): string | number {
  return parseCount(text) ?? text;
}

/**
 * Version 1 inferred a round's members. A unit without a count in the round was awaited if it was
 * on scene, and the round was still open or the unit had a count in an earlier one.
 */
function isUnitInRound(
  { values, roundNumber, isOpen }: Version1Round,
  unitNumber: number,
): boolean {
  const hasCount = (round: number): boolean =>
    COUNT_COLUMN_IDS.some(columnId => getCountFieldId(round, unitNumber, columnId) in values);
  const isOnScene =
    getUnitFieldId(unitNumber, 'unit') in values &&
    !(getUnitFieldId(unitNumber, 'released') in values);
  const hasEarlierCount = (): boolean =>
    Array.from({ length: roundNumber - 1 }, (_, index) => index + 1).some(hasCount);
  return hasCount(roundNumber) || (isOnScene && (isOpen || hasEarlierCount()));
}

/** An answer with no shortfall to clear skips `recordAnswer`, which reads every earlier round. */
function writeAnswers(
  edit: Edit,
  { periodId, roundId }: { periodId: string; roundId: string },
  answers: Answer[],
): void {
  const shortUnitIds = new Set(getOpenShortfalls(edit.data).map(({ unitId }) => unitId));
  const writes = answers
    .filter(({ unitId }) => !shortUnitIds.has(unitId))
    .map(values => ({ id: createId(), values }));
  writeRecords(edit, { periodId, collection: getAnswersCollection(roundId) }, writes);
  answers
    .filter(({ unitId }) => shortUnitIds.has(unitId))
    .forEach(({ unitId, countedCount }) => recordAnswer(edit, roundId, unitId, countedCount));
}

function convertRound(edit: Edit, round: Version1Round): void {
  const { periodId, values, roundNumber } = round;
  const previousRound = findOpenRound(edit.data);
  if (previousRound) {
    closeRound(edit, previousRound.id);
  }

  const units = getPeriodRecords(edit.data, periodId, UNITS_COLLECTION)
    .filter(({ position }) => position !== null && isUnitInRound(round, position))
    .map(({ id }) => getUnit(omitLaterPeriods(edit.data, periodId), id));
  const roundValues: Record<string, RecordValue> = {};
  for (const columnId of ['calledAt', 'trigger', 'completedAt'] as const) {
    roundValues[columnId] = getText(values, getRoundFieldId(roundNumber, columnId));
  }
  for (const { id, name, division, task, record } of units) {
    const expectedId = getCountFieldId(roundNumber, record.position!, 'expectedCount');
    roundValues[getMemberKey(id, 'name')] = name;
    roundValues[getMemberKey(id, 'division')] = division;
    roundValues[getMemberKey(id, 'task')] = task;
    roundValues[getMemberKey(id, 'expectedCount')] = toCountValue(getText(values, expectedId));
  }
  const roundId = createId();
  writeRecord(
    edit,
    { periodId, collection: ROUNDS_COLLECTION, id: roundId },
    roundValues,
    roundNumber,
  );

  const answers = units.map(({ id, record }) => {
    const [expectedCount, countedCount] = COUNT_COLUMN_IDS.map(columnId =>
      getText(values, getCountFieldId(roundNumber, record.position!, columnId)),
    );
    return {
      unitId: id,
      expectedCount: parseCount(expectedCount!),
      countedCount: toCountValue(countedCount!),
    };
  });
  writeAnswers(
    edit,
    { periodId, roundId },
    answers.filter(answer => answer.countedCount !== ''),
  );
  if (!round.isOpen) {
    closeRound(edit, roundId);
  }
}

function getCellMs(cell: Cell): number {
  return getEpochMs(parseTimestamp(cell.value) ?? cell.updatedAt);
}

function getRoundEvents(periodId: string, parCells: Cell[]): ParEvent[] {
  const values = Object.fromEntries(parCells.map(cell => [cell.fieldId, cell.value]));
  const roundCells = parCells.filter(cell => cell.fieldId.startsWith(`${ROUNDS_TABLE_ID}.`));
  const rounds = [
    ...groupItems(roundCells, cell => parseRowReference(cell.fieldId)!.rowNumber),
  ].sort(([first], [second]) => first - second);
  let atMs = -Infinity;
  return rounds.map(([roundNumber, cells], index) => {
    const calledCell = cells.find(
      cell => cell.fieldId === getRoundFieldId(roundNumber, 'calledAt'),
    );
    // The rounds of one period keep their order, whatever times they have.
    atMs = Math.max(atMs, getCellMs(calledCell ?? cells[0]!));
    const isOpen =
      index === rounds.length - 1 && !values[getRoundFieldId(roundNumber, 'completedAt')];
    const round = { periodId, values, roundNumber, isOpen };
    return { atMs, cells, writeEvent: edit => convertRound(edit, round) };
  });
}

function getClockEvents(periodId: string, parCells: Cell[]): ParEvent[] {
  return Object.entries(PAR_SETUP_IDS).flatMap(([key, fieldId]) => {
    const cell = parCells.find(item => item.fieldId === fieldId);
    const text = String(cell?.value);
    const writeEvent = (edit: Edit): void =>
      key === 'intervalMinutes'
        ? writeRecord(edit, getIntervalKey(periodId), { [key]: toCountValue(text) })
        : addClockEvent(edit, periodId, { [key]: text });
    return cell ? { atMs: getCellMs(cell), cells: [cell], writeEvent } : [];
  });
}

/** Replays the rounds of all periods in order, which raises and clears each shortfall. */
export function convertRollCall(conversion: Conversion, periods: Version1Period[]): void {
  const events = periods.flatMap(({ id, cells }) => {
    const parCells = cells.filter(cell => cell.templateCode === 'PAR');
    return [...getRoundEvents(id, parCells), ...getClockEvents(id, parCells)];
  });
  for (const { cells, writeEvent } of events.sort((first, second) => first.atMs - second.atMs)) {
    replayEdit(conversion, getLastEditTime(cells), writeEvent);
  }
}
