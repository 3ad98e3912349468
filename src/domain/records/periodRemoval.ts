import { getOpenShortfalls } from '../rollCall/missingMembers';
import { keepParClock } from '../rollCall/parClock';
import { addUnitsToParForm } from '../rollCall/roundEdits';
import { getAllRounds, getCalledUnitIds, getPeriodRounds, getRound } from '../rollCall/rounds';
import { getAssignments } from '../roster/assignments';
import { addStandby } from '../roster/moves';
import { findPlacement, getPlacements, isStandbyArea } from '../roster/placements';
import { getUnit } from '../roster/units';
import { createId } from '../utils/id';
import {
  ACCOUNTINGS_COLLECTION,
  DIVISIONS,
  ENTRANTS_COLLECTION,
  FIELD_VALUE_KEY,
  SAME_UNITS_COLLECTION,
  UNITS_COLLECTION,
} from './collections';
import { storeRecords, writeRecord, type Edit } from './edit';
import {
  findRecord,
  getCommandRecordLists,
  getLatestPeriodId,
  getLiveRecords,
  type IncidentData,
  type RecordList,
} from './incidentData';
import { findSharedClearedRecord, getOpenMaydays } from './maydays';
import { readIds, readText, type IncidentRecord } from './record';
import { addRevision } from './revisions';
import { getNextPosition, isRowFilled } from './rows';

/** Keeps the record's id, sequence and revisions, and the row of a version that it replaces. */
function moveRecord(edit: Edit, record: IncidentRecord, { needsRow = true } = {}): void {
  const key = { ...record, periodId: getLatestPeriodId(edit.data) };
  const replacedRecord = findRecord(edit.data, key);
  const newPosition = needsRow ? getNextPosition(edit.data, key) : null;
  const position =
    replacedRecord && isRowFilled(replacedRecord) ? replacedRecord.position : newPosition;
  storeRecords(edit, [{ ...key, position }]);
}

function getActiveRows(data: IncidentData): RecordList {
  const divisions = getCommandRecordLists(data, DIVISIONS).flat();
  return [
    ...divisions.filter(isRowFilled),
    ...getAssignments(data).flatMap(({ record, isOpen }) => (isOpen ? record : [])),
    ...getOpenMaydays(data),
    ...getLiveRecords(data, ENTRANTS_COLLECTION).filter(
      ({ values }) => values.onAir && !values.offAir,
    ),
  ];
}

function moveRoster(edit: Edit, before: IncidentData, periodId: string): void {
  const shortRounds = new Set(getOpenShortfalls(before).map(shortfall => shortfall.round));
  const rounds = getPeriodRounds(before, periodId).filter(
    round => !round.isFinished || shortRounds.has(round),
  );
  const sameUnitLinks = getLiveRecords(before, SAME_UNITS_COLLECTION);
  sameUnitLinks
    .filter(link => link.periodId === periodId)
    .forEach(link => moveRecord(edit, link, { needsRow: false }));
  // A released unit moves too if another period refers to it, or it would return to the scene.
  const referencedIds = new Set([
    ...rounds.flatMap(round => getCalledUnitIds(round.record)),
    ...rounds.flatMap(round => round.answers.map(answer => readText(answer, 'unitId'))),
    ...sameUnitLinks.flatMap(link => readIds(link, 'unitIds')),
    ...getLiveRecords(edit.data, UNITS_COLLECTION).map(unit => unit.id),
  ]);
  getLiveRecords(before, UNITS_COLLECTION)
    .filter(unit => unit.periodId === periodId)
    .filter(unit => referencedIds.has(unit.id) || (isRowFilled(unit) && !unit.values.released))
    .forEach(unit => moveRecord(edit, unit, { needsRow: false }));

  for (const round of rounds) {
    moveRecord(edit, round.record);
    const units = getCalledUnitIds(round.record).map(unitId => getUnit(edit.data, unitId));
    addUnitsToParForm(edit, getLatestPeriodId(edit.data), units);
  }
}

/** Covers every round that remains, because a merge can leave its answers in several periods. */
function moveAnswers(edit: Edit, before: IncidentData, periodId: string): void {
  getAllRounds(edit.data)
    .flatMap(round => getRound(before, round.id).answers)
    .filter(answer => answer.periodId === periodId)
    .forEach(answer => moveRecord(edit, answer, { needsRow: false }));
}

/** A shortfall that was cleared in the removed period must not reopen. */
function keepShortfallsCleared(edit: Edit, before: IncidentData): void {
  const openIds = new Set(getOpenShortfalls(before).map(shortfall => shortfall.id));
  const clears = getOpenShortfalls(edit.data).flatMap(({ id }) => (openIds.has(id) ? [] : id));
  const periodId = getLatestPeriodId(edit.data);
  writeRecord(edit, { periodId, collection: ACCOUNTINGS_COLLECTION, id: createId() }, { clears });
}

/** Copies the removed period's shared "Mayday cleared" time to each Mayday that it closed. */
function keepMaydaysCleared(edit: Edit, before: IncidentData): void {
  for (const mayday of getOpenMaydays(edit.data)) {
    const cleared = findSharedClearedRecord(before, mayday)?.values[FIELD_VALUE_KEY];
    writeRecord(edit, mayday, { cleared });
  }
}

/** A unit in Staging or Rehab stays there, although its move was recorded in the removed period. */
function keepStandbys(edit: Edit, before: IncidentData): void {
  for (const { unit, area, since } of getPlacements(before)) {
    const remaining = findPlacement(edit.data, unit.id);
    if (isStandbyArea(area) && (remaining?.area !== area || remaining.since !== since)) {
      addStandby(edit, getLatestPeriodId(edit.data), { unitId: unit.id, area, at: since });
    }
  }
}

/**
 * Takes the period out of `edit.data`. Its units on scene, divisions, open assignments, clock and
 * open alerts move to the latest remaining period, so the incident's live state does not change.
 */
export function removePeriodRecords(edit: Edit, periodId: string): void {
  const before = edit.data;
  edit.data = { ...before, periods: before.periods.filter(period => period.id !== periodId) };

  getActiveRows(before)
    .filter(row => row.periodId === periodId)
    .forEach(row => moveRecord(edit, row));
  moveRoster(edit, before, periodId);
  moveAnswers(edit, before, periodId);
  keepShortfallsCleared(edit, before);
  keepMaydaysCleared(edit, before);
  keepStandbys(edit, before);
  keepParClock(edit, before);
}

/**
 * Adds a record without values. A removed period is not loaded at the next launch, so later edits
 * would otherwise reuse its sequences, and precede its records once it is restored.
 */
export function keepLastSequence(edit: Edit): void {
  const sequence = edit.data.lastSequence + 1;
  const periodId = getLatestPeriodId(edit.data);
  const key = { periodId, collection: ACCOUNTINGS_COLLECTION, id: createId() };
  const revisions = addRevision([], { id: edit.id, sequence, recordedAt: edit.now }, {});
  storeRecords(edit, [{ ...key, sequence, position: null, values: {}, revisions }]);
}
