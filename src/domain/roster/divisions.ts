import type { BoardTarget } from '../board/kinds';
import { DIVISIONS, getCollection } from '../records/collections';
import { writeRecord, type Edit } from '../records/edit';
import { getCommandRecordLists, type IncidentData, type RecordList } from '../records/incidentData';
import { compareBySequence, readText, type IncidentRecord } from '../records/record';
import { appendRow } from '../records/rows';
import { getUnitKey } from '../text/names';
import { memoizeByArguments } from '../utils/memoize';

interface Division {
  record: IncidentRecord;
  name: string;
  supervisor: string;
  channel: string;
}

function readDivision(record: IncidentRecord): Division {
  const [name = '', supervisor = '', channel = ''] = ['name', 'supervisor', 'channel'].map(key =>
    readText(record, key).trim(),
  );
  return { record, name, supervisor, channel };
}

/** Of two rows with one name, the one with the higher sequence is kept. */
const indexDivisions = memoizeByArguments((...lists: RecordList[]) => {
  const divisions = lists.flat().sort(compareBySequence).map(readDivision);
  return new Map(divisions.filter(({ name }) => name).map(item => [getUnitKey(item.name), item]));
});

function getDivisionsByKey(data: IncidentData): ReadonlyMap<string, Division> {
  return indexDivisions(...getCommandRecordLists(data, DIVISIONS));
}

export function findDivision(data: IncidentData, name: string): Division | undefined {
  return getDivisionsByKey(data).get(getUnitKey(name));
}

export function getDivisions(data: IncidentData): Division[] {
  return [...getDivisionsByKey(data).values()];
}

/** A division of an earlier period or another worksheet gets a new row, and keeps its old one. */
export function writeDivision(
  edit: Edit,
  { periodId, templateCode }: BoardTarget,
  values: Omit<Division, 'record'>,
): void {
  const collection = getCollection(templateCode, DIVISIONS);
  const record = findDivision(edit.data, values.name)?.record;
  if (record?.periodId === periodId && record.collection === collection) {
    writeRecord(edit, record, { supervisor: values.supervisor, channel: values.channel });
  } else {
    appendRow(edit, { periodId, collection }, values);
  }
}
