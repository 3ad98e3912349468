import {
  CHECKLIST_ROLES,
  WORKSHEET_CODES,
  type ChecklistRole,
  type ChecklistTemplate,
  type WorksheetCode,
  type WorksheetTemplate,
} from '../formModel/template';
import type { Incident } from '../incident/incident';
import { getChecklistRun } from '../records/checklistRecords';
import {
  FIELDS,
  getCollection,
  getOfficersCollection,
  MAYDAYS,
  parseCollection,
  ROUNDS_COLLECTION,
  STRATEGIES,
  UNITS_COLLECTION,
} from '../records/collections';
import { getCollectionRecords, getPeriodRecords, type IncidentData } from '../records/incidentData';
import {
  getMissingHeadline,
  getMissingUnits,
  getMissingUnitsText,
} from '../rollCall/missingMembers';
import { ASSIGNMENT_COLLECTIONS } from '../roster/assignments';
import { parseTimestamp } from '../time/timestamp';
import { sumNumbers } from '../utils/arrays';
import { memoizeByArguments, memoizeByIdentity } from '../utils/memoize';
import { compareEvents, createEvent, mergeEvents, type TimelineEvent } from './event';
import { getRunEvents } from './logEvents';
import { getRollCallEvents } from './rollCallEvents';
import { getUnitEvents } from './unitEvents';
import { getFieldEvents, getStrategyEvents, getTableEvents } from './worksheetEvents';

interface TemplateCatalog {
  getWorksheetTemplate: (code: WorksheetCode) => WorksheetTemplate;
  getChecklistTemplate: (role: ChecklistRole) => ChecklistTemplate;
}

type EventList = readonly TimelineEvent[];

/** The collections whose events come from `getUnitEvents` and `getRollCallEvents`. */
const ROSTER_COLLECTIONS = [...ASSIGNMENT_COLLECTIONS, UNITS_COLLECTION, ROUNDS_COLLECTION];

const INCIDENT_EVENT = { category: 'command', source: 'Incident', formCodes: [] } as const;

/** The Board also writes a strategy to CW-H's Mode, and a PAR to CW-F's "PAR after change". */
function isDuplicateEvent({ timeTarget, at }: TimelineEvent, data: IncidentData): boolean {
  const hasSameTime = (event: TimelineEvent): boolean => (event.originalAt ?? event.at) === at;
  switch (timeTarget?.recordKey.id) {
    case 'protectiveActions.mode': {
      const strategies = getCollectionRecords(data, getCollection('CW-H', STRATEGIES));
      return getStrategyEvents(data.periods, strategies).some(hasSameTime);
    }
    case 'strategy.parAfterChange':
      return getRollCallEvents(data).some(hasSameTime);
    default:
      return false;
  }
}

function getWorksheetEvents(
  data: IncidentData,
  collectionName: string,
  catalog: TemplateCatalog,
): EventList {
  const { formCode, name } = parseCollection(collectionName);
  const code = WORKSHEET_CODES.find(item => item === formCode);
  if (!code || ROSTER_COLLECTIONS.includes(collectionName)) {
    return [];
  }
  const collection = getCollectionRecords(data, collectionName);
  if (name === STRATEGIES) {
    return getStrategyEvents(data.periods, collection);
  }
  const template = catalog.getWorksheetTemplate(name === MAYDAYS ? 'CW-F' : code);
  if (name === FIELDS) {
    return getFieldEvents(template, data.periods, collection).filter(
      event => !isDuplicateEvent(event, data),
    );
  }
  const table = template.tables.find(({ id }) => id === name);
  return table ? getTableEvents(template, table, data.periods, collection) : [];
}

function getLogEventLists(data: IncidentData, catalog: TemplateCatalog): EventList[] {
  return data.periods.flatMap(period =>
    CHECKLIST_ROLES.map(role => {
      const run = getChecklistRun(data, { periodId: period.id, role });
      const officers = getPeriodRecords(data, period.id, getOfficersCollection(role));
      return run ? getRunEvents(catalog.getChecklistTemplate(role), period, run, officers) : [];
    }),
  );
}

/** Returns the start of each period, and each closing and reopening of the incident. */
const getIncidentEvents = memoizeByIdentity(({ periods, revisions }: Incident): EventList => [
  ...periods.map(({ id, index, start }) =>
    createEvent({
      ...INCIDENT_EVENT,
      id,
      periodId: id,
      at: start,
      sequence: 0,
      text: `OP ${index} starts`,
    }),
  ),
  ...revisions
    .filter(({ values }) => 'closedAt' in values)
    .map(({ id, recordedAt, values }) =>
      createEvent({
        ...INCIDENT_EVENT,
        id,
        periodId: periods.at(-1)!.id,
        at: parseTimestamp(values.closedAt) ?? recordedAt,
        sequence: Number.MAX_SAFE_INTEGER,
        text: values.closedAt ? 'Incident closed' : 'Incident reopened',
      }),
    ),
]);

function getMissingAtCloseEvents({ closedAt, periods }: Incident, data: IncidentData): EventList {
  const units = closedAt ? getMissingUnits(data) : [];
  if (!closedAt || units.length === 0) {
    return [];
  }
  const event = createEvent({
    id: 'missingAtClose',
    periodId: periods.at(-1)!.id,
    at: closedAt,
    sequence: Number.MAX_SAFE_INTEGER,
    category: 'par',
    text: `Closed with ${getMissingHeadline(units)}: ${getMissingUnitsText(units)}`,
    source: 'Roll call',
    formCodes: ['PAR'],
    tone: 'danger',
  });
  return [event];
}

/** Each list is recomputed only when its own records change. */
const getEventLists = memoizeByArguments(
  (catalog: TemplateCatalog, incident: Incident, data: IncidentData): EventList[] => [
    getIncidentEvents(incident),
    getMissingAtCloseEvents(incident, data),
    getUnitEvents(data),
    getRollCallEvents(data),
    ...Object.keys(data.collections).map(name => getWorksheetEvents(data, name, catalog)),
    ...getLogEventLists(data, catalog),
  ],
);

export function countEvents(
  catalog: TemplateCatalog,
  incident: Incident,
  data: IncidentData,
): number {
  return sumNumbers(getEventLists(catalog, incident, data).map(events => events.length));
}

/** An edit changes few events, and sorting all of them again would be most of its cost. */
const previousTimelines = new WeakMap<Incident, EventList>();

/** Returns every event of the incident, oldest first. */
export const getTimeline = memoizeByArguments(
  (catalog: TemplateCatalog, incident: Incident, data: IncidentData): EventList => {
    const addedEvents = new Set(getEventLists(catalog, incident, data).flat());
    const unchangedEvents = (previousTimelines.get(incident) ?? []).filter(event =>
      addedEvents.delete(event),
    );
    const timeline = mergeEvents(unchangedEvents, [...addedEvents].sort(compareEvents));
    previousTimelines.set(incident, timeline);
    return timeline;
  },
);
