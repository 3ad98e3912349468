/** The entry to the PDF code. Load it with `import()`, so that pdf-lib stays out of app start. */
import type { Timestamp } from '../../domain/timestamp';
import type { FileService } from '../../services/deviceServices';
import { getFormSummary } from '../../templates/formSummaries';
import { getFormTitle, type ExportForm } from '../exportForm';
import type { IncidentPackage } from '../incidentPackage';
import { createProgressReporter, type ExportMonitor } from '../progress';
import { layoutForm } from './layout/layoutForm';
import { layoutPackageCover, layoutPackageFooter } from './layout/layoutPackage';
import { createPdfWriter } from './writer/pdfWriter';

export interface PdfOptions extends ExportMonitor {
  files: FileService;
  generatedAt: Timestamp;
}

/** Resolves with the PDF in base64. Each page is one step of the progress. */
export async function buildFormPdf(form: ExportForm, options: PdfOptions): Promise<string> {
  const reportProgress = createProgressReporter(options);
  const title = `${form.incident.name}, OP ${form.period.index}: ${getFormTitle(form)}`;
  const writer = await createPdfWriter(options.files, title);

  const label = getStepLabel(form);
  const pages = layoutForm(form, options.generatedAt);
  for (const [pageIndex, page] of pages.entries()) {
    await reportProgress({ label, stepNumber: pageIndex + 1, stepCount: pages.length });
    await writer.addPage(page);
  }
  return writer.saveAsBase64();
}

/** Resolves with the PDF in base64. The cover and each form are one step of the progress. */
export async function buildPackagePdf(
  incidentPackage: IncidentPackage,
  options: PdfOptions,
): Promise<string> {
  const { incident, forms } = incidentPackage;
  const reportProgress = createProgressReporter(options);
  const stepCount = forms.length + 1;
  const writer = await createPdfWriter(options.files, `${incident.name}: Incident Package`);

  const formPageCounts: number[] = [];
  for (const [formIndex, form] of forms.entries()) {
    const pages = layoutForm(form, options.generatedAt);
    for (const page of pages) {
      await reportProgress({ label: getStepLabel(form), stepNumber: formIndex + 1, stepCount });
      await writer.addPage(page);
    }
    formPageCounts.push(pages.length);
  }

  // The cover lists page numbers, so it is written last and inserted at the front.
  const coverPages = layoutPackageCover(incidentPackage, options.generatedAt, formPageCounts);
  for (const [pageIndex, page] of coverPages.entries()) {
    await reportProgress({ label: 'Cover', stepNumber: stepCount, stepCount });
    await writer.addPage(page, pageIndex);
  }
  await writer.drawOnEveryPage(layoutPackageFooter);
  return writer.saveAsBase64();
}

function getStepLabel({ period, code }: ExportForm): string {
  return `OP ${period.index} · ${getFormSummary(code).shortTitle}`;
}
