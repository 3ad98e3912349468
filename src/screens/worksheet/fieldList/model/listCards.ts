import { getTableRowFields } from '../../../../domain/fields/tableRowFields';
import { createTableRow } from '../../../../domain/fields/tableRows';
import type {
  Field,
  TemplateSection,
  TemplateTable,
  WorksheetTemplate,
} from '../../../../domain/template';
import type { FieldValues } from '../../../../domain/worksheet';
import { createFieldItems } from './fieldItems';
import type { ListCard, ListItem } from './listItem';

/** Keyed by table id. */
export type RowCounts = Readonly<Record<string, number>>;

export interface ListStructure {
  template: WorksheetTemplate;
  rowCounts: RowCounts;
  /** The name field of each unit that a PAR round counts. */
  unitNames: FieldValues;
}

/** Returns a card for each section, table row and matrix row, in form order, without the prefill. */
export function createListCards(structure: ListStructure): ListCard[] {
  return structure.template.sections.flatMap(section => createSectionCards(structure, section));
}

function createSectionCards(structure: ListStructure, section: TemplateSection): ListCard[] {
  const { template } = structure;
  const { id, title, prompt } = section;
  const titleItem: ListItem = { kind: 'sectionTitle', key: `section:${id}`, title, prompt };
  const fields = template.fields.filter(field => field.section === id && field.type !== 'prefill');

  return splitIntoRuns(fields)
    .flatMap(fieldRun => {
      const row = fieldRun[0]?.row;
      const table = template.tables.find(candidate => candidate.id === row?.tableId);
      if (table) {
        return createTableItems(structure, table);
      }
      const rowTitles: ListItem[] = row
        ? [{ kind: 'matrixRowTitle', key: `title:${row.id}`, title: row.label }]
        : [];
      return [[...rowTitles, ...createFieldItems(template, fieldRun)]];
    })
    .map((items, index) => ({ sectionId: id, items: index === 0 ? [titleItem, ...items] : items }));
}

/** Splits `fields` into runs that each belong to one table, to one matrix row or to neither. */
function splitIntoRuns(fields: Field[]): Field[][] {
  const getRunId = (field?: Field): string | undefined => field?.row?.tableId ?? field?.row?.id;
  const fieldRuns: Field[][] = [];
  for (const field of fields) {
    const lastRun = fieldRuns[fieldRuns.length - 1];
    if (lastRun && getRunId(lastRun[0]) === getRunId(field)) {
      lastRun.push(field);
    } else {
      fieldRuns.push([field]);
    }
  }
  return fieldRuns;
}

/** Returns the items of each row, then "Add row". */
function createTableItems(structure: ListStructure, table: TemplateTable): ListItem[][] {
  const { template, rowCounts, unitNames } = structure;
  const rowCount = rowCounts[table.id] ?? 0;
  const rows = Array.from({ length: rowCount }, (_, index): ListItem[] => {
    const rowNumber = index + 1;
    const { id, label } = createTableRow(table, rowNumber);
    const isLastRow = rowNumber === rowCount;
    const fields = getTableRowFields(template, table.id, rowNumber, unitNames);
    return [
      {
        kind: 'tableRowTitle',
        key: `title:${id}`,
        title: label,
        tableId: table.id,
        rowNumber,
        isLastRow,
      },
      ...createFieldItems(template, fields),
    ];
  });
  return [...rows, [{ kind: 'addRow', key: `addRow:${table.id}`, table, rowNumber: rowCount + 1 }]];
}
