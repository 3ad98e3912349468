/**
 * An export thunk reads the store and describes one file. `useShareExport` writes and shares it,
 * with progress, Cancel and failure messages.
 */
import { BLANK_EXPORTS_DIRECTORY } from '../../domain/cachePaths';
import type { PeriodRecord } from '../../domain/periodContent';
import type { ChecklistRole, FormCode, WorksheetCode } from '../../domain/template';
import { getCurrentTimestamp } from '../../domain/timestamp';
import { runStage, type ExportFile } from '../../export/exportFile';
import {
  createChecklistForm,
  createWorksheetForm,
  type ExportForm,
  type ExportPeriod,
  type FormHeader,
} from '../../export/exportForm';
import {
  getBlankFileName,
  getExportPath,
  getFormFileName,
  getLogTextFileName,
  getNewsReleaseFileName,
  getPackageFileName,
} from '../../export/fileNames';
import { createIncidentPackage, type IncidentPackage } from '../../export/incidentPackage';
import { buildLogText } from '../../export/logText';
import { buildNewsReleaseText, type NewsRelease } from '../../export/newsRelease';
import { layoutFormDocument } from '../../export/pdf/layout/layoutForm';
import { layoutNewsRelease } from '../../export/pdf/layout/newsReleasePages';
import { getFormTemplate } from '../../templates/catalog';
import {
  selectIncident,
  selectPeriod,
  selectPeriodIncident,
  selectPeriods,
} from '../incidents/selectors';
import { readEnteredText, readPeriodContent } from '../records/loadThunks';
import type { AppThunk } from '../store';

export type ExportThunk = AppThunk<ExportFile | Promise<ExportFile>>;

export function exportWorksheet(periodId: string, code: WorksheetCode): ExportThunk {
  return async dispatch => {
    const exportPeriod = await dispatch(readExportPeriod(periodId));
    const incidentIds = [exportPeriod.incident.id];
    const records = await runStage('read', () => dispatch(readEnteredText(incidentIds)));
    return createFormFile(createWorksheetForm(exportPeriod, code, records));
  };
}

export function exportChecklist(
  periodId: string,
  role: ChecklistRole,
  kind: 'checklist' | 'ics214',
): ExportThunk {
  return async dispatch => {
    const exportPeriod = await dispatch(readExportPeriod(periodId));
    return createFormFile(createChecklistForm(exportPeriod, role, kind));
  };
}

export function exportLogText(periodId: string, role: ChecklistRole): ExportThunk {
  return async dispatch => {
    const exportPeriod = await dispatch(readExportPeriod(periodId));
    const form = createChecklistForm(exportPeriod, role, 'activityLog');
    const cachePath = getExportPath(form.incident, getLogTextFileName(form));
    return { cachePath, type: 'text', text: buildLogText(form), mimeType: 'text/plain' };
  };
}

export function exportPackage(incidentPackage: IncidentPackage): ExportThunk {
  const cachePath = getExportPath(incidentPackage.incident, getPackageFileName(incidentPackage));
  return () => ({ cachePath, type: 'package', incidentPackage });
}

export function exportNewsRelease(
  header: FormHeader,
  release: NewsRelease,
  extension: 'pdf' | 'txt',
): ExportThunk {
  const fileName = getNewsReleaseFileName(header, release.isDraft, extension);
  const cachePath = getExportPath(header.incident, fileName);
  return () =>
    extension === 'pdf'
      ? { cachePath, type: 'pages', ...layoutNewsRelease(release) }
      : { cachePath, type: 'text', text: buildNewsReleaseText(release), mimeType: 'text/plain' };
}

export function exportBlankForm(code: FormCode): ExportThunk {
  const cachePath = `${BLANK_EXPORTS_DIRECTORY}/${getBlankFileName(code)}`;
  return () => ({ cachePath, type: 'asset', assetPath: getFormTemplate(code).pdfAsset });
}

export function readExportPeriod(periodId: string): AppThunk<Promise<ExportPeriod>> {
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

export function readIncidentPackage(incidentId: string): AppThunk<Promise<IncidentPackage>> {
  return async (dispatch, getState) => {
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

function createFormFile(form: ExportForm): ExportFile {
  const cachePath = getExportPath(form.incident, getFormFileName(form));
  return { cachePath, type: 'pages', ...layoutFormDocument(form, getCurrentTimestamp()) };
}
