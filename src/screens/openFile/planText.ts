import type { Incident } from '../../domain/incident/incident';
import {
  summarizeChanges,
  summarizeEntries,
  type ContentSummary,
} from '../../domain/incidentFile/contents';
import { getIncidentValues, getPeriodValues } from '../../domain/records/incidentHeader';
import { getMissingHeadline, getMissingUnitsText } from '../../domain/rollCall/missingMembers';
import { formatCount } from '../../domain/text/counts';
import type { IncidentPlan } from '../../redux/incidentFile/importThunks';

/** Whether the incident is in the list, so that the user chooses Merge or Keep separate. */
export function isKnownIncident({ local, isDeleted }: IncidentPlan): boolean {
  return local !== null && !isDeleted;
}

/** "Already on this device · 27-000412". */
export function getPlanCaption(plan: IncidentPlan): string {
  const { incident } = plan.remote;
  const status = plan.isDeleted ? 'Comes back from Recently deleted' : 'New incident';
  const parts = isKnownIncident(plan)
    ? ['Already on this device', incident.number]
    : [status, incident.number, formatCount(incident.periods.length, 'OP')];
  return parts.filter(Boolean).join(' · ');
}

export function getPlanContents(plan: IncidentPlan): ContentSummary[] {
  if (!isKnownIncident(plan)) {
    return summarizeEntries(plan.remote);
  }
  return plan.changes ? summarizeChanges(plan.changes, plan.local!) : [];
}

function serializeDetails(incident: Incident, periodIds: readonly string[]): string {
  const periods = incident.periods.filter(({ id }) => periodIds.includes(id));
  return JSON.stringify([
    getIncidentValues({ ...incident, closedAt: null }),
    periods.map(getPeriodValues),
  ]);
}

/** "OP 2 started · Closed". Blank when a merge changes only records. */
export function getHeaderChangesText({ local, changes }: IncidentPlan): string {
  if (!local || !changes) {
    return '';
  }
  const [before, after] = [local.incident, changes.incident];
  const periodIds = before.periods.map(period => period.id);
  const addedPeriods = after.periods.filter(({ id }) => !periodIds.includes(id));
  const parts = [
    addedPeriods.length > 0 && `OP ${addedPeriods.map(period => period.index).join(', ')} started`,
    serializeDetails(before, periodIds) !== serializeDetails(after, periodIds) && 'Details changed',
    !before.closedAt && after.closedAt && 'Closed',
    before.closedAt && !after.closedAt && 'Reopened',
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Returns the alerts that are open after the import, or null when there are none. */
export function getAlertTexts({
  changes,
}: IncidentPlan): { title: string; message?: string } | null {
  const { openMaydayCount = 0, missingUnits = [] } = changes?.incident.alerts ?? {};
  const title = [
    openMaydayCount > 0 && `${formatCount(openMaydayCount, 'Mayday')} open`,
    getMissingHeadline(missingUnits),
  ]
    .filter(Boolean)
    .join(', ');
  return title ? { title, message: getMissingUnitsText(missingUnits) || undefined } : null;
}

export function getImportTexts(plans: readonly IncidentPlan[]): { label: string; toast: string } {
  if (plans.length === 0) {
    return { label: 'Add to My department', toast: 'Added to My department' };
  }
  if (plans.length > 1) {
    return { label: 'Restore backup', toast: 'Backup restored' };
  }
  return isKnownIncident(plans[0]!)
    ? { label: 'Merge', toast: 'Incident merged' }
    : { label: 'Add incident', toast: 'Incident added' };
}
