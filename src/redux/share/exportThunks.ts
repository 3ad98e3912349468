import { BLANK_EXPORTS_DIRECTORY, getIncidentExportsDirectory } from '../../domain/cachePaths';
import type { ChecklistRole, FormCode, WorksheetCode } from '../../domain/template';
import { getCurrentTimestamp } from '../../domain/timestamp';
import { runStage } from '../../export/exportError';
import type { ExportForm } from '../../export/exportForm';
import {
  getBlankFileName,
  getFormFileName,
  getLogTextFileName,
  getPackageFileName,
} from '../../export/fileNames';
import type { IncidentPackage } from '../../export/incidentPackage';
import { buildLogText } from '../../export/logText';
import { findMissingCharacter } from '../../export/missingCharacter';
import type * as PdfBuilders from '../../export/pdf/buildPdf';
import { waitForPendingEvents, type ExportMonitor } from '../../export/progress';
import type { SharedFile } from '../../services/deviceServices';
import { getFormTemplate } from '../../templates/catalog';
import type { AppThunk } from '../store';
import { readChecklistForm, readWorksheetForm } from './readThunks';

interface ExportResult {
  file: SharedFile;
  /** An entered character that the PDF prints as its code point. */
  missingCharacter?: string;
}

/** Writes one file to the cache directory. */
export type ExportThunk = AppThunk<Promise<ExportResult>>;

function writePdf(cachePath: string, base64: string): AppThunk<Promise<SharedFile>> {
  return async (_dispatch, _getState, { files }) => {
    await runStage('writePdf', () => files.writeCacheFile(cachePath, base64, 'base64'));
    return { cachePath, mimeType: 'application/pdf' };
  };
}

function exportPdf(
  content: IncidentPackage,
  fileName: string,
  monitor: ExportMonitor,
  build: (builders: typeof PdfBuilders, options: PdfBuilders.PdfOptions) => Promise<string>,
): ExportThunk {
  return async (dispatch, _getState, { files }) => {
    await waitForPendingEvents(monitor.signal);
    const builders = await import('../../export/pdf/buildPdf');
    const base64 = await build(builders, { ...monitor, files, generatedAt: getCurrentTimestamp() });
    await waitForPendingEvents(monitor.signal);

    const cachePath = `${getIncidentExportsDirectory(content.incident.id)}/${fileName}`;
    const file = await dispatch(writePdf(cachePath, base64));
    return { file, missingCharacter: findMissingCharacter(content) };
  };
}

function exportFormPdf(
  readForm: AppThunk<Promise<ExportForm>>,
  monitor: ExportMonitor,
): ExportThunk {
  return async dispatch => {
    const form = await dispatch(readForm);
    const content = { incident: form.incident, periods: [form.period], forms: [form] };
    return dispatch(
      exportPdf(content, getFormFileName(form), monitor, (builders, options) =>
        builders.buildFormPdf(form, options),
      ),
    );
  };
}

export function exportWorksheet(
  periodId: string,
  templateCode: WorksheetCode,
  monitor: ExportMonitor,
): ExportThunk {
  return exportFormPdf(readWorksheetForm(periodId, templateCode), monitor);
}

export function exportChecklist(
  periodId: string,
  role: ChecklistRole,
  kind: 'checklist' | 'ics214',
  monitor: ExportMonitor,
): ExportThunk {
  return exportFormPdf(readChecklistForm(periodId, role, kind), monitor);
}

export function exportPackage(content: IncidentPackage, monitor: ExportMonitor): ExportThunk {
  return exportPdf(content, getPackageFileName(content.incident), monitor, (builders, options) =>
    builders.buildPackagePdf(content, options),
  );
}

export function exportLogText(periodId: string, role: ChecklistRole): ExportThunk {
  return async (dispatch, _getState, { files }) => {
    const form = await dispatch(readChecklistForm(periodId, role, 'activityLog'));
    const text = buildLogText(form);
    const cachePath = `${getIncidentExportsDirectory(form.incident.id)}/${getLogTextFileName(form)}`;
    await runStage('writeText', () => files.writeCacheFile(cachePath, text, 'utf8'));
    return { file: { cachePath, mimeType: 'text/plain' } };
  };
}

export function exportBlankForm(formCode: FormCode): ExportThunk {
  return async (dispatch, _getState, { files }) => {
    const base64 = await files.readAsset(getFormTemplate(formCode).pdfAsset);
    const cachePath = `${BLANK_EXPORTS_DIRECTORY}/${getBlankFileName(formCode)}`;
    return { file: await dispatch(writePdf(cachePath, base64)) };
  };
}
