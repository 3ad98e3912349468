import { PAGE_BODY, PAPER_COLORS } from '../../../domain/formModel/paper';
import { formatCount } from '../../../domain/text/counts';
import { groupItems, splitIntoChunks } from '../../../domain/utils/arrays';
import type { BriefingAlert } from '../../briefing/alerts';
import type { Briefing } from '../../briefing/briefing';
import { joinDetails, type Fact } from '../../briefing/facts';
import type { BriefingUnit } from '../../briefing/units';
import { TEXT_STYLES } from '../tables/styles';
import { createBodyRow, type Column, type Table } from '../tables/table';
import { createRow, type Cell } from '../tables/tableRow';
import {
  createFactRows,
  createItemRow,
  createSketchRow,
  truncateText,
  type CountedRow,
} from './briefingRows';

/** How much space each item of a briefing may take. */
export interface Density {
  maxLineCount: number;
  maxSketchHeight: number;
  /** Lists the units of a location in one row, without task, leader or time. */
  groupsUnits: boolean;
}

export interface BriefingSection extends Table {
  rows: CountedRow[];
  /** Names one item in the note of what was left out. */
  itemNoun: string;
  /** Rows after `rows` that only fill the remaining space. */
  optionalRows?: CountedRow[];
  /** Its share of the height when not everything fits, relative to the other sections. */
  weight: number;
}

const MIN_EVENT_COUNT = 5;

const ALERT_COLUMNS: Column[] = [
  { heading: 'Alert', weight: 1, style: TEXT_STYLES.rowHeading },
  { heading: 'Details', weight: 5 },
];

const LOCATION_COLUMN: Column = { heading: 'Location', weight: 6, style: TEXT_STYLES.rowHeading };

const UNIT_COLUMNS: Column[] = [
  LOCATION_COLUMN,
  { heading: 'Unit', weight: 6 },
  { heading: 'Crew', weight: 2, style: { align: 'center' } },
  { heading: 'Task', weight: 12 },
  { heading: 'Leader', weight: 6 },
  { heading: 'Since', weight: 4 },
];

const UNIT_LIST_COLUMN_COUNT = 6;
const ALERT_LIST_COLUMN_COUNT = 5;

const EVENT_COLUMNS: Column[] = [
  { heading: 'Time', weight: 4 },
  { heading: 'Event', weight: 23 },
  { heading: 'Source', weight: 9 },
];

const URGENT_STYLE = { color: PAPER_COLORS.warning };

/** Further alerts are listed by name only, so that hundreds fit. */
export const MAX_DETAILED_ALERT_COUNT = 8;

/** Each detail of an alert is truncated to lines of this width, in PDF points. */
const DETAIL_WIDTH = 220;

/** The detailed alerts share these lines, so that their text cannot displace another alert. */
const DETAIL_LINE_BUDGET = 16;

/** A long list is split into rows, so that the first part of it can print without the rest. */
const MAX_NAMES_PER_ROW = 30;

/** Returns `columnCount` cells of weight 1 that list `texts` downward. */
function createListCells(texts: string[], columnCount: number, style?: Cell['style']): Cell[] {
  const columns = splitIntoChunks(texts, Math.ceil(texts.length / columnCount));
  return Array.from({ length: columnCount }, (_, index) => ({
    text: columns[index]?.join('\n') ?? '',
    weight: 1,
    style,
  }));
}

function createAlertRow(alert: BriefingAlert, maxLineCount: number): CountedRow {
  const details = [alert.subject, ...alert.details].map(text =>
    truncateText(text, DETAIL_WIDTH, maxLineCount),
  );
  const style = alert.isUrgent ? URGENT_STYLE : {};
  return {
    ...createBodyRow(ALERT_COLUMNS, [alert.title, joinDetails(details)], style),
    itemCount: 1,
  };
}

function createAlertListRow(alerts: BriefingAlert[]): CountedRow {
  const width = PAGE_BODY.w / ALERT_LIST_COLUMN_COUNT;
  const texts = alerts.map(
    ({ title, subject, details }) =>
      `${title}: ${subject ? truncateText(subject, width, 1) : joinDetails(details)}`,
  );
  const cells = createListCells(texts, ALERT_LIST_COLUMN_COUNT, URGENT_STYLE);
  return { ...createRow('body', cells), itemCount: alerts.length };
}

function createAlertRows({ alerts, excludedAlertCount }: Briefing, density: Density): CountedRow[] {
  const excludedText = `${formatCount(excludedAlertCount, 'open alert')} on forms that the sender left out. Ask the sender.`;
  const excludedRow = createItemRow(ALERT_COLUMNS, ['Not shown', excludedText], 1, URGENT_STYLE);
  const detailedAlerts = alerts.slice(0, MAX_DETAILED_ALERT_COUNT);
  const listedAlerts = alerts.slice(MAX_DETAILED_ALERT_COUNT);
  const maxLineCount = Math.min(density.maxLineCount, DETAIL_LINE_BUDGET / detailedAlerts.length);
  return [
    ...(excludedAlertCount > 0 ? [excludedRow] : []),
    ...detailedAlerts.map(alert => createAlertRow(alert, maxLineCount)),
    ...splitIntoChunks(listedAlerts, MAX_NAMES_PER_ROW).map(createAlertListRow),
  ];
}

function createUnitRow(unit: BriefingUnit, maxLineCount: number): CountedRow {
  const { location, name, crewCount, task, leader, sinceText } = unit;
  const texts = [location, name, String(crewCount ?? '?'), task, leader, sinceText];
  return createItemRow(UNIT_COLUMNS, texts, maxLineCount);
}

/** All `units` have the same location. */
function createUnitListRow(units: BriefingUnit[]): CountedRow {
  const width = PAGE_BODY.w / (1 + UNIT_LIST_COLUMN_COUNT);
  const texts = units.map(
    ({ name, crewCount }) => `${truncateText(name, width, 2)} (${crewCount ?? '?'})`,
  );
  const row = createRow('body', [
    { text: truncateText(units[0]!.location, width, 2), weight: 1, style: LOCATION_COLUMN.style },
    ...createListCells(texts, UNIT_LIST_COLUMN_COUNT),
  ]);
  return { ...row, itemCount: units.length };
}

function createUnitSection({ units, unitSummary }: Briefing, density: Density): BriefingSection {
  const section = { itemNoun: 'unit', weight: 6 };
  if (!density.groupsUnits) {
    const rows = units.map(unit => createUnitRow(unit, density.maxLineCount));
    return { ...section, title: `Units · ${unitSummary}`, columns: UNIT_COLUMNS, rows };
  }
  const rows = [...groupItems(units, unit => unit.location).values()]
    .flatMap(list => splitIntoChunks(list, MAX_NAMES_PER_ROW))
    .map(createUnitListRow);
  return { ...section, title: `Units (crew) · ${unitSummary}`, columns: [], rows };
}

function createEventSection({ events }: Briefing, { maxLineCount }: Density): BriefingSection {
  const rows = events.map(({ timeText, text, source, tone }) => {
    const style = tone === 'danger' ? URGENT_STYLE : {};
    return createItemRow(EVENT_COLUMNS, [timeText, text, source], maxLineCount, style);
  });
  return {
    title: 'Latest events, newest first',
    itemNoun: 'earlier event',
    weight: 1.5,
    columns: EVENT_COLUMNS,
    rows: rows.slice(0, MIN_EVENT_COUNT),
    optionalRows: rows.slice(MIN_EVENT_COUNT),
  };
}

/** Returns the sections in print order, the alerts first, each with all of its rows. */
export function createSections(briefing: Briefing, density: Density): BriefingSection[] {
  const { sketch, units, resources } = briefing;
  const alertRows = createAlertRows(briefing, density);
  const sketchRows = sketch ? [createSketchRow(sketch, density.maxSketchHeight)] : [];
  const hasResources = resources.length > 0;

  function createSection(
    title: string,
    itemNoun: string,
    weight: number,
    rows: CountedRow[],
  ): BriefingSection {
    return { title, itemNoun, weight, columns: [], rows };
  }
  const createRows = (facts: Fact[]): CountedRow[] => createFactRows(facts, density.maxLineCount);

  return [
    createSection('Open alerts', 'open alert', Infinity, alertRows),
    createSection('Situation', 'situation item', 4, createRows(briefing.situation)),
    createSection('Objectives and progress', 'objective item', 2, createRows(briefing.objectives)),
    createSection('Organization', 'organization item', 2, createRows(briefing.organization)),
    createSection(sketch?.title ?? 'Sketch', 'sketch', 4, sketchRows),
    ...(units.length > 0 || !hasResources ? [createUnitSection(briefing, density)] : []),
    ...(hasResources ? [createSection('Resources', 'resource', 1, createRows(resources))] : []),
    createEventSection(briefing, density),
  ];
}
