/**
 * An export thunk reads the store and describes one file. `useShareExport` writes and shares it,
 * with progress, Cancel and failure messages.
 */
import type { ChecklistRole, FormCode, WorksheetCode } from '../../domain/formModel/template';
import { BLANK_EXPORTS_DIRECTORY } from '../../domain/incident/cachePaths';
import type { RunKey } from '../../domain/records/checklistRecords';
import { getPeriodContent, type PeriodWithContent } from '../../domain/records/periodContent';
import { getCurrentTimestamp } from '../../domain/time/timestamp';
import { isCommandEvent } from '../../domain/timeline/event';
import { createBriefing } from '../../export/briefing/briefing';
import { runStage, type ExportFile } from '../../export/exportFile';
import {
  addCorrectedEvents,
  createChecklistForm,
  createWorksheetForm,
  type ChecklistForm,
  type ExportForm,
  type ExportPeriod,
  type FormHeader,
} from '../../export/exportForm';
import {
  getBlankFileName,
  getBriefingFileName,
  getExportPath,
  getFormFileName,
  getLogTextFileName,
  getNewsReleaseFileName,
  getPackageFileName,
  getTimelineFileName,
} from '../../export/fileNames';
import { createIncidentPackage, type IncidentPackage } from '../../export/incidentPackage';
import { buildLogText } from '../../export/logText';
import { buildNewsReleaseText, type NewsRelease } from '../../export/newsRelease';
import { layoutBriefing } from '../../export/pdf/layout/briefingPages';
import { layoutFormDocument } from '../../export/pdf/layout/layoutForm';
import { layoutNewsRelease } from '../../export/pdf/layout/newsReleasePages';
import { layoutTimeline } from '../../export/pdf/layout/timelinePages';
import { buildTimelineCsv, type TimelineExport } from '../../export/timelineExport';
import { getFormTemplate } from '../../templates/catalog';
import { selectIsPeriodUnreadable } from '../database/slice';
import { requireIncident, requirePeriod, selectPeriods } from '../incidents/selectors';
import { loadIncidentData, readPeriodContent, readUnlessDamaged } from '../records/loadThunks';
import type { AppThunk } from '../store';
import { selectTimeline } from '../timeline/selectors';

export type ExportThunk = AppThunk<ExportFile | Promise<ExportFile>>;

export function exportWorksheet(periodId: string, code: WorksheetCode): ExportThunk {
  return async (dispatch, getState) => {
    const exportPeriod = await dispatch(readExportPeriod(periodId));
    const form = createWorksheetForm(exportPeriod, code);
    return createFormFile(addCorrectedEvents(form, selectTimeline(getState(), form.incident.id)));
  };
}

interface LogOptions {
  includesCommandEvents?: boolean;
}

function readChecklistForm(
  { periodId, role }: RunKey,
  kind: ChecklistForm['kind'],
  { includesCommandEvents }: LogOptions,
): AppThunk<Promise<ChecklistForm>> {
  return async (dispatch, getState) => {
    const form = createChecklistForm(await dispatch(readExportPeriod(periodId)), role, kind);
    const events = includesCommandEvents ? selectTimeline(getState(), form.incident.id) : [];
    const commandEvents = events.filter(
      event => event.periodId === periodId && isCommandEvent(event),
    );
    return { ...form, commandEvents };
  };
}

export function exportChecklist(
  periodId: string,
  role: ChecklistRole,
  kind: 'checklist' | 'ics214',
  options: LogOptions = {},
): ExportThunk {
  return async dispatch =>
    createFormFile(await dispatch(readChecklistForm({ periodId, role }, kind, options)));
}

export function exportLogText(
  periodId: string,
  role: ChecklistRole,
  options: LogOptions = {},
): ExportThunk {
  return async dispatch => {
    const form = await dispatch(readChecklistForm({ periodId, role }, 'activityLog', options));
    const cachePath = getExportPath(form.incident, getLogTextFileName(form));
    return { cachePath, type: 'text', text: buildLogText(form), mimeType: 'text/plain' };
  };
}

export function exportTimeline(timeline: TimelineExport, extension: 'pdf' | 'csv'): ExportThunk {
  const cachePath = getExportPath(timeline.incident, getTimelineFileName(timeline, extension));
  const title = `${timeline.incident.name}: Incident Timeline`;
  return () =>
    extension === 'pdf'
      ? { cachePath, type: 'pages', title, pages: layoutTimeline(timeline, getCurrentTimestamp()) }
      : { cachePath, type: 'text', text: buildTimelineCsv(timeline), mimeType: 'text/csv' };
}

export function exportPackage(incidentPackage: IncidentPackage): ExportThunk {
  const cachePath = getExportPath(incidentPackage.incident, getPackageFileName(incidentPackage));
  return () => ({ cachePath, type: 'package', incidentPackage });
}

export function exportBriefing(
  fullPackage: IncidentPackage,
  excludedCodes: readonly FormCode[],
): ExportThunk {
  return async dispatch => {
    const data = await runStage('read', () => dispatch(loadIncidentData(fullPackage.incident.id)));
    const briefing = createBriefing(fullPackage, data, excludedCodes, getCurrentTimestamp());
    const cachePath = getExportPath(briefing.incident, getBriefingFileName(briefing));
    return { cachePath, type: 'pages', ...layoutBriefing(briefing) };
  };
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

function readExportPeriod(periodId: string): AppThunk<Promise<ExportPeriod>> {
  return async (dispatch, getState) => {
    const content = await runStage('read', () => dispatch(readPeriodContent(periodId)));
    const period = requirePeriod(getState(), periodId);
    return { incident: requireIncident(getState(), period.incidentId), period, content };
  };
}

export function readIncidentPackage(incidentId: string): AppThunk<Promise<IncidentPackage>> {
  return async (dispatch, getState) => {
    const incident = requireIncident(getState(), incidentId);
    const records: PeriodWithContent[] = [];
    const unreadableParts: string[] = [];
    for (const period of selectPeriods(getState(), incidentId)) {
      let content = await readUnlessDamaged(dispatch(readPeriodContent(period.id)));
      if (!content) {
        const hasLostEntries = selectIsPeriodUnreadable(getState(), period.id);
        unreadableParts.push(
          `${hasLostEntries ? 'entries' : 'the sketches'} of OP ${period.index}`,
        );
        content = getPeriodContent(await dispatch(loadIncidentData(incidentId)), period.id);
      }
      records.push({ period, content });
    }
    const events = selectTimeline(getState(), incidentId);
    return { ...createIncidentPackage(incident, records, events), unreadableParts };
  };
}

function createFormFile(form: ExportForm): ExportFile {
  const cachePath = getExportPath(form.incident, getFormFileName(form));
  return { cachePath, type: 'pages', ...layoutFormDocument(form, getCurrentTimestamp()) };
}
