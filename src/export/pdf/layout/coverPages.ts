import { PAPER_COLORS } from '../../../domain/paper';
import { formatPeriodRange } from '../../../domain/periods';
import { formatDateTime, formatDateTimeBeside, type Timestamp } from '../../../domain/timestamp';
import { getFormTitle, type ExportForm } from '../../exportForm';
import { formatFormCounts, getPeriodForms, type IncidentPackage } from '../../incidentPackage';
import type { PageLayout } from '../pageLayout';
import { TEXT_STYLES } from '../tables/styles';
import { createBodyRow, type Column, type Table } from '../tables/table';
import { createRow, getRowHeight } from '../tables/tableRow';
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

type PageNumberLookup = (form: ExportForm) => number;

export function layoutCover(
  incidentPackage: IncidentPackage,
  generatedAt: Timestamp,
  getPageNumber: PageNumberLookup,
): PageLayout[] {
  const { incident, forms } = incidentPackage;
  const generatedText = formatDateTimeBeside(generatedAt, incidentPackage.periods.at(-1)!.start);
  const nameCell = { label: 'Incident name', text: incident.name, weight: 7 };
  const numberCell = { label: 'Incident number', text: incident.number ?? '', weight: 3 };
  const headlineRow = createRow('headline', [nameCell]);
  const firstPageRows = [
    getRowHeight(headlineRow) > MAX_HEADLINE_HEIGHT ? createRow('shaded', [nameCell]) : headlineRow,
    createRow('shaded', [
      numberCell,
      { label: 'Generated', text: generatedText, weight: 2 },
      { label: 'Forms', text: formatFormCounts(forms).join(', ') || 'None filled in', weight: 5 },
    ]),
  ];
  const laterPageRows = [createRow('shaded', [nameCell, numberCell])];

  return layoutReport({
    badge: 'COVER',
    title: 'Incident Package',
    getHeaderRows: pageIndex => (pageIndex === 0 ? firstPageRows : laterPageRows),
    tables: [
      createPeriodTable(incidentPackage),
      createContentsTable(incidentPackage, getPageNumber),
    ],
  });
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

function createContentsTable(
  { periods, forms }: IncidentPackage,
  getPageNumber: PageNumberLookup,
): Table {
  const rows = periods.flatMap(period => {
    const formRows = getPeriodForms(forms, period).map(form => {
      const linkedPageNumber = getPageNumber(form);
      const texts = [form.code, getFormTitle(form), String(linkedPageNumber)];
      return { ...createBodyRow(CONTENTS_COLUMNS, texts), linkedPageNumber };
    });
    const groupCell = { text: `OP ${period.index} · ${formatPeriodRange(period)}`, weight: 1 };
    return formRows.length > 0 ? [createRow('group', [groupCell]), ...formRows] : [];
  });
  return { title: 'Contents', columns: CONTENTS_COLUMNS, rows };
}
