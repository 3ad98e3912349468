import { ROUNDS_COLLECTION, SAME_UNITS_COLLECTION, UNITS_COLLECTION } from '../records/collections';
import { writeRecord, writeVersion, type Edit } from '../records/edit';
import {
  findRecord,
  getAllRecords,
  getLiveRecords,
  type IncidentData,
} from '../records/incidentData';
import {
  readCount,
  readIds,
  readText,
  type IncidentRecord,
  type RecordPatch,
} from '../records/record';
import { clearRecord } from '../roster/unitEdits';
import { findSimilarUnit, getUnit, getUnits, type Unit } from '../roster/units';
import { getUnitKey } from '../text/names';
import { createId } from '../utils/id';
import { joinTexts, type Resolutions } from './mergeValues';
import type { MergeContext, Sides } from './questions';

/**
 * Maps the id of each unit that was answered "Same unit" to the id of the earliest unit in its
 * group. The answers are stored as records, so a file includes them and no device asks again.
 */
export function getCanonicalUnitIds(data: IncidentData): ReadonlyMap<string, string> {
  const groupsById = new Map<string, Set<string>>();
  for (const link of getLiveRecords(data, SAME_UNITS_COLLECTION)) {
    const group = new Set(
      readIds(link, 'unitIds').flatMap(id => [...(groupsById.get(id) ?? [id])]),
    );
    group.forEach(id => groupsById.set(id, group));
  }
  const linkedIds = getLiveRecords(data, UNITS_COLLECTION)
    .map(unit => unit.id)
    .filter(id => groupsById.has(id));
  const entries = linkedIds.map(
    id => [id, linkedIds.find(otherId => groupsById.get(id)!.has(otherId))!] as const,
  );
  return new Map(entries.filter(([id, canonicalId]) => id !== canonicalId));
}

function describeUnit({ name, crewCount }: Unit): string {
  return crewCount === null ? name : `${name}, crew of ${crewCount}`;
}

/** Joining two real units would hide a crew, so only equal names are one unit by default. */
function isSameUnit(context: MergeContext, { local, remote }: Sides<Unit>): boolean {
  const answer = context.askQuestion({
    id: `${local.id}/${remote.id}`,
    topic: 'sameUnit',
    title: `Yours: ${describeUnit(local)}\nIn the file: ${describeUnit(remote)}`,
    options: [
      {
        answer: 'sameUnit',
        label: 'Same unit',
        description:
          local.crewCount === remote.crewCount
            ? 'Keeps the moves and PAR counts of both'
            : 'Keeps the moves and PAR counts of both, and the larger crew',
      },
      { answer: 'separateUnits', label: 'Two units', description: 'Both stay on the Board' },
    ],
    answer: getUnitKey(local.name) === getUnitKey(remote.name) ? 'sameUnit' : 'separateUnits',
  });
  return answer === 'sameUnit';
}

function getUnitsUnknownTo(side: IncidentData, data: IncidentData): Unit[] {
  const canonicalIds = getCanonicalUnitIds(data);
  const knownIds = new Set(
    getLiveRecords(side, UNITS_COLLECTION).map(({ id }) => canonicalIds.get(id) ?? id),
  );
  return getUnits(data).filter(({ id, record }) => !knownIds.has(id) && record.values.unit);
}

/** Pairs equal names first, so that a similar name cannot take the match of another unit. */
function findUnitPairs(data: IncidentData, sides: Sides<IncidentData>): Sides<Unit>[] {
  const localUnits = new Set(getUnitsUnknownTo(sides.remote, data));
  const localKeys = new Set(Array.from(localUnits, unit => getUnitKey(unit.name)));
  const getRank = (unit: Unit): number => (localKeys.has(getUnitKey(unit.name)) ? 0 : 1);
  return getUnitsUnknownTo(sides.local, data)
    .sort((first, second) => getRank(first) - getRank(second))
    .flatMap(remote => {
      const local = findSimilarUnit([...localUnits], remote.name);
      return local && localUnits.delete(local) ? { local, remote } : [];
    });
}

function getLargerCount(first: number | null, second: number | null): number | undefined {
  return Math.max(first ?? 0, second ?? 0) || undefined;
}

type PatchBuilder = (canonical: IncidentRecord, duplicate: IncidentRecord) => RecordPatch;

/** The unit is on scene unless both sides released it. */
const combineUnitValues: PatchBuilder = (canonical, duplicate) => {
  const values = { ...duplicate.values, ...canonical.values };
  const isReleased = canonical.values.released && duplicate.values.released;
  return {
    ...values,
    leader: joinTexts(readText(canonical, 'leader'), readText(duplicate, 'leader')),
    crewCount:
      getLargerCount(readCount(canonical, 'crewCount'), readCount(duplicate, 'crewCount')) ??
      values.crewCount,
    ...(!isReleased && { released: null, releasedAt: null }),
  };
};

/** A duplicate was cleared when it was linked, so a value in it is a later edit of the unit. */
const getLaterEdits: PatchBuilder = (_canonical, duplicate) => duplicate.values;

function moveUnitVersion(
  edit: Edit,
  duplicate: IncidentRecord,
  canonicalId: string,
  buildPatch: PatchBuilder,
): void {
  const liveRecord = getUnit(edit.data, canonicalId).record;
  const isLive = getUnit(edit.data, duplicate.id).record.periodId === duplicate.periodId;
  if (duplicate.position !== null) {
    const version = findRecord(edit.data, { ...duplicate, id: canonicalId });
    const patch = buildPatch(version ?? liveRecord, duplicate);
    writeVersion(
      edit,
      liveRecord,
      duplicate.periodId,
      patch,
      version?.position ?? duplicate.position,
    );
  }
  if (isLive) {
    writeRecord(edit, getUnit(edit.data, canonicalId).record, buildPatch(liveRecord, duplicate));
  }
  clearRecord(edit, duplicate);
}

/** A round that called both ids expects the larger crew. */
function moveRoundMember(
  edit: Edit,
  roundKey: IncidentRecord,
  duplicateId: string,
  canonicalId: string,
): void {
  const round = findRecord(edit.data, roundKey)!;
  const patch: Resolutions = {};
  for (const key of Object.keys(round.values).filter(item => item.startsWith(`${duplicateId}.`))) {
    const canonicalKey = canonicalId + key.slice(duplicateId.length);
    patch[key] = null;
    patch[canonicalKey] =
      getLargerCount(readCount(round, canonicalKey), readCount(round, key)) ??
      round.values[canonicalKey] ??
      round.values[key]!;
  }
  writeRecord(edit, round, patch);
}

/** Moves each duplicate's rows, assignments, round members and answers to its canonical unit. */
function moveDuplicates(
  edit: Edit,
  buildPatch: PatchBuilder,
  excludedIds = new Set<string>(),
): void {
  const entries = [...getCanonicalUnitIds(edit.data)].filter(([id]) => !excludedIds.has(id));
  const canonicalIds = new Map(entries);
  for (const record of entries.length > 0 ? getAllRecords(edit.data) : []) {
    const unitId = canonicalIds.get(readText(record, 'unitId'));
    if (unitId) {
      writeRecord(edit, record, { unitId });
    } else if (record.collection === ROUNDS_COLLECTION) {
      canonicalIds.forEach((canonicalId, id) => moveRoundMember(edit, record, id, canonicalId));
    } else if (record.collection === UNITS_COLLECTION && canonicalIds.has(record.id)) {
      moveUnitVersion(edit, record, canonicalIds.get(record.id)!, buildPatch);
    }
  }
}

/** Applies the earlier answers of both sides, and asks about each further unit that both added. */
export function mergeSameUnits(
  edit: Edit,
  sides: Sides<IncidentData>,
  context: MergeContext,
  periodId: string,
): void {
  moveDuplicates(edit, getLaterEdits);
  const earlierIds = new Set(getCanonicalUnitIds(edit.data).keys());
  const table = { periodId, collection: SAME_UNITS_COLLECTION };
  for (const pair of findUnitPairs(edit.data, sides)) {
    if (isSameUnit(context, pair)) {
      writeRecord(edit, { ...table, id: createId() }, { unitIds: [pair.local.id, pair.remote.id] });
    }
  }
  moveDuplicates(edit, combineUnitValues, earlierIds);
}
