import { parseCount } from '../fields/count';
import { getText } from '../fields/fieldValue';
import { parseTimestamp } from '../fields/input';
import { getRoundFieldId, getRoundNumbers, PAR_SETUP_IDS } from './parFields';
import { getLaterTimestamp } from '../lastEdit';
import { memoizeByIdentity } from '../memoize';
import { getCurrentTimestamp, getEpochMs, MS_PER_MINUTE, type Timestamp } from '../timestamp';
import type { FieldValues } from '../worksheet';

/** A time copied from dispatch can be slightly ahead of the device clock. */
const CLOCK_SKEW_MS = 5 * MS_PER_MINUTE;

/** The clock of one PAR worksheet or, merged, of a whole incident. */
export interface ParClock {
  intervalMinutes: number | null;
  /** The latest round or clock start. */
  startedAt: Timestamp | null;
  stoppedAt: Timestamp | null;
}

/** Returns null unless `text` is a whole number of minutes above 0. */
export function parseInterval(text: string): number | null {
  return parseCount(text) || null;
}

export function isInFuture(timestamp: Timestamp, nowMs: number): boolean {
  return getEpochMs(timestamp) > nowMs + CLOCK_SKEW_MS;
}

/** A future time was mistyped or predates a change of the device clock, so any other one wins. */
function findLatestTimestamp(candidates: (Timestamp | null)[]): Timestamp | null {
  const timestamps = candidates
    .filter(timestamp => timestamp !== null)
    .sort((first, second) => getEpochMs(second) - getEpochMs(first));
  return timestamps.find(timestamp => !isInFuture(timestamp, Date.now())) ?? timestamps[0] ?? null;
}

export const getWorksheetClock = memoizeByIdentity((values: FieldValues): ParClock => {
  const calledAt = getRoundNumbers(values)
    .flatMap(round => parseTimestamp(values[getRoundFieldId(round, 'calledAt')]) ?? [])
    .at(-1);
  return {
    intervalMinutes: parseInterval(getText(values, PAR_SETUP_IDS.intervalMinutes)),
    startedAt: findLatestTimestamp([
      parseTimestamp(values[PAR_SETUP_IDS.clockStartedAt]),
      calledAt ?? null,
    ]),
    stoppedAt: parseTimestamp(values[PAR_SETUP_IDS.clockStoppedAt]),
  };
});

/** `clocks` is in period order. The latest period that has an interval supplies it. */
export function mergeClocks(clocks: ParClock[]): ParClock {
  return {
    intervalMinutes: clocks.flatMap(clock => clock.intervalMinutes ?? []).at(-1) ?? null,
    startedAt: findLatestTimestamp(clocks.map(clock => clock.startedAt)),
    stoppedAt: findLatestTimestamp(clocks.map(clock => clock.stoppedAt)),
  };
}

/** A round that is called after the stop starts the clock again. */
export function isClockStopped({ startedAt, stoppedAt }: ParClock): boolean {
  return stoppedAt !== null && findLatestTimestamp([stoppedAt, startedAt]) === stoppedAt;
}

/** Returns null unless the clock is running. */
export function getDueAtMs(clock: ParClock): number | null {
  const { intervalMinutes, startedAt } = clock;
  return intervalMinutes && startedAt && !isClockStopped(clock)
    ? getEpochMs(startedAt) + intervalMinutes * MS_PER_MINUTE
    : null;
}

/** A new interval counts from the latest round, so setting it cannot reset an overdue clock. */
export function getIntervalPatch(clock: ParClock, intervalMinutes: number): FieldValues {
  const patch = { [PAR_SETUP_IDS.intervalMinutes]: String(intervalMinutes) };
  if (clock.startedAt && !isClockStopped(clock)) {
    return patch;
  }
  return {
    ...patch,
    [PAR_SETUP_IDS.clockStartedAt]: getCurrentTimestamp(),
    [PAR_SETUP_IDS.clockStoppedAt]: '',
  };
}

/** The stop never precedes the start, which is in the future after the device clock goes back. */
export function getStopClockPatch({ startedAt }: ParClock): FieldValues {
  const now = getCurrentTimestamp();
  return { [PAR_SETUP_IDS.clockStoppedAt]: getLaterTimestamp(now, startedAt ?? now) };
}
