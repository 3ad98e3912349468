import { FOOTER_BASELINE } from '../../../domain/paper';
import type { Timestamp } from '../../../domain/timestamp';
import type { ExportForm } from '../../exportForm';
import type { IncidentPackage } from '../../incidentPackage';
import type { PageLayout } from '../pageLayout';
import { layoutCover } from './coverPages';
import { layoutPageNumber } from './reportPages';

/** `formPageCounts` has one page count for each form of the package, in the same order. */
export function layoutPackageCover(
  incidentPackage: IncidentPackage,
  generatedAt: Timestamp,
  formPageCounts: number[],
): PageLayout[] {
  // The page numbers depend on the length of the cover, but its length does not depend on them.
  let nextPageNumber = layoutCover(incidentPackage, generatedAt, () => 0).length + 1;
  const firstPageNumbers = new Map<ExportForm, number>();
  incidentPackage.forms.forEach((form, formIndex) => {
    firstPageNumbers.set(form, nextPageNumber);
    nextPageNumber += formPageCounts[formIndex]!;
  });
  return layoutCover(incidentPackage, generatedAt, form => firstPageNumbers.get(form)!);
}

export function layoutPackageFooter(pageIndex: number, pageCount: number): PageLayout {
  const text = `Package page ${pageIndex + 1} of ${pageCount}`;
  return { elements: [layoutPageNumber(text, FOOTER_BASELINE)] };
}
