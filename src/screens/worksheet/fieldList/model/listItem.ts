import type { Field, TemplateField, TemplateTable } from '../../../../domain/template';

/** `shortText` and `longText` are text fields whose boxes on the form are narrow or wide. */
export type InputKind = 'shortText' | 'text' | 'longText' | 'multiline' | 'time' | 'count';

/** One row of the virtualized list. */
export type ListItem = { key: string } & (
  | { kind: 'header'; title: string; prompt: string }
  | { kind: 'sectionTitle'; title: string; prompt?: string }
  | { kind: 'matrixRowTitle'; title: string }
  | { kind: 'tableRowTitle'; title: string; tableId: string; rowNumber: number; isLastRow: boolean }
  | { kind: 'addRow'; table: TemplateTable; rowNumber: number }
  | { kind: 'choices'; label: string; fields: Field[] }
  | { kind: 'input'; inputKind: InputKind; field: Field }
  | { kind: 'total'; field: Field }
  | { kind: 'sketch'; field: TemplateField }
);

export type ListItemOf<Kind extends ListItem['kind']> = Extract<ListItem, { kind: Kind }>;

/** Consecutive items that are drawn as one card. */
export interface ListCard {
  sectionId: string;
  items: ListItem[];
}

export function getItemFields(item: ListItem): Field[] {
  if (item.kind === 'choices') {
    return item.fields;
  }
  return 'field' in item ? [item.field] : [];
}
