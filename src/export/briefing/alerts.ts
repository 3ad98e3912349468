import { formatBoardTime } from '../../domain/board/benchmarks';
import type { FormCode } from '../../domain/formModel/template';
import type { MissingUnit } from '../../domain/incident/incident';
import { getCollection, parseCollection } from '../../domain/records/collections';
import { getLiveRecords, type IncidentData } from '../../domain/records/incidentData';
import {
  getMaydayTitle,
  getOpenMaydays,
  MAYDAY_ACTION_LABELS,
  MAYDAY_OUTCOME_LABELS,
} from '../../domain/records/maydays';
import { readText, readTime, type IncidentRecord } from '../../domain/records/record';
import { isRowFilled } from '../../domain/records/rows';
import { getMissingUnits } from '../../domain/rollCall/missingMembers';
import { getParClock } from '../../domain/rollCall/parClock';
import { getParDeadline, getTurnBacks, type TurnBack } from '../../domain/status/deadlines';
import { describeLatestRound } from '../../domain/status/statusItems';
import { toDeviceTime } from '../../domain/time/deviceZone';
import { toTimestamp } from '../../domain/time/timestamp';
import { joinDetails } from './facts';

/** A PDF is read later, so an alert gives clock times and no countdown. */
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

const UNACCOUNTED_DETAIL_LABELS = {
  lastLocation: 'Last location',
  lastContact: 'Last contact',
  air: 'Air psi',
};

/** Returns the Maydays first, then the missing members. A closed incident keeps both. */
export function getBriefingAlerts(data: IncidentData, nowMs: number): BriefingAlert[] {
  return [
    ...getOpenMaydays(data).map(mayday =>
      describeRow(data, mayday, getMaydayTitle(mayday), MAYDAY_DETAIL_LABELS),
    ),
    ...getMissingUnits(data).map(describeMissingUnit),
    ...describeUnaccountedMembers(data),
    ...getTurnBacks(data).map(turnBack => describeTurnBack(data, turnBack, nowMs)),
    ...describeRollCall(data, nowMs),
  ];
}

/** `detailLabels` is keyed by the columns of `row`. */
function describeRow(
  data: IncidentData,
  row: IncidentRecord,
  title: string,
  detailLabels: Record<string, string>,
): BriefingAlert {
  return {
    title,
    subject: joinDetails([readText(row, 'unit'), readText(row, 'name')]) || 'No unit named',
    details: Object.entries(detailLabels).flatMap(([key, label]) => {
      const time = readTime(row, key);
      const text = time ? formatBoardTime(data, time) : readText(row, key);
      return text ? `${label}: ${text}` : [];
    }),
    isUrgent: true,
    formCode: parseCollection(row.collection).formCode,
  };
}

/** The members that the PAR form lists by name, until they have a Found time. */
function describeUnaccountedMembers(data: IncidentData): BriefingAlert[] {
  return getLiveRecords(data, getCollection('PAR', 'unaccounted'))
    .filter(row => isRowFilled(row) && !row.values.found)
    .map(row => describeRow(data, row, 'Unaccounted for', UNACCOUNTED_DETAIL_LABELS));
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
