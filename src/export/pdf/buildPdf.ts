/** The entry to the PDF code. Load it with `import()`, so that pdf-lib stays out of app start. */
import type { Timestamp } from '../../domain/time/timestamp';
import type { FileService } from '../../services/deviceServices';
import type { IncidentPackage } from '../incidentPackage';
import { createProgressReporter, type ExportMonitor } from '../progress';
import { layoutCover } from './layout/coverPages';
import {
  getContents,
  getPackageParts,
  layoutPackageFooter,
  type CountedPart,
} from './layout/packageContents';
import type { DocumentLayout } from './pageLayout';
import { createPdfWriter, type BuiltPdf } from './writer/pdfWriter';

export interface PdfOptions extends ExportMonitor {
  files: FileService;
}

/** Each page is one step of the progress. */
export async function buildPdf(
  { title, pages }: DocumentLayout,
  options: PdfOptions,
): Promise<BuiltPdf> {
  const { reportProgress, yieldIfDue } = createProgressReporter(options);
  const writer = await createPdfWriter(options.files, title, yieldIfDue);
  for (const [pageIndex, page] of pages.entries()) {
    await reportProgress({
      label: 'Writing pages',
      stepNumber: pageIndex + 1,
      stepCount: pages.length,
    });
    await writer.addPage(page);
  }
  return writer.saveDocument();
}

/** The cover and each form are one step of the progress. */
export async function buildPackagePdf(
  incidentPackage: IncidentPackage,
  generatedAt: Timestamp,
  options: PdfOptions,
): Promise<BuiltPdf> {
  const { reportProgress, yieldIfDue } = createProgressReporter(options);
  const title = `${incidentPackage.incident.name}: Incident Package`;
  const writer = await createPdfWriter(options.files, title, yieldIfDue);
  const parts = getPackageParts(incidentPackage, generatedAt);
  const stepCount = parts.length + 1;

  const countedParts: CountedPart[] = [];
  for (const [partIndex, part] of parts.entries()) {
    const pages = part.layoutPages();
    for (const page of pages) {
      await reportProgress({ label: part.progressLabel, stepNumber: partIndex + 1, stepCount });
      await writer.addPage(page);
    }
    countedParts.push({ ...part, pageCount: pages.length });
  }

  // The cover lists page numbers, so it is written last and inserted at the front.
  const coverPages = layoutCover(incidentPackage, generatedAt, countedParts);
  for (const [pageIndex, page] of coverPages.entries()) {
    await reportProgress({ label: 'Cover', stepNumber: stepCount, stepCount });
    await writer.addPage(page, pageIndex);
  }
  await writer.drawOnEveryPage(layoutPackageFooter);
  writer.addBookmarks([
    { title: 'Cover', pageNumber: 1 },
    ...getContents(countedParts, coverPages.length),
  ]);
  return writer.saveDocument();
}
