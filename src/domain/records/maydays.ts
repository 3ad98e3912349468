import { memoizeByArguments } from '../memoize';
import { getEpochMs } from '../timestamp';
import { FIELD_VALUE_KEY, FIELDS, getCollection, MAYDAYS } from './collections';
import {
  findRecord,
  getCommandRecordLists,
  type IncidentData,
  type RecordList,
} from './incidentData';
import { compareBySequence, getChangeSequence, readTime, type IncidentRecord } from './record';
import { isRowFilled } from './rows';

/** "Mayday cleared" in CW-F's column of actions that name no single Mayday. */
const SHARED_CLEARED_FIELD_ID = 'maydayOutcome.cleared';

const mergeMaydays = memoizeByArguments((...lists: RecordList[]): RecordList =>
  lists.flat().filter(isRowFilled).sort(compareBySequence),
);

/** Returns every Mayday of the incident, in the order in which they were declared. */
export function getMaydays(data: IncidentData): RecordList {
  return mergeMaydays(...getCommandRecordLists(data, MAYDAYS));
}

/** The shared time closes only a Mayday that was both recorded and received before it. */
function isClosedBy(mayday: IncidentRecord, sharedCleared: IncidentRecord | undefined): boolean {
  if (!sharedCleared?.values[FIELD_VALUE_KEY]) {
    return false;
  }
  const receivedAt = readTime(mayday, 'received');
  const clearedAt = readTime(sharedCleared, FIELD_VALUE_KEY);
  const isReceivedLater = receivedAt && clearedAt && getEpochMs(receivedAt) > getEpochMs(clearedAt);
  return !isReceivedLater && mayday.sequence < getChangeSequence(sharedCleared, [FIELD_VALUE_KEY]);
}

/** Returns the record of the shared "Mayday cleared" that closes `mayday`. */
export function findSharedClearedRecord(
  data: IncidentData,
  mayday: IncidentRecord,
): IncidentRecord | undefined {
  const key = { collection: getCollection('CW-F', FIELDS), id: SHARED_CLEARED_FIELD_ID };
  return data.periods
    .map(({ id }) => findRecord(data, { ...key, periodId: id }))
    .find(record => isClosedBy(mayday, record));
}

export function isMaydayOpen(data: IncidentData, mayday: IncidentRecord): boolean {
  return (
    !mayday.values.cleared && !mayday.values.struckOutAt && !findSharedClearedRecord(data, mayday)
  );
}

export function getOpenMaydays(data: IncidentData): RecordList {
  return getMaydays(data).filter(mayday => isMaydayOpen(data, mayday));
}
