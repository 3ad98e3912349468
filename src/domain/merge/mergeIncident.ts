import { getCommandWorksheetCode } from '../board/kinds';
import { MAX_TABLE_ROW_COUNT } from '../fields/tableRows';
import type { Incident } from '../incident/incident';
import type { IncidentSnapshot } from '../incidentFile/incidentFile';
import { createEdit, type Edit } from '../records/edit';
import { createIncidentData, getAllRecords, type IncidentData } from '../records/incidentData';
import { getIncidentAlerts, reviseIncident } from '../records/incidentHeader';
import { removePeriodRecords } from '../records/periodRemoval';
import { formatRecordKey, type IncidentRecord, indexRecordsByKey } from '../records/record';
import { sumNumbers } from '../utils/arrays';
import { relocateOmittedRecords } from './deletedPeriods';
import { mergeIncidentValues, mergePeriods } from './mergeHeaders';
import { mergeRecords } from './mergeRecords';
import { mergePlacements } from './placements';
import {
  mapSides,
  SIDES,
  type Answers,
  type MergeContext,
  type Question,
  type Sides,
} from './questions';
import {
  completeRounds,
  hasUnseenAlerts,
  keepUnseenMaydaysOpen,
  renumberRows,
  restoreAnsweredMembers,
  restoreShortRounds,
  restoreUsedUnits,
  resequenceShortAnswers,
} from './repairs';
import { mergeSameUnits } from './sameUnits';

interface MergeOptions extends Omit<MergeContext, 'askQuestion'> {
  /** A question without an answer takes its default. */
  answers: Answers;
  /** See `getTombstoneIds`. */
  tombstoneIds: ReadonlySet<string>;
}

export interface MergeResult {
  /** The merged incident, and the records that differ from the local ones. Null if none does. */
  changes: IncidentSnapshot | null;
  /** Answering one can add or remove later ones. */
  questions: Question[];
  /** Whether a table would have rows that no form shows. Such a merge must not be stored. */
  exceedsRowLimit?: boolean;
}

function reconcileRecords(
  context: MergeContext,
  sides: Sides<IncidentData>,
  incident: Incident,
  omittedIds: readonly string[],
): IncidentData {
  const union = mergeRecords(context, sides);
  if (union === sides.local) {
    return { ...union, periods: incident.periods };
  }
  const periodId = incident.periods.at(-1)!.id;
  const templateCode = getCommandWorksheetCode(incident.kind);
  const steps: ((edit: Edit) => void)[] = [
    edit => restoreShortRounds(edit, sides),
    edit => restoreAnsweredMembers(edit, sides),
    edit => restoreUsedUnits(edit, sides),
    edit => mergeSameUnits(edit, sides, context, periodId),
    edit => mergePlacements(edit, sides, context, { periodId, templateCode }),
    edit => resequenceShortAnswers(edit, sides),
    completeRounds,
    edit => keepUnseenMaydaysOpen(edit, sides),
    edit => omittedIds.forEach(id => removePeriodRecords(edit, id)),
    renumberRows,
  ];
  return steps.reduce((data, runStep) => {
    const edit = createEdit(data, context.now);
    runStep(edit);
    return edit.data;
  }, union);
}

/** Closing stops the alerts, so an alert that the closing side has no record of reverts it. */
function shouldReopenIncident(incidents: Sides<Incident>, sides: Sides<IncidentData>): boolean {
  return SIDES.some(side => incidents[side].closedAt === null && hasUnseenAlerts(sides, side));
}

function countHeaderRevisions({ revisions, periods }: Incident): number {
  return revisions.length + sumNumbers(periods.map(period => 1 + period.revisions.length));
}

/** A record gains a revision with every change, except when it is moved from a deleted period. */
function getChangedRecords(data: IncidentData, local: IncidentSnapshot): IncidentRecord[] {
  const localRecords = indexRecordsByKey(local.records);
  return getAllRecords(data).filter(record => {
    const localRecord = localRecords.get(formatRecordKey(record));
    return record.revisions !== localRecord?.revisions || record.position !== localRecord.position;
  });
}

function getLastPosition({ records }: IncidentSnapshot): number {
  return records.reduce((last, record) => Math.max(last, record.position ?? 0), 0);
}

function mergeSnapshots(
  context: MergeContext,
  snapshots: Sides<IncidentSnapshot>,
  tombstoneIds: ReadonlySet<string>,
): IncidentSnapshot | null {
  const incidents = mapSides(snapshots, snapshot => snapshot.incident);
  const { periods, idsByRemoteId, omittedIds } = mergePeriods(context, incidents, tombstoneIds);
  let incident: Incident = {
    ...mergeIncidentValues(context, incidents),
    periods: periods.filter(({ id }) => !omittedIds.includes(id)),
  };

  const remoteRecords = snapshots.remote.records.map(record => ({
    ...record,
    periodId: idsByRemoteId.get(record.periodId)!,
  }));
  const sides = {
    local: createIncidentData(periods, snapshots.local.records),
    remote: createIncidentData(periods, remoteRecords),
  };
  sides.remote = relocateOmittedRecords(sides, omittedIds, tombstoneIds);
  const data = reconcileRecords(context, sides, incident, omittedIds);
  if (incident.closedAt && shouldReopenIncident(incidents, sides)) {
    incident = reviseIncident(incident, { closedAt: null }, context.now);
  }

  const records = getChangedRecords(data, snapshots.local);
  const isHeaderChanged = countHeaderRevisions(incident) > countHeaderRevisions(incidents.local);
  if (records.length === 0 && !isHeaderChanged) {
    return null;
  }
  const status = { updatedAt: context.now, alerts: getIncidentAlerts(data) };
  const currentPeriodId = incident.periods.at(-1)!.id;
  return { incident: { ...incident, ...status, currentPeriodId }, records };
}

/** Writes nothing. docs/incident-file.md has the rules. */
export function mergeIncident(
  snapshots: Sides<IncidentSnapshot>,
  { answers, tombstoneIds, now, getTemplate }: MergeOptions,
): MergeResult {
  const questionsById = new Map<string, Question>();
  const askQuestion: MergeContext['askQuestion'] = question => {
    const option = question.options.find(({ answer }) => answer === answers[question.id]);
    const { answer } = option ?? question;
    questionsById.set(question.id, { ...question, answer });
    return answer;
  };
  const changes = mergeSnapshots({ now, getTemplate, askQuestion }, snapshots, tombstoneIds);
  const rowLimit = Math.max(
    MAX_TABLE_ROW_COUNT,
    ...SIDES.map(side => getLastPosition(snapshots[side])),
  );
  const exceedsRowLimit = changes !== null && getLastPosition(changes) > rowLimit;
  return { changes, questions: [...questionsById.values()], exceedsRowLimit };
}
