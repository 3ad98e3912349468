import type { PeriodContent, PeriodRecord } from '../../domain/periodContent';
import type { ChecklistRole, WorksheetCode } from '../../domain/template';
import { runStage } from '../../export/exportError';
import type { ChecklistForm, FormHeader, WorksheetForm } from '../../export/exportForm';
import { createIncidentPackage, type IncidentPackage } from '../../export/incidentPackage';
import {
  selectIncident,
  selectPeriod,
  selectPeriodIncident,
  selectPeriods,
} from '../incidents/selectors';
import { loadPeriods } from '../incidents/thunks';
import { readPeriodContent } from '../periodContent/thunks';
import type { AppThunk } from '../store';

function readPeriod(periodId: string): AppThunk<Promise<FormHeader & { content: PeriodContent }>> {
  return async (dispatch, getState) => {
    const content = await runStage('read', () => dispatch(readPeriodContent(periodId)));
    const period = selectPeriod(getState(), periodId);
    const incident = selectPeriodIncident(getState(), periodId);
    if (!period || !incident) {
      throw new Error(`Unknown periodId "${periodId}"`);
    }
    return { incident, period, content };
  };
}

export function readWorksheetForm(
  periodId: string,
  code: WorksheetCode,
): AppThunk<Promise<WorksheetForm>> {
  return async dispatch => {
    const { content, ...header } = await dispatch(readPeriod(periodId));
    const { values = {}, drawings = {} } = content.worksheets[code] ?? {};
    return { ...header, kind: 'worksheet', code, values, drawings };
  };
}

export function readChecklistForm(
  periodId: string,
  code: ChecklistRole,
  kind: ChecklistForm['kind'],
): AppThunk<Promise<ChecklistForm>> {
  return async dispatch => {
    const { content, ...header } = await dispatch(readPeriod(periodId));
    return { ...header, kind, code, run: content.checklists[code] };
  };
}

export function readIncidentPackage(incidentId: string): AppThunk<Promise<IncidentPackage>> {
  return async (dispatch, getState) => {
    await dispatch(loadPeriods(incidentId));
    const incident = selectIncident(getState(), incidentId);
    if (!incident) {
      throw new Error(`Unknown incidentId "${incidentId}"`);
    }
    const records: PeriodRecord[] = [];
    for (const period of selectPeriods(getState(), incidentId)) {
      records.push({ period, content: await dispatch(readPeriodContent(period.id)) });
    }
    return createIncidentPackage(incident, records);
  };
}
