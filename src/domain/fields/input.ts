import moment from 'moment';
import type { Field } from '../template';
import { formatTime, getCurrentTimestamp, toTimestamp, type Timestamp } from '../timestamp';
import type { FieldValue } from '../worksheet';
import { parseCount } from './count';
import { formatMinuteOfDay, parseMinuteOfDay, wrapToDay } from './timeOfDay';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

/** How far a typed time may lie ahead of the clock before it is read as yesterday's. */
const CLOCK_TOLERANCE_MINUTES = 60;

/** How far a corrected time may lie ahead of the timestamp that it replaces. */
const CORRECTION_TOLERANCE_MINUTES = 12 * 60;

/** Returns null for any other text, which a `timestamp` field holds while it is being typed. */
export function parseTimestamp(value: FieldValue | undefined): Timestamp | null {
  const isTimestamp =
    typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
  return isTimestamp ? value : null;
}

export function isTextField({ type }: Field): boolean {
  return type === 'text' || type === 'multiline';
}

export function isTimeField(field: Field): boolean {
  return !field.formula && (field.format === 'time' || field.format === 'timestamp');
}

export function getNowValue(field: Field): string {
  const now = getCurrentTimestamp();
  return field.format === 'timestamp' ? now : formatTime(now);
}

export function getInputText(field: Field, value: FieldValue | undefined): string {
  const timestamp = field.format === 'timestamp' ? parseTimestamp(value) : null;
  if (timestamp) {
    return formatTime(timestamp);
  }
  return typeof value === 'string' ? value : '';
}

/** Chooses the date for a typed time: near the timestamp that it corrects, or else just past. */
function resolveTimestamp(minuteOfDay: number, previousTimestamp: Timestamp | null): Timestamp {
  const reference = previousTimestamp ? moment.parseZone(previousTimestamp) : moment();
  const tolerance = previousTimestamp ? CORRECTION_TOLERANCE_MINUTES : CLOCK_TOLERANCE_MINUTES;
  const referenceMinute = reference.hours() * 60 + reference.minutes();
  const offsetMinutes = tolerance - wrapToDay(referenceMinute + tolerance - minuteOfDay);
  if (previousTimestamp && offsetMinutes === 0) {
    return previousTimestamp;
  }
  return toTimestamp(reference.startOf('minute').add(offsetMinutes, 'minutes'));
}

/** Returns the value to store on blur. Text that does not parse stays as typed. */
export function normalizeInput(field: Field, text: string, valueAtFocus?: FieldValue): string {
  if (field.format === 'count') {
    return String(parseCount(text) ?? text);
  }
  const minuteOfDay = isTimeField(field) ? parseMinuteOfDay(text) : null;
  if (minuteOfDay === null) {
    return text;
  }
  return field.format === 'timestamp'
    ? resolveTimestamp(minuteOfDay, parseTimestamp(valueAtFocus))
    : formatMinuteOfDay(minuteOfDay);
}
