import {
  DIVISIONS,
  ENTRANTS_COLLECTION,
  getAnswersCollection,
  MAYDAYS,
  parseCollection,
  ROUNDS_COLLECTION,
} from '../records/collections';
import {
  createIncidentData,
  getAllRecords,
  getLiveRecords,
  getPeriod,
  type IncidentData,
} from '../records/incidentData';
import { getPeriodIdentifiers } from '../records/incidentHeader';
import { type IncidentRecord, indexRecordsByKey } from '../records/record';
import { ASSIGNMENT_COLLECTIONS } from '../roster/assignments';
import { getLineageKey } from './mergeRecords';
import type { Sides } from './questions';

/** Whether deleting the record's period can move it to another one. */
function canHoldLiveState({ collection }: IncidentRecord): boolean {
  const { formCode, name } = parseCollection(collection);
  return (
    formCode === 'PAR' ||
    [DIVISIONS, MAYDAYS].includes(name) ||
    collection === ENTRANTS_COLLECTION ||
    ASSIGNMENT_COLLECTIONS.includes(collection)
  );
}

function getLiveRevisionIds(data: IncidentData, periodId: string): string[] {
  return getAllRecords({ ...data, periods: [getPeriod(data, periodId)] })
    .filter(canHoldLiveState)
    .flatMap(record => record.revisions.map(revision => revision.id));
}

/**
 * Returns the ids by which a merge recognizes the period after its deletion, and detects live state
 * in a file's copy of it that this device never had.
 */
export function getTombstoneIds(data: IncidentData, periodId: string): string[] {
  return getPeriodIdentifiers(getPeriod(data, periodId)).concat(getLiveRevisionIds(data, periodId));
}

/**
 * Prepares the file's records of the periods that stay deleted. A record that the deletion moved
 * gets the period of its local version. The others remain for `removePeriodRecords`, unless all of
 * the period's live revisions are in `tombstoneIds`: an old file must not reopen a Mayday that was
 * cleared before the deletion.
 */
export function relocateOmittedRecords(
  { local, remote }: Sides<IncidentData>,
  omittedIds: readonly string[],
  tombstoneIds: ReadonlySet<string>,
): IncidentData {
  if (omittedIds.length === 0) {
    return remote;
  }
  const droppedIds = omittedIds.filter(periodId =>
    getLiveRevisionIds(remote, periodId).every(id => tombstoneIds.has(id)),
  );
  const localVersions = new Map(getAllRecords(local).map(item => [getLineageKey(item), item]));
  const roundPeriodIds = new Map(
    getLiveRecords(local, ROUNDS_COLLECTION).map(({ id, periodId }) => [
      getAnswersCollection(id),
      periodId,
    ]),
  );

  function relocateRecord(record: IncidentRecord): IncidentRecord {
    const version = localVersions.get(getLineageKey(record));
    return version
      ? { ...record, periodId: version.periodId, position: version.position }
      : { ...record, periodId: roundPeriodIds.get(record.collection) ?? record.periodId };
  }

  const records = getAllRecords(remote)
    .filter(record => !droppedIds.includes(record.periodId))
    .map(record => (omittedIds.includes(record.periodId) ? relocateRecord(record) : record));
  // Of two versions that now share a period, the later one stays.
  const recordsByKey = indexRecordsByKey(records);
  return createIncidentData(remote.periods, [...recordsByKey.values()]);
}
