import { CLOCK_COLLECTION, ROUNDS_COLLECTION } from '../records/collections';
import { writeRecord, type Edit } from '../records/edit';
import {
  findRecord,
  getLatestPeriodId,
  getLiveRecords,
  getPeriodRecords,
  type IncidentData,
  type RecordList,
} from '../records/incidentData';
import {
  compareBySequence,
  readText,
  readTime,
  type IncidentRecord,
  type RecordKey,
} from '../records/record';
import { formatNumber, parseCount } from '../text/counts';
import { formatDuration, MS_PER_MINUTE } from '../time/duration';
import { getEpochMs, type Timestamp } from '../time/timestamp';
import { createId } from '../utils/id';
import { memoizeByArguments } from '../utils/memoize';

const MAX_INTERVAL_MINUTES = 1440;

export const INTERVAL_ERROR = `Enter whole minutes, 1 to ${formatNumber(MAX_INTERVAL_MINUTES)}`;

/** A time copied from dispatch can be slightly ahead of the device clock. */
const CLOCK_SKEW_MS = 5 * MS_PER_MINUTE;

export interface ParClock {
  intervalMinutes: number | null;
  /** The latest round or start. Null before the first, and while the clock is stopped. */
  startedAt: Timestamp | null;
  /** Null unless a stop is the latest event. The next round starts the clock again. */
  stoppedAt: Timestamp | null;
}

interface Countdown {
  phase: 'running' | 'lastMinute' | 'overdue';
  text: string;
}

/** Returns null unless `text` is a whole number from 1 to MAX_INTERVAL_MINUTES. */
export function parseInterval(text: string): number | null {
  const minutes = parseCount(text);
  return minutes && minutes <= MAX_INTERVAL_MINUTES ? minutes : null;
}

/** The clock's other records each hold one `startedAt` or one `stoppedAt`. */
export function getIntervalKey(periodId: string): RecordKey {
  return { periodId, collection: CLOCK_COLLECTION, id: 'interval' };
}

function readStartTime(record: IncidentRecord | undefined): Timestamp | null {
  return readTime(record, 'startedAt') ?? readTime(record, 'calledAt');
}

/** The latest event is the one recorded last, regardless of its timestamp. */
const readClock = memoizeByArguments((clockRecords: RecordList, rounds: RecordList): ParClock => {
  const latestEvent = [...clockRecords, ...rounds.filter(round => !round.values.canceledAt)]
    .sort(compareBySequence)
    .reverse()
    .find(record => readStartTime(record) ?? readTime(record, 'stoppedAt'));
  const interval = clockRecords.find(record => 'intervalMinutes' in record.values);
  return {
    intervalMinutes: parseInterval(readText(interval, 'intervalMinutes')),
    startedAt: readStartTime(latestEvent),
    stoppedAt: readTime(latestEvent, 'stoppedAt'),
  };
});

export function getParClock(data: IncidentData): ParClock {
  return readClock(getLiveRecords(data, CLOCK_COLLECTION), getLiveRecords(data, ROUNDS_COLLECTION));
}

/** Returns the clock as the period's own form shows it. */
export function getPeriodClock(data: IncidentData, periodId: string): ParClock {
  return readClock(
    getPeriodRecords(data, periodId, CLOCK_COLLECTION),
    getPeriodRecords(data, periodId, ROUNDS_COLLECTION),
  );
}

/** Returns null unless the clock is running. */
export function getDueAtMs({ intervalMinutes, startedAt }: ParClock): number | null {
  return intervalMinutes && startedAt
    ? getEpochMs(startedAt) + intervalMinutes * MS_PER_MINUTE
    : null;
}

export function isInFuture(timestamp: Timestamp, nowMs: number): boolean {
  return getEpochMs(timestamp) > nowMs + CLOCK_SKEW_MS;
}

export function getCountdown(dueAtMs: number, nowMs: number): Countdown {
  const remainingMinutes = Math.ceil((dueAtMs - nowMs) / MS_PER_MINUTE);
  if (remainingMinutes > 0) {
    return {
      phase: remainingMinutes === 1 ? 'lastMinute' : 'running',
      text: `PAR due in ${formatDuration(remainingMinutes)}`,
    };
  }
  const overdueText = remainingMinutes < 0 ? ` by ${formatDuration(-remainingMinutes)}` : '';
  return { phase: 'overdue', text: `PAR overdue${overdueText}` };
}

export function addClockEvent(
  edit: Edit,
  periodId: string,
  event: { startedAt?: string | null; stoppedAt?: string | null },
): void {
  writeRecord(edit, { periodId, collection: CLOCK_COLLECTION, id: createId() }, event);
}

/** A running clock keeps its start, so a new interval cannot reset an overdue PAR. */
export function setParInterval(edit: Edit, periodId: string, intervalMinutes: number): void {
  writeRecord(edit, getIntervalKey(periodId), { intervalMinutes });
  if (!getParClock(edit.data).startedAt) {
    addClockEvent(edit, periodId, { startedAt: edit.now });
  }
}

export function stopParClock(edit: Edit, periodId: string): void {
  if (!getParClock(edit.data).stoppedAt) {
    addClockEvent(edit, periodId, { stoppedAt: edit.now });
  }
}

/** Stores an inherited interval in the period, so that its form prints it. */
export function copyRunningInterval(edit: Edit, periodId: string): void {
  const key = getIntervalKey(periodId);
  if (!findRecord(edit.data, key)) {
    writeRecord(edit, key, { intervalMinutes: getParClock(edit.data).intervalMinutes });
  }
}

/** Writes to the latest period whatever makes the clock read as it does in `before`. */
export function keepParClock(edit: Edit, before: IncidentData): void {
  const periodId = getLatestPeriodId(edit.data);
  const { intervalMinutes, startedAt, stoppedAt } = getParClock(before);
  const currentClock = getParClock(edit.data);
  if (currentClock.intervalMinutes !== intervalMinutes) {
    writeRecord(edit, getIntervalKey(periodId), { intervalMinutes });
  }
  if (currentClock.startedAt !== startedAt || currentClock.stoppedAt !== stoppedAt) {
    addClockEvent(edit, periodId, { startedAt, stoppedAt });
  }
}
