import { memoizeByIdentity } from '../memoize';
import type {
  Field,
  FormTemplate,
  TemplateField,
  TemplateTable,
  WorksheetTemplate,
} from '../template';

interface TemplateIndex {
  printedFields: Map<string, TemplateField>;
  tables: Map<string, TemplateTable>;
  /** Keyed by row id and filled on demand, so that the fields of a row keep their identity. */
  rowFields: Map<string, Field[]>;
}

function createIndex(template: FormTemplate | WorksheetTemplate): TemplateIndex {
  const tables = 'tables' in template ? template.tables : [];
  return {
    printedFields: new Map(template.fields.map(field => [field.id, field])),
    tables: new Map(tables.map(table => [table.id, table])),
    rowFields: new Map(),
  };
}

export const getTemplateIndex = memoizeByIdentity(createIndex);
