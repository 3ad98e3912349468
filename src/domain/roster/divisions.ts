import { memoizeByArguments } from '../memoize';
import { COMMAND_WORKSHEET_CODES, DIVISIONS, getCollection } from '../records/collections';
import { getLiveRecords, type IncidentData, type RecordList } from '../records/incidentData';
import { compareBySequence, readText, type IncidentRecord } from '../records/record';
import { getUnitKey } from './unitNames';

export interface Division {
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

/** Of two rows with one name, the later wins. */
const indexDivisions = memoizeByArguments((...lists: RecordList[]) => {
  const divisions = lists.flat().sort(compareBySequence).map(readDivision);
  return new Map(divisions.filter(({ name }) => name).map(item => [getUnitKey(item.name), item]));
});

function getDivisionsByKey(data: IncidentData): ReadonlyMap<string, Division> {
  return indexDivisions(
    ...COMMAND_WORKSHEET_CODES.map(code => getLiveRecords(data, getCollection(code, DIVISIONS))),
  );
}

export function findDivision(data: IncidentData, name: string): Division | undefined {
  return getDivisionsByKey(data).get(getUnitKey(name));
}
