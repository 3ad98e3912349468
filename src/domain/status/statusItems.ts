import type { Incident, MissingUnit } from '../incident/incident';
import type { IncidentData } from '../records/incidentData';
import { getMaydayTitle, getOpenMaydays } from '../records/maydays';
import { readText, readTime, type IncidentRecord } from '../records/record';
import {
  getMissingHeadline,
  getMissingUnits,
  getMissingUnitsText,
} from '../rollCall/missingMembers';
import { getCountdown, getParClock, isInFuture } from '../rollCall/parClock';
import { getRounds } from '../rollCall/rounds';
import { getAnsweredText } from '../rollCall/roundText';
import { collapseSpaces } from '../text/names';
import { formatDuration, formatTimer, MS_PER_MINUTE } from '../time/duration';
import { formatDateTime, formatTime, getEpochMs } from '../time/timestamp';
import {
  getParDeadline,
  getTurnBacks,
  TURN_BACK_WARNING_MINUTES,
  type Deadline,
  type TurnBack,
} from './deadlines';

export type StatusKind =
  'mayday' | 'missing' | 'turnBack' | 'damaged' | 'par' | 'round' | 'elapsed' | 'closed';

export type StatusTone = 'danger' | 'warning' | 'accent' | 'neutral';

/** One alert, countdown or clock of the status strip. */
export interface StatusItem {
  kind: StatusKind;
  tone: StatusTone;
  title: string;
  detail?: string;
  /** The Mayday or the entrant. */
  record?: IncidentRecord;
  deadline?: Deadline;
}

const PAR_TONES = { running: 'accent', lastMinute: 'warning', overdue: 'danger' } as const;

export function isUrgentAlert(item: StatusItem): boolean {
  return item.tone === 'danger';
}

/** A countdown is not an alert until it expires. */
export function isAlert(item: StatusItem): boolean {
  return isUrgentAlert(item) || (item.tone === 'warning' && !item.deadline);
}

function describeMayday(mayday: IncidentRecord, nowMs: number): StatusItem {
  const received = readTime(mayday, 'received');
  const timer = received && formatTimer(nowMs - getEpochMs(received));
  const caller = readText(mayday, 'unit') || readText(mayday, 'name');
  const location = readText(mayday, 'location') || readText(mayday, 'assignment');
  return {
    kind: 'mayday',
    tone: 'danger',
    title: [getMaydayTitle(mayday), timer].filter(Boolean).join(' · '),
    detail: [caller, location].filter(Boolean).join(' · ') || 'No unit chosen',
    record: mayday,
  };
}

function describeMissingUnits(units: readonly MissingUnit[]): StatusItem | null {
  if (units.length === 0) {
    return null;
  }
  const [title, detail] = [getMissingHeadline(units), getMissingUnitsText(units)];
  return { kind: 'missing', tone: 'danger', title, detail };
}

function describeTurnBack(turnBack: TurnBack, nowMs: number): StatusItem {
  const { entrant, dueAt, dueAtMs } = turnBack;
  const item = { kind: 'turnBack', record: entrant, deadline: turnBack } as const;
  const name = collapseSpaces(readText(entrant, 'name')) || `Entrant ${entrant.position}`;
  const remainingMinutes = Math.ceil((dueAtMs - nowMs) / MS_PER_MINUTE);
  if (remainingMinutes > 0) {
    return {
      ...item,
      tone: remainingMinutes <= TURN_BACK_WARNING_MINUTES ? 'warning' : 'accent',
      title: `Turn back in ${formatDuration(remainingMinutes)}`,
      detail: `${name} · at ${formatTime(dueAt)}`,
    };
  }
  const detail = remainingMinutes < 0 ? `${formatDuration(-remainingMinutes)} overdue` : 'Due now';
  return { ...item, tone: 'danger', title: `${name}: turn back`, detail };
}

function describeParClock(data: IncidentData, nowMs: number): StatusItem | null {
  const clock = getParClock(data);
  const deadline = getParDeadline(clock);
  if (!clock.intervalMinutes || clock.stoppedAt) {
    return null;
  }
  // An interval typed on the form has no time to count from yet.
  if (!clock.startedAt || !deadline) {
    return { kind: 'par', tone: 'accent', title: 'Call a PAR', detail: 'to start its clock' };
  }
  if (isInFuture(clock.startedAt, nowMs)) {
    return { kind: 'par', tone: 'warning', title: 'Call a PAR', detail: 'to reset its clock' };
  }
  const { phase, text } = getCountdown(deadline.dueAtMs, nowMs);
  return { kind: 'par', tone: PAR_TONES[phase], title: text, deadline };
}

/** Lost records can hold an entrant on air or a running PAR clock, which no other item shows. */
function describeDamage(
  { periods }: Incident,
  unreadablePeriodIds: readonly string[],
): StatusItem | null {
  const indexes = unreadablePeriodIds.flatMap(
    periodId => periods.find(({ id }) => id === periodId)?.index ?? [],
  );
  if (indexes.length === 0) {
    return null;
  }
  const title =
    indexes.length === 1 ? `OP ${indexes[0]} is damaged` : `${indexes.length} OPs damaged`;
  return { kind: 'damaged', tone: 'danger', title, detail: 'Alerts may be missing' };
}

/** Returns null unless the latest round is open or left a unit unconfirmed. */
export function describeLatestRound(data: IncidentData): StatusItem | null {
  const round = getRounds(data).at(-1);
  const item = { kind: 'round', tone: 'warning' } as const;
  if (!round || round.status === 'accounted') {
    return null;
  }
  if (!round.isFinished) {
    return { ...item, title: 'PAR in progress', detail: getAnsweredText(round) };
  }
  if (round.members.length === 0) {
    return { ...item, title: 'PAR: no units called' };
  }
  const unconfirmedCount = round.members.filter(({ status }) => status === 'unconfirmed').length;
  return unconfirmedCount > 0 ? { ...item, title: `PAR: ${unconfirmedCount} unconfirmed` } : null;
}

function describeElapsedTime({ periods }: Incident, nowMs: number): StatusItem {
  const minutes = Math.floor((nowMs - getEpochMs(periods[0]!.start)) / MS_PER_MINUTE);
  const title =
    minutes < 0 ? `Starts in ${formatDuration(-minutes)}` : `${formatDuration(minutes)} elapsed`;
  return { kind: 'elapsed', tone: 'accent', title };
}

/** Returns the `danger` items in their order, then `warning` and `accent`, each by deadline. */
function sortByUrgency(items: StatusItem[]): StatusItem[] {
  const getDueAtMs = (item: StatusItem): number =>
    item.deadline?.dueAtMs ?? Number.MAX_SAFE_INTEGER;
  const byDeadline = [...items].sort((first, second) => getDueAtMs(first) - getDueAtMs(second));
  return [
    ...items.filter(isUrgentAlert),
    ...byDeadline.filter(({ tone }) => tone === 'warning'),
    ...byDeadline.filter(({ tone }) => tone === 'accent'),
  ];
}

/** Returns at least one item, the most urgent first. `data` is undefined while it loads. */
export function getStatusItems(
  incident: Incident,
  data: IncidentData | undefined,
  nowMs: number,
  unreadablePeriodIds: readonly string[] = [],
): StatusItem[] {
  if (incident.closedAt) {
    const detail = formatDateTime(incident.closedAt);
    return [{ kind: 'closed', tone: 'neutral', title: 'Incident closed', detail }];
  }
  const elapsedTime = describeElapsedTime(incident, nowMs);
  if (!data) {
    const missingItem = describeMissingUnits(incident.alerts.missingUnits);
    return missingItem ? [missingItem, elapsedTime] : [elapsedTime];
  }
  return sortByUrgency(
    [
      ...getOpenMaydays(data).map(mayday => describeMayday(mayday, nowMs)),
      describeMissingUnits(getMissingUnits(data)),
      ...getTurnBacks(data).map(turnBack => describeTurnBack(turnBack, nowMs)),
      describeParClock(data, nowMs),
      describeDamage(incident, unreadablePeriodIds),
      describeLatestRound(data),
      elapsedTime,
    ].filter(item => item !== null),
  );
}
