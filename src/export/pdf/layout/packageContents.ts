import { FOOTER_BASELINE } from '../../../domain/formModel/paper';
import { formatPeriodRange } from '../../../domain/incident/periods';
import type { Timestamp } from '../../../domain/time/timestamp';
import { getFormSummary } from '../../../templates/catalog';
import { getFormTitle } from '../../exportForm';
import type { IncidentPackage } from '../../incidentPackage';
import type { Bookmark, PageLayout } from '../pageLayout';
import { layoutForm } from './layoutForm';
import { layoutPageNumber } from './reportPages';
import { layoutTimeline } from './timelinePages';

/** Consecutive pages after the cover, with one row in its contents and one bookmark. */
interface PackagePart {
  /** Consecutive parts with the same group title are listed under it. */
  groupTitle: string;
  code: string;
  title: string;
  progressLabel: string;
  /** Deferred, so that a large package holds the layout of only one part at a time. */
  layoutPages: () => PageLayout[];
}

export interface CountedPart extends PackagePart {
  pageCount: number;
}

export interface ContentsGroup extends Bookmark {
  children: (Bookmark & Pick<PackagePart, 'code'>)[];
}

/** Returns the parts in print order. */
export function getPackageParts(
  incidentPackage: IncidentPackage,
  generatedAt: Timestamp,
): PackagePart[] {
  const { incident, periods, forms, events = [], fullCounts } = incidentPackage;
  const formParts = forms.map(form => ({
    groupTitle: `OP ${form.period.index} · ${formatPeriodRange(form.period)}`,
    code: form.code,
    title: getFormTitle(form),
    progressLabel: `OP ${form.period.index} · ${getFormSummary(form.code).shortTitle}`,
    layoutPages() {
      const pages = layoutForm(form, generatedAt);
      return incidentPackage.omitsEmptyPages ? removeEmptyPages(pages) : pages;
    },
  }));
  const timelinePart = {
    groupTitle: 'Across the periods',
    code: 'LOG',
    title: 'Incident Timeline',
    progressLabel: 'Timeline',
    layoutPages: () =>
      layoutTimeline(
        { incident, periods, events, isPartial: fullCounts !== undefined },
        generatedAt,
      ),
  };
  return incidentPackage.hasTimeline ? [...formParts, timelinePart] : formParts;
}

/** Numbers the parts from the page after the cover. */
export function getContents(parts: CountedPart[], coverPageCount: number): ContentsGroup[] {
  const groups: ContentsGroup[] = [];
  let pageNumber = coverPageCount + 1;
  for (const { groupTitle, code, title, pageCount } of parts) {
    if (groups.at(-1)?.title !== groupTitle) {
      groups.push({ title: groupTitle, pageNumber, children: [] });
    }
    groups.at(-1)!.children.push({ code, title, pageNumber });
    pageNumber += pageCount;
  }
  return groups;
}

export function layoutPackageFooter(pageIndex: number, pageCount: number): PageLayout {
  const text = `Package page ${pageIndex + 1} of ${pageCount}`;
  return { elements: [layoutPageNumber(text, FOOTER_BASELINE)] };
}

/** Keeps at least the first page, to which the contents refer. */
function removeEmptyPages(pages: PageLayout[]): PageLayout[] {
  const filledPages = pages.filter(page => !page.isEmpty);
  return filledPages.length > 0 ? filledPages : pages.slice(0, 1);
}
