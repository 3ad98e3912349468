import type { FormCode } from '../formModel/template';
import { COMMAND_WORKSHEET_CODES, FIELDS, getCollection } from '../records/collections';
import type { Collection, IncidentData, RecordList } from '../records/incidentData';
import {
  compareBySequence,
  formatRecordKey,
  getChangeSequence,
  type IncidentRecord,
} from '../records/record';
import {
  getStruckRevisionIds,
  readRecordedTime,
  type RecordedTime,
  type TimeTarget,
} from '../records/timeHistory';
import type { FormTarget } from '../search/searchDocument';
import { getEpochMs, type Timestamp } from '../time/timestamp';

export type EventCategory = 'log' | 'units' | 'par' | 'worksheets' | 'command';

export interface EventDescription {
  category: EventCategory;
  /** A self-contained description: "Patient 107, Red, departed for St. Anne". */
  text: string;
  /** Where it was recorded: "CW-F · Benchmarks". */
  source: string;
  /** Every form whose values are in `text` or `source`. An export without one omits the event. */
  formCodes: readonly FormCode[];
  tone?: 'success' | 'danger';
  /** The box or log line that shows the event. */
  formTarget?: FormTarget;
}

/** One line of the timeline. It is derived from the records and never stored. */
export interface TimelineEvent extends EventDescription, Partial<RecordedTime> {
  id: string;
  periodId: string;
  at: Timestamp;
  epochMs: number;
  /** Orders events of the same instant. */
  sequence: number;
  /** Absent when the time is edited elsewhere, as a period's start is. */
  timeTarget?: TimeTarget;
}

/** These keys date an observation, so a different time in a later period is a new event. */
const OBSERVATION_KEYS = ['value', 'seen', 'lastUpdated'];

export function createEvent(event: Omit<TimelineEvent, 'epochMs'>): TimelineEvent {
  return Object.assign(event, { epochMs: getEpochMs(event.at) });
}

export function compareEvents(first: TimelineEvent, second: TimelineEvent): number {
  return first.epochMs - second.epochMs || compareBySequence(first, second);
}

/** Merges two lists that are sorted by `compareEvents`. */
export function mergeEvents(first: TimelineEvent[], second: TimelineEvent[]): TimelineEvent[] {
  const merged = [];
  let secondIndex = 0;
  for (const event of first) {
    while (secondIndex < second.length && compareEvents(second[secondIndex]!, event) < 0) {
      merged.push(second[secondIndex++]!);
    }
    merged.push(event);
  }
  return merged.concat(second.slice(secondIndex));
}

/** Returns an event for the time at `valueKey`, and one for each time that was struck out there. */
export function readTimeEvents(
  record: IncidentRecord,
  valueKey: string,
  describeEvent: () => EventDescription,
): TimelineEvent[] {
  const events = [];
  for (const struckRevisionId of [...getStruckRevisionIds(record.values, valueKey), undefined]) {
    const isPresent = struckRevisionId !== undefined || valueKey in record.values;
    const time = isPresent && readRecordedTime(record, valueKey, struckRevisionId);
    if (time) {
      events.push(
        createEvent({
          ...describeEvent(),
          ...time,
          id: `${formatRecordKey(record)}/${valueKey}/${struckRevisionId ?? ''}`,
          periodId: record.periodId,
          sequence: getChangeSequence(record, [valueKey]),
          timeTarget: { recordKey: record, valueKey, struckRevisionId },
        }),
      );
    }
  }
  return events;
}

/**
 * Returns the events of one collection across all periods. A time that a later period's version of
 * its record repeats is one event, which a correction of that version replaces.
 */
export function readCollectionEvents(
  periods: IncidentData['periods'],
  collection: Collection,
  readPeriodEvents: (records: RecordList) => readonly TimelineEvent[],
): readonly TimelineEvent[] {
  const lists = periods.flatMap(({ id }) =>
    collection[id] ? [readPeriodEvents(collection[id])] : [],
  );
  if (lists.length <= 1) {
    return lists[0] ?? [];
  }
  const eventsByRecordId = new Map<string, TimelineEvent[]>();
  for (const event of lists.flat()) {
    const recordId = event.timeTarget!.recordKey.id;
    const recordEvents = eventsByRecordId.get(recordId) ?? [];
    const index = recordEvents.findIndex(earlier => isSameEvent(earlier, event));
    if (index === -1) {
      recordEvents.push(event);
    } else if (recordEvents[index]!.at !== event.at) {
      recordEvents[index] = event;
    }
    eventsByRecordId.set(recordId, recordEvents);
  }
  return [...eventsByRecordId.values()].flat();
}

function isSameEvent(earlier: TimelineEvent, later: TimelineEvent): boolean {
  const { valueKey } = later.timeTarget!;
  const isCorrection = earlier.at === later.originalAt && !OBSERVATION_KEYS.includes(valueKey);
  return (
    earlier.periodId !== later.periodId &&
    earlier.timeTarget!.valueKey === valueKey &&
    (earlier.at === later.at || isCorrection)
  );
}

/** What the IC's ICS 214 can include: no log line, and no table row such as a patient's. */
export function isCommandEvent({ category, timeTarget }: TimelineEvent): boolean {
  if (category !== 'worksheets') {
    return category !== 'log';
  }
  const collection = timeTarget?.recordKey.collection;
  return COMMAND_WORKSHEET_CODES.some(code => collection === getCollection(code, FIELDS));
}
