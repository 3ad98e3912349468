import { findField, getTableRowFields } from '../fields/templateFields';
import type { Field, TemplateTable, WorksheetCode, WorksheetTemplate } from '../formModel/template';
import { FIELD_VALUE_KEY, getCollection, parseCollection } from '../records/collections';
import {
  type Collection,
  flattenCollection,
  type IncidentData,
  type RecordList,
} from '../records/incidentData';
import { readIds, readText, type IncidentRecord } from '../records/record';
import { isRowFilled } from '../records/rows';
import { getChoiceChanges } from '../records/timeHistory';
import { groupItems } from '../utils/arrays';
import { memoizeByArguments } from '../utils/memoize';
import {
  createEvent,
  readCollectionEvents,
  readTimeEvents,
  type EventCategory,
  type EventDescription,
  type TimelineEvent,
} from './event';
import { formatPhrase } from './phrases';

type Periods = IncidentData['periods'];
type Box = Pick<Field, 'id' | 'section'>;

/** The one-of groups that hold a changing status, as opposed to a fixed fact, and their names. */
const STATUS_CHOICES: Record<string, string> = {
  'CW-A/sizeUp.commandType': 'Command type',
  'CW-F/sizeUp.showing': 'Showing',
  'CW-F/sizeUp.occupants': 'Occupants',
  'CW-H/product.release': 'Product release',
  'CW-H/protectiveActions.mode': 'Mode of operation',
  'CW-L/threat.status': 'Suspect status',
  'CW-L/threat.accessToVictims': 'Suspect has access to victims',
  'CS-P/setup.jic': 'Joint Information Center',
  'CA-1/decision.selectedType': 'Incident complexity',
  'CA-1/decision.trend': 'Complexity trend',
};

/** The one table column that holds a changing status. */
const ZONE_COLUMN = { collection: 'CW-L/areas', key: 'zone' };

function isEventTime(field: Field | undefined): field is Field {
  return field?.format === 'time' && !field.isPlanned && !field.formula;
}

function getCategory(code: WorksheetCode, field: Box): EventCategory {
  if (field.id.startsWith('mayday') || field.section === 'strategy') {
    return 'command';
  }
  return code === 'PAR' ? 'par' : 'worksheets';
}

/** `template` is CW-F for a Mayday of a command worksheet that has no such table. */
function describeBox(
  template: WorksheetTemplate,
  record: IncidentRecord,
  field: Box,
  text: string,
): EventDescription {
  const code = parseCollection(record.collection).formCode as WorksheetCode;
  const section = template.sections.find(({ id }) => id === field.section);
  const isOnForm = code === template.code && !record.values.struckOutAt;
  return {
    category: getCategory(code, field),
    text,
    source: `${code} · ${section?.title}`,
    formCodes: [code],
    tone: /^mayday\.\d+\.received$/.test(field.id) ? 'danger' : undefined,
    formTarget: isOnForm ? { templateCode: code, targetFieldId: field.id } : undefined,
  };
}

/** Returns one event for each change of the choice at `valueKey`. `versions` is in period order. */
function readChoiceEvents(
  versions: RecordList,
  valueKey: string,
  describeChoice: (record: IncidentRecord, optionId: string) => EventDescription,
): TimelineEvent[] {
  const events = [];
  let previousOptionId: string | undefined;
  for (const record of versions) {
    const changes = getChoiceChanges(record).filter(({ choiceKey }) => choiceKey === valueKey);
    for (const { optionId, sequence, timeKey, time } of changes) {
      if (optionId !== previousOptionId || time.struckOutAt) {
        events.push(
          createEvent({
            ...describeChoice(record, optionId),
            ...time,
            id: `${record.id}/${timeKey}`,
            periodId: record.periodId,
            sequence,
            timeTarget: { recordKey: record, valueKey: timeKey },
          }),
        );
      }
      previousOptionId = time.struckOutAt ? previousOptionId : optionId;
    }
  }
  return events;
}

function groupVersions(periods: Periods, collection: Collection): RecordList[] {
  const records = flattenCollection(periods, collection);
  return [...groupItems(records, record => record.id).values()];
}

function readStatusEvents(template: WorksheetTemplate, versions: RecordList): TimelineEvent[] {
  const statusName = STATUS_CHOICES[`${template.code}/${versions[0]!.id}`];
  if (!statusName) {
    return [];
  }
  return readChoiceEvents(versions, FIELD_VALUE_KEY, (record, optionId) => {
    const field = findField(template, optionId)!;
    return describeBox(template, record, field, `${statusName}: ${field.label}`);
  });
}

function readZoneEvents(template: WorksheetTemplate, versions: RecordList): TimelineEvent[] {
  return readChoiceEvents(versions.filter(isRowFilled), ZONE_COLUMN.key, (row, optionId) => {
    const field = findField(template, `areas.${row.position}.${optionId}`)!;
    const areaName = readText(row, 'name').trim() || field.row!.label;
    return describeBox(template, row, field, `${areaName}: ${field.label} zone`);
  });
}

const readPeriodFieldEvents = memoizeByArguments(
  (template: WorksheetTemplate, records: RecordList) =>
    records.flatMap(record => {
      const field = findField(template, record.id);
      if (!isEventTime(field)) {
        return [];
      }
      return readTimeEvents(record, FIELD_VALUE_KEY, () => {
        const labels: Record<string, string | undefined> = {
          label: field.label,
          row: field.row?.label,
        };
        const text = formatPhrase(template.code, field.id, name => {
          const siblingId = field.id.replace(/\w+$/, name);
          const sibling = records.find(({ id }) => id === siblingId);
          return labels[name] ?? readText(sibling, FIELD_VALUE_KEY).trim();
        });
        return describeBox(template, record, field, text);
      });
    }),
);

/** Returns the events of a worksheet's fields outside tables. */
export const getFieldEvents = memoizeByArguments(
  (template: WorksheetTemplate, periods: Periods, collection: Collection) => [
    ...readCollectionEvents(periods, collection, records =>
      readPeriodFieldEvents(template, records),
    ),
    ...groupVersions(periods, collection).flatMap(versions => readStatusEvents(template, versions)),
  ],
);

/** Returns the fields of the table's first row by column id. Every row has the same columns. */
const getColumns = memoizeByArguments((template: WorksheetTemplate, table: TemplateTable) => {
  const fields = getTableRowFields(template, table.id, 1);
  const byId = new Map(fields.map(field => [field.id.slice(field.row!.id.length + 1), field]));
  return { byId, eventTimes: [...byId].filter(([, field]) => isEventTime(field)) };
});

const readRowEvents = memoizeByArguments(
  (template: WorksheetTemplate, table: TemplateTable, row: IncidentRecord) => {
    const columns = getColumns(template, table);
    const readColumn = (name: string): string =>
      columns.byId.get(readIds(row, name)[0] ?? '')?.label ?? readText(row, name).trim();

    return columns.eventTimes.flatMap(([key, column]) =>
      readTimeEvents(row, key, () => {
        const labels: Record<string, string> = {
          label: column.label,
          row: `${table.rowLabel} ${row.position}`,
        };
        const text = formatPhrase(
          template.code,
          `${table.id}.${key}`,
          name => labels[name] ?? readColumn(name),
        );
        return describeBox(
          template,
          row,
          { id: `${table.id}.${row.position}.${key}`, section: column.section },
          text,
        );
      }),
    );
  },
);

export const getTableEvents = memoizeByArguments(
  (template: WorksheetTemplate, table: TemplateTable, periods: Periods, collection: Collection) => {
    const timeEvents = readCollectionEvents(periods, collection, rows =>
      rows.flatMap(row => readRowEvents(template, table, row)),
    );
    const hasZones = getCollection(template.code, table.id) === ZONE_COLUMN.collection;
    const zoneVersions = hasZones ? groupVersions(periods, collection) : [];
    return timeEvents.concat(zoneVersions.flatMap(versions => readZoneEvents(template, versions)));
  },
);

function describeStrategy(record: IncidentRecord, mode: string | undefined): EventDescription {
  const { formCode } = parseCollection(record.collection);
  const isInitial = record.position === 1;
  const texts = isInitial
    ? { known: `Strategy declared: ${mode}`, unknown: 'Strategy declared' }
    : { known: `Strategy changed to ${mode}`, unknown: 'Strategy changed' };
  const text = mode ? texts.known : texts.unknown;
  return { category: 'command', text, source: `${formCode} · Strategy`, formCodes: [formCode] };
}

/** A strategy that was checked on the form without a time is dated by its check. */
function readStrategyEvents(record: IncidentRecord): TimelineEvent[] {
  const [mode] = readIds(record, 'mode');
  const timedEvents = readTimeEvents(record, 'at', () => describeStrategy(record, mode));
  if (timedEvents.length > 0) {
    return timedEvents;
  }
  const checkEvents = readChoiceEvents([record], 'mode', describeStrategy);
  const currentEvent = mode && checkEvents.filter(event => !event.struckOutAt).at(-1);
  return checkEvents.filter(event => event.struckOutAt || event === currentEvent);
}

export const getStrategyEvents = memoizeByArguments((periods: Periods, collection: Collection) =>
  readCollectionEvents(periods, collection, records => records.flatMap(readStrategyEvents)),
);
