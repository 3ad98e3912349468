/** Replaces the records that damage has made unreadable, so that no open alert is lost with them. */
import { UNKNOWN_TEXT } from '../formulas/quantity';
import type { Incident, MissingUnit } from '../incident/incident';
import { getMissingUnits } from '../rollCall/missingMembers';
import { addUnitsToParForm, getNextRoundNumber, recordShortfalls } from '../rollCall/roundEdits';
import {
  getAllRounds,
  getMemberKey,
  getRounds,
  type Round,
  type RoundMember,
} from '../rollCall/rounds';
import { parseLocation } from '../roster/assignments';
import { clearRecord } from '../roster/unitEdits';
import { getUnit, getUnits } from '../roster/units';
import { getEpochMs, type Timestamp } from '../time/timestamp';
import { ROUNDS_COLLECTION, UNITS_COLLECTION } from './collections';
import { createEdit, writeRecord, type Edit } from './edit';
import { getLatestPeriodId, getLiveRecords, type IncidentData } from './incidentData';
import { appendMayday, getOpenMaydays } from './maydays';
import { readText, type IncidentRecord, type RecordPatch } from './record';

const REPLACEMENT_ID_PREFIX = 'repair-';
const REPLACEMENT_ROUND_TRIGGER = 'Recovered alert';
const REPLACEMENT_MAYDAY_PROBLEM = 'Recovered alert. Its details were damaged.';

/** Whether `getReplacementRecords` created `record`, which then lacks the lost one's revisions. */
export function isReplacementRecord({ revisions }: IncidentRecord): boolean {
  return revisions[0]?.id.startsWith(REPLACEMENT_ID_PREFIX) ?? false;
}

function hasUnitRecord({ data }: Edit, unitId: string): boolean {
  return getLiveRecords(data, UNITS_COLLECTION).some(unit => unit.id === unitId);
}

function findLatestMember(data: IncidentData, unitId: string): RoundMember | undefined {
  return getAllRounds(data)
    .flatMap(round => round.members)
    .filter(member => member.unitId === unitId)
    .at(-1);
}

function replaceLostUnits(edit: Edit, { record, members, excusedMembers }: Round): void {
  const { periodId } = record;
  for (const member of [...members, ...excusedMembers]) {
    const { unitId } = member;
    if (!hasUnitRecord(edit, unitId)) {
      const { name, expectedCount } = findLatestMember(edit.data, unitId) ?? member;
      const key = { periodId, collection: UNITS_COLLECTION, id: unitId };
      writeRecord(edit, key, { unit: name, crewCount: expectedCount });
      addUnitsToParForm(edit, periodId, [getUnit(edit.data, unitId)]);
    }
  }
}

/** A lost unit is added again from its round. A lost answer leaves its unit not answered. */
export function repairRounds(edit: Edit): void {
  getAllRounds(edit.data).forEach(round => replaceLostUnits(edit, round));
  // The erased answer of a removed member still refers to its unit.
  getAllRounds(edit.data)
    .flatMap(round => round.answers)
    .filter(answer => !hasUnitRecord(edit, readText(answer, 'unitId')))
    .forEach(answer => clearRecord(edit, answer));
  for (const { id } of getRounds(edit.data)) {
    recordShortfalls(edit, id, unitId => `${edit.id}.${id}.${unitId}`);
  }
}

/** The crew that a lost round expected is unknown, and a smaller one must not clear its alert. */
function getLargestCrewCount(data: IncidentData, unitId: string): number | null {
  const revisions = getUnits(data).find(({ id }) => id === unitId)?.record.revisions ?? [];
  const crewCounts = revisions
    .map(({ values }) => values.crewCount)
    .filter(crewCount => typeof crewCount === 'number');
  return Math.max(0, ...crewCounts) || null;
}

function getMemberValues(data: IncidentData, { unitId, name, location }: MissingUnit): RecordPatch {
  const { division, task } = parseLocation(location);
  return {
    [getMemberKey(unitId, 'name')]: name,
    [getMemberKey(unitId, 'division')]: division,
    [getMemberKey(unitId, 'task')]: task,
    [getMemberKey(unitId, 'expectedCount')]: getLargestCrewCount(data, unitId) ?? UNKNOWN_TEXT,
  };
}

/** Adds a finished round in which `units` have not answered. It has no time, so no clock restarts. */
function addReplacementRound(edit: Edit, units: readonly MissingUnit[]): void {
  const periodId = getLatestPeriodId(edit.data);
  const members = Object.assign({}, ...units.map(unit => getMemberValues(edit.data, unit)));
  writeRecord(
    edit,
    { periodId, collection: ROUNDS_COLLECTION, id: edit.id },
    { trigger: REPLACEMENT_ROUND_TRIGGER, isFinished: true, ...members },
    getNextRoundNumber(edit.data, periodId),
  );
  repairRounds(edit);
  const calledUnits = units.map(({ unitId }) => getUnit(edit.data, unitId));
  addUnitsToParForm(edit, periodId, calledUnits);
}

/**
 * Returns the records that repair the rounds of `data`, and raise each of the stored `alerts` that
 * it lacks. Their ids derive from the stored `updatedAt`, so an "Accounted for" that is entered
 * before Recover still applies after it.
 */
export function getReplacementRecords(
  data: IncidentData,
  { alerts, kind, updatedAt }: Pick<Incident, 'alerts' | 'kind' | 'updatedAt'>,
  now: Timestamp,
): IncidentRecord[] {
  const edit = createEdit(data, now, { id: `${REPLACEMENT_ID_PREFIX}${getEpochMs(updatedAt)}` });
  repairRounds(edit);
  const missingIds = new Set(getMissingUnits(edit.data).map(unit => unit.unitId));
  const lostUnits = alerts.missingUnits.filter(unit => !missingIds.has(unit.unitId));
  if (lostUnits.length > 0) {
    addReplacementRound(edit, lostUnits);
  }
  for (let index = 0; getOpenMaydays(edit.data).length < alerts.openMaydayCount; index++) {
    appendMayday(edit, kind, `${edit.id}-${index}`, { problem: REPLACEMENT_MAYDAY_PROBLEM });
  }
  return [...edit.changedRecords.values()];
}
