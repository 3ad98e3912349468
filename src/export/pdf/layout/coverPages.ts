import { PAPER_COLORS } from '../../../domain/formModel/paper';
import { formatCount } from '../../../domain/text/counts';
import { formatDateTime, type Timestamp } from '../../../domain/time/timestamp';
import { formatDateTimeRelativeTo } from '../../../domain/time/timeText';
import {
  describePackageForms,
  describeUnreadableParts,
  type IncidentPackage,
} from '../../incidentPackage';
import type { PageLayout } from '../pageLayout';
import { TEXT_STYLES } from '../tables/styles';
import { createBodyRow, type Column, type Table } from '../tables/table';
import { createRow, getRowHeight, type TableRow } from '../tables/tableRow';
import { getContents, type ContentsGroup, type CountedPart } from './packageContents';
import { layoutReport } from './reportPages';

/** A name that needs more room prints at the size of other entries. */
const MAX_HEADLINE_HEIGHT = 170;

const PERIOD_COLUMNS: Column[] = [
  { heading: 'Period', weight: 1, style: TEXT_STYLES.rowHeading },
  { heading: 'Start', weight: 2 },
  { heading: 'End', weight: 2 },
  { heading: 'Completed by', weight: 5 },
];

const CONTENTS_COLUMNS: Column[] = [
  { heading: 'Code', weight: 1, style: TEXT_STYLES.rowHeading },
  { heading: 'Form', weight: 8, style: { color: PAPER_COLORS.text } },
  { heading: 'Page', weight: 1, style: { color: PAPER_COLORS.text, align: 'right' } },
];

export function layoutCover(
  incidentPackage: IncidentPackage,
  generatedAt: Timestamp,
  parts: CountedPart[],
): PageLayout[] {
  // The page numbers depend on the length of the cover, but its length does not depend on them.
  const pageCount = layoutCoverPages(incidentPackage, generatedAt, getContents(parts, 1)).length;
  return layoutCoverPages(incidentPackage, generatedAt, getContents(parts, pageCount));
}

function layoutCoverPages(
  incidentPackage: IncidentPackage,
  generatedAt: Timestamp,
  contents: ContentsGroup[],
): PageLayout[] {
  const { incident, fullCounts } = incidentPackage;
  const generatedText = formatDateTimeRelativeTo(
    generatedAt,
    incidentPackage.periods.at(-1)!.start,
  );
  const nameCell = { label: 'Incident name', text: incident.name, weight: 7 };
  const numberCell = { label: 'Incident number', text: incident.number ?? '', weight: 3 };
  const headlineRow = createRow('headline', [nameCell]);
  const unreadableText = describeUnreadableParts(incidentPackage);
  const firstPageRows = [
    getRowHeight(headlineRow) > MAX_HEADLINE_HEIGHT ? createRow('shaded', [nameCell]) : headlineRow,
    createRow('shaded', [
      numberCell,
      { label: 'Generated', text: generatedText, weight: 2 },
      {
        label: 'Forms',
        text: describePackageForms(incidentPackage) || 'None filled in',
        weight: 5,
      },
    ]),
    ...createOmissionRows(incidentPackage),
    ...(unreadableText
      ? [createRow('shaded', [{ label: 'Not readable', text: unreadableText, weight: 1 }])]
      : []),
  ];
  const laterPageRows = [createRow('shaded', [nameCell, numberCell])];

  return layoutReport({
    badge: 'COVER',
    title: 'Incident Package',
    notice: fullCounts || unreadableText ? 'Partial package' : undefined,
    getHeaderRows: pageIndex => (pageIndex === 0 ? firstPageRows : laterPageRows),
    tables: [createPeriodTable(incidentPackage), createContentsTable(contents)],
  });
}

/** Gives counts only, because even the title of a form that was left out can be sensitive. */
function createOmissionRows({
  periods,
  forms,
  fullCounts,
  omitsEmptyPages,
}: IncidentPackage): TableRow[] {
  const sentences: string[] = [];
  if (fullCounts) {
    const formsText = `${forms.length} of ${formatCount(fullCounts.formCount, 'form')}`;
    const periodsText = `${periods.length} of ${formatCount(fullCounts.periodCount, 'operational period')}`;
    sentences.push(`This package is partial: it holds ${formsText}, from ${periodsText}.`);
  }
  if (omitsEmptyPages) {
    sentences.push('Pages with no entries are left out.');
  }
  const cell = { label: 'Chosen by the sender', text: sentences.join(' '), weight: 1 };
  return sentences.length > 0 ? [createRow('shaded', [cell])] : [];
}

function createPeriodTable({ periods }: IncidentPackage): Table {
  const rows = periods.map(({ index, start, end, completedBy }) =>
    createBodyRow(PERIOD_COLUMNS, [
      `OP ${index}`,
      formatDateTime(start),
      formatDateTime(end),
      completedBy ?? '',
    ]),
  );
  return { title: 'Operational periods', columns: PERIOD_COLUMNS, rows };
}

function createContentsTable(contents: ContentsGroup[]): Table {
  const rows = contents.flatMap(group => [
    createRow('group', [{ text: group.title, weight: 1 }]),
    ...group.children.map(({ code, title, pageNumber }) => ({
      ...createBodyRow(CONTENTS_COLUMNS, [code, title, String(pageNumber)]),
      linkedPageNumber: pageNumber,
    })),
  ]);
  return { title: 'Contents', columns: CONTENTS_COLUMNS, rows };
}
