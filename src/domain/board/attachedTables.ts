import { getRowTables, type ContinuationTable } from '../fields/continuationTables';
import { getInputText } from '../fields/input';
import { getUsedRowNumbers } from '../fields/tableRows';
import { getFieldName, getTableRowFields } from '../fields/templateFields';
import type { TemplateTable, WorksheetCode } from '../formModel/template';
import { type FieldValues, getText } from '../formModel/worksheet';
import type { PeriodContext } from '../formulas/periodContext';
import {
  ASSIGNMENTS,
  COMMAND_WORKSHEET_CODES,
  DIVISIONS,
  MAYDAYS,
  STRATEGIES,
} from '../records/collections';
import type { TemplateLookup } from '../records/completeEdit';
import type { EnteredText } from '../records/periodContent';
import { createDocument, type SearchDocument } from '../search/searchDocument';
import { getUtcOffset, parseTimestamp } from '../time/timestamp';
import { formatWorksheetTime } from '../time/timeText';
import { STRATEGY_MODES, STRATEGY_NAMES } from './strategy';

// The Board records the same facts for every kind of incident, in the columns of CW-F's tables.
// A command worksheet that lacks such a table has it attached.

const BOARD_TABLE_IDS = [ASSIGNMENTS, DIVISIONS, MAYDAYS];

/** Returns CW-F's tables in which `values` has rows, and which the worksheet `code` lacks. */
function findAttachedTables(
  code: WorksheetCode,
  values: FieldValues,
  getTemplate: TemplateLookup,
): TemplateTable[] {
  if (!COMMAND_WORKSHEET_CODES.includes(code)) {
    return [];
  }
  return BOARD_TABLE_IDS.filter(tableId => getUsedRowNumbers(tableId, values).length > 0)
    .filter(tableId => !getTemplate(code).tables.some(({ id }) => id === tableId))
    .flatMap(tableId => getTemplate('CW-F').tables.filter(({ id }) => id === tableId));
}

function getStrategyTable(values: FieldValues, period: PeriodContext): ContinuationTable {
  const rowIds = getUsedRowNumbers(STRATEGIES, values).map(
    rowNumber => `${STRATEGIES}.${rowNumber}`,
  );
  const times = rowIds.map(rowId => parseTimestamp(values[`${rowId}.at`]));
  const offsets = [period.start, ...times].flatMap(time => (time ? getUtcOffset(time) : []));
  return {
    title: 'Strategy',
    headings: ['No.', 'Strategy', 'Declared'],
    columnWeights: [1, 12, 4],
    rows: rowIds.map((rowId, index) => {
      const mode = STRATEGY_MODES.find(option => values[`${rowId}.${option}`]);
      const time = times[index];
      return [
        String(index + 1),
        mode ? STRATEGY_NAMES[mode] : '',
        time ? formatWorksheetTime(time, period, offsets) : getText(values, `${rowId}.at`),
      ];
    }),
  };
}

/** Returns what the Board recorded and the worksheet `code` has no table or box for. */
export function getAttachedTables(
  code: WorksheetCode,
  values: FieldValues,
  period: PeriodContext,
  getTemplate: TemplateLookup,
): ContinuationTable[] {
  const rowTables = findAttachedTables(code, values, getTemplate).flatMap(table =>
    getRowTables(getTemplate('CW-F'), { ...table, printedRowCount: 0 }, values, period),
  );
  return [getStrategyTable(values, period), ...rowTables].filter(({ rows }) => rows.length > 0);
}

/** Each document targets the Board: its timeline tab for a Mayday or an ended assignment. */
export function getAttachedDocuments(
  code: WorksheetCode,
  { period, content }: EnteredText,
  getTemplate: TemplateLookup,
): SearchDocument[] {
  const values = content.worksheets[code]?.values ?? {};
  const fields = findAttachedTables(code, values, getTemplate).flatMap(({ id }) =>
    getUsedRowNumbers(id, values).flatMap(rowNumber =>
      getTableRowFields(getTemplate('CW-F'), id, rowNumber),
    ),
  );
  return fields.flatMap(field => {
    const text = getInputText(field, values[field.id]);
    const isPastEvent = field.row!.tableId === MAYDAYS || `${field.row!.id}.out` in values;
    const target = { templateCode: code, boardTab: isPastEvent ? 'timeline' : 'units' } as const;
    return text ? createDocument(text, `Board · ${getFieldName(field)}`, target, period) : [];
  });
}
