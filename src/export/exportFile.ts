import { getCurrentTimestamp } from '../domain/time/timestamp';
import type { FileService, SharedFile } from '../services/deviceServices';
import type { IncidentPackage } from './incidentPackage';
import type { DocumentLayout } from './pdf/pageLayout';
import type { BuiltPdf } from './pdf/writer/pdfWriter';
import { waitForPendingEvents, type ExportMonitor } from './progress';

type PdfContent =
  | ({ type: 'pages' } & DocumentLayout)
  | { type: 'package'; incidentPackage: IncidentPackage }
  | { type: 'asset'; assetPath: string };

interface TextContent {
  type: 'text';
  text: string;
  mimeType: SharedFile['mimeType'];
}

/** Describes a file that is not written yet. */
export type ExportFile = { cachePath: string } & (PdfContent | TextContent);

interface WrittenFile extends Pick<BuiltPdf, 'missingCharacter'> {
  sharedFile: SharedFile;
}

export type ExportStage = 'read' | 'writePdf' | 'writeText' | 'share';

/** Names the stage that failed, because only a failed write means that storage may be full. */
export class ExportError extends Error {
  readonly stage: ExportStage;

  constructor(stage: ExportStage, cause: unknown) {
    super(`Export failed at stage "${stage}": ${String(cause)}`);
    this.stage = stage;
  }
}

export async function runStage<Result>(
  stage: ExportStage,
  run: () => Promise<Result>,
): Promise<Result> {
  try {
    return await run();
  } catch (error) {
    throw new ExportError(stage, error);
  }
}

/** Writes `file` to the cache directory. Rejects without writing once `monitor.signal` aborts. */
export async function writeExportFile(
  file: ExportFile,
  files: FileService,
  monitor: ExportMonitor,
): Promise<WrittenFile> {
  const { cachePath } = file;
  await waitForPendingEvents(monitor.signal);
  if (file.type === 'text') {
    await runStage('writeText', () => files.writeCacheFile(cachePath, file.text, 'utf8'));
    return { sharedFile: { cachePath, mimeType: file.mimeType } };
  }

  const { base64, missingCharacter } = await buildPdfContent(file, files, monitor);
  await waitForPendingEvents(monitor.signal);
  await runStage('writePdf', () => files.writeCacheFile(cachePath, base64, 'base64'));
  return { sharedFile: { cachePath, mimeType: 'application/pdf' }, missingCharacter };
}

async function buildPdfContent(
  content: PdfContent,
  files: FileService,
  monitor: ExportMonitor,
): Promise<BuiltPdf> {
  if (content.type === 'asset') {
    return { base64: await files.readAsset(content.assetPath) };
  }
  const { buildPackagePdf, buildPdf } = await import('./pdf/buildPdf');
  const options = { ...monitor, files };
  return content.type === 'package'
    ? buildPackagePdf(content.incidentPackage, getCurrentTimestamp(), options)
    : buildPdf(content, options);
}
