import moment from 'moment';
import type { PeriodRange } from '../incident/incident';
import { toDeviceTime } from './deviceZone';
import { MS_PER_HOUR, MS_PER_MINUTE } from './duration';
import { formatMinuteOfDay, parseMinuteOfDay } from './timeOfDay';
import {
  formatDateTime,
  getEpochMinute,
  getEpochMs,
  getUtcOffset,
  hasDeviceOffset,
  type Timestamp,
} from './timestamp';

/** A time further than this before the period's start means that the period is an exercise. */
const MAX_LEAD_MS = 6 * MS_PER_HOUR;

const DATED_TIME_PATTERN = /^\s*(\d{4}-\d\d-\d\d)\s+(.+)$/;

const LEADING_TIME_PATTERN =
  /^\s*(\d{1,2}(?:[:.]?\d{2})?(?: ?[ap]\.?m\.?| ?h(?:rs?)?)?)[,:;–—-]?\s+[–—-]?\s*(\S[\s\S]*)$/i;

interface TypedTimeContext {
  typedAt: Timestamp;
  period: PeriodRange;
  /** The time that the text replaces. */
  replacedTime?: Timestamp | null;
  /** The start of the span that the time ends. */
  spanStart?: Timestamp | null;
  isPlanned?: boolean;
}

/**
 * Returns the instants at which the wall clock shows `time` (`HH:mm`) on `date`: two in the hour
 * that repeats when clocks go back. For a `reference` from another zone, only its offset is known.
 */
function findInstants(date: string, time: string, reference: Timestamp): Timestamp[] {
  const offsets = hasDeviceOffset(reference)
    ? [-1, 1].map(dayCount =>
        toDeviceTime(moment.utc(`${date}T${time}`).add(dayCount, 'days').valueOf()).format('Z'),
      )
    : [getUtcOffset(reference)];
  const candidates = [...new Set(offsets)].map(offset => `${date}T${time}:00.000${offset}`);
  const validInstants = candidates.length > 1 ? candidates.filter(hasDeviceOffset) : candidates;
  // A time in the hour that a DST transition skips keeps its typed wall-clock time.
  return validInstants.length > 0 ? validInstants : candidates.slice(0, 1);
}

/** Returns the instants of `time` on the day of `reference` and on both adjacent days, in order. */
function findNearbyInstants(time: string, reference: Timestamp): Timestamp[] {
  return [-1, 0, 1].flatMap(dayCount => {
    const date = moment.parseZone(reference).add(dayCount, 'days').format('YYYY-MM-DD');
    return findInstants(date, time, reference);
  });
}

/** Ignores the seconds of `reference`, which a typed time does not have. */
function getMsAfter(instant: Timestamp, reference: Timestamp): number {
  return getEpochMs(instant) - getEpochMinute(reference) * MS_PER_MINUTE;
}

/** Returns the first of `instants` on a tie. */
function findLowestCostInstant(
  instants: Timestamp[],
  getCost: (instant: Timestamp) => number,
): Timestamp {
  return instants.reduce((best, instant) => (getCost(instant) < getCost(best) ? instant : best));
}

function findNearestInstant(instants: Timestamp[], reference: Timestamp): Timestamp {
  return findLowestCostInstant(instants, instant => Math.abs(getMsAfter(instant, reference)));
}

/** Searches after (`direction` 1) or before (-1) `reference`, with a tolerance of one hour. */
function findInstantInDirection(time: string, reference: Timestamp, direction: 1 | -1): Timestamp {
  return findLowestCostInstant(findNearbyInstants(time, reference), instant => {
    const distanceMs = direction * getMsAfter(instant, reference);
    if (distanceMs >= 0) {
      return distanceMs;
    }
    // In the repeated hour, an instant in `direction` is within an hour too, and must cost less.
    return distanceMs >= -MS_PER_HOUR ? MS_PER_HOUR - distanceMs : Infinity;
  });
}

/** In a period of several days, only the day of `bound` and the adjacent days are candidates. */
function findInstantNearestToPeriod(
  time: string,
  period: PeriodRange,
  bound: Timestamp,
): Timestamp {
  return findLowestCostInstant(findNearbyInstants(time, bound), instant =>
    Math.max(0, -getMsAfter(instant, period.start), getMsAfter(instant, period.end)),
  );
}

function chooseDate(time: string, context: TypedTimeContext): Timestamp {
  const { typedAt, period, replacedTime, spanStart, isPlanned } = context;
  if (replacedTime) {
    const instant = findNearestInstant(findNearbyInstants(time, replacedTime), replacedTime);
    return formatDateTime(instant) === formatDateTime(replacedTime) ? replacedTime : instant;
  }
  if (spanStart) {
    return findInstantInDirection(time, spanStart, 1);
  }
  const nearest = findNearestInstant(findNearbyInstants(time, typedAt), typedAt);
  const hasPeriodEnded = getEpochMs(typedAt) >= getEpochMs(period.end);
  if (hasPeriodEnded && Math.abs(getMsAfter(nearest, typedAt)) > MS_PER_HOUR) {
    return findInstantNearestToPeriod(time, period, period.end);
  }
  const instant = findInstantInDirection(time, typedAt, isPlanned ? 1 : -1);
  return getMsAfter(instant, period.start) < -MAX_LEAD_MS
    ? findInstantNearestToPeriod(time, period, period.start)
    : instant;
}

/** Resolves "1430", "2:30 pm" or "2027-01-09 14:30". Returns null when `text` is not a time. */
export function resolveTypedTime(text: string, context: TypedTimeContext): Timestamp | null {
  const [, date, timeText = text] = DATED_TIME_PATTERN.exec(text) ?? [];
  const minuteOfDay = parseMinuteOfDay(timeText);
  if (minuteOfDay === null || (date && !moment.utc(date).isValid())) {
    return null;
  }
  const time = formatMinuteOfDay(minuteOfDay);
  const reference = context.replacedTime ?? context.typedAt;
  return date
    ? findNearestInstant(findInstants(date, time, reference), reference)
    : chooseDate(time, context);
}

/** Splits "0911 water on the fire". Returns null unless `text` is a time followed by more text. */
export function splitLeadingTime(
  text: string,
  context: TypedTimeContext,
): { at: Timestamp; text: string } | null {
  const [, timeText, remainingText] = LEADING_TIME_PATTERN.exec(text) ?? [];
  const at = timeText && resolveTypedTime(timeText, context);
  return at && remainingText ? { at, text: remainingText } : null;
}
