import { getAllRecords, putRecords, type IncidentData } from '../records/incidentData';
import { isReplacementRecord } from '../records/lostRecords';
import { type IncidentRecord, indexRecordsByKey, type RecordValues } from '../records/record';
import { groupItems } from '../utils/arrays';
import { applyResolutions, findDescendantSide, mergeValues } from './mergeValues';
import { mapSides, type MergeContext, type Sides } from './questions';
import { resolveConflicts } from './resolveConflicts';

function getQualifiedId({ collection, id }: IncidentRecord): string {
  return `${collection}/${id}`;
}

/** Equal for the versions of one record. A field has its id in every period, but no versions. */
export function getLineageKey(record: IncidentRecord): string {
  return `${getQualifiedId(record)}/${record.revisions[0]?.id}`;
}

function mergeRecord(
  context: MergeContext,
  periodIndex: number,
  records: Sides<IncidentRecord>,
): IncidentRecord {
  const { local, remote } = records;
  const hasSameOrder = local.sequence === remote.sequence && local.position === remote.position;
  const descendantSide = findDescendantSide(mapSides(records, record => record.revisions));
  // Deleting a period moves a record to a new position without a revision.
  if (descendantSide && (hasSameOrder || local.revisions.length !== remote.revisions.length)) {
    return records[descendantSide];
  }

  const { conflicts, ...union } = mergeValues(records);
  const resolutions = resolveConflicts(context, periodIndex, records, conflicts);
  const { values, revisions } =
    hasSameOrder && conflicts.length === 0
      ? union
      : applyResolutions(union, resolutions, context.now);
  const positions = [local.position, remote.position].filter(position => position !== null);
  const filledEntries = Object.entries(values).filter(([, value]) => value !== null);
  return {
    ...local,
    sequence: Math.min(local.sequence, remote.sequence),
    position: positions.length > 0 ? Math.min(...positions) : null,
    values: Object.fromEntries(filledEntries) as RecordValues,
    revisions,
  };
}

/**
 * Returns the union of both sides, which have the same `periods`. A version that one side lacks
 * merges with that side's version of an earlier period. Otherwise a unit's copy in a new period
 * would hide what the other device did to it before it had that period.
 */
export function mergeRecords(context: MergeContext, sides: Sides<IncidentData>): IncidentData {
  const periodIndexes = new Map(sides.local.periods.map(({ id, index }) => [id, index]));
  const getPeriodIndex = (record: IncidentRecord): number => periodIndexes.get(record.periodId)!;
  const lookups = mapSides(mapSides(sides, getAllRecords), records => ({
    recordsByKey: indexRecordsByKey(records),
    recordsById: groupItems(records, getQualifiedId),
  }));

  function findCounterpart(lookup: typeof lookups.local, record: IncidentRecord): IncidentRecord {
    const lineageKey = getLineageKey(record);
    const earlierVersion = lookup.recordsById
      .get(getQualifiedId(record))
      ?.filter(version => getPeriodIndex(version) < getPeriodIndex(record))
      .filter(version => isReplacementRecord(record) || getLineageKey(version) === lineageKey)
      .at(-1);
    return earlierVersion
      ? { ...record, values: earlierVersion.values, revisions: earlierVersion.revisions }
      : record;
  }

  const recordsByKey = new Map([...lookups.local.recordsByKey, ...lookups.remote.recordsByKey]);
  const mergedRecords = Array.from(recordsByKey, ([key, record]) => {
    const records = mapSides(
      lookups,
      lookup => lookup.recordsByKey.get(key) ?? findCounterpart(lookup, record),
    );
    return mergeRecord(context, getPeriodIndex(record), records);
  });
  const localRecords = new Set(lookups.local.recordsByKey.values());
  const changedRecords = mergedRecords.filter(record => !localRecords.has(record));
  return changedRecords.length > 0 ? putRecords(sides.local, changedRecords) : sides.local;
}
