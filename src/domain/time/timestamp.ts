import moment from 'moment';
import { getDeviceUtcOffset, toDeviceTime } from './deviceZone';
import { MS_PER_MINUTE } from './duration';

/** ISO 8601 with milliseconds. A time that prints has the UTC offset where it was recorded. */
export type Timestamp = string;

export function toTimestamp(time: moment.Moment): Timestamp {
  return time.toISOString(true);
}

export function getCurrentTimestamp(): Timestamp {
  return toTimestamp(toDeviceTime(Date.now()));
}

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

/** Returns null for any other value, such as a time that is still being typed. */
export function parseTimestamp(value: unknown): Timestamp | null {
  const isTimestamp =
    typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
  return isTimestamp ? value : null;
}

/** Timestamps with different offsets do not sort as strings; compare this value instead. */
export function getEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

/** Drops the seconds, which are never typed or printed. */
export function getEpochMinute(timestamp: Timestamp): number {
  return Math.floor(getEpochMs(timestamp) / MS_PER_MINUTE);
}

/** False for a timestamp that was recorded in another time zone. */
export function hasDeviceOffset(timestamp: Timestamp): boolean {
  return moment.parseZone(timestamp).utcOffset() === getDeviceUtcOffset(getEpochMs(timestamp));
}

export function isSameMinute(first: Timestamp, second: Timestamp): boolean {
  return getEpochMinute(first) === getEpochMinute(second);
}

/** Formats in the stored offset, so the result does not depend on the device's time zone. */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)} ${formatTime(timestamp)}`;
}

/** Returns `YYYY-MM-DD`. */
export function formatDate(timestamp: Timestamp): string {
  return timestamp.slice(0, 10);
}

/** Returns `HH:mm`. Search formats every stored time, for which `moment` is too slow. */
export function formatTime(timestamp: Timestamp): string {
  return timestamp.slice(11, 16);
}

/** The time for a timestamp of today, otherwise the date. Both are in the device's time zone. */
export function formatRecentTime(timestamp: Timestamp, nowMs: number): string {
  const time = toDeviceTime(getEpochMs(timestamp));
  const date = time.format('YYYY-MM-DD');
  return date === toDeviceTime(nowMs).format('YYYY-MM-DD') ? time.format('HH:mm') : date;
}

/** Returns `±HH:mm`. */
export function getUtcOffset(timestamp: Timestamp): string {
  return timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
}
