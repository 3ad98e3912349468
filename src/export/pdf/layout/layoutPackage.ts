import { FOOTER_BASELINE } from '../../../domain/paper';
import type { Timestamp } from '../../../domain/timestamp';
import type { ExportForm } from '../../exportForm';
import type { IncidentPackage } from '../../incidentPackage';
import type { PageLayout } from '../pageLayout';
import { layoutCover } from './coverPages';
import { layoutPageNumber } from './reportPages';

export interface PackagePart {
  /** Absent for the cover. */
  form?: ExportForm;
  pages: PageLayout[];
}

/** Puts the cover before `formParts`, and adds the package page number to every page. */
export function layoutPackage(
  incidentPackage: IncidentPackage,
  generatedAt: Timestamp,
  formParts: PackagePart[],
): PackagePart[] {
  // The page numbers depend on the length of the cover, but its length does not depend on them.
  let pageCount = layoutCover(incidentPackage, generatedAt, () => 0).length;
  const firstPageNumbers = new Map<PackagePart['form'], number>();
  for (const { form, pages } of formParts) {
    firstPageNumbers.set(form, pageCount + 1);
    pageCount += pages.length;
  }

  const cover = layoutCover(incidentPackage, generatedAt, form => firstPageNumbers.get(form)!);
  const parts = [{ pages: cover }, ...formParts];
  parts
    .flatMap(part => part.pages)
    .forEach((page, pageIndex) => {
      const text = `Package page ${pageIndex + 1} of ${pageCount}`;
      page.elements.push(layoutPageNumber(text, FOOTER_BASELINE));
    });
  return parts;
}
