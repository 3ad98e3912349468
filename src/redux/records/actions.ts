import { createAction } from '@reduxjs/toolkit';
import type { IncidentStatus } from '../../domain/incident/incident';
import type { IncidentData } from '../../domain/records/incidentData';
import type { IncidentRecord, RecordKey } from '../../domain/records/record';

/** The edit of the input that has the focus. */
export interface OpenEdit {
  id: string;
  incidentId: string;
  /** Identifies the input. Typing in another one ends the edit. */
  inputKey: string;
  /** The records that the edit has changed, keyed by `formatRecordKey`. */
  recordKeys: Record<string, RecordKey>;
}

export const recordsLoaded = createAction<{
  incidentId: string;
  data: IncidentData;
  unreadablePeriodIds: string[];
}>('records/recordsLoaded');

export const strokesLoaded = createAction<{
  incidentId: string;
  periodId: string;
  records: IncidentRecord[];
}>('records/strokesLoaded');

export const recordsChanged = createAction<{
  incidentId: string;
  data: IncidentData;
  /** Null when the change is not the user's, such as a cached PNG. */
  status: IncidentStatus | null;
  openEdit: OpenEdit | null;
}>('records/recordsChanged');
