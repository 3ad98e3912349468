/** The entry to the PDF code. Load it with `import()`, so that pdf-lib stays out of app start. */
import type { Timestamp } from '../../domain/timestamp';
import type { FileService } from '../../services/deviceServices';
import { getFormSummary } from '../../templates/formSummaries';
import type { ExportForm } from '../exportForm';
import type { IncidentPackage } from '../incidentPackage';
import { createProgressReporter, type ExportMonitor } from '../progress';
import { layoutForm } from './layout/layoutForm';
import { layoutPackageCover, layoutPackageFooter } from './layout/layoutPackage';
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
  const reportProgress = createProgressReporter(options);
  const writer = await createPdfWriter(options.files, title);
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
  const { incident, forms } = incidentPackage;
  const reportProgress = createProgressReporter(options);
  const stepCount = forms.length + 1;
  const writer = await createPdfWriter(options.files, `${incident.name}: Incident Package`);

  const formPageCounts: number[] = [];
  for (const [formIndex, form] of forms.entries()) {
    const pages = layoutForm(form, generatedAt);
    for (const page of pages) {
      await reportProgress({ label: getStepLabel(form), stepNumber: formIndex + 1, stepCount });
      await writer.addPage(page);
    }
    formPageCounts.push(pages.length);
  }

  // The cover lists page numbers, so it is written last and inserted at the front.
  const coverPages = layoutPackageCover(incidentPackage, generatedAt, formPageCounts);
  for (const [pageIndex, page] of coverPages.entries()) {
    await reportProgress({ label: 'Cover', stepNumber: stepCount, stepCount });
    await writer.addPage(page, pageIndex);
  }
  await writer.drawOnEveryPage(layoutPackageFooter);
  return writer.saveDocument();
}

function getStepLabel({ period, code }: ExportForm): string {
  return `OP ${period.index} · ${getFormSummary(code).shortTitle}`;
}
