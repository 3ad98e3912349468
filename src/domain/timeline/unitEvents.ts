import type { FormCode, WorksheetCode } from '../formModel/template';
import { parseCollection, STANDBYS_COLLECTION, UNITS_COLLECTION } from '../records/collections';
import {
  type Collection,
  flattenCollection,
  getCollectionRecords,
  type IncidentData,
} from '../records/incidentData';
import { readText, type IncidentRecord } from '../records/record';
import { ASSIGNMENT_COLLECTIONS, getAssignmentColumns } from '../roster/assignments';
import { readStandbyArea, STANDBY_NAMES } from '../roster/placements';
import { groupItems } from '../utils/arrays';
import { memoizeByArguments, memoizeByIdentity } from '../utils/memoize';
import {
  readCollectionEvents,
  readTimeEvents,
  type EventDescription,
  type TimelineEvent,
} from './event';

type Periods = IncidentData['periods'];

const SOURCE = 'Board';

/** The command worksheets that print assignments in a table of their own. */
const ASSIGNMENT_TABLE_CODES = ['CW-F', 'CW-L'];

/** Returns the name that the unit of `record` had in that record's period. */
export function findUnitName(periods: Periods, units: Collection, record: IncidentRecord): string {
  const versions = periods.map(({ id }) =>
    units[id]?.find(unit => unit.id === record.values.unitId),
  );
  const periodCount = periods.findIndex(({ id }) => id === record.periodId) + 1;
  const version = versions.slice(0, periodCount).filter(Boolean).at(-1) ?? versions.find(Boolean);
  return readUnitName(version, 'unit');
}

function readUnitName(record: IncidentRecord | undefined, key: string): string {
  return readText(record, key).trim() || 'Unnamed unit';
}

function describeMove(row: IncidentRecord, key: 'in' | 'out'): EventDescription {
  const { formCode, name: tableId } = parseCollection(row.collection);
  const columns = getAssignmentColumns(row.collection);
  const division = readText(row, columns.division).trim();
  const task = readText(row, 'task').trim();
  const actions = {
    in: [division ? `to ${division}` : 'assigned', task].filter(Boolean).join(', '),
    out: row.values.rehab ? 'to Rehab' : `out of ${division || task || 'its assignment'}`,
  };
  const hasBox = ASSIGNMENT_TABLE_CODES.includes(formCode) && !row.values.struckOutAt;
  const targetFieldId = `${tableId}.${row.position}.${key}`;
  return {
    category: 'units',
    text: `${readUnitName(row, columns.name)} ${actions[key]}`,
    source: SOURCE,
    formCodes: [formCode],
    formTarget: hasBox ? { templateCode: formCode as WorksheetCode, targetFieldId } : undefined,
  };
}

const readRowEvents = memoizeByIdentity((row: IncidentRecord) => {
  const inEvents = readTimeEvents(row, 'in', () => describeMove(row, 'in'));
  const outEvents = row.values.struckOutAt
    ? []
    : readTimeEvents(row, 'out', () => describeMove(row, 'out'));
  return {
    withOut: inEvents.concat(outEvents),
    withImpliedOut: inEvents.concat(outEvents.filter(event => event.struckOutAt)),
  };
});

/** An Out at the time of the unit's next In, or of its release, is part of that event. */
function findImpliedOuts(
  unitRows: IncidentRecord[],
  unitVersions: IncidentRecord[] = [],
): IncidentRecord[] {
  const lastSequencesByIn = new Map<unknown, number>();
  for (const { sequence, values } of unitRows) {
    if (!values.struckOutAt && sequence > (lastSequencesByIn.get(values.in) ?? 0)) {
      lastSequencesByIn.set(values.in, sequence);
    }
  }
  const releaseTimes = unitVersions.map(unit => unit.values.releasedAt);

  return unitRows.filter(({ sequence, values: { out, rehab } }) => {
    const hasNextMove = (lastSequencesByIn.get(out) ?? 0) > sequence;
    return out && !rehab && (hasNextMove || releaseTimes.includes(out));
  });
}

const readUnitEvents = memoizeByArguments(
  (periods: Periods, units: Collection, standbys: Collection, ...assignments: Collection[]) => {
    const readEvents = (
      collection: Collection,
      readRecord: (record: IncidentRecord) => TimelineEvent[],
    ): readonly TimelineEvent[] =>
      readCollectionEvents(periods, collection, records => records.flatMap(readRecord));
    const rows = assignments.flatMap(collection => flattenCollection(periods, collection));
    const rowsByUnitId = groupItems(rows, row => row.values.unitId);
    const versionsByUnitId = groupItems<IncidentRecord, unknown>(
      flattenCollection(periods, units),
      ({ id }) => id,
    );
    const impliedOuts = new Set(
      [...rowsByUnitId].flatMap(([unitId, unitRows]) =>
        findImpliedOuts(unitRows, versionsByUnitId.get(unitId)),
      ),
    );

    /** A unit's name can be on the PAR form, and on each worksheet that assigns it. */
    function describeUnit(unitId: string, text: string): EventDescription {
      const collections = new Set(rowsByUnitId.get(unitId)?.map(row => row.collection));
      const formCodes: FormCode[] = [
        'PAR',
        ...Array.from(collections, name => parseCollection(name).formCode),
      ];
      return { category: 'units', text, source: SOURCE, formCodes };
    }

    function readPresence(unit: IncidentRecord): TimelineEvent[] {
      const name = readUnitName(unit, 'unit');
      return [
        ...readTimeEvents(unit, 'arrivedAt', () => describeUnit(unit.id, `${name} arrived`)),
        ...readTimeEvents(unit, 'releasedAt', () => describeUnit(unit.id, `${name} released`)),
      ];
    }

    function readStandby(standby: IncidentRecord): TimelineEvent[] {
      const area = STANDBY_NAMES[readStandbyArea(standby)];
      const text = `${findUnitName(periods, units, standby)} to ${area}`;
      return readTimeEvents(standby, 'at', () => describeUnit(readText(standby, 'unitId'), text));
    }

    function readMoves(row: IncidentRecord): TimelineEvent[] {
      const events = readRowEvents(row);
      return impliedOuts.has(row) ? events.withImpliedOut : events.withOut;
    }

    return readEvents(units, readPresence).concat(
      readEvents(standbys, readStandby),
      ...assignments.map(collection => readEvents(collection, readMoves)),
    );
  },
);

/** Returns the arrivals, moves and releases of all units. */
export function getUnitEvents(data: IncidentData): readonly TimelineEvent[] {
  return readUnitEvents(
    data.periods,
    getCollectionRecords(data, UNITS_COLLECTION),
    getCollectionRecords(data, STANDBYS_COLLECTION),
    ...ASSIGNMENT_COLLECTIONS.map(name => getCollectionRecords(data, name)),
  );
}
