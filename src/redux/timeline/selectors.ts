import { getCommanderName } from '../../domain/records/checklistRecords';
import type { TimelineEvent } from '../../domain/timeline/event';
import { countEvents, getTimeline } from '../../domain/timeline/timeline';
import { getChecklistTemplate, getWorksheetTemplate } from '../../templates/catalog';
import { selectIncident } from '../incidents/selectors';
import { selectIncidentData } from '../records/selectors';
import type { RootState } from '../rootReducer';

const CATALOG = { getWorksheetTemplate, getChecklistTemplate };

const NO_EVENTS: readonly TimelineEvent[] = [];

/** Oldest first. Empty until the incident has been opened. */
export function selectTimeline(state: RootState, incidentId: string): readonly TimelineEvent[] {
  const incident = selectIncident(state, incidentId);
  const data = selectIncidentData(state, incidentId);
  return incident && data ? getTimeline(CATALOG, incident, data) : NO_EVENTS;
}

/** Cheaper than `selectTimeline`, because it does not sort. */
export function selectTimelineEventCount(state: RootState, incidentId: string): number {
  const incident = selectIncident(state, incidentId);
  const data = selectIncidentData(state, incidentId);
  return incident && data ? countEvents(CATALOG, incident, data) : 0;
}

export function selectCommanderName(state: RootState, incidentId: string): string | null {
  const data = selectIncidentData(state, incidentId);
  return data ? getCommanderName(data) : null;
}
