import moment from 'moment';
import type { PeriodRange } from '../incident/incident';
import { MS_PER_DAY, MS_PER_HOUR } from './duration';
import { formatDateTime, formatTime, getEpochMs, getUtcOffset, type Timestamp } from './timestamp';

/** A time within this margin of the period, such as an earlier dispatch, counts as inside it. */
const PERIOD_MARGIN_MS = MS_PER_HOUR;

/** Where a list holds several UTC offsets, each of its times shows its own. */
export function hasMixedOffsets(items: readonly { at: Timestamp }[]): boolean {
  const firstOffset = getUtcOffset(items[0]?.at ?? '');
  return items.some(({ at }) => getUtcOffset(at) !== firstOffset);
}

/** The day is implied if `timestamp` is in `range` and its time of day occurs there only once. */
function isDayImplied(timestamp: Timestamp, range: PeriodRange): boolean {
  const startMs = getEpochMs(range.start) - PERIOD_MARGIN_MS;
  const endMs = getEpochMs(range.end) + PERIOD_MARGIN_MS;
  const isInRange = (epochMs: number): boolean => epochMs >= startMs && epochMs <= endMs;
  const timeMs = getEpochMs(timestamp);
  return isInRange(timeMs) && !isInRange(timeMs - MS_PER_DAY) && !isInRange(timeMs + MS_PER_DAY);
}

/**
 * Returns `23:30`; `Nov 6 23:30` where `range` does not imply the day; and either followed by
 * `UTC-05:00` where `worksheetOffsets` holds an offset other than that of `timestamp`.
 */
export function formatWorksheetTime(
  timestamp: Timestamp,
  range: PeriodRange,
  worksheetOffsets: readonly string[],
): string {
  const offset = getUtcOffset(timestamp);
  // Each keystroke formats every time of the page, so the parts are sliced instead of parsed.
  const monthIndex = Number(timestamp.slice(5, 7)) - 1;
  const day = Number(timestamp.slice(8, 10));
  return [
    !isDayImplied(timestamp, range) && `${moment.monthsShort(monthIndex)} ${day}`,
    formatTime(timestamp),
    worksheetOffsets.some(other => other !== offset) && `UTC${offset}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Like `formatDateTime`, but appends the UTC offset if it differs from that of `reference`. */
export function formatDateTimeRelativeTo(timestamp: Timestamp, reference: Timestamp): string {
  const offset = getUtcOffset(timestamp);
  return formatDateTime(timestamp) + (offset === getUtcOffset(reference) ? '' : ` UTC${offset}`);
}

/** Returns `HH:mm`, with the date and the UTC offset where they differ from `reference`. */
export function formatTimeRelativeTo(timestamp: Timestamp, reference: Timestamp): string {
  const date = timestamp.slice(0, 10);
  const offset = getUtcOffset(timestamp);
  return [
    !reference.startsWith(date) && date,
    formatTime(timestamp),
    offset !== getUtcOffset(reference) && `UTC${offset}`,
  ]
    .filter(Boolean)
    .join(' ');
}
