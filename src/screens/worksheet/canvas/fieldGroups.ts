import type { TemplateField } from '../../../domain/template';

/** Groups the fields by row, and those outside any row by section. The keys are those ids. */
export function groupFieldsByRow(fields: TemplateField[]): Map<string, TemplateField[]> {
  const groups = new Map<string, TemplateField[]>();
  for (const field of fields) {
    const groupId = field.row?.id ?? field.section;
    groups.set(groupId, [...(groups.get(groupId) ?? []), field]);
  }
  return groups;
}
