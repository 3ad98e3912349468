import { PAGE_BODY, PAPER_COLORS } from '../../../domain/formModel/paper';
import { formatCount } from '../../../domain/text/counts';
import { formatDateTime } from '../../../domain/time/timestamp';
import { formatDateTimeRelativeTo } from '../../../domain/time/timeText';
import { sumNumbers } from '../../../domain/utils/arrays';
import type { Briefing } from '../../briefing/briefing';
import type { DocumentLayout } from '../pageLayout';
import type { Table } from '../tables/table';
import { createRow, getTotalHeight, type TableRow } from '../tables/tableRow';
import { isTruncated, truncateText, TRUNCATION_MARK, type CountedRow } from './briefingRows';
import {
  createSections,
  MAX_DETAILED_ALERT_COUNT,
  type BriefingSection,
  type Density,
} from './briefingSections';
import { layoutReport, paginateReport, type Report } from './reportPages';

const MAX_PAGE_COUNT = 2;
const MAX_HEADER_LINE_COUNT = 4;

/** More rows than two pages can hold. It bounds the work of `allocateRows`. */
const MAX_ROW_COUNT = 80;

/** The layout uses the first density at which every section fits, or else the last. */
const DENSITIES: Density[] = [
  { maxLineCount: 16, maxSketchHeight: 260, groupsUnits: false },
  { maxLineCount: 8, maxSketchHeight: 200, groupsUnits: false },
  { maxLineCount: 4, maxSketchHeight: 160, groupsUnits: false },
  { maxLineCount: 3, maxSketchHeight: 160, groupsUnits: true },
];

/** A section, with the leading rows of it that print. */
interface Allocation {
  section: BriefingSection;
  rows: CountedRow[];
}

/** Returns at most two pages, which end by saying what they leave out. */
export function layoutBriefing(briefing: Briefing): DocumentLayout {
  const headerRows = [createHeaderRow(briefing)];

  function createReport(allocations: Allocation[], density: Density): Report {
    return {
      badge: 'BRIEF',
      title: 'Incident Briefing',
      notice: briefing.excludedFormCount > 0 ? 'Partial: chosen forms only' : undefined,
      getHeaderRows: () => headerRows,
      tables: [
        ...allocations.map(allocation => createSectionTable(briefing, allocation)),
        createNoteTable('Left out', describeOmissions(briefing, allocations, density)),
      ],
    };
  }

  function isWithinLimit(allocations: Allocation[], density: Density): boolean {
    return paginateReport(createReport(allocations, density)).length <= MAX_PAGE_COUNT;
  }

  function canPrintAll(density: Density): boolean {
    const sections = createSections(briefing, density);
    return isWithinLimit(
      sections.map(section => ({ section, rows: section.rows })),
      density,
    );
  }

  const density = DENSITIES.slice(0, -1).find(canPrintAll) ?? DENSITIES.at(-1)!;
  const allocations = allocateRows(createSections(briefing, density), candidate =>
    isWithinLimit(candidate, density),
  );
  return {
    title: `${briefing.incident.name}: Incident Briefing`,
    pages: layoutReport(createReport(allocations, density)),
  };
}

function getWeightedHeight({ section, rows }: Allocation): number {
  return getTotalHeight(rows) / section.weight;
}

/**
 * Removes the last row of the section that is highest for its weight, until the rest fits. The
 * alerts have an infinite weight, and so lose a row last. Optional rows then fill what remains.
 */
function allocateRows(
  sections: BriefingSection[],
  isWithinLimit: (allocations: Allocation[]) => boolean,
): Allocation[] {
  const allocations = sections.map(section => ({
    section,
    rows: section.rows.slice(0, MAX_ROW_COUNT),
  }));
  while (!isWithinLimit(allocations)) {
    const [highest] = allocations
      .filter(({ rows }) => rows.length > 0)
      .sort((first, second) => getWeightedHeight(second) - getWeightedHeight(first));
    highest!.rows.pop();
  }

  for (const { section, rows } of allocations.filter(item => countOmittedItems(item) === 0)) {
    for (const row of section.optionalRows ?? []) {
      rows.push(row);
      if (!isWithinLimit(allocations)) {
        rows.pop();
        break;
      }
    }
  }
  return allocations;
}

function countOmittedItems({ section, rows }: Allocation): number {
  return sumNumbers(section.rows.slice(rows.length).map(row => row.itemCount));
}

function createHeaderRow({ incident, period, generatedAt }: Briefing): TableRow {
  const rangeText = `${formatDateTime(period.start)} to ${formatDateTimeRelativeTo(period.end, period.start)}`;
  const cells = [
    { label: 'Incident name', text: incident.name, weight: 0.32 },
    { label: 'Incident number', text: incident.number ?? '', weight: 0.15 },
    { label: `Operational period ${period.index}`, text: rangeText, weight: 0.36 },
    { label: 'As of', text: formatDateTimeRelativeTo(generatedAt, period.start), weight: 0.17 },
  ];
  return createRow(
    'shaded',
    cells.map(cell => ({
      ...cell,
      text: truncateText(cell.text, cell.weight * PAGE_BODY.w, MAX_HEADER_LINE_COUNT),
    })),
  );
}

/** A table without rows does not print, so neither does a blank `text`. */
function createNoteTable(title: string, text: string): Table {
  const cell = { text, weight: 1, style: { color: PAPER_COLORS.label } };
  return { title, columns: [], rows: text ? [createRow('body', [cell])] : [] };
}

function createSectionTable(briefing: Briefing, { section, rows }: Allocation): Table {
  const emptyText = briefing.excludedFormCount > 0 ? 'None on the chosen forms.' : 'None recorded.';
  return section.rows.length > 0 ? { ...section, rows } : createNoteTable(section.title, emptyText);
}

function describeOmissions(
  { alerts, units, eventCount, excludedFormCount, damageNote }: Briefing,
  allocations: Allocation[],
  density: Density,
): string {
  const omissions = [
    ...allocations.map(allocation => {
      const { section, rows } = allocation;
      const count = section.optionalRows ? eventCount - rows.length : countOmittedItems(allocation);
      return count > 0 && formatCount(count, section.itemNoun);
    }),
    alerts.length > MAX_DETAILED_ALERT_COUNT &&
      `the details of all but the first ${MAX_DETAILED_ALERT_COUNT} alerts`,
    density.groupsUnits && units.length > 0 && 'each unit’s task, leader and time',
    allocations.some(({ rows }) => rows.some(isTruncated)) &&
      `the rest of each text marked ${TRUNCATION_MARK}`,
  ].filter(Boolean);
  return [
    damageNote,
    excludedFormCount > 0 && `By the sender: ${formatCount(excludedFormCount, 'form')}.`,
    omissions.length > 0 &&
      `To keep it short: ${omissions.join('; ')}. The incident package and timeline have the full record.`,
  ]
    .filter(Boolean)
    .join('\n');
}
