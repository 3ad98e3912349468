import { findField } from './fields/fieldLookup';
import { resolveOperand } from './formulas/formula';
import type { Stroke } from './sketch/stroke';
import type { Field, TemplateSection, WorksheetTemplate } from './template';
import type { FieldValue, WorksheetEntry } from './worksheet';

export type WorksheetContent = Pick<WorksheetEntry, 'values' | 'drawings'>;

export interface CopyableSection {
  section: TemplateSection;
  fields: Field[];
}

/** Values and strokes to write, keyed by field id. An empty one clears its field. */
export interface WorksheetPatch {
  values: Record<string, FieldValue>;
  strokes: Record<string, Stroke[]>;
}

function getFilledFields(template: WorksheetTemplate, content: WorksheetContent): Field[] {
  const fieldIds = [...Object.keys(content.values), ...Object.keys(content.drawings)];
  return fieldIds.flatMap(fieldId => findField(template, fieldId) ?? []);
}

/** Returns, in form order, the sections in which `source` has something that carries over. */
export function getCopyableSections(
  template: WorksheetTemplate,
  source: WorksheetContent,
): CopyableSection[] {
  const copyableFields = getFilledFields(template, source).filter(
    ({ carriesOver, carriesUntil, row }) =>
      carriesOver && !(carriesUntil && source.values[resolveOperand(carriesUntil, row)]),
  );
  return template.sections
    .map(section => ({
      section,
      fields: copyableFields.filter(field => field.section === section.id),
    }))
    .filter(({ fields }) => fields.length > 0);
}

/** A table row or a one-of group is one answer, which two periods must not each fill in part. */
function getAnswerId({ id, row, choiceGroup }: Field): string {
  if (row?.tableId) {
    return row.id;
  }
  return choiceGroup?.isExclusive ? choiceGroup.id : id;
}

/** Copies `fields` from `source`, except where `destination` already has an answer. */
export function getCopyPatch(
  template: WorksheetTemplate,
  fields: Field[],
  source: WorksheetContent,
  destination: WorksheetContent,
): WorksheetPatch {
  const answeredIds = new Set(getFilledFields(template, destination).map(getAnswerId));
  const fieldIds = new Set(
    fields.filter(field => !answeredIds.has(getAnswerId(field))).map(({ id }) => id),
  );
  const isCopied = ([fieldId]: [string, unknown]): boolean => fieldIds.has(fieldId);
  const drawings = Object.entries(source.drawings).filter(isCopied);
  return {
    values: Object.fromEntries(Object.entries(source.values).filter(isCopied)),
    strokes: Object.fromEntries(drawings.map(([fieldId, { strokes }]) => [fieldId, strokes])),
  };
}

/** Removes what `copy` added, and keeps every value typed and every stroke drawn since. */
export function getUndoPatch(copy: WorksheetPatch, current: WorksheetContent): WorksheetPatch {
  const values = Object.entries(copy.values)
    .filter(([fieldId, copiedValue]) => current.values[fieldId] === copiedValue)
    .map(([fieldId]) => [fieldId, ''] as const);
  const strokes = Object.entries(copy.strokes).map(([fieldId, copiedStrokes]) => {
    const copiedSet = new Set(copiedStrokes);
    const currentStrokes = current.drawings[fieldId]?.strokes ?? [];
    return [fieldId, currentStrokes.filter(stroke => !copiedSet.has(stroke))] as const;
  });
  return { values: Object.fromEntries(values), strokes: Object.fromEntries(strokes) };
}
