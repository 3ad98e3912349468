import {
  formatDate,
  formatDateTime,
  formatTime,
  type Timestamp,
} from '../../../domain/time/timestamp';
import { formatDateTimeRelativeTo } from '../../../domain/time/timeText';
import { getFormSummary } from '../../../templates/catalog';
import {
  getOfficerLogs,
  type ChecklistForm,
  type FormHeader,
  type OfficerLog,
} from '../../exportForm';
import type { PageLayout } from '../pageLayout';
import {
  createBandRow,
  createBodyRow,
  createTableHeader,
  GAP_ROW,
  type Column,
} from '../tables/table';
import { createRow, type TableRow } from '../tables/tableRow';
import { createLogTable } from './activityLogPages';
import { createLongNameTable, truncateName } from './longNames';
import { layoutReport } from './reportPages';

const RESOURCE_ROW_COUNT = 8;

const OFFICER_COLUMNS: Column[] = [
  { heading: 'Name', weight: 1 },
  { heading: 'ICS Position', weight: 1 },
  { heading: 'Home Agency (and Unit)', weight: 1 },
];

/** Returns one form for each officer. */
export function layoutIcs214(form: ChecklistForm, preparedAt: Timestamp): PageLayout[] {
  return getOfficerLogs(form).flatMap(officerLog =>
    layoutOfficerForm(form, officerLog, preparedAt),
  );
}

/** Further pages repeat blocks 1, 2, 7 and 8. Block 6 and the signature are filled in by hand. */
function layoutOfficerForm(
  form: ChecklistForm,
  { officer, lines }: OfficerLog,
  preparedAt: Timestamp,
): PageLayout[] {
  const name = officer.officerName ?? '';
  const position = getFormSummary(form.code).shortTitle;
  const homeAgency = officer.homeAgency ?? '';
  const longNameTable = createLongNameTable({
    'Incident name': form.incident.name,
    'Incident number': form.incident.number ?? '',
    Name: name,
    'Home agency': homeAgency,
  });
  const incidentBlocks = createIncidentBlocks(form);
  const firstPageBlocks = [
    ...incidentBlocks,
    ...createOfficerBlocks([truncateName(name), position, truncateName(homeAgency)]),
    ...createTableHeader('6. Resources Assigned', OFFICER_COLUMNS),
    ...Array.from({ length: RESOURCE_ROW_COUNT }, () => createBodyRow(OFFICER_COLUMNS, [])),
  ];
  const logTable = createLogTable(form, lines, '7. Activity Log');
  if (officer.startedAt) {
    logTable.rows.unshift(
      createBodyRow(logTable.columns, [
        formatDateTime(officer.startedAt),
        `Took over as ${position}`,
      ]),
    );
  }
  const blankRow = createBodyRow(logTable.columns, []);

  return layoutReport({
    badge: 'ICS 214',
    title: 'Activity Log',
    getHeaderRows: pageIndex => (pageIndex === 0 ? firstPageBlocks : incidentBlocks),
    tables: [
      longNameTable,
      logTable.rows.length > 0 ? logTable : { ...logTable, rows: [blankRow] },
    ],
    blankRow,
    footerRows: [
      GAP_ROW,
      createBandRow('8. Prepared by'),
      createRow('labeled', [
        { label: 'Name', text: truncateName(name), weight: 3 },
        { label: 'Position/Title', text: position, weight: 3 },
        { label: 'Signature', text: '', weight: 3 },
        {
          label: 'Date/Time',
          text: formatDateTimeRelativeTo(preparedAt, form.period.start),
          weight: 2,
        },
      ]),
    ],
  });
}

function createIncidentBlocks({ incident, period }: FormHeader): TableRow[] {
  return [
    createRow('band', [
      { text: '1. INCIDENT NAME', weight: 18 },
      { text: `2. OPERATIONAL PERIOD (OP ${period.index})`, weight: 14 },
    ]),
    createRow('labeled', [
      { label: 'Name', text: truncateName(incident.name), weight: 12 },
      { label: 'Number', text: truncateName(incident.number ?? ''), weight: 6 },
      { label: 'Date From', text: formatDate(period.start), weight: 4 },
      { label: 'Time From', text: formatTime(period.start), weight: 3 },
      { label: 'Date To', text: formatDate(period.end), weight: 4 },
      { label: 'Time To', text: formatTime(period.end), weight: 3 },
    ]),
  ];
}

function createOfficerBlocks(texts: string[]): TableRow[] {
  const firstBlockNumber = 3;
  const titleCells = OFFICER_COLUMNS.map(({ heading, weight }, index) => ({
    text: `${firstBlockNumber + index}. ${heading.toUpperCase()}`,
    weight,
  }));
  return [GAP_ROW, createRow('band', titleCells), createBodyRow(OFFICER_COLUMNS, texts)];
}
