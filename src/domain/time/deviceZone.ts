import moment from 'moment';
import { memoize } from '../utils/memoize';
import { MS_PER_DAY } from './duration';

// Hermes caches the time zone that `Date` uses, so `moment()` stays in the old zone after the
// device moves to another. A new Intl formatter reads the zone from the system.

type OffsetReader = (minuteStartMs: number) => number;

/** A reader keeps the zone it was created in, and is too slow to create for each list row. */
let cachedReader: { epochSeconds: number; readOffset: OffsetReader } | null = null;

function createOffsetReader(): OffsetReader {
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return memoize(minuteStartMs =>
    moment.utc(formatter.format(minuteStartMs), 'M/D/YYYY h:mm A').diff(minuteStartMs, 'minutes'),
  );
}

/** The UTC offset, in minutes, of the device's current time zone at `epochMs`. */
export function getDeviceUtcOffset(epochMs: number): number {
  const epochSeconds = Math.floor(Date.now() / 1000);
  if (cachedReader?.epochSeconds !== epochSeconds) {
    cachedReader = { epochSeconds, readOffset: createOffsetReader() };
  }
  return cachedReader.readOffset(moment.utc(epochMs).startOf('minute').valueOf());
}

/** Replaces `moment(epochMs)`. The result has a fixed offset, which `add` does not change. */
export function toDeviceTime(epochMs: number): moment.Moment {
  return moment.utc(epochMs).utcOffset(getDeviceUtcOffset(epochMs));
}

/**
 * Replaces `moment(wallClock)` for an ISO 8601 date and time without an offset. A time that a DST
 * transition repeats or skips takes the offset from before the transition, as it does in `Date`.
 */
export function parseDeviceTime(wallClock: string): moment.Moment {
  const utcMs = moment.utc(wallClock).valueOf();
  const applyOffset = (offset: number): number =>
    moment.utc(utcMs).subtract(offset, 'minutes').valueOf();
  const offsetBefore = getDeviceUtcOffset(utcMs - MS_PER_DAY);
  const offsetAfter = getDeviceUtcOffset(utcMs + MS_PER_DAY);
  const validOffset = [offsetBefore, offsetAfter].find(
    offset => getDeviceUtcOffset(applyOffset(offset)) === offset,
  );
  return toDeviceTime(applyOffset(validOffset ?? offsetBefore));
}
