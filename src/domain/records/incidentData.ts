import type { OperationalPeriod } from '../incident/incident';
import { groupItems } from '../utils/arrays';
import { memoizeByArguments } from '../utils/memoize';
import { COMMAND_WORKSHEET_CODES, getCollection } from './collections';
import { sortBySequence, type IncidentRecord, type RecordKey } from './record';

/** Ordered by sequence. */
export type RecordList = readonly IncidentRecord[];

/** Keyed by period id. */
export type Collection = Readonly<Record<string, RecordList>>;

/** Every record of one incident. An edit keeps the identity of whatever it does not change. */
export interface IncidentData {
  /** Ordered by index. Records of any other period are ignored. */
  periods: readonly OperationalPeriod[];
  /** Keyed by collection name. */
  collections: Readonly<Record<string, Collection>>;
  lastSequence: number;
}

const NO_RECORDS: RecordList = [];
const EMPTY_COLLECTION: Collection = {};

export function createIncidentData(
  periods: readonly OperationalPeriod[],
  records: readonly IncidentRecord[] = [],
): IncidentData {
  return putRecords({ periods, collections: {}, lastSequence: 0 }, records);
}

function replaceById(records: RecordList, replacements: readonly IncidentRecord[]): RecordList {
  const replacementsById = new Map(replacements.map(record => [record.id, record]));
  const updatedRecords = records.map(record => {
    const replacement = replacementsById.get(record.id);
    if (replacement) {
      replacementsById.delete(record.id);
    }
    return replacement ?? record;
  });
  return sortBySequence(updatedRecords.concat([...replacementsById.values()]));
}

/** Adds `records`, each of which replaces the record with the same key. */
export function putRecords(data: IncidentData, records: readonly IncidentRecord[]): IncidentData {
  const collections = { ...data.collections };
  for (const [name, collectionRecords] of groupItems(records, record => record.collection)) {
    const collection = { ...collections[name] };
    for (const [periodId, list] of groupItems(collectionRecords, record => record.periodId)) {
      collection[periodId] = replaceById(collection[periodId] ?? NO_RECORDS, list);
    }
    collections[name] = collection;
  }
  const lastSequence = records.reduce(
    (highest, record) => Math.max(highest, (record.revisions.at(-1) ?? record).sequence),
    data.lastSequence,
  );
  return { periods: data.periods, collections, lastSequence };
}

/** Unlike clearing a record, this also removes its key and its revisions. */
export function removeRecords(data: IncidentData, keys: readonly RecordKey[]): IncidentData {
  const collections = { ...data.collections };
  for (const { periodId, collection, id } of keys) {
    const records = collections[collection]?.[periodId] ?? NO_RECORDS;
    const remainingRecords = records.filter(record => record.id !== id);
    collections[collection] = { ...collections[collection], [periodId]: remainingRecords };
  }
  return { ...data, collections };
}

export function getPeriod(data: IncidentData, periodId: string): OperationalPeriod {
  const period = data.periods.find(({ id }) => id === periodId);
  if (!period) {
    throw new Error(`Unknown periodId "${periodId}"`);
  }
  return period;
}

export function getLatestPeriodId(data: IncidentData): string {
  return data.periods.at(-1)!.id;
}

export function getPeriodRecords(
  data: IncidentData,
  periodId: string,
  collection: string,
): RecordList {
  return data.collections[collection]?.[periodId] ?? NO_RECORDS;
}

export function findRecord(data: IncidentData, key: RecordKey): IncidentRecord | undefined {
  return getPeriodRecords(data, key.periodId, key.collection).find(({ id }) => id === key.id);
}

/** Returns every version of every record, in the order of `periods`. */
export function flattenCollection(
  periods: IncidentData['periods'],
  collection: Collection,
): IncidentRecord[] {
  return periods.flatMap(({ id }) => collection[id] ?? NO_RECORDS);
}

export function getAllRecords(data: IncidentData): IncidentRecord[] {
  return Object.values(data.collections).flatMap(collection =>
    flattenCollection(data.periods, collection),
  );
}

const selectLatestVersions = memoizeByArguments(
  (periods: IncidentData['periods'], collection: Collection): RecordList => {
    const lists = periods.map(period => collection[period.id]).filter(list => list !== undefined);
    if (lists.length <= 1) {
      return lists[0] ?? NO_RECORDS;
    }
    const latestById = new Map(lists.flat().map(record => [record.id, record]));
    return sortBySequence([...latestById.values()]);
  },
);

export function getCollectionRecords(data: IncidentData, collection: string): Collection {
  return data.collections[collection] ?? EMPTY_COLLECTION;
}

/** Returns the collection across all periods, each record in the latest period's version. */
export function getLiveRecords(data: IncidentData, collection: string): RecordList {
  return selectLatestVersions(data.periods, getCollectionRecords(data, collection));
}

/** Returns the `getLiveRecords` of the collection `name` on each command worksheet. */
export function getCommandRecordLists(data: IncidentData, name: string): RecordList[] {
  return COMMAND_WORKSHEET_CODES.map(code => getLiveRecords(data, getCollection(code, name)));
}

const getPeriodsThrough = memoizeByArguments(
  (periods: IncidentData['periods'], last: OperationalPeriod) =>
    last === periods.at(-1) ? periods : periods.filter(period => period.index <= last.index),
);

/** Leaves out the periods after `periodId`, whose work must not change how that one prints. */
export function omitLaterPeriods(data: IncidentData, periodId: string): IncidentData {
  return { ...data, periods: getPeriodsThrough(data.periods, getPeriod(data, periodId)) };
}
