import { getTimeAfter } from '../formulas/timeFormulas';
import { ENTRANTS_COLLECTION } from '../records/collections';
import { getLiveRecords, type IncidentData, type RecordList } from '../records/incidentData';
import { readText, type IncidentRecord } from '../records/record';
import { getDueAtMs, type ParClock } from '../rollCall/parClock';
import { getEpochMs, parseTimestamp, type Timestamp } from '../time/timestamp';
import { memoizeByArguments } from '../utils/memoize';

/** The countdown to a turn-back has the tone `warning` for this many minutes. */
export const TURN_BACK_WARNING_MINUTES = 5;

/** A time at which the device vibrates. */
export interface Deadline {
  /** Unique within an incident. It changes with `dueAtMs`, so a new time is unacknowledged. */
  id: string;
  dueAtMs: number;
}

export interface TurnBack extends Deadline {
  entrant: IncidentRecord;
  dueAt: Timestamp;
}

function readTurnBack(entrant: IncidentRecord): TurnBack | null {
  const dueAt = parseTimestamp(
    getTimeAfter(readText(entrant, 'onAir'), readText(entrant, 'allowedMinutes')),
  );
  if (!dueAt) {
    return null;
  }
  const dueAtMs = getEpochMs(dueAt);
  return { id: `${entrant.id}/${dueAtMs}`, dueAtMs, dueAt, entrant };
}

const readTurnBacks = memoizeByArguments((entrants: RecordList): readonly TurnBack[] =>
  entrants
    .filter(({ values }) => !values.out && !values.offAir)
    .flatMap(entrant => readTurnBack(entrant) ?? [])
    .sort((first, second) => first.dueAtMs - second.dueAtMs),
);

/** Returns the hazmat entrants of every period who are on air and not yet out, earliest first. */
export function getTurnBacks(data: IncidentData): readonly TurnBack[] {
  return readTurnBacks(getLiveRecords(data, ENTRANTS_COLLECTION));
}

/** Returns null unless the clock is running. */
export function getParDeadline(clock: ParClock): Deadline | null {
  const dueAtMs = getDueAtMs(clock);
  return dueAtMs === null ? null : { id: `par/${dueAtMs}`, dueAtMs };
}
