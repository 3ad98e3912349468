import { getTableRowFields } from '../../../domain/fields/templateFields';
import type { TemplateTable, WorksheetTemplate } from '../../../domain/formModel/template';
import { getLongestWordLength, getPrintedWidth } from './controls';
import { createFieldItems, type FieldItem } from './sections';
import { SUMMARY_FORMATS } from './summaryFormats';

/** In dp at the default text size, including the gap between columns. */
const MIN_COLUMN_WIDTH = 52;
const MIN_TEXT_COLUMN_WIDTH = 104;
const OPTION_CHARACTER_WIDTH = 9;
const HEADING_CHARACTER_WIDTH = 7.5;

/** In PDF points. A narrower text column holds a few characters, such as an age. */
const MIN_PRINTED_TEXT_WIDTH = 45;

export interface TableColumn {
  /** A column id, or the id of a group of check boxes within its row. */
  id: string;
  heading: string;
  minWidth: number;
  isText: boolean;
  /** The column's share of the remaining width. */
  weight: number;
}

function createColumn(template: WorksheetTemplate, item: FieldItem): TableColumn {
  const { kind, label, field } = item;
  const printedWidth = getPrintedWidth(template, field);
  const isText =
    kind !== 'choices' &&
    (field.format ?? 'phone') === 'phone' &&
    (field.suggests !== undefined || printedWidth >= MIN_PRINTED_TEXT_WIDTH);
  const optionLabels = kind === 'choices' ? item.fields.map(option => option.label) : [];
  // The space lets a heading such as "Division/Group" wrap.
  const heading = label.replace(/\/(?=\w{4})/g, '/ ');
  return {
    id: (field.choiceGroup ?? field).id.replace(`${field.row?.id}.`, ''),
    heading,
    minWidth: Math.max(
      getLongestWordLength(optionLabels.join(' ')) * OPTION_CHARACTER_WIDTH,
      isText ? MIN_TEXT_COLUMN_WIDTH : MIN_COLUMN_WIDTH,
      getLongestWordLength(heading) * HEADING_CHARACTER_WIDTH,
    ),
    isText,
    weight: isText ? printedWidth : MIN_PRINTED_TEXT_WIDTH / 3,
  };
}

/**
 * Returns every column if all fit in `availableWidth`. Otherwise it returns as many as fit of the
 * summary's columns and then of the text columns, in form order. The expanded row shows the rest.
 */
export function getTableColumns(
  template: WorksheetTemplate,
  table: TemplateTable,
  availableWidth: number,
): TableColumn[] {
  const fields = getTableRowFields(template, table.id, 1);
  const summaryFormat = SUMMARY_FORMATS[template.code][table.id] ?? [];
  const isInSummary = ({ id }: TableColumn): boolean =>
    summaryFormat.some(part => part === id || part?.includes(`{${id}}`));
  const columns = createFieldItems(template, fields).flatMap(item => {
    const column = createColumn(template, item);
    // The row's tile shows the tag number.
    const isOmitted =
      column.id === 'tagNumber' || (item.field.printedSection && !isInSummary(column));
    return isOmitted ? [] : [column];
  });

  if (columns.reduce((sum, { minWidth }) => sum + minWidth, 0) <= availableWidth) {
    return columns;
  }
  const textColumns = columns.filter(column => column.isText);
  const fittingColumns = new Set<TableColumn>();
  let remainingWidth = availableWidth;
  for (const column of new Set([...columns.filter(isInSummary), ...textColumns])) {
    if (column.minWidth <= remainingWidth) {
      fittingColumns.add(column);
      remainingWidth -= column.minWidth;
    }
  }
  return columns.filter(column => fittingColumns.has(column));
}
