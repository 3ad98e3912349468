import type {
  ChecklistTemplate,
  Field,
  TemplateSection,
  WorksheetTemplate,
} from '../formModel/template';
import { formatCount } from '../text/counts';
import { createDocument, type SearchDocument } from './searchDocument';

/** A table's row label is only a number; a matrix's row label is content. */
function getPrintedLabels({ row, choiceGroup, label }: Field): (string | undefined)[] {
  return [row?.tableId ? undefined : row?.label, choiceGroup?.label, label];
}

/** Each distinct label of the section appears once and targets its first field. */
function getSectionDocuments(
  template: WorksheetTemplate,
  section: TemplateSection,
): SearchDocument[] {
  const fields = template.fields.filter(
    field => field.section === section.id && field.type !== 'prefill',
  );
  const fieldIdsByLabel = new Map<string, string>();
  for (const field of fields) {
    for (const label of [section.title, ...getPrintedLabels(field)]) {
      if (label && !fieldIdsByLabel.has(label)) {
        fieldIdsByLabel.set(label, field.id);
      }
    }
  }
  return Array.from(fieldIdsByLabel, ([label, targetFieldId]) => {
    const context = label === section.title ? `Section on page ${section.page}` : section.title;
    const target = { templateCode: template.code, targetFieldId };
    return createDocument(label, `${template.code} · ${context}`, target);
  });
}

export function getWorksheetDocuments(templates: readonly WorksheetTemplate[]): SearchDocument[] {
  const titleDocuments = templates.map(({ code, title, pages }) =>
    createDocument(`${title} (${code})`, formatCount(pages, 'page'), { templateCode: code }),
  );
  const labelDocuments = templates.flatMap(template =>
    template.sections.flatMap(section => getSectionDocuments(template, section)),
  );
  return [...titleDocuments, ...labelDocuments];
}

export function getChecklistDocument({ role, title, tasks }: ChecklistTemplate): SearchDocument {
  return createDocument(`${title} (${role})`, formatCount(tasks.length, 'task'), { role });
}

export function getTaskDocuments(template: ChecklistTemplate): SearchDocument[] {
  return template.sections.flatMap(section => {
    const location = `${template.shortTitle} · ${section.title}`;
    return template.tasks
      .filter(task => task.section === section.id)
      .map(task =>
        createDocument(task.text, location, { role: template.role, targetTaskId: task.id }),
      );
  });
}
