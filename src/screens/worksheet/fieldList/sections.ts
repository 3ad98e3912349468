import { getUsedRowNumbers } from '../../../domain/fields/tableRows';
import { findPrintedField } from '../../../domain/fields/templateFields';
import type {
  Field,
  TemplateField,
  TemplateSection,
  TemplateTable,
  WorksheetTemplate,
} from '../../../domain/formModel/template';
import { hasValue, type WorksheetEntry } from '../../../domain/formModel/worksheet';
import { formatCount } from '../../../domain/text/counts';
import { memoizeByIdentity } from '../../../domain/utils/memoize';

/** Consecutive fields that belong to one table, to one matrix row or to neither. */
export interface FieldBlock {
  /** The id of its first field. */
  id: string;
  /** The label of a matrix row. */
  title: string | undefined;
  table: TemplateTable | undefined;
  fields: Field[];
}

/** The Field list renders one section at a time. */
export interface ListSection extends TemplateSection {
  /** The blocks that hold only formulas. They are rendered first. */
  totalBlocks: FieldBlock[];
  inputBlocks: FieldBlock[];
}

/** One control: a field, or the check boxes of one group. */
export type FieldItem = { id: string; label: string; fields: Field[] } & (
  { kind: 'choices' | 'input' | 'total'; field: Field } | { kind: 'sketch'; field: TemplateField }
);

interface SectionProgress {
  /** "3 of 9", "12 rows" or "Empty". */
  text: string;
  hasEntries: boolean;
}

type FieldRun = [Field, ...Field[]];

/** Groups consecutive fields that have the same key. */
function splitIntoRuns(fields: Field[], getKey: (field: Field) => string | undefined): FieldRun[] {
  const runs: FieldRun[] = [];
  for (const field of fields) {
    const lastRun = runs.at(-1);
    if (lastRun && getKey(lastRun[0]) === getKey(field)) {
      lastRun.push(field);
    } else {
      runs.push([field]);
    }
  }
  return runs;
}

function createListSection(template: WorksheetTemplate, section: TemplateSection): ListSection {
  const sectionFields = template.fields.filter(
    field => field.section === section.id && field.type !== 'prefill',
  );
  const blocks = splitIntoRuns(sectionFields, ({ row }) => row?.tableId ?? row?.id).map(fields => {
    const [{ id, row }] = fields;
    const table = template.tables.find(candidate => candidate.id === row?.tableId);
    return { id, title: table ? undefined : row?.label, table, fields };
  });
  const hasInput = (block: FieldBlock): boolean => block.fields.some(field => !field.formula);
  return {
    ...section,
    totalBlocks: blocks.filter(block => !hasInput(block)),
    inputBlocks: blocks.filter(hasInput),
  };
}

/** Returns the sections that have an editable field, in form order. */
export const getListSections = memoizeByIdentity((template: WorksheetTemplate): ListSection[] =>
  template.sections
    .map(section => createListSection(template, section))
    .filter(section => section.inputBlocks.length > 0),
);

/** Returns the first section when `sectionId` is not listed. */
export function getListSection(template: WorksheetTemplate, sectionId?: string): ListSection {
  const sections = getListSections(template);
  const section = sections.find(({ id }) => id === sectionId) ?? sections[0];
  if (!section) {
    throw new Error(`Template ${template.code} has no editable field`);
  }
  return section;
}

export function getSectionTables(section: ListSection): TemplateTable[] {
  return section.inputBlocks.flatMap(block => block.table ?? []);
}

export function createFieldItems(template: WorksheetTemplate, fields: Field[]): FieldItem[] {
  const getItemKey = ({ id, type, choiceGroup }: Field): string =>
    type === 'checkbox' && choiceGroup ? choiceGroup.id : id;

  return splitIntoRuns(fields, getItemKey).map((run): FieldItem => {
    const [field] = run;
    const item = { id: field.id, label: field.choiceGroup?.label ?? field.label, fields: run };
    const drawingField = field.type === 'drawing' && findPrintedField(template, field.id);
    if (drawingField) {
      return { ...item, kind: 'sketch', field: drawingField };
    }
    if (field.type === 'checkbox') {
      return { ...item, kind: 'choices', field };
    }
    return { ...item, kind: field.formula ? 'total' : 'input', field };
  });
}

/** Counts a table by its used rows, and a group of check boxes as one item. */
export function getSectionProgress(
  template: WorksheetTemplate,
  section: ListSection,
  { values = {}, drawings = {} }: Partial<WorksheetEntry> = {},
): SectionProgress {
  const items = section.inputBlocks.flatMap(({ table, fields }) =>
    table ? [] : createFieldItems(template, fields),
  );
  const filledCount = items.filter(({ fields }) =>
    fields.some(({ id }) => hasValue(values[id]) || id in drawings),
  ).length;
  const rowCount = getSectionTables(section).flatMap(({ id }) =>
    getUsedRowNumbers(id, values),
  ).length;
  const parts = [
    filledCount > 0 && `${filledCount} of ${items.length}`,
    rowCount > 0 && formatCount(rowCount, 'row'),
  ].filter(Boolean);
  return { text: parts.join(' · ') || 'Empty', hasEntries: parts.length > 0 };
}
