import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Incident, IncidentStatus, IncidentSummary } from '../../domain/incident/incident';
import { summarizeIncident } from '../../domain/records/incidentHeader';
import type { IncidentRecord, RecordKey } from '../../domain/records/record';
import { isSameMinute } from '../../domain/time/timestamp';
import { recordsChanged } from '../records/actions';

/** Both records are keyed by incident id. */
interface IncidentsState {
  summaries: Readonly<Record<string, IncidentSummary>>;
  /** Newer than the status in `summaries`, and apart from it so that typing renders no header. */
  statuses: Readonly<Record<string, IncidentStatus | undefined>>;
  lastEditedId: string | null;
}

export const incidentsLoaded = createAction<Incident[]>('incidents/incidentsLoaded');

/** What one transaction writes. */
export interface IncidentChanges {
  incident: Incident;
  records?: readonly IncidentRecord[];
  deletedKeys?: readonly RecordKey[];
}

/** Follows the commit of the changes. */
export const incidentSaved = createAction<IncidentChanges>('incidents/incidentSaved');

export const incidentDeleted = createAction<string>('incidents/incidentDeleted');

const INITIAL_STATE: IncidentsState = { summaries: {}, statuses: {}, lastEditedId: null };

/** The list stays mounted and shows minutes, so most keystrokes need not sort and render it. */
function updateStatus(state: IncidentsState, id: string, status: IncidentStatus): IncidentsState {
  const previous = state.lastEditedId === id ? state.statuses[id] : undefined;
  return previous?.alerts === status.alerts && isSameMinute(previous.updatedAt, status.updatedAt)
    ? state
    : { ...state, statuses: { ...state.statuses, [id]: status }, lastEditedId: id };
}

export function incidentsReducer(state = INITIAL_STATE, action: UnknownAction): IncidentsState {
  if (recordsChanged.match(action) && action.payload.status) {
    return updateStatus(state, action.payload.incidentId, action.payload.status);
  }
  if (incidentsLoaded.match(action)) {
    const entries = action.payload.map(incident => [incident.id, summarizeIncident(incident)]);
    return { ...state, summaries: Object.fromEntries(entries) };
  }
  if (incidentSaved.match(action)) {
    const { incident } = action.payload;
    return {
      summaries: { ...state.summaries, [incident.id]: summarizeIncident(incident) },
      statuses: { ...state.statuses, [incident.id]: undefined },
      lastEditedId: null,
    };
  }
  if (incidentDeleted.match(action)) {
    const entries = Object.entries(state.summaries).filter(([id]) => id !== action.payload);
    return { ...state, summaries: Object.fromEntries(entries) };
  }
  return state;
}
