import { isSameMinute, parseTimestamp, type Timestamp } from '../time/timestamp';
import { formatTimeRelativeTo } from '../time/timeText';
import { readTime, type IncidentRecord, type RecordKey, type Revision } from './record';

/** Strikes out a whole record. As a prefix, it strikes out one time; see `getStrikeOutKey`. */
export const STRUCK_OUT_KEY = 'struckOutAt';

/** Followed by a revision's id, this is the value key of the time at which it changed a choice. */
const CHOICE_TIME_PREFIX = 'chosenAt.';

/** Addresses one time of one record. */
export interface TimeTarget {
  recordKey: RecordKey;
  valueKey: string;
  /** For a time that was struck out of its box: the revision that holds it. */
  struckRevisionId?: string;
}

export interface RecordedTime {
  at: Timestamp;
  /** The first value, if it was since corrected to another minute. */
  originalAt: Timestamp | null;
  /** Whether the first value came from the device clock, as opposed to being typed. */
  wasStamped: boolean;
  struckOutAt: Timestamp | null;
}

/** The value key that holds when the time that `revisionId` wrote to `valueKey` was struck out. */
export function getStrikeOutKey(valueKey: string, revisionId: string): string {
  return `${STRUCK_OUT_KEY}.${valueKey}.${revisionId}`;
}

/** Returns the revision ids that the strike-out keys of `valueKey` among `values` name. */
export function getStruckRevisionIds(values: object, valueKey: string): string[] {
  const prefix = getStrikeOutKey(valueKey, '');
  return Object.keys(values)
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

/**
 * Returns the revisions that entered and then corrected one time, oldest first: the current time,
 * or the one that `lastRevisionId` wrote. Clearing a box ends a history, and restoring resumes it.
 */
export function getTimeRevisions(
  record: IncidentRecord,
  valueKey: string,
  lastRevisionId?: string,
): Revision[] {
  let history: Revision[] = [];
  for (const revision of record.revisions) {
    const { values } = revision;
    if (values[valueKey] === null) {
      history = [];
    } else if (parseTimestamp(values[valueKey])) {
      const restoredId = getStruckRevisionIds(values, valueKey).find(
        id => values[getStrikeOutKey(valueKey, id)] === null,
      );
      const earlier = restoredId ? getTimeRevisions(record, valueKey, restoredId) : history;
      history = [...earlier, revision];
    }
    if (revision.id === lastRevisionId) {
      break;
    }
  }
  return history;
}

export function isChoiceTimeKey(valueKey: string): boolean {
  return valueKey.startsWith(CHOICE_TIME_PREFIX);
}

export function getChoiceStrikeOutKey(timeKey: string): string {
  return `${STRUCK_OUT_KEY}.${timeKey}`;
}

/** One selection of an option in a one-of group. */
interface ChoiceChange {
  choiceKey: string;
  optionId: string;
  sequence: number;
  /** The `valueKey` of the change's TimeTarget. */
  timeKey: string;
  time: RecordedTime;
}

/** A choice has no time box. Its revision dates it, and only a correction is stored. */
export function getChoiceChanges(record: IncidentRecord): ChoiceChange[] {
  return record.revisions
    .filter(({ values }) => !Object.keys(values).some(key => key.startsWith(STRUCK_OUT_KEY)))
    .flatMap(({ id, sequence, recordedAt, values }) => {
      const timeKey = CHOICE_TIME_PREFIX + id;
      const at = readTime(record, timeKey) ?? recordedAt;
      const time = {
        at,
        originalAt: isSameMinute(at, recordedAt) ? null : recordedAt,
        wasStamped: true,
        struckOutAt: readTime(record, getChoiceStrikeOutKey(timeKey)),
      };
      return Object.entries(values).flatMap(([choiceKey, value]) =>
        Array.isArray(value) ? { choiceKey, optionId: value[0], sequence, timeKey, time } : [],
      );
    });
}

/** Returns null when the box is blank or holds text that is not a time. */
export function readRecordedTime(
  record: IncidentRecord,
  valueKey: string,
  struckRevisionId?: string,
): RecordedTime | null {
  if (isChoiceTimeKey(valueKey)) {
    return getChoiceChanges(record).find(({ timeKey }) => timeKey === valueKey)?.time ?? null;
  }
  const history = getTimeRevisions(record, valueKey, struckRevisionId);
  const at = parseTimestamp((struckRevisionId ? history.at(-1) : record)?.values[valueKey]);
  if (!at) {
    return null;
  }
  const firstAt = parseTimestamp(history[0]?.values[valueKey]) ?? at;
  const isCorrected = firstAt !== at && !isSameMinute(firstAt, at);
  const struckKey = struckRevisionId ? getStrikeOutKey(valueKey, struckRevisionId) : STRUCK_OUT_KEY;
  return {
    at,
    originalAt: isCorrected ? firstAt : null,
    wasStamped: isCorrected && isSameMinute(firstAt, history[0]!.recordedAt),
    struckOutAt: readTime(record, struckKey),
  };
}

/** Returns what follows a time wherever it is shown: "entered 14:27", "struck out 14:30". */
export function getTimeMarks(time: Pick<RecordedTime, 'at'> & Partial<RecordedTime>): string[] {
  const { at, originalAt, wasStamped, struckOutAt } = time;
  const marks = [];
  if (originalAt) {
    marks.push(`${wasStamped ? 'entered' : 'was'} ${formatTimeRelativeTo(originalAt, at)}`);
  }
  if (struckOutAt) {
    marks.push(`struck out ${formatTimeRelativeTo(struckOutAt, at)}`);
  }
  return marks;
}

/** Returns the marks as they follow a time in running text: "(entered 14:27)". */
export function formatTimeMarks(time: Parameters<typeof getTimeMarks>[0]): string[] {
  return getTimeMarks(time).map(mark => `(${mark})`);
}
