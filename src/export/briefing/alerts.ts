import { formatBoardTime } from '../../domain/board/benchmarks';
import { toDeviceTime } from '../../domain/deviceZone';
import type { MissingUnit } from '../../domain/incident';
import { getMaydayTitle, MAYDAY_ACTION_LABELS, MAYDAY_OUTCOME_LABELS } from '../../domain/mayday';
import { parseCollection } from '../../domain/records/collections';
import type { IncidentData } from '../../domain/records/incidentData';
import { getOpenMaydays } from '../../domain/records/maydays';
import { readText, readTime, type IncidentRecord } from '../../domain/records/record';
import { getMissingUnits } from '../../domain/rollCall/missingMembers';
import { getParClock } from '../../domain/rollCall/parClock';
import { getParDeadline, getTurnBacks, type TurnBack } from '../../domain/status/deadlines';
import { describeLatestRound } from '../../domain/status/statusItems';
import type { FormCode } from '../../domain/template';
import { toTimestamp } from '../../domain/timestamp';
import { joinDetails } from './facts';

/** Paper is read later, so an alert gives clock times and no countdown. */
export interface BriefingAlert {
  title: string;
  /** The unit or person. Blank for the roll call as a whole. */
  subject: string;
  details: string[];
  isUrgent: boolean;
  formCode: FormCode;
}

const MAYDAY_DETAIL_LABELS = {
  received: 'Received',
  location: 'Location',
  assignment: 'Assignment',
  air: 'Air psi',
  problem: 'Problem',
  ricDeployed: MAYDAY_ACTION_LABELS.ricDeployed,
  ...MAYDAY_OUTCOME_LABELS,
};

/** Returns the Maydays first, then the missing members. A closed incident keeps both. */
export function getBriefingAlerts(data: IncidentData, nowMs: number): BriefingAlert[] {
  return [
    ...getOpenMaydays(data).map(mayday => describeMayday(data, mayday)),
    ...getMissingUnits(data).map(describeMissingUnit),
    ...getTurnBacks(data).map(turnBack => describeTurnBack(data, turnBack, nowMs)),
    ...describeRollCall(data, nowMs),
  ];
}

function describeMayday(data: IncidentData, mayday: IncidentRecord): BriefingAlert {
  return {
    title: getMaydayTitle(mayday),
    subject: joinDetails([readText(mayday, 'unit'), readText(mayday, 'name')]) || 'No unit named',
    details: Object.entries(MAYDAY_DETAIL_LABELS).flatMap(([key, label]) => {
      const time = readTime(mayday, key);
      const text = time ? formatBoardTime(data, time) : readText(mayday, key);
      return text ? `${label}: ${text}` : [];
    }),
    isUrgent: true,
    formCode: parseCollection(mayday.collection).formCode,
  };
}

function describeMissingUnit({ name, location, missingCount }: MissingUnit): BriefingAlert {
  return {
    title: missingCount === null ? 'No answer' : `${missingCount} missing`,
    subject: name,
    details: location ? [`Last assignment: ${location}`] : [],
    isUrgent: true,
    formCode: 'PAR',
  };
}

function describeTurnBack(data: IncidentData, turnBack: TurnBack, nowMs: number): BriefingAlert {
  const { entrant, dueAt, dueAtMs } = turnBack;
  const isOverdue = dueAtMs <= nowMs;
  return {
    title: isOverdue ? 'Past turn-back' : 'On air',
    subject: readText(entrant, 'name') || `Entrant ${entrant.position}`,
    details: [`Turn back: ${formatBoardTime(data, dueAt)}`],
    isUrgent: isOverdue,
    formCode: 'CW-H',
  };
}

function describeRollCall(data: IncidentData, nowMs: number): BriefingAlert[] {
  const round = describeLatestRound(data);
  const deadline = getParDeadline(getParClock(data));
  const isOverdue = deadline !== null && deadline.dueAtMs <= nowMs;
  const details = round ? [joinDetails([round.title, round.detail])] : [];
  if (deadline) {
    const dueText = formatBoardTime(data, toTimestamp(toDeviceTime(deadline.dueAtMs)));
    details.push(isOverdue ? `PAR overdue since ${dueText}` : `Next PAR due ${dueText}`);
  }
  return details.length > 0
    ? [{ title: 'Roll call', subject: '', details, isUrgent: isOverdue, formCode: 'PAR' }]
    : [];
}
